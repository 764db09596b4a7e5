import { createAction, createSlice } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';

export const appLaunched = createAction('device/appLaunched');

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isConnected: true, isInForeground: true, hasSaveFailed: false },
  reducers: {
    appForegrounded: (state) => ({ ...state, isInForeground: true }),
    appBackgrounded: (state) => ({ ...state, isInForeground: false }),
    connectionRestored: (state) => ({ ...state, isConnected: true }),
    connectionLost: (state) => ({ ...state, isConnected: false }),
    saveSucceeded: (state) => ({ ...state, hasSaveFailed: false }),
    saveFailed: (state) => ({ ...state, hasSaveFailed: true }),
  },
});

export const {
  appForegrounded,
  appBackgrounded,
  connectionRestored,
  connectionLost,
  saveSucceeded,
  saveFailed,
} = deviceSlice.actions;

export const selectIsConnected = (state: RootState): boolean => state.device.isConnected;
export const selectIsInForeground = (state: RootState): boolean => state.device.isInForeground;
export const selectHasSaveFailed = (state: RootState): boolean => state.device.hasSaveFailed;
