import { clampValue } from '../../../core/arithmetic';
import { convertToDegrees, convertToRadians } from '../../../core/geography/angles';

export const MOON_RADIUS = 50;
export const MOON_VIEW_BOX = `${-MOON_RADIUS} ${-MOON_RADIUS} ${2 * MOON_RADIUS} ${2 * MOON_RADIUS}`;

/**
 * Returns the outline of the unlit part of a disc that is lit from the top, in MOON_VIEW_BOX.
 * A positive `offsetDegrees` moves the terminator into the lit side by that much lunar longitude.
 */
export function createShadowPath(illumination: number, offsetDegrees = 0): string {
  const phaseAngleDegrees = convertToDegrees(Math.acos(2 * illumination - 1)) + offsetDegrees;
  const terminatorY = MOON_RADIUS * Math.cos(convertToRadians(clampValue(phaseAngleDegrees, 0, 180)));
  const darkLimb = `A ${MOON_RADIUS} ${MOON_RADIUS} 0 0 0 ${MOON_RADIUS} 0`;
  const sweepFlag = terminatorY > 0 ? 1 : 0;
  // On a phone, react-native-svg draws an arc with one zero radius as a circle, not as a line.
  const minorRadius = Math.max(Math.abs(terminatorY), 0.1).toFixed(2);
  return `M ${-MOON_RADIUS} 0 ${darkLimb} A ${MOON_RADIUS} ${minorRadius} 0 0 ${sweepFlag} ${-MOON_RADIUS} 0 Z`;
}
