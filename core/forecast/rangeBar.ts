import type { DailyForecast } from '../weather/schemas';

/** A bar's position on its track. Both values are fractions of the track's length. */
export interface RangeBar {
  offset: number;
  length: number;
}

/**
 * Positions the temperatures of `day` on a track that spans those of `days`. Each whole degree takes
 * one unit, so equal figures on screen give equal bars and no bar has zero length.
 */
export function calculateRangeBar(day: DailyForecast, days: readonly DailyForecast[]): RangeBar {
  const trackMinimum = Math.round(Math.min(...days.map(({ tMin }) => tMin)));
  const trackMaximum = Math.round(Math.max(...days.map(({ tMax }) => tMax)));
  const unitCount = trackMaximum - trackMinimum + 1;
  return {
    offset: (Math.round(day.tMin) - trackMinimum) / unitCount,
    length: (Math.round(day.tMax) - Math.round(day.tMin) + 1) / unitCount,
  };
}
