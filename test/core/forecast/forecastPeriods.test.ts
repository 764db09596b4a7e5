import { expect, test } from 'vitest';
import {
  hasAnyWeather,
  listForecastPeriods,
  NEXT_3_HOURS,
  NEXT_48_HOURS,
} from '../../../core/forecast/forecastPeriods';
import { DAY_MS, MINUTE_MS } from '../../../core/time/durations';
import { formatTimestamp } from '../../../core/time/singaporeTime';
import { createHourlyEntry, NOON_MS } from '../../factories/weather';

const WARMING_ENTRY = createHourlyEntry([25, 26, 27, 28, 29].map((temp) => ({ temp })));

function listNextTemperatures(entry: typeof WARMING_ENTRY, nowMs = NOON_MS) {
  return listForecastPeriods(entry, nowMs, NEXT_3_HOURS).map(({ weather }) => weather?.temperatureCelsius);
}

test('covers 48 hours in 16 periods', () => {
  const periods = listForecastPeriods(createHourlyEntry(Array(72).fill({})), NOON_MS, NEXT_48_HOURS);

  expect(periods).toHaveLength(16);
  expect(formatTimestamp(periods[15].endMs)).toBe('2027-01-20T12:00:00+08:00');
});

test('includes an hour that starts now', () => {
  expect(listNextTemperatures(WARMING_ENTRY)).toEqual([25, 26, 27]);
});

test('omits an hour that has started', () => {
  expect(listNextTemperatures(WARMING_ENTRY, NOON_MS + MINUTE_MS)).toEqual([26, 27, 28]);
});

test('accepts records in any order', () => {
  expect(listNextTemperatures({ ...WARMING_ENTRY, data: WARMING_ENTRY.data.toReversed() })).toEqual([
    25, 26, 27,
  ]);
});

test('matches a record whose time is in UTC', () => {
  const entry = createHourlyEntry([{ time: '2027-01-18T05:00:00Z', temp: 31 }]);

  expect(listNextTemperatures(entry)).toEqual([undefined, 31, undefined]);
});

test('keeps the records after a gap in their own period', () => {
  const entry = createHourlyEntry([{ rain: 1 }, null, { rain: 2 }, { rain: 10 }, { rain: 20 }, { rain: 30 }]);

  const [firstPeriod, secondPeriod] = listForecastPeriods(entry, NOON_MS, NEXT_48_HOURS);

  expect([firstPeriod.weather?.rainMm, secondPeriod.weather?.rainMm]).toEqual([3, 60]);
});

test('marks only a period with a missing hour as partial', () => {
  const entry = createHourlyEntry([{}, null, {}, {}, {}, {}]);

  const [firstPeriod, secondPeriod] = listForecastPeriods(entry, NOON_MS, NEXT_48_HOURS);

  expect([firstPeriod.weather?.isPartial, secondPeriod.weather?.isPartial]).toEqual([true, false]);
});

test('gives a period without records no weather', () => {
  const [period] = listForecastPeriods(createHourlyEntry([null, null, null, {}]), NOON_MS, NEXT_48_HOURS);

  expect(period.weather).toBeUndefined();
});

test.each([
  ['05:00', 'fairNight'],
  ['06:00', 'fair'],
  ['17:00', 'fair'],
  ['18:00', 'fairNight'],
])('gives three fair hours from %s the icon %s', (timeOfDay, expectedIconName) => {
  const startMs = Date.parse(`2027-01-18T${timeOfDay}:00+08:00`);
  const entry = createHourlyEntry(Array(3).fill({ code: 0 }), startMs);

  const [period] = listForecastPeriods(entry, startMs, NEXT_48_HOURS);

  expect(period.weather?.iconName).toBe(expectedIconName);
});

test('has no weather from a forecast that was fetched over 24 hours ago', () => {
  const entry = createHourlyEntry(Array(72).fill({}));

  expect(hasAnyWeather(listForecastPeriods(entry, NOON_MS + DAY_MS + 1, NEXT_48_HOURS))).toBe(false);
});
