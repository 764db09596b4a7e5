import { expect, test } from 'vitest';
import { listForecastPeriods } from '../../../core/forecast/forecastPeriods';
import { findTemperatureExtreme, findWettestPeriod } from '../../../core/forecast/periodExtremes';
import type { HourlyForecast } from '../../../core/weather/schemas';
import { createHourlyEntry, NOON_MS } from '../../factories/weather';

function createPeriods(hours: (Partial<HourlyForecast> | null)[]) {
  return listForecastPeriods(createHourlyEntry(hours), NOON_MS, {
    periodCount: hours.length,
    hoursPerPeriod: 1,
  });
}

function getExtremesByIndex(temperatures: (number | null)[]) {
  const periods = createPeriods(temperatures.map((temp) => (temp === null ? null : { temp })));
  return Object.fromEntries(periods.map((_period, index) => [index, findTemperatureExtreme(periods, index)]));
}

test('finds the highs and lows, and skips a small dip between them', () => {
  expect(getExtremesByIndex([25, 28, 27, 32, 30, 27, 24, 26])).toEqual({ 0: 'low', 3: 'high', 6: 'low' });
});

test('takes the first of two equal highs', () => {
  expect(getExtremesByIndex([25, 31, 31, 28])).toEqual({ 0: 'low', 1: 'high' });
});

test('does not take a gap for a low', () => {
  expect(getExtremesByIndex([31, null, 26, 28])).toEqual({ 0: 'high', 2: 'low' });
});

test('finds the earliest period with the most rain', () => {
  const periods = createPeriods([{ rain: 1 }, { rain: 6 }, { rain: 6 }]);

  expect(findWettestPeriod(periods)).toBe(periods[1]);
});

test('finds no wettest period in a dry forecast', () => {
  expect(findWettestPeriod(createPeriods([{ rain: 0 }, null]))).toBeUndefined();
});
