import { DAY_MS } from '../time/durations';
import { addDays, getStartOfDayMs } from '../time/singaporeTime';
import { ASTRONOMY_DATE_RANGE, isDateInRange } from './dateRange';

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

export function isMonthSupported(month: string): boolean {
  return isDateInRange(`${month}-01`, ASTRONOMY_DATE_RANGE);
}

/** Returns the months within ASTRONOMY_DATE_RANGE that contain the `dayCount` dates from `firstDate`. */
export function listMonthsOfDates(firstDate: string, dayCount: number): string[] {
  const lastMonth = getMonth(addDays(firstDate, dayCount - 1));
  const months: string[] = [];
  for (let month = getMonth(firstDate); month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months.filter(isMonthSupported);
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
  const startMs = getStartOfDayMs(date);
  return Array.from({ length: DAY_MS / intervalMs + 1 }, (_, index) => startMs + index * intervalMs);
}
