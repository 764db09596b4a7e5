import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';
import type { StoreServices } from '../platform/services';
import { startEntitlementChecks } from './ads/startEntitlementChecks';
import { startInterstitials } from './ads/startInterstitials';
import { startSubscriptionSync } from './alerts/startSubscriptionSync';
import { api } from './api/api';
import { startAstronomyPrefetch } from './astronomy/startAstronomyPrefetch';
import { startNewBookmarkWarnings } from './bookmarks/startNewBookmarkWarnings';
import { appBackgrounded, appLaunched, saveFailed, saveSucceeded } from './device/deviceSlice';
import { startDeviceMonitoring } from './device/startDeviceMonitoring';
import { startPositionRefresh } from './location/locationThunks';
import { readCache } from './persistence/cache';
import { createRetryingStorage } from './persistence/createRetryingStorage';
import { readUserData } from './persistence/userData';
import { startRadarFileSync } from './radar/startRadarFileSync';
import { createRootReducer, type RootState } from './rootReducer';
import type { AppDispatch, StoreContext } from './types';
import { startWeatherRefresh } from './weather/startWeatherRefresh';
import { startWidgetSync } from './widget/startWidgetSync';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface StoreOptions {
  /** Replaces the saved bookmarks and settings with defaults. Only the user may choose this. */
  shouldResetUserData?: boolean;
}

function rehydrateStore(store: Store): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor: Persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Rejects when the user's data is unreadable. Nothing is written or synced in that case. */
export async function createAppStore(services: StoreServices, options: StoreOptions = {}): Promise<AppStore> {
  const [storedUserData, storedCache] = await Promise.all([
    options.shouldResetUserData ? undefined : readUserData(services.storage),
    readCache(services.storage),
  ]);

  const userDataStorage = createRetryingStorage(services.storage, (hasSucceeded) => {
    store.dispatch(hasSucceeded ? saveSucceeded() : saveFailed());
  });
  const { middleware: listenerMiddleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch
  >();
  const store: AppStore = configureStore({
    reducer: createRootReducer(
      { storage: userDataStorage, storedState: storedUserData },
      { storage: services.storage, storedState: storedCache },
    ),
    // Both checks walk the whole weather cache on every action, and redux-persist's actions hold functions.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(api.middleware),
  });

  const persistor = await rehydrateStore(store);
  // The system may end a backgrounded app before a throttled write runs.
  startListening({ actionCreator: appBackgrounded, effect: () => persistor.flush() });

  const context: StoreContext = {
    services,
    dispatch: store.dispatch,
    getState: store.getState,
    startListening,
  };
  await startDeviceMonitoring(context);
  startWeatherRefresh(context);
  startAstronomyPrefetch(context);
  startRadarFileSync(context);
  startPositionRefresh(context);
  startSubscriptionSync(context);
  startNewBookmarkWarnings(context);
  startWidgetSync(context);
  startEntitlementChecks(context);
  startInterstitials(context);
  store.dispatch(appLaunched());
  return store;
}
