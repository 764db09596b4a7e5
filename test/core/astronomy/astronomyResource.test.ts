import { expect, test } from 'vitest';
import { getAstronomyPath, listOfflineDates, listResources } from '../../../core/astronomy/astronomyResource';

test.each([
  ['2027-01-16', '2027-01-16'],
  ['2027-01-22', '2027-01-16'],
  ['2027-01-23', '2027-01-23'],
  ['2000-01-01', '2000-01-01'],
])('takes the events of %s from the week that starts on %s', (date, expectedDate) => {
  expect(getAstronomyPath('events', date)).toBe(`/v1/astro/events?date=${expectedDate}`);
});

test('needs both years in the last week of December', () => {
  const resources = listResources(listOfflineDates('2027-12-28')).filter(({ kind }) => kind === 'year');

  expect(resources.map(({ path }) => path)).toEqual(['/v1/astro/year?year=2027', '/v1/astro/year?year=2028']);
});

test('needs no month after the last supported date', () => {
  expect(listResources(['2100-12-31']).filter(({ kind }) => kind === 'month')).toEqual([
    { kind: 'month', path: '/v1/astro/month?month=2100-12' },
  ]);
});
