import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SubscriptionStatus } from '../../core/alerts/subscription';
import { type Bookmark, MAX_BOOKMARK_COUNT } from '../../core/bookmarks/bookmark';
import type { RootState } from '../rootReducer';

function findBookmark(bookmarks: Bookmark[], bookmarkId: string): Bookmark | undefined {
  return bookmarks.find(({ id }) => id === bookmarkId);
}

export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState: (): Bookmark[] => [],
  reducers: {
    bookmarkInserted(bookmarks, { payload }: PayloadAction<{ bookmark: Bookmark; index: number }>) {
      if (
        bookmarks.length < MAX_BOOKMARK_COUNT &&
        findBookmark(bookmarks, payload.bookmark.id) === undefined
      ) {
        bookmarks.splice(payload.index, 0, payload.bookmark);
      }
    },
    bookmarkRemoved: (bookmarks, action: PayloadAction<string>) =>
      bookmarks.filter(({ id }) => id !== action.payload),
    bookmarkRenamed(bookmarks, { payload }: PayloadAction<Pick<Bookmark, 'id' | 'name'>>) {
      const bookmark = findBookmark(bookmarks, payload.id);
      if (bookmark !== undefined) {
        bookmark.name = payload.name;
      }
    },
    rainAlertChanged(bookmarks, { payload }: PayloadAction<Pick<Bookmark, 'id' | 'rainAlert'>>) {
      const bookmark = findBookmark(bookmarks, payload.id);
      if (bookmark !== undefined) {
        bookmark.rainAlert = payload.rainAlert;
        bookmark.lastRainState = 'unknown';
      }
    },
    rainStatesReceived(bookmarks, { payload }: PayloadAction<SubscriptionStatus & { receivedAtMs: number }>) {
      for (const bookmark of bookmarks) {
        bookmark.lastRainState =
          payload.bookmarks.find(({ id }) => id === bookmark.id)?.rainState ?? 'unknown';
      }
    },
  },
});

export const { bookmarkInserted, bookmarkRemoved, bookmarkRenamed, rainAlertChanged, rainStatesReceived } =
  bookmarksSlice.actions;

export const selectBookmarks = (state: RootState): Bookmark[] => state.userData.bookmarks;

export const selectBookmarkById = (state: RootState, bookmarkId: string): Bookmark | undefined =>
  findBookmark(selectBookmarks(state), bookmarkId);
