import type { AstroDaySummary } from '../../../core/astronomy/astroDay';
import { formatDate } from '../../../core/time/singaporeTime';

/** Returns a date's name for screen readers: "Today, Monday 18 January 2027, Waxing Gibbous". */
export function describeDate(date: string, isToday: boolean, summary: AstroDaySummary | undefined): string {
  return [isToday && 'Today', formatDate(date, 'dddd D MMMM YYYY'), summary?.moonPhaseName]
    .filter(Boolean)
    .join(', ');
}
