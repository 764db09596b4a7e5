import type { PushRegistrar } from '../../core/alerts/pushGateway';
import type { StoreContext } from '../types';
import { putSubscription } from './subscriptionApi';

export function createPushRegistrar(
  { services, dispatch }: StoreContext,
  installSecret: string,
): PushRegistrar {
  let identity: { installId: string; pushToken: string } | undefined;

  return {
    register(installId, pushToken) {
      identity = { installId, pushToken };
    },
    async updateSubscription(preferences) {
      if (identity === undefined) {
        throw new Error('updateSubscription requires an earlier call to register');
      }
      const subscription = { ...identity, platform: services.notifications.devicePlatform, ...preferences };
      return dispatch(putSubscription.initiate({ subscription, installSecret }, { track: false })).unwrap();
    },
  };
}
