import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../../core/time/durations';
import { getFreshness } from '../../../core/weather/dataAge';
import { NOON_MS } from '../../factories/weather';

test.each([
  [60, 'fresh'],
  [61, 'stale'],
  [1440, 'stale'],
  [1441, 'expired'],
])('calls data that is %i minutes old %s', (ageMinutes, expectedFreshness) => {
  expect(getFreshness(NOON_MS, NOON_MS + ageMinutes * MINUTE_MS)).toBe(expectedFreshness);
});
