import { expect, test } from 'vitest';
import { SINGAPORE_CENTER } from '../../../core/geography/singapore';
import { selectBookmarks } from '../../../state/bookmarks/bookmarksSlice';
import { addBookmark, deleteBookmark } from '../../../state/bookmarks/bookmarkThunks';
import { selectToast } from '../../../state/toast/toastSlice';
import { JOHOR_BAHRU } from '../../factories/coordinates';
import { createPhone, launchStore } from '../launchStore';
import { listBookmarkNames } from '../listBookmarkNames';

const DRAFT = { ...SINGAPORE_CENTER, name: 'Gym', rainAlert: false };

test.each([
  [19, 20],
  [20, 20],
])('adding to %i bookmarks leaves %i', async (initialCount, expectedCount) => {
  const store = await launchStore(createPhone({ bookmarks: Array(initialCount).fill({}) }));

  store.dispatch(addBookmark(DRAFT));

  expect(listBookmarkNames(store)).toHaveLength(expectedCount);
});

test('adds no bookmark in Johor Bahru', async () => {
  const store = await launchStore(createPhone());

  store.dispatch(addBookmark({ ...DRAFT, ...JOHOR_BAHRU }));

  expect(listBookmarkNames(store)).toEqual([]);
});

test('restores a deleted bookmark at its index', async () => {
  const store = await launchStore(createPhone({ bookmarks: [{ name: 'A' }, { name: 'B' }, { name: 'C' }] }));
  store.dispatch(deleteBookmark(selectBookmarks(store.getState())[1]));

  store.dispatch(selectToast(store.getState()).undoAction);

  expect(listBookmarkNames(store)).toEqual(['A', 'B', 'C']);
});

test('restores a bookmark once when Undo is pressed twice', async () => {
  const store = await launchStore(createPhone({ bookmarks: [{ name: 'A' }] }));
  store.dispatch(deleteBookmark(selectBookmarks(store.getState())[0]));
  const { undoAction } = selectToast(store.getState());

  store.dispatch(undoAction);
  store.dispatch(undoAction);

  expect(listBookmarkNames(store)).toEqual(['A']);
});

test('does not exceed the limit on Undo', async () => {
  const store = await launchStore(createPhone({ bookmarks: Array(20).fill({}) }));
  store.dispatch(deleteBookmark(selectBookmarks(store.getState())[0]));
  const { undoAction } = selectToast(store.getState());
  store.dispatch(addBookmark(DRAFT));

  store.dispatch(undoAction);

  expect(listBookmarkNames(store)).toHaveLength(20);
});
