import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import {
  createDailyForecast,
  createHourlyForecast,
  createNowcastArea,
  createReading,
  createRegions,
} from '../../factories/weather';
import { startTestServer } from '../testServer';

const RAINFALL_PATH = '/v1/layers/rainfall';

test.each([
  ['/v1/layers/visibility', [createReading({ layer: 'visibility', value: 9.999, unit: 'km' })]],
  ['/v1/layers/wind', [createReading({ layer: 'wind', value: 12, unit: 'km/h', windDirectionDegrees: 0 })]],
  ['/v1/layers/humidity', [createReading({ layer: 'humidity', value: null, unit: '%' })]],
  ['/v1/layers/rainfall', [createReading({ value: 0.6 })]],
  ['/v1/layers/temperature', [createReading({ layer: 'temperature', value: 31.2, unit: '°C' })]],
  ['/v1/regions', createRegions()],
  ['/v1/nowcast', [createNowcastArea()]],
  ['/v1/forecast/daily', [createDailyForecast(), createDailyForecast({ date: '2027-01-19' })]],
  ['/v1/forecast/hourly', [createHourlyForecast(Date.parse('2027-01-19T15:00:00+08:00'))]],
  ['/v1/hotspots', { date: '2027-01-17', region: 'Sumatra', count: 12 }],
  ['/v1/uv', { value: 9, timestamp: '2027-01-18T12:00:00+08:00' }],
])("%s serves the feed's records", async (path, body) => {
  const server = await startTestServer();
  server.feed.setJson(path, body);

  await server.pollFeed();

  expect((await server.app.inject(path)).json()).toEqual(body);
});

test('answers 404 for an unknown layer', async () => {
  const server = await startTestServer();

  expect((await server.app.inject('/v1/layers/snow')).statusCode).toBe(404);
});

test('answers from memory, without a feed request', async () => {
  const server = await startTestServer();

  await Promise.all(Array.from({ length: 50 }, () => server.app.inject(RAINFALL_PATH)));

  expect(server.feed.countRequests(RAINFALL_PATH)).toBe(1);
});

test.each([
  ['psi', 70, 70, '1-hr PSI'],
  ['psi', null, 54, '24-hr PSI'],
  ['pm25', null, 14, 'µg/m³'],
])('derives the %s layer from a region whose psi1h is %s', async (layer, psi1h, value, unit) => {
  const server = await startTestServer();
  server.feed.setJson('/v1/regions', [{ ...createRegions()[0], psi1h }]);

  await server.pollFeed();

  expect((await server.app.inject(`/v1/layers/${layer}`)).json()).toEqual([
    {
      stationId: 'north',
      name: 'North',
      lat: 1.41803,
      lon: 103.82,
      layer,
      value,
      unit,
      timestamp: '2027-01-18T12:00:00+08:00',
    },
  ]);
});

describe('conditional and compressed responses', () => {
  test.each([
    [304, 'unchanged', 0],
    [200, 'changed', 0.6],
  ])(
    'answers %i to the previous ETag after a poll with %s data',
    async (expectedStatus, _name, rainfallMm) => {
      const server = await startTestServer();
      const { etag } = (await server.app.inject(RAINFALL_PATH)).headers;
      server.feed.setRainfall(rainfallMm);
      await server.pollFeed();

      const response = await server.app.inject({ url: RAINFALL_PATH, headers: { 'if-none-match': etag } });

      expect(response.statusCode).toBe(expectedStatus);
    },
  );

  test('compresses for a client that accepts gzip', async () => {
    const server = await startTestServer();

    const response = await server.app.inject({
      url: RAINFALL_PATH,
      headers: { 'accept-encoding': 'br, gzip' },
    });

    expect(response.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
    expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual([createReading()]);
  });

  test('does not compress for a client that refuses gzip', async () => {
    const server = await startTestServer();

    const response = await server.app.inject({
      url: RAINFALL_PATH,
      headers: { 'accept-encoding': 'gzip;q=0' },
    });

    expect(response.json()).toEqual([createReading()]);
  });
});
