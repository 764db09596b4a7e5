import type { AstroDay } from './astroDay';
import { isUpcoming } from './eventTime';

export type LightPhase = 'daylight' | 'goldenHour' | 'blueHour' | 'nautical' | 'astronomical' | 'night';

/** Returns the light at `timeMs`. It changes at the displayed minutes of `day`'s events. */
export function getLightPhase(day: AstroDay, timeMs: number): LightPhase {
  // Each period contains the one before it.
  const periods: { phase: LightPhase; start: string; end: string }[] = [
    { phase: 'daylight', start: day.goldenHour.morning.end, end: day.goldenHour.evening.start },
    { phase: 'goldenHour', start: day.goldenHour.morning.start, end: day.goldenHour.evening.end },
    { phase: 'blueHour', start: day.civilDawn, end: day.civilDusk },
    { phase: 'nautical', start: day.nauticalDawn, end: day.nauticalDusk },
    { phase: 'astronomical', start: day.astronomicalDawn, end: day.astronomicalDusk },
  ];
  return (
    periods.find(({ start, end }) => !isUpcoming(start, timeMs) && isUpcoming(end, timeMs))?.phase ?? 'night'
  );
}
