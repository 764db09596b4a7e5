import { expect, test } from 'vitest';
import { listMonthsOfDates } from '../../../core/astronomy/dateRange';

test('lists each month that a week overlaps once', () => {
  expect(listMonthsOfDates('2027-01-26', 7)).toEqual(['2027-01', '2027-02']);
});

test('omits a month after the supported range', () => {
  expect(listMonthsOfDates('2100-12-30', 7)).toEqual(['2100-12']);
});
