import { transactionIdSchema } from '@tidelock/shared';
import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';
import { getErrorMessage, RequestError } from '../errors';
import type { GooglePlaySettings } from '../provider-settings';
import type { GooglePlayClient } from './types';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const PURCHASE_STATE = { purchased: 0, cancelled: 1, pending: 2 } as const;
/** A malformed token, an unknown token or product, and a token that is no longer valid. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

// The token becomes a path segment, where `.` and `..` would address another resource.
const purchaseTokenSchema = transactionIdSchema.regex(/[^.]/);
const productPurchaseSchema = z.object({
  purchaseState: z.enum(PURCHASE_STATE),
  purchaseTimeMillis: z.coerce.number(),
  productId: z.string().optional(),
});
const voidedPurchasesSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

function createOutageError(detail: string): RequestError {
  return new RequestError('provider_unavailable', `Google Play: ${detail}`);
}

async function parseReply<Reply>(response: Response, schema: z.ZodType<Reply>): Promise<Reply> {
  if (!response.ok) throw createOutageError(`status ${response.status}`);
  return schema.parse(await response.json());
}

export function createGooglePlay(
  { packageName, clientEmail, privateKey }: GooglePlaySettings,
  sendRequest: typeof fetch,
): GooglePlayClient {
  const serviceAccount = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporter: new gaxios.Gaxios({ fetchImplementation: sendRequest }),
  });

  async function fetchPurchases(path: string): Promise<Response> {
    try {
      const url = `${API_URL}/applications/${packageName}/purchases/${path}`;
      return await sendRequest(url, { headers: await serviceAccount.getRequestHeaders() });
    } catch (error) {
      throw createOutageError(getErrorMessage(error));
    }
  }

  return {
    async verifyReceipt({ productId, token }) {
      if (!purchaseTokenSchema.safeParse(token).success) throw new RequestError('invalid_receipt');
      const response = await fetchPurchases(
        `products/${productId}/tokens/${encodeURIComponent(token)}`,
      );
      if (INVALID_TOKEN_STATUSES.includes(response.status))
        throw new RequestError('invalid_receipt');
      const purchase = await parseReply(response, productPurchaseSchema);
      const isOtherProduct = purchase.productId !== undefined && purchase.productId !== productId;
      if (isOtherProduct || purchase.purchaseState === PURCHASE_STATE.pending)
        throw new RequestError('invalid_receipt');
      return {
        productId,
        transactionId: token,
        purchasedAt: new Date(purchase.purchaseTimeMillis).toISOString(),
        isRefunded: purchase.purchaseState === PURCHASE_STATE.cancelled,
      };
    },

    async listRefundedTransactionIds() {
      const purchaseTokens: string[] = [];
      let pageToken: string | undefined;
      do {
        const query = new URLSearchParams(pageToken ? { token: pageToken } : {});
        const response = await fetchPurchases(`voidedpurchases?${query}`);
        const page = await parseReply(response, voidedPurchasesSchema);
        purchaseTokens.push(...page.voidedPurchases.map(({ purchaseToken }) => purchaseToken));
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
      return purchaseTokens;
    },
  };
}
