import { getUpcomingEvents, type UpcomingEvents } from '../../core/astronomy/astroEvents';
import { getStartOfDayMs } from '../../core/time/singaporeTime';
import { type AstronomyQuery, useAstronomy } from './useAstronomy';
import { useSelectedDate } from './useSelectedDate';

/** Returns the events after now, or from the start of the selected date when that is not today. */
export function useUpcomingEvents(): AstronomyQuery<UpcomingEvents> {
  const { date, isToday, nowMs } = useSelectedDate();
  const { data, hasFailed } = useAstronomy('events', date);
  // The last millisecond of the previous date keeps an event at 00:00.
  return { data: data && getUpcomingEvents(data, isToday ? nowMs : getStartOfDayMs(date) - 1), hasFailed };
}
