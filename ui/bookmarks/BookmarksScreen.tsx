import { router } from 'expo-router';
import { MapPinPlusIcon } from 'phosphor-react-native/src/icons/MapPinPlus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, useState } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { type Bookmark, MAX_BOOKMARK_COUNT } from '../../core/bookmarks/bookmark';
import { findNearestItem } from '../../core/geography/coordinate';
import { checkBookmarkLimit } from '../../state/bookmarks/bookmarkThunks';
import { useAppDispatch } from '../../state/hooks';
import { SyncNotices } from '../alerts/SyncNotices';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { RefreshableScrollView } from '../weather/RefreshableScrollView';
import { SourceNotices } from '../weather/SourceNotices';
import { useNowcasts } from '../weather/useNowcasts';
import { useSourceStatus } from '../weather/useSourceStatus';
import { BookmarkCard } from './BookmarkCard';
import { BookmarkSheet } from './BookmarkSheet';
import { QuietHoursNote } from './QuietHoursNote';
import { useBookmarks } from './useBookmarks';

interface SheetState {
  /** Kept after the sheet closes, for its exit animation. */
  bookmark: Bookmark;
  isOpen: boolean;
  /** Keys the sheet, so that each opening starts from the saved name. */
  openCount: number;
}

export function BookmarksScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const bookmarks = useBookmarks();
  const nowcasts = useNowcasts();
  const nowcastStatus = useSourceStatus('nowcast');
  const [sheet, setSheet] = useState<SheetState>();

  function openPicker(): void {
    if (dispatch(checkBookmarkLimit())) {
      router.navigate('/bookmarks/new');
    }
  }

  function openSheet(bookmark: Bookmark): void {
    setSheet({ bookmark, isOpen: true, openCount: (sheet?.openCount ?? 0) + 1 });
  }

  return (
    <Screen title="Bookmarks" action={<Button label="Add" icon={PlusIcon} isCompact onPress={openPicker} />}>
      <SyncNotices />
      <RefreshableScrollView>
        {bookmarks.length === 0 ? (
          <EmptyState
            icon={MapPinPlusIcon}
            title="No saved places. Long-press the map or tap Add."
            message="Save home or work to hear when rain starts and stops there."
          />
        ) : (
          <>
            <SourceNotices status={nowcastStatus} />
            <QuietHoursNote />
            {bookmarks.map((bookmark) => (
              <Animated.View key={bookmark.id} layout={LinearTransition}>
                <BookmarkCard
                  bookmark={bookmark}
                  nowcast={findNearestItem(nowcasts, bookmark)}
                  onPress={() => openSheet(bookmark)}
                />
              </Animated.View>
            ))}
            <Text variant="caption" align="center">
              {bookmarks.length} of {MAX_BOOKMARK_COUNT} places
            </Text>
          </>
        )}
      </RefreshableScrollView>
      {sheet && (
        <BookmarkSheet
          key={sheet.openCount}
          bookmark={sheet.bookmark}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </Screen>
  );
}
