import type { Coordinate } from '../core/geography/coordinate';
import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './unsubscribe';

/** Both permission methods report `denied` while the phone's location services are off. */
export interface LocationService {
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** It may never settle while there is no signal. */
  getPosition(): Promise<Coordinate>;
  /** Reports each move. `onError` means that no further fix will come. */
  watchPosition(onPosition: (position: Coordinate) => void, onError: (error: unknown) => void): Unsubscribe;
}
