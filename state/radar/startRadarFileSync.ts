import { isAnyOf } from '@reduxjs/toolkit';
import type { RadarFrame } from '../../core/weather/schemas';
import { REQUEST_TIMEOUT_MS } from '../api/api';
import { applyTimeout } from '../async/applyTimeout';
import { createSerialTask } from '../async/createSerialTask';
import { appLaunched } from '../device/deviceSlice';
import type { StoreContext } from '../types';
import { refreshRequested, selectWeather } from '../weather/weatherSlice';
import { getRadarFileName, radarFilesListed, radarSyncFinished, radarSyncStarted } from './radarFilesSlice';
import { radarFramesAccepted, selectAcceptedRadarFrames } from './radarFramesSlice';

/** Downloads new radar images and deletes old ones. A missing image is tried again at the next refresh. */
export function startRadarFileSync({ services, dispatch, getState, startListening }: StoreContext): void {
  const { radarFiles } = services;

  function getLatestFrames(): RadarFrame[] {
    return selectWeather(getState()).radar?.data ?? [];
  }

  /** Tells the store what is on disk, and returns the file names. */
  async function publishStoredFiles(): Promise<string[]> {
    const fileNames = await radarFiles.listFileNames().catch((): string[] => []);
    dispatch(radarFilesListed(fileNames));
    if (getLatestFrames().some(({ imageUri }) => fileNames.includes(getRadarFileName(imageUri)))) {
      dispatch(radarFramesAccepted(getLatestFrames()));
    }
    return fileNames;
  }

  async function downloadImage(imageUri: string): Promise<void> {
    const response = await services.fetch(services.apiUrl + imageUri);
    if (!response.ok) {
      throw new Error(`GET ${imageUri} returned status ${response.status}`);
    }
    await radarFiles.writeFile(getRadarFileName(imageUri), new Uint8Array(await response.arrayBuffer()));
    await publishStoredFiles();
  }

  async function syncFiles(): Promise<void> {
    dispatch(radarSyncStarted());
    const storedFileNames = await publishStoredFiles();

    // Newest first. Frames with the same pixels, such as dry ones, share an image.
    const imageUris = [...new Set(getLatestFrames().map(({ imageUri }) => imageUri))].reverse();
    const missingUris = imageUris.filter((imageUri) => !storedFileNames.includes(getRadarFileName(imageUri)));
    await Promise.allSettled(
      missingUris.map((imageUri) => applyTimeout(downloadImage(imageUri), REQUEST_TIMEOUT_MS)),
    );

    const usedFileNames = selectAcceptedRadarFrames(getState()).map(({ imageUri }) =>
      getRadarFileName(imageUri),
    );
    const obsoleteFileNames = storedFileNames.filter((fileName) => !usedFileNames.includes(fileName));
    await Promise.allSettled(obsoleteFileNames.map((fileName) => radarFiles.deleteFile(fileName)));
    dispatch(radarSyncFinished());
  }

  const isSyncTrigger = isAnyOf(appLaunched, refreshRequested);
  startListening({
    predicate: (action, state, previousState) =>
      isSyncTrigger(action) || selectWeather(state).radar !== selectWeather(previousState).radar,
    effect: createSerialTask(syncFiles),
  });
}
