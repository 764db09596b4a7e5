import { router } from 'expo-router';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut';
import { FastForwardIcon } from 'phosphor-react-native/src/icons/FastForward';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  fullScreenEntered,
  nowcastToggled,
  selectIsNowcastVisible,
  selectIsShadowVisible,
  shadowToggled,
} from '../../../state/map/mapSlice';
import { MapButton, MapButtonGroup } from './MapButton';

interface SideButtonsProps {
  /** Lays the buttons out in a row, without labels. */
  isCompact: boolean;
}

export function NavigationButtons({ isCompact }: SideButtonsProps): ReactElement {
  const dispatch = useAppDispatch();
  const buttons = [
    { icon: CornersOutIcon, label: 'Full screen', onPress: () => dispatch(fullScreenEntered()) },
    { icon: BookmarkSimpleIcon, label: 'Bookmarks', onPress: () => router.navigate('/bookmarks') },
    { icon: CalendarBlankIcon, label: 'Forecast', onPress: () => router.navigate('/forecast') },
    { icon: SunHorizonIcon, label: 'Astronomy', onPress: () => router.navigate('/today') },
  ];
  return (
    <MapButtonGroup $isHorizontal={isCompact}>
      {buttons.map((button) => (
        <MapButton key={button.label} {...button} isLabelHidden={isCompact} />
      ))}
    </MapButtonGroup>
  );
}

export function OverlayButtons({ isCompact }: SideButtonsProps): ReactElement {
  const dispatch = useAppDispatch();
  const isShadowVisible = useAppSelector(selectIsShadowVisible);
  const isNowcastVisible = useAppSelector(selectIsNowcastVisible);
  return (
    <MapButtonGroup $isHorizontal={isCompact}>
      <MapButton
        icon={FastForwardIcon}
        label="+10 min"
        accessibilityLabel="+10 min rain shadow"
        isOn={isShadowVisible}
        isLabelHidden={isCompact}
        onPress={() => dispatch(shadowToggled())}
      />
      <MapButton
        icon={CloudSunIcon}
        label="Nowcast"
        isOn={isNowcastVisible}
        isLabelHidden={isCompact}
        onPress={() => dispatch(nowcastToggled())}
      />
    </MapButtonGroup>
  );
}
