import { expect, test } from 'vitest';
import { createReading } from '../factories/weather';
import { connectClient } from './testDatabase';
import { startTestServer } from './testServer';

async function startLoggingServer() {
  const logLines: string[] = [];
  const server = await startTestServer({
    logger: { level: 'info', stream: { write: (line) => logLines.push(line) } },
  });
  return { server, logLines };
}

test('logs a dropped feed record with its route and reason', async () => {
  const { server, logLines } = await startLoggingServer();
  server.feed.setJson('/v1/layers/rainfall', [createReading(), createReading({ timestamp: 'noon' })]);

  await server.pollFeed();

  expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      msg: 'Dropped feed records',
      path: '/v1/layers/rainfall',
      count: 1,
      firstReason: 'timestamp: Invalid ISO datetime',
    }),
  );
});

test('logs no name, coordinate, token or secret, even when PostgreSQL quotes a row', async () => {
  const { server, logLines } = await startLoggingServer();
  await server.putSubscription();
  server.feed.setRainfall(1);
  await server.runNextCycle();
  const client = await connectClient(server.databaseUrl);
  await client.query('ALTER TABLE bookmarks ADD CHECK (false) NOT VALID');

  await server.putSubscription();

  expect(logLines.join()).toContain('violates check constraint');
  expect(logLines.join()).not.toMatch(/Office|1\.3418|103\.8339|push-token|abababab/);
});
