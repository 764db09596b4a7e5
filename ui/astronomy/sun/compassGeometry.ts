import type { HorizontalPosition } from '../../../core/astronomy/skyPosition';
import { convertToRadians } from '../../../core/geography/angles';
import type { ChartPoint } from '../chart/chartDefinition';

export const COMPASS_SIZE = 232;
export const HORIZON_RADIUS = 92;

/** Returns the offset from the dial's centre, with north up. */
export function getDialPoint(bearingDegrees: number, radius: number): ChartPoint {
  const bearingRadians = convertToRadians(bearingDegrees);
  return [radius * Math.sin(bearingRadians), -radius * Math.cos(bearingRadians)];
}

/** Projects the sky from above: the zenith is the dial's centre and the horizon its rim. */
export function projectOntoDial(position: HorizontalPosition): ChartPoint {
  const zenithDistanceDegrees = 90 - Math.max(0, position.altitudeDegrees);
  return getDialPoint(position.azimuthDegrees, (HORIZON_RADIUS * zenithDistanceDegrees) / 90);
}
