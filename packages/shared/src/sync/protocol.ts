import { z } from 'zod';
import { entitlementSchema, transactionIdSchema } from '../records/entitlement';
import { FORMAT_VERSION } from '../records/envelope';
import { createMapSchema, idSchema } from '../records/fields';
import {
  buildTables,
  readingDataSchema,
  TABLE_NAMES,
  type ReadingData,
  type RecordTable,
} from '../records/reading-data';
import { UNLOCK_DURATION_SEC } from '../rules/timer';
import { getRecordVersion } from './merge';

/** Maps `<table>.<key>` to the version of that record. */
export const recordVersionsSchema = createMapSchema(z.string().regex(/^[\w.-]{1,66}$/));
export type RecordVersions = z.infer<typeof recordVersionsSchema>;

/** The body of `PUT /sync`. Tables hold only the records that the receiver is not known to have. */
export const syncRequestSchema = readingDataSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  /** Every record that the sender holds. */
  versions: recordVersionsSchema,
  /** Elapsed time of each waiting chapter. */
  timerElapsedMs: createMapSchema(
    z
      .number()
      .min(0)
      .max(UNLOCK_DURATION_SEC * 1000),
  ),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

/** The reply to `POST /entitlements/verify`. */
export const entitlementsReplySchema = z.object({
  entitlements: z.array(entitlementSchema),
  refundedTransactionIds: z.array(transactionIdSchema),
});
export type EntitlementsReply = z.infer<typeof entitlementsReplySchema>;

/** The reply to `GET /sync` and `PUT /sync`. */
export const syncReplySchema = syncRequestSchema.extend(entitlementsReplySchema.shape);
export type SyncReply = z.infer<typeof syncReplySchema>;

/** The body of `POST /session`. */
export const identityProofSchema = z.object({
  provider: z.enum(['apple', 'google']),
  identityToken: z.string().min(1).max(10_000),
  nonce: z.string().regex(/^[\w-]{16,128}$/),
  /** Apple only: exchanged for the token that account deletion must revoke. */
  authorizationCode: z.string().min(1).max(1000).optional(),
});
export type IdentityProof = z.infer<typeof identityProofSchema>;

/** The reply to `POST /session`. `accountId` is the same for every sign-in of one identity. */
export const accountSessionSchema = z.object({ accountId: idSchema, token: z.string().min(1) });
export type AccountSession = z.infer<typeof accountSessionSchema>;

export function listRecordVersions(data: ReadingData): RecordVersions {
  const versions: RecordVersions = {};
  for (const name of TABLE_NAMES) {
    const table: RecordTable = data[name];
    for (const [key, record] of Object.entries(table))
      versions[`${name}.${key}`] = getRecordVersion(record);
  }
  return versions;
}

/** Builds a message for a peer that already holds `peerVersions`. */
export function createSyncMessage(
  data: ReadingData,
  timerElapsedMs: Record<string, number>,
  peerVersions: RecordVersions,
): SyncRequest {
  const versions = listRecordVersions(data);
  const changedTables = buildTables((name) =>
    Object.fromEntries(
      Object.entries(data[name]).filter(
        ([key]) => versions[`${name}.${key}`] !== peerVersions[`${name}.${key}`],
      ),
    ),
  );
  return {
    formatVersion: FORMAT_VERSION,
    progress: data.progress,
    ...changedTables,
    versions,
    timerElapsedMs,
  };
}
