import { type ReactElement, useState } from 'react';
import { type Coordinate, findNearestItem } from '../../core/geography/coordinate';
import type { MapCamera } from '../../platform/map';
import { useServices } from '../../platform/ServicesContext';
import { checkNewBookmark } from '../../state/bookmarks/bookmarkThunks';
import { useAppDispatch } from '../../state/hooks';
import { releaseCamera } from '../../state/map/cameraThunks';
import { selectionChanged } from '../../state/map/mapSlice';
import { Column } from '../components/Flex';
import { useLayout } from '../hooks/useLayout';
import { Basemap } from './basemap/Basemap';
import { getIslandCamera } from './camera/cameraGeometry';
import { useCameraCommand } from './camera/useCameraCommand';
import { MapControls } from './controls/MapControls';
import { UserMarkerOverlay, WeatherMarkerOverlay } from './markers/MarkerOverlays';
import { SelectionCallout } from './markers/SelectionCallout';
import { useBookmarkMarkers, useWeatherMarkers } from './markers/useMarkers';
import { RadarCoverageOverlay } from './radar/RadarCoverageOverlay';
import { RadarOverlays } from './radar/RadarOverlays';

/** The map with its overlays, controls and callout. `bottomInset` is the safe area that it covers. */
export function RadarMap({ bottomInset }: { bottomInset: number }): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [mapSize, handleMapLayout] = useLayout();
  const [freeArea, handleFreeAreaLayout] = useLayout();
  const [idleCamera, setIdleCamera] = useState<MapCamera>();
  const cameraCommand = useCameraCommand(mapSize, freeArea);
  const camera = cameraCommand ?? idleCamera ?? (mapSize && freeArea && getIslandCamera(mapSize, freeArea));
  const weatherMarkers = useWeatherMarkers();
  const bookmarkMarkers = useBookmarkMarkers();
  const markers = [...bookmarkMarkers, ...weatherMarkers];

  function handlePress(coordinate: Coordinate, featureIds: string[]): void {
    const pressedMarkers = markers.filter(({ id }) => featureIds.includes(id));
    // The native map reports the features of one overlay only, so it omits a pin beside a weather marker.
    const candidateMarkers = pressedMarkers.length > 0 ? [...pressedMarkers, ...bookmarkMarkers] : [];
    const marker = findNearestItem(candidateMarkers, coordinate);
    dispatch(selectionChanged(marker ? { type: 'marker', markerId: marker.id } : null));
  }

  function handleLongPress(coordinate: Coordinate): void {
    haptics.playEffect('impact');
    const canSave = dispatch(checkNewBookmark(coordinate));
    dispatch(selectionChanged(canSave ? { type: 'coordinate', coordinate } : null));
  }

  return (
    <Column testID="radar-map" $grow onLayout={handleMapLayout}>
      {camera && (
        <Basemap
          initialCamera={camera}
          cameraCommand={cameraCommand}
          onPress={handlePress}
          onLongPress={handleLongPress}
          onGestureStart={() => dispatch(releaseCamera())}
          onCameraIdle={setIdleCamera}
        >
          <RadarCoverageOverlay />
          <RadarOverlays />
          <WeatherMarkerOverlay markers={weatherMarkers} />
          <UserMarkerOverlay bookmarkMarkers={bookmarkMarkers} />
        </Basemap>
      )}
      {mapSize && (
        <MapControls
          weatherMarkers={weatherMarkers}
          mapHeight={mapSize.height}
          bottomInset={bottomInset}
          onFreeAreaLayout={handleFreeAreaLayout}
        />
      )}
      {mapSize && camera && <SelectionCallout markers={markers} camera={camera} mapSize={mapSize} />}
    </Column>
  );
}
