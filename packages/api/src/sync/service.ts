import {
  applySyncRequest,
  createSyncReply,
  listRecordVersions,
  type SyncReply,
  type SyncRequest,
} from '@tidelock/shared';
import type { Pool } from 'pg';
import { runTransaction, type Queryable } from '../database';
import { RequestError } from '../errors';
import { lockSyncState, readAccountSnapshot, writeSyncState } from './repository';
import { buildDocument, buildUpdatedState, isWithinLimits } from './state';

export async function downloadAccount(
  pool: Pool,
  accountId: string,
  nowMs: number,
): Promise<SyncReply> {
  const { state, entitlementsReply } = await readAccountSnapshot(pool, accountId, {});
  return { ...createSyncReply(buildDocument(state), nowMs), ...entitlementsReply };
}

/** Reads, merges and writes. Resolves to the reply, or to null if another write came in between. */
async function attemptMerge(
  database: Queryable,
  accountId: string,
  request: SyncRequest,
  nowMs: number,
): Promise<SyncReply | null> {
  // An uploaded record is always compared with the stored one, whatever `request.versions` claims.
  const clientVersions = { ...request.versions, ...listRecordVersions(request) };
  const { state, entitlementsReply } = await readAccountSnapshot(
    database,
    accountId,
    clientVersions,
  );
  const merged = applySyncRequest(buildDocument(state), request, nowMs);
  const updated = buildUpdatedState(state, merged);
  if (!isWithinLimits(updated)) throw new RequestError('account_too_large');
  if (!(await writeSyncState(database, accountId, updated))) return null;
  return {
    ...createSyncReply(merged, nowMs, clientVersions),
    versions: updated.versions,
    ...entitlementsReply,
  };
}

/** Conflicts are rare, so the first attempt takes no lock. The second holds the row lock. */
export async function mergeIntoAccount(
  pool: Pool,
  accountId: string,
  request: SyncRequest,
  nowMs: number,
): Promise<SyncReply> {
  const reply = await attemptMerge(pool, accountId, request, nowMs);
  if (reply) return reply;

  return runTransaction(pool, async (client) => {
    await lockSyncState(client, accountId);
    const lockedReply = await attemptMerge(client, accountId, request, nowMs);
    if (!lockedReply) throw new Error('sync_states.revision changed under its row lock.');
    return lockedReply;
  });
}
