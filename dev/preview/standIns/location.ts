import type { LocationService } from '../../../platform/location';
import { addPreviewDeviceListener, getPreviewDevice } from '../previewDevice';
import { createPermissionMethods } from './permissions';

export const location: LocationService = {
  ...createPermissionMethods('isLocationBlocked', 'wasLocationRequested'),
  getPosition: async () => getPreviewDevice().position,
  watchPosition: (onPosition) => addPreviewDeviceListener(() => onPosition(getPreviewDevice().position)),
};
