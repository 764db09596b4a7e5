import { expect, test } from 'vitest';
import { HOUR_MS } from '../../../core/time/durations';
import { ControllableFeed } from '../../../dev/feed/controllableFeed';
import { createFeedApp } from '../../../dev/feed/createFeedApp';
import { createAdjustableClock } from '../../../dev/server/adjustableClock';
import { NOON_MS } from '../../factories/weather';

function createFeed() {
  const clock = createAdjustableClock(NOON_MS);
  const feed = new ControllableFeed(clock);
  const app = createFeedApp(feed, clock);
  return { feed, app, getJson: async (url: string) => (await app.inject(url)).json() };
}

test.each([0.6, null])('overrides a reading with %s', async (value) => {
  const { feed, getJson } = createFeed();

  feed.setReading('rainfall', 'S07', { value });

  expect(await getJson('/v1/layers/rainfall')).toContainEqual(
    expect.objectContaining({ stationId: 'S07', value }),
  );
});

test('merges successive overrides of one station', async () => {
  const { feed, getJson } = createFeed();

  feed.setReading('wind', 'S109', { value: 20 });
  feed.setReading('wind', 'S109', { windDirectionDegrees: 0 });

  expect(await getJson('/v1/layers/wind')).toContainEqual(
    expect.objectContaining({ stationId: 'S109', value: 20, windDirectionDegrees: 0 }),
  );
});

test('rejects a station that does not measure the layer', () => {
  expect(() => createFeed().feed.setReading('wind', 'S07', { value: 5 })).toThrow(
    'stationId must be a station of the wind layer, received "S07"',
  );
});

test('overrides one region on top of all regions', async () => {
  const { feed, getJson } = createFeed();

  feed.setAllRegions({ psi24h: 85 });
  feed.setRegion('east', { psi24h: 91 });

  expect(await getJson('/v1/regions')).toMatchObject([85, 85, 91, 85, 85].map((psi24h) => ({ psi24h })));
});

test('overrides the hotspot count', async () => {
  const { feed, getJson } = createFeed();

  feed.setHotspotCount(121);

  expect(await getJson('/v1/hotspots')).toEqual({ date: '2027-01-17', region: 'Sumatra', count: 121 });
});

test('overrides the nowcast of one area', async () => {
  const { feed, getJson } = createFeed();

  feed.setNowcast('Bishan', 'Hazy');

  expect(await getJson('/v1/nowcast')).toContainEqual(
    expect.objectContaining({ area: 'Bishan', forecast: 'Hazy' }),
  );
});

test.each([
  [0, []],
  [1, [{ time: '2027-01-18T12:00:00+08:00' }]],
])('limits the radar to the newest %d frames', async (frameCount, expectedFrames) => {
  const { feed, getJson } = createFeed();

  feed.setRadarFrameCount(frameCount);

  expect(await getJson('/v1/radar')).toMatchObject(expectedFrames);
});

test('publishes radar frames late by the radar delay', async () => {
  const { feed, getJson } = createFeed();

  feed.setRadarDelay(2 * HOUR_MS);

  expect((await getJson('/v1/radar'))[5].time).toBe('2027-01-18T10:00:00+08:00');
});

test('changes the image URL with the rain mode', async () => {
  const { feed, getJson } = createFeed();
  const [simulatedFrame] = await getJson('/v1/radar');

  feed.setRainMode('dry');

  expect((await getJson('/v1/radar'))[0].imageUri).not.toBe(simulatedFrame.imageUri);
});

test('fails only the chosen source', async () => {
  const { feed, app } = createFeed();

  feed.failSource('uv');

  expect((await app.inject('/v1/uv')).statusCode).toBe(503);
  expect((await app.inject('/v1/regions')).statusCode).toBe(200);
});

test('answers a later request before a delayed source', async () => {
  const { feed, getJson } = createFeed();

  feed.delaySource('uv', HOUR_MS);

  expect(await Promise.race([getJson('/v1/uv'), getJson('/v1/hotspots')])).toMatchObject({
    region: 'Sumatra',
  });
});

test('returns to the simulation on reset', async () => {
  const { feed, getJson } = createFeed();
  const simulatedUv = await getJson('/v1/uv');
  feed.setUvIndex(15);
  feed.failSource('uv');

  feed.reset();

  expect(await getJson('/v1/uv')).toEqual(simulatedUv);
});
