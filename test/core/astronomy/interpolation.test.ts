import { expect, test } from 'vitest';
import { interpolateDegrees, interpolateValue } from '../../../core/astronomy/interpolation';
import { HOUR_MS } from '../../../core/time/durations';

test('interpolates linearly between two samples', () => {
  expect(interpolateValue([0, 10, 30], 1.25 * HOUR_MS)).toBe(15);
});

test('clamps a time outside the sampled range', () => {
  expect(interpolateValue([5, 10, 30], -HOUR_MS)).toBe(5);
  expect(interpolateValue([5, 10, 30], 3 * HOUR_MS)).toBe(30);
});

test('interpolates an angle through 360 in either direction', () => {
  expect(interpolateDegrees([350, 10], 0.75 * HOUR_MS)).toBe(5);
  expect(interpolateDegrees([10, 350], 0.75 * HOUR_MS)).toBe(355);
});
