import type { PermissionStatus } from '../../../platform/permission';
import { getPreviewDevice, type PreviewDevice, updatePreviewDevice } from '../previewDevice';

type PermissionMethods = Record<'getPermission' | 'requestPermission', () => Promise<PermissionStatus>>;

/** The simulated user grants a permission when asked, unless it is blocked. */
export function createPermissionMethods(
  blockedKey: keyof PreviewDevice,
  requestedKey: keyof PreviewDevice,
): PermissionMethods {
  async function getPermission(): Promise<PermissionStatus> {
    const device = getPreviewDevice();
    if (device[blockedKey]) {
      return 'denied';
    }
    return device[requestedKey] ? 'granted' : 'undetermined';
  }

  return {
    getPermission,
    requestPermission() {
      if (!getPreviewDevice()[requestedKey]) {
        updatePreviewDevice({ [requestedKey]: true });
      }
      return getPermission();
    },
  };
}
