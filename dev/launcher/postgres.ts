import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';
import { describeError, SetupError } from './SetupError';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

/** DATABASE_URL, with its database replaced by `databaseName` if that is given. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (databaseName) {
    url.pathname = databaseName;
  }
  return url.href;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists. */
export async function createDatabase(databaseName: string): Promise<void> {
  const adminUrl = getDatabaseUrl();
  try {
    const rows = await queryDatabase(adminUrl, 'SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rows.length === 0) {
      await queryDatabase(adminUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
    }
  } catch (error) {
    throw new SetupError(
      `PostgreSQL at ${new URL(adminUrl).host} is not usable (${describeError(error)}). ` +
        'Start it, or set DATABASE_URL to a server and a role that may create databases.',
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const sql = `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`;
  await queryDatabase(getDatabaseUrl(), sql);
}
