import type { NotificationService } from '../../../platform/notifications';
import { subscribeToDevPushes } from '../../fakes/devServerPushes';
import { getPreviewDevice, updatePreviewDevice } from '../previewDevice';
import { createPermissionMethods } from './permissions';
import { showSystemBanner } from './systemBanner';

const PUSH_TOKEN = 'dev-preview';

export function createNotificationService(apiUrl: string): NotificationService {
  const tapListeners = new Set<(deepLink: string) => void>();
  const receiveListeners = new Set<() => void>();
  subscribeToDevPushes(apiUrl, PUSH_TOKEN, ({ title, body, deepLink }) => {
    receiveListeners.forEach((listener) => listener());
    showSystemBanner(title, body, () => tapListeners.forEach((listener) => listener(deepLink)));
  });

  return {
    ...createPermissionMethods('areNotificationsBlocked', 'wereNotificationsRequested'),
    devicePlatform: 'ios',
    getPushToken: async () => PUSH_TOKEN,
    addPushTokenListener: () => () => undefined,
    addReceiveListener(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },
    addTapListener(listener) {
      const { launchDeepLink } = getPreviewDevice();
      if (launchDeepLink !== null) {
        updatePreviewDevice({ launchDeepLink: null });
        listener(launchDeepLink);
      }
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
