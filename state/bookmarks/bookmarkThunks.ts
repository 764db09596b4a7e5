import {
  type Bookmark,
  BOOKMARK_LIMIT_MESSAGE,
  bookmarkSchema,
  MAX_BOOKMARK_COUNT,
} from '../../core/bookmarks/bookmark';
import type { Coordinate } from '../../core/geography/coordinate';
import { isInSingapore, OUTSIDE_SINGAPORE_MESSAGE } from '../../core/geography/singapore';
import { formatTimestamp } from '../../core/time/singaporeTime';
import { showWarning, toastShown } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { bookmarkInserted, bookmarkRemoved, selectBookmarks } from './bookmarksSlice';

/** Returns whether there is room for another bookmark, and tells the user when there is not. */
export function checkBookmarkLimit(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isBelowLimit = selectBookmarks(getState()).length < MAX_BOOKMARK_COUNT;
    if (!isBelowLimit) {
      dispatch(showWarning(BOOKMARK_LIMIT_MESSAGE));
    }
    return isBelowLimit;
  };
}

/** Returns whether a bookmark can be added at `coordinate`, and tells the user when it cannot. */
export function checkNewBookmark(coordinate: Coordinate): AppThunk<boolean> {
  return (dispatch) => {
    if (!isInSingapore(coordinate)) {
      dispatch(showWarning(OUTSIDE_SINGAPORE_MESSAGE));
      return false;
    }
    return dispatch(checkBookmarkLimit());
  };
}

/** Returns whether the bookmark was added. */
export function addBookmark(draft: Pick<Bookmark, 'name' | 'lat' | 'lon' | 'rainAlert'>): AppThunk<boolean> {
  return (dispatch, getState, { random, clock }) => {
    if (!dispatch(checkNewBookmark(draft))) {
      return false;
    }
    const bookmark = bookmarkSchema.parse({
      ...draft,
      id: random.createUuid(),
      createdAt: formatTimestamp(clock.getNowMs()),
      lastRainState: 'unknown',
    });
    dispatch(bookmarkInserted({ bookmark, index: selectBookmarks(getState()).length }));
    dispatch(toastShown({ message: `Saved ${bookmark.name}`, tone: 'success' }));
    return true;
  };
}

export function deleteBookmark(bookmark: Bookmark): AppThunk {
  return (dispatch, getState) => {
    const index = selectBookmarks(getState()).findIndex(({ id }) => id === bookmark.id);
    if (index === -1) {
      return;
    }
    dispatch(bookmarkRemoved(bookmark.id));
    dispatch(
      toastShown({
        message: `Deleted ${bookmark.name}`,
        tone: 'success',
        undoAction: bookmarkInserted({ bookmark, index }),
      }),
    );
  };
}
