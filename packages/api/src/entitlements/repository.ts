import type { Entitlement, EntitlementsReply } from '@tidelock/shared';
import type { Queryable } from '../database';

/** Returns false if the transaction is bound to another account. */
export async function claimEntitlement(
  database: Queryable,
  accountId: string,
  { transactionId, productId, purchasedAt }: Entitlement,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO entitlements (transaction_id, account_id, product_id, purchased_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (transaction_id) DO UPDATE SET purchased_at = excluded.purchased_at
     WHERE entitlements.account_id = excluded.account_id`,
    [transactionId, accountId, productId, purchasedAt],
  );
  return rowCount === 1;
}

export async function recordRefunds(database: Queryable, transactionIds: string[]) {
  await database.query(
    'INSERT INTO refunds (transaction_id) SELECT unnest($1::text[]) ON CONFLICT DO NOTHING',
    [transactionIds],
  );
}

export async function deleteRefund(database: Queryable, transactionId: string) {
  await database.query('DELETE FROM refunds WHERE transaction_id = $1', [transactionId]);
}

/** Selects the `EntitlementsReply` of account `$1`. Sync embeds it, which saves a round trip. */
export const SELECT_ENTITLEMENTS_REPLY = `
  SELECT json_build_object(
    'entitlements', coalesce(json_agg(json_build_object(
      'productId', product_id,
      'transactionId', transaction_id,
      'purchasedAt', to_char(purchased_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    ) ORDER BY purchased_at) FILTER (WHERE refunds IS NULL), '[]'),
    'refundedTransactionIds', coalesce(json_agg(transaction_id) FILTER (WHERE refunds IS NOT NULL), '[]')
  ) AS reply
  FROM entitlements LEFT JOIN refunds USING (transaction_id)
  WHERE account_id = $1`;

export async function readEntitlements(database: Queryable, accountId: string) {
  const { rows } = await database.query<{ reply: EntitlementsReply }>(SELECT_ENTITLEMENTS_REPLY, [
    accountId,
  ]);
  return rows[0]?.reply;
}
