import type { AstroDay } from '../../../core/astronomy/astroDay';
import { formatEventTime, getEventDate } from '../../../core/astronomy/eventTime';
import { formatDateLabel } from '../astronomyTexts';

/** Returns "77% illuminated". */
export function formatIllumination(illumination: number): string {
  return `${Math.round(illumination * 100)}% illuminated`;
}

/** Returns "367,980", rounded to 10 km. */
export function formatDistanceKm(distanceKm: number): string {
  return String(Math.round(distanceKm / 10) * 10).replace(/\d{3}$/, ',$&');
}

/** Returns "Full moon on Fri 22 Jan", or "Full moon at 20:18" on that date. A new moon is named if it is sooner. */
export function describeNextFullOrNewMoon(day: AstroDay, today: string): string {
  const isFullMoonNext = Date.parse(day.nextFullMoon) < Date.parse(day.nextNewMoon);
  const name = isFullMoonNext ? 'Full moon' : 'New moon';
  const timestamp = isFullMoonNext ? day.nextFullMoon : day.nextNewMoon;
  const date = getEventDate(timestamp);
  return date === day.date
    ? `${name} at ${formatEventTime(timestamp)}`
    : `${name} on ${formatDateLabel(date, today)}`;
}
