import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getFreshness } from '../../core/weather/dataAge';
import { appBackgrounded } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import { showWarning } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { selectIsSyncingRadarFiles } from './radarFilesSlice';
import { selectRadarFrames, type StoredRadarFrame } from './radarSlots';

const MIN_ANIMATION_FRAME_COUNT = 2;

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
    animationStopped: () => initialState,
    animationAdvanced: (_state, action: PayloadAction<number | null>) => ({
      isAnimating: true,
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

export const { animationStopped, frameScrubbed } = radarPlaybackSlice.actions;
const { animationAdvanced } = radarPlaybackSlice.actions;

export const selectIsAnimating = (state: RootState): boolean => state.radarPlayback.isAnimating;

export function selectDisplayedFrame(state: RootState): StoredRadarFrame | undefined {
  const frames = selectRadarFrames(state);
  return frames.find(({ timeMs }) => timeMs === state.radarPlayback.frameTimeMs) ?? frames.at(-1);
}

/** Starts or continues the animation with the next frame. It waits for images that are downloading. */
export function advanceAnimation(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const frames = selectRadarFrames(getState()).filter(
      ({ timeMs }) => getFreshness(timeMs, clock.getNowMs()) !== 'expired',
    );
    const displayedIndex = frames.findIndex((frame) => frame === selectDisplayedFrame(getState()));
    const nextFrame = frames[(displayedIndex + 1) % frames.length];
    if (nextFrame !== undefined && frames.length >= MIN_ANIMATION_FRAME_COUNT) {
      dispatch(animationAdvanced(nextFrame.timeMs));
    } else if (selectIsSyncingRadarFiles(getState())) {
      dispatch(animationAdvanced(null));
    } else {
      dispatch(animationStopped());
      dispatch(showWarning('Radar animation unavailable'));
    }
  };
}
