import {
  Body,
  EquatorFromVector,
  GeoMoon,
  Illumination,
  KM_PER_AU,
  MoonPhase,
  RotateVector,
  Rotation_EQJ_EQD,
  RotationAxis,
} from 'astronomy-engine';
import type { MoonDetails } from '../../core/astronomy/astroDay';
import { getGreatCircleArc } from '../../core/astronomy/greatCircle';
import { formatTimestamp, getStartOfDayMs } from '../../core/time/singaporeTime';
import {
  DEGREES_PER_HOUR,
  type Direction,
  findHorizonCrossingMs,
  getEquatorialCoordinates,
} from './ephemeris';
import { getDateInterval } from './interval';
import { findPhaseMs, FULL_MOON_DEGREES, NEW_MOON_DEGREES } from './moonPhases';
import { computeTrack, sampleHourlyValues } from './track';

export const ILLUMINATION_DECIMAL_COUNT = 4;

export function getMoonIllumination(time: Date): number {
  return Illumination(Body.Moon, time).phase_fraction;
}

function getAxisPositionAngleDegrees(time: Date): number {
  const moon = getEquatorialCoordinates(Body.Moon, time);
  const pole = EquatorFromVector(RotateVector(Rotation_EQJ_EQD(time), RotationAxis(Body.Moon, time).north));
  return getGreatCircleArc(
    { lat: moon.dec, lon: moon.ra * DEGREES_PER_HOUR },
    { lat: pole.dec, lon: pole.ra * DEGREES_PER_HOUR },
  ).bearingDegrees;
}

function findCrossingTimestamp(date: string, direction: Direction): string | null {
  const timeMs = findHorizonCrossingMs(Body.Moon, direction, getDateInterval(date));
  return timeMs === null ? null : formatTimestamp(timeMs);
}

export function computeMoonDetails(date: string): MoonDetails {
  const startMs = getStartOfDayMs(date);
  return {
    moonrise: findCrossingTimestamp(date, 'rising'),
    moonset: findCrossingTimestamp(date, 'setting'),
    previousNewMoon: formatTimestamp(findPhaseMs(NEW_MOON_DEGREES, 'previous', startMs)),
    nextNewMoon: formatTimestamp(findPhaseMs(NEW_MOON_DEGREES, 'next', startMs)),
    nextFullMoon: formatTimestamp(findPhaseMs(FULL_MOON_DEGREES, 'next', startMs)),
    moonTrack: {
      ...computeTrack(Body.Moon, date),
      phaseDegrees: sampleHourlyValues(date, 2, MoonPhase),
      illumination: sampleHourlyValues(date, ILLUMINATION_DECIMAL_COUNT, getMoonIllumination),
      distanceKm: sampleHourlyValues(date, 0, (time) => GeoMoon(time).Length() * KM_PER_AU),
      axisPositionAngleDegrees: sampleHourlyValues(date, 1, getAxisPositionAngleDegrees),
    },
  };
}
