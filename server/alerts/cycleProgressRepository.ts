import type { Queryable } from '../database/createDatabase';

interface CycleProgress {
  runNumber: number;
  /** A run starts with the batch that follows this install key. */
  cursorKey: number;
  lastCompletedCycleMs: number | null;
}

const PROGRESS_COLUMNS = `
  run_number AS "runNumber", cursor_key AS "cursorKey", last_completed_cycle_ms AS "lastCompletedCycleMs"`;

async function queryProgress(database: Queryable, sql: string): Promise<CycleProgress> {
  const [progress] = await database.query<CycleProgress>(sql);
  if (progress === undefined) {
    throw new Error('Expected one row in cycle_progress, found none');
  }
  return progress;
}

export function readProgress(database: Queryable): Promise<CycleProgress> {
  return queryProgress(database, `SELECT ${PROGRESS_COLUMNS} FROM cycle_progress`);
}

/** Starts a run, which supersedes any run that is still in progress on any server. */
export function startRun(database: Queryable): Promise<CycleProgress> {
  return queryProgress(
    database,
    `UPDATE cycle_progress SET run_number = run_number + 1 RETURNING ${PROGRESS_COLUMNS}`,
  );
}

/** Saves nothing when a later run has superseded `progress.runNumber`. */
export async function saveProgress(database: Queryable, progress: CycleProgress): Promise<void> {
  await database.query(
    'UPDATE cycle_progress SET cursor_key = $2, last_completed_cycle_ms = $3 WHERE run_number = $1',
    [progress.runNumber, progress.cursorKey, progress.lastCompletedCycleMs],
  );
}
