import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../core/time/durations';
import { selectIsConnected } from '../../../state/device/deviceSlice';
import { selectSourceStatus } from '../../../state/weather/sourceStatus';
import { refreshRequested, selectWeather } from '../../../state/weather/weatherSlice';
import { createReading, NOON_MS } from '../../factories/weather';
import { advanceTime, createPhone, launchStore } from '../launchStore';

const TEMPERATURE_PATH = '/v1/layers/temperature';
const countRefreshes = (phone) => phone.api.countRequests(`GET ${TEMPERATURE_PATH}`);
const getTemperature = (store) => selectWeather(store.getState()).temperature.data[0].value;

test('refreshes at launch and every 5 minutes', async () => {
  const phone = createPhone();
  await launchStore(phone);

  await advanceTime(10 * MINUTE_MS);

  expect(countRefreshes(phone)).toBe(3);
});

test('makes no request in the background', async () => {
  const phone = createPhone();
  await launchStore(phone);
  phone.api.requests = [];

  phone.setInForeground(false);
  await advanceTime(HOUR_MS);

  expect(phone.api.requests).toEqual([]);
});

test('refreshes on returning to the foreground', async () => {
  const phone = createPhone();
  await launchStore(phone);

  phone.setInForeground(false);
  phone.setInForeground(true);
  await advanceTime();

  expect(countRefreshes(phone)).toBe(2);
});

test('refreshes on reconnection', async () => {
  const phone = createPhone();
  phone.setConnected(false);
  const store = await launchStore(phone);

  phone.setConnected(true);
  await advanceTime();

  expect(getTemperature(store)).toBe(29.4);
});

test('corrects a stale connection loss on returning to the foreground', async () => {
  const phone = createPhone();
  const store = await launchStore(phone);
  phone.setInForeground(false);
  phone.events.emit('network', false);

  phone.setInForeground(true);
  await advanceTime();

  expect(selectIsConnected(store.getState())).toBe(true);
});

test.each([
  [7.9, false],
  [8.1, true],
])('after %d seconds without a response, isUnavailable is %s', async (elapsedSeconds, expectedValue) => {
  const phone = createPhone();
  const store = await launchStore(phone);
  phone.api.holdRoute(TEMPERATURE_PATH);

  store.dispatch(refreshRequested());
  await advanceTime(elapsedSeconds * SECOND_MS);

  expect(selectSourceStatus(store.getState(), ['temperature']).isUnavailable).toBe(expectedValue);
});

test('gives a failed source the time of its last success', async () => {
  const phone = createPhone();
  const store = await launchStore(phone);

  phone.api.failRoute(TEMPERATURE_PATH);
  await advanceTime(5 * MINUTE_MS);

  expect(selectSourceStatus(store.getState(), ['temperature']).offlineUpdatedAtMs).toBe(NOON_MS);
});

test('leaves the other sources healthy when one fails', async () => {
  const phone = createPhone();
  phone.api.failRoute(TEMPERATURE_PATH);

  const store = await launchStore(phone);

  expect(selectSourceStatus(store.getState(), ['wind', 'radar'])).toEqual({
    isLoading: false,
    isUnavailable: false,
    offlineUpdatedAtMs: undefined,
  });
});

test.each([
  ['a Wi-Fi login page', () => new Response('<html></html>')],
  ['JSON of another shape', { error: 'maintenance' }],
])('keeps the cached readings when the response is %s', async (_description, route) => {
  const phone = createPhone();
  const store = await launchStore(phone);

  phone.api.routes[TEMPERATURE_PATH] = route;
  await advanceTime(5 * MINUTE_MS);

  expect(getTemperature(store)).toBe(29.4);
});

test('ends with the newer reading when a slow response arrives after another refresh was requested', async () => {
  const phone = createPhone();
  const releaseResponse = phone.api.holdRoute(TEMPERATURE_PATH);
  const store = await launchStore(phone);

  store.dispatch(refreshRequested());
  releaseResponse();
  phone.api.routes[TEMPERATURE_PATH] = [createReading({ layer: 'temperature', value: 25 })];
  await advanceTime();

  expect(getTemperature(store)).toBe(25);
});

test('does not call a source unavailable while it reloads after a reconnection', async () => {
  const phone = createPhone();
  phone.setConnected(false);
  const store = await launchStore(phone);
  phone.api.holdRoute(TEMPERATURE_PATH);

  phone.setConnected(true);
  await advanceTime();

  expect(selectSourceStatus(store.getState(), ['temperature'])).toMatchObject({
    isLoading: true,
    isUnavailable: false,
  });
});
