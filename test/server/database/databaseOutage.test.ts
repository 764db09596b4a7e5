import { expect, test } from 'vitest';
import { startDatabaseProxy } from '../../fakes/databaseProxy';
import { createTestDatabase, lockBookmarks, waitForBlockedSessions } from '../testDatabase';
import { startTestServer } from '../testServer';

async function startProxiedServer() {
  const databaseUrl = await createTestDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await startTestServer({ databaseUrl: proxy.url });
  await server.putSubscription();
  return { databaseUrl, proxy, server };
}

test('still polls and serves weather', async () => {
  const { proxy, server } = await startProxiedServer();
  proxy.startOutage();
  server.feed.setRainfall(2);

  await server.pollFeed();

  expect((await server.app.inject('/v1/layers/rainfall')).json()).toMatchObject([{ value: 2 }]);
});

test.each(['putSubscription', 'getSubscription', 'deleteSubscription'] as const)(
  '%s gets 503',
  async (requestName) => {
    const { proxy, server } = await startProxiedServer();
    proxy.startOutage();

    const response = await server[requestName]();

    expect(response.json()).toEqual({
      statusCode: 503,
      code: 'DATABASE_UNAVAILABLE',
      error: 'Service Unavailable',
      message: 'The database is unavailable',
    });
  },
);

test('/health reports the outage with status 200', async () => {
  const { proxy, server } = await startProxiedServer();
  proxy.startOutage();

  const response = await server.app.inject('/health');

  expect(response.statusCode).toBe(200);
  expect(response.json()).toMatchObject({ status: 'degraded', database: 'down' });
});

test('accepts writes again after the outage', async () => {
  const { proxy, server } = await startProxiedServer();
  proxy.startOutage();
  await server.putSubscription();

  proxy.endOutage();

  expect((await server.putSubscription()).statusCode).toBe(200);
});

test('sends the pushes of an interrupted transaction once, in the next cycle', async () => {
  const { databaseUrl, proxy, server } = await startProxiedServer();
  server.feed.setRainfall(1);
  const releaseLock = await lockBookmarks(databaseUrl);
  const interruptedCycle = server.runNextCycle();
  await waitForBlockedSessions(databaseUrl, 1);
  proxy.startOutage();
  await expect(interruptedCycle).rejects.toThrow('The database is unavailable');
  await releaseLock();
  proxy.endOutage();

  await server.runNextCycle();

  expect(server.getPushTitles()).toEqual(['Rain started near Office']);
});
