import { router } from 'expo-router';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import type { ReactElement } from 'react';
import { type Coordinate, findNearestItem } from '../../../core/geography/coordinate';
import type { MapCamera } from '../../../platform/map';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectionChanged, selectMapSelection } from '../../../state/map/mapSlice';
import { formatVicinity } from '../../bookmarks/bookmarkTexts';
import { Button } from '../../components/Button';
import { Column } from '../../components/Flex';
import { Text } from '../../components/Text';
import { StaleScope } from '../../weather/StaleScope';
import { useNowcasts } from '../../weather/useNowcasts';
import { projectCoordinate, type Size } from '../camera/cameraGeometry';
import { Callout } from './Callout';
import type { Marker } from './marker';

function MarkerDetails({ marker: { callout, isStale } }: { marker: Marker }): ReactElement {
  return (
    <StaleScope isStale={isStale}>
      <Column accessible $gap="xxs">
        <Text variant="caption" weight="bold" color="textHeading">
          {callout.title}
        </Text>
        <Text variant="value">{callout.value}</Text>
        <Text variant="caption">{callout.detail}</Text>
      </Column>
    </StaleScope>
  );
}

function SaveLocationOffer({ coordinate }: { coordinate: Coordinate }): ReactElement {
  const dispatch = useAppDispatch();
  const nearestNowcast = findNearestItem(useNowcasts(), coordinate);

  function openPicker(): void {
    dispatch(selectionChanged(null));
    router.navigate({ pathname: '/bookmarks/new', params: coordinate });
  }

  return (
    <Column $gap="sm">
      <Text variant="caption" align="center">
        {formatVicinity(coordinate, nearestNowcast)}
      </Text>
      <Button label="Save location" icon={BookmarkSimpleIcon} isCompact onPress={openPicker} />
    </Column>
  );
}

interface SelectionCalloutProps {
  markers: Marker[];
  camera: MapCamera;
  mapSize: Size;
}

export function SelectionCallout({ markers, camera, mapSize }: SelectionCalloutProps): ReactElement | null {
  const selection = useAppSelector(selectMapSelection);
  if (selection?.type === 'coordinate') {
    return (
      <Callout anchor={projectCoordinate(selection.coordinate, camera, mapSize)} mapSize={mapSize}>
        <SaveLocationOffer coordinate={selection.coordinate} />
      </Callout>
    );
  }
  const marker = markers.find(({ id }) => id === selection?.markerId);
  if (marker === undefined) {
    return null;
  }
  return (
    <Callout key={marker.id} anchor={projectCoordinate(marker, camera, mapSize)} mapSize={mapSize}>
      <MarkerDetails marker={marker} />
    </Callout>
  );
}
