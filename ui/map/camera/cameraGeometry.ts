import type { Bounds, Coordinate } from '../../../core/geography/coordinate';
import type { CameraLimits, MapCamera } from '../../../platform/map';
import { getPointsPerDegree } from '../../../platform/mapScale';

// iOS and Android treat camera padding differently, so cameras are computed here as a centre and a zoom.

export const CAMERA_LIMITS: CameraLimits = { minZoom: 8, maxZoom: 14, maxBounds: [103.1, 0.4, 104.6, 2.3] };
export const NEIGHBORHOOD_ZOOM = 12;

/** The land from Tuas to Pulau Tekong, and from Pulau Semakau to Sembawang, with a margin for markers. */
const ISLAND_BOUNDS: Bounds = [1.168, 103.59, 1.478, 104.1];

export interface Size {
  width: number;
  height: number;
}

/** The horizontal band of the map that the controls leave free. */
export interface FreeArea {
  y: number;
  height: number;
}

/** Returns the camera that puts `coordinate` in the middle of `freeArea`. */
export function getCenteredCamera(
  coordinate: Coordinate,
  zoom: number,
  mapSize: Size,
  freeArea: FreeArea,
): MapCamera {
  const offsetY = freeArea.y + freeArea.height / 2 - mapSize.height / 2;
  return { center: { lat: coordinate.lat + offsetY / getPointsPerDegree(zoom), lon: coordinate.lon }, zoom };
}

/** Returns the camera that fits the island into `freeArea`. */
export function getIslandCamera(mapSize: Size, freeArea: FreeArea): MapCamera {
  const [south, west, north, east] = ISLAND_BOUNDS;
  const pointsPerDegree = Math.min(mapSize.width / (east - west), freeArea.height / (north - south));
  const zoom = Math.max(CAMERA_LIMITS.minZoom, Math.log2(pointsPerDegree / getPointsPerDegree(0)));
  return getCenteredCamera({ lat: (south + north) / 2, lon: (west + east) / 2 }, zoom, mapSize, freeArea);
}

/** Returns the position of `coordinate` in points from the map's top left corner. */
export function projectCoordinate(
  coordinate: Coordinate,
  camera: MapCamera,
  mapSize: Size,
): { x: number; y: number } {
  const pointsPerDegree = getPointsPerDegree(camera.zoom);
  return {
    x: mapSize.width / 2 + (coordinate.lon - camera.center.lon) * pointsPerDegree,
    y: mapSize.height / 2 - (coordinate.lat - camera.center.lat) * pointsPerDegree,
  };
}
