import { expect, test } from 'vitest';
import { listForecastDays } from '../../../core/forecast/forecastDays';
import { DAY_MS } from '../../../core/time/durations';
import { createDailyForecast, NOON_MS } from '../../factories/weather';

/** Takes and returns days of January 2027. The forecast is fetched at noon on the 18th. */
function listDaysOfMonth(daysOfMonth: number[], nowMs = NOON_MS) {
  const data = daysOfMonth.map((dayOfMonth) => createDailyForecast({ date: `2027-01-${dayOfMonth}` }));
  return listForecastDays({ data, fetchedAtMs: NOON_MS }, nowMs).map(({ date }) => Number(date.slice(-2)));
}

test('lists seven days from today', () => {
  expect(listDaysOfMonth([17, 18, 19, 20, 21, 22, 23, 24, 25])).toEqual([18, 19, 20, 21, 22, 23, 24]);
});

test('sorts the days by date', () => {
  expect(listDaysOfMonth([20, 18, 19])).toEqual([18, 19, 20]);
});

test('does not replace a missing day with an eighth', () => {
  expect(listDaysOfMonth([18, 20, 21, 22, 23, 24, 25])).toEqual([18, 20, 21, 22, 23, 24]);
});

test.each([
  ['2027-01-18T23:59:00+08:00', [18, 19]],
  ['2027-01-19T00:00:00+08:00', [19]],
])('drops a day at Singapore midnight: %s gives %j', (timestamp, expectedDays) => {
  expect(listDaysOfMonth([18, 19], Date.parse(timestamp))).toEqual(expectedDays);
});

test('keeps a forecast that was fetched exactly 24 hours ago', () => {
  expect(listDaysOfMonth([20], NOON_MS + DAY_MS)).toEqual([20]);
});

test('lists nothing from a forecast that was fetched over 24 hours ago', () => {
  expect(listDaysOfMonth([20], NOON_MS + DAY_MS + 1)).toEqual([]);
});
