import type { FastifyBaseLogger } from 'fastify';
import type { PushSender } from '../../core/alerts/pushGateway';
import type { Clock } from '../../core/time/clock';
import type { Database } from '../database/createDatabase';
import type { WeatherSources } from '../feed/weatherFeed';
import type { ServerLimits } from '../limits';
import { deleteUnregisteredInstalls, type KeyRange } from '../subscriptions/installRepository';
import { pollAlertConditions } from './alertConditions';
import { commitBatch } from './commitBatch';
import { completeRun, startRun } from './cycleProgressRepository';
import type { PendingPush } from './evaluateBatch';
import { createPushDispatcher, type SendCounts } from './pushDispatcher';

type StopReason = 'timedOut' | 'relayUnavailable' | 'aborted' | 'superseded';

export interface CycleSummary {
  outcome: 'completed' | StopReason;
  installCount: number;
  sendCounts: SendCounts;
}

interface CycleDependencies {
  database: Database;
  sources: WeatherSources;
  pushSender: PushSender;
  clock: Clock;
  limits: ServerLimits;
  logger: FastifyBaseLogger;
}

/** Evaluates every install once, starting where the previous cycle stopped and wrapping around. */
export async function runAlertCycle(
  { database, sources, pushSender, clock, limits, logger }: CycleDependencies,
  cycleTimeMs: number,
  signal?: AbortSignal,
): Promise<CycleSummary> {
  const { batchSize, cycleTimeoutMs, sendConcurrency } = limits;
  const deadlineMs = clock.getNowMs() + cycleTimeoutMs;
  const conditions = await pollAlertConditions(sources, cycleTimeMs);
  const dispatcher = createPushDispatcher({ pushSender, cycleTimeMs, concurrency: sendConcurrency, logger });
  const { runNumber, cursorKey } = await startRun(database);
  let installCount = 0;
  let firstBatchLastKey: number | undefined;

  function findStopReason(): StopReason | undefined {
    if (signal?.aborted) {
      return 'aborted';
    }
    if (dispatcher.isRelayDown()) {
      return 'relayUnavailable';
    }
    return clock.getNowMs() >= deadlineMs ? 'timedOut' : undefined;
  }

  async function deliverPushes(pushes: PendingPush[]): Promise<void> {
    const results = await dispatcher.sendPushes(pushes);
    const unregisteredInstalls = pushes
      .filter((_, index) => results[index] === 'unregistered')
      .map(({ install }) => install);
    await deleteUnregisteredInstalls(database, unregisteredInstalls);
  }

  /** Resolves to undefined when the whole range was evaluated. */
  async function processRange(fullRange: KeyRange): Promise<StopReason | undefined> {
    let range = fullRange;
    while (findStopReason() === undefined) {
      const batch = await commitBatch(database, { runNumber, range, batchSize, conditions });
      if (batch.status !== 'committed') {
        return batch.status === 'superseded' ? 'superseded' : undefined;
      }
      await deliverPushes(batch.pushes);
      installCount += batch.installCount;
      firstBatchLastKey ??= batch.lastKey;
      range = { ...range, firstKey: batch.lastKey + 1 };
    }
    return findStopReason();
  }

  const stopReason =
    (await processRange({ firstKey: cursorKey + 1, lastKey: Number.MAX_SAFE_INTEGER })) ??
    (await processRange({ firstKey: 1, lastKey: cursorKey }));
  if (stopReason === undefined) {
    // The first batch of this cycle becomes the last of the next, so that no install is always last.
    await completeRun(database, { runNumber, cursorKey: firstBatchLastKey ?? 0 }, cycleTimeMs);
  }

  const summary: CycleSummary = {
    outcome: stopReason ?? 'completed',
    installCount,
    sendCounts: dispatcher.getSendCounts(),
  };
  logger[stopReason === undefined ? 'info' : 'warn']({ cycleTimeMs, ...summary }, 'Alert cycle ended');
  return summary;
}
