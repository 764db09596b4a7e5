import { addMonths, getMonth } from '../time/calendar';
import { addDays } from '../time/singaporeTime';

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export const ASTRONOMY_DATE_RANGE: DateRange = { firstDate: '2000-01-01', lastDate: '2100-12-31' };
export const TIDE_DATE_RANGE: DateRange = { firstDate: '2025-01-01', lastDate: '2036-12-31' };

export function isDateInRange(date: string, { firstDate, lastDate }: DateRange): boolean {
  return date >= firstDate && date <= lastDate;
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
