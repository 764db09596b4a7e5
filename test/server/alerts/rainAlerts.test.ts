import { expect, test } from 'vitest';
import { INSTALL_ID, OFFICE } from '../../factories/subscription';
import { connectClient } from '../testDatabase';
import { startTestServer, type TestServer } from '../testServer';

const MOVED_OFFICE = { ...OFFICE, lat: 1.345 };

/** Makes the server see rain without running a cycle. */
async function pollRain(server: TestServer): Promise<void> {
  server.feed.setRainfall(0.6);
  await server.pollFeed();
}

test('sends a start push within one cycle of 0.6 mm', async () => {
  const server = await startTestServer();
  await server.putSubscription();
  server.feed.setRainfall(0.6);

  await server.runNextCycle();

  expect(server.send).toHaveBeenCalledExactlyOnceWith(
    INSTALL_ID,
    'Rain started near Office',
    'Moderate rain as of 12:05.',
    {
      pushToken: 'push-token-1',
      platform: 'ios',
      channelId: 'rain',
      collapseKey: `rain:${OFFICE.id}`,
      expiresAt: '2027-01-18T12:20:00+08:00',
      deepLink: `raintree:///?bookmarkId=${OFFICE.id}`,
    },
  );
});

test('sends nothing more when the rain gets heavier', async () => {
  const server = await startTestServer();
  await server.putSubscription();
  server.feed.setRainfall(0.6);
  await server.runNextCycle();
  server.feed.setRainfall(1);

  await server.runCycles(8);

  expect(server.getPushTitles()).toEqual(['Rain started near Office']);
});

test('sends the stop of a short shower 30 minutes after its start', async () => {
  const server = await startTestServer();
  await server.putSubscription();
  server.feed.setRainfall(0.6);
  await server.runNextCycle();
  server.feed.setRainfall(0);

  await server.runCycles(8);

  expect(server.send).toHaveBeenLastCalledWith(
    INSTALL_ID,
    'Rain stopped near Office',
    'Dry since 12:10.',
    expect.objectContaining({ expiresAt: '2027-01-18T12:50:00+08:00' }),
  );
});

test('keeps a raining bookmark raining under radar level 5', async () => {
  const server = await startTestServer();
  await pollRain(server);
  await server.putSubscription();
  server.feed.setRainfall(0);
  await server.feed.setRadarLevel(5);

  await server.runCycles(4);

  expect(server.getPushTitles()).toEqual([]);
});

test('sends no start for a bookmark that is added in the rain', async () => {
  const server = await startTestServer();
  await pollRain(server);
  await server.putSubscription();

  await server.runNextCycle();

  expect(server.getPushTitles()).toEqual([]);
});

test('sends no start for a bookmark that is moved into the rain', async () => {
  const server = await startTestServer();
  await server.putSubscription();
  await pollRain(server);
  await server.putSubscription({ bookmarks: [MOVED_OFFICE] });

  await server.runNextCycle();

  expect(server.getPushTitles()).toEqual([]);
});

test.each([
  ['repeated', OFFICE],
  ['moved', MOVED_OFFICE],
])('keeps the 30-minute limit of a %s bookmark', async (_name, bookmark) => {
  const server = await startTestServer();
  await server.putSubscription();
  server.feed.setRainfall(0.6);
  await server.runNextCycle();
  await server.putSubscription({ bookmarks: [bookmark] });
  server.feed.setRainfall(0);

  await server.runCycles(5);

  expect(server.getPushTitles()).toEqual(['Rain started near Office']);
});

test('keeps the state of a bookmark that is renamed just after the rain starts', async () => {
  const server = await startTestServer();
  await server.putSubscription();
  await pollRain(server);
  await server.putSubscription({ bookmarks: [{ ...OFFICE, name: ' Studio ' }] });

  await server.runNextCycle();

  expect(server.getPushTitles()).toEqual(['Rain started near Studio']);
});

test('sends to the latest push token', async () => {
  const server = await startTestServer();
  await server.putSubscription();
  await server.putSubscription({ pushToken: 'push-token-2' });
  server.feed.setRainfall(0.6);

  await server.runNextCycle();

  expect(server.send.mock.lastCall?.[3].pushToken).toBe('push-token-2');
});

test('drops a start in quiet hours', async () => {
  const server = await startTestServer();
  await server.putSubscription({ quiet: { start: '12:05', end: '12:10' } });
  server.feed.setRainfall(0.6);

  await server.runCycles(3);

  expect(server.getPushTitles()).toEqual([]);
});

test('writes no install or bookmark row in a cycle without a change', async () => {
  const server = await startTestServer();
  await server.putSubscription({ psiAlert: true, hotspotAlert: true });
  server.feed.setRainfall(0.6);
  server.feed.setPsi({ east: 120 });
  await server.runNextCycle();
  const client = await connectClient(server.databaseUrl);
  const rowVersionsSql = 'SELECT xmin::text FROM bookmarks UNION ALL SELECT xmin::text FROM installs';
  const { rows: previousVersions } = await client.query(rowVersionsSql);

  await server.runNextCycle();

  expect((await client.query(rowVersionsSql)).rows).toEqual(previousVersions);
});
