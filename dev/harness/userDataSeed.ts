import { randomUUID } from 'node:crypto';
import type { Bookmark } from '../../core/bookmarks/bookmark';
import { SINGAPORE_CENTER } from '../../core/geography/singapore';
import type { Settings } from '../../core/settings/settings';
import { type StoredUserData, USER_DATA_FORMAT, userDataReducer } from '../../state/persistence/userData';

export const USER_DATA_STORAGE_KEY = `persist:${USER_DATA_FORMAT.key}`;

/** User data that is already on the phone at launch. Whatever is omitted takes its default. */
export interface UserDataSeed extends Partial<Omit<StoredUserData, 'bookmarks' | 'settings'>> {
  bookmarks?: Partial<Bookmark>[];
  settings?: Partial<Settings>;
}

export function createBookmark(overrides: Partial<Bookmark> = {}): Bookmark {
  return {
    id: randomUUID(),
    name: 'Office',
    ...SINGAPORE_CENTER,
    rainAlert: false,
    createdAt: '2027-01-01T08:00:00+08:00',
    lastRainState: 'unknown',
    ...overrides,
  };
}

/** Returns `seed` as redux-persist stores it: a JSON object whose values are JSON strings. */
export function serializeUserData({ bookmarks = [], settings, ...otherData }: UserDataSeed): string {
  const defaults = userDataReducer(undefined, { type: 'seed' });
  const userData: StoredUserData = {
    ...defaults,
    _persist: { version: USER_DATA_FORMAT.version, rehydrated: true },
    ...otherData,
    bookmarks: bookmarks.map(createBookmark),
    settings: { ...defaults.settings, ...settings },
  };
  return JSON.stringify(
    Object.fromEntries(Object.entries(userData).map(([key, value]) => [key, JSON.stringify(value)])),
  );
}
