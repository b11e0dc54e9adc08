import { getErrorMessage } from '@tidelock/api/errors';
import { runServer } from '@tidelock/api/server';
import { readServerSettings } from '@tidelock/api/settings';
import { pino } from 'pino';
import { DEV_API_PORT } from '../test-credentials';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { testProviders } from './test-providers';

/** Automated readers share one address and sync far more often than people do. */
const REQUESTS_PER_MINUTE = '100000';

try {
  const settings = readServerSettings({
    PORT: String(DEV_API_PORT),
    CORS_ORIGINS: '*',
    ADDRESS_REQUESTS_PER_MINUTE: REQUESTS_PER_MINUTE,
    ACCOUNT_REQUESTS_PER_MINUTE: REQUESTS_PER_MINUTE,
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
  });
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const logger = pino({ base: null, timestamp: false });
  await runServer({ settings, providers: testProviders, logger, getNowMs: Date.now });
} catch (error) {
  console.error(`The sync server did not start: ${getErrorMessage(error)}`);
  process.exitCode = 1;
}
