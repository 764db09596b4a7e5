import { addDays } from '../time/singaporeTime';
import { ASTRONOMY_DATE_RANGE, isDateInRange } from './dateRange';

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

/** Returns the months within ASTRONOMY_DATE_RANGE that contain the `dayCount` dates from `firstDate`. */
export function listMonthsOfDates(firstDate: string, dayCount: number): string[] {
  const dates = listDates(firstDate, dayCount).filter((date) => isDateInRange(date, ASTRONOMY_DATE_RANGE));
  return [...new Set(dates.map(getMonth))];
}
