import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import { createSessionGuard } from './auth/session-guard';
import { createAuthRoutes } from './auth/routes';
import { createEntitlementRoutes } from './entitlements/routes';
import { getErrorMessage, RequestError, STATUS_BY_ERROR_CODE, type ErrorCode } from './errors';
import { createRateLimit, getAddressKey, getClientAddress } from './http/rate-limit';
import { limitBodySize } from './http/request-body';
import { createSyncRoutes } from './sync/routes';
import type { ServerContext } from './types';

function sendError(context: Context, code: ErrorCode) {
  return context.json({ error: code }, STATUS_BY_ERROR_CODE[code]);
}

/** Replies hold bearer tokens and account data, which no HTTP cache may write to disk. */
const forbidCaching: MiddlewareHandler = (context, next) => {
  context.header('Cache-Control', 'no-store');
  return next();
};

export function createApp(server: ServerContext): Hono {
  const { settings, pool, logger } = server;
  const { CORS_ORIGINS, ADDRESS_REQUESTS_PER_MINUTE, TRUSTED_PROXY_COUNT } = settings;
  const app = new Hono();

  app.use(
    forbidCaching,
    cors({ origin: CORS_ORIGINS.includes('*') ? '*' : CORS_ORIGINS }),
    createRateLimit(ADDRESS_REQUESTS_PER_MINUTE, (context) =>
      getAddressKey(getClientAddress(context, TRUSTED_PROXY_COUNT)),
    ),
    limitBodySize,
  );

  app.get('/health', async (context) => {
    await pool.query('SELECT 1').catch((error: unknown) => {
      throw new RequestError('database_unavailable', getErrorMessage(error));
    });
    return context.json({ status: 'ok' });
  });

  const sessionGuard = createSessionGuard(server);
  app.route('/', createAuthRoutes(server, sessionGuard));
  app.route('/sync', createSyncRoutes(server, sessionGuard));
  app.route('/entitlements', createEntitlementRoutes(server, sessionGuard));

  app.notFound((context) => sendError(context, 'not_found'));
  app.onError((error, context) => {
    const code = error instanceof RequestError ? error.code : 'internal_error';
    const { method, path } = context.req;
    // Only the stack is logged: an error's other properties can hold query values or headers.
    if (STATUS_BY_ERROR_CODE[code] >= 500) logger.error({ method, path, code }, error.stack);
    return sendError(context, code);
  });
  return app;
}
