import type { Database } from '../database/createDatabase';
import { findBookmarks, updateRainStates } from '../subscriptions/bookmarkRepository';
import { type KeyRange, lockInstalls, updateHazeStates } from '../subscriptions/installRepository';
import type { AlertConditions } from './alertConditions';
import { readProgress } from './cycleProgressRepository';
import { evaluateBatch, type PendingPush } from './evaluateBatch';

interface BatchRequest {
  runNumber: number;
  range: KeyRange;
  conditions: AlertConditions;
}

interface CommittedBatch {
  installCount: number;
  pushes: PendingPush[];
}

/**
 * Evaluates the installs of `range` and commits their new states. The caller sends the pushes after the
 * commit, so a crash can lose a push but cannot repeat one.
 */
export function commitBatch(
  database: Database,
  { runNumber, range, conditions }: BatchRequest,
): Promise<CommittedBatch | 'superseded'> {
  return database.runTransaction(async (transaction) => {
    const installs = await lockInstalls(transaction, range);
    // A later run may already have evaluated these installs with newer conditions.
    const progress = await readProgress(transaction);
    if (progress.runNumber !== runNumber) {
      return 'superseded';
    }
    // A join in the locking statement would return the bookmarks as they were before a lock wait.
    const bookmarks = await findBookmarks(transaction, range);

    const { changedInstalls, changedBookmarks, pushes } = evaluateBatch(installs, bookmarks, conditions);
    await updateRainStates(transaction, changedBookmarks, range);
    await updateHazeStates(transaction, changedInstalls);
    return { installCount: installs.length, pushes };
  });
}
