import {
  applySyncRequest,
  createSyncReply,
  listRecordVersions,
  type SyncRequest,
} from '@tidelock/shared';
import type { Pool } from 'pg';
import { runTransaction, type Queryable } from '../database';
import { RequestError } from '../errors';
import { lockSyncState, readSyncState, writeSyncState } from './repository';
import { buildDocument, buildUpdatedState, isWithinLimits } from './state';

export async function downloadAccount(pool: Pool, accountId: string, nowMs: number) {
  return createSyncReply(buildDocument(await readSyncState(pool, accountId, {})), nowMs);
}

/** Reads, merges and writes. Resolves to the reply, or to null if another write came in between. */
async function attemptMerge(
  database: Queryable,
  accountId: string,
  request: SyncRequest,
  nowMs: number,
) {
  // An uploaded record is always compared with the stored one, whatever `request.versions` claims.
  const clientVersions = { ...request.versions, ...listRecordVersions(request) };
  const stored = await readSyncState(database, accountId, clientVersions);
  const merged = applySyncRequest(buildDocument(stored), request, nowMs);
  const updated = buildUpdatedState(stored, merged);
  if (!isWithinLimits(updated)) throw new RequestError('account_too_large');
  if (!(await writeSyncState(database, accountId, updated))) return null;
  return { ...createSyncReply(merged, nowMs, clientVersions), versions: updated.versions };
}

/** Conflicts are rare, so the first attempt takes no lock. The second holds the row lock. */
export async function mergeIntoAccount(
  pool: Pool,
  accountId: string,
  request: SyncRequest,
  nowMs: number,
) {
  const reply = await attemptMerge(pool, accountId, request, nowMs);
  if (reply) return reply;

  return runTransaction(pool, async (client) => {
    await lockSyncState(client, accountId);
    const lockedReply = await attemptMerge(client, accountId, request, nowMs);
    // Under the lock, only deletion of the account makes the write fail.
    if (!lockedReply) throw new RequestError('invalid_session');
    return lockedReply;
  });
}
