import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Coordinate } from '../../core/geography/coordinate';
import { isInSingapore } from '../../core/geography/singapore';
import { getCurrentLocation, ISLAND_LOCATION, type NamedLocation } from '../../core/location/currentLocation';
import { selectBookmarks } from '../bookmarks/bookmarksSlice';
import type { RootState } from '../rootReducer';

/** The last GPS fix. It is null without permission, and while the phone is outside Singapore. */
export const gpsPositionSlice = createSlice({
  name: 'gpsPosition',
  initialState: (): Coordinate | null => null,
  reducers: {
    positionReceived: (_position, { payload }: PayloadAction<Coordinate>) =>
      isInSingapore(payload) ? payload : null,
    positionCleared: () => null,
  },
});

/** The location chip that Weather Today and Forecast share. Null stands for the current location. */
export const selectedLocationSlice = createSlice({
  name: 'selectedLocationId',
  initialState: (): string | null => null,
  reducers: {
    locationSelected: (_locationId, action: PayloadAction<string | null>) => action.payload,
  },
});

export const { positionReceived, positionCleared } = gpsPositionSlice.actions;
export const { locationSelected } = selectedLocationSlice.actions;

export const selectGpsPosition = (state: RootState): Coordinate | null => state.cache.gpsPosition;

export const selectCurrentLocation = createSelector([selectGpsPosition, selectBookmarks], getCurrentLocation);

/** Selects the locations that can be chosen besides the GPS position. */
export const selectFixedLocations = createSelector([selectBookmarks], (bookmarks): NamedLocation[] =>
  bookmarks.length > 0 ? [...bookmarks] : [ISLAND_LOCATION],
);

export const selectSelectedLocation = (state: RootState): NamedLocation =>
  selectFixedLocations(state).find(({ id }) => id === state.selectedLocationId) ??
  selectCurrentLocation(state);
