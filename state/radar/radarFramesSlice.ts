import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RadarFrame } from '../../core/weather/schemas';
import type { RootState } from '../rootReducer';

/** The newest frame list that has an image on disk. A list whose downloads all fail does not replace it. */
export const radarFramesSlice = createSlice({
  name: 'radarFrames',
  initialState: (): RadarFrame[] => [],
  reducers: {
    radarFramesAccepted: (_frames, action: PayloadAction<RadarFrame[]>) => action.payload,
  },
});

export const { radarFramesAccepted } = radarFramesSlice.actions;

export const selectAcceptedRadarFrames = (state: RootState): RadarFrame[] => state.cache.radarFrames;
