import { type Bounds, translateCoordinate } from '../../../core/geography/coordinate';
import { getFreshness } from '../../../core/weather/dataAge';
import type { MotionVector } from '../../../core/weather/schemas';
import { convertToLonLat, type LonLat } from '../../../platform/lonLat';
import type { RasterOverlayProps } from '../../../platform/map';
import type { StoredRadarFrame } from '../../../state/radar/radarSlots';
import { ANCHOR_IDS } from '../basemap/createMapStyle';

const FRAME_OPACITY = 0.85;
const SHADOW_OPACITY = 0.4;
const METERS_PER_KM = 1000;

interface RadarScene {
  frames: StoredRadarFrame[];
  displayedFrame: StoredRadarFrame | undefined;
  isShadowVisible: boolean;
  nowMs: number;
  getFileUri: (fileName: string) => string;
}

export function getCorners(
  [south, west, north, east]: Bounds,
  { dx, dy }: MotionVector = { dx: 0, dy: 0 },
): RasterOverlayProps['corners'] {
  const offset = { eastKm: dx / METERS_PER_KM, northKm: dy / METERS_PER_KM };
  const getCorner = (lat: number, lon: number): LonLat =>
    convertToLonLat(translateCoordinate({ lat, lon }, offset));
  return [getCorner(north, west), getCorner(north, east), getCorner(south, east), getCorner(south, west)];
}

/** Every frame stays mounted and only opacities change, so that an animation step loads nothing. */
export function createRadarOverlayProps({
  frames,
  displayedFrame,
  isShadowVisible,
  nowMs,
  getFileUri,
}: RadarScene): RasterOverlayProps[] {
  return frames.flatMap((frame) => {
    const freshness = getFreshness(frame.timeMs, nowMs);
    if (freshness === 'expired') {
      return [];
    }
    const createPaint = (opacity: number): RasterOverlayProps['paint'] => ({
      'raster-opacity': frame === displayedFrame ? opacity : 0,
      'raster-opacity-transition': { duration: 0, delay: 0 },
      'raster-fade-duration': 0,
      'raster-saturation': freshness === 'stale' ? -1 : 0,
    });
    const imageUri = getFileUri(frame.fileName);
    const frameOverlay = {
      id: `radar-${frame.timeMs}-${frame.fileName}`,
      imageUri,
      corners: getCorners(frame.bounds),
      paint: createPaint(FRAME_OPACITY),
      beforeId: ANCHOR_IDS.radar,
    };
    const shadowOverlay = {
      id: `shadow-${frame.timeMs}-${frame.fileName}`,
      imageUri,
      corners: getCorners(frame.bounds, frame.motionVector),
      paint: createPaint(SHADOW_OPACITY),
      beforeId: ANCHOR_IDS.radarShadow,
    };
    return isShadowVisible ? [frameOverlay, shadowOverlay] : [frameOverlay];
  });
}
