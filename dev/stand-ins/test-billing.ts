import { nanoid } from '@reduxjs/toolkit';
import type { Billing, PurchaseResult, StorePurchase } from '@tidelock/app/services';
import type { ProductId } from '@tidelock/shared';
import { getDevState, updateDevState } from '../dev-state';
import { TEST_RECEIPT_PREFIX } from '../test-credentials';
import { showPrompt } from './prompt';

const PRICES = { route_a: '$4.99', route_b: '$4.99', route_c: '$4.99', all_routes: '$11.99' };
const purchaseListeners = new Set<(purchase: StorePurchase) => void>();

async function completePurchase(productId: ProductId): Promise<StorePurchase> {
  const transactionId = nanoid();
  const purchase: StorePurchase = {
    productId,
    transactionId,
    purchasedAt: new Date().toISOString(),
    receipt: { store: 'google', productId, token: TEST_RECEIPT_PREFIX + transactionId },
  };
  const { purchases, pendingProductIds } = getDevState();
  await updateDevState({
    purchases: [...purchases, purchase],
    pendingProductIds: pendingProductIds.filter((id) => id !== productId),
  });
  return purchase;
}

export async function approvePendingPurchases(): Promise<void> {
  for (const productId of getDevState().pendingProductIds) {
    const purchase = await completePurchase(productId);
    purchaseListeners.forEach((listener) => listener(purchase));
  }
}

export const testBilling: Billing = {
  getPrices: async () => PRICES,
  getInventory: async () =>
    getDevState().needsRestore ? { ...getDevState(), purchases: [] } : getDevState(),
  restore: () => updateDevState({ needsRestore: false }).then(getDevState),
  finish: async () => undefined,
  async purchase(productId) {
    const status = await showPrompt<PurchaseResult['status']>(
      { title: 'Test store', body: `${productId} for ${PRICES[productId]}. Nothing is charged.` },
      [
        ['Confirm purchase', 'success'],
        ['Hold for approval', 'pending'],
        ['Cancel', 'cancelled'],
      ],
    );
    if (status === 'success') return { status, purchase: await completePurchase(productId) };
    if (status === 'pending')
      await updateDevState({ pendingProductIds: [...getDevState().pendingProductIds, productId] });
    return { status };
  },
  onPurchase(listener) {
    purchaseListeners.add(listener);
    return () => purchaseListeners.delete(listener);
  },
};
