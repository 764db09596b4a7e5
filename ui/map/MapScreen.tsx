import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../platform/ServicesContext';
import { selectAreAdsExpected } from '../../state/ads/entitlementSlice';
import { useAppSelector } from '../../state/hooks';
import { selectIsFullScreen } from '../../state/map/mapSlice';
import { BannerSlot } from '../ads/BannerSlot';
import { ScreenBackground } from '../components/Screen';
import { useGpsFollow } from './camera/useGpsFollow';
import { useRadarAnimation } from './radar/useRadarAnimation';
import { RadarMap } from './RadarMap';
import { useFullScreenBackHandler } from './useFullScreenBackHandler';
import { useMapDeepLink } from './useMapDeepLink';

export function MapScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { ads } = useServices();
  const areAdsExpected = useAppSelector(selectAreAdsExpected);
  const isFullScreen = useAppSelector(selectIsFullScreen);
  const hasBannerSlot = ads !== undefined && areAdsExpected && !isFullScreen;
  useMapDeepLink();
  useRadarAnimation();
  useGpsFollow();
  useFullScreenBackHandler();

  return (
    <ScreenBackground>
      <RadarMap bottomInset={hasBannerSlot ? 0 : insets.bottom} />
      {hasBannerSlot && <BannerSlot gateway={ads} />}
    </ScreenBackground>
  );
}
