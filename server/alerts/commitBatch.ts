import type { Database } from '../database/createDatabase';
import { findBookmarks, updateRainStates } from '../subscriptions/bookmarkRepository';
import { type KeyRange, lockInstalls, updateHazeStates } from '../subscriptions/installRepository';
import type { AlertConditions } from './alertConditions';
import { saveCursor } from './cycleProgressRepository';
import { evaluateBatch, type PendingPush } from './evaluateBatch';

interface BatchRequest {
  runNumber: number;
  range: KeyRange;
  batchSize: number;
  conditions: AlertConditions;
}

type BatchResult =
  | { status: 'committed'; lastKey: number; installCount: number; pushes: PendingPush[] }
  | { status: 'empty' }
  | { status: 'superseded' };

/**
 * Evaluates the first `batchSize` installs of `range` and commits their new states. The caller sends the
 * pushes after the commit, so a crash can lose a push but cannot repeat one.
 */
export function commitBatch(
  database: Database,
  { runNumber, range, batchSize, conditions }: BatchRequest,
): Promise<BatchResult> {
  return database.runTransaction(async (transaction) => {
    const installs = await lockInstalls(transaction, range, batchSize);
    const lastKey = installs.at(-1)?.key;
    if (lastKey === undefined) {
      return { status: 'empty' };
    }
    const isLatestRun = await saveCursor(transaction, { runNumber, cursorKey: lastKey });
    if (!isLatestRun) {
      return { status: 'superseded' };
    }

    // A join in the locking statement would return the bookmarks as they were before a lock wait.
    const batchRange = { firstKey: range.firstKey, lastKey };
    const bookmarks = await findBookmarks(transaction, batchRange);

    const { changedInstalls, changedBookmarks, pushes } = evaluateBatch(installs, bookmarks, conditions);
    await updateRainStates(transaction, changedBookmarks, batchRange);
    await updateHazeStates(transaction, changedInstalls);
    return { status: 'committed', lastKey, installCount: installs.length, pushes };
  });
}
