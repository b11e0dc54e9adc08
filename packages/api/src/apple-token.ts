import { createPrivateKey } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';

const TOKEN_LIFETIME_MS = 300_000;

/** Signs the short-lived JWT that identifies this server to one of Apple's APIs. */
export function signAppleToken(
  { keyId, privateKey }: { keyId: string; privateKey: string },
  claims: JWTPayload,
  nowMs: number,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuedAt(new Date(nowMs))
    .setExpirationTime(new Date(nowMs + TOKEN_LIFETIME_MS))
    .sign(createPrivateKey(privateKey));
}
