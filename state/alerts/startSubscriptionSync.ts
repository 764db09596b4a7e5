import { isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { SubscriptionStatus } from '../../core/alerts/subscription';
import { isConnectionError } from '../api/api';
import { createSerialTask } from '../async/createSerialTask';
import { rainStatesReceived } from '../bookmarks/bookmarksSlice';
import type { StoreContext } from '../types';
import { refreshRequested } from '../weather/weatherSlice';
import {
  selectAlertPreferences,
  selectAlertPreferencesKey,
  selectEnabledAlertCount,
  syncFinished,
  syncRetried,
  type SyncStatus,
} from './alertsSlice';
import { createPushRegistrar } from './createPushRegistrar';
import { createPushTokenProvider } from './createPushTokenProvider';
import {
  createInstallCredentials,
  type InstallCredentials,
  readInstallCredentials,
} from './installCredentials';
import { deleteSubscription, getSubscription } from './subscriptionApi';

const NO_SUBSCRIPTION_KEY = 'none';
const unknownInstallErrorSchema = z.object({ status: z.literal([401, 404]) });

/** Keeps the server's subscription equal to the phone's alert preferences, and reads back the rain states. */
export function startSubscriptionSync(context: StoreContext): void {
  const { services, dispatch, getState, startListening } = context;
  /** Identifies what the server holds. It is undefined at launch and after a request of unknown outcome. */
  let serverStateKey: string | undefined;

  function storeRainStates(status: SubscriptionStatus): void {
    dispatch(rainStatesReceived({ ...status, receivedAtMs: services.clock.getNowMs() }));
  }

  async function removeSubscription(): Promise<void> {
    if (serverStateKey === NO_SUBSCRIPTION_KEY) {
      return;
    }
    serverStateKey = undefined;
    const credentials = await readInstallCredentials(services);
    if (credentials !== undefined) {
      await dispatch(deleteSubscription.initiate(credentials, { track: false })).unwrap();
    }
    serverStateKey = NO_SUBSCRIPTION_KEY;
  }

  async function readRainStates(credentials: InstallCredentials): Promise<void> {
    const { data, error } = await dispatch(getSubscription.initiate(credentials, { track: false }));
    if (data !== undefined) {
      storeRainStates(data);
    } else if (unknownInstallErrorSchema.safeParse(error).success) {
      serverStateKey = undefined;
    }
  }

  async function updateSubscription(pushToken: string): Promise<void> {
    const credentials =
      (await readInstallCredentials(services)) ?? (await createInstallCredentials(services));
    const preferences = selectAlertPreferences(getState());
    const stateKey = pushToken + selectAlertPreferencesKey(getState());
    if (serverStateKey === stateKey) {
      await readRainStates(credentials);
    }
    // Checked again, because the read may find that the server has dropped the subscription.
    if (serverStateKey !== stateKey) {
      serverStateKey = undefined;
      const registrar = createPushRegistrar(context, credentials.installSecret);
      registrar.register(credentials.installId, pushToken);
      storeRainStates(await registrar.updateSubscription(preferences));
      serverStateKey = stateKey;
    }
  }

  async function syncSubscription(): Promise<SyncStatus> {
    try {
      if (selectEnabledAlertCount(getState()) === 0) {
        await removeSubscription();
        return 'synced';
      }
      const isPermitted = (await services.notifications.getPermission()) === 'granted';
      // An existing subscription is kept up to date, so that the server never holds a removed bookmark.
      const shouldUpdate = isPermitted || (await readInstallCredentials(services)) !== undefined;
      const pushToken = shouldUpdate ? await getPushToken() : undefined;
      if (pushToken === undefined) {
        return 'blocked';
      }
      await updateSubscription(pushToken);
      return isPermitted ? 'synced' : 'blocked';
    } catch (error) {
      return isConnectionError(error) ? 'unreachable' : 'refused';
    }
  }

  const requestSync = createSerialTask(async () => {
    dispatch(syncFinished(await syncSubscription()));
  });
  const getPushToken = createPushTokenProvider(services.notifications, requestSync);

  // A refresh runs at launch, on foreground and on reconnection.
  startListening({ matcher: isAnyOf(refreshRequested, syncRetried), effect: requestSync });

  startListening({
    predicate: (_action, state, previousState) =>
      selectAlertPreferencesKey(state) !== selectAlertPreferencesKey(previousState),
    async effect(_action, { getOriginalState }) {
      if (selectEnabledAlertCount(getState()) > selectEnabledAlertCount(getOriginalState())) {
        await Promise.allSettled([services.notifications.requestPermission()]);
      }
      await requestSync();
    },
  });
}
