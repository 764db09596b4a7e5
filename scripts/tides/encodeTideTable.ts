import type { Extreme } from '@neaps/tide-predictor';
import { MINUTE_MS } from '../../core/time/durations';

interface EncodedTideTable {
  isFirstExtremeHigh: boolean;
  /** Minutes since the previous extreme. The first value counts from the Unix epoch. */
  intervalsMinutes: number[];
  heightsCm: number[];
}

/** Encodes `extremes` as parallel arrays. Highs and lows must alternate, so that the index gives the type. */
export function encodeTideTable(extremes: readonly Extreme[]): EncodedTideTable {
  const repeatedExtreme = extremes.find(({ high }, index) => high === extremes[index - 1]?.high);
  if (repeatedExtreme !== undefined) {
    throw new Error(`extremes must alternate, but the type repeats at ${repeatedExtreme.time.toISOString()}`);
  }

  const epochMinutes = extremes.map(({ time }) => Math.round(time.getTime() / MINUTE_MS));
  return {
    isFirstExtremeHigh: extremes[0]?.high === true,
    intervalsMinutes: epochMinutes.map((minutes, index) => minutes - (epochMinutes[index - 1] ?? 0)),
    heightsCm: extremes.map(({ level }) => Math.round(level * 100)),
  };
}
