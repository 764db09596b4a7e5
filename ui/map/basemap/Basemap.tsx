import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import type { MapViewProps } from '../../../platform/map';
import { useServices } from '../../../platform/ServicesContext';
import { MAP_COLORS } from '../../../theme/mapColors';
import { Column } from '../../components/Flex';
import { ActionNotice } from '../../components/Notice';
import { CAMERA_LIMITS } from '../camera/cameraGeometry';
import { createMapStyle } from './createMapStyle';
import { ALL_MAP_IMAGES } from './mapImageIds';
import { useBasemap } from './useBasemap';

const Sea = styled.View`
  justify-content: center;
  background-color: ${({ theme }) => MAP_COLORS[theme.scheme].sea};
`;

/** The offline map of Singapore in the current theme. It fills its parent. */
export function Basemap(
  mapViewProps: Omit<MapViewProps, 'mapStyle' | 'images' | 'cameraLimits'>,
): ReactElement {
  const { MapView } = useServices().map;
  const { scheme } = useTheme();
  const { urls, hasFailed, retryLoad } = useBasemap();
  const mapStyle = useMemo(() => urls && createMapStyle(scheme, urls), [scheme, urls]);

  return (
    <Sea style={StyleSheet.absoluteFill}>
      {mapStyle && (
        <MapView mapStyle={mapStyle} images={ALL_MAP_IMAGES} cameraLimits={CAMERA_LIMITS} {...mapViewProps} />
      )}
      {hasFailed && (
        <Column $padding="lg">
          <ActionNotice
            icon={WarningCircleIcon}
            message="Couldn't open the map. Free some storage on your phone."
            actionLabel="Retry"
            onPress={retryLoad}
          />
        </Column>
      )}
    </Sea>
  );
}
