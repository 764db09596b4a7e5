import { normalizeDegrees } from '../geography/angles';
import { DAY_MS } from '../time/durations';
import { getStartOfDayMs } from '../time/singaporeTime';
import type { AstroDay } from './astroDay';
import { getGreatCircleArc } from './greatCircle';
import { interpolateDegrees, interpolateValue } from './interpolation';
import { getEquatorialPoint, getMoonPosition, getSunPosition, ZENITH } from './skyPosition';

export interface MoonAppearance {
  /** The fraction of the lunar cycle: 0 is new and 0.5 is full. */
  phase: number;
  /** The illuminated fraction of the disc. */
  illumination: number;
  ageDays: number;
  distanceKm: number;
  /** The direction of the middle of the lit edge, clockwise from up, for an observer who faces the moon. */
  brightLimbAngleDegrees: number;
  /** The direction of the moon's north pole, measured in the same way. */
  northPoleAngleDegrees: number;
}

function getAgeDays(day: AstroDay, timeMs: number): number {
  const latestNewMoon = timeMs >= Date.parse(day.nextNewMoon) ? day.nextNewMoon : day.previousNewMoon;
  return (timeMs - Date.parse(latestNewMoon)) / DAY_MS;
}

function getBrightLimbAngleDegrees(day: AstroDay, timeMs: number): number {
  const moon = getMoonPosition(day, timeMs);
  const sun = getSunPosition(day, timeMs);
  return getGreatCircleArc(
    { lat: moon.altitudeDegrees, lon: moon.azimuthDegrees },
    { lat: sun.altitudeDegrees, lon: sun.azimuthDegrees },
  ).bearingDegrees;
}

function getNorthPoleAngleDegrees(moonTrack: AstroDay['moonTrack'], elapsedMs: number): number {
  const moon = getEquatorialPoint(moonTrack, elapsedMs);
  const parallacticAngleDegrees = getGreatCircleArc(moon, ZENITH).bearingDegrees;
  const axisPositionAngleDegrees = interpolateDegrees(moonTrack.axisPositionAngleDegrees, elapsedMs);
  return normalizeDegrees(parallacticAngleDegrees - axisPositionAngleDegrees);
}

/** Returns the moon as seen from Singapore at `timeMs`, which must be on the date of `day`. */
export function getMoonAppearance(day: AstroDay, timeMs: number): MoonAppearance {
  const { moonTrack } = day;
  const elapsedMs = timeMs - getStartOfDayMs(day.date);
  return {
    phase: interpolateDegrees(moonTrack.phaseDegrees, elapsedMs) / 360,
    illumination: interpolateValue(moonTrack.illumination, elapsedMs),
    ageDays: getAgeDays(day, timeMs),
    distanceKm: interpolateValue(moonTrack.distanceKm, elapsedMs),
    brightLimbAngleDegrees: getBrightLimbAngleDegrees(day, timeMs),
    northPoleAngleDegrees: getNorthPoleAngleDegrees(moonTrack, elapsedMs),
  };
}
