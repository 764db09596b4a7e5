import { z } from 'zod';
import { roundToDecimals } from '../arithmetic';
import { timestampSchema } from '../time/schemas';

/** Lows of this height or less expose the shore for a walk. */
export const VERY_LOW_TIDE_METERS = 0.5;

/** Highs of this height or more come close to flooding coastal paths. */
export const VERY_HIGH_TIDE_METERS = 3.2;

export const tideSchema = z.object({
  time: timestampSchema,
  /** Metres above Singapore Chart Datum. It can be negative. */
  height: z.number(),
  type: z.enum(['high', 'low']),
});
export type Tide = z.infer<typeof tideSchema>;

/** The stages of the fortnightly cycle of tidal range, in order. */
export const tideCycleSchema = z.enum(['spring', 'springToNeap', 'neap', 'neapToSpring']);
export type TideCycle = z.infer<typeof tideCycleSchema>;

/** Returns "2.6 m". Rounding before toFixed prevents "-0.0 m". */
export function formatTideHeight(heightMeters: number): string {
  return `${roundToDecimals(heightMeters, 1).toFixed(1)} m`;
}

/** Returns the lowest and the highest of `tides`, or undefined when it is empty. */
export function findTideExtremes(tides: readonly Tide[]): { lowest: Tide; highest: Tide } | undefined {
  const sortedTides = [...tides].sort((first, second) => first.height - second.height);
  const [lowest] = sortedTides;
  const highest = sortedTides.at(-1);
  return lowest && highest && { lowest, highest };
}
