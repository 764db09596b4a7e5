import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';

interface RadarFilesState {
  /** The radar images on disk. Only names are held, because the directory moves between launches. */
  fileNames: string[];
  isSyncing: boolean;
}

const initialState: RadarFilesState = { fileNames: [], isSyncing: false };

export const radarFilesSlice = createSlice({
  name: 'radarFiles',
  initialState,
  reducers: {
    radarSyncStarted: (state) => ({ ...state, isSyncing: true }),
    radarSyncFinished: (state) => ({ ...state, isSyncing: false }),
    radarFilesListed: (state, action: PayloadAction<string[]>) => ({ ...state, fileNames: action.payload }),
  },
});

export const { radarSyncStarted, radarSyncFinished, radarFilesListed } = radarFilesSlice.actions;

export const selectIsSyncingRadarFiles = (state: RootState): boolean => state.radarFiles.isSyncing;

export function getRadarFileName(imageUri: string): string {
  return imageUri.slice(imageUri.lastIndexOf('/') + 1);
}
