import { PRODUCT_IDS, type ProductId } from '@tidelock/shared';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import type { Billing, PurchaseResult, StoreInventory, StorePurchase } from '../services';
import { convertPurchase, isProductId } from './store-purchase';

/** The store reports the outcome as an event, as the call's own result, or as both. */
function runPurchaseFlow(productId: ProductId): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    function resolveIfRequested(purchase: Purchase | null) {
      if (purchase?.productId === productId) resolve(purchase);
    }
    subscriptions.push(purchaseUpdatedListener(resolveIfRequested), purchaseErrorListener(reject));
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: productId }, google: { skus: [productId] } },
    }).then((result) => [result].flat().forEach(resolveIfRequested), reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

/** StoreKit on iOS and Play Billing on Android. */
export function createStoreBilling(): Billing {
  /** `finishTransaction` needs the store's own object. */
  const purchaseByTransactionId = new Map<string, Purchase>();
  let connection: Promise<boolean> | undefined;

  /** Connects first if needed. A failure may be a lost connection, so the next call connects again. */
  async function callStore<Result>(request: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= initConnection();
      if (!(await connection)) throw new Error('initConnection returned false.');
      return await request();
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  function trackPurchase(purchase: Purchase): StorePurchase | null {
    const storePurchase = convertPurchase(purchase);
    if (storePurchase) purchaseByTransactionId.set(storePurchase.transactionId, purchase);
    return storePurchase;
  }

  async function getInventory(): Promise<StoreInventory> {
    const purchases = await callStore(getAvailablePurchases);
    return {
      purchases: purchases.map(trackPurchase).filter((purchase) => purchase !== null),
      pendingProductIds: purchases
        .filter(({ purchaseState }) => purchaseState === 'pending')
        .map(({ productId }) => productId)
        .filter(isProductId),
    };
  }

  async function restore(): Promise<StoreInventory> {
    await callStore(restorePurchases);
    return getInventory();
  }

  async function handlePurchaseError(
    productId: ProductId,
    code: ErrorCode | undefined,
  ): Promise<PurchaseResult> {
    switch (code) {
      case ErrorCode.UserCancelled:
        return { status: 'cancelled' };
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return { status: 'pending' };
      case ErrorCode.AlreadyOwned: {
        const purchase = (await restore()).purchases.find((owned) => owned.productId === productId);
        return purchase ? { status: 'success', purchase } : { status: 'failed' };
      }
      default:
        return { status: 'failed' };
    }
  }

  return {
    getInventory,
    restore,
    async getPrices() {
      const products = await callStore(() =>
        fetchProducts({ skus: [...PRODUCT_IDS], type: 'in-app' }),
      );
      return Object.fromEntries((products ?? []).map(({ id, displayPrice }) => [id, displayPrice]));
    },
    async purchase(productId) {
      try {
        const outcome = await callStore(() => runPurchaseFlow(productId));
        const purchase = trackPurchase(outcome);
        if (purchase) return { status: 'success', purchase };
        return { status: outcome.purchaseState === 'pending' ? 'pending' : 'failed' };
      } catch (error) {
        return handlePurchaseError(productId, (error as { code?: ErrorCode }).code);
      }
    },
    async finish({ transactionId }) {
      const purchase = purchaseByTransactionId.get(transactionId);
      if (!purchase || ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid))
        return;
      await callStore(() => finishTransaction({ purchase, isConsumable: false }));
    },
    onPurchase(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        const storePurchase = trackPurchase(purchase);
        if (storePurchase) listener(storePurchase);
      });
      return () => subscription.remove();
    },
  };
}
