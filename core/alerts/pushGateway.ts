import type { DevicePlatform, Subscription, SubscriptionStatus } from './subscription';

/** The Android notification channels. PSI and hotspot pushes share `haze`. */
export type NotificationChannelId = 'rain' | 'haze';

export interface DeliveryOptions {
  pushToken: string;
  platform: DevicePlatform;
  channelId: NotificationChannelId;
  /** A newer push replaces an older one with the same key. */
  collapseKey: string;
  /** The ISO 8601 time after which an undelivered push is discarded. */
  expiresAt: string;
  /** The raintree:// URL that a tap opens. */
  deepLink: string;
}

/**
 * - `refused`: the relay rejected this push.
 * - `unregistered`: the token is no longer valid, so its subscription is deleted.
 * - `unavailable`: the relay timed out, was unreachable or failed.
 */
export type SendResult = 'sent' | 'refused' | 'unregistered' | 'unavailable';

/** The server's half of the push gateway. */
export interface PushSender {
  send(installId: string, title: string, body: string, deliveryOptions: DeliveryOptions): Promise<SendResult>;
}

export type AlertPreferences = Pick<Subscription, 'bookmarks' | 'psiAlert' | 'hotspotAlert' | 'quiet'>;

/** The phone's half of the push gateway. */
export interface PushRegistrar {
  /** Records the identity that `updateSubscription` sends. */
  register(installId: string, pushToken: string): void;
  updateSubscription(preferences: AlertPreferences): Promise<SubscriptionStatus>;
}

/** The whole contract. No one process implements both halves. */
export type PushGateway = PushRegistrar & PushSender;
