import { getRandomValues, randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, BackHandler } from 'react-native';
import type { AppLifecycle, NetworkMonitor, RandomGenerator } from '../device';
import type { Unsubscribe } from '../unsubscribe';

export const network: NetworkMonitor = {
  async isConnected() {
    const { isConnected = true } = await getNetworkStateAsync();
    return isConnected;
  },
  addListener(listener) {
    const subscription = addNetworkStateListener(({ isConnected = true }) => listener(isConnected));
    return () => subscription.remove();
  },
};

// iOS reports `inactive` under a permission prompt or Control Centre, while the app is still on screen.
export const lifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',
  addListener(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(status !== 'background'));
    return () => subscription.remove();
  },
};

export const random: RandomGenerator = {
  createUuid: randomUUID,
  createHexString: (byteCount) =>
    Array.from(getRandomValues(new Uint8Array(byteCount)), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    ),
};

export function interceptBackButton(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
