import { PRODUCT_IDS, type ProductId } from '@tidelock/shared';
import type { Purchase, PurchaseIOS } from 'expo-iap';
import type { StorePurchase } from '../services';

export function isProductId(id: string): id is ProductId {
  return PRODUCT_IDS.some((productId) => productId === id);
}

function isApplePurchase(purchase: Purchase): purchase is PurchaseIOS {
  return purchase.store === 'apple';
}

/** Returns null for a purchase that grants nothing: pending, revoked or of an unknown product. */
export function convertPurchase(purchase: Purchase): StorePurchase | null {
  const { productId, purchaseState, purchaseToken: token, transactionDate } = purchase;
  if (purchaseState !== 'purchased' || !isProductId(productId) || !token) return null;

  const isApple = isApplePurchase(purchase);
  if (isApple && purchase.revocationDateIOS) return null;
  return {
    productId,
    purchasedAt: new Date(transactionDate).toISOString(),
    // The server reports refunds under the same ids.
    transactionId: isApple ? (purchase.originalTransactionIdentifierIOS ?? purchase.id) : token,
    receipt: { store: isApple ? 'apple' : 'google', productId, token },
  };
}
