import { useMemo } from 'react';
import type { Bookmark } from '../../core/bookmarks/bookmark';
import { MINUTE_MS } from '../../core/time/durations';
import { selectRainStatesReceivedAtMs } from '../../state/alerts/alertsSlice';
import { selectBookmarks } from '../../state/bookmarks/bookmarksSlice';
import { useAppSelector } from '../../state/hooks';
import { useNowMs } from '../hooks/useNowMs';

const MAX_RAIN_STATE_AGE_MS = 20 * MINUTE_MS;

/** Returns the bookmarks. A rain state that the server has not confirmed recently reads as unknown. */
export function useBookmarks(): Bookmark[] {
  const bookmarks = useAppSelector(selectBookmarks);
  const receivedAtMs = useAppSelector(selectRainStatesReceivedAtMs);
  const nowMs = useNowMs();
  const areStatesCurrent = receivedAtMs !== null && nowMs - receivedAtMs <= MAX_RAIN_STATE_AGE_MS;

  return useMemo(
    () =>
      areStatesCurrent ? bookmarks : bookmarks.map((bookmark) => ({ ...bookmark, lastRainState: 'unknown' })),
    [bookmarks, areStatesCurrent],
  );
}
