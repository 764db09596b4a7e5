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
import { roundToDecimals } from '../../core/arithmetic';
import type { MoonDetails } from '../../core/astronomy/astroDay';
import { getGreatCircleArc } from '../../core/astronomy/greatCircle';
import { formatTimestamp, getStartOfDayMs } from '../../core/time/singaporeTime';
import { DEGREES_PER_HOUR, type Direction, findHorizonCrossingMs } from './ephemeris';
import { getDateInterval } from './interval';
import { findPhaseMs, FULL_MOON_DEGREES, NEW_MOON_DEGREES } from './moonPhases';
import { createTrack, type PositionSample, samplePositions } from './track';

export function getMoonIllumination(time: Date): number {
  return roundToDecimals(Illumination(Body.Moon, time).phase_fraction, 4);
}

function getAxisPositionAngleDegrees({
  time,
  rightAscensionDegrees,
  declinationDegrees,
}: PositionSample): number {
  const pole = EquatorFromVector(RotateVector(Rotation_EQJ_EQD(time), RotationAxis(Body.Moon, time).north));
  return getGreatCircleArc(
    { lat: declinationDegrees, lon: rightAscensionDegrees },
    { lat: pole.dec, lon: pole.ra * DEGREES_PER_HOUR },
  ).bearingDegrees;
}

function computeMoonTrack(date: string): MoonDetails['moonTrack'] {
  const samples = samplePositions(Body.Moon, date);
  return {
    ...createTrack(samples),
    phaseDegrees: samples.map(({ time }) => roundToDecimals(MoonPhase(time), 2)),
    illumination: samples.map(({ time }) => getMoonIllumination(time)),
    distanceKm: samples.map(({ time }) => Math.round(GeoMoon(time).Length() * KM_PER_AU)),
    axisPositionAngleDegrees: samples.map((sample) =>
      roundToDecimals(getAxisPositionAngleDegrees(sample), 1),
    ),
  };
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
    moonTrack: computeMoonTrack(date),
  };
}
