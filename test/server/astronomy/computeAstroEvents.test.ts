import { expect, test } from 'vitest';
import { computeAstroDay } from '../../../server/astronomy/computeAstroDay';
import { computeAstroEvents } from '../../../server/astronomy/computeAstroEvents';

const EVENTS = computeAstroEvents('2027-01-18');

test.each([
  { index: 0, name: 'Full Moon', time: '2027-01-22T20:17:23+08:00' },
  { index: 1, name: 'Last Quarter', time: '2027-01-29T18:55:28+08:00' },
  { index: 2, name: 'New Moon', time: '2027-02-06T23:56:07+08:00' },
  { index: 3, name: 'First Quarter', time: '2027-02-14T15:58:29+08:00' },
])('gives the next $name within 60 s of JPL DE421', ({ index, name, time }) => {
  const phase = EVENTS.principalPhases[index];

  expect(phase.name).toBe(name);
  expect(Math.abs(Date.parse(phase.time) - Date.parse(time))).toBeLessThanOrEqual(60_000);
});

test.each(['2027-01-01', '2027-01-22'])('agrees with the day %s on the time of the full moon', (date) => {
  expect(EVENTS.principalPhases[0]?.time).toBe(computeAstroDay(date).nextFullMoon);
});

test('includes a low of exactly 0.5 m', () => {
  expect(EVENTS.veryLowTides[0]).toMatchObject({ time: '2027-01-20T15:31:00+08:00', height: 0.5 });
});

test('marks a low as daylight only before sunset', () => {
  expect(EVENTS.veryLowTides.slice(4, 6)).toMatchObject([
    { time: '2027-01-24T19:03:00+08:00', isDaylight: true },
    { time: '2027-01-25T19:45:00+08:00', isDaylight: false },
  ]);
});

test('marks a low before sunrise as dark', () => {
  expect(computeAstroEvents('2025-04-30').veryLowTides[0]).toMatchObject({
    time: '2025-04-30T06:39:00+08:00',
    isDaylight: false,
  });
});

test('lists highs of 3.2 m or more', () => {
  expect(EVENTS.veryHighTides.slice(0, 2)).toEqual([
    { time: '2027-01-23T11:14:00+08:00', height: 3.26, type: 'high' },
    { time: '2027-01-24T12:05:00+08:00', height: 3.36, type: 'high' },
  ]);
});

test('includes a high of exactly 3.2 m', () => {
  expect(computeAstroEvents('2027-08-03').veryHighTides[0]).toMatchObject({
    time: '2027-08-03T23:45:00+08:00',
    height: 3.2,
  });
});

test('lists no tides after the table ends', () => {
  expect(computeAstroEvents('2037-01-01')).toMatchObject({ veryLowTides: [], veryHighTides: [] });
});

test('lists a year of seasonal events and two years of eclipses in time order', () => {
  expect(EVENTS.skyEvents.map(({ time, type }) => `${time.slice(0, 16)} ${type}`)).toEqual([
    '2027-02-21T07:12 lunarEclipse',
    '2027-03-21T04:24 marchEquinox',
    '2027-03-24T13:11 zeroShadowDay',
    '2027-06-21T22:10 juneSolstice',
    '2027-08-02T19:16 solarEclipse',
    '2027-09-20T12:58 zeroShadowDay',
    '2027-09-23T14:01 septemberEquinox',
    '2027-12-22T10:42 decemberSolstice',
    '2028-07-07T02:19 lunarEclipse',
    '2028-07-22T09:43 solarEclipse',
    '2029-01-01T00:51 lunarEclipse',
  ]);
});

test('lists no sky event after the last supported date', () => {
  expect(computeAstroEvents('2100-12-31').skyEvents).toEqual([]);
});
