import createError from '@fastify/error';
import type { FastifyBaseLogger } from 'fastify';
import { type Pool, type PoolClient, type PoolConfig, type QueryResultRow, TypeOverrides, types } from 'pg';
import { SECOND_MS } from '../../core/time/durations';
import { createPool } from './createPool';

const DatabaseUnavailableError = createError('DATABASE_UNAVAILABLE', 'The database is unavailable', 503);

export interface Queryable {
  /** Resolves to the rows. Rejects with an error that Fastify sends as a 503. */
  query<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
}

export interface Database extends Queryable {
  runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

// Only the message of `cause` is logged. Its other fields can quote a row, with its name and coordinates.
function throwUnavailableError(cause: unknown): never {
  throw new DatabaseUnavailableError({ cause });
}

function createQueryable(connection: Pool | PoolClient): Queryable {
  return {
    query: (sql, parameters) =>
      connection.query(sql, parameters).then(({ rows }) => rows, throwUnavailableError),
  };
}

function createPoolConfig(databaseUrl: string): PoolConfig {
  // Every bigint is a key, a counter or epoch milliseconds, all far below 2^53.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  return {
    connectionString: databaseUrl,
    types: typeParsers,
    connectionTimeoutMillis: 5 * SECOND_MS,
    query_timeout: 15 * SECOND_MS,
    // Releases the row locks of a server that stops responding in a transaction.
    idle_in_transaction_session_timeout: 30 * SECOND_MS,
  };
}

export function createDatabase(databaseUrl: string, logger: FastifyBaseLogger): Database {
  const pool = createPool(createPoolConfig(databaseUrl), logger);
  return {
    ...createQueryable(pool),
    async runTransaction(operation) {
      const client = await pool.connect().catch(throwUnavailableError);
      const transaction = createQueryable(client);
      try {
        await transaction.query('BEGIN');
        const result = await operation(transaction);
        await transaction.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Destroying the connection rolls back, even when it is too broken to send ROLLBACK.
        client.release(true);
        throw error;
      }
    },
    close: () => pool.end(),
  };
}
