import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { CameraCommand } from '../../../platform/map';
import { useAppSelector } from '../../../state/hooks';
import { selectCameraTarget } from '../../../state/map/mapSlice';
import { type FreeArea, getCenteredCamera, getIslandCamera, type Size } from './cameraGeometry';

/** Wide enough to show rain that is about 20 minutes away. */
const LOCAL_RADAR_ZOOM = 10.8;
const CAMERA_MOVE_DURATION_MS = 450;

/** Returns where the main map's camera should be, or null while the user controls it or before layout. */
export function useCameraCommand(
  mapSize: Size | undefined,
  freeArea: FreeArea | undefined,
): CameraCommand | null {
  const target = useAppSelector(selectCameraTarget);
  const durationMs = useReducedMotion() ? 0 : CAMERA_MOVE_DURATION_MS;

  return useMemo(() => {
    if (mapSize === undefined || freeArea === undefined || target.type === 'manual') {
      return null;
    }
    const camera =
      target.type === 'island'
        ? getIslandCamera(mapSize, freeArea)
        : getCenteredCamera(target.coordinate, LOCAL_RADAR_ZOOM, mapSize, freeArea);
    return { ...camera, durationMs };
  }, [mapSize, freeArea, target, durationMs]);
}
