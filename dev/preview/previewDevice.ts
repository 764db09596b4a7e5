import { z } from 'zod';
import { coordinateSchema } from '../../core/geography/coordinate';
import type { Unsubscribe } from '../../platform/unsubscribe';
import { testStoreStateSchema } from '../fakes/testStoreState';

export const PREVIEW_DEVICE_STORAGE_KEY = 'preview:device';
export const PREVIEW_DEVICE_EVENT = 'previewdevicechange';

/** The simulated phone's state. It is kept in localStorage, so a reload is a restart of the app alone. */
const previewDeviceSchema = z.object({
  /** Overrides the address of the dev server. */
  apiUrl: z.string().optional(),
  isAirplaneModeOn: z.boolean().default(false),
  isStorageFull: z.boolean().default(false),
  isLocationBlocked: z.boolean().default(false),
  wasLocationRequested: z.boolean().default(false),
  areNotificationsBlocked: z.boolean().default(false),
  wereNotificationsRequested: z.boolean().default(false),
  position: coordinateSchema.default({ lat: 1.2931, lon: 103.852 }),
  /** The deep link of the notification whose tap launches the app. */
  launchDeepLink: z.string().nullable().default(null),
  /** False launches the app as the production entry point does, without ads or a store. */
  hasAdGateways: z.boolean().default(true),
  ...testStoreStateSchema.shape,
});
export type PreviewDevice = z.infer<typeof previewDeviceSchema>;

export function getPreviewDevice(): PreviewDevice {
  return previewDeviceSchema.parse(JSON.parse(localStorage.getItem(PREVIEW_DEVICE_STORAGE_KEY) ?? '{}'));
}

export function updatePreviewDevice(changes: Partial<PreviewDevice>): void {
  localStorage.setItem(PREVIEW_DEVICE_STORAGE_KEY, JSON.stringify({ ...getPreviewDevice(), ...changes }));
  window.dispatchEvent(new Event(PREVIEW_DEVICE_EVENT));
}

export function addPreviewDeviceListener(listener: () => void): Unsubscribe {
  window.addEventListener(PREVIEW_DEVICE_EVENT, listener);
  return () => window.removeEventListener(PREVIEW_DEVICE_EVENT, listener);
}
