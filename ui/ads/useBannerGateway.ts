import type { AdGateway } from '../../platform/ads';
import { useServices } from '../../platform/ServicesContext';
import { selectAreAdsExpected } from '../../state/ads/entitlementSlice';
import { useAppSelector } from '../../state/hooks';
import { selectIsFullScreen } from '../../state/map/mapSlice';

/** Returns the ad gateway while the map has a banner slot. */
export function useBannerGateway(): AdGateway | undefined {
  const { ads } = useServices();
  const areAdsExpected = useAppSelector(selectAreAdsExpected);
  const isFullScreen = useAppSelector(selectIsFullScreen);
  return areAdsExpected && !isFullScreen ? ads : undefined;
}
