import { afterEach, beforeEach, expect, test } from 'vitest';
import { HOUR_MS } from '../../../core/time/durations';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../../../dev/database/createTemporaryDatabase';
import { type DevBackend, startDevBackend } from '../../../dev/server/startDevBackend';
import { createSubscription, INSTALL_ID, INSTALL_SECRET } from '../../factories/subscription';
import { NOON_MS } from '../../factories/weather';

let database: TemporaryDatabase;
let backend: DevBackend;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  backend = await startDevBackend({ databaseUrl: database.url, startTimeMs: NOON_MS });
});

afterEach(async () => {
  await backend.close();
  await database.drop();
});

async function getJson(path: string) {
  return (await fetch(backend.apiUrl + path)).json();
}

function sendJson(method: string, url: string, body: object) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${INSTALL_SECRET}` };
  return fetch(url, { method, headers, body: JSON.stringify(body) });
}

function sendCommand(command: object) {
  return sendJson('POST', `${backend.feedUrl}/control/commands`, command);
}

async function triggerRainPush() {
  backend.feed.setRainMode('dry');
  await backend.pollFeed();
  await sendJson('PUT', `${backend.apiUrl}/v1/subscription`, createSubscription());
  backend.feed.setRainMode('everywhere');
  await backend.runAlertCycle();
}

test('serves six radar frames with rain once started', async () => {
  expect(await getJson('/v1/radar')).toMatchObject(Array(6).fill({ hasRain: true }));
});

test('serves current data after the clock advances', async () => {
  await backend.advanceClock(3 * HOUR_MS);

  expect(await getJson('/v1/uv')).toMatchObject({ timestamp: '2027-01-18T15:00:00+08:00' });
});

test('advances the clock only for a cycle after the first', async () => {
  await backend.runAlertCycle();
  await backend.runAlertCycle();

  expect(await getJson('/dev/clock')).toEqual({ nowMs: Date.parse('2027-01-18T12:05:00+08:00') });
});

test.each([
  [`installId=${INSTALL_ID}`, [{ id: 1, title: 'Rain started near Office', channelId: 'rain' }]],
  ['installId=other', []],
  ['pushToken=other', []],
  ['afterId=1', []],
])('filters the sent pushes by %s', async (query, expectedPushes) => {
  await triggerRainPush();

  expect(await getJson(`/dev/pushes?${query}`)).toMatchObject(expectedPushes);
});

test('allows the preview to write subscriptions across origins', async () => {
  const response = await fetch(`${backend.apiUrl}/v1/subscription`, {
    method: 'OPTIONS',
    headers: { origin: 'http://localhost:8082', 'access-control-request-method': 'PUT' },
  });

  expect(response.headers.get('access-control-allow-methods')).toBe('GET, PUT, DELETE');
});

test('serves a value from the control page at once', async () => {
  await sendCommand({ type: 'setRegion', region: 'east', psi24h: 91 });

  expect(await getJson('/v1/regions')).toContainEqual(
    expect.objectContaining({ region: 'east', psi24h: 91 }),
  );
});

test('names the invalid field of a control command', async () => {
  const response = await sendCommand({ type: 'setHotspotCount', count: -1 });

  expect(await response.json()).toMatchObject({
    statusCode: 400,
    message: expect.stringContaining('count:'),
  });
});
