import { pino } from 'pino';
import { getErrorMessage } from './errors';
import { readProviderSettings } from './provider-settings';
import { createProviders } from './providers';
import { runServer } from './server';
import { readServerSettings } from './settings';

/** A request makes at most two provider calls, and the app waits 10 s. */
const PROVIDER_TIMEOUT_MS = 4000;

const fetchWithTimeout: typeof fetch = (url, options) =>
  fetch(url, { ...options, signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) });

const logger = pino();
try {
  await runServer({
    settings: readServerSettings(process.env),
    providers: createProviders(readProviderSettings(process.env), fetchWithTimeout),
    logger,
    getNowMs: Date.now,
  });
} catch (error) {
  logger.fatal(getErrorMessage(error));
  process.exitCode = 1;
}
