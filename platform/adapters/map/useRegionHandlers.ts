import type { MapProps, ViewStateChangeEvent } from '@maplibre/maplibre-react-native';
import { useRef } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import { convertToCoordinate } from '../../lonLat';
import type { MapCamera, MapViewProps } from '../../map';
import { getPointsPerDegree } from '../../mapScale';

/** Android's touch slop. */
const PAN_THRESHOLD_POINTS = 8;
const ZOOM_THRESHOLD = 0.02;

type RegionEvent = NativeSyntheticEvent<ViewStateChangeEvent>;
type RegionHandlers = Pick<MapProps, 'onRegionWillChange' | 'onRegionIsChanging' | 'onRegionDidChange'>;

function getCamera({ nativeEvent }: RegionEvent): MapCamera {
  return { center: convertToCoordinate(nativeEvent.center), zoom: nativeEvent.zoom };
}

function exceedsGestureThreshold(from: MapCamera, to: MapCamera): boolean {
  const distanceDegrees = Math.hypot(to.center.lat - from.center.lat, to.center.lon - from.center.lon);
  return (
    distanceDegrees * getPointsPerDegree(to.zoom) > PAN_THRESHOLD_POINTS ||
    Math.abs(to.zoom - from.zoom) > ZOOM_THRESHOLD
  );
}

/**
 * Derives the gesture and camera callbacks from the native region events. Android reports a tap or a
 * long press as a pan (maplibre-native #2792), so a gesture counts only once it has moved the camera.
 */
export function useRegionHandlers({
  initialCamera,
  onGestureStart,
  onCameraMove,
  onCameraIdle,
}: MapViewProps): RegionHandlers {
  // Null from `onGestureStart` until the camera is idle again.
  const referenceCameraRef = useRef<MapCamera | null>(initialCamera);

  function detectGesture(event: RegionEvent): void {
    const referenceCamera = referenceCameraRef.current;
    if (!event.nativeEvent.userInteraction || referenceCamera === null) {
      return;
    }
    if (exceedsGestureThreshold(referenceCamera, getCamera(event))) {
      referenceCameraRef.current = null;
      onGestureStart?.();
    }
  }

  function handleRegionIsChanging(event: RegionEvent): void {
    detectGesture(event);
    onCameraMove?.(getCamera(event));
  }

  function handleRegionDidChange(event: RegionEvent): void {
    detectGesture(event);
    // A move under the threshold keeps the reference, so that such moves accumulate.
    if (!event.nativeEvent.userInteraction || referenceCameraRef.current === null) {
      referenceCameraRef.current = getCamera(event);
    }
    onCameraIdle(getCamera(event));
  }

  return {
    onRegionWillChange: detectGesture,
    onRegionIsChanging: handleRegionIsChanging,
    onRegionDidChange: handleRegionDidChange,
  };
}
