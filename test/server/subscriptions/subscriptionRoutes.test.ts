import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../../core/time/durations';
import { INSTALL_ID, OFFICE } from '../../factories/subscription';
import { connectClient } from '../testDatabase';
import { startTestServer } from '../testServer';

/** More than 3 km from the only gauge. */
const JETTY = { id: 'f3a1c2d4-1b2c-4d5e-8f60-718293a4b5c6', name: 'Bedok Jetty', lat: 1.3046, lon: 103.9425 };

describe('PUT', () => {
  test("returns each bookmark's current rain state", async () => {
    const server = await startTestServer();

    const response = await server.putSubscription({ bookmarks: [OFFICE, JETTY] });

    expect(response.json()).toEqual({
      bookmarks: [
        { id: OFFICE.id, rainState: 'dry' },
        { id: JETTY.id, rainState: 'unknown' },
      ],
    });
  });

  test('removes the bookmarks that it omits', async () => {
    const server = await startTestServer();
    await server.putSubscription({ bookmarks: [OFFICE, JETTY] });

    await server.putSubscription({ bookmarks: [JETTY] });

    expect((await server.getSubscription()).json()).toEqual({
      bookmarks: [{ id: JETTY.id, rainState: 'unknown' }],
    });
  });

  test('leaves a bookmark with the same ID in another install alone', async () => {
    const server = await startTestServer();
    const [otherInstallId] = await server.addInstalls(1);
    await server.putSubscription();

    await server.putSubscription({ bookmarks: [] });

    expect((await server.getSubscription(otherInstallId)).json().bookmarks).toHaveLength(1);
  });

  test('treats upper-case IDs as the same IDs', async () => {
    const server = await startTestServer();
    await server.putSubscription();
    server.feed.setRainfall(1);
    await server.pollFeed();

    const response = await server.putSubscription({
      installId: INSTALL_ID.toUpperCase(),
      bookmarks: [{ ...OFFICE, id: OFFICE.id.toUpperCase() }],
    });

    expect(response.json()).toEqual({ bookmarks: [{ id: OFFICE.id, rainState: 'dry' }] });
  });

  test('accepts concurrent first requests of one install', async () => {
    const server = await startTestServer();

    const responses = await Promise.all([server.putSubscription(), server.putSubscription()]);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
  });

  test.each(['阿嬷家 🏠', 'NULL', `{"Mum's", \\ $1 %s}`])('keeps the name %s as text', async (name) => {
    const server = await startTestServer();
    await server.putSubscription({ bookmarks: [{ ...OFFICE, name }] });
    server.feed.setRainfall(1);

    await server.runNextCycle();

    expect(server.getPushTitles()).toEqual([`Rain started near ${name}`]);
  });
});

describe('GET', () => {
  test('returns the states of the last cycle', async () => {
    const server = await startTestServer();
    await server.putSubscription();
    server.feed.setRainfall(1);
    await server.runNextCycle();

    expect((await server.getSubscription()).json()).toEqual({
      bookmarks: [{ id: OFFICE.id, rainState: 'raining' }],
    });
  });

  test('answers 404 for an unknown install', async () => {
    const server = await startTestServer();

    expect((await server.getSubscription()).statusCode).toBe(404);
  });
});

describe('a gap in the rain data', () => {
  test.each(['getSubscription', 'putSubscription'] as const)(
    'makes %s report unknown',
    async (requestName) => {
      const server = await startTestServer();
      await server.putSubscription();

      server.clock.advanceTime(21 * MINUTE_MS);

      expect((await server[requestName]()).json()).toEqual({
        bookmarks: [{ id: OFFICE.id, rainState: 'unknown' }],
      });
    },
  );

  test('keeps the stored state, so rain after it sends a start', async () => {
    const server = await startTestServer();
    await server.putSubscription();
    server.clock.advanceTime(60 * MINUTE_MS);
    await server.putSubscription();
    server.feed.setRainfall(1);

    await server.runNextCycle();

    expect(server.getPushTitles()).toEqual(['Rain started near Office']);
  });
});

describe('DELETE', () => {
  test('removes everything stored for the install', async () => {
    const server = await startTestServer();
    await server.putSubscription();

    await server.deleteSubscription();

    const client = await connectClient(server.databaseUrl);
    const { rows } = await client.query('SELECT id FROM installs UNION ALL SELECT id FROM bookmarks');
    expect(rows).toEqual([]);
  });

  test('answers 204 for an unknown install, so that a retry succeeds', async () => {
    const server = await startTestServer();

    expect((await server.deleteSubscription()).statusCode).toBe(204);
  });
});
