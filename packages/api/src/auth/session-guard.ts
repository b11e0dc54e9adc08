import type { MiddlewareHandler } from 'hono';
import { RequestError } from '../errors';
import { createRateLimit } from '../http/rate-limit';
import type { ServerContext } from '../types';
import { SESSION_LIFETIME_MS, SESSION_RENEWAL_INTERVAL_MS } from './credentials';
import { findActiveSession, renewSession } from './repository';

export type SessionGuard = MiddlewareHandler<{ Variables: { accountId: string } }>;

/** Requires a bearer token, sets `accountId`, and applies that account's rate limit. */
export function createSessionGuard({ pool, settings, getNowMs }: ServerContext): SessionGuard {
  const limitAccountRate = createRateLimit(settings.ACCOUNT_REQUESTS_PER_MINUTE, (context) =>
    context.get('accountId'),
  );

  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw new RequestError('missing_token');

    const nowMs = getNowMs();
    const session = await findActiveSession(pool, token, nowMs);
    if (!session) throw new RequestError('invalid_session');

    const renewedAtMs = session.expiresAt.getTime() - SESSION_LIFETIME_MS;
    if (nowMs - renewedAtMs > SESSION_RENEWAL_INTERVAL_MS) await renewSession(pool, token, nowMs);

    context.set('accountId', session.accountId);
    await limitAccountRate(context, next);
  };
}
