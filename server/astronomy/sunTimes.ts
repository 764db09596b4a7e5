import { Body } from 'astronomy-engine';
import { getStartOfDayMs } from '../../core/time/singaporeTime';
import { type Direction, findAltitudeCrossingMs, findHorizonCrossingMs, findTransitMs } from './ephemeris';
import { getDateInterval } from './interval';

/** In Singapore the sun passes every altitude between -65° and 65° twice on every date. */
function requireCrossingMs(timeMs: number | null, date: string): number {
  if (timeMs === null) {
    throw new RangeError(`The sun does not cross the requested altitude on ${date}`);
  }
  return timeMs;
}

export function findSunriseMs(date: string): number {
  return requireCrossingMs(findHorizonCrossingMs(Body.Sun, 'rising', getDateInterval(date)), date);
}

export function findSunsetMs(date: string): number {
  return requireCrossingMs(findHorizonCrossingMs(Body.Sun, 'setting', getDateInterval(date)), date);
}

/** Returns the time on `date` at which the sun's centre passes `altitudeDegrees`. */
export function findSunAltitudeMs(date: string, direction: Direction, altitudeDegrees: number): number {
  const timeMs = findAltitudeCrossingMs(Body.Sun, direction, getDateInterval(date), altitudeDegrees);
  return requireCrossingMs(timeMs, date);
}

export function findSolarNoonMs(date: string): number {
  return findTransitMs(Body.Sun, getStartOfDayMs(date));
}
