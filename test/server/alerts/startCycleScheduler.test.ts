import { fastify } from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS } from '../../../core/time/durations';
import { startCycleScheduler } from '../../../server/alerts/startCycleScheduler';
import { startDatabaseProxy } from '../../fakes/databaseProxy';
import { enqueueCycle } from '../enqueueCycle';
import { connectClient, createTestDatabase } from '../testDatabase';

const POLL_OPTIONS = { timeout: 20_000 };
const logger = fastify().log;

/** Resolves to an array that receives the time of each cycle that the schedulers run. */
async function startSchedulers(databaseUrl: string, schedulerCount: number): Promise<number[]> {
  const cycleTimesMs: number[] = [];
  const runAlertCycle = async (cycleTimeMs: number) => cycleTimesMs.push(cycleTimeMs);
  const schedulers = await Promise.all(
    Array.from({ length: schedulerCount }, () => startCycleScheduler({ databaseUrl, runAlertCycle, logger })),
  );
  schedulers.forEach((scheduler) => onTestFinished(() => scheduler.stop()));
  return cycleTimesMs;
}

/** Runs a marker job. Jobs start in order, so every earlier job has started when this resolves. */
async function drainQueue(databaseUrl: string, cycleTimesMs: number[]): Promise<void> {
  const markerTimeMs = Date.now();
  await enqueueCycle(databaseUrl, markerTimeMs);
  await expect.poll(() => cycleTimesMs, POLL_OPTIONS).toContain(markerTimeMs);
}

test('two schedulers run the cycle that a restart missed once, with its scheduled time', async () => {
  const databaseUrl = await createTestDatabase();
  const client = await connectClient(databaseUrl);
  const previousScheduler = await startCycleScheduler({ databaseUrl, runAlertCycle: vi.fn(), logger });
  await previousScheduler.stop();
  await client.query(
    "UPDATE graphile_worker._private_known_crontabs SET last_execution = now() - interval '1 hour'",
  );

  const cycleTimesMs = await startSchedulers(databaseUrl, 2);
  await expect.poll(() => cycleTimesMs, POLL_OPTIONS).not.toEqual([]);
  await drainQueue(databaseUrl, cycleTimesMs);

  expect(cycleTimesMs[0] % (5 * MINUTE_MS)).toBe(0);
  expect(cycleTimesMs).toEqual([...new Set(cycleTimesMs)]);
});

test('several schedulers start at the same time on an empty database', async () => {
  const databaseUrl = await createTestDatabase();
  const cycleTimesMs = await startSchedulers(databaseUrl, 3);
  const cycleTimeMs = Date.now();

  await enqueueCycle(databaseUrl, cycleTimeMs);

  await expect.poll(() => cycleTimesMs, POLL_OPTIONS).toContain(cycleTimeMs);
});

test('skips a queued cycle whose successor is already due', async () => {
  const databaseUrl = await createTestDatabase();
  const cycleTimesMs = await startSchedulers(databaseUrl, 1);
  const overdueTimeMs = Date.now() - 5 * MINUTE_MS;

  await enqueueCycle(databaseUrl, overdueTimeMs);
  await drainQueue(databaseUrl, cycleTimesMs);

  expect(cycleTimesMs).not.toContain(overdueTimeMs);
});

test('runs cycles again after a database outage', async () => {
  const databaseUrl = await createTestDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const cycleTimesMs = await startSchedulers(proxy.url, 1);
  await drainQueue(databaseUrl, cycleTimesMs);
  proxy.startOutage();
  const cycleTimeMs = Date.now();
  await enqueueCycle(databaseUrl, cycleTimeMs);

  proxy.endOutage();

  await expect.poll(() => cycleTimesMs, POLL_OPTIONS).toContain(cycleTimeMs);
});
