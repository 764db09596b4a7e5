import { Body } from 'astronomy-engine';
import type { Period, SunDetails } from '../../core/astronomy/astroDay';
import { SECOND_MS } from '../../core/time/durations';
import { addDays, formatTimestamp } from '../../core/time/singaporeTime';
import { getHorizontalPosition } from './ephemeris';
import { findSolarNoonMs, findSunAltitudeMs, findSunriseMs, findSunsetMs } from './sunTimes';
import { createTrack, samplePositions } from './track';

// Blue hour lies between `civil` and `goldenHourMin`.
const SUN_ALTITUDES_DEGREES = {
  astronomical: -18,
  nautical: -12,
  civil: -6,
  goldenHourMin: -4,
  goldenHourMax: 6,
};

function findPeriodAbove(date: string, altitudeDegrees: number): Period {
  return {
    start: formatTimestamp(findSunAltitudeMs(date, 'rising', altitudeDegrees)),
    end: formatTimestamp(findSunAltitudeMs(date, 'setting', altitudeDegrees)),
  };
}

function getDayLengthSeconds(sunriseMs: number, sunsetMs: number): number {
  return Math.round((sunsetMs - sunriseMs) / SECOND_MS);
}

export function computeSunDetails(date: string): SunDetails {
  const astronomical = findPeriodAbove(date, SUN_ALTITUDES_DEGREES.astronomical);
  const nautical = findPeriodAbove(date, SUN_ALTITUDES_DEGREES.nautical);
  const civil = findPeriodAbove(date, SUN_ALTITUDES_DEGREES.civil);
  const goldenHourMin = findPeriodAbove(date, SUN_ALTITUDES_DEGREES.goldenHourMin);
  const goldenHourMax = findPeriodAbove(date, SUN_ALTITUDES_DEGREES.goldenHourMax);

  const sunriseMs = findSunriseMs(date);
  const sunsetMs = findSunsetMs(date);
  const dayLengthSeconds = getDayLengthSeconds(sunriseMs, sunsetMs);
  const previousDate = addDays(date, -1);
  const previousDayLengthSeconds = getDayLengthSeconds(
    findSunriseMs(previousDate),
    findSunsetMs(previousDate),
  );

  return {
    solarNoon: formatTimestamp(findSolarNoonMs(date)),
    civilDawn: civil.start,
    civilDusk: civil.end,
    nauticalDawn: nautical.start,
    nauticalDusk: nautical.end,
    astronomicalDawn: astronomical.start,
    astronomicalDusk: astronomical.end,
    goldenHour: {
      morning: { start: goldenHourMin.start, end: goldenHourMax.start },
      evening: { start: goldenHourMax.end, end: goldenHourMin.end },
    },
    blueHour: {
      morning: { start: civil.start, end: goldenHourMin.start },
      evening: { start: goldenHourMin.end, end: civil.end },
    },
    sunriseAzimuthDegrees: getHorizontalPosition(Body.Sun, sunriseMs).azimuthDegrees,
    sunsetAzimuthDegrees: getHorizontalPosition(Body.Sun, sunsetMs).azimuthDegrees,
    dayLengthSeconds,
    dayLengthChangeSeconds: dayLengthSeconds - previousDayLengthSeconds,
    nextSunrise: formatTimestamp(findSunriseMs(addDays(date, 1))),
    sunTrack: createTrack(samplePositions(Body.Sun, date)),
  };
}
