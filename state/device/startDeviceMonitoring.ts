import type { StoreContext } from '../types';
import {
  appBackgrounded,
  appForegrounded,
  connectionLost,
  connectionRestored,
  selectIsConnected,
  selectIsInForeground,
} from './deviceSlice';

/** Mirrors the app's lifecycle and connectivity into the store. Repeated reports dispatch nothing. */
export async function startDeviceMonitoring({ services, dispatch, getState }: StoreContext): Promise<void> {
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

  updateLifecycle(services.lifecycle.isInForeground());
  services.lifecycle.addListener(updateLifecycle);
  // An unknown state counts as connected, so that requests are still tried.
  updateConnection(await services.network.isConnected().catch(() => true));
  services.network.addListener(updateConnection);
}
