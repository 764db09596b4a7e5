import { convertToRadians } from '../../../core/geography/angles';

/** The weight of the squared term, which gives the sky twice the height of the part below the horizon. */
const SKY_EMPHASIS = 1 / 3;

/** The projections of -90° and 90°, with room for the marker. */
export const ALTITUDE_VALUE_RANGE = { min: -0.82, max: 1.48 };

/** Maps an altitude to a chart value. The sine rounds off the cusp of a pass through the zenith. */
export function projectAltitude(altitudeDegrees: number): number {
  const sine = Math.sin(convertToRadians(altitudeDegrees));
  return sine + SKY_EMPHASIS * sine ** 2;
}
