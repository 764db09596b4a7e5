import { Client } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `operation` in the `postgres` database of the server that `databaseUrl` addresses. */
export async function withMaintenanceClient(
  databaseUrl: string,
  operation: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    // A refused connection to a host with several addresses has a code and an empty message.
    const reason = cause.message || cause.code;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${reason}). ` +
        'Start PostgreSQL, or set DATABASE_URL to a server on which that user may create databases.',
      { cause },
    );
  });
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}
