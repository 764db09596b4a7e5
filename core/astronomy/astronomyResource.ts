import { countDaysBetween, DAYS_PER_WEEK, getMonth, getYear, listDates } from '../time/calendar';
import { addDays } from '../time/singaporeTime';
import type { AstroDay } from './astroDay';
import type { AstroEvents } from './astroEvents';
import type { AstroMonth } from './astroMonth';
import type { AstroYear } from './astroYear';
import { ASTRONOMY_DATE_RANGE, listMonthsOfDates } from './dateRange';

/** Today and the 7 dates after it. */
const OFFLINE_DAY_COUNT = 8;

/** The dates that the Tides screen needs from the selected one. Spring tides start up to 16 days apart. */
export const TIDE_CYCLE_DAY_COUNT = 17;

export interface AstronomyResponses {
  day: AstroDay;
  month: AstroMonth;
  events: AstroEvents;
  year: AstroYear;
}
export type AstronomyKind = keyof AstronomyResponses;

export interface AstronomyResource {
  kind: AstronomyKind;
  /** The request path, which is also the cache key. */
  path: string;
}

/** One events response serves a week. Weeks count from the first supported date, so none starts before it. */
function getEventsDate(date: string): string {
  return addDays(date, -(countDaysBetween(ASTRONOMY_DATE_RANGE.firstDate, date) % DAYS_PER_WEEK));
}

/** Returns the path of the response of `kind` that covers `date`. */
export function getAstronomyPath(kind: AstronomyKind, date: string): string {
  switch (kind) {
    case 'day':
      return `/v1/astro?date=${date}`;
    case 'month':
      return `/v1/astro/month?month=${getMonth(date)}`;
    case 'events':
      return `/v1/astro/events?date=${getEventsDate(date)}`;
    case 'year':
      return `/v1/astro/year?year=${getYear(date)}`;
  }
}

function createResource(kind: AstronomyKind, date: string): AstronomyResource {
  return { kind, path: getAstronomyPath(kind, date) };
}

/** Returns, without duplicates, everything that the screens need to show each of `dates`. */
export function listResources(dates: readonly string[]): AstronomyResource[] {
  const resources = dates.flatMap((date) => [
    createResource('day', date),
    ...listMonthsOfDates(date, TIDE_CYCLE_DAY_COUNT).map((month) => createResource('month', `${month}-01`)),
    createResource('events', date),
    createResource('year', date),
  ]);
  return [...new Map(resources.map((resource) => [resource.path, resource])).values()];
}

export function listOfflineDates(today: string): string[] {
  return listDates(today, OFFLINE_DAY_COUNT);
}
