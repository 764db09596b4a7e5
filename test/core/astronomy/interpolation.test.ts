import { expect, test } from 'vitest';
import {
  interpolateDegrees,
  interpolateValue,
  SAMPLE_INTERVAL_MS,
} from '../../../core/astronomy/interpolation';

test('interpolates linearly between two samples', () => {
  expect(interpolateValue([0, 10, 30], 1.25 * SAMPLE_INTERVAL_MS)).toBe(15);
});

test('clamps a time outside the sampled range', () => {
  expect(interpolateValue([5, 10, 30], -SAMPLE_INTERVAL_MS)).toBe(5);
  expect(interpolateValue([5, 10, 30], 3 * SAMPLE_INTERVAL_MS)).toBe(30);
});

test('interpolates an angle through 360 in either direction', () => {
  expect(interpolateDegrees([350, 10], 0.75 * SAMPLE_INTERVAL_MS)).toBe(5);
  expect(interpolateDegrees([10, 350], 0.75 * SAMPLE_INTERVAL_MS)).toBe(355);
});
