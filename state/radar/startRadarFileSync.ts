import { isAnyOf } from '@reduxjs/toolkit';
import { REQUEST_TIMEOUT_MS } from '../api/api';
import { applyTimeout } from '../async/applyTimeout';
import { createSerialTask } from '../async/createSerialTask';
import { appLaunched } from '../device/deviceSlice';
import type { StoreContext } from '../types';
import { refreshRequested, selectWeather } from '../weather/weatherSlice';
import {
  getRadarFileName,
  radarFileSaved,
  radarFilesListed,
  radarSyncFinished,
  radarSyncStarted,
} from './radarFilesSlice';

/** Keeps exactly the cached frames' images on disk. A missing image is tried again at the next refresh. */
export function startRadarFileSync({ services, dispatch, getState, startListening }: StoreContext): void {
  const { radarFiles } = services;

  async function downloadImage(imageUri: string): Promise<void> {
    const response = await services.fetch(services.apiUrl + imageUri);
    if (!response.ok) {
      throw new Error(`GET ${imageUri} returned status ${response.status}`);
    }
    await radarFiles.writeFile(getRadarFileName(imageUri), new Uint8Array(await response.arrayBuffer()));
    dispatch(radarFileSaved(getRadarFileName(imageUri)));
  }

  async function syncFiles(): Promise<void> {
    dispatch(radarSyncStarted());
    const frames = selectWeather(getState()).radar?.data ?? [];
    // Newest first. Frames with the same pixels, such as dry ones, share an image.
    const imageUris = [...new Set(frames.map(({ imageUri }) => imageUri))].reverse();
    const requiredFileNames = imageUris.map(getRadarFileName);
    const storedFileNames = await radarFiles.listFileNames().catch((): string[] => []);
    dispatch(radarFilesListed(storedFileNames.filter((fileName) => requiredFileNames.includes(fileName))));

    // Deleting first frees space on a full disk.
    const obsoleteFileNames = storedFileNames.filter((fileName) => !requiredFileNames.includes(fileName));
    await Promise.allSettled(obsoleteFileNames.map((fileName) => radarFiles.deleteFile(fileName)));

    const missingUris = imageUris.filter((imageUri) => !storedFileNames.includes(getRadarFileName(imageUri)));
    await Promise.allSettled(
      missingUris.map((imageUri) => applyTimeout(downloadImage(imageUri), REQUEST_TIMEOUT_MS)),
    );
    dispatch(radarSyncFinished());
  }

  const isSyncTrigger = isAnyOf(appLaunched, refreshRequested);
  startListening({
    predicate: (action, state, previousState) =>
      isSyncTrigger(action) || selectWeather(state).radar !== selectWeather(previousState).radar,
    effect: createSerialTask(syncFiles),
  });
}
