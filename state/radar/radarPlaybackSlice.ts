import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appBackgrounded } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { selectRadarFrames, type StoredRadarFrame } from './radarSlots';

interface RadarPlaybackState {
  isAnimating: boolean;
  /** Null follows the newest frame. */
  frameTimeMs: number | null;
}

const initialState: RadarPlaybackState = { isAnimating: false, frameTimeMs: null };

export const radarPlaybackSlice = createSlice({
  name: 'radarPlayback',
  initialState,
  reducers: {
    animationStarted: (state) => ({ ...state, isAnimating: true }),
    animationStopped: () => initialState,
    frameAdvanced: (state, action: PayloadAction<number | null>) => ({
      ...state,
      frameTimeMs: action.payload,
    }),
    frameScrubbed: (_state, action: PayloadAction<number | null>) => ({
      isAnimating: false,
      frameTimeMs: action.payload,
    }),
  },
  extraReducers(builder) {
    // A user who returns to the app expects the newest frame.
    builder.addCase(appBackgrounded, (state) => ({ ...state, frameTimeMs: null }));
  },
});

export const { animationStarted, animationStopped, frameScrubbed } = radarPlaybackSlice.actions;

export const selectIsAnimating = (state: RootState): boolean => state.radarPlayback.isAnimating;

export function selectDisplayedFrame(state: RootState): StoredRadarFrame | undefined {
  const frames = selectRadarFrames(state);
  return frames.find(({ timeMs }) => timeMs === state.radarPlayback.frameTimeMs) ?? frames.at(-1);
}

/** Shows the next frame, or the oldest one after the newest. */
export function advanceFrame(): AppThunk {
  return (dispatch, getState) => {
    const frames = selectRadarFrames(getState());
    const displayedFrame = selectDisplayedFrame(getState());
    const nextIndex = (frames.findIndex((frame) => frame === displayedFrame) + 1) % frames.length;
    dispatch(radarPlaybackSlice.actions.frameAdvanced(frames[nextIndex]?.timeMs ?? null));
  };
}
