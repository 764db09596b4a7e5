const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/raintree';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}
