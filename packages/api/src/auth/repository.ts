import type { Queryable } from '../database';
import { hashSha256, NONCE_RETENTION_MS, SESSION_LIFETIME_MS } from './credentials';
import type { StoredAccount } from './types';

/** Returns false if `nonce` was used before. */
export async function consumeNonce(database: Queryable, nonce: string, nowMs: number) {
  const { rowCount } = await database.query(
    'INSERT INTO used_nonces (nonce_hash, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [hashSha256(nonce), new Date(nowMs + NONCE_RETENTION_MS)],
  );
  return rowCount === 1;
}

export async function upsertAccount(database: Queryable, account: StoredAccount, nowMs: number) {
  await database.query(
    `INSERT INTO accounts (id, provider, refresh_token, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET refresh_token = excluded.refresh_token`,
    [account.id, account.provider, account.refreshToken, new Date(nowMs)],
  );
}

export async function findAccount(database: Queryable, accountId: string) {
  const { rows } = await database.query<StoredAccount>(
    'SELECT id, provider, refresh_token AS "refreshToken" FROM accounts WHERE id = $1',
    [accountId],
  );
  return rows[0];
}

/** Cascades to the account's sessions, sync data and entitlements. */
export async function deleteAccount(database: Queryable, accountId: string) {
  await database.query('DELETE FROM accounts WHERE id = $1', [accountId]);
}

export async function insertSession(
  database: Queryable,
  token: string,
  accountId: string,
  nowMs: number,
) {
  await database.query(
    'INSERT INTO sessions (token_hash, account_id, expires_at) VALUES ($1, $2, $3)',
    [hashSha256(token), accountId, new Date(nowMs + SESSION_LIFETIME_MS)],
  );
}

export async function findActiveSession(database: Queryable, token: string, nowMs: number) {
  const { rows } = await database.query<{ accountId: string; expiresAt: Date }>({
    name: 'find-active-session',
    text: `SELECT account_id AS "accountId", expires_at AS "expiresAt"
           FROM sessions WHERE token_hash = $1 AND expires_at > $2`,
    values: [hashSha256(token), new Date(nowMs)],
  });
  return rows[0];
}

export async function renewSession(database: Queryable, token: string, nowMs: number) {
  await database.query('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
    hashSha256(token),
    new Date(nowMs + SESSION_LIFETIME_MS),
  ]);
}

export async function deleteExpiredCredentials(database: Queryable, nowMs: number) {
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [new Date(nowMs)]);
  await database.query('DELETE FROM used_nonces WHERE expires_at <= $1', [new Date(nowMs)]);
}
