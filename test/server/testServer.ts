import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { CYCLE_INTERVAL_MS } from '../../core/alerts/cycle';
import type { PushSender } from '../../core/alerts/pushGateway';
import type { Subscription } from '../../core/alerts/subscription';
import { createAdjustableClock } from '../../dev/server/adjustableClock';
import { createServer, type ServerOptions } from '../../server/createServer';
import { createSubscription, INSTALL_ID, INSTALL_SECRET } from '../factories/subscription';
import { NOON_MS } from '../factories/weather';
import { startFakeFeed } from '../fakes/fakeFeed';
import { createTestDatabase } from './testDatabase';

function createHeaders(secret: string) {
  return { authorization: `Bearer ${secret}` };
}

/**
 * Starts a server at noon, with its own feed, clock and mock push sender, and closes it after the current
 * test. The feed has one dry gauge at OFFICE, and every other source is down.
 */
export async function startTestServer(options: Partial<ServerOptions> = {}) {
  const databaseUrl = options.databaseUrl ?? (await createTestDatabase());
  const clock = createAdjustableClock(NOON_MS);
  const feed = await startFakeFeed(clock);
  const send = vi.fn<PushSender['send']>().mockResolvedValue('sent');
  const server = await createServer({
    databaseUrl,
    weatherFeedUrl: feed.url,
    pushSender: { send },
    clock,
    ...options,
  });
  onTestFinished(server.close);
  const { app, pollFeed } = server;
  feed.setRainfall(0);
  await pollFeed();

  function putSubscription(overrides: Partial<Subscription> = {}, secret = INSTALL_SECRET) {
    const payload = createSubscription(overrides);
    return app.inject({ method: 'PUT', url: '/v1/subscription', headers: createHeaders(secret), payload });
  }

  /** Advances the clock by 5 minutes and runs that cycle. */
  function runNextCycle(signal?: AbortSignal) {
    clock.advanceTime(CYCLE_INTERVAL_MS);
    return server.runAlertCycle(clock.getNowMs(), signal);
  }

  return {
    ...server,
    databaseUrl,
    clock,
    feed,
    send,
    putSubscription,
    runNextCycle,
    getSubscription: (installId = INSTALL_ID, secret = INSTALL_SECRET) =>
      app.inject({ url: `/v1/subscription/${installId}`, headers: createHeaders(secret) }),
    deleteSubscription: (installId = INSTALL_ID, secret = INSTALL_SECRET) =>
      app.inject({ method: 'DELETE', url: `/v1/subscription/${installId}`, headers: createHeaders(secret) }),
    /** Resolves to the install IDs, in the order in which the first cycle evaluates them. */
    async addInstalls(installCount: number): Promise<string[]> {
      const installIds = Array.from({ length: installCount }, () => randomUUID());
      for (const installId of installIds) {
        await putSubscription({ installId });
      }
      return installIds;
    },
    async runCycles(cycleCount: number): Promise<void> {
      for (let index = 0; index < cycleCount; index += 1) {
        await runNextCycle();
      }
    },
    getPushInstallIds: () => send.mock.calls.map(([installId]) => installId),
    getPushTitles: () => send.mock.calls.map(([, title]) => title),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
