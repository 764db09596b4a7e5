import { expect, test, vi } from 'vitest';
import { HOUR_MS, SECOND_MS } from '../../../core/time/durations';
import { USER_DATA_STORAGE_KEY } from '../../../dev/harness/userDataSeed';
import { redrawWidgets, refreshWidgets } from '../../../state/widget/backgroundRefresh';
import { createRegions, NOON_MS } from '../../factories/weather';
import { advanceTime, createPhone, launchStore } from '../launchStore';

test('requests only the sources that the widget shows', async () => {
  const phone = createPhone();

  await refreshWidgets(phone.services);

  expect(phone.api.requests).toEqual(['GET /v1/layers/temperature', 'GET /v1/regions', 'GET /v1/nowcast']);
});

test("shows Singapore's weather when the app has never been opened", async () => {
  const phone = createPhone();

  await refreshWidgets(phone.services);

  expect(phone.widget.getContent()).toMatchObject({
    locationName: 'Singapore',
    temperature: { text: '29°' },
  });
});

test('shows a message when the app has never been opened and the phone is offline', async () => {
  const phone = createPhone();
  phone.setConnected(false);

  await refreshWidgets(phone.services);

  expect(phone.widget.getContent()).toMatchObject({ title: 'No weather yet' });
});

test('uses the first bookmark without a GPS position', async () => {
  const phone = createPhone({ bookmarks: [{ name: 'Office' }, { name: 'Home' }] });

  await refreshWidgets(phone.services);

  expect(phone.widget.getContent()?.locationName).toBe('Office');
});

test('prefers the GPS position that the app stored', async () => {
  const phone = createPhone({ bookmarks: [{ name: 'Office' }] });
  phone.locationPermission.status = 'granted';
  await launchStore(phone);

  await refreshWidgets(phone.services);

  expect(phone.widget.timelines[1][0].content.locationName).toBe('Bishan');
});

test('writes only its own storage key', async () => {
  const phone = createPhone({ bookmarks: [{ name: 'Office' }] });
  const setItem = vi.spyOn(phone.services.storage, 'setItem');

  await refreshWidgets(phone.services);
  await advanceTime();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['widgetSources']);
});

test('leaves unreadable user data as it is', async () => {
  const phone = createPhone();
  phone.storageItems.set(USER_DATA_STORAGE_KEY, '{"bookmarks":');

  await refreshWidgets(phone.services);

  expect(phone.storageItems.get(USER_DATA_STORAGE_KEY)).toBe('{"bookmarks":');
});

test('shows Singapore when the user data is unreadable', async () => {
  const phone = createPhone();
  phone.storageItems.set(USER_DATA_STORAGE_KEY, '{"bookmarks":');

  await refreshWidgets(phone.services);

  expect(phone.widget.getContent()?.locationName).toBe('Singapore');
});

test('recovers from corrupt data under its own key', async () => {
  const phone = createPhone();
  phone.storageItems.set('widgetSources', '{"temperature":');

  await refreshWidgets(phone.services);

  expect(phone.widget.getContent()).toMatchObject({ temperature: { text: '29°' } });
});

test('keeps the previous figure of a source whose response is invalid', async () => {
  const phone = createPhone();
  await refreshWidgets(phone.services);
  phone.api.routes['/v1/layers/temperature'] = [{ value: 'warm' }];
  phone.api.routes['/v1/regions'] = createRegions({ central: 88 });

  await refreshWidgets(phone.services);

  expect(phone.widget.getContent()).toMatchObject({ temperature: { text: '29°' }, psi: { text: '88' } });
});

test('draws the other figures after a source times out', async () => {
  const phone = createPhone();
  phone.api.holdRoute('/v1/regions');

  await Promise.all([refreshWidgets(phone.services), advanceTime(9 * SECOND_MS)]);

  expect(phone.widget.getContent()).toMatchObject({ temperature: { text: '29°' }, psi: { text: '–' } });
});

test.each([
  [3, { temperature: { text: '29°', isStale: true }, updateTime: { text: '3h ago' } }],
  [25, { title: 'Out of date' }],
])('ages the previous data after %i hours offline', async (hourCount, expectedContent) => {
  const phone = createPhone();
  await refreshWidgets(phone.services);
  phone.setConnected(false);
  vi.setSystemTime(NOON_MS + hourCount * HOUR_MS);

  await refreshWidgets(phone.services);

  expect(phone.widget.getContent()).toMatchObject(expectedContent);
});

test('draws the fetched weather before it reports a full disk', async () => {
  const phone = createPhone();
  phone.isDiskFull = true;

  await expect(refreshWidgets(phone.services)).rejects.toThrow('No space left on device');

  expect(phone.widget.getContent()).toMatchObject({ temperature: { text: '29°' } });
});

test("redraws from the app's cache without a request", async () => {
  const phone = createPhone();
  await launchStore(phone);
  phone.api.requests = [];

  await redrawWidgets(phone.services);

  expect(phone.api.requests).toEqual([]);
  expect(phone.widget.timelines[1][0].content).toMatchObject({ temperature: { text: '29°' } });
});
