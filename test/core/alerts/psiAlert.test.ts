import { expect, test } from 'vitest';
import { evaluatePsiAlert, INITIAL_PSI_ALERT_STATE } from '../../../core/alerts/psiAlert';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import type { RegionIndex } from '../../../core/weather/schemas';
import { createRegions, NOON_MS } from '../../factories/weather';

const RECENTLY_SENT_STATE = { lastSentAtMs: NOON_MS - HOUR_MS };

function evaluateAtNoon(regions: RegionIndex[], { state = INITIAL_PSI_ALERT_STATE, isQuiet = false } = {}) {
  return evaluatePsiAlert({ regions, state, nowMs: NOON_MS, isQuiet });
}

test('sends nothing when the highest PSI equals 90', () => {
  expect(evaluateAtNoon(createRegions({ east: 90 })).notification).toBeNull();
});

test('sends a push when one region is at 91', () => {
  expect(evaluateAtNoon(createRegions({ east: 91 })).notification?.title).toBe('Haze alert: PSI 91');
});

test('names the highest region', () => {
  const { notification } = evaluateAtNoon(createRegions({ east: 95, west: 104 }));

  expect(notification?.body).toBe('Unhealthy in the west as of 12:00.');
});

test('ignores the 1-hour PSI', () => {
  const regions = createRegions().map((region) => ({ ...region, psi1h: 150 }));

  expect(evaluateAtNoon(regions).notification).toBeNull();
});

test('uses a value that is exactly 2 hours old', () => {
  const regions = createRegions({ east: 120 }, NOON_MS - 120 * MINUTE_MS);

  expect(evaluateAtNoon(regions).notification?.title).toBe('Haze alert: PSI 120');
});

test('ignores a value that is more than 2 hours old', () => {
  expect(evaluateAtNoon(createRegions({ east: 120 }, NOON_MS - 121 * MINUTE_MS)).notification).toBeNull();
});

test('does not repeat within 6 hours, even when PSI rises', () => {
  const state = { lastSentAtMs: NOON_MS - 355 * MINUTE_MS };

  expect(evaluateAtNoon(createRegions({ east: 250 }), { state }).notification).toBeNull();
});

test('repeats after 6 hours', () => {
  const state = { lastSentAtMs: NOON_MS - 6 * HOUR_MS };

  expect(evaluateAtNoon(createRegions({ east: 95 }), { state }).notification?.title).toBe(
    'Haze alert: PSI 95',
  );
});

test('repeats after every region has dropped to 90 or below', () => {
  const { state } = evaluateAtNoon(createRegions({ east: 90 }), { state: RECENTLY_SENT_STATE });

  expect(evaluateAtNoon(createRegions({ east: 91 }), { state }).notification?.title).toBe(
    'Haze alert: PSI 91',
  );
});

test.each([
  ['a region is missing', createRegions().slice(1)],
  ['the values are outdated', createRegions({}, NOON_MS - 3 * HOUR_MS)],
  ['there is no data', []],
])('does not reset when %s', (_name, regions) => {
  expect(evaluateAtNoon(regions, { state: RECENTLY_SENT_STATE }).state).toEqual(RECENTLY_SENT_STATE);
});

test('sends nothing in quiet hours', () => {
  expect(evaluateAtNoon(createRegions({ east: 120 }), { isQuiet: true }).notification).toBeNull();
});

test('sends the current value when quiet hours end', () => {
  const { state } = evaluateAtNoon(createRegions({ east: 120 }), { isQuiet: true });

  expect(evaluateAtNoon(createRegions({ east: 99 }), { state }).notification?.title).toBe(
    'Haze alert: PSI 99',
  );
});

test('sends nothing when PSI has fallen by the end of quiet hours', () => {
  const { state } = evaluateAtNoon(createRegions({ east: 120 }), { isQuiet: true });

  expect(evaluateAtNoon(createRegions({ east: 90 }), { state }).notification).toBeNull();
});
