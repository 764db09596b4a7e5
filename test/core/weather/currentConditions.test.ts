import { expect, test } from 'vitest';
import { SINGAPORE_CENTER } from '../../../core/geography/singapore';
import { HOUR_MS } from '../../../core/time/durations';
import { getCurrentConditions } from '../../../core/weather/currentConditions';
import { CHANGI } from '../../factories/coordinates';
import { createNowcastArea, createReading, createRegions, NOON_MS } from '../../factories/weather';

function createEntry<Data>(data: Data) {
  return { data, fetchedAtMs: NOON_MS };
}

test('takes the temperature from the nearest station', () => {
  const temperature = createEntry([createReading({ value: 26 }), createReading({ ...CHANGI, value: 31 })]);

  expect(getCurrentConditions({ temperature }, CHANGI, NOON_MS).temperature.value).toBe(31);
});

test('skips a nearer station that has no value', () => {
  const temperature = createEntry([createReading({ value: 26 }), createReading({ ...CHANGI, value: null })]);

  expect(getCurrentConditions({ temperature }, CHANGI, NOON_MS).temperature.value).toBe(26);
});

test('takes the PSI from the nearest region', () => {
  const regions = createEntry(createRegions({ east: 91 }));

  expect(getCurrentConditions({ regions }, CHANGI, NOON_MS).psi24h.value).toBe(91);
});

test('marks a reading from two hours ago as stale', () => {
  const humidity = createEntry([createReading({ value: 80 })]);

  expect(getCurrentConditions({ humidity }, CHANGI, NOON_MS + 2 * HOUR_MS).humidity.isStale).toBe(true);
});

test('omits a reading that is over 24 hours old', () => {
  const humidity = createEntry([createReading({ value: 80 })]);

  expect(getCurrentConditions({ humidity }, CHANGI, NOON_MS + 25 * HOUR_MS).humidity).toBeUndefined();
});

test('omits a nowcast once its period has ended', () => {
  const nowcast = createEntry([createNowcastArea({ validTo: '2027-01-18T14:00:00+08:00' })]);

  expect(getCurrentConditions({ nowcast }, SINGAPORE_CENTER, NOON_MS + 2 * HOUR_MS).nowcast).toBeUndefined();
});

test('reports UV 0 at night', () => {
  const uv = createEntry({ value: 1, timestamp: '2027-01-18T18:00:00+08:00' });

  expect(getCurrentConditions({ uv }, SINGAPORE_CENTER, NOON_MS + 10 * HOUR_MS).uv).toMatchObject({
    value: 0,
    isStale: false,
  });
});

test('omits a UV reading that is over 24 hours old', () => {
  const uv = createEntry({ value: 7, timestamp: '2027-01-18T12:00:00+08:00' });

  expect(getCurrentConditions({ uv }, SINGAPORE_CENTER, NOON_MS + 25 * HOUR_MS).uv).toBeUndefined();
});

test('prefers a fresh reading to a nearer stale one', () => {
  const staleReading = createReading({ ...CHANGI, value: 24, timestamp: '2027-01-18T03:00:00+08:00' });
  const temperature = { data: [createReading({ value: 33 }), staleReading], fetchedAtMs: NOON_MS };

  expect(getCurrentConditions({ temperature }, CHANGI, NOON_MS).temperature.value).toBe(33);
});
