import { router } from 'expo-router';
import { useEffect } from 'react';
import { parseDeepLinkPath } from '../../core/deepLinks';
import { useServices } from '../../platform/ServicesContext';

/** Returns to the map, with the push's bookmark or layer, when a notification is tapped. */
export function useNotificationNavigation(): void {
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.addTapListener((deepLink) => {
        const path = parseDeepLinkPath(deepLink);
        if (path !== undefined) {
          router.dismissTo(path);
        }
      }),
    [notifications],
  );
}
