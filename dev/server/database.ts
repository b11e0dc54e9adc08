import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { getErrorMessage } from '@tidelock/api/errors';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_CODE = '3D000';

/** Debian needs no password on its Unix socket, and Homebrew needs none on localhost. */
export function getDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = new URL('postgresql://localhost/tidelock_dev');
  url.username = userInfo().username;
  if (existsSync(DEBIAN_SOCKET_DIRECTORY)) url.searchParams.set('host', DEBIAN_SOCKET_DIRECTORY);
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function runStatement(databaseUrl: string, text: string, values: unknown[] = []) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE) return false;
    throw error;
  }
}

/** Rejects with one line that gives the cause and the fix. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  try {
    if (await hasDatabase(databaseUrl)) return;
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    throw new Error(
      `PostgreSQL is unavailable (${getErrorMessage(error)}). Start it and, on Debian, run ` +
        '`sudo -u postgres createuser --createdb $USER` once; or set DATABASE_URL.',
    );
  }
}
