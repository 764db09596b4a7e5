import { describe, expect, test } from 'vitest';
import type { Period } from '../../../core/astronomy/astroDay';
import { formatEventTime } from '../../../core/astronomy/eventTime';
import { computeAstroDay } from '../../../server/astronomy/computeAstroDay';

function formatPeriod({ start, end }: Period): string {
  return `${formatEventTime(start)}-${formatEventTime(end)}`;
}

describe('against the JPL DE421 ephemeris', () => {
  test.each([
    ['sunrise', '2027-01-01', '07:06:34'],
    ['sunset', '2027-01-01', '19:09:28'],
    ['solarNoon', '2027-02-10', '13:18:54'],
    ['civilDawn', '2027-04-01', '06:44:19'],
    ['civilDusk', '2027-04-01', '19:33:09'],
    ['moonrise', '2027-06-21', '21:09:04'],
    ['moonset', '2027-06-21', '08:39:57'],
    ['moonset', '2027-01-14', '23:59:35'],
  ] as const)('%s on %s is within 5 s of %s', (field, date, expectedTime) => {
    const errorMs =
      Date.parse(computeAstroDay(date)[field] ?? '') - Date.parse(`${date}T${expectedTime}+08:00`);

    expect(Math.abs(errorMs)).toBeLessThanOrEqual(5000);
  });

  test.each([
    ['moonPhase', '2027-01-01', 0.79508],
    ['moonIllumination', '2027-01-01', 0.362012],
    ['moonPhase', '2027-02-10', 0.109579],
    ['moonIllumination', '2027-02-10', 0.115098],
  ] as const)('%s on %s is within 0.0005 of %d', (field, date, expectedValue) => {
    expect(computeAstroDay(date)[field]).toBeCloseTo(expectedValue, 3);
  });
});

describe('sun', () => {
  const day = computeAstroDay('2027-01-18');

  test.each([
    ['astronomicalDawn', '06:00'],
    ['nauticalDawn', '06:26'],
    ['nauticalDusk', '20:04'],
    ['astronomicalDusk', '20:30'],
  ] as const)('gives %s as %s', (field, expectedTime) => {
    expect(formatEventTime(day[field])).toBe(expectedTime);
  });

  test('gives both golden hours', () => {
    expect([day.goldenHour.morning, day.goldenHour.evening].map(formatPeriod)).toEqual([
      '07:00-07:43',
      '18:47-19:30',
    ]);
  });

  test('gives both blue hours', () => {
    expect([day.blueHour.morning, day.blueHour.evening].map(formatPeriod)).toEqual([
      '06:51-07:00',
      '19:30-19:39',
    ]);
  });

  test('rises and sets south of due east and west in January', () => {
    expect(day).toMatchObject({ sunriseAzimuthDegrees: 110.6, sunsetAzimuthDegrees: 249.5 });
  });

  test('gives the day length and its change from the day before', () => {
    expect(day).toMatchObject({ dayLengthSeconds: 43_394, dayLengthChangeSeconds: 2 });
  });

  test('agrees with the next date on its sunrise', () => {
    expect(day.nextSunrise).toBe(computeAstroDay('2027-01-19').sunrise);
  });
});

describe('moon', () => {
  test('has no moonrise on 28 January 2027', () => {
    expect(computeAstroDay('2027-01-28').moonrise).toBeNull();
  });

  test('has no moonset on 15 January 2027', () => {
    expect(computeAstroDay('2027-01-15').moonset).toBeNull();
  });

  // The new moon of 8 January is on 7 January in UTC, and that of 6 February is at 23:56.
  test.each([
    ['2027-01-07', 'Waning Crescent'],
    ['2027-01-08', 'New Moon'],
    ['2027-01-21', 'Waxing Gibbous'],
    ['2027-01-22', 'Full Moon'],
    ['2027-01-23', 'Waning Gibbous'],
    ['2027-01-29', 'Last Quarter'],
    ['2027-02-06', 'New Moon'],
    ['2027-02-07', 'Waxing Crescent'],
    ['2027-02-14', 'First Quarter'],
  ])('names the phase on %s %s', (date, expectedName) => {
    expect(computeAstroDay(date).moonPhaseName).toBe(expectedName);
  });
});
