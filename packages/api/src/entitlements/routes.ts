import { receiptSchema } from '@tidelock/shared';
import { Hono } from 'hono';
import { z } from 'zod';
import type { SessionGuard } from '../auth/session-guard';
import { runTransaction } from '../database';
import { RequestError, requireProvider } from '../errors';
import { readJsonBody, validateBody } from '../http/request-body';
import type { ServerContext } from '../types';
import { claimEntitlement, deleteRefund, readEntitlements, recordRefunds } from './repository';

const appleNotificationSchema = z.object({ signedPayload: z.string() });

export function createEntitlementRoutes(
  { pool, providers, getNowMs }: ServerContext,
  sessionGuard: SessionGuard,
) {
  const routes = new Hono();

  routes.post('/verify', sessionGuard, async (context) => {
    const { accountId } = context.var;
    const receipt = validateBody(receiptSchema, await readJsonBody(context));
    const store = requireProvider(providers.stores[receipt.store], `the ${receipt.store} store`);
    const transaction = await store.verifyReceipt(receipt, getNowMs());
    if (transaction.productId !== receipt.productId) throw new RequestError('invalid_receipt');

    // A refunded transaction is claimed too, so that the account's devices learn of the refund.
    await runTransaction(pool, async (client) => {
      if (!(await claimEntitlement(client, accountId, transaction)))
        throw new RequestError('receipt_owned_by_another_account');
      if (transaction.isRefunded) await recordRefunds(client, [transaction.transactionId]);
    });
    return context.json(await readEntitlements(pool, accountId));
  });

  // App Store Server Notifications V2. Apple's signature is the authentication.
  routes.post('/apple-notifications', async (context) => {
    const { signedPayload } = validateBody(appleNotificationSchema, await readJsonBody(context));
    const appStore = requireProvider(providers.stores.apple, 'the apple store');
    const transaction = await appStore.verifyRefundNotification(signedPayload, getNowMs());
    if (transaction?.isRefunded) await recordRefunds(pool, [transaction.transactionId]);
    else if (transaction) await deleteRefund(pool, transaction.transactionId);
    return context.body(null, 200);
  });

  return routes;
}
