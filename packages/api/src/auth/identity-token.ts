import type { IdentityProof } from '@tidelock/shared';
import { createRemoteJWKSet, customFetch, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { getErrorMessage, RequestError } from '../errors';
import { hashSha256, MAX_IDENTITY_TOKEN_AGE_MS } from './credentials';

const CLOCK_TOLERANCE_SEC = 60;

interface IssuerOptions {
  jwksUrl: string;
  issuer: string | string[];
  audience: string;
}

/** Returns a function that verifies an OpenID Connect ID token and resolves to its subject. */
export function createIdentityTokenVerifier(
  { jwksUrl, issuer, audience }: IssuerOptions,
  sendRequest: typeof fetch,
) {
  const getRemoteKey = createRemoteJWKSet(new URL(jwksUrl), { [customFetch]: sendRequest });
  const getKey: JWTVerifyGetKey = (header, token) =>
    getRemoteKey(header, token).catch((error: unknown) => {
      const isTokenAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenAtFault) throw error;
      throw new RequestError('provider_unavailable', `${jwksUrl}: ${getErrorMessage(error)}`);
    });

  return async ({ identityToken, nonce }: IdentityProof, nowMs: number): Promise<string> => {
    const { payload } = await jwtVerify(identityToken, getKey, {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['exp'],
      maxTokenAge: MAX_IDENTITY_TOKEN_AGE_MS / 1000,
      clockTolerance: CLOCK_TOLERANCE_SEC,
      currentDate: new Date(nowMs),
    }).catch((error: unknown) => {
      throw error instanceof RequestError ? error : new RequestError('invalid_identity');
    });
    // The app gives the provider only the nonce's hash, so a leaked token alone cannot sign in.
    if (!payload.sub || payload.nonce !== hashSha256(nonce))
      throw new RequestError('invalid_identity');
    return payload.sub;
  };
}
