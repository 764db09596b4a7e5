import { isDeepStrictEqual } from 'node:util';
import { evaluateHotspotAlert } from '../../core/alerts/hotspotAlert';
import type { AlertNotification } from '../../core/alerts/notifications';
import { evaluatePsiAlert } from '../../core/alerts/psiAlert';
import { isWithinQuietHours } from '../../core/alerts/quietHours';
import { evaluateRainAlert, isSameRainAlertState } from '../../core/alerts/rainAlert';
import { observeRain } from '../../core/alerts/rainObservation';
import type { StoredBookmark } from '../subscriptions/bookmarkRepository';
import type { StoredInstall } from '../subscriptions/installRepository';
import type { AlertConditions } from './alertConditions';

export interface PendingPush {
  install: StoredInstall;
  notification: AlertNotification;
}

interface BatchChanges {
  changedInstalls: StoredInstall[];
  changedBookmarks: StoredBookmark[];
  pushes: PendingPush[];
}

function groupByInstallKey(bookmarks: StoredBookmark[]): Map<number, StoredBookmark[]> {
  const groups = new Map<number, StoredBookmark[]>();
  for (const bookmark of bookmarks) {
    const group = groups.get(bookmark.installKey) ?? [];
    group.push(bookmark);
    groups.set(bookmark.installKey, group);
  }
  return groups;
}

/** Applies every alert rule to `installs` and their `bookmarks`, without I/O. */
export function evaluateBatch(
  installs: StoredInstall[],
  bookmarks: StoredBookmark[],
  { nowMs, rainData, regions, hotspots }: AlertConditions,
): BatchChanges {
  const changes: BatchChanges = { changedInstalls: [], changedBookmarks: [], pushes: [] };
  const bookmarksByInstallKey = groupByInstallKey(bookmarks);

  function addPush(install: StoredInstall, notification: AlertNotification | null): void {
    if (notification !== null) {
      changes.pushes.push({ install, notification });
    }
  }

  function applyRainRule(install: StoredInstall, bookmark: StoredBookmark, isQuiet: boolean): void {
    const observation = observeRain(rainData, bookmark, bookmark.alertState.rainState);
    const result = evaluateRainAlert({ bookmark, observation, state: bookmark.alertState, nowMs, isQuiet });
    addPush(install, result.notification);
    if (!isSameRainAlertState(result.state, bookmark.alertState)) {
      changes.changedBookmarks.push({ ...bookmark, alertState: result.state });
    }
  }

  function applyHazeRules(install: StoredInstall, isQuiet: boolean): void {
    let { psiState, hotspotState } = install;
    if (install.psiAlert) {
      const result = evaluatePsiAlert({ regions, state: psiState, nowMs, isQuiet });
      addPush(install, result.notification);
      psiState = result.state;
    }
    if (install.hotspotAlert) {
      const result = evaluateHotspotAlert({ hotspots, state: hotspotState, nowMs, isQuiet });
      addPush(install, result.notification);
      hotspotState = result.state;
    }
    if (
      !isDeepStrictEqual(psiState, install.psiState) ||
      !isDeepStrictEqual(hotspotState, install.hotspotState)
    ) {
      changes.changedInstalls.push({ ...install, psiState, hotspotState });
    }
  }

  for (const install of installs) {
    const isQuiet = isWithinQuietHours(install.quiet, nowMs);
    for (const bookmark of bookmarksByInstallKey.get(install.key) ?? []) {
      applyRainRule(install, bookmark, isQuiet);
    }
    applyHazeRules(install, isQuiet);
  }
  return changes;
}
