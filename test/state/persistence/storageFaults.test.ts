import { expect, test, vi } from 'vitest';
import { SINGAPORE_CENTER } from '../../../core/geography/singapore';
import { MINUTE_MS, SECOND_MS } from '../../../core/time/durations';
import { serializeUserData, USER_DATA_STORAGE_KEY } from '../../../dev/harness/userDataSeed';
import { addBookmark } from '../../../state/bookmarks/bookmarkThunks';
import { createAppStore } from '../../../state/createAppStore';
import { selectHasSaveFailed } from '../../../state/device/deviceSlice';
import { selectSettings, settingsChanged } from '../../../state/settings/settingsSlice';
import { advanceTime, createPhone, launchStore } from '../launchStore';
import { listBookmarkNames } from '../listBookmarkNames';

const OFFICE = { name: 'Office', rainAlert: true };
const GYM = { ...SINGAPORE_CENTER, name: 'Gym', rainAlert: false };

test('keeps a changed setting across a restart', async () => {
  const phone = createPhone();
  (await launchStore(phone)).dispatch(settingsChanged({ defaultLayer: 'wind' }));
  await advanceTime();

  const store = await launchStore(phone);

  expect(selectSettings(store.getState()).defaultLayer).toBe('wind');
});

test('waits for storage that takes a minute to answer', async () => {
  const phone = createPhone({ bookmarks: [OFFICE] });
  phone.services.storage.getItem = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(phone.storageItems.get(key)), MINUTE_MS));

  const storePromise = createAppStore(phone.services);
  await advanceTime(MINUTE_MS);

  expect(listBookmarkNames(await storePromise)).toEqual(['Office']);
});

test('opens the saved data on the attempt after a failed read', async () => {
  const phone = createPhone({ bookmarks: [OFFICE] });
  vi.spyOn(phone.services.storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
  await expect(createAppStore(phone.services)).rejects.toThrow('Database is locked');
  await advanceTime();

  const store = await launchStore(phone);

  expect(listBookmarkNames(store)).toEqual(['Office']);
});

test.each([
  ['truncated', serializeUserData({ bookmarks: [OFFICE] }).slice(0, 60)],
  ['invalid', serializeUserData({ bookmarks: [{ lat: 'north' }] })],
  ['from a later release', serializeUserData({ _persist: { version: 99, rehydrated: true } })],
])('leaves user data that is %s untouched', async (_description, storedValue) => {
  const phone = createPhone();
  phone.storageItems.set(USER_DATA_STORAGE_KEY, storedValue);

  await expect(createAppStore(phone.services)).rejects.toThrow();
  await advanceTime();

  expect(phone.storageItems.get(USER_DATA_STORAGE_KEY)).toBe(storedValue);
});

test("keeps the server's subscription while the user data is unreadable", async () => {
  const phone = createPhone({ bookmarks: [OFFICE] });
  phone.notificationPermission.status = 'granted';
  await launchStore(phone);
  phone.storageItems.set(USER_DATA_STORAGE_KEY, '{');

  await expect(launchStore(phone)).rejects.toThrow();
  await advanceTime();

  expect(phone.api.subscription.bookmarks).toMatchObject([{ name: 'Office' }]);
});

test('keeps the bookmarks when the weather cache is corrupt', async () => {
  const phone = createPhone({ bookmarks: [OFFICE] });
  phone.storageItems.set('persist:cache', '{"weather":"[1,');

  const store = await launchStore(phone);

  expect(listBookmarkNames(store)).toEqual(['Office']);
});

test('reports a failed save on a full disk', async () => {
  const phone = createPhone();
  const store = await launchStore(phone);
  phone.isDiskFull = true;

  store.dispatch(addBookmark(GYM));
  await advanceTime();

  expect(selectHasSaveFailed(store.getState())).toBe(true);
});

test('saves an edit made on a full disk once there is space', async () => {
  const phone = createPhone({ bookmarks: [OFFICE] });
  const store = await launchStore(phone);
  phone.isDiskFull = true;
  store.dispatch(addBookmark(GYM));
  await advanceTime(MINUTE_MS);

  phone.isDiskFull = false;
  await advanceTime(5 * SECOND_MS);

  expect(listBookmarkNames(await launchStore(phone))).toEqual(['Office', 'Gym']);
});

test('saves an edit when the app is ended straight after leaving the foreground', async () => {
  const phone = createPhone();
  const store = await launchStore(phone);

  store.dispatch(addBookmark(GYM));
  phone.setInForeground(false);

  expect(listBookmarkNames(await launchStore(phone))).toEqual(['Gym']);
});
