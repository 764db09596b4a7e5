import { Client } from 'pg';
import { expect, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database/createTemporaryDatabase';

/** Resolves to the URL of an empty database that is dropped after the current test. */
export async function createTestDatabase(): Promise<string> {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database.url;
}

export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Blocks every write to an existing bookmark, and resolves to a function that releases the lock. */
export async function lockBookmarks(databaseUrl: string): Promise<() => Promise<unknown>> {
  const client = await connectClient(databaseUrl);
  await client.query('BEGIN; SELECT FROM bookmarks FOR UPDATE');
  return () => client.query('COMMIT');
}

/** Resolves when `sessionCount` sessions of the database are waiting for a lock. */
export async function waitForBlockedSessions(databaseUrl: string, sessionCount: number): Promise<void> {
  const client = await connectClient(databaseUrl);
  const sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  await expect
    .poll(async () => (await client.query(sql)).rowCount, { timeout: 20_000 })
    .toBeGreaterThanOrEqual(sessionCount);
}
