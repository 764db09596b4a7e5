import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection, LineString, Point } from 'geojson';
import type { ComponentType, ReactNode } from 'react';
import type { Coordinate } from '../core/geography/coordinate';
import type { LonLat } from './lonLat';

export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

export interface CameraCommand extends MapCamera {
  durationMs: number;
}

export interface CameraLimits {
  minZoom: number;
  maxZoom: number;
  maxBounds: [west: number, south: number, east: number, north: number];
}

export interface MapViewProps {
  /** A new style reloads the whole map, so it changes only with the theme. */
  mapStyle: StyleSpecification;
  /** Bundled images, by the name that `icon-image` uses. */
  images: Record<string, number>;
  /** Read once, at mount. */
  initialCamera: MapCamera;
  /** Each new object moves the camera once. */
  cameraCommand: CameraCommand | null;
  cameraLimits: CameraLimits;
  /** `featureIds` are those of the pressable features under the finger. */
  onPress?: (coordinate: Coordinate, featureIds: string[]) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  /** The user began to pan or zoom. */
  onGestureStart?: () => void;
  /** Called for each frame of a move. */
  onCameraMove?: (camera: MapCamera) => void;
  onCameraIdle: (camera: MapCamera) => void;
  children?: ReactNode;
}

export interface RasterOverlayProps {
  /** Names both the source and its layer. It cannot change. */
  id: string;
  imageUri: string;
  corners: [topLeft: LonLat, topRight: LonLat, bottomRight: LonLat, bottomLeft: LonLat];
  paint: RasterLayerSpecification['paint'];
  beforeId: string;
}

export type FeatureLayer = (
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>
) & { beforeId?: string };

export interface FeatureOverlayProps {
  /** Names the source. It cannot change. */
  id: string;
  /** A press reports the `id` property of each feature that it hits. */
  features: FeatureCollection<Point | LineString, { id: string }>;
  layers: FeatureLayer[];
}

export interface BasemapUrls {
  tilesUrl: string;
  glyphsUrl: string;
}

/** Renders style-spec data. What is drawn, and where the camera goes, is decided in ui/map. */
export interface MapService {
  loadBasemap(): Promise<BasemapUrls>;
  MapView: ComponentType<MapViewProps>;
  RasterOverlay: ComponentType<RasterOverlayProps>;
  FeatureOverlay: ComponentType<FeatureOverlayProps>;
}
