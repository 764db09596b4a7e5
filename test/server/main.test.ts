import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { systemClock } from '../../core/time/clock';
import { createSubscription, INSTALL_SECRET } from '../factories/subscription';
import { startDatabaseProxy } from '../fakes/databaseProxy';
import { startFakeFeed } from '../fakes/fakeFeed';
import { startFakePushRelay } from '../fakes/fakePushRelay';
import { enqueueCycle } from './enqueueCycle';
import { createTestDatabase, lockBookmarks, waitForBlockedSessions } from './testDatabase';

const POLL_OPTIONS = { timeout: 50_000 };
const START_PUSH = { body: { title: 'Rain started near Office' } };

function spawnServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));

  function sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  onTestFinished(async () => void (await sendSignal('SIGKILL')));
  return {
    exitCode,
    errorOutput: text(child.stderr),
    sendSignal,
    waitForLog: (pattern: RegExp) => vi.waitUntil(() => log.match(pattern), POLL_OPTIONS),
  };
}

/** Starts the production entry point and subscribes one dry bookmark. */
async function startDeployment() {
  const databaseUrl = await createTestDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const feed = await startFakeFeed(systemClock);
  const relay = await startFakePushRelay();
  const environment = { DATABASE_URL: proxy.url, WEATHER_FEED_URL: feed.url, PUSH_RELAY_URL: relay.url };
  feed.setRainfall(0);
  const server = spawnServer(environment);
  const [, apiUrl] = await server.waitForLog(/listening at ([^"]+)/);
  await fetch(`${apiUrl}/v1/subscription`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${INSTALL_SECRET}`, 'content-type': 'application/json' },
    body: JSON.stringify(createSubscription()),
  });

  return {
    databaseUrl,
    proxy,
    relay,
    server,
    async startRainCycle(): Promise<void> {
      feed.setRainfall(1);
      await enqueueCycle(databaseUrl, Date.now());
    },
    async runCycleOnNewServer(): Promise<void> {
      await enqueueCycle(databaseUrl, Date.now());
      await spawnServer(environment).waitForLog(/Alert cycle ended/);
    },
  };
}

describe('the production entry point', { timeout: 120_000 }, () => {
  test('exits with one line that names an invalid variable', async () => {
    const server = spawnServer({
      DATABASE_URL: '',
      WEATHER_FEED_URL: 'https://feed.example',
      PUSH_RELAY_URL: 'https://relay.example',
    });

    expect(await server.exitCode).toBe(1);
    expect(await server.errorOutput).toBe(
      'The server failed to start: Invalid configuration. DATABASE_URL: Expected a postgres:// URL\n',
    );
  });

  test('delivers the push of a queued cycle to the relay', async () => {
    const { relay, startRainCycle } = await startDeployment();

    await startRainCycle();

    await expect.poll(() => relay.requests, POLL_OPTIONS).toMatchObject([START_PUSH]);
  });

  test('finishes the current batch on SIGTERM, then exits with 0', async () => {
    const { databaseUrl, relay, server, startRainCycle } = await startDeployment();
    const releaseLock = await lockBookmarks(databaseUrl);
    await startRainCycle();
    await waitForBlockedSessions(databaseUrl, 1);

    const exitCode = server.sendSignal('SIGTERM');
    await server.waitForLog(/Shutting down/);
    await releaseLock();

    expect(await exitCode).toBe(0);
    expect(relay.requests).toMatchObject([START_PUSH]);
  });

  test('keeps running and alerting after a database outage during a cycle', async () => {
    const { databaseUrl, proxy, relay, server, startRainCycle } = await startDeployment();
    const releaseLock = await lockBookmarks(databaseUrl);
    await startRainCycle();
    await waitForBlockedSessions(databaseUrl, 1);
    proxy.startOutage();
    await server.waitForLog(/The database is unavailable.*Error with notify listener/s);
    await releaseLock();

    proxy.endOutage();
    await startRainCycle();

    await expect.poll(() => relay.requests, POLL_OPTIONS).toMatchObject([START_PUSH]);
  });

  test('sends a push once after SIGKILL before its batch commits', async () => {
    const { databaseUrl, relay, server, startRainCycle, runCycleOnNewServer } = await startDeployment();
    const releaseLock = await lockBookmarks(databaseUrl);
    await startRainCycle();
    await waitForBlockedSessions(databaseUrl, 1);
    await server.sendSignal('SIGKILL');
    await releaseLock();

    await runCycleOnNewServer();

    expect(relay.requests).toMatchObject([START_PUSH]);
  });

  test('does not repeat a push after SIGKILL during its send', async () => {
    const { relay, server, startRainCycle, runCycleOnNewServer } = await startDeployment();
    relay.response = 'hang';
    await startRainCycle();
    await expect.poll(() => relay.requests, POLL_OPTIONS).toHaveLength(1);
    await server.sendSignal('SIGKILL');
    relay.response = 200;

    await runCycleOnNewServer();

    expect(relay.requests).toMatchObject([START_PUSH]);
  });
});
