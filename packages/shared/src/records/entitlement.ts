import { z } from 'zod';
import { timestampSchema } from './fields';

export const PRODUCT_IDS = ['route_a', 'route_b', 'route_c', 'all_routes'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];
export const PRODUCT_BY_ROUTE = { A: 'route_a', B: 'route_b', C: 'route_c' } as const;

export const transactionIdSchema = z.string().regex(/^[\x21-\x7e]{1,512}$/);

export const entitlementSchema = z.object({
  productId: z.enum(PRODUCT_IDS),
  purchasedAt: timestampSchema,
  /** Apple's original transaction id, or Google's purchase token. */
  transactionId: transactionIdSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  productId: z.enum(PRODUCT_IDS),
  /** Apple's signed transaction, or Google's purchase token. */
  token: z
    .string()
    .max(20_000)
    .regex(/^[\x21-\x7e]+$/),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Unions by transaction, keeping the `local` copy of each. Only a reported refund removes one. */
export function mergeEntitlements<Item extends Entitlement>(
  local: readonly Item[],
  incoming: readonly Item[],
  refundedTransactionIds: readonly string[] = [],
): Item[] {
  const byTransaction = new Map([...incoming, ...local].map((item) => [item.transactionId, item]));
  return [...byTransaction.values()].filter(
    ({ transactionId }) => !refundedTransactionIds.includes(transactionId),
  );
}
