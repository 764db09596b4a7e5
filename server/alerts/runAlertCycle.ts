import type { FastifyBaseLogger } from 'fastify';
import pMap from 'p-map';
import type { PushSender } from '../../core/alerts/pushGateway';
import type { Clock } from '../../core/time/clock';
import type { Database } from '../database/createDatabase';
import type { WeatherSources } from '../feed/weatherFeed';
import type { ServerLimits } from '../limits';
import { deleteUnregisteredInstalls, type KeyRange, listKeyRanges } from '../subscriptions/installRepository';
import { pollAlertConditions } from './alertConditions';
import { commitBatch } from './commitBatch';
import { saveProgress, startRun } from './cycleProgressRepository';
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

function rotateRanges(ranges: KeyRange[], cursorKey: number): KeyRange[] {
  return [
    ...ranges.filter(({ lastKey }) => lastKey > cursorKey),
    ...ranges.filter(({ lastKey }) => lastKey <= cursorKey),
  ];
}

/** Polls the alert sources, then evaluates every install once and sends its pushes. */
export async function runAlertCycle(
  { database, sources, pushSender, clock, limits, logger }: CycleDependencies,
  cycleTimeMs: number,
  signal?: AbortSignal,
): Promise<CycleSummary> {
  const { batchSize, batchConcurrency, sendConcurrency, cycleTimeoutMs } = limits;
  const deadlineMs = clock.getNowMs() + cycleTimeoutMs;
  const progress = await startRun(database);
  const conditions = await pollAlertConditions(sources, cycleTimeMs);
  const ranges = rotateRanges(await listKeyRanges(database, batchSize), progress.cursorKey);
  const dispatcher = createPushDispatcher({ pushSender, cycleTimeMs, concurrency: sendConcurrency, logger });
  let stopReason = findStopReason();
  let installCount = 0;
  let lastStartedRange: KeyRange | undefined;

  function findStopReason(): StopReason | undefined {
    if (signal?.aborted) {
      return 'aborted';
    }
    if (dispatcher.isRelayDown()) {
      return 'relayUnavailable';
    }
    return clock.getNowMs() >= deadlineMs ? 'timedOut' : undefined;
  }

  async function processRange(range: KeyRange): Promise<void> {
    stopReason ??= findStopReason();
    if (stopReason !== undefined) {
      return;
    }
    lastStartedRange = range;
    const batch = await commitBatch(database, { runNumber: progress.runNumber, range, conditions });
    if (batch === 'superseded') {
      stopReason = 'superseded';
      return;
    }
    installCount += batch.installCount;
    const { unregisteredInstalls } = await dispatcher.sendPushes(batch.pushes);
    await deleteUnregisteredInstalls(database, unregisteredInstalls);
  }

  await pMap(ranges, processRange, { concurrency: batchConcurrency });

  if (stopReason === undefined) {
    // The first batch of this cycle becomes the last of the next, so that no install is always last.
    await saveProgress(database, {
      ...progress,
      cursorKey: ranges[0]?.lastKey ?? 0,
      lastCompletedCycleMs: cycleTimeMs,
    });
  } else if (lastStartedRange !== undefined) {
    // The next cycle starts with the installs that this one did not reach.
    await saveProgress(database, { ...progress, cursorKey: lastStartedRange.lastKey });
  }

  const summary: CycleSummary = {
    outcome: stopReason ?? 'completed',
    installCount,
    sendCounts: dispatcher.getSendCounts(),
  };
  logger[stopReason === undefined ? 'info' : 'warn']({ cycleTimeMs, ...summary }, 'Alert cycle ended');
  return summary;
}
