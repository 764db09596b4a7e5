import { expect, test } from 'vitest';
import { getLightPhase } from '../../../core/astronomy/lightPhase';
import { computeAstroDay } from '../../../server/astronomy/computeAstroDay';

const day = computeAstroDay('2027-01-18');

test.each([
  ['05:59', 'night'],
  ['06:00', 'astronomical'],
  ['06:26', 'nautical'],
  ['06:51', 'blueHour'],
  ['07:00', 'goldenHour'],
  ['07:43', 'daylight'],
  ['18:47', 'goldenHour'],
  ['19:30', 'blueHour'],
  ['20:30', 'night'],
])('the light at %s is %s', (time, expectedPhase) => {
  expect(getLightPhase(day, Date.parse(`2027-01-18T${time}:00+08:00`))).toBe(expectedPhase);
});
