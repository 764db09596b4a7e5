import { z } from 'zod';
import { astroDaySchema } from './astroDay';
import { astroEventsSchema } from './astroEvents';
import { astroMonthSchema } from './astroMonth';
import {
  type AstronomyKind,
  type AstronomyResponses,
  listOfflineDates,
  listResources,
} from './astronomyResource';
import { astroYearSchema } from './astroYear';

/** Responses by request path, in the order of their arrival. They never expire. */
export type AstronomyCache = { [Kind in AstronomyKind]: Record<string, AstronomyResponses[Kind]> };

export const EMPTY_ASTRONOMY_CACHE: AstronomyCache = { day: {}, month: {}, events: {}, year: {} };

export const astronomyCacheSchema: z.ZodType<AstronomyCache> = z.object({
  day: z.record(z.string(), astroDaySchema),
  month: z.record(z.string(), astroMonthSchema),
  events: z.record(z.string(), astroEventsSchema),
  year: z.record(z.string(), astroYearSchema),
});

// Entries kept besides those of the offline dates. Each limit must exceed what the open screens show at once.
const EXTRA_ENTRY_LIMITS: Record<AstronomyKind, number> = { day: 12, month: 6, events: 3, year: 3 };

/** Adds `additions` to `cache`, and evicts the oldest entries over the limit that no offline date needs. */
export function mergeAstronomyCache(
  cache: AstronomyCache,
  additions: AstronomyCache,
  today: string,
): AstronomyCache {
  const offlinePaths = new Set(listResources(listOfflineDates(today)).map(({ path }) => path));

  function mergeEntries<Kind extends AstronomyKind>(kind: Kind): Record<string, AstronomyResponses[Kind]> {
    const entries = Object.entries<AstronomyResponses[Kind]>({ ...cache[kind], ...additions[kind] });
    return Object.fromEntries([
      ...entries.filter(([path]) => offlinePaths.has(path)),
      ...entries.filter(([path]) => !offlinePaths.has(path)).slice(-EXTRA_ENTRY_LIMITS[kind]),
    ]);
  }

  return {
    day: mergeEntries('day'),
    month: mergeEntries('month'),
    events: mergeEntries('events'),
    year: mergeEntries('year'),
  };
}
