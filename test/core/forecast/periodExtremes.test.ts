import { expect, test } from 'vitest';
import { listForecastPeriods } from '../../../core/forecast/forecastPeriods';
import { findWettestPeriod, isTemperatureExtreme } from '../../../core/forecast/periodExtremes';
import type { HourlyForecast } from '../../../core/weather/schemas';
import { NOON_MS } from '../../factories/weather';
import { createHourlyEntry } from './hourlyEntry';

function createPeriods(hours: (Partial<HourlyForecast> | null)[]) {
  return listForecastPeriods(createHourlyEntry(hours), NOON_MS, {
    periodCount: hours.length,
    hoursPerPeriod: 1,
  });
}

function listExtremeIndexes(temperatures: (number | null)[]) {
  const periods = createPeriods(temperatures.map((temp) => (temp === null ? null : { temp })));
  return [...periods.keys()].filter((index) => isTemperatureExtreme(periods, index));
}

test('finds the highs and lows, and skips a small dip between them', () => {
  expect(listExtremeIndexes([25, 28, 27, 32, 30, 27, 24, 26])).toEqual([0, 3, 6]);
});

test('takes the first of two equal highs', () => {
  expect(listExtremeIndexes([25, 31, 31, 28])).toEqual([0, 1]);
});

test('does not take a gap for a low', () => {
  expect(listExtremeIndexes([31, null, 26, 28])).toEqual([0, 2]);
});

test('finds the earliest period with the most rain', () => {
  const periods = createPeriods([{ rain: 1 }, { rain: 6 }, { rain: 6 }]);

  expect(findWettestPeriod(periods)).toBe(periods[1]);
});

test('finds no wettest period in a dry forecast', () => {
  expect(findWettestPeriod(createPeriods([{ rain: 0 }, null]))).toBeUndefined();
});
