import type { AstroDay } from './astroDay';
import { isUpcoming } from './eventTime';

interface SunEvent {
  type: 'sunrise' | 'sunset';
  time: string;
}

/** Returns the first sunrise or sunset after `timeMs`, which must be on the date of `day`. */
export function getNextSunEvent(
  day: Pick<AstroDay, 'sunrise' | 'sunset' | 'nextSunrise'>,
  timeMs: number,
): SunEvent {
  if (isUpcoming(day.sunrise, timeMs)) {
    return { type: 'sunrise', time: day.sunrise };
  }
  if (isUpcoming(day.sunset, timeMs)) {
    return { type: 'sunset', time: day.sunset };
  }
  return { type: 'sunrise', time: day.nextSunrise };
}
