import { expect, test } from 'vitest';
import { summarizeWeather } from '../../../core/forecast/weatherSummary';
import type { HourlyForecast } from '../../../core/weather/schemas';
import { createHourlyEntry } from '../../factories/weather';

function summarizeHours(...hours: Partial<HourlyForecast>[]) {
  return summarizeWeather(createHourlyEntry(hours).data);
}

test('sums the rain', () => {
  expect(summarizeHours({ rain: 0.1 }, { rain: 0.2 }, { rain: 4 })?.rainMm).toBe(4.3);
});

test('counts a total below 0.05 mm as dry', () => {
  expect(summarizeHours({ rain: 0.01 }, { rain: 0.03 })?.rainMm).toBe(0);
});

test('averages the temperature', () => {
  expect(summarizeHours({ temp: 26 }, { temp: 27 }, { temp: 31 })?.temperatureCelsius).toBe(28);
});

test('takes the most severe condition, not the highest WMO code', () => {
  expect(summarizeHours({ code: 0 }, { code: 65 }, { code: 80 })?.condition).toBe('heavyRain');
});

test('prefers a known condition to an unknown code', () => {
  expect(summarizeHours({ code: 999 }, { code: 0 })?.condition).toBe('fair');
});

test('gives an unknown code the neutral condition', () => {
  expect(summarizeHours({ code: 999 })?.condition).toBe('unknown');
});

test('averages winds from 350° and 10° to 0°', () => {
  expect(summarizeHours({ windDir: 350 }, { windDir: 10 })?.wind.directionDegrees).toBe(0);
});

test('weights each wind direction by its speed', () => {
  const summary = summarizeHours({ windSpeed: 8, windDir: 180 }, { windSpeed: 6, windDir: 270 });

  expect(summary?.wind).toEqual({ speedKmh: expect.closeTo(5), directionDegrees: 217 });
});

test('has no summary without records', () => {
  expect(summarizeHours()).toBeUndefined();
});
