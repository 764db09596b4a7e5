import { expect, test } from 'vitest';
import { formatTideHeight } from '../../../core/astronomy/tide';

test.each([
  [2.64, '2.6 m'],
  [0.97, '1.0 m'],
  [-0.04, '0.0 m'],
  [-0.12, '-0.1 m'],
])('formats a height of %d as %s', (heightMeters, expectedText) => {
  expect(formatTideHeight(heightMeters)).toBe(expectedText);
});
