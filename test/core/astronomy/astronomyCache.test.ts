import { expect, test } from 'vitest';
import { EMPTY_ASTRONOMY_CACHE, mergeAstronomyCache } from '../../../core/astronomy/astronomyCache';
import { type AstronomyKind, getAstronomyPath } from '../../../core/astronomy/astronomyResource';
import { listDates } from '../../../core/time/calendar';
import { computeAstroDay } from '../../../server/astronomy/computeAstroDay';
import { computeAstroEvents } from '../../../server/astronomy/computeAstroEvents';
import { computeAstroMonth } from '../../../server/astronomy/computeAstroMonth';
import { computeAstroYear } from '../../../server/astronomy/computeAstroYear';

/** Adds `dates` in order on 18 January 2027, and returns those that remain. */
function cacheDates(dates: string[]) {
  const cache = dates
    .map((date) => ({
      ...EMPTY_ASTRONOMY_CACHE,
      day: { [getAstronomyPath('day', date)]: computeAstroDay(date) },
    }))
    .reduce((merged, additions) => mergeAstronomyCache(merged, additions, '2027-01-18'));
  return Object.values(cache.day).map(({ date }) => date);
}

test('evicts the oldest of 13 distant dates', () => {
  expect(cacheDates(listDates('2027-06-01', 13))).toEqual(listDates('2027-06-02', 12));
});

test('never evicts today or the 7 dates after it', () => {
  const cachedDates = cacheDates([...listDates('2027-01-17', 10), ...listDates('2027-06-01', 12)]);

  expect(cachedDates.filter((date) => date < '2027-02')).toEqual(listDates('2027-01-18', 8));
});

test('stays under 300 KB after 100 responses of each kind', () => {
  const dates = [
    ...listDates('2027-01-18', 8),
    ...Array.from({ length: 100 }, (_, index) => `${2000 + index}-06-01`),
  ];
  const createEntries = (kind: AstronomyKind, response: object) =>
    Object.fromEntries(dates.map((date) => [getAstronomyPath(kind, date), response]));
  const additions = {
    day: createEntries('day', computeAstroDay('2027-01-18')),
    month: createEntries('month', computeAstroMonth('2027-01')),
    events: createEntries('events', computeAstroEvents('2027-01-18')),
    year: createEntries('year', computeAstroYear(2027)),
  };

  const cache = mergeAstronomyCache(EMPTY_ASTRONOMY_CACHE, additions, '2027-01-18');

  expect(JSON.stringify(cache).length).toBeLessThan(300_000);
});
