import { FORMAT_VERSION, syncRequestSchema, type SyncRequest } from '@tidelock/shared';
import { Hono } from 'hono';
import { z } from 'zod';
import type { SessionGuard } from '../auth/session-guard';
import { RequestError } from '../errors';
import { readJsonBody, validateBody } from '../http/request-body';
import type { ServerContext } from '../types';
import { downloadAccount, mergeIntoAccount } from './service';

const versionedBodySchema = z.object({ formatVersion: z.int() });
/** Uncompiled, validation is the largest cost of a sync. */
const compiledRequestSchema = z.compile(syncRequestSchema);

/** The schema strips unknown keys, so entitlements in `body` are ignored. */
function validateSyncRequest(body: unknown): SyncRequest {
  if (validateBody(versionedBodySchema, body).formatVersion !== FORMAT_VERSION)
    throw new RequestError('unsupported_format_version');
  return validateBody(compiledRequestSchema, body);
}

export function createSyncRoutes({ pool, getNowMs }: ServerContext, sessionGuard: SessionGuard) {
  const routes = new Hono();

  routes.get('/', sessionGuard, async (context) => {
    const { accountId } = context.var;
    return context.json(await downloadAccount(pool, accountId, getNowMs()));
  });

  routes.put('/', sessionGuard, async (context) => {
    const { accountId } = context.var;
    const request = validateSyncRequest(await readJsonBody(context));
    return context.json(await mergeIntoAccount(pool, accountId, request, getNowMs()));
  });

  return routes;
}
