import { expect, onTestFinished, test } from 'vitest';
import { startDevBackend } from '../../../dev/server/startDevBackend';
import { createNowcastArea, createReading, NOON_MS } from '../../factories/weather';
import { createTestDatabase } from '../testDatabase';
import { startTestServer, type TestServer } from '../testServer';

async function getHealth(server: TestServer) {
  return (await server.app.inject('/health')).json();
}

test('is ok when the database and every source are up', async () => {
  const backend = await startDevBackend({ databaseUrl: await createTestDatabase(), startTimeMs: NOON_MS });
  onTestFinished(backend.close);

  const response = await fetch(`${backend.apiUrl}/health`);

  expect(await response.json()).toMatchObject({ status: 'ok', database: 'up', lastCompletedCycle: null });
});

test('is degraded when a source is down', async () => {
  const server = await startTestServer();

  expect(await getHealth(server)).toMatchObject({
    status: 'degraded',
    sources: { radar: { isAvailable: false, ageSeconds: null } },
  });
});

test('ages an observation from its own timestamp', async () => {
  const server = await startTestServer();
  server.feed.setJson('/v1/layers/rainfall', [createReading({ timestamp: '2027-01-18T11:50:00+08:00' })]);

  await server.pollFeed();

  expect((await getHealth(server)).sources.rainfall).toEqual({ isAvailable: true, ageSeconds: 600 });
});

test('ages a forecast from its fetch time', async () => {
  const server = await startTestServer();
  server.feed.setJson('/v1/nowcast', [createNowcastArea()]);
  await server.pollFeed();

  server.clock.advanceTime(45_000);

  expect((await getHealth(server)).sources.nowcast).toEqual({ isAvailable: true, ageSeconds: 45 });
});

test('reports the last cycle that any server completed', async () => {
  const server = await startTestServer();
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });

  await server.runNextCycle();
  await server.runNextCycle(AbortSignal.abort());

  expect((await getHealth(secondServer)).lastCompletedCycle).toBe('2027-01-18T12:05:00+08:00');
});
