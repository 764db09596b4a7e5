import { Camera, GeoJSONSource, ImageSource, Map as MapLibreMap } from '@maplibre/maplibre-react-native';
import { screen } from '@testing-library/react-native';
import type { Coordinate } from '../../../core/geography/coordinate';
import { turboModules } from '../nativeModules/turboModules';
import { changePhone } from './launchApp';

export function getMapProps() {
  return screen.UNSAFE_getAllByType(MapLibreMap.type).at(-1).props;
}

function emitMapEvent(handlerName: string, nativeEvent: object | null) {
  return changePhone(() => getMapProps()[handlerName]({ nativeEvent }));
}

export function longPressMap({ lat, lon }: Coordinate) {
  return emitMapEvent('onLongPress', { lngLat: [lon, lat] });
}

export function pressFeature(feature, lngLat = feature.geometry.coordinates) {
  return emitMapEvent('onPress', { lngLat, features: [feature] });
}

export function pressMap({ lat, lon }: Coordinate) {
  return emitMapEvent('onPress', { lngLat: [lon, lat] });
}

/** Moves the camera with a finger that stays on the map. */
export function dragMapTo({ lat, lon }: Coordinate, zoom = 12) {
  return emitMapEvent('onRegionIsChanging', { userInteraction: true, center: [lon, lat], zoom });
}

export async function panMapTo({ lat, lon }: Coordinate) {
  await dragMapTo({ lat, lon });
  await emitMapEvent('onRegionDidChange', { userInteraction: true, center: [lon, lat], zoom: 12 });
}

/** Ends a camera move that the app requested. */
export function finishCameraMove({ lat, lon }: Coordinate) {
  return emitMapEvent('onRegionDidChange', { userInteraction: false, center: [lon, lat], zoom: 12 });
}

export function finishLoadingMap() {
  return emitMapEvent('onDidFinishLoadingStyle', null);
}

export function getInitialCamera() {
  return screen.UNSAFE_getAllByType(Camera.type).at(-1).props.initialViewState;
}

/** Returns the last stop that reached the native camera. */
export function getLastCameraStop() {
  return turboModules.MLRNCameraModule.setStop.mock.lastCall?.[1];
}

export function listFeatures(sourceId: string) {
  return screen.UNSAFE_getAllByType(GeoJSONSource.type).find(({ props }) => props.id === sourceId).props.data
    .features;
}

/** Returns the radar frames and shadows that are not transparent. */
export function listVisibleRasters() {
  return screen
    .UNSAFE_queryAllByType(ImageSource.type)
    .map(({ props }) => ({ url: props.url, corners: props.coordinates, paint: props.children.props.paint }))
    .filter(({ paint }) => paint['raster-opacity'] > 0);
}
