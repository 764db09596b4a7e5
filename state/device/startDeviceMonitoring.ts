import type { StoreContext } from '../types';
import { refreshRequested } from '../weather/weatherSlice';
import {
  appBackgrounded,
  appForegrounded,
  connectionLost,
  connectionRestored,
  selectIsConnected,
  selectIsInForeground,
} from './deviceSlice';

/** Mirrors the app's lifecycle and connectivity into the store. Repeated reports dispatch nothing. */
export async function startDeviceMonitoring({
  services,
  dispatch,
  getState,
  startListening,
}: StoreContext): Promise<void> {
  function updateLifecycle(isInForeground: boolean): void {
    if (isInForeground !== selectIsInForeground(getState())) {
      dispatch(isInForeground ? appForegrounded() : appBackgrounded());
    }
  }

  function updateConnection(isConnected: boolean): void {
    if (isConnected !== selectIsConnected(getState())) {
      dispatch(isConnected ? connectionRestored() : connectionLost());
    }
  }

  async function checkConnection(): Promise<void> {
    // An unknown state counts as connected, so that requests are still tried.
    updateConnection(await services.network.isConnected().catch(() => true));
  }

  updateLifecycle(services.lifecycle.isInForeground());
  services.lifecycle.addListener(updateLifecycle);
  await checkConnection();
  services.network.addListener(updateConnection);
  // After a network change in the background, Android's last event can be a stale loss (expo #47846).
  startListening({
    predicate: (action, state) => refreshRequested.match(action) && !selectIsConnected(state),
    effect: checkConnection,
  });
}
