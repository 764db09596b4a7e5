import type { FastifyBaseLogger } from 'fastify';
import { Pool, type PoolConfig } from 'pg';

export function createPool(config: PoolConfig, logger: FastifyBaseLogger): Pool {
  const pool = new Pool(config);
  // Without both listeners, a lost connection is an uncaught exception.
  pool.on('error', () => logger.debug('Removed a lost connection from the database pool'));
  pool.on('connect', (client) => {
    client.on('error', ({ message }) => logger.warn({ reason: message }, 'Database connection lost'));
  });
  return pool;
}
