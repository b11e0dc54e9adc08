import { FORMAT_VERSION, syncRequestSchema, type SyncRequest } from '@tidelock/shared';
import { Hono } from 'hono';
import { z } from 'zod';
import type { SessionGuard } from '../auth/session-guard';
import { readEntitlements } from '../entitlements/repository';
import { RequestError } from '../errors';
import { readJsonBody, validateBody } from '../http/request-body';
import type { ServerContext } from '../types';
import { downloadAccount, mergeIntoAccount } from './service';

const versionedBodySchema = z.object({ formatVersion: z.int() });

/** The schema strips unknown keys, so entitlements in `body` are ignored. */
function validateSyncRequest(body: unknown): SyncRequest {
  if (validateBody(versionedBodySchema, body).formatVersion !== FORMAT_VERSION)
    throw new RequestError('unsupported_format_version');
  return validateBody(syncRequestSchema, body);
}

export function createSyncRoutes({ pool, getNowMs }: ServerContext, sessionGuard: SessionGuard) {
  const routes = new Hono();

  routes.get('/', sessionGuard, async (context) => {
    const { accountId } = context.var;
    const reply = await downloadAccount(pool, accountId, getNowMs());
    return context.json({ ...reply, ...(await readEntitlements(pool, accountId)) });
  });

  routes.put('/', sessionGuard, async (context) => {
    const { accountId } = context.var;
    const request = validateSyncRequest(await readJsonBody(context));
    const reply = await mergeIntoAccount(pool, accountId, request, getNowMs());
    return context.json({ ...reply, ...(await readEntitlements(pool, accountId)) });
  });

  return routes;
}
