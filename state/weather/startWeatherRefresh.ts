import { isAnyOf } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../core/time/durations';
import { createSerialTask } from '../async/createSerialTask';
import {
  appBackgrounded,
  appForegrounded,
  appLaunched,
  connectionRestored,
  selectIsInForeground,
} from '../device/deviceSlice';
import type { StoreContext } from '../types';
import { fetchWeather } from './weatherApi';
import { refreshRequested } from './weatherSlice';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Refreshes at launch, on foreground and on reconnection, then at intervals until the app is backgrounded. */
export function startWeatherRefresh({ services, dispatch, getState, startListening }: StoreContext): void {
  startListening({
    actionCreator: refreshRequested,
    effect: createSerialTask(() => dispatch(fetchWeather())),
  });

  startListening({
    matcher: isAnyOf(appLaunched, appForegrounded, appBackgrounded, connectionRestored),
    async effect(_action, { cancelActiveListeners, delay }) {
      cancelActiveListeners();
      while (selectIsInForeground(getState())) {
        dispatch(refreshRequested());
        await delay(REFRESH_INTERVAL_MS);
      }
    },
  });

  // A push is newer than what the screen shows.
  services.notifications.addReceiveListener(() => dispatch(refreshRequested()));
}
