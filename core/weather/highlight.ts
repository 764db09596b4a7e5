import { HOUR_MS } from '../time/durations';
import type { CurrentConditions, Measurement } from './currentConditions';

/** PSI and UV are hourly, so a current value is often a little over an hour old. */
const MAX_CURRENT_PART_AGE_MS = 2 * HOUR_MS;

interface Highlight {
  /** "26°C, Thundery Showers, PSI 54, UV 2", without the parts that are missing. */
  text: string;
  isStale: boolean;
}

/**
 * Returns the sentence that the marquee shows and the speaker reads, or undefined without any data.
 * A sentence that is not greyed out leaves out old figures.
 */
export function createHighlight(
  { temperature, nowcast, psi24h, uv }: CurrentConditions,
  nowMs: number,
): Highlight | undefined {
  // UV says nothing about the data's age, because it is always 0 at night.
  const isStale = [temperature, nowcast, psi24h].every((part) => part?.isStale ?? true);

  function isIncluded(measurement: Measurement | undefined): measurement is Measurement {
    return measurement !== undefined && (isStale || nowMs - measurement.timeMs <= MAX_CURRENT_PART_AGE_MS);
  }

  const parts = [
    isIncluded(temperature) && `${Math.round(temperature.value)}°C`,
    nowcast?.text,
    isIncluded(psi24h) && `PSI ${Math.round(psi24h.value)}`,
    isIncluded(uv) && `UV ${Math.round(uv.value)}`,
  ].filter(Boolean);
  return parts.length === 0 ? undefined : { text: parts.join(', '), isStale };
}
