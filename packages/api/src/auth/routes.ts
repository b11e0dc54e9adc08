import { identityProofSchema, type AccountSession } from '@tidelock/shared';
import { Hono } from 'hono';
import { runTransaction } from '../database';
import { RequestError, requireProvider } from '../errors';
import { readJsonBody, validateBody } from '../http/request-body';
import type { ServerContext } from '../types';
import { createSessionToken, deriveAccountId } from './credentials';
import {
  consumeNonce,
  deleteAccount,
  findAccount,
  insertSession,
  upsertAccount,
} from './repository';
import type { SessionGuard } from './session-guard';
import type { StoredAccount } from './types';

export function createAuthRoutes(
  { pool, providers, getNowMs }: ServerContext,
  sessionGuard: SessionGuard,
) {
  const routes = new Hono();
  const getSignInProvider = (provider: StoredAccount['provider']) =>
    requireProvider(providers.identity[provider], `${provider} sign-in`);

  routes.post('/session', async (context) => {
    const proof = validateBody(identityProofSchema, await readJsonBody(context));
    const { provider, nonce } = proof;
    const nowMs = getNowMs();
    const identity = await getSignInProvider(provider).verifyProof(proof, nowMs);

    const accountId = deriveAccountId(provider, identity.subject);
    const account = { id: accountId, provider, refreshToken: identity.refreshToken ?? null };
    const token = createSessionToken();
    await runTransaction(pool, async (client) => {
      if (!(await consumeNonce(client, nonce, nowMs))) throw new RequestError('nonce_already_used');
      await upsertAccount(client, account, nowMs);
      await insertSession(client, token, accountId, nowMs);
    });
    return context.json({ accountId, token } satisfies AccountSession);
  });

  routes.delete('/account', sessionGuard, async (context) => {
    const { accountId } = context.var;
    const account = await findAccount(pool, accountId);
    // Revoke first: if the provider is down, the token is still stored for a retry.
    if (account?.refreshToken) {
      const signInProvider = getSignInProvider(account.provider);
      await signInProvider.revokeRefreshToken?.(account.refreshToken, getNowMs());
    }
    await deleteAccount(pool, accountId);
    return context.body(null, 204);
  });

  return routes;
}
