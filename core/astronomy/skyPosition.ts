import { SINGAPORE_CENTER } from '../geography/singapore';
import { getStartOfDayMs } from '../time/singaporeTime';
import type { AstroDay, Track } from './astroDay';
import { getGreatCircleArc, type SphericalPoint } from './greatCircle';
import { interpolateDegrees, interpolateValue } from './interpolation';

/** The altitude of the disc's centre at rise and set: 34' of refraction plus a radius of 16'. */
const HORIZON_ALTITUDE_DEGREES = -50 / 60;

/** The zenith, in the coordinates of getEquatorialPoint. */
export const ZENITH: SphericalPoint = { lat: SINGAPORE_CENTER.lat, lon: 0 };

export interface HorizontalPosition {
  /** Of the disc's centre, without refraction. */
  altitudeDegrees: number;
  /** Clockwise from north. */
  azimuthDegrees: number;
}

interface SkyPosition extends HorizontalPosition {
  /** True between rise and set. */
  isAboveHorizon: boolean;
}

/** Returns the declination as `lat` and the angle east of the meridian as `lon`. */
export function getEquatorialPoint(track: Track, elapsedMs: number): SphericalPoint {
  return {
    lat: interpolateValue(track.declinationDegrees, elapsedMs),
    lon: -interpolateDegrees(track.hourAngleDegrees, elapsedMs),
  };
}

function getSkyPosition(track: Track, elapsedMs: number): SkyPosition {
  const arc = getGreatCircleArc(ZENITH, getEquatorialPoint(track, elapsedMs));
  const altitudeDegrees = 90 - arc.lengthDegrees;
  return {
    altitudeDegrees,
    azimuthDegrees: arc.bearingDegrees,
    isAboveHorizon: altitudeDegrees > HORIZON_ALTITUDE_DEGREES,
  };
}

/** `timeMs` is clamped to the date of `day`. */
export function getSunPosition(day: AstroDay, timeMs: number): SkyPosition {
  return getSkyPosition(day.sunTrack, timeMs - getStartOfDayMs(day.date));
}

/** `timeMs` is clamped to the date of `day`. */
export function getMoonPosition(day: AstroDay, timeMs: number): SkyPosition {
  return getSkyPosition(day.moonTrack, timeMs - getStartOfDayMs(day.date));
}
