import { INITIAL_PSI_ALERT_STATE } from '../../core/alerts/psiAlert';
import { createRainAlertState, type RainAlertState } from '../../core/alerts/rainAlert';
import { observeRain, type RainData } from '../../core/alerts/rainObservation';
import type { SubscribedBookmark, Subscription } from '../../core/alerts/subscription';
import type { Database } from '../database/createDatabase';
import {
  deleteOtherBookmarks,
  findBookmarks,
  type StoredBookmark,
  upsertBookmarks,
} from './bookmarkRepository';
import { type StoredInstall, updateHazeStates, upsertInstall } from './installRepository';

interface SaveRequest {
  subscription: Subscription;
  secretHash: Buffer;
  rainData: RainData;
}

function resolveAlertState(
  bookmark: SubscribedBookmark,
  storedBookmark: StoredBookmark | undefined,
  rainData: RainData,
): RainAlertState {
  if (storedBookmark?.lat === bookmark.lat && storedBookmark.lon === bookmark.lon) {
    return storedBookmark.alertState;
  }
  const { rainState } = observeRain(rainData, bookmark, 'unknown');
  return createRainAlertState(rainState, storedBookmark?.alertState.lastSentAtMs);
}

/** Switching the PSI alert back on then sends a push, and the hotspot alert sends no outdated count. */
function resetDisabledAlerts(install: StoredInstall): StoredInstall {
  return {
    ...install,
    psiState: install.psiAlert ? install.psiState : INITIAL_PSI_ALERT_STATE,
    hotspotState: install.hotspotAlert ? install.hotspotState : { ...install.hotspotState, heldCount: null },
  };
}

/** Resolves to the saved bookmarks, or to undefined when the install has another secret. */
export function saveSubscription(
  database: Database,
  { subscription, secretHash, rainData }: SaveRequest,
): Promise<StoredBookmark[] | undefined> {
  return database.runTransaction(async (transaction) => {
    const install = await upsertInstall(transaction, subscription, secretHash);
    if (install === undefined) {
      return undefined;
    }
    await updateHazeStates(transaction, [resetDisabledAlerts(install)]);

    const installKey = install.key;
    const storedBookmarks = await findBookmarks(transaction, { firstKey: installKey, lastKey: installKey });
    const bookmarks = subscription.bookmarks.map((bookmark) => {
      // PostgreSQL returns UUIDs in lower case.
      const id = bookmark.id.toLowerCase();
      const storedBookmark = storedBookmarks.find((candidate) => candidate.id === id);
      return {
        ...bookmark,
        id,
        installKey,
        alertState: resolveAlertState(bookmark, storedBookmark, rainData),
      };
    });
    const bookmarkIds = bookmarks.map(({ id }) => id);
    await deleteOtherBookmarks(transaction, installKey, bookmarkIds);
    await upsertBookmarks(transaction, bookmarks);
    return bookmarks;
  });
}
