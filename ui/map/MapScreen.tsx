import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BannerSlot } from '../ads/BannerSlot';
import { useBannerGateway } from '../ads/useBannerGateway';
import { ScreenBackground } from '../components/Screen';
import { useGpsFollow } from './camera/useGpsFollow';
import { useRadarAnimation } from './radar/useRadarAnimation';
import { RadarMap } from './RadarMap';
import { useFullScreenBackHandler } from './useFullScreenBackHandler';
import { useMapDeepLink } from './useMapDeepLink';

export function MapScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const bannerGateway = useBannerGateway();
  useMapDeepLink();
  useRadarAnimation();
  useGpsFollow();
  useFullScreenBackHandler();

  return (
    <ScreenBackground>
      <RadarMap bottomInset={bannerGateway ? 0 : insets.bottom} />
      {bannerGateway && <BannerSlot gateway={bannerGateway} />}
    </ScreenBackground>
  );
}
