import { useState } from 'react';
import { ASTRONOMY_DATE_RANGE, isDateInRange } from '../../../core/astronomy/dateRange';
import { listDates } from '../../../core/time/calendar';
import { addDays } from '../../../core/time/singaporeTime';

const STRIP_DAY_COUNT = 21;
const LEADING_DAY_COUNT = 7;

/** Returns three weeks from today, or else around `selectedDate`. They stay while it moves among them. */
export function useStripDates(selectedDate: string, today: string): string[] {
  const [distantDates, setDistantDates] = useState<string[]>([]);
  const upcomingDates = listDates(today, STRIP_DAY_COUNT);
  if (upcomingDates.includes(selectedDate)) {
    return upcomingDates;
  }
  if (distantDates.includes(selectedDate)) {
    return distantDates;
  }
  const dates = listDates(addDays(selectedDate, -LEADING_DAY_COUNT), STRIP_DAY_COUNT).filter((date) =>
    isDateInRange(date, ASTRONOMY_DATE_RANGE),
  );
  setDistantDates(dates);
  return dates;
}
