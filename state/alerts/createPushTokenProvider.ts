import type { NotificationService } from '../../platform/notifications';
import { REQUEST_TIMEOUT_MS } from '../api/api';
import { applyTimeout } from '../async/applyTimeout';

/** Returns a function that resolves to the push token, or to undefined when the request fails or times out. */
export function createPushTokenProvider(
  notifications: NotificationService,
  onTokenChange: () => void,
): () => Promise<string | undefined> {
  let pushToken: string | undefined;

  // Requesting the token also calls this listener, so an unchanged token must not start another sync.
  notifications.addPushTokenListener((newPushToken) => {
    if (newPushToken !== pushToken) {
      pushToken = newPushToken;
      onTokenChange();
    }
  });

  return async () => {
    pushToken ??= await applyTimeout(notifications.getPushToken(), REQUEST_TIMEOUT_MS).catch(() => undefined);
    return pushToken;
  };
}
