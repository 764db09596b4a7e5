import { calculateMean } from '../arithmetic';
import { convertToDegrees, convertToRadians, normalizeDegrees } from '../geography/angles';
import type { MotionVector, StationReading } from './schemas';

/** The distance that air at 1 km/h covers in the 10 minutes of a `MotionVector`. */
const MOTION_METERS_PER_KMH = 1000 / 6;

export interface Wind {
  speedKmh: number;
  /** The direction that the wind comes from. */
  directionDegrees: number;
}

/** Points to where the wind comes from. */
interface UpwindVector {
  eastKmh: number;
  northKmh: number;
}

/** Returns the bearing that the wind blows toward, or undefined when it is calm or has no direction. */
export function getWindArrowDegrees(
  speedKmh: number,
  windDirectionDegrees: number | null | undefined,
): number | undefined {
  const isCalm = Math.round(speedKmh) === 0;
  return isCalm || typeof windDirectionDegrees !== 'number'
    ? undefined
    : normalizeDegrees(windDirectionDegrees + 180);
}

/** Averages as vectors, so that 350° and 10° give 0°. `winds` must not be empty. */
export function calculateMeanVector(winds: readonly Wind[]): UpwindVector {
  return {
    eastKmh: calculateMean(
      winds.map((wind) => wind.speedKmh * Math.sin(convertToRadians(wind.directionDegrees))),
    ),
    northKmh: calculateMean(
      winds.map((wind) => wind.speedKmh * Math.cos(convertToRadians(wind.directionDegrees))),
    ),
  };
}

export function convertToWind({ eastKmh, northKmh }: UpwindVector): Wind {
  return {
    speedKmh: Math.hypot(eastKmh, northKmh),
    directionDegrees: normalizeDegrees(convertToDegrees(Math.atan2(eastKmh, northKmh))),
  };
}

/** Returns undefined when the reading lacks a speed, or a direction for a non-zero speed. */
function getStationWind({ value: speedKmh, windDirectionDegrees }: StationReading): Wind | undefined {
  if (speedKmh === 0) {
    return { speedKmh, directionDegrees: 0 };
  }
  if (speedKmh === null || typeof windDirectionDegrees !== 'number') {
    return undefined;
  }
  return { speedKmh, directionDegrees: windDirectionDegrees };
}

function getDisplacementMeters(upwindKmh: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(-upwindKmh * MOTION_METERS_PER_KMH) + 0;
}

/** Returns the 10-minute displacement at the vector mean of `windReadings`, or zero without wind data. */
export function calculateMotionVector(windReadings: readonly StationReading[]): MotionVector {
  const winds = windReadings.map(getStationWind).filter((wind) => wind !== undefined);
  if (winds.length === 0) {
    return { dx: 0, dy: 0 };
  }
  const { eastKmh, northKmh } = calculateMeanVector(winds);
  return { dx: getDisplacementMeters(eastKmh), dy: getDisplacementMeters(northKmh) };
}
