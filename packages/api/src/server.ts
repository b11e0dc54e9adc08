import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import { createPool, migrateDatabase } from './database';
import { MAINTENANCE_INTERVAL_MS, runMaintenance } from './maintenance';
import type { ServerOptions } from './types';

const REQUEST_TIMEOUT_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

interface RunningServer {
  port: number;
  /** Stops listening, finishes the requests in progress, then closes the database pool. */
  stop(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, logger } = options;
  await migrateDatabase(settings.DATABASE_URL, logger);
  const context = { ...options, pool: createPool(settings, logger) };

  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(createApp(context).fetch),
  );
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  logger.info(`Listening on port ${port}.`);

  let maintenance = runMaintenance(context);
  const maintenanceInterval = setInterval(() => {
    maintenance = runMaintenance(context);
  }, MAINTENANCE_INTERVAL_MS);

  async function stop() {
    clearInterval(maintenanceInterval);
    // `close` ends only the keep-alive connections that are idle when it is called.
    const idleSweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
    const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(httpServer.close(), 'close');
    clearInterval(idleSweep);
    clearTimeout(timeout);
    await maintenance;
    await context.pool.end();
    logger.info('Stopped.');
  }

  return { port, stop };
}

/** Runs a server until the process receives SIGINT or SIGTERM. */
export async function runServer(options: ServerOptions): Promise<void> {
  const stopSignal = new Promise<string>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const server = await startServer(options);
  options.logger.info(`Received ${await stopSignal}.`);
  await server.stop();
}
