import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationOptions,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import type { Coordinate } from '../../core/geography/coordinate';
import type { LocationService } from '../location';
import type { PermissionStatus } from '../permission';

// By default Android opens a settings dialog at each fix, including those that no tap asked for.
const LOCATION_OPTIONS: LocationOptions = {
  accuracy: Accuracy.Balanced,
  distanceInterval: 50,
  mayShowUserSettingsDialog: false,
};

function getCoordinate({ coords }: LocationObject): Coordinate {
  return { lat: coords.latitude, lon: coords.longitude };
}

async function getEffectiveStatus({
  status,
  granted,
}: LocationPermissionResponse): Promise<PermissionStatus> {
  return granted && !(await hasServicesEnabledAsync()) ? 'denied' : status;
}

export const location: LocationService = {
  getPermission: async () => getEffectiveStatus(await getForegroundPermissionsAsync()),
  async requestPermission() {
    // Asking again after an approximate grant would make Android offer an upgrade to precise location.
    const currentPermission = await getForegroundPermissionsAsync();
    return getEffectiveStatus(
      currentPermission.granted ? currentPermission : await requestForegroundPermissionsAsync(),
    );
  },
  getPosition: async () => getCoordinate(await getCurrentPositionAsync(LOCATION_OPTIONS)),
  watchPosition(onPosition, onError) {
    const subscriptionPromise = watchPositionAsync(
      LOCATION_OPTIONS,
      (fix) => onPosition(getCoordinate(fix)),
      onError,
    ).catch(onError);
    return () => void subscriptionPromise.then((subscription) => subscription?.remove());
  },
};
