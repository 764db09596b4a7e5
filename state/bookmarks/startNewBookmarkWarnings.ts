import { isAnyOf } from '@reduxjs/toolkit';
import { syncFinished } from '../alerts/alertsSlice';
import { isSyncFailure, SAVE_FAILURE_MESSAGE, SYNC_FAILURE_MESSAGES } from '../alerts/failureMessages';
import { saveFailed, saveSucceeded } from '../device/deviceSlice';
import { showWarning } from '../toast/toastSlice';
import type { StoreContext } from '../types';
import { bookmarkInserted } from './bookmarksSlice';

/** Adding a bookmark can end on the map, which has no notices, so a toast reports a failed save or sync. */
export function startNewBookmarkWarnings({ dispatch, startListening }: StoreContext): void {
  startListening({
    actionCreator: bookmarkInserted,
    async effect(_action, { take }) {
      const [saveAction] = await take(isAnyOf(saveSucceeded, saveFailed));
      if (saveFailed.match(saveAction)) {
        dispatch(showWarning(SAVE_FAILURE_MESSAGE));
      }
    },
  });

  startListening({
    predicate: (action) => bookmarkInserted.match(action) && action.payload.bookmark.rainAlert,
    async effect(_action, { take }) {
      const [{ payload: syncStatus }] = await take(syncFinished.match);
      if (isSyncFailure(syncStatus)) {
        dispatch(showWarning(SYNC_FAILURE_MESSAGES[syncStatus]));
      }
    },
  });
}
