import { expect, test } from 'vitest';
import {
  formatNowcastText,
  getConditionIconName,
  getNowcastCondition,
  getWmoCondition,
} from '../../../core/weather/conditions';

test('removes the day or night suffix from a nowcast text', () => {
  expect(formatNowcastText('Partly Cloudy (Night)')).toBe('Partly Cloudy');
});

test.each([
  ['Fair (Day)', 'fair'],
  ['Fair & Warm', 'fair'],
  ['Slightly Hazy', 'haze'],
  [' passing showers ', 'showers'],
  ['Heavy Thundery Showers with Gusty Winds', 'thunderstorm'],
  ['Waterspout', 'unknown'],
])('reads the nowcast "%s" as %s', (forecast, expectedCondition) => {
  expect(getNowcastCondition(forecast)).toBe(expectedCondition);
});

test.each([
  [0, 'fair'],
  [51, 'lightRain'],
  [80, 'showers'],
  [95, 'thunderstorm'],
  [71, 'unknown'],
])('reads WMO code %i as %s', (wmoCode, expectedCondition) => {
  expect(getWmoCondition(wmoCode)).toBe(expectedCondition);
});

test.each([
  ['06:59', 'fairNight'],
  ['07:00', 'fair'],
  ['19:00', 'fairNight'],
])('draws fair weather at %s as %s', (timeOfDay, expectedIconName) => {
  expect(getConditionIconName('fair', Date.parse(`2027-01-18T${timeOfDay}:00+08:00`))).toBe(expectedIconName);
});
