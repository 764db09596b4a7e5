import type { CaptureContext } from './captureScreen';

/** Lets the running app fill its cache, then opens `path` again without a connection `elapsedMs` later. */
export async function relaunchOffline(
  { app, backend }: CaptureContext,
  path: string,
  elapsedMs: number,
): Promise<void> {
  await app.waitForCache();
  await app.updateDevice({ isAirplaneModeOn: true });
  await backend.advanceClock(elapsedMs);
  await app.relaunch(path);
}
