import { randomBytes } from 'node:crypto';
import { ensureDatabase } from './ensureDatabase';
import { getDevDatabaseUrl } from './getDevDatabaseUrl';
import { replaceDatabaseName, withMaintenanceClient } from './withMaintenanceClient';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the development PostgreSQL server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `raintree_temporary_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await ensureDatabase(url);
  return {
    url,
    drop: () => withMaintenanceClient(url, (client) => client.query(`DROP DATABASE ${databaseName} (FORCE)`)),
  };
}
