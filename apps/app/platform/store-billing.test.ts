import type { Purchase } from 'expo-iap';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createStoreBilling } from './store-billing';

const { iap, updateListeners, errorListeners } = vi.hoisted(() => {
  type Listener = (event: object) => void;
  const updateListeners = new Set<Listener>();
  const errorListeners = new Set<Listener>();
  const createSubscriber = (listeners: Set<Listener>) => (listener: Listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  const iap = {
    ErrorCode: {
      AlreadyOwned: 'already-owned',
      DeferredPayment: 'deferred-payment',
      Pending: 'pending',
      UserCancelled: 'user-cancelled',
    },
    fetchProducts: vi.fn(),
    finishTransaction: vi.fn(),
    getAvailablePurchases: vi.fn(),
    initConnection: vi.fn(),
    requestPurchase: vi.fn(),
    restorePurchases: vi.fn(),
    purchaseUpdatedListener: createSubscriber(updateListeners),
    purchaseErrorListener: createSubscriber(errorListeners),
  };
  return { iap, updateListeners, errorListeners };
});
vi.mock('expo-iap', () => iap);

const PLAY_PURCHASE: Purchase = {
  id: 'GPA.1',
  store: 'google',
  productId: 'route_a',
  purchaseState: 'purchased',
  purchaseToken: 'play-token',
  transactionDate: Date.UTC(2027, 0, 1),
  isAutoRenewing: false,
  quantity: 1,
};
const APPLE_PURCHASE: Purchase = {
  ...PLAY_PURCHASE,
  id: '2002',
  store: 'apple',
  transactionId: '2002',
  originalTransactionIdentifierIOS: '1001',
  purchaseToken: 'signed.transaction.jws',
};
const EXPECTED_PLAY_PURCHASE = {
  productId: 'route_a',
  transactionId: 'play-token',
  purchasedAt: '2027-01-01T00:00:00.000Z',
  receipt: { store: 'google', productId: 'route_a', token: 'play-token' },
} as const;
const EXPECTED_SUCCESS = { status: 'success', purchase: EXPECTED_PLAY_PURCHASE };

/** Makes `requestPurchase` resolve without a result, and emit `events` afterwards. */
function emitAfterRequest(listeners: typeof updateListeners, ...events: object[]) {
  iap.requestPurchase.mockImplementation(async () => {
    setTimeout(() => events.forEach((event) => listeners.forEach((listener) => listener(event))));
    return null;
  });
}

const buyRouteA = () => createStoreBilling().purchase('route_a');

beforeEach(() => {
  vi.resetAllMocks();
  updateListeners.clear();
  iap.initConnection.mockResolvedValue(true);
  iap.getAvailablePurchases.mockResolvedValue([PLAY_PURCHASE]);
});

describe('purchase', () => {
  test('succeeds on the event for the requested product', async () => {
    emitAfterRequest(updateListeners, { ...PLAY_PURCHASE, productId: 'route_b' }, PLAY_PURCHASE);
    expect(await buyRouteA()).toEqual(EXPECTED_SUCCESS);
  });

  test('identifies an Apple purchase by its original transaction id', async () => {
    iap.requestPurchase.mockResolvedValue(APPLE_PURCHASE);
    expect(await buyRouteA()).toMatchObject({
      purchase: {
        transactionId: '1001',
        receipt: { store: 'apple', token: 'signed.transaction.jws' },
      },
    });
  });

  test('leaves the transaction unfinished', async () => {
    emitAfterRequest(updateListeners, PLAY_PURCHASE);
    await buyRouteA();
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('removes its listeners', async () => {
    emitAfterRequest(updateListeners, PLAY_PURCHASE);
    await buyRouteA();
    expect([...updateListeners, ...errorListeners]).toEqual([]);
  });

  test('reports a pending payment', async () => {
    emitAfterRequest(updateListeners, { ...PLAY_PURCHASE, purchaseState: 'pending' });
    expect(await buyRouteA()).toEqual({ status: 'pending' });
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'failed'],
  ])('reports the error event %s as %s', async (code, status) => {
    emitAfterRequest(errorListeners, { code });
    expect(await buyRouteA()).toEqual({ status });
  });

  test('restores a product that is already owned', async () => {
    iap.requestPurchase.mockRejectedValue({ code: 'already-owned' });
    expect(await buyRouteA()).toEqual(EXPECTED_SUCCESS);
  });
});

describe('getInventory', () => {
  test('separates purchased from pending products', async () => {
    const pendingPurchase = { ...PLAY_PURCHASE, productId: 'route_b', purchaseState: 'pending' };
    iap.getAvailablePurchases.mockResolvedValue([PLAY_PURCHASE, pendingPurchase]);
    expect(await createStoreBilling().getInventory()).toEqual({
      purchases: [EXPECTED_PLAY_PURCHASE],
      pendingProductIds: ['route_b'],
    });
  });

  test.each([
    ['a revoked purchase', { ...APPLE_PURCHASE, revocationDateIOS: Date.UTC(2027, 0, 2) }],
    ['an unknown product', { ...PLAY_PURCHASE, productId: 'route_d' }],
  ])('omits %s', async (_description, purchase) => {
    iap.getAvailablePurchases.mockResolvedValue([purchase]);
    expect((await createStoreBilling().getInventory()).purchases).toEqual([]);
  });

  test('never starts a restore, which can prompt', async () => {
    await createStoreBilling().getInventory();
    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });
});

describe('finish', () => {
  async function finishPurchase(purchase: Purchase) {
    iap.getAvailablePurchases.mockResolvedValue([purchase]);
    const billing = createStoreBilling();
    await billing.getInventory();
    await billing.finish(EXPECTED_PLAY_PURCHASE);
  }

  test('acknowledges without consuming', async () => {
    await finishPurchase(PLAY_PURCHASE);
    expect(iap.finishTransaction).toHaveBeenCalledWith({
      purchase: PLAY_PURCHASE,
      isConsumable: false,
    });
  });

  test('skips a purchase that is already acknowledged', async () => {
    await finishPurchase({ ...PLAY_PURCHASE, isAcknowledgedAndroid: true });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });
});

describe('the connection', () => {
  test('is shared by concurrent calls', async () => {
    const billing = createStoreBilling();
    await Promise.all([billing.getPrices(), billing.getInventory()]);
    expect(iap.initConnection).toHaveBeenCalledOnce();
  });

  test('is retried after a failure', async () => {
    iap.initConnection.mockRejectedValueOnce(new Error('Billing is unavailable.'));
    const billing = createStoreBilling();
    await expect(billing.getInventory()).rejects.toThrow('Billing is unavailable.');
    expect((await billing.getInventory()).purchases).toEqual([EXPECTED_PLAY_PURCHASE]);
  });
});

test('getPrices returns the prices as the store formats them', async () => {
  iap.fetchProducts.mockResolvedValue([{ id: 'route_a', displayPrice: '¥600' }]);
  expect(await createStoreBilling().getPrices()).toEqual({ route_a: '¥600' });
});

test('onPurchase reports a pending purchase once it is approved', () => {
  const listener = vi.fn();
  createStoreBilling().onPurchase(listener);
  for (const purchaseState of ['pending', 'purchased'])
    updateListeners.forEach((emitUpdate) => emitUpdate({ ...PLAY_PURCHASE, purchaseState }));
  expect(listener).toHaveBeenCalledExactlyOnceWith(EXPECTED_PLAY_PURCHASE);
});
