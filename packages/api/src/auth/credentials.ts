import { createHash, randomBytes } from 'node:crypto';

const DAY_MS = 24 * 3_600_000;

export const SESSION_LIFETIME_MS = 180 * DAY_MS;
/** A session's expiry slides at most this often, which keeps a write out of most requests. */
export const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;
export const MAX_IDENTITY_TOKEN_AGE_MS = DAY_MS;
/** Longer than any identity token that could carry the nonce is accepted. */
export const NONCE_RETENTION_MS = 2 * MAX_IDENTITY_TOKEN_AGE_MS;

export function hashSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function createSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Devices keep local data by account id, so an identity must get the same id after deletion. */
export function deriveAccountId(provider: string, subject: string): string {
  return hashSha256(`${provider}:${subject}`).slice(0, 32);
}
