import { expect, test, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { bookmarkRemoved, selectBookmarks } from '../../../state/bookmarks/bookmarksSlice';
import { positionReceived } from '../../../state/location/locationSlice';
import { refreshWidgets } from '../../../state/widget/backgroundRefresh';
import { createReading, NOON_MS } from '../../factories/weather';
import { advanceTime, createPhone, launchStore } from '../launchStore';

const WARMER_READINGS = [createReading({ layer: 'temperature', value: 32 })];

test('updates the widget once for the responses of a launch', async () => {
  const phone = createPhone({ bookmarks: [{ name: 'Office' }] });

  await launchStore(phone);

  expect(phone.widget.timelines).toHaveLength(1);
  expect(phone.widget.getContent()).toMatchObject({ locationName: 'Office', temperature: { text: '29°' } });
});

test('updates the widget at the next refresh', async () => {
  const phone = createPhone();
  await launchStore(phone);

  phone.api.routes['/v1/layers/temperature'] = WARMER_READINGS;
  await advanceTime(5 * MINUTE_MS);

  expect(phone.widget.getContent()).toMatchObject({ temperature: { text: '32°' } });
});

test('marks the widget as stale when refreshes keep failing', async () => {
  const phone = createPhone();
  await launchStore(phone);

  phone.api.isReachable = false;
  await advanceTime(65 * MINUTE_MS);

  expect(phone.widget.getContent()).toMatchObject({ updateTime: { text: '1h ago' } });
});

test('moves the widget to a new GPS position', async () => {
  const phone = createPhone({ bookmarks: [{ name: 'Office' }] });
  const store = await launchStore(phone);

  store.dispatch(positionReceived({ lat: 1.35, lon: 103.84 }));
  await advanceTime();

  expect(phone.widget.getContent()?.locationName).toBe('Bishan');
});

test('moves the widget to the next bookmark when the first is deleted', async () => {
  const phone = createPhone({ bookmarks: [{ name: 'Office' }, { name: 'Home' }] });
  const store = await launchStore(phone);

  store.dispatch(bookmarkRemoved(selectBookmarks(store.getState())[0].id));
  await advanceTime();

  expect(phone.widget.getContent()?.locationName).toBe('Home');
});

test('keeps the newer data of a background run when the app launches offline', async () => {
  const phone = createPhone();
  await launchStore(phone);
  vi.setSystemTime(NOON_MS + HOUR_MS / 2);
  phone.api.routes['/v1/layers/temperature'] = WARMER_READINGS;
  await refreshWidgets(phone.services);

  phone.setConnected(false);
  await launchStore(phone);

  expect(phone.widget.timelines).toHaveLength(3);
  expect(phone.widget.getContent()).toMatchObject({ temperature: { text: '32°' } });
});
