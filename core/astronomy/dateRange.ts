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
