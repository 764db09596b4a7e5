import { expect, test } from 'vitest';
import { PSI_BANDS, UV_BANDS } from '../../../core/weather/bands';
import { getBandPosition } from '../../../ui/today/bandPosition';

test('keeps PSI 100 and 101 on either side of the end of Moderate', () => {
  expect(getBandPosition(PSI_BANDS, 100)).toBeLessThan(0.4);
  expect(getBandPosition(PSI_BANDS, 101)).toBeGreaterThan(0.4);
});

test('centres UV 4 in Moderate', () => {
  expect(getBandPosition(UV_BANDS, 4)).toBeCloseTo(0.3);
});

test('stops an extreme value at the end of the bar', () => {
  expect(getBandPosition(PSI_BANDS, 900)).toBe(1);
});
