import type { Queryable } from '../database/createDatabase';

export interface CycleProgress {
  runNumber: number;
  /** The key of the last install that was evaluated. */
  cursorKey: number;
}

/** Starts a run, which supersedes any run that is still in progress on any server. */
export async function startRun(database: Queryable): Promise<CycleProgress> {
  const [progress] = await database.query<CycleProgress>(
    `UPDATE cycle_progress SET run_number = run_number + 1
     RETURNING run_number AS "runNumber", cursor_key AS "cursorKey"`,
  );
  if (progress === undefined) {
    throw new Error('Expected one row in cycle_progress, found none');
  }
  return progress;
}

/** Resolves to false, and saves nothing, when a later run has superseded `runNumber`. */
export async function saveCursor(
  transaction: Queryable,
  { runNumber, cursorKey }: CycleProgress,
): Promise<boolean> {
  const rows = await transaction.query(
    'UPDATE cycle_progress SET cursor_key = $2 WHERE run_number = $1 RETURNING run_number',
    [runNumber, cursorKey],
  );
  return rows.length > 0;
}

export async function completeRun(
  database: Queryable,
  { runNumber, cursorKey }: CycleProgress,
  cycleTimeMs: number,
): Promise<void> {
  await database.query(
    'UPDATE cycle_progress SET cursor_key = $2, last_completed_cycle_ms = $3 WHERE run_number = $1',
    [runNumber, cursorKey, cycleTimeMs],
  );
}

export async function findLastCompletedCycleMs(database: Queryable): Promise<number | null> {
  const [row] = await database.query<{ timeMs: number | null }>(
    'SELECT last_completed_cycle_ms AS "timeMs" FROM cycle_progress',
  );
  return row?.timeMs ?? null;
}
