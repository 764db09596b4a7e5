import { Body } from 'astronomy-engine';
import { expect, test } from 'vitest';
import { getGreatCircleArc } from '../../../core/astronomy/greatCircle';
import { getMoonPosition, getSunPosition } from '../../../core/astronomy/skyPosition';
import { MINUTE_MS } from '../../../core/time/durations';
import { getStartOfDayMs } from '../../../core/time/singaporeTime';
import { computeAstroDay } from '../../../server/astronomy/computeAstroDay';
import { getHorizontalPosition } from '../../../server/astronomy/ephemeris';

// Each body passes within a few degrees of the zenith on its second date.
test.each([
  [Body.Sun, '2027-01-18', getSunPosition],
  [Body.Sun, '2027-03-24', getSunPosition],
  [Body.Moon, '2027-01-18', getMoonPosition],
  [Body.Moon, '2027-01-13', getMoonPosition],
])('keeps the %s within 0.1° of the ephemeris at every minute of %s', (body, date, getPosition) => {
  const day = computeAstroDay(date);

  const errorsDegrees = Array.from({ length: 1441 }, (_, minute) => {
    const timeMs = getStartOfDayMs(date) + minute * MINUTE_MS;
    const actual = getPosition(day, timeMs);
    const expected = getHorizontalPosition(body, timeMs);
    return getGreatCircleArc(
      { lat: actual.altitudeDegrees, lon: actual.azimuthDegrees },
      { lat: expected.altitudeDegrees, lon: expected.azimuthDegrees },
    ).lengthDegrees;
  });

  expect(Math.max(...errorsDegrees)).toBeLessThan(0.1);
});

test('puts the sun overhead at noon on a zero-shadow day', () => {
  const position = getSunPosition(computeAstroDay('2027-03-24'), Date.parse('2027-03-24T13:11:00+08:00'));

  expect(position.altitudeDegrees).toBeGreaterThan(89.9);
});

test('reports the sun above the horizon until sunset', () => {
  const day = computeAstroDay('2027-01-18');

  expect(getSunPosition(day, Date.parse('2027-01-18T19:16:20+08:00')).isAboveHorizon).toBe(true);
  expect(getSunPosition(day, Date.parse('2027-01-18T19:16:50+08:00')).isAboveHorizon).toBe(false);
});

test('reports the moon above the horizon from moonrise', () => {
  const day = computeAstroDay('2027-01-18');

  expect(getMoonPosition(day, Date.parse('2027-01-18T14:55:00+08:00')).isAboveHorizon).toBe(false);
  expect(getMoonPosition(day, Date.parse('2027-01-18T14:55:30+08:00')).isAboveHorizon).toBe(true);
});
