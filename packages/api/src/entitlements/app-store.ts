import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { PRODUCT_IDS, transactionIdSchema } from '@tidelock/shared';
import { z } from 'zod';
import { signAppleToken } from '../apple-token';
import { getErrorMessage, RequestError, type ErrorCode } from '../errors';
import type { AppStoreSettings } from '../provider-settings';
import type { AppStoreClient, StoreTransaction } from './types';

const ENDPOINT_BY_ENVIRONMENT = {
  Production: { environment: Environment.PRODUCTION, origin: 'https://api.storekit.apple.com' },
  Sandbox: { environment: Environment.SANDBOX, origin: 'https://api.storekit-sandbox.apple.com' },
};

const REFUND_NOTIFICATION_TYPES: (string | undefined)[] = [
  NotificationTypeV2.REFUND,
  NotificationTypeV2.REFUND_REVERSED,
  NotificationTypeV2.REVOKE,
];

const transactionSchema = z.object({
  transactionId: transactionIdSchema,
  originalTransactionId: transactionIdSchema,
  productId: z.enum(PRODUCT_IDS),
  originalPurchaseDate: z.number(),
  revocationDate: z.number().optional(),
});
const transactionInfoSchema = z.object({ signedTransactionInfo: z.string() });

function convertVerificationError(error: unknown, code: ErrorCode): RequestError {
  const isRetryable =
    error instanceof VerificationException &&
    error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  return isRetryable
    ? new RequestError('provider_unavailable', 'App Store: the OCSP request failed.')
    : new RequestError(code);
}

export function createAppStore(
  settings: AppStoreSettings,
  sendRequest: typeof fetch,
): AppStoreClient {
  const { environment, origin } = ENDPOINT_BY_ENVIRONMENT[settings.environment];
  const apiClaims = { iss: settings.issuerId, aud: 'appstoreconnect-v1', bid: settings.bundleId };
  const verifier = new SignedDataVerifier(
    settings.rootCertificates,
    settings.checksCertificateRevocation,
    environment,
    settings.bundleId,
    settings.appId,
  );

  async function decodeTransaction(signedTransaction: string) {
    try {
      return transactionSchema.parse(await verifier.verifyAndDecodeTransaction(signedTransaction));
    } catch (error) {
      throw convertVerificationError(error, 'invalid_receipt');
    }
  }

  /** Get Transaction Info. The library's own API client has no timeout, so it is not used. */
  async function fetchSignedTransaction(transactionId: string, nowMs: number): Promise<string> {
    const url = `${origin}/inApps/v1/transactions/${encodeURIComponent(transactionId)}`;
    const headers = { Authorization: `Bearer ${await signAppleToken(settings, apiClaims, nowMs)}` };
    try {
      const response = await sendRequest(url, { headers });
      if (!response.ok) throw new Error(`status ${response.status}`);
      return transactionInfoSchema.parse(await response.json()).signedTransactionInfo;
    } catch (error) {
      throw new RequestError('provider_unavailable', `App Store: ${getErrorMessage(error)}`);
    }
  }

  /** A transaction signed before its refund still verifies, so only a fresh copy is trusted. */
  async function refreshTransaction(
    signedTransaction: string,
    nowMs: number,
  ): Promise<StoreTransaction> {
    const { transactionId } = await decodeTransaction(signedTransaction);
    const current = await decodeTransaction(await fetchSignedTransaction(transactionId, nowMs));
    return {
      productId: current.productId,
      transactionId: current.originalTransactionId,
      purchasedAt: new Date(current.originalPurchaseDate).toISOString(),
      isRefunded: current.revocationDate !== undefined,
    };
  }

  return {
    verifyReceipt: ({ token }, nowMs) => refreshTransaction(token, nowMs),
    async verifyRefundNotification(signedPayload, nowMs) {
      const { notificationType, data } = await verifier
        .verifyAndDecodeNotification(signedPayload)
        .catch((error: unknown) => {
          throw convertVerificationError(error, 'invalid_notification');
        });
      if (!REFUND_NOTIFICATION_TYPES.includes(notificationType)) return null;
      if (!data?.signedTransactionInfo) throw new RequestError('invalid_notification');
      return refreshTransaction(data.signedTransactionInfo, nowMs);
    },
  };
}
