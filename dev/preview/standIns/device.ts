import type { AppLifecycle, NetworkMonitor } from '../../../platform/device';
import { addPreviewDeviceListener, getPreviewDevice } from '../previewDevice';

export const network: NetworkMonitor = {
  isConnected: async () => !getPreviewDevice().isAirplaneModeOn,
  addListener: (listener) => addPreviewDeviceListener(() => listener(!getPreviewDevice().isAirplaneModeOn)),
};

/** A change to the simulated phone is a visit to its settings: the app leaves the foreground and returns. */
export const lifecycle: AppLifecycle = {
  isInForeground: () => true,
  addListener: (listener) =>
    addPreviewDeviceListener(() => {
      listener(false);
      setTimeout(() => listener(true));
    }),
};

export async function fetchUnlessOffline(input: RequestInfo, init?: RequestInit): Promise<Response> {
  if (getPreviewDevice().isAirplaneModeOn) {
    throw new TypeError('Network request failed');
  }
  return fetch(input, init);
}
