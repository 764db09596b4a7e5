import type { DevicePlatform } from '../core/alerts/subscription';
import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './unsubscribe';

export interface NotificationService {
  devicePlatform: DevicePlatform;
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to the APNs or FCM device token. It may reject or never settle. */
  getPushToken(): Promise<string>;
  addPushTokenListener(listener: (pushToken: string) => void): Unsubscribe;
  /** Reports each push that arrives while the app is open. */
  addReceiveListener(listener: () => void): Unsubscribe;
  /** Reports the deep link of each tapped notification, including the one that launched the app. */
  addTapListener(listener: (deepLink: string) => void): Unsubscribe;
}
