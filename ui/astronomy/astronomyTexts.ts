import type { Period } from '../../core/astronomy/astroDay';
import { formatEventTime, getEventDate } from '../../core/astronomy/eventTime';
import type { HorizontalPosition } from '../../core/astronomy/skyPosition';
import { formatCompassPoint } from '../../core/geography/angles';
import { countDaysBetween, getYear } from '../../core/time/calendar';
import { formatShortDate, getStartOfDayMs } from '../../core/time/singaporeTime';

/** The two lines at the top of a card. */
export interface Summary {
  headline: string;
  detail: string;
}

/** Returns "2 h 36 min", "2 h" or "36 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "Sat 23 Jan", followed by the year when it is not that of `today`. */
export function formatDateLabel(date: string, today: string): string {
  const label = formatShortDate(getStartOfDayMs(date));
  return getYear(date) === getYear(today) ? label : `${label} ${getYear(date)}`;
}

/** Returns "Fri 22 Jan, 20:18". */
export function formatEventDateTime(timestamp: string, today: string): string {
  return `${formatDateLabel(getEventDate(timestamp), today)}, ${formatEventTime(timestamp)}`;
}

/** Returns "22° up". A disc that has just risen has its centre below 0°, which is shown as 0°. */
export function formatAltitude(altitudeDegrees: number): string {
  return `${Math.max(0, Math.round(altitudeDegrees))}° up`;
}

/** Returns "22° up, ENE". */
export function formatSkyPosition(position: HorizontalPosition): string {
  return `${formatAltitude(position.altitudeDegrees)}, ${formatCompassPoint(position.azimuthDegrees)}`;
}

/** Returns "Today", "Tomorrow" or "In 4 days". */
export function formatDaysUntil(timestamp: string, today: string): string {
  const dayCount = countDaysBetween(today, getEventDate(timestamp));
  if (dayCount <= 0) {
    return 'Today';
  }
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

/** Returns "07:00–07:43". */
export function formatPeriod({ start, end }: Period): string {
  return `${formatEventTime(start)}–${formatEventTime(end)}`;
}
