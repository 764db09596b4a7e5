import { expect, test } from 'vitest';
import { listDates, listDatesOfMonth } from '../../../core/time/calendar';

test('lists consecutive dates across the end of a year', () => {
  expect(listDates('2027-12-31', 2)).toEqual(['2027-12-31', '2028-01-01']);
});

test.each([
  ['2027-01', 31],
  ['2028-02', 29],
  ['2100-02', 28],
])('%s has %i dates', (month, expectedCount) => {
  expect(listDatesOfMonth(month)).toHaveLength(expectedCount);
});
