import { expect, test } from 'vitest';
import { formatCompassPoint } from '../../../core/geography/angles';

test.each([
  [0, 'N'],
  [12, 'NNE'],
  [180, 'S'],
  [337, 'NNW'],
  [355, 'N'],
  [-90, 'W'],
])('names a bearing of %i° %s', (bearingDegrees, expectedPoint) => {
  expect(formatCompassPoint(bearingDegrees)).toBe(expectedPoint);
});
