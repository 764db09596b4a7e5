import { expect, test } from 'vitest';
import { SINGAPORE_CENTER } from '../../../core/geography/singapore';
import { selectBookmarks } from '../../../state/bookmarks/bookmarksSlice';
import { addBookmark, deleteBookmark } from '../../../state/bookmarks/bookmarkThunks';
import { selectToast } from '../../../state/toast/toastSlice';
import { createPhone, launchStore } from '../launchStore';

const DRAFT = { ...SINGAPORE_CENTER, name: 'Gym', rainAlert: false };
const listNames = (store) => selectBookmarks(store.getState()).map(({ name }) => name);

test.each([
  [19, 20],
  [20, 20],
])('adding to %i bookmarks leaves %i', async (initialCount, expectedCount) => {
  const store = await launchStore(createPhone({ bookmarks: Array(initialCount).fill({}) }));

  store.dispatch(addBookmark(DRAFT));

  expect(listNames(store)).toHaveLength(expectedCount);
});

test('adds no bookmark in Johor Bahru', async () => {
  const store = await launchStore(createPhone());

  store.dispatch(addBookmark({ ...DRAFT, lat: 1.4655, lon: 103.7578 }));

  expect(listNames(store)).toEqual([]);
});

test('restores a deleted bookmark at its index', async () => {
  const store = await launchStore(createPhone({ bookmarks: [{ name: 'A' }, { name: 'B' }, { name: 'C' }] }));
  store.dispatch(deleteBookmark(selectBookmarks(store.getState())[1]));

  store.dispatch(selectToast(store.getState()).undoAction);

  expect(listNames(store)).toEqual(['A', 'B', 'C']);
});

test('restores a bookmark once when Undo is pressed twice', async () => {
  const store = await launchStore(createPhone({ bookmarks: [{ name: 'A' }] }));
  store.dispatch(deleteBookmark(selectBookmarks(store.getState())[0]));
  const { undoAction } = selectToast(store.getState());

  store.dispatch(undoAction);
  store.dispatch(undoAction);

  expect(listNames(store)).toEqual(['A']);
});
