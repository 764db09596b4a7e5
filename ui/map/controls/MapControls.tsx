import { CornersInIcon } from 'phosphor-react-native/src/icons/CornersIn';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { fullScreenExited, selectIsFullScreen } from '../../../state/map/mapSlice';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { Column, Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { MapAttribution } from '../basemap/MapAttribution';
import { HighlightBar } from '../highlight/HighlightBar';
import type { Marker } from '../markers/marker';
import { RadarPanel } from '../radar/RadarPanel';
import { LayerChips } from './LayerChips';
import { LayerStatus } from './LayerStatus';
import { NavigationButtons, OverlayButtons } from './SideButtons';
import { Toolbar } from './Toolbar';

/** With less height than this, or with larger text, columns of labelled buttons would cover the island. */
const MIN_REGULAR_HEIGHT = 680;
const MAX_REGULAR_FONT_SCALE = 1.15;

interface MapControlsProps {
  weatherMarkers: Marker[];
  mapHeight: number;
  /** The part of the bottom safe area that the map covers. */
  bottomInset: number;
  onFreeAreaLayout: (event: LayoutChangeEvent) => void;
}

const Margins = styled(Column).attrs({ pointerEvents: 'box-none' })`
  padding: 0px ${SPACING.md}px;
`;

function describeMap(markers: Marker[]): string {
  return ['Map of Singapore', ...markers.map(({ callout }) => `${callout.title}: ${callout.value}`)].join(
    '. ',
  );
}

function FullScreenHeader({ status }: { status: ReactElement }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Margins>
      <Row pointerEvents="box-none" $align="flex-start" style={{ paddingRight: MIN_TOUCH_SIZE }}>
        <IconButton
          icon={CornersInIcon}
          label="Exit full screen"
          isFloating
          onPress={() => dispatch(fullScreenExited())}
        />
        <Column pointerEvents="box-none" $grow>
          {status}
        </Column>
      </Row>
    </Margins>
  );
}

function Header({ status, isCompact }: { status: ReactElement; isCompact: boolean }): ReactElement {
  return (
    <Column pointerEvents="box-none" $gap="xs">
      <Margins>
        <HighlightBar />
      </Margins>
      <LayerChips />
      <Margins $gap="xs">
        <Row pointerEvents="box-none" $gap="xs" $align="flex-start">
          <NavigationButtons isCompact={isCompact} />
          <Column pointerEvents="box-none" $grow>
            {!isCompact && status}
          </Column>
          <OverlayButtons isCompact={isCompact} />
        </Row>
        {isCompact && status}
      </Margins>
    </Column>
  );
}

/** Everything that floats over the map. Touches pass through the gaps. */
export function MapControls({
  weatherMarkers,
  mapHeight,
  bottomInset,
  onFreeAreaLayout,
}: MapControlsProps): ReactElement {
  const isFullScreen = useAppSelector(selectIsFullScreen);
  const { top: topInset } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isCompact =
    mapHeight - topInset - bottomInset < MIN_REGULAR_HEIGHT || fontScale > MAX_REGULAR_FONT_SCALE;
  const status = <LayerStatus markers={weatherMarkers} />;

  return (
    <Column
      pointerEvents="box-none"
      style={[
        StyleSheet.absoluteFill,
        { paddingTop: topInset + SPACING.sm, paddingBottom: Math.max(bottomInset, SPACING.sm) },
      ]}
    >
      {isFullScreen ? <FullScreenHeader status={status} /> : <Header status={status} isCompact={isCompact} />}
      <Column
        accessible
        role="img"
        aria-label={describeMap(weatherMarkers)}
        pointerEvents="none"
        $grow
        onLayout={onFreeAreaLayout}
      />
      <Margins $gap="sm">
        <Column pointerEvents="box-none" $gap="xs">
          <MapAttribution />
          <RadarPanel hasTimeline={!isFullScreen} />
        </Column>
        {!isFullScreen && <Toolbar />}
      </Margins>
    </Column>
  );
}
