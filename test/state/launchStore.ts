import { afterEach, beforeEach, vi } from 'vitest';
import { SECOND_MS } from '../../core/time/durations';
import { serializeUserData, USER_DATA_STORAGE_KEY, type UserDataSeed } from '../../dev/harness/userDataSeed';
import { createAppStore } from '../../state/createAppStore';
import { NOON_MS } from '../factories/weather';
import { FakePhone } from '../fakes/fakePhone';

beforeEach(() => {
  vi.useFakeTimers({
    now: NOON_MS,
    toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
});

afterEach(() => {
  vi.useRealTimers();
});

export function createPhone(userDataSeed?: UserDataSeed): FakePhone {
  const phone = new FakePhone();
  if (userDataSeed !== undefined) {
    phone.storageItems.set(USER_DATA_STORAGE_KEY, serializeUserData(userDataSeed));
  }
  return phone;
}

/** The default is long enough for requests, listeners and throttled writes to finish. */
export async function advanceTime(durationMs = 2 * SECOND_MS) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** Ends any earlier launch on `phone`, starts the store, and lets its first refresh finish. */
export async function launchStore(phone: FakePhone) {
  vi.clearAllTimers();
  phone.events.removeAllListeners();
  const store = await createAppStore(phone.services);
  await advanceTime();
  return store;
}
