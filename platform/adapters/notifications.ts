import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationChannelInput,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { NotificationChannelId } from '../../core/alerts/pushGateway';
import { devicePlatformSchema } from '../../core/alerts/subscription';
import type { NotificationService } from '../notifications';

const CHANNELS: Record<NotificationChannelId, NotificationChannelInput> = {
  rain: {
    name: 'Rain alerts',
    description: 'When rain starts and stops at your saved places',
    importance: AndroidImportance.HIGH,
  },
  haze: {
    name: 'Haze alerts',
    description: 'High PSI readings and Sumatra hotspots',
    importance: AndroidImportance.DEFAULT,
  },
};

const pushDataSchema = z.object({ deepLink: z.string() });

/** Android 13 shows its permission prompt only once a channel exists. iOS ignores channels. */
async function createChannels(): Promise<void> {
  await Promise.all(
    Object.entries(CHANNELS).map(([channelId, channel]) => setNotificationChannelAsync(channelId, channel)),
  );
}

/** FCM data arrives in the content, and the custom keys of an APNs payload in the trigger. */
function findDeepLink({ notification }: NotificationResponse): string | undefined {
  const { content, trigger } = notification.request;
  const apnsPayload = trigger !== null && 'payload' in trigger ? trigger.payload : undefined;
  return pushDataSchema.safeParse({ ...apnsPayload, ...content.data }).data?.deepLink;
}

export function createNotificationService(): NotificationService {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    devicePlatform: devicePlatformSchema.parse(Platform.OS),
    getPermission: async () => (await getPermissionsAsync()).status,
    async requestPermission() {
      await createChannels();
      return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status;
    },
    async getPushToken() {
      await createChannels();
      return (await getDevicePushTokenAsync()).data;
    },
    addPushTokenListener(listener) {
      const subscription = addPushTokenListener(({ data }) => listener(data));
      return () => subscription.remove();
    },
    addReceiveListener(listener) {
      const subscription = addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },
    addTapListener(listener) {
      function handleResponse(response: NotificationResponse | null): void {
        const deepLink = response && findDeepLink(response);
        if (deepLink) {
          // Otherwise the next listener would be given the same tap again.
          clearLastNotificationResponse();
          listener(deepLink);
        }
      }
      handleResponse(getLastNotificationResponse());
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
