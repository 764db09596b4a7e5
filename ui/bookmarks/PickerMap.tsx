import { router } from 'expo-router';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { MAP_IMAGES } from '../../assets/map/mapImages';
import type { Coordinate } from '../../core/geography/coordinate';
import type { CameraCommand, MapCamera } from '../../platform/map';
import { useAppDispatch } from '../../state/hooks';
import { requestPosition } from '../../state/location/locationThunks';
import { RADII, SPACING } from '../../theme/metrics';
import { Column, Row } from '../components/Flex';
import { IconButton } from '../components/IconButton';
import { Basemap } from '../map/basemap/Basemap';
import { MapAttribution } from '../map/basemap/MapAttribution';
import { NEIGHBORHOOD_ZOOM } from '../map/camera/cameraGeometry';

const PIN_WIDTH = 32;
const PIN_HEIGHT = 42;

interface PickerMapProps {
  initialCamera: MapCamera;
  onCoordinateChange: (coordinate: Coordinate) => void;
}

// The map continues under the form's rounded corners.
const Container = styled.View`
  flex: 1;
  margin-bottom: ${-RADII.sheet}px;
`;

// The margin puts the pin's tip, not its middle, on the map's centre.
const Pin = styled.Image`
  width: ${PIN_WIDTH}px;
  height: ${PIN_HEIGHT}px;
  margin-bottom: ${PIN_HEIGHT}px;
`;

/** A map that moves under a fixed pin. */
export function PickerMap({ initialCamera, onCoordinateChange }: PickerMapProps): ReactElement {
  const dispatch = useAppDispatch();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [cameraCommand, setCameraCommand] = useState<CameraCommand | null>(null);

  async function moveToGpsPosition(): Promise<void> {
    const position = await dispatch(requestPosition());
    if (position !== null) {
      // A jump, so that Save can never catch the pin on its way.
      setCameraCommand({ center: position, zoom: NEIGHBORHOOD_ZOOM, durationMs: 0 });
      onCoordinateChange(position);
    }
  }

  return (
    <Container>
      <Basemap
        initialCamera={initialCamera}
        cameraCommand={cameraCommand}
        onCameraMove={({ center }) => onCoordinateChange(center)}
        onCameraIdle={({ center }) => onCoordinateChange(center)}
      />
      <Column
        aria-hidden
        pointerEvents="none"
        $align="center"
        $justify="center"
        style={StyleSheet.absoluteFill}
      >
        <Pin source={MAP_IMAGES[scheme].bookmarkPin} />
      </Column>
      <Column
        pointerEvents="box-none"
        $grow
        $justify="space-between"
        $padding="md"
        style={{ paddingTop: insets.top + SPACING.sm, paddingBottom: RADII.sheet + SPACING.xs }}
      >
        <Row pointerEvents="box-none" $justify="space-between">
          <IconButton icon={XIcon} label="Cancel" isFloating onPress={router.back} />
          <IconButton
            icon={NavigationArrowIcon}
            label="Use my location"
            isFloating
            onPress={moveToGpsPosition}
          />
        </Row>
        <MapAttribution />
      </Column>
    </Container>
  );
}
