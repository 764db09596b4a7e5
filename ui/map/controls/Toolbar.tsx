import { router } from 'expo-router';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { IslandIcon } from 'phosphor-react-native/src/icons/Island';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { fitIsland, releaseCamera } from '../../../state/map/cameraThunks';
import { startGpsFollow } from '../../../state/map/gpsFollowThunks';
import { selectIsFollowingGps } from '../../../state/map/mapSlice';
import {
  advanceAnimation,
  animationStopped,
  selectIsAnimating,
} from '../../../state/radar/radarPlaybackSlice';
import { RADII, SPACING } from '../../../theme/metrics';
import { useRefresh } from '../../weather/useRefresh';
import { MapButton, MapButtonGroup } from './MapButton';

const Container = styled(MapButtonGroup)`
  padding: ${SPACING.xs}px;
  border-radius: ${RADII.sheet}px;
`;

export function Toolbar(): ReactElement {
  const dispatch = useAppDispatch();
  const isAnimating = useAppSelector(selectIsAnimating);
  const isFollowing = useAppSelector(selectIsFollowingGps);
  const { isRefreshing, requestRefresh } = useRefresh();

  return (
    <Container $isHorizontal>
      <MapButton icon={GearSixIcon} label="Settings" onPress={() => router.navigate('/settings')} />
      <MapButton
        icon={isAnimating ? StopIcon : PlayIcon}
        label="Animate"
        isOn={isAnimating}
        onPress={() => dispatch(isAnimating ? animationStopped() : advanceAnimation())}
      />
      <MapButton
        icon={IslandIcon}
        label="Singapore"
        accessibilityLabel="Fit to Singapore"
        onPress={() => dispatch(fitIsland())}
      />
      <MapButton
        icon={NavigationArrowIcon}
        label="Follow"
        accessibilityLabel="Follow GPS"
        isOn={isFollowing}
        onPress={() => dispatch(isFollowing ? releaseCamera() : startGpsFollow())}
      />
      <MapButton icon={ArrowsClockwiseIcon} label="Refresh" isBusy={isRefreshing} onPress={requestRefresh} />
    </Container>
  );
}
