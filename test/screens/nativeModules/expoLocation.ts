import type { Coordinate } from '../../../core/geography/coordinate';
import { phone } from '../support/phone';

const createResponse = (status: string) => ({ status, granted: status === 'granted' });
const createFix = ({ lat, lon }: Coordinate) => ({ coords: { latitude: lat, longitude: lon } });

export const Accuracy = { Balanced: 3 };
export const hasServicesEnabledAsync = async () => phone.areLocationServicesOn;
export const getForegroundPermissionsAsync = async () =>
  createResponse(await phone.locationPermission.getPermission());
export const requestForegroundPermissionsAsync = async () =>
  createResponse(await phone.locationPermission.requestPermission());
export const getCurrentPositionAsync = async () => createFix(phone.position);
export const watchPositionAsync = async (_options, onFix) => ({
  remove: phone.addListener('position', (position) => onFix(createFix(position))),
});
