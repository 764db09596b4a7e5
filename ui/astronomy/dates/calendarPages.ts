import { ASTRONOMY_DATE_RANGE, isMonthSupported } from '../../../core/astronomy/dateRange';
import { addMonths, getYear } from '../../../core/time/calendar';
import { formatDate } from '../../../core/time/singaporeTime';

const MONTHS_PER_YEAR = 12;
const YEARS_PER_PAGE = 12;

/** What the cells of a calendar page are. */
export type CalendarUnit = 'day' | 'month' | 'year';

export interface CalendarOption {
  label: string;
  /** The month that the option leads to. */
  month: string;
}

export interface CalendarPage {
  title: string;
  /** Completes "Previous …" and "Next …". */
  stepName: string;
  /** A month on the adjacent page. Undefined at the end of ASTRONOMY_DATE_RANGE. */
  previousMonth: string | undefined;
  nextMonth: string | undefined;
  /** Empty on a page of days. */
  options: CalendarOption[];
}

function findAdjacentMonths(
  month: string,
  monthCount: number,
): Pick<CalendarPage, 'previousMonth' | 'nextMonth'> {
  const previousMonth = addMonths(month, -monthCount);
  const nextMonth = addMonths(month, monthCount);
  return {
    previousMonth: isMonthSupported(previousMonth) ? previousMonth : undefined,
    nextMonth: isMonthSupported(nextMonth) ? nextMonth : undefined,
  };
}

function createMonthsPage(month: string): CalendarPage {
  const year = getYear(month);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(`${year}-01`, index));
  return {
    title: String(year),
    stepName: 'year',
    ...findAdjacentMonths(month, MONTHS_PER_YEAR),
    options: months.map((optionMonth) => ({
      label: formatDate(`${optionMonth}-01`, 'MMM'),
      month: optionMonth,
    })),
  };
}

function createYearsPage(month: string): CalendarPage {
  const yearIndex = (getYear(month) - getYear(ASTRONOMY_DATE_RANGE.firstDate)) % YEARS_PER_PAGE;
  const firstMonth = addMonths(month, -yearIndex * MONTHS_PER_YEAR);
  const options = Array.from({ length: YEARS_PER_PAGE }, (_, index) =>
    addMonths(firstMonth, index * MONTHS_PER_YEAR),
  )
    .filter(isMonthSupported)
    .map((optionMonth) => ({ label: String(getYear(optionMonth)), month: optionMonth }));
  return {
    title: `${getYear(firstMonth)}–${getYear(firstMonth) + options.length - 1}`,
    stepName: 'years',
    ...findAdjacentMonths(firstMonth, YEARS_PER_PAGE * MONTHS_PER_YEAR),
    options,
  };
}

/** Returns the page of `unit`s that contains `month`. */
export function createCalendarPage(unit: CalendarUnit, month: string): CalendarPage {
  switch (unit) {
    case 'day':
      return {
        title: formatDate(`${month}-01`, 'MMMM YYYY'),
        stepName: 'month',
        ...findAdjacentMonths(month, 1),
        options: [],
      };
    case 'month':
      return createMonthsPage(month);
    case 'year':
      return createYearsPage(month);
  }
}
