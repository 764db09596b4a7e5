import { describe, expect, test } from 'vitest';
import type { RadarFrame, StationReading } from '../../../core/weather/schemas';
import { createSolidPng } from '../../factories/radar';
import { createReading } from '../../factories/weather';
import { startTestServer, type TestServer } from '../testServer';

async function pollFrames(server: TestServer): Promise<RadarFrame[]> {
  await server.pollFeed();
  return (await server.app.inject('/v1/radar')).json();
}

async function publishFrame(server: TestServer, level: number): Promise<RadarFrame> {
  await server.feed.setRadarLevel(level);
  const [frame] = await pollFrames(server);
  return frame;
}

test('describes a frame', async () => {
  const server = await startTestServer();

  expect(await publishFrame(server, 20)).toEqual({
    time: '2027-01-18T12:00:00+08:00',
    imageUri: expect.stringMatching(/^\/v1\/radar\/images\/[0-9a-f]{20}\.png$/),
    bounds: [1.156, 103.565, 1.475, 104.13],
    motionVector: { dx: 0, dy: 0 },
    hasRain: true,
  });
});

test('lists the frames of the six slots that end at the newest, oldest first', async () => {
  const server = await startTestServer();
  const png = await createSolidPng('#00A235', 3);
  const feedFrames = ['11:50', '11:20', '11:40', '11:25'].map((time) =>
    server.feed.addRadarImage(png, Date.parse(`2027-01-18T${time}+08:00`)),
  );
  server.feed.setJson('/v1/radar', feedFrames);

  const frames = await pollFrames(server);

  expect(frames.map(({ time }) => time.slice(11, 16))).toEqual(['11:25', '11:40', '11:50']);
});

describe('images', () => {
  test('serves an immutable PNG', async () => {
    const server = await startTestServer();
    const { imageUri } = await publishFrame(server, 20);

    const response = await server.app.inject(imageUri);

    expect(response.headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  test('gives a revised image of the same time another URI', async () => {
    const server = await startTestServer();
    const frame = await publishFrame(server, 10);

    const revisedFrame = await publishFrame(server, 30);

    expect(revisedFrame.imageUri).not.toBe(frame.imageUri);
  });

  test('still serves an image that has just left the list', async () => {
    const server = await startTestServer();
    const { imageUri } = await publishFrame(server, 10);

    await publishFrame(server, 30);

    expect((await server.app.inject(imageUri)).statusCode).toBe(200);
  });

  test('downloads each image once', async () => {
    const server = await startTestServer();
    await server.feed.setRadarLevel(10);

    await Promise.all([server.pollFeed(), server.pollFeed()]);
    await server.pollFeed();

    expect(server.feed.countRequests('/images/1.png')).toBe(1);
  });

  test('answers 404 for an unknown image', async () => {
    const server = await startTestServer();

    expect((await server.app.inject('/v1/radar/images/unknown.png')).statusCode).toBe(404);
  });
});

describe('motion vector', () => {
  function createNorthWind(overrides: Partial<StationReading> = {}): StationReading[] {
    return [createReading({ layer: 'wind', value: 18, unit: 'km/h', windDirectionDegrees: 0, ...overrides })];
  }

  test('points south in a north wind', async () => {
    const server = await startTestServer();
    server.feed.setJson('/v1/layers/wind', createNorthWind());

    expect((await publishFrame(server, 20)).motionVector).toEqual({ dx: 0, dy: -3000 });
  });

  test('is zero when the wind readings are stale', async () => {
    const server = await startTestServer();
    server.feed.setJson('/v1/layers/wind', createNorthWind({ timestamp: '2027-01-18T10:55:00+08:00' }));

    expect((await publishFrame(server, 20)).motionVector).toEqual({ dx: 0, dy: 0 });
  });
});
