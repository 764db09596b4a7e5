import { expect, test } from 'vitest';
import { isInterstitialAllowed } from '../../../core/ads/interstitialLimit';
import { DAY_MS, MINUTE_MS } from '../../../core/time/durations';
import { NOON_MS } from '../../factories/weather';

test('allows the first interstitial', () => {
  expect(isInterstitialAllowed(null, NOON_MS)).toBe(true);
});

test('refuses another within 5 minutes', () => {
  expect(isInterstitialAllowed(NOON_MS, NOON_MS + 5 * MINUTE_MS - 1)).toBe(false);
});

test('allows another after exactly 5 minutes', () => {
  expect(isInterstitialAllowed(NOON_MS, NOON_MS + 5 * MINUTE_MS)).toBe(true);
});

test('keeps the limit after a small clock correction', () => {
  expect(isInterstitialAllowed(NOON_MS, NOON_MS - MINUTE_MS)).toBe(false);
});

test('allows one after the clock is set back by a day', () => {
  expect(isInterstitialAllowed(NOON_MS, NOON_MS - DAY_MS)).toBe(true);
});
