import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBackground } from '../components/Screen';
import { useGpsFollow } from './camera/useGpsFollow';
import { useRadarAnimation } from './radar/useRadarAnimation';
import { RadarMap } from './RadarMap';
import { useFullScreenBackHandler } from './useFullScreenBackHandler';
import { useMapDeepLink } from './useMapDeepLink';

export function MapScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  useMapDeepLink();
  useRadarAnimation();
  useGpsFollow();
  useFullScreenBackHandler();

  return (
    <ScreenBackground>
      <RadarMap bottomInset={insets.bottom} />
    </ScreenBackground>
  );
}
