import { expect, test } from 'vitest';
import {
  createHotspotNotification,
  createPsiNotification,
  createRainStartNotification,
  createRainStopNotification,
} from '../../../core/alerts/notifications';
import { HOUR_MS } from '../../../core/time/durations';
import { OFFICE } from '../../factories/subscription';
import { createRegions, NOON_MS } from '../../factories/weather';

const [REGION] = createRegions();
const PSI_NOTIFICATION = createPsiNotification(REGION);
const HOTSPOT_NOTIFICATION = createHotspotNotification({ date: '2027-01-18', region: 'Sumatra', count: 121 });

test.each([
  ['light', 'Light rain as of 11:55.'],
  ['moderate', 'Moderate rain as of 11:55.'],
  ['heavy', 'Heavy rain as of 11:55.'],
] as const)('a start push gives %s intensity and the observation time', (intensity, expectedBody) => {
  const timeMs = Date.parse('2027-01-18T11:55:00+08:00');

  const { body } = createRainStartNotification(OFFICE, { rainState: 'raining', intensity, timeMs }, NOON_MS);

  expect(body).toBe(expectedBody);
});

test('a stop push collapses per bookmark', () => {
  expect(createRainStopNotification(OFFICE, NOON_MS).collapseKey).toBe(`rain:${OFFICE.id}`);
});

test.each([
  [91, 'east', 'Moderate in the east as of 12:00.'],
  [100, 'north', 'Moderate in the north as of 12:00.'],
  [101, 'central', 'Unhealthy in the central region as of 12:00.'],
  [201, 'west', 'Very Unhealthy in the west as of 12:00.'],
  [301, 'south', 'Hazardous in the south as of 12:00.'],
] as const)('a PSI push for %i in %s names the official band', (psi24h, region, expectedBody) => {
  expect(createPsiNotification({ ...REGION, region, psi24h }).body).toBe(expectedBody);
});

test.each([
  ['PSI', PSI_NOTIFICATION],
  ['hotspot', HOTSPOT_NOTIFICATION],
])('a %s push opens the PSI layer', (_name, notification) => {
  expect(notification.deepLink).toBe('raintree:///?layer=psi');
});

test.each([
  ['PSI', 2, PSI_NOTIFICATION],
  ['hotspot', 12, HOTSPOT_NOTIFICATION],
])('a %s push expires after %i hours', (_name, expectedHours, notification) => {
  expect(notification.timeToLiveMs).toBe(expectedHours * HOUR_MS);
});

test('PSI and hotspot pushes collapse separately', () => {
  expect([PSI_NOTIFICATION.collapseKey, HOTSPOT_NOTIFICATION.collapseKey]).toEqual(['psi', 'hotspots']);
});
