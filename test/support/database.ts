import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
  replaceDatabaseName,
  runStatement,
} from '../../dev/server/database';
import { DEV_SERVER_ENTRY, startServerProcess } from './server-process';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL, or of its local default. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `tidelock_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      const maintenanceUrl = replaceDatabaseName(url, 'postgres');
      // FORCE would also signal autovacuum, which only a superuser may do.
      await runStatement(
        maintenanceUrl,
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
        [name],
      );
      await runStatement(maintenanceUrl, `DROP DATABASE ${name}`);
    },
  };
}

export interface DevServer {
  url: string;
  databaseUrl: string;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/** Starts dev/server on loopback with a scratch database. `port` 0 takes any free port. */
export async function startDevServer(port = 0): Promise<DevServer> {
  const database = await createScratchDatabase();
  const server = await startServerProcess(DEV_SERVER_ENTRY, {
    DATABASE_URL: database.url,
    PORT: String(port),
  }).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });
  return {
    url: server.url,
    databaseUrl: database.url,
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
