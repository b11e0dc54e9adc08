import { EMPTY_PROGRESS, type EntitlementsReply, type RecordVersions } from '@tidelock/shared';
import type { Queryable } from '../database';
import { SELECT_ENTITLEMENTS_REPLY } from '../entitlements/repository';
import { RequestError } from '../errors';
import type { SyncState, SyncSummary } from './types';

const EMPTY_SUMMARY: SyncSummary = {
  progress: EMPTY_PROGRESS,
  timerStartMs: {},
  totalRecordLength: 0,
};

interface SnapshotRow extends Omit<SyncState, 'summary'> {
  /** Null before the first write. */
  summary: string | null;
  entitlementsReply: EntitlementsReply;
}

/** Loads only the records whose version is not the one in `clientVersions`. */
export async function readAccountSnapshot(
  database: Queryable,
  accountId: string,
  clientVersions: RecordVersions,
): Promise<{ state: SyncState; entitlementsReply: EntitlementsReply }> {
  const { rows } = await database.query<SnapshotRow>({
    name: 'read-account-snapshot',
    text: `SELECT coalesce(revision, 0) AS revision, summary, coalesce(versions, '{}') AS versions,
             (
               SELECT coalesce(json_object_agg(name, body), '{}') FROM sync_records
               WHERE account_id = $1 AND name = ANY (ARRAY(
                 SELECT key FROM jsonb_each_text(versions)
                 WHERE value IS DISTINCT FROM $2::jsonb ->> key
               ))
             ) AS "recordBodies",
             (${SELECT_ENTITLEMENTS_REPLY}) AS "entitlementsReply"
           FROM accounts LEFT JOIN sync_states ON account_id = id
           WHERE id = $1`,
    values: [accountId, JSON.stringify(clientVersions)],
  });
  // The account was deleted after its session was checked.
  if (!rows[0]) throw new RequestError('invalid_session');
  const { revision, versions, recordBodies, entitlementsReply } = rows[0];
  const summary = rows[0].summary ? JSON.parse(rows[0].summary) : EMPTY_SUMMARY;
  return { state: { revision, summary, versions, recordBodies }, entitlementsReply };
}

/**
 * Writes `state` and its records in one statement. Writes nothing and returns false if the stored
 * revision is no longer `state.revision`, or the account was deleted.
 */
export async function writeSyncState(
  database: Queryable,
  accountId: string,
  { revision, summary, versions, recordBodies }: SyncState,
): Promise<boolean> {
  const { rowCount } = await database.query({
    name: 'write-sync-state',
    text: `WITH written_state AS (
             INSERT INTO sync_states (account_id, revision, summary, versions)
             SELECT id, $2 + 1, $3, $4 FROM accounts WHERE id = $1
             ON CONFLICT (account_id) DO UPDATE
             SET revision = excluded.revision, summary = excluded.summary, versions = excluded.versions
             WHERE sync_states.revision = $2
             RETURNING account_id
           ), written_records AS (
             INSERT INTO sync_records (account_id, name, body)
             SELECT account_id, key, value FROM written_state, json_each_text($5)
             ON CONFLICT (account_id, name) DO UPDATE SET body = excluded.body
           )
           SELECT 1 FROM written_state`,
    values: [
      accountId,
      revision,
      JSON.stringify(summary),
      JSON.stringify(versions),
      JSON.stringify(recordBodies),
    ],
  });
  return rowCount === 1;
}

/** Blocks other writers until the transaction on `client` ends. */
export async function lockSyncState(client: Queryable, accountId: string): Promise<void> {
  await client.query('SELECT 1 FROM sync_states WHERE account_id = $1 FOR UPDATE', [accountId]);
}
