import { KM_PER_AU, type Vector } from 'astronomy-engine';
import { convertToDegrees } from '../../core/geography/angles';

export const SUN_RADIUS_KM = 695_700;
export const MOON_RADIUS_KM = 1737.4;

/** Returns the angle that `radiusKm` subtends at the length of `positionAu`. */
export function getAngularRadiusDegrees(radiusKm: number, positionAu: Vector): number {
  return convertToDegrees(Math.asin(radiusKm / (positionAu.Length() * KM_PER_AU)));
}

/** Returns the area that the common chord of two intersecting circles cuts from the one with `radius`. */
function getSegmentArea(radius: number, otherRadius: number, separation: number): number {
  const halfAngle = Math.acos((separation ** 2 + radius ** 2 - otherRadius ** 2) / (2 * separation * radius));
  return radius ** 2 * (halfAngle - Math.sin(2 * halfAngle) / 2);
}

/** Returns the fraction of a disc's area that a second disc covers. All arguments have the same unit. */
export function getObscuration(discRadius: number, coverRadius: number, separation: number): number {
  if (separation >= discRadius + coverRadius) {
    return 0;
  }
  if (separation <= Math.abs(discRadius - coverRadius)) {
    return Math.min((coverRadius / discRadius) ** 2, 1);
  }
  const overlapArea =
    getSegmentArea(discRadius, coverRadius, separation) + getSegmentArea(coverRadius, discRadius, separation);
  return overlapArea / (Math.PI * discRadius ** 2);
}
