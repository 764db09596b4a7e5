import path from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';

export async function migrateDatabase(databaseUrl: string, logger: FastifyBaseLogger): Promise<void> {
  await runner({
    databaseUrl,
    dir: path.join(__dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    // Several servers may start at the same time.
    advisoryLockMode: 'wait',
    logger,
  });
}
