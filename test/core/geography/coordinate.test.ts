import { expect, test } from 'vitest';
import { findNearestItem, getDistanceKm } from '../../../core/geography/coordinate';
import { CHANGI } from '../../factories/coordinates';

const TUAS = { lat: 1.2938, lon: 103.6184 };

test('matches the great-circle distance from Tuas to Changi', () => {
  expect(getDistanceKm(TUAS, CHANGI)).toBeCloseTo(41.28, 2);
});

test('finds the nearest item', () => {
  expect(findNearestItem([TUAS, CHANGI], { lat: 1.35, lon: 103.9 })).toBe(CHANGI);
});

test('finds nothing in an empty list', () => {
  expect(findNearestItem([], TUAS)).toBeUndefined();
});
