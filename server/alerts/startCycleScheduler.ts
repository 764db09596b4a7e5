import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { z } from 'zod';
import { CYCLE_INTERVAL_MS } from '../../core/alerts/cycle';
import { MINUTE_MS } from '../../core/time/durations';
import { createPool } from '../database/createPool';

export const CYCLE_TASK_NAME = 'runAlertCycle';

const cronPayloadSchema = z.object({ _cron: z.object({ ts: z.iso.datetime() }) });

const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

interface CycleSchedulerOptions {
  databaseUrl: string;
  runAlertCycle(cycleTimeMs: number, signal: AbortSignal): Promise<unknown>;
  logger: FastifyBaseLogger;
}

interface CycleScheduler {
  /** Aborts a running cycle, and waits until its batches in progress are sent. */
  stop(): Promise<void>;
}

/** Of all the schedulers on one database, exactly one runs each cycle. */
export async function startCycleScheduler({
  databaseUrl,
  runAlertCycle,
  logger,
}: CycleSchedulerOptions): Promise<CycleScheduler> {
  const abortController = new AbortController();
  const runningCycles = new Set<Promise<unknown>>();

  // The job does not wait for the cycle. If the database is down when a job ends, graphile-worker raises
  // an unhandled rejection, which would stop the server.
  function startCycle(payload: unknown): void {
    const cycleTimeMs = Date.parse(cronPayloadSchema.parse(payload)._cron.ts);
    if (Date.now() >= cycleTimeMs + CYCLE_INTERVAL_MS) {
      logger.warn({ cycleTimeMs }, 'Skipped an alert cycle because the next one is already due');
      return;
    }
    const cycle = runAlertCycle(cycleTimeMs, abortController.signal)
      .catch((error: unknown) => logger.error({ err: error, cycleTimeMs }, 'Alert cycle failed'))
      .finally(() => runningCycles.delete(cycle));
    runningCycles.add(cycle);
  }

  // graphile-worker's own pool loses its error listeners while its connections are still closing.
  const pgPool = createPool({ connectionString: databaseUrl }, logger);
  const runner = await run({
    pgPool,
    taskList: { [CYCLE_TASK_NAME]: startCycle },
    parsedCronItems: parseCronItems([
      {
        task: CYCLE_TASK_NAME,
        match: `*/${CYCLE_INTERVAL_MS / MINUTE_MS} * * * *`,
        // The backfill runs a cycle that became due during a restart.
        options: { maxAttempts: 1, backfillPeriod: CYCLE_INTERVAL_MS },
      },
    ]),
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_METHODS[level]](message)),
  });

  return {
    async stop() {
      abortController.abort();
      await runner.stop();
      await Promise.all([...runningCycles, pgPool.end()]);
    },
  };
}
