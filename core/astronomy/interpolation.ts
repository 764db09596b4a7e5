import { clampValue, interpolateLinearly } from '../arithmetic';
import { normalizeDegrees } from '../geography/angles';
import { DAY_MS, HOUR_MS } from '../time/durations';

export const SAMPLE_INTERVAL_MS = 2 * HOUR_MS;

/** A day is sampled from 00:00 to 24:00 inclusive. */
export const SAMPLE_COUNT = DAY_MS / SAMPLE_INTERVAL_MS + 1;

interface Segment {
  startValue: number;
  endValue: number;
  fraction: number;
}

/** `elapsedMs` counts from the first sample and is clamped to the sampled range. */
function findSegment(samples: readonly number[], elapsedMs: number): Segment {
  const lastIndex = samples.length - 1;
  const fractionalIndex = clampValue(elapsedMs / SAMPLE_INTERVAL_MS, 0, lastIndex);
  const startIndex = Math.min(Math.floor(fractionalIndex), lastIndex - 1);
  const startValue = samples[startIndex];
  const endValue = samples[startIndex + 1];
  if (startValue === undefined || endValue === undefined) {
    throw new RangeError(`Cannot interpolate ${samples.length} samples at elapsedMs ${elapsedMs}`);
  }
  return { startValue, endValue, fraction: fractionalIndex - startIndex };
}

export function interpolateValue(samples: readonly number[], elapsedMs: number): number {
  const { startValue, endValue, fraction } = findSegment(samples, elapsedMs);
  return interpolateLinearly(startValue, endValue, fraction);
}

/** Interpolates along the shorter arc and returns an angle in [0, 360). */
export function interpolateDegrees(samples: readonly number[], elapsedMs: number): number {
  const { startValue, endValue, fraction } = findSegment(samples, elapsedMs);
  const arcDegrees = normalizeDegrees(endValue - startValue + 180) - 180;
  return normalizeDegrees(startValue + arcDegrees * fraction);
}
