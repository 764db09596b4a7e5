import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../core/settings/settings';
import type { RootState } from '../rootReducer';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, action: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.userData.settings;
