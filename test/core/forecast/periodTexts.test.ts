import { expect, test } from 'vitest';
import { listForecastPeriods, NEXT_48_HOURS } from '../../../core/forecast/forecastPeriods';
import { describeChart, describePeriod, formatRainTotal } from '../../../core/forecast/periodTexts';
import type { HourlyForecast } from '../../../core/weather/schemas';
import { createHourlyEntry, NOON_MS } from '../../factories/weather';

function createPeriods(hours: (Partial<HourlyForecast> | null)[]) {
  return listForecastPeriods(createHourlyEntry(hours), NOON_MS, NEXT_48_HOURS);
}

test('formats three dry hours as 0', () => {
  const [{ weather }] = createPeriods([{}, {}, {}]);

  expect(formatRainTotal(weather)).toBe('0');
});

test('formats the rain of a partial period as a lower bound', () => {
  const [{ weather }] = createPeriods([{ rain: 1.5 }, null, {}]);

  expect(formatRainTotal(weather)).toBe('1.5+');
});

test('does not report a partial period as dry', () => {
  const [{ weather }] = createPeriods([{ rain: 0 }, null, { rain: 0 }]);

  expect(formatRainTotal(weather)).toBeUndefined();
});

test('describes every figure of a period', () => {
  const [period] = createPeriods([{ rain: 2.4, code: 95 }, {}, {}]);

  expect(describePeriod(period)).toBe(
    '12:00 to 15:00, Thundery showers, 29°, 2.4 mm of rain, wind 10 km/h from NNE',
  );
});

test('gives a calm wind no direction', () => {
  const [period] = createPeriods(Array(3).fill({ windSpeed: 0.3 }));

  expect(describePeriod(period)).toMatch(/, calm$/);
});

test("describes the chart's temperature range and wettest period", () => {
  const periods = createPeriods([...Array(3).fill({ temp: 32 }), ...Array(3).fill({ temp: 26, rain: 2 })]);

  expect(describeChart(periods)).toBe('Temperature from 26° to 32°. Most rain on Monday from 15:00.');
});

test('describes a dry chart', () => {
  expect(describeChart(createPeriods(Array(48).fill({})))).toMatch(/No rain forecast\.$/);
});
