import { usePathname } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BANNER_SIZE } from '../../platform/ads';
import { SPACING } from '../../theme/metrics';
import { useBannerGateway } from '../ads/useBannerGateway';

const MAP_PANELS_HEIGHT = 166;
const PICKER_SAVE_BUTTON_HEIGHT = 76;

/** Returns the toast's distance from the bottom of the screen, which keeps it off the controls there. */
export function useToastOffset(): number {
  const pathname = usePathname();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  const bannerHeight = useBannerGateway() === undefined ? 0 : BANNER_SIZE.height + 2 * SPACING.sm;

  if (pathname === '/') {
    return bottomInset + bannerHeight + MAP_PANELS_HEIGHT;
  }
  return bottomInset + (pathname === '/bookmarks/new' ? PICKER_SAVE_BUTTON_HEIGHT : SPACING.sm);
}
