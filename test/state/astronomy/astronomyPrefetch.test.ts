import { expect, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../core/time/durations';
import { selectAstronomy } from '../../../state/astronomy/astronomySlice';
import type { AppStore } from '../../../state/createAppStore';
import { NOON_MS } from '../../factories/weather';
import type { FakePhone } from '../../fakes/fakePhone';
import { advanceTime, createPhone, launchStore } from '../launchStore';

/** Returns the astronomy requests since the previous call. */
function takeAstronomyRequests(phone: FakePhone) {
  return phone.api.requests.splice(0).filter((request) => request.includes('/v1/astro'));
}

function listCachedDates(store: AppStore) {
  return Object.values(selectAstronomy(store.getState()).day).map(({ date }) => date);
}

test('fetches what today and the next 7 dates need at launch', async () => {
  const phone = createPhone();

  await launchStore(phone);

  expect(takeAstronomyRequests(phone).sort()).toEqual([
    'GET /v1/astro/events?date=2027-01-16',
    'GET /v1/astro/events?date=2027-01-23',
    'GET /v1/astro/month?month=2027-01',
    'GET /v1/astro/month?month=2027-02',
    'GET /v1/astro/year?year=2027',
    ...[18, 19, 20, 21, 22, 23, 24, 25].map((day) => `GET /v1/astro?date=2027-01-${day}`),
  ]);
});

test('makes no astronomy request in a 5-minute refresh', async () => {
  const phone = createPhone();
  await launchStore(phone);
  takeAstronomyRequests(phone);

  await advanceTime(5 * MINUTE_MS);

  expect(phone.api.countRequests('GET /v1/uv')).toBe(1);
  expect(takeAstronomyRequests(phone)).toEqual([]);
});

test('fetches only the new date on the next day', async () => {
  const phone = createPhone();
  await launchStore(phone);
  takeAstronomyRequests(phone);

  vi.setSystemTime(NOON_MS + DAY_MS);
  await advanceTime(5 * MINUTE_MS);

  expect(takeAstronomyRequests(phone)).toEqual(['GET /v1/astro?date=2027-01-26']);
});

test('retries a failed request at the next refresh', async () => {
  const phone = createPhone();
  const restoreRoute = phone.api.failRoute('/v1/astro/year');
  await launchStore(phone);
  takeAstronomyRequests(phone);
  restoreRoute();

  await advanceTime(5 * MINUTE_MS);

  expect(takeAstronomyRequests(phone)).toEqual(['GET /v1/astro/year?year=2027']);
});

test('caches no response that fails its schema', async () => {
  const phone = createPhone();
  phone.api.routes['/v1/astro'] = { date: '2027-01-18', sunrise: 'early' };

  const store = await launchStore(phone);

  expect(listCachedDates(store)).toEqual([]);
});

test('discards a stored response that fails its schema', async () => {
  const phone = createPhone();
  await launchStore(phone);
  phone.storageItems.set(
    'persist:cache',
    phone.storageItems.get('persist:cache').replace('solarNoon', 'noon'),
  );
  phone.setConnected(false);

  const store = await launchStore(phone);

  expect(listCachedDates(store)).toEqual([]);
});

test('makes no astronomy request at a second launch', async () => {
  const phone = createPhone();
  await launchStore(phone);
  takeAstronomyRequests(phone);

  await launchStore(phone);

  expect(takeAstronomyRequests(phone)).toEqual([]);
});
