import { expect, test } from 'vitest';
import { createCalendarPage } from '../../../ui/astronomy/dates/calendarPages';

test('steps a page of days across the end of a year', () => {
  expect(createCalendarPage('day', '2027-12')).toMatchObject({
    previousMonth: '2027-11',
    nextMonth: '2028-01',
  });
});

test('steps a page of months by a year', () => {
  expect(createCalendarPage('month', '2027-03')).toMatchObject({
    previousMonth: '2026-03',
    nextMonth: '2028-03',
  });
});

test.each(['day', 'month', 'year'] as const)('has no page of %ss before 2000', (unit) => {
  expect(createCalendarPage(unit, '2000-01').previousMonth).toBeUndefined();
});

test('ends the last page of years at 2100', () => {
  expect(createCalendarPage('year', '2099-05')).toMatchObject({ title: '2096–2100', nextMonth: undefined });
});
