import { listTimesOfDate } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import type { AstroDay } from './astroDay';
import { getMoonPosition } from './skyPosition';

const SEARCH_INTERVAL_MS = 30 * MINUTE_MS;

/** Returns the half hour of `day`, before sunrise or after sunset, at which the moon is highest. */
export function findMoonViewingTimeMs(day: AstroDay): number {
  return listTimesOfDate(day.date, SEARCH_INTERVAL_MS)
    .slice(0, -1)
    .filter((timeMs) => timeMs < Date.parse(day.sunrise) || timeMs > Date.parse(day.sunset))
    .map((timeMs) => ({ timeMs, ...getMoonPosition(day, timeMs) }))
    .reduce((highest, sample) => (sample.altitudeDegrees > highest.altitudeDegrees ? sample : highest))
    .timeMs;
}
