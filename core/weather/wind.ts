import { convertToRadians, normalizeDegrees } from '../geography/angles';
import type { MotionVector, StationReading } from './schemas';

const MOTION_DURATION_SECONDS = 600;
const KMH_PER_METER_PER_SECOND = 3.6;

/** Returns the bearing that the wind blows toward, given the direction that it comes from. */
export function getWindHeadingDegrees(windDirectionDegrees: number): number {
  return normalizeDegrees(windDirectionDegrees + 180);
}

/** Returns the rotation of a wind arrow from north, or undefined when the wind is calm or has no direction. */
export function getWindArrowDegrees(
  speedKmh: number,
  windDirectionDegrees: number | null | undefined,
): number | undefined {
  const isCalm = Math.round(speedKmh) === 0;
  return isCalm || typeof windDirectionDegrees !== 'number'
    ? undefined
    : getWindHeadingDegrees(windDirectionDegrees);
}

/** Returns undefined when `reading` lacks a speed, or a direction for a non-zero speed. */
function getStationDisplacement({
  value: speedKmh,
  windDirectionDegrees,
}: StationReading): MotionVector | undefined {
  if (speedKmh === 0) {
    return { dx: 0, dy: 0 };
  }
  if (speedKmh === null || typeof windDirectionDegrees !== 'number') {
    return undefined;
  }
  const distanceMeters = (speedKmh / KMH_PER_METER_PER_SECOND) * MOTION_DURATION_SECONDS;
  const headingRadians = convertToRadians(getWindHeadingDegrees(windDirectionDegrees));
  return { dx: distanceMeters * Math.sin(headingRadians), dy: distanceMeters * Math.cos(headingRadians) };
}

function getRoundedMean(values: number[]): number {
  const sum = values.reduce((total, value) => total + value, 0);
  // Adding 0 turns -0 into 0.
  return Math.round(sum / values.length) + 0;
}

/** Returns the 10-minute displacement at the vector mean of `windReadings`, or zero without wind data. */
export function calculateMotionVector(windReadings: readonly StationReading[]): MotionVector {
  const displacements = windReadings
    .map(getStationDisplacement)
    .filter((displacement) => displacement !== undefined);
  if (displacements.length === 0) {
    return { dx: 0, dy: 0 };
  }
  return {
    dx: getRoundedMean(displacements.map(({ dx }) => dx)),
    dy: getRoundedMean(displacements.map(({ dy }) => dy)),
  };
}
