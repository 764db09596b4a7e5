import { HOUR_MS } from '../../core/time/durations';
import type { Direction } from './ephemeris';
import { intersectIntervals, type Interval } from './interval';

// Longer than the 25 hours between two moonsets, so a search always finds a crossing.
const SEARCH_DURATION_MS = 26 * HOUR_MS;

/**
 * Returns the part of `interval` between a body's rising and setting, or null. Near the equator a body
 * stays down for about 12 hours, so a shorter `interval` has at most one such part.
 */
export function findVisibleInterval(
  interval: Interval,
  findCrossingMs: (direction: Direction, searchInterval: Interval) => number | null,
): Interval | null {
  const searchInterval = { startMs: interval.startMs, endMs: interval.startMs + SEARCH_DURATION_MS };
  const riseMs = findCrossingMs('rising', searchInterval);
  const setMs = findCrossingMs('setting', searchInterval);
  if (riseMs === null || setMs === null) {
    throw new Error(`Expected a rise and a set within ${SEARCH_DURATION_MS} ms of ${interval.startMs}`);
  }

  const isUpAtStart = setMs < riseMs;
  return intersectIntervals(interval, { startMs: isUpAtStart ? interval.startMs : riseMs, endMs: setMs });
}
