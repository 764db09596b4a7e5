import type { RequestListener } from 'node:http';
import { describe, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../../../core/time/durations';
import { createSolidPng } from '../../factories/radar';
import { createRadarFrame, createReading, NOON_MS } from '../../factories/weather';
import { startHttpServer } from '../../fakes/httpServer';
import { startTestServer, type TestServer } from '../testServer';

const RAINFALL_PATH = '/v1/layers/rainfall';
const HEAVY_RAIN_COLOR = '#FF00FF';
const WET_BODY = JSON.stringify([createReading({ value: 5 })]);
const FUTURE_WET_BODY = JSON.stringify([createReading({ value: 5, timestamp: '2027-01-18T20:00:00+08:00' })]);

/** Runs a cycle for a dry bookmark, and reports the status of both rain sources with the pushes sent. */
async function observeCycle(server: TestServer) {
  await server.putSubscription();
  await server.runNextCycle();
  return {
    rainfall: (await server.app.inject(RAINFALL_PATH)).statusCode,
    radar: (await server.app.inject('/v1/radar')).statusCode,
    pushTitles: server.getPushTitles(),
  };
}

describe('a faulty rainfall response', () => {
  test.each<[string, RequestListener]>([
    ['status 500', (_request, response) => response.writeHead(500).end(WET_BODY)],
    ['an empty body', (_request, response) => response.end()],
    ['an empty list', (_request, response) => response.end('[]')],
    ['an error object', (_request, response) => response.end('{"error":"quota"}')],
    ['HTML', (_request, response) => response.end('<html>Maintenance</html>')],
    ['a future timestamp', (_request, response) => response.end(FUTURE_WET_BODY)],
    ['an oversized body', (_request, response) => response.end(WET_BODY.padEnd(3_000_000))],
    ['a reset connection', (_request, response) => response.destroy()],
  ])('with %s fails only that source and sends no push', async (_name, handler) => {
    const server = await startTestServer();
    await server.feed.setRadarLevel(0);
    server.feed.setHandler(RAINFALL_PATH, handler);

    expect(await observeCycle(server)).toEqual({ rainfall: 503, radar: 200, pushTitles: [] });
  });

  test.each<[string, RequestListener]>([
    ['headers', () => {}],
    ['body', (_request, response) => response.write(WET_BODY)],
  ])('with a timeout in the %s fails only that source and sends no push', async (_name, handler) => {
    const server = await startTestServer({ limits: { feedTimeoutMs: 1000 } });
    await server.feed.setRadarLevel(0);
    server.feed.setHandler(RAINFALL_PATH, handler);

    expect(await observeCycle(server)).toEqual({ rainfall: 503, radar: 200, pushTitles: [] });
  });

  test('does not keep the radar from starting an alert', async () => {
    const server = await startTestServer();
    await server.feed.setRadarLevel(20);
    server.feed.setJson(RAINFALL_PATH, []);

    expect((await observeCycle(server)).pushTitles).toEqual(['Rain started near Office']);
  });
});

describe('a faulty radar image', () => {
  test.each<[string, () => Promise<Buffer>]>([
    ['is truncated', async () => (await createSolidPng(HEAVY_RAIN_COLOR, 200)).subarray(0, -100)],
    ['has too many pixels', () => createSolidPng(HEAVY_RAIN_COLOR, 2000)],
    ['has too many bytes', async () => Buffer.concat([await createSolidPng(HEAVY_RAIN_COLOR, 3)], 3_000_000)],
    ['is HTML', async () => Buffer.from('<html>Not found</html>')],
  ])('that %s fails only the radar and sends no push', async (_name, createImage) => {
    const server = await startTestServer();
    server.feed.setJson('/v1/radar', [server.feed.addRadarImage(await createImage())]);

    expect(await observeCycle(server)).toEqual({ rainfall: 200, radar: 503, pushTitles: [] });
  });

  test('is skipped while the other frames are served', async () => {
    const server = await startTestServer();
    server.feed.setJson('/v1/radar', [
      server.feed.addRadarImage(await createSolidPng(HEAVY_RAIN_COLOR, 3), NOON_MS - 5 * MINUTE_MS),
      server.feed.addRadarImage(Buffer.from('corrupt'), NOON_MS),
    ]);

    await server.pollFeed();

    expect((await server.app.inject('/v1/radar')).json()).toMatchObject([
      { time: '2027-01-18T11:55:00+08:00' },
    ]);
  });

  test('is downloaded again at the next poll', async () => {
    const server = await startTestServer();
    const frame = server.feed.addRadarImage(Buffer.from('corrupt'));
    server.feed.setJson('/v1/radar', [frame]);
    await server.pollFeed();
    const png = await createSolidPng(HEAVY_RAIN_COLOR, 3);
    server.feed.setHandler(frame.imageUri, (_request, response) => response.end(png));

    await server.pollFeed();

    expect((await server.app.inject('/v1/radar')).statusCode).toBe(200);
  });
});

describe('an image on another origin', () => {
  async function startOtherOrigin() {
    const png = await createSolidPng(HEAVY_RAIN_COLOR, 3);
    const handler = vi.fn<RequestListener>((_request, response) => response.end(png));
    return { handler, imageUri: `${await startHttpServer(handler)}/radar.png` };
  }

  test('is refused without a request', async () => {
    const server = await startTestServer();
    const { handler, imageUri } = await startOtherOrigin();
    server.feed.setJson('/v1/radar', [createRadarFrame(NOON_MS, { imageUri })]);

    expect(await observeCycle(server)).toEqual({ rainfall: 200, radar: 503, pushTitles: [] });
    expect(handler).not.toHaveBeenCalled();
  });

  test('is not reached through a redirect', async () => {
    const server = await startTestServer();
    const { handler, imageUri } = await startOtherOrigin();
    server.feed.setJson('/v1/radar', [createRadarFrame(NOON_MS, { imageUri: '/redirect' })]);
    server.feed.setHandler('/redirect', (_request, response) =>
      response.writeHead(302, { location: imageUri }).end(),
    );

    expect(await observeCycle(server)).toEqual({ rainfall: 200, radar: 503, pushTitles: [] });
    expect(handler).not.toHaveBeenCalled();
  });
});

describe('a feed outage', () => {
  test('sends no stop for a raining bookmark', async () => {
    const server = await startTestServer();
    await server.putSubscription();
    server.feed.setRainfall(1);
    await server.runNextCycle();
    server.feed.setJson(RAINFALL_PATH, []);

    await server.runCycles(12);

    expect(server.getPushTitles()).toEqual(['Rain started near Office']);
  });

  test('at the time of a cycle does not discard the reading of the previous poll', async () => {
    const server = await startTestServer();
    await server.putSubscription();
    server.feed.setRainfall(1);
    await server.pollFeed();
    server.feed.setJson(RAINFALL_PATH, []);

    await server.runNextCycle();

    expect(server.getPushTitles()).toEqual(['Rain started near Office']);
  });

  test('at start-up leaves astronomy and subscriptions working', async () => {
    const weatherFeedUrl = await startHttpServer((_request, response) => response.destroy());
    const server = await startTestServer({ weatherFeedUrl });

    const responses = [await server.app.inject('/v1/astro'), await server.putSubscription()];

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
  });
});
