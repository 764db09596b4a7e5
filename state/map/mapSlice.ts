import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Bookmark } from '../../core/bookmarks/bookmark';
import type { Coordinate } from '../../core/geography/coordinate';
import type { LayerKey } from '../../core/weather/schemas';
import { selectGpsPosition } from '../location/locationSlice';
import type { RootState } from '../rootReducer';
import { selectSettings, settingsChanged } from '../settings/settingsSlice';

/** What the camera shows while GPS follow is off. `manual` leaves it where the user put it. */
type CameraTarget = { type: 'island' } | { type: 'coordinate'; coordinate: Coordinate } | { type: 'manual' };

/** What the callout describes: a marker, or a long-pressed point. */
type MapSelection = { type: 'marker'; markerId: string } | { type: 'coordinate'; coordinate: Coordinate };

interface MapState {
  /** Null stands for the default layer of the settings. */
  selectedLayer: LayerKey | null;
  isNowcastVisible: boolean;
  isShadowVisible: boolean;
  isFullScreen: boolean;
  cameraTarget: CameraTarget;
  selection: MapSelection | null;
}

const initialState: MapState = {
  selectedLayer: null,
  isNowcastVisible: false,
  isShadowVisible: false,
  isFullScreen: false,
  cameraTarget: { type: 'island' },
  selection: null,
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    layerSelected(state, action: PayloadAction<LayerKey>) {
      state.selectedLayer = action.payload;
      state.isNowcastVisible = false;
      state.selection = null;
    },
    nowcastToggled(state) {
      state.isNowcastVisible = !state.isNowcastVisible;
      state.selection = null;
    },
    shadowToggled(state) {
      state.isShadowVisible = !state.isShadowVisible;
    },
    fullScreenEntered(state) {
      state.isFullScreen = true;
    },
    fullScreenExited(state) {
      state.isFullScreen = false;
    },
    selectionChanged(state, action: PayloadAction<MapSelection | null>) {
      state.selection = action.payload;
    },
    cameraTargetChanged(state, action: PayloadAction<CameraTarget>) {
      state.cameraTarget = action.payload;
      state.selection = null;
    },
    bookmarkFocused(state, { payload: { id, lat, lon } }: PayloadAction<Bookmark>) {
      state.cameraTarget = { type: 'coordinate', coordinate: { lat, lon } };
      state.selection = { type: 'marker', markerId: id };
    },
  },
  extraReducers(builder) {
    builder.addCase(settingsChanged, (state, action) => {
      if (action.payload.defaultLayer !== undefined) {
        state.selectedLayer = null;
      }
    });
  },
});

export const {
  layerSelected,
  nowcastToggled,
  shadowToggled,
  fullScreenEntered,
  fullScreenExited,
  selectionChanged,
  cameraTargetChanged,
  bookmarkFocused,
} = mapSlice.actions;

export const selectLayer = (state: RootState): LayerKey =>
  state.map.selectedLayer ?? selectSettings(state).defaultLayer;
export const selectIsNowcastVisible = (state: RootState): boolean => state.map.isNowcastVisible;
export const selectIsShadowVisible = (state: RootState): boolean => state.map.isShadowVisible;
export const selectIsFullScreen = (state: RootState): boolean => state.map.isFullScreen;
export const selectMapSelection = (state: RootState): MapSelection | null => state.map.selection;
export const selectIsFollowingGps = (state: RootState): boolean => selectSettings(state).followGps;

export const selectCameraTarget = createSelector(
  [
    (state: RootState) => state.map.cameraTarget,
    (state: RootState) => (selectIsFollowingGps(state) ? selectGpsPosition(state) : null),
  ],
  (cameraTarget, followedPosition): CameraTarget =>
    followedPosition === null ? cameraTarget : { type: 'coordinate', coordinate: followedPosition },
);
