import { router } from 'expo-router';
import { useEffect } from 'react';
import { parseDeepLinkPath } from '../../core/deepLinks';
import { useServices } from '../../platform/ServicesContext';
import { useAppDispatch } from '../../state/hooks';
import { refreshRequested } from '../../state/weather/weatherSlice';

/** Returns to the map, with the push's bookmark or layer, when a notification is tapped. */
export function useNotificationNavigation(): void {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.addTapListener((deepLink) => {
        const path = parseDeepLinkPath(deepLink);
        if (path !== undefined) {
          router.dismissTo(path);
          // The push is newer than the data of an app that stayed in the foreground.
          dispatch(refreshRequested());
        }
      }),
    [notifications, dispatch],
  );
}
