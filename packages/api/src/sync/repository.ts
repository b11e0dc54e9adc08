import { EMPTY_PROGRESS, type RecordVersions } from '@tidelock/shared';
import type { Queryable } from '../database';
import type { RecordBodies, SyncState } from './types';

const EMPTY_SYNC_STATE: SyncState = {
  revision: 0,
  summary: { progress: EMPTY_PROGRESS, timerStartMs: {}, totalRecordLength: 0 },
  versions: {},
  recordBodies: {},
};

interface SyncStateRow {
  revision: number;
  summary: string;
  versions: RecordVersions;
  recordBodies: RecordBodies;
}

/** Reads one snapshot, with only the records whose version is not the one in `clientVersions`. */
export async function readSyncState(
  database: Queryable,
  accountId: string,
  clientVersions: RecordVersions,
): Promise<SyncState> {
  const { rows } = await database.query<SyncStateRow>({
    name: 'read-sync-state',
    text: `SELECT revision, summary, versions, (
             SELECT coalesce(json_object_agg(name, body), '{}') FROM sync_records
             WHERE account_id = $1 AND name = ANY (ARRAY(
               SELECT key FROM jsonb_each_text(versions) WHERE value IS DISTINCT FROM $2::jsonb ->> key
             ))
           ) AS "recordBodies"
           FROM sync_states WHERE account_id = $1`,
    values: [accountId, JSON.stringify(clientVersions)],
  });
  const [row] = rows;
  return row ? { ...row, summary: JSON.parse(row.summary) } : EMPTY_SYNC_STATE;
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
