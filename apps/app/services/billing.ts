import type { Entitlement, ProductId, Receipt } from '@tidelock/shared';

export interface StorePurchase extends Entitlement {
  receipt: Receipt;
}

export type PurchaseResult =
  { status: 'success'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' | 'failed' };

export interface StoreInventory {
  purchases: StorePurchase[];
  pendingProductIds: ProductId[];
}

/** Formatted by the store, in the reader's currency. */
export type StorePrices = Partial<Record<ProductId, string>>;

export interface Billing {
  getPrices(): Promise<StorePrices>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Never prompts. */
  getInventory(): Promise<StoreInventory>;
  /** May ask the reader to sign in to the store. */
  restore(): Promise<StoreInventory>;
  /** Acknowledges a purchase once it is stored. Safe to repeat. */
  finish(purchase: StorePurchase): Promise<void>;
  /** Reports purchases that complete outside `purchase`. Returns an unsubscribe function. */
  onPurchase(listener: (purchase: StorePurchase) => void): () => void;
}
