import { type TideCycle, tideCycleSchema } from '../../core/astronomy/tide';
import { normalizeDegrees } from '../../core/geography/angles';

// In the tide table, the range peaks 21° of moon phase (1.7 days) after new and full moon.
const SPRING_LAG_DEGREES = 21;
const CYCLE_DEGREES = 180;
const STAGE_DEGREES = CYCLE_DEGREES / tideCycleSchema.options.length;

/** Divides the 180° of moon phase between two spring tides into four stages of about 3.7 days. */
export function getTideCycle(moonPhaseDegrees: number): TideCycle {
  const springStartDegrees = SPRING_LAG_DEGREES - STAGE_DEGREES / 2;
  const elapsedDegrees = normalizeDegrees(moonPhaseDegrees - springStartDegrees) % CYCLE_DEGREES;
  return tideCycleSchema.options[Math.floor(elapsedDegrees / STAGE_DEGREES)] ?? 'spring';
}
