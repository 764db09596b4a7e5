import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { JOHOR_BAHRU } from '../../factories/coordinates';
import { createSubscription, INSTALL_ID, OFFICE } from '../../factories/subscription';
import { connectClient } from '../testDatabase';
import { startTestServer, type TestServer } from '../testServer';

const OTHER_SECRET = 'cd'.repeat(32);
const SAVED_STATUS = { bookmarks: [{ id: OFFICE.id, rainState: 'dry' }] };

function createBookmarks(bookmarkCount: number) {
  return Array.from({ length: bookmarkCount }, () => ({
    ...OFFICE,
    id: randomUUID(),
    name: '🏠'.repeat(40),
  }));
}

describe('authorization', () => {
  test.each([
    ['PUT', '/v1/subscription'],
    ['GET', `/v1/subscription/${INSTALL_ID}`],
    ['DELETE', `/v1/subscription/${INSTALL_ID}`],
  ] as const)('%s without a secret gets 401', async (method, url) => {
    const server = await startTestServer();

    expect((await server.app.inject({ method, url })).statusCode).toBe(401);
  });

  test('only the SHA-256 hash of the secret is stored', async () => {
    const server = await startTestServer();
    await server.putSubscription();

    const client = await connectClient(server.databaseUrl);
    const { rows } = await client.query("SELECT encode(secret_hash, 'hex') AS hash FROM installs");

    expect(rows).toEqual([{ hash: '9a2db2e23f1504cd056606553ac049c5e718e8f9ce9233876df1a7a1821af885' }]);
  });

  test('a secret that is not 64 hex characters gets 401', async () => {
    const server = await startTestServer();

    expect((await server.putSubscription({}, 'abc123')).statusCode).toBe(401);
  });

  test.each([
    ['PUT', (server: TestServer) => server.putSubscription({ bookmarks: [] }, OTHER_SECRET)],
    ['GET', (server: TestServer) => server.getSubscription(INSTALL_ID, OTHER_SECRET)],
    ['DELETE', (server: TestServer) => server.deleteSubscription(INSTALL_ID, OTHER_SECRET)],
  ])('%s with a wrong secret gets 401 and changes nothing', async (_method, sendRequest) => {
    const server = await startTestServer();
    await server.putSubscription();

    const response = await sendRequest(server);

    expect(response.statusCode).toBe(401);
    expect((await server.getSubscription()).json()).toEqual(SAVED_STATUS);
  });
});

describe('validation', () => {
  test.each<[string, object]>([
    ['installId: Invalid UUID', { installId: '42' }],
    ['pushToken: Expected 1 to 4096 printable ASCII characters', { pushToken: '' }],
    ['platform: Invalid option', { platform: 'web' }],
    ['psiAlert: Invalid input', { psiAlert: 'yes' }],
    ['quiet: Choose different start and end times', { quiet: { start: '22:00', end: '22:00' } }],
    ['quiet.end: Invalid ISO time', { quiet: { start: '22:00', end: '24:00' } }],
    ['bookmarks.0: Choose a place in Singapore', { bookmarks: [{ ...OFFICE, ...JOHOR_BAHRU }] }],
    ['bookmarks.0.name: Enter a name', { bookmarks: [{ ...OFFICE, name: '  ' }] }],
    ['bookmarks.0.name: Use 40 characters or fewer', { bookmarks: [{ ...OFFICE, name: 'a'.repeat(41) }] }],
    ['bookmarks.0.name: Remove', { bookmarks: [{ ...OFFICE, name: 'a\u0000b' }] }],
    ['bookmarks: Expected unique bookmark IDs', { bookmarks: [OFFICE, OFFICE] }],
    ['bookmarks: Limit of 20 places reached', { bookmarks: createBookmarks(21) }],
  ])('answers 400 with "%s" and keeps the saved subscription', async (expectedMessage, overrides) => {
    const server = await startTestServer();
    await server.putSubscription();

    const response = await server.putSubscription(overrides);

    expect(response.json()).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining(expectedMessage),
    });
    expect((await server.getSubscription()).json()).toEqual(SAVED_STATUS);
  });

  test('names an invalid installId in the path', async () => {
    const server = await startTestServer();

    expect((await server.getSubscription('42')).json()).toMatchObject({
      statusCode: 400,
      message: 'installId: Invalid UUID',
    });
  });

  test('accepts the largest valid subscription', async () => {
    const server = await startTestServer();

    const response = await server.putSubscription({
      pushToken: 'a'.repeat(4096),
      bookmarks: createBookmarks(20),
    });

    expect(response.statusCode).toBe(200);
  });

  test('answers 413 to a body over 16 KB', async () => {
    const server = await startTestServer();

    expect((await server.putSubscription({ pushToken: 'a'.repeat(16_384) })).statusCode).toBe(413);
  });
});

describe('rate limits', () => {
  async function putNewInstall(server: TestServer, forwardedAddress: string): Promise<number> {
    const response = await server.app.inject({
      method: 'PUT',
      url: '/v1/subscription',
      headers: {
        authorization: `Bearer ${randomBytes(32).toString('hex')}`,
        'x-forwarded-for': forwardedAddress,
      },
      payload: createSubscription({ installId: randomUUID() }),
    });
    return response.statusCode;
  }

  test('answers 429 with Retry-After to too many writes of one install', async () => {
    const server = await startTestServer({ limits: { writesPerMinutePerInstall: 2 } });
    await server.putSubscription();
    await server.deleteSubscription();

    const response = await server.putSubscription();

    expect(response).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  test('does not let one limited install block others at its address', async () => {
    const server = await startTestServer({
      limits: { writesPerMinutePerInstall: 1, writesPerMinutePerAddress: 2 },
    });
    await Promise.all(Array.from({ length: 5 }, () => server.putSubscription()));

    expect((await server.putSubscription({ installId: randomUUID() }, OTHER_SECRET)).statusCode).toBe(200);
  });

  test('limits one address whatever X-Forwarded-For it sends', async () => {
    const server = await startTestServer({ limits: { writesPerMinutePerAddress: 1 } });
    await putNewInstall(server, '203.0.113.1');

    expect(await putNewInstall(server, '203.0.113.2')).toBe(429);
  });

  test('limits each forwarded address separately behind a trusted proxy', async () => {
    const server = await startTestServer({
      trustProxy: '127.0.0.1',
      limits: { writesPerMinutePerAddress: 1 },
    });
    await putNewInstall(server, '203.0.113.1');

    expect(await putNewInstall(server, '203.0.113.2')).toBe(200);
  });
});
