import { selectBookmarkById } from '../bookmarks/bookmarksSlice';
import { updatePosition } from '../location/locationThunks';
import { settingsChanged } from '../settings/settingsSlice';
import { showWarning } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { bookmarkFocused, cameraTargetChanged, selectionChanged, selectIsFollowingGps } from './mapSlice';

export function fitIsland(): AppThunk {
  return (dispatch) => {
    dispatch(cameraTargetChanged({ type: 'island' }));
    dispatch(settingsChanged({ followGps: false }));
  };
}

/** Leaves the camera where it is, and turns GPS follow off. */
export function releaseCamera(): AppThunk {
  return (dispatch) => {
    dispatch(cameraTargetChanged({ type: 'manual' }));
    dispatch(settingsChanged({ followGps: false }));
  };
}

export function focusBookmark(bookmarkId: string): AppThunk {
  return (dispatch, getState) => {
    const bookmark = selectBookmarkById(getState(), bookmarkId);
    if (bookmark === undefined) {
      dispatch(showWarning('That place is no longer saved'));
      return;
    }
    dispatch(bookmarkFocused(bookmark));
    dispatch(settingsChanged({ followGps: false }));
  };
}

/** Ends GPS follow, and says why, unless there is a fix in Singapore. */
export function verifyGpsFollow(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const result = await dispatch(updatePosition({ shouldPrompt: false }));
    if (result.position === null && selectIsFollowingGps(getState())) {
      dispatch(fitIsland());
      dispatch(showWarning(`${result.failureMessage} — showing all of Singapore`));
    }
  };
}

export function startGpsFollow(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { location }) => {
    // The map verifies the permission as soon as follow is on, so the prompt is answered first.
    await Promise.allSettled([location.requestPermission()]);
    dispatch(selectionChanged(null));
    dispatch(settingsChanged({ followGps: true }));
  };
}
