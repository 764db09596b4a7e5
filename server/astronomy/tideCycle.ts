import type { TideCycle } from '../../core/astronomy/tide';
import { normalizeDegrees } from '../../core/geography/angles';

// In the tide table, the range peaks 21° of moon phase (1.7 days) after new and full moon.
const SPRING_LAG_DEGREES = 21;

/** Divides the 180° of moon phase between two spring tides into four stages of about 3.7 days. */
export function getTideCycle(moonPhaseDegrees: number): TideCycle {
  const degreesSinceSpring = normalizeDegrees(moonPhaseDegrees - SPRING_LAG_DEGREES) % 180;
  if (degreesSinceSpring < 22.5 || degreesSinceSpring >= 157.5) {
    return 'spring';
  }
  if (degreesSinceSpring < 67.5) {
    return 'springToNeap';
  }
  return degreesSinceSpring < 112.5 ? 'neap' : 'neapToSpring';
}
