import { DAY_MS } from '../../../core/time/durations';
import { getMinuteOfDay } from '../../../core/time/singaporeTime';

const STORM_PEAK_HOUR = 16;

/** Returns a daily cosine wave: 1 at `peakHour` in Singapore and 0 twelve hours later. */
export function getDiurnalFactor(timeMs: number, peakHour: number): number {
  const hoursFromPeak = getMinuteOfDay(timeMs) / 60 - peakHour;
  return (1 + Math.cos((2 * Math.PI * hoursFromPeak) / 24)) / 2;
}

/** Returns 0 in a settled spell and 1 in a stormy one. Two short periods put both into every week. */
export function getInstability(timeMs: number): number {
  const dayAngleRadians = (2 * Math.PI * timeMs) / DAY_MS;
  return 0.5 + 0.35 * Math.sin(dayAngleRadians / 5.3) + 0.15 * Math.sin(dayAngleRadians / 2.3);
}

/** Returns the strength of inland convection, from 0 (any night) to 1 (a stormy afternoon). */
export function getConvection(timeMs: number): number {
  return Math.sqrt(getInstability(timeMs)) * getDiurnalFactor(timeMs, STORM_PEAK_HOUR) ** 3;
}
