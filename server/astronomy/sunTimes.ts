import { Body } from 'astronomy-engine';
import { HOUR_MS } from '../../core/time/durations';
import { getStartOfDayMs } from '../../core/time/singaporeTime';
import { type Direction, findAltitudeCrossingMs, findHorizonCrossingMs, findTransitMs } from './ephemeris';
import type { Interval } from './interval';

// All year, the sun passes from -18° to 6° within these hours. A narrow search takes fewer steps.
const SEARCH_HOURS = { rising: { start: 5, end: 8 }, setting: { start: 18, end: 21 } };

function searchCrossingMs(
  date: string,
  direction: Direction,
  findCrossingMs: (interval: Interval) => number | null,
): number {
  const { start, end } = SEARCH_HOURS[direction];
  const midnightMs = getStartOfDayMs(date);
  const timeMs = findCrossingMs({ startMs: midnightMs + start * HOUR_MS, endMs: midnightMs + end * HOUR_MS });
  if (timeMs === null) {
    throw new RangeError(
      `The sun does not cross the requested altitude on ${date} from ${start}:00 to ${end}:00`,
    );
  }
  return timeMs;
}

export function findSunriseMs(date: string): number {
  return searchCrossingMs(date, 'rising', (interval) => findHorizonCrossingMs(Body.Sun, 'rising', interval));
}

export function findSunsetMs(date: string): number {
  return searchCrossingMs(date, 'setting', (interval) =>
    findHorizonCrossingMs(Body.Sun, 'setting', interval),
  );
}

/** Returns the time on `date` at which the sun's centre passes `altitudeDegrees`, from -18 to 6. */
export function findSunAltitudeMs(date: string, direction: Direction, altitudeDegrees: number): number {
  return searchCrossingMs(date, direction, (interval) =>
    findAltitudeCrossingMs(Body.Sun, direction, interval, altitudeDegrees),
  );
}

export function findSolarNoonMs(date: string): number {
  return findTransitMs(Body.Sun, getStartOfDayMs(date));
}
