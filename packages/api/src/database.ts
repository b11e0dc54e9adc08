import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { ServerSettings } from './settings';

/** The pool, or one connection inside a transaction. */
export type Queryable = Pick<Pool, 'query'>;

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
/** Below the app's 10 s limit, so that it receives an error instead of timing out. */
const DATABASE_TIMEOUT_MS = 5000;

export function createPool(settings: ServerSettings, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    // Frees the locks of a server that vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool repeats those of idle clients.
  pool.on('connect', (client) =>
    client.on('error', ({ message }) => logger.warn(`Database connection lost: ${message}`)),
  );
  pool.on('error', () => undefined);
  return pool;
}

/** Servers that start together wait for each other on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const migrations = await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: DATABASE_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: (message) => logger.debug(message),
  });
  for (const { name } of migrations) logger.info(`Applied migration ${name}.`);
}

export async function runTransaction<Result>(
  pool: Pool,
  runQueries: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and also works when the connection is what failed.
    client.release(true);
    throw error;
  }
}
