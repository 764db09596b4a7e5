import { selectBookmarkById } from '../bookmarks/bookmarksSlice';
import { settingsChanged } from '../settings/settingsSlice';
import { showWarning } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { bookmarkFocused, cameraTargetChanged } from './mapSlice';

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
