import type { ServerResponse } from 'node:http';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createFeedClient } from '../../../server/feed/feedClient';
import { createReading } from '../../factories/weather';
import { startTestServer, type TestServer } from '../testServer';

const RAINFALL_PATH = '/v1/layers/rainfall';

async function getReadings(server: TestServer): Promise<unknown> {
  return (await server.app.inject(RAINFALL_PATH)).json();
}

describe('records', () => {
  test.each([
    ['a text value', { ...createReading({ stationId: 'S08' }), value: '5' }],
    ['a negative value', createReading({ stationId: 'S08', value: -999 })],
    ['another layer', createReading({ stationId: 'S08', layer: 'humidity', value: 80 })],
    ['a timestamp without an offset', createReading({ stationId: 'S08', timestamp: '2027-01-18T12:00:00' })],
    ['a future timestamp', createReading({ value: 5, timestamp: '2027-01-18T12:06:00+08:00' })],
    ['no fields', null],
  ])('drops a record with %s and keeps the rest', async (_name, record) => {
    const server = await startTestServer();
    server.feed.setJson(RAINFALL_PATH, [createReading({ value: 1 }), record]);

    await server.pollFeed();

    expect(await getReadings(server)).toEqual([createReading({ value: 1 })]);
  });

  test("keeps each station's own latest reading", async () => {
    const server = await startTestServer();
    const latestReadings = [
      createReading({ stationId: 'S07', timestamp: '2027-01-18T11:55:00+08:00' }),
      createReading({ stationId: 'S08', timestamp: '2027-01-18T11:45:00+08:00' }),
    ];
    const olderReading = createReading({ stationId: 'S07', timestamp: '2027-01-18T11:50:00+08:00' });
    server.feed.setJson(RAINFALL_PATH, [...latestReadings, olderReading]);

    await server.pollFeed();

    expect(await getReadings(server)).toEqual(latestReadings);
  });
});

describe('requests', () => {
  test('retries a failed request once', async () => {
    const server = await startTestServer();
    const handler = vi.fn((_request, response: ServerResponse) => response.writeHead(500).end());
    server.feed.setHandler(RAINFALL_PATH, handler);

    await server.pollFeed();

    expect(handler).toHaveBeenCalledTimes(2);
  });

  test('uses the response of the retry', async () => {
    const server = await startTestServer();
    server.feed.setHandler(RAINFALL_PATH, (_request, response) => {
      server.feed.setRainfall(2);
      response.writeHead(500).end();
    });

    await server.pollFeed();

    expect(await getReadings(server)).toMatchObject([{ value: 2 }]);
  });

  test('recovers at the first poll after a failure', async () => {
    const server = await startTestServer();
    server.feed.setJson(RAINFALL_PATH, []);
    await server.pollFeed();
    server.feed.setRainfall(2);

    await server.pollFeed();

    expect(await getReadings(server)).toMatchObject([{ value: 2 }]);
  });

  test('ignores a slow response that a later poll has overtaken', async () => {
    const server = await startTestServer();
    const slowRequest = new Promise<ServerResponse>((resolve) => {
      server.feed.setHandler(RAINFALL_PATH, (_request, response) => resolve(response));
    });
    const slowPoll = server.pollFeed();
    const slowResponse = await slowRequest;
    server.feed.setRainfall(2);
    await server.pollFeed();

    slowResponse.end(JSON.stringify([createReading({ value: 1 })]));
    await slowPoll;

    expect(await getReadings(server)).toMatchObject([{ value: 2 }]);
  });

  test('polls again after a minute', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const server = await startTestServer();
    const nextRequest = new Promise((resolve) => server.feed.setHandler(RAINFALL_PATH, resolve));
    server.startPolling();

    vi.advanceTimersByTime(60_000);

    await expect(nextRequest).resolves.toHaveProperty('url', RAINFALL_PATH);
  });

  test.each(['https://feed.example/sg', 'https://feed.example/sg/'])(
    'keeps the path prefix of %s',
    (feedUrl) => {
      expect(createFeedClient(feedUrl, 1000).resolvePath('/v1/uv').href).toBe(
        'https://feed.example/sg/v1/uv',
      );
    },
  );
});
