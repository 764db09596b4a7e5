import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';

/** When the latest interstitial was requested. One that failed does not count towards the limit. */
export const interstitialSlice = createSlice({
  name: 'interstitial',
  initialState: (): number | null => null,
  reducers: {
    interstitialRequested: (_state, action: PayloadAction<number>) => action.payload,
    interstitialFailed: () => null,
  },
});

export const { interstitialRequested, interstitialFailed } = interstitialSlice.actions;

export const selectLastInterstitialAtMs = (state: RootState): number | null =>
  state.userData.lastInterstitialAtMs;
