import {
  type AstroTime,
  type Body,
  Equator,
  type EquatorialCoordinates,
  Horizon,
  Observer,
  SearchAltitude,
  SearchHourAngle,
  SearchRiseSet,
} from 'astronomy-engine';
import { roundToDecimals } from '../../core/arithmetic';
import type { HorizontalPosition } from '../../core/astronomy/skyPosition';
import { SINGAPORE_CENTER } from '../../core/geography/singapore';
import { DAY_MS } from '../../core/time/durations';
import { getDurationMs, type Interval } from './interval';

export const OBSERVER = new Observer(SINGAPORE_CENTER.lat, SINGAPORE_CENTER.lon, 0);

/** Converts right ascension and sidereal time, which astronomy-engine gives in hours. */
export const DEGREES_PER_HOUR = 15;

const DIRECTION_SIGNS = { rising: 1, setting: -1 };
export type Direction = keyof typeof DIRECTION_SIGNS;

export function convertToMs(time: AstroTime): number {
  return time.date.getTime();
}

/** Returns the apparent topocentric coordinates of `body`, referred to the equator of date. */
export function getEquatorialCoordinates(body: Body, time: Date): EquatorialCoordinates {
  return Equator(body, time, OBSERVER, true, true);
}

/** Returns the position of `body` to 0.1°, without refraction. */
export function getHorizontalPosition(body: Body, timeMs: number): HorizontalPosition {
  const time = new Date(timeMs);
  const { ra, dec } = getEquatorialCoordinates(body, time);
  const { altitude, azimuth } = Horizon(time, OBSERVER, ra, dec);
  return { altitudeDegrees: roundToDecimals(altitude, 1), azimuthDegrees: roundToDecimals(azimuth, 1) };
}

/** Returns the first time in `interval` at which the upper limb of `body` rises or sets, or null. */
export function findHorizonCrossingMs(body: Body, direction: Direction, interval: Interval): number | null {
  const limitDays = getDurationMs(interval) / DAY_MS;
  const startTime = new Date(interval.startMs);
  const time = SearchRiseSet(body, OBSERVER, DIRECTION_SIGNS[direction], startTime, limitDays);
  return time === null ? null : convertToMs(time);
}

/** Returns the first time in `interval` at which the centre of `body` passes `altitudeDegrees`, or null. */
export function findAltitudeCrossingMs(
  body: Body,
  direction: Direction,
  interval: Interval,
  altitudeDegrees: number,
): number | null {
  const limitDays = getDurationMs(interval) / DAY_MS;
  const startTime = new Date(interval.startMs);
  const time = SearchAltitude(
    body,
    OBSERVER,
    DIRECTION_SIGNS[direction],
    startTime,
    limitDays,
    altitudeDegrees,
  );
  return time === null ? null : convertToMs(time);
}

/** Returns the first upper meridian transit of `body` after `startMs`. */
export function findTransitMs(body: Body, startMs: number): number {
  return convertToMs(SearchHourAngle(body, OBSERVER, 0, new Date(startMs)).time);
}
