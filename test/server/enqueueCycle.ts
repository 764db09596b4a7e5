import { CYCLE_TASK_NAME } from '../../server/alerts/startCycleScheduler';
import { connectClient } from './testDatabase';

/** Adds the job that the cron adds at `cycleTimeMs`, so that a test does not wait for the schedule. */
export async function enqueueCycle(databaseUrl: string, cycleTimeMs: number): Promise<void> {
  const client = await connectClient(databaseUrl);
  await client.query('SELECT graphile_worker.add_job($1, $2, max_attempts => 1)', [
    CYCLE_TASK_NAME,
    { _cron: { ts: new Date(cycleTimeMs) } },
  ]);
}
