import type { AstroDaySummary } from '../../core/astronomy/astroDay';
import { listMonthsOfDates } from '../../core/astronomy/dateRange';
import { type AstronomyQuery, useAstronomy } from './useAstronomy';

/** Returns the summaries of `dayCount` dates from `firstDate`. They must lie within two months. */
export function useDaySummaries(firstDate: string, dayCount: number): AstronomyQuery<AstroDaySummary[]> {
  const firstMonth = useAstronomy('month', firstDate);
  const lastMonth = useAstronomy('month', `${listMonthsOfDates(firstDate, dayCount).at(-1)}-01`);
  if (firstMonth.data === undefined || lastMonth.data === undefined) {
    return { data: undefined, hasFailed: firstMonth.hasFailed || lastMonth.hasFailed };
  }
  const isOneMonth = firstMonth.data.month === lastMonth.data.month;
  const days = isOneMonth ? firstMonth.data.days : [...firstMonth.data.days, ...lastMonth.data.days];
  return { data: days.filter(({ date }) => date >= firstDate).slice(0, dayCount), hasFailed: false };
}
