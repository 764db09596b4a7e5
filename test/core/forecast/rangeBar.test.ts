import { expect, test } from 'vitest';
import { calculateRangeBar } from '../../../core/forecast/rangeBar';
import { createDailyForecast } from '../../factories/weather';

const WEEK = [createDailyForecast({ tMin: 24, tMax: 29 }), createDailyForecast({ tMin: 27, tMax: 33 })];

test("positions a day within the week's range", () => {
  const day = createDailyForecast({ tMin: 26, tMax: 30 });

  expect(calculateRangeBar(day, WEEK)).toEqual({ offset: 0.2, length: 0.5 });
});

test('uses the rounded temperatures that the card shows', () => {
  const day = createDailyForecast({ tMin: 25.6, tMax: 30.4 });

  expect(calculateRangeBar(day, WEEK)).toEqual({ offset: 0.2, length: 0.5 });
});

test('fills the track when the week has a single temperature', () => {
  const day = createDailyForecast({ tMin: 25, tMax: 25 });

  expect(calculateRangeBar(day, [day])).toEqual({ offset: 0, length: 1 });
});
