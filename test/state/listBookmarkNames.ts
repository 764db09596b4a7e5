import { selectBookmarks } from '../../state/bookmarks/bookmarksSlice';
import type { AppStore } from '../../state/createAppStore';

export function listBookmarkNames(store: AppStore) {
  return selectBookmarks(store.getState()).map(({ name }) => name);
}
