import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertPreferences } from '../../core/alerts/pushGateway';
import { getQuietHours } from '../../core/settings/settings';
import { rainStatesReceived, selectBookmarks } from '../bookmarks/bookmarksSlice';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/settingsSlice';

/**
 * - `blocked`: notification permission is denied, or there is no push token.
 * - `unreachable`: the server did not answer.
 * - `refused`: the server answered with an error.
 */
export type SyncStatus = 'pending' | 'synced' | 'blocked' | 'unreachable' | 'refused';

interface AlertsState {
  syncStatus: SyncStatus;
  /** When the server last reported the bookmarks' rain states during this launch. */
  rainStatesReceivedAtMs: number | null;
}

const initialState: AlertsState = { syncStatus: 'pending', rainStatesReceivedAtMs: null };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    syncRetried(state) {
      state.syncStatus = 'pending';
    },
    syncFinished(state, action: PayloadAction<SyncStatus>) {
      state.syncStatus = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(rainStatesReceived, (state, action) => {
      state.rainStatesReceivedAtMs = action.payload.receivedAtMs;
    });
  },
});

export const { syncRetried, syncFinished } = alertsSlice.actions;

export const selectSyncStatus = (state: RootState): SyncStatus => state.alerts.syncStatus;
export const selectRainStatesReceivedAtMs = (state: RootState): number | null =>
  state.alerts.rainStatesReceivedAtMs;

/** Selects all that the server is told. A bookmark without its rain alert never leaves the phone. */
export const selectAlertPreferences = createSelector(
  [selectBookmarks, selectSettings],
  (bookmarks, settings): AlertPreferences => ({
    bookmarks: bookmarks
      .filter(({ rainAlert }) => rainAlert)
      .map(({ id, name, lat, lon }) => ({ id, name, lat, lon })),
    psiAlert: settings.psiAlert,
    hotspotAlert: settings.hotspotAlert,
    quiet: getQuietHours(settings),
  }),
);

/** Selects a string that changes only when the preferences' content does. */
export const selectAlertPreferencesKey = createSelector([selectAlertPreferences], (preferences) =>
  JSON.stringify(preferences),
);

export function selectEnabledAlertCount(state: RootState): number {
  const { bookmarks, psiAlert, hotspotAlert } = selectAlertPreferences(state);
  return bookmarks.length + Number(psiAlert) + Number(hotspotAlert);
}
