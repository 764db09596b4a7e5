import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../../core/time/durations';
import { OFFICE } from '../../factories/subscription';
import { createTestDatabase, lockBookmarks, waitForBlockedSessions } from '../testDatabase';
import { startTestServer, type TestServer } from '../testServer';

// One batch at a time makes the order of events deterministic.
const limits = { batchSize: 2, batchConcurrency: 1 };

/** Starts a server with five dry installs in three batches. Its next cycle sees rain. */
async function startServerBeforeRain() {
  const server = await startTestServer({ limits });
  const installIds = await server.addInstalls(5);
  server.feed.setRainfall(1);
  return { server, installIds };
}

async function startSecondServer({ databaseUrl }: TestServer): Promise<TestServer> {
  const server = await startTestServer({ databaseUrl, limits });
  server.feed.setRainfall(1);
  return server;
}

function runDuringFirstSend(server: TestServer, operation: () => unknown): void {
  server.send.mockImplementationOnce(async () => {
    await operation();
    return 'sent';
  });
}

describe('batches', () => {
  test('evaluates every install once when batches run concurrently', async () => {
    const server = await startTestServer({ limits: { batchSize: 2, batchConcurrency: 2 } });
    await server.addInstalls(5);
    server.feed.setRainfall(1);

    expect(await server.runNextCycle()).toEqual({
      outcome: 'completed',
      installCount: 5,
      sendCounts: { sent: 5, refused: 0, unregistered: 0, unavailable: 0 },
    });
  });

  test('rotates the order by one batch after each cycle', async () => {
    const server = await startTestServer({ limits });
    const installIds = await server.addInstalls(5);
    await server.runNextCycle();
    server.feed.setRainfall(1);

    await server.runNextCycle();

    expect(server.getPushInstallIds().map((id) => installIds.indexOf(id))).toEqual([2, 3, 4, 0, 1]);
  });
});

describe('two servers on one database', () => {
  test('start at the same time on an empty database', async () => {
    const databaseUrl = await createTestDatabase();

    const [server, secondServer] = await Promise.all([
      startTestServer({ databaseUrl }),
      startTestServer({ databaseUrl }),
    ]);
    await server.putSubscription();

    expect((await secondServer.getSubscription()).statusCode).toBe(200);
  });

  test('send each push once when both run the same cycle', async () => {
    const { server, installIds } = await startServerBeforeRain();
    const secondServer = await startSecondServer(server);

    await Promise.all([server.runNextCycle(), secondServer.runNextCycle()]);

    expect([...server.getPushInstallIds(), ...secondServer.getPushInstallIds()].sort()).toEqual(
      installIds.sort(),
    );
  });

  test('repeat no rain push after a restart', async () => {
    const { server } = await startServerBeforeRain();
    await server.runNextCycle();
    const restartedServer = await startSecondServer(server);

    await restartedServer.runCycles(2);

    expect(restartedServer.getPushTitles()).toEqual([]);
  });
});

describe('a cycle that overruns', () => {
  test('starts no batch after its deadline', async () => {
    const { server } = await startServerBeforeRain();
    runDuringFirstSend(server, () => server.clock.advanceTime(4 * MINUTE_MS));

    expect(await server.runNextCycle()).toMatchObject({ outcome: 'timedOut', installCount: 2 });
  });

  test('leaves the remaining installs to be first in the next cycle', async () => {
    const { server, installIds } = await startServerBeforeRain();
    server.send.mockImplementation(async () => {
      server.clock.advanceTime(2 * MINUTE_MS);
      return 'sent';
    });
    await server.runNextCycle();
    await server.putSubscription({ installId: installIds[0], psiAlert: true });
    server.feed.setPsi({ east: 120 });

    await server.runNextCycle();

    expect(server.getPushInstallIds()).toEqual(installIds.slice(0, 4));
  });

  test('stops when a later cycle takes over', async () => {
    const { server, installIds } = await startServerBeforeRain();
    const secondServer = await startSecondServer(server);
    runDuringFirstSend(server, () => secondServer.runNextCycle());

    const { outcome } = await server.runNextCycle();

    expect(outcome).toBe('superseded');
    expect([...server.getPushInstallIds(), ...secondServer.getPushInstallIds()]).toEqual(installIds);
  });
});

test('an aborted cycle still sends its committed batch', async () => {
  const { server } = await startServerBeforeRain();
  const controller = new AbortController();
  runDuringFirstSend(server, () => controller.abort());

  expect(await server.runNextCycle(controller.signal)).toMatchObject({
    outcome: 'aborted',
    installCount: 2,
    sendCounts: { sent: 2 },
  });
});

describe('a write during a cycle', () => {
  test('a PUT before or after its batch causes no duplicate or lost push', async () => {
    const { server, installIds } = await startServerBeforeRain();
    runDuringFirstSend(server, () =>
      Promise.all(installIds.map((installId) => server.putSubscription({ installId }))),
    );

    await server.runCycles(2);

    expect(server.getPushInstallIds()).toEqual(installIds);
  });

  test('a DELETE before its batch prevents the push', async () => {
    const { server, installIds } = await startServerBeforeRain();
    runDuringFirstSend(server, () => server.deleteSubscription(installIds[4]));

    await server.runNextCycle();

    expect(server.getPushInstallIds()).toEqual(installIds.slice(0, 4));
  });

  test('a DELETE after its batch is not undone', async () => {
    const { server, installIds } = await startServerBeforeRain();
    runDuringFirstSend(server, () => server.deleteSubscription(installIds[0]));

    await server.runNextCycle();

    expect((await server.getSubscription(installIds[0])).statusCode).toBe(404);
  });

  test('a batch that waits for the lock of a PUT reads the bookmarks of that PUT', async () => {
    const server = await startTestServer();
    await server.putSubscription();
    server.feed.setRainfall(1);
    // The PUT locks the install, then blocks on its bookmark. The cycle blocks on the install.
    const releaseLock = await lockBookmarks(server.databaseUrl);
    const rename = server.putSubscription({ bookmarks: [{ ...OFFICE, name: 'Studio' }] });
    await waitForBlockedSessions(server.databaseUrl, 1);
    const cycle = server.runNextCycle();
    await waitForBlockedSessions(server.databaseUrl, 2);

    await Promise.all([releaseLock(), rename, cycle]);

    expect(server.getPushTitles()).toEqual(['Rain started near Studio']);
  });
});
