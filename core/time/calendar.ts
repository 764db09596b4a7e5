import { createSequence } from '../arithmetic';
import { DAY_MS } from './durations';
import { addDays, getStartOfDayMs } from './singaporeTime';

export const DAYS_PER_WEEK = 7;

/** Returns the month that contains `date`, as "2027-01". */
export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getYear(date: string): number {
  return Number(date.slice(0, 'YYYY'.length));
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

export function listDatesOfMonth(month: string): string[] {
  return listDates(`${month}-01`, 31).filter((date) => getMonth(date) === month);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (getStartOfDayMs(endDate) - getStartOfDayMs(startDate)) / DAY_MS;
}

/** Returns 0 for a Monday and 6 for a Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(`${date}T00:00:00Z`).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** Returns the times from 00:00 to 24:00 on `date`, inclusive, `intervalMs` apart. */
export function listTimesOfDate(date: string, intervalMs: number): number[] {
  return createSequence(getStartOfDayMs(date), intervalMs, DAY_MS / intervalMs + 1);
}
