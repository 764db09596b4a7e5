import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { SECOND_MS } from '../core/time/durations';
import type { KeyValueStorage } from '../platform/storage';
import { entitlementStatusSlice } from './ads/entitlementSlice';
import { purchaseSlice } from './ads/purchaseSlice';
import { alertsSlice } from './alerts/alertsSlice';
import { api } from './api/api';
import { selectedDateSlice } from './astronomy/selectedDateSlice';
import { deviceSlice } from './device/deviceSlice';
import { selectedLocationSlice } from './location/locationSlice';
import { mapSlice } from './map/mapSlice';
import { CACHE_FORMAT, cacheReducer, type StoredCache } from './persistence/cache';
import { type StoredUserData, USER_DATA_FORMAT, userDataReducer } from './persistence/userData';
import { radarFilesSlice } from './radar/radarFilesSlice';
import { radarPlaybackSlice } from './radar/radarPlaybackSlice';
import { toastSlice } from './toast/toastSlice';

// One refresh changes the cache twelve times, so its writes are batched.
const CACHE_WRITE_THROTTLE_MS = SECOND_MS / 4;

const transientReducers = {
  [api.reducerPath]: api.reducer,
  alerts: alertsSlice.reducer,
  device: deviceSlice.reducer,
  entitlementStatus: entitlementStatusSlice.reducer,
  map: mapSlice.reducer,
  purchase: purchaseSlice.reducer,
  radarFiles: radarFilesSlice.reducer,
  radarPlayback: radarPlaybackSlice.reducer,
  selectedDate: selectedDateSlice.reducer,
  selectedLocationId: selectedLocationSlice.reducer,
  toast: toastSlice.reducer,
};

export interface RootState extends StateFromReducersMapObject<typeof transientReducers> {
  userData: StoredUserData;
  cache: StoredCache;
}

interface PersistedSource<StoredState> {
  storage: KeyValueStorage;
  storedState: StoredState | undefined;
}

/**
 * redux-persist overwrites saved data with defaults when its own read fails or times out.
 * It is therefore given state that has already been read and validated.
 */
export function createRootReducer(
  userData: PersistedSource<StoredUserData>,
  cache: PersistedSource<StoredCache>,
): Reducer<RootState> {
  return combineReducers({
    ...transientReducers,
    userData: persistReducer(
      {
        ...USER_DATA_FORMAT,
        storage: userData.storage,
        timeout: 0,
        getStoredState: async () => userData.storedState,
      },
      userDataReducer,
    ),
    cache: persistReducer(
      {
        ...CACHE_FORMAT,
        storage: cache.storage,
        timeout: 0,
        throttle: CACHE_WRITE_THROTTLE_MS,
        getStoredState: async () => cache.storedState,
      },
      cacheReducer,
    ),
  });
}
