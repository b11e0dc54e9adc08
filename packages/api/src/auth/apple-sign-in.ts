import { decodeJwt } from 'jose';
import { z } from 'zod';
import { signAppleToken } from '../apple-token';
import { getErrorMessage, RequestError } from '../errors';
import type { AppleSignInSettings } from '../provider-settings';
import { createIdentityTokenVerifier } from './identity-token';
import type { SignInProvider } from './types';

const APPLE_ORIGIN = 'https://appleid.apple.com';

const tokenReplySchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorReplySchema = z.object({ error: z.string() }).catch({ error: 'unknown' });

export function createAppleSignIn(
  settings: AppleSignInSettings,
  sendRequest: typeof fetch,
): SignInProvider {
  const { bundleId, teamId } = settings;
  const clientClaims = { iss: teamId, sub: bundleId, aud: APPLE_ORIGIN };
  const verifyIdentityToken = createIdentityTokenVerifier(
    { jwksUrl: `${APPLE_ORIGIN}/auth/keys`, issuer: APPLE_ORIGIN, audience: bundleId },
    sendRequest,
  );

  /** Resolves to null if Apple reports that the code or token in `fields` is invalid. */
  async function postForm(path: string, fields: Record<string, string>, nowMs: number) {
    const url = APPLE_ORIGIN + path;
    const body = new URLSearchParams({
      client_id: bundleId,
      client_secret: await signAppleToken(settings, clientClaims, nowMs),
      ...fields,
    });
    const response = await sendRequest(url, { method: 'POST', body }).catch((error: unknown) => {
      throw new RequestError('provider_unavailable', `${url}: ${getErrorMessage(error)}`);
    });
    if (response.ok) return response;
    const { error } = errorReplySchema.parse(await response.json().catch(() => null));
    if (error === 'invalid_grant') return null;
    throw new RequestError('provider_unavailable', `${url}: status ${response.status}, ${error}`);
  }

  return {
    async verifyProof(proof, nowMs) {
      const subject = await verifyIdentityToken(proof, nowMs);
      // Without the code there would be no token for account deletion to revoke.
      if (!proof.authorizationCode) throw new RequestError('invalid_identity');
      const fields = { grant_type: 'authorization_code', code: proof.authorizationCode };
      const response = await postForm('/auth/token', fields, nowMs);
      if (!response) throw new RequestError('invalid_identity');
      const tokens = tokenReplySchema.parse(await response.json());
      // The code must be the same user's. `id_token` came from Apple over TLS, so it is only decoded.
      if (decodeJwt(tokens.id_token).sub !== subject) throw new RequestError('invalid_identity');
      return { subject, refreshToken: tokens.refresh_token };
    },
    async revokeRefreshToken(token, nowMs) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' }, nowMs);
    },
  };
}
