const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/raintree';

export function getDevDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  if (!databaseUrl.startsWith('postgres') || !URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL must be a PostgreSQL URL such as ${DEFAULT_DATABASE_URL}`);
  }
  return databaseUrl;
}
