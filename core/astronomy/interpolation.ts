import { normalizeDegrees } from '../geography/angles';
import { HOUR_MS } from '../time/durations';

interface Segment {
  startValue: number;
  endValue: number;
  fraction: number;
}

/** `elapsedMs` counts from the first sample and is clamped to the sampled range. */
function findSegment(hourlySamples: readonly number[], elapsedMs: number): Segment {
  const lastIndex = hourlySamples.length - 1;
  const elapsedHours = Math.min(Math.max(elapsedMs / HOUR_MS, 0), lastIndex);
  const startIndex = Math.min(Math.floor(elapsedHours), lastIndex - 1);
  const startValue = hourlySamples[startIndex];
  const endValue = hourlySamples[startIndex + 1];
  if (startValue === undefined || endValue === undefined) {
    throw new RangeError(`Cannot interpolate ${hourlySamples.length} samples at elapsedMs ${elapsedMs}`);
  }
  return { startValue, endValue, fraction: elapsedHours - startIndex };
}

export function interpolateValue(hourlySamples: readonly number[], elapsedMs: number): number {
  const { startValue, endValue, fraction } = findSegment(hourlySamples, elapsedMs);
  return startValue + (endValue - startValue) * fraction;
}

/** Interpolates along the shorter arc and returns an angle in [0, 360). */
export function interpolateDegrees(hourlySamples: readonly number[], elapsedMs: number): number {
  const { startValue, endValue, fraction } = findSegment(hourlySamples, elapsedMs);
  const arcDegrees = normalizeDegrees(endValue - startValue + 180) - 180;
  return normalizeDegrees(startValue + arcDegrees * fraction);
}
