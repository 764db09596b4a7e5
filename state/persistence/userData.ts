import { combineReducers } from '@reduxjs/toolkit';
import { getStoredState } from 'redux-persist';
import { z } from 'zod';
import { entitlementSchema } from '../../core/ads/entitlement';
import { bookmarkSchema } from '../../core/bookmarks/bookmark';
import { settingsSchema } from '../../core/settings/settings';
import type { KeyValueStorage } from '../../platform/storage';
import { entitlementSlice } from '../ads/entitlementSlice';
import { interstitialSlice } from '../ads/interstitialSlice';
import { bookmarksSlice } from '../bookmarks/bookmarksSlice';
import { settingsSlice } from '../settings/settingsSlice';

/** A change to the schema needs a new version, and a migration in `readUserData`. */
export const USER_DATA_FORMAT = { key: 'userData', version: 1 };

const storedUserDataSchema = z.object({
  bookmarks: z.array(bookmarkSchema),
  settings: settingsSchema,
  entitlement: entitlementSchema.nullable(),
  lastInterstitialAtMs: z.number().nullable(),
  _persist: z.object({ version: z.literal(USER_DATA_FORMAT.version), rehydrated: z.boolean() }),
});
export type StoredUserData = z.infer<typeof storedUserDataSchema>;

export const userDataReducer = combineReducers({
  bookmarks: bookmarksSlice.reducer,
  settings: settingsSlice.reducer,
  entitlement: entitlementSlice.reducer,
  lastInterstitialAtMs: interstitialSlice.reducer,
});

/** Resolves to undefined on a new install. Rejects when the data is unreadable, and never writes. */
export async function readUserData(storage: KeyValueStorage): Promise<StoredUserData | undefined> {
  return storedUserDataSchema.optional().parse(await getStoredState({ ...USER_DATA_FORMAT, storage }));
}
