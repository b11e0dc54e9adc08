import { startServer } from '@tidelock/api/server';
import { readServerSettings, type Environment } from '@tidelock/api/settings';
import type { Providers } from '@tidelock/api/types';
import { pino } from 'pino';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { runStatement } from '../../../dev/server/database';
import { testProviders } from '../../../dev/server/test-providers';
import { createScratchDatabase, type ScratchDatabase } from '../../support/database';
import { DEV_SERVER_ENTRY, startServerProcess } from '../../support/server-process';

/** Gives a test file one scratch database, and stops each server when its test ends. */
export function setUpServerTests() {
  let database: ScratchDatabase;
  const stopFunctions: (() => Promise<unknown>)[] = [];

  beforeAll(async () => {
    database = await createScratchDatabase();
  });
  afterEach(() => Promise.all(stopFunctions.splice(0).map((stop) => stop())));
  afterAll(() => database?.drop());

  return {
    getDatabaseUrl: () => database.url,

    queryRows: async (text: string, values?: unknown[]) =>
      (await runStatement(database.url, text, values)).rows,

    /** Starts a server in this process. Its time is `clock.nowMs`. */
    async startServer(environment: Environment = {}, providers: Providers = testProviders) {
      const clock = { nowMs: Date.now() };
      const logLines: string[] = [];
      const { port, stop } = await startServer({
        settings: readServerSettings({
          DATABASE_URL: database.url,
          HOST: '127.0.0.1',
          PORT: '0',
          ...environment,
        }),
        providers,
        logger: pino({}, { write: (line) => logLines.push(line) }),
        getNowMs: () => clock.nowMs,
      });
      stopFunctions.push(stop);
      return { url: `http://127.0.0.1:${port}`, clock, getLog: () => logLines.join('') };
    },

    async startProcess(entryPath = DEV_SERVER_ENTRY, environment: Record<string, string> = {}) {
      const server = await startServerProcess(entryPath, {
        DATABASE_URL: database.url,
        ...environment,
      });
      stopFunctions.push(() => server.stop());
      return server;
    },
  };
}

export type TestServer = Awaited<ReturnType<ReturnType<typeof setUpServerTests>['startServer']>>;
