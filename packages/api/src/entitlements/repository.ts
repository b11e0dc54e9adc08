import type { Entitlement, EntitlementsReply } from '@tidelock/shared';
import type { Queryable } from '../database';
import type { StoreTransaction } from './types';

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

export async function readEntitlements(
  database: Queryable,
  accountId: string,
): Promise<EntitlementsReply> {
  const { rows } = await database.query<
    Omit<StoreTransaction, 'purchasedAt'> & { purchasedAt: Date }
  >({
    name: 'read-entitlements',
    text: `SELECT transaction_id AS "transactionId", product_id AS "productId",
                  purchased_at AS "purchasedAt", refunds.transaction_id IS NOT NULL AS "isRefunded"
           FROM entitlements LEFT JOIN refunds USING (transaction_id)
           WHERE account_id = $1 ORDER BY purchased_at`,
    values: [accountId],
  });
  const reply: EntitlementsReply = { entitlements: [], refundedTransactionIds: [] };
  for (const { isRefunded, purchasedAt, ...ids } of rows) {
    if (isRefunded) reply.refundedTransactionIds.push(ids.transactionId);
    else reply.entitlements.push({ ...ids, purchasedAt: purchasedAt.toISOString() });
  }
  return reply;
}
