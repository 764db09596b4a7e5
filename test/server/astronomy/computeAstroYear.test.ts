import { expect, test } from 'vitest';
import { computeAstroYear } from '../../../server/astronomy/computeAstroYear';

test('finds the earliest and latest sunrise and sunset by time of day', () => {
  expect(computeAstroYear(2027)).toEqual({
    year: 2027,
    earliestSunrise: '2027-11-02T06:46:15+08:00',
    latestSunrise: '2027-02-10T07:16:51+08:00',
    earliestSunset: '2027-11-05T18:50:14+08:00',
    latestSunset: '2027-02-13T19:21:02+08:00',
  });
});
