import type { Entitlement, Receipt } from '@tidelock/shared';

export interface StoreTransaction extends Entitlement {
  isRefunded: boolean;
}

interface StoreClient {
  /** Asks the store for the current state. Rejects with `invalid_receipt` or `provider_unavailable`. */
  verifyReceipt(receipt: Receipt, nowMs: number): Promise<StoreTransaction>;
}

export interface AppStoreClient extends StoreClient {
  /** Resolves to the transaction's current state, or null if the notification is not about a refund. */
  verifyRefundNotification(signedPayload: string, nowMs: number): Promise<StoreTransaction | null>;
}

export interface GooglePlayClient extends StoreClient {
  /** Covers the last 30 days. */
  listRefundedTransactionIds(): Promise<string[]>;
}
