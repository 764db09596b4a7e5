import { expect, test } from 'vitest';
import type { Tide } from '../../../core/astronomy/tide';
import { getNextTides, getTideLevel } from '../../../core/astronomy/tideLevel';
import { computeAstroDay } from '../../../server/astronomy/computeAstroDay';

const extendedTides: Tide[] = [
  { time: '2027-01-17T23:00:00+08:00', height: 1, type: 'low' },
  { time: '2027-01-18T05:00:00+08:00', height: 3, type: 'high' },
  { time: '2027-01-18T11:00:00+08:00', height: -0.2, type: 'low' },
];

test.each([
  ['01:00', 1.5, 'rising'],
  ['02:00', 2, 'rising'],
  ['05:00', 3, 'falling'],
  ['08:00', 1.4, 'falling'],
])('at %s the level is %d m and %s', (timeOfDay, heightMeters, trend) => {
  const level = getTideLevel({ extendedTides }, Date.parse(`2027-01-18T${timeOfDay}:00+08:00`));

  expect(level).toMatchObject({ heightMeters: expect.closeTo(heightMeters), trend });
});

test('has no level for a date without tides', () => {
  expect(getTideLevel({ extendedTides: [] }, Date.parse('2040-01-01T12:00:00+08:00'))).toBeUndefined();
});

test.each(['2027-01-18', '2027-01-19'])(
  '%s gives the same level at the midnight between both dates',
  (date) => {
    const level = getTideLevel(computeAstroDay(date), Date.parse('2027-01-19T00:00:00+08:00'));

    expect(level?.heightMeters).toBeCloseTo(1.908, 3);
  },
);

test.each([
  ['2027-01-18', '23:59'],
  ['2027-01-19', '00:01'],
])('lists the next two highs and two lows on %s at %s', (date, timeOfDay) => {
  expect(getNextTides(computeAstroDay(date), Date.parse(`${date}T${timeOfDay}:00+08:00`))).toMatchObject([
    { time: '2027-01-19T01:00:00+08:00', type: 'low' },
    { time: '2027-01-19T07:03:00+08:00', type: 'high' },
    { time: '2027-01-19T14:24:00+08:00', type: 'low' },
    { time: '2027-01-19T21:51:00+08:00', type: 'high' },
  ]);
});
