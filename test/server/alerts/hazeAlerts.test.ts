import { describe, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testServer';

const QUIET_UNTIL_1215 = { start: '22:00', end: '12:15' };

function setPsi(server: TestServer, east: number): void {
  server.feed.setPsi({ east });
}

function setHotspotCount(server: TestServer, count: number): void {
  server.feed.setJson('/v1/hotspots', { date: '2027-01-18', region: 'Sumatra', count });
}

describe.each([
  { switchName: 'psiAlert', setValue: setPsi, threshold: 90, title: 'Haze alert: PSI 91' },
  {
    switchName: 'hotspotAlert',
    setValue: setHotspotCount,
    threshold: 120,
    title: 'Hotspot alert: 121 in Sumatra',
  },
])('$switchName', ({ switchName, setValue, threshold, title }) => {
  test('sends nothing at the threshold', async () => {
    const server = await startTestServer();
    await server.putSubscription({ [switchName]: true });
    setValue(server, threshold);

    await server.runNextCycle();

    expect(server.getPushTitles()).toEqual([]);
  });

  test('sends one push above the threshold to an install without bookmarks', async () => {
    const server = await startTestServer();
    await server.putSubscription({ [switchName]: true, bookmarks: [] });
    setValue(server, threshold + 1);

    await server.runCycles(3);

    expect(server.getPushTitles()).toEqual([title]);
  });

  test('sends nothing while it is off', async () => {
    const server = await startTestServer();
    await server.putSubscription();
    setValue(server, threshold + 1);

    await server.runNextCycle();

    expect(server.getPushTitles()).toEqual([]);
  });

  test('does not repeat after a repeated PUT', async () => {
    const server = await startTestServer();
    await server.putSubscription({ [switchName]: true });
    setValue(server, threshold + 1);
    await server.runNextCycle();

    await server.putSubscription({ [switchName]: true });
    await server.runNextCycle();

    expect(server.getPushTitles()).toEqual([title]);
  });

  test('does not repeat after a restart', async () => {
    const server = await startTestServer();
    await server.putSubscription({ [switchName]: true });
    setValue(server, threshold + 1);
    await server.runNextCycle();

    const restartedServer = await startTestServer({ databaseUrl: server.databaseUrl });
    setValue(restartedServer, threshold + 1);
    await restartedServer.runCycles(2);

    expect([...server.getPushTitles(), ...restartedServer.getPushTitles()]).toEqual([title]);
  });

  test('holds the push until quiet hours end', async () => {
    const server = await startTestServer();
    await server.putSubscription({ [switchName]: true, quiet: QUIET_UNTIL_1215 });
    setValue(server, threshold + 1);

    const summaries = [await server.runNextCycle(), await server.runNextCycle(), await server.runNextCycle()];

    expect(summaries.map(({ sendCounts }) => sendCounts.sent)).toEqual([0, 0, 1]);
  });
});

test('switching the PSI alert back on during haze sends one push', async () => {
  const server = await startTestServer();
  await server.putSubscription({ psiAlert: true });
  setPsi(server, 104);
  await server.runNextCycle();
  await server.putSubscription({ psiAlert: false });
  await server.putSubscription({ psiAlert: true });
  setPsi(server, 110);

  await server.runCycles(2);

  expect(server.getPushTitles()).toEqual(['Haze alert: PSI 104', 'Haze alert: PSI 110']);
});

test('a held hotspot count survives a restart during which its source fails', async () => {
  const server = await startTestServer();
  await server.putSubscription({ hotspotAlert: true, quiet: QUIET_UNTIL_1215 });
  setHotspotCount(server, 200);
  await server.runNextCycle();

  const restartedServer = await startTestServer({ databaseUrl: server.databaseUrl });
  await restartedServer.runCycles(3);

  expect(restartedServer.getPushTitles()).toEqual(['Hotspot alert: 200 in Sumatra']);
});

test('switching the hotspot alert off discards a held count', async () => {
  const server = await startTestServer();
  await server.putSubscription({ hotspotAlert: true, quiet: QUIET_UNTIL_1215 });
  server.feed.setJson('/v1/hotspots', { date: '2027-01-17', region: 'Sumatra', count: 200 });
  await server.runNextCycle();
  setHotspotCount(server, 10);

  await server.putSubscription({ hotspotAlert: false });
  await server.putSubscription({ hotspotAlert: true });
  await server.runNextCycle();

  expect(server.getPushTitles()).toEqual([]);
});
