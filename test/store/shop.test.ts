import { onlineChanged } from '@tidelock/app/store/device-slice';
import { selectChapterAccess } from '@tidelock/app/store/profile/selectors';
import { watchVideo } from '@tidelock/app/store/profile/unlock-thunks';
import { buyProduct, refreshShop, restorePurchases } from '@tidelock/app/store/shop/thunks';
import { beforeEach, expect, it, vi } from 'vitest';
import { launchHeadlessApp } from '../support/headless-app';
import { createPurchase } from '../support/test-services';

const getAccess = (device = app) => selectChapterAccess(device.getState(), 'a2');

let app;
beforeEach(async () => {
  app = await launchHeadlessApp();
  await app.readChapters(['a1']);
  await app.persist();
});

it('opens a chapter after 20 hours with the app closed', async () => {
  const clock = {
    getSample: () => ({ wallMs: Date.now() + 72_000_000, monotonicMs: 0, processId: 'later' }),
  };
  expect(getAccess(await app.relaunch({ clock }))).toBe('unlocked');
});

it.each([
  ['is aborted', { show: async () => 'aborted' }],
  ['fails', { show: async () => 'failed' }],
  ['throws', { show: () => Promise.reject(new Error('No fill.')) }],
  ['is not ready', { isReady: async () => false }],
])('keeps waiting when the video %s', async (_name, ads) => {
  Object.assign(app.services.ads, ads);
  await app.dispatch(watchVideo('a2'));
  expect([getAccess(), app.getState().notice.key]).toEqual(['waiting', 'videoUnavailable']);
});

it.each([
  ['a video', watchVideo('a2')],
  ['a purchase', buyProduct('route_a')],
  ['a restore', restorePurchases()],
])('shows the offline notice for %s', async (_name, thunk) => {
  app.dispatch(onlineChanged(false));
  await app.dispatch(thunk);
  expect([getAccess(), app.getState().notice.key]).toEqual(['waiting', 'offline']);
});

it('changes nothing for a cancelled purchase', async () => {
  app.services.billing.purchase = async () => ({ status: 'cancelled' });
  const before = app.getState();
  await app.dispatch(buyProduct('route_a'));
  expect(app.getState()).toEqual(before);
});

it('unlocks a pending purchase once the store approves it', async () => {
  app.services.billing.purchase = async () => ({ status: 'pending' });
  await app.dispatch(buyProduct('route_a'));
  expect(getAccess()).toBe('waiting');
  app.services.billing.getInventory = async () => ({
    purchases: [createPurchase('route_a')],
    pendingProductIds: [],
  });
  await app.dispatch(refreshShop());
  expect(getAccess()).toBe('unlocked');
});

it.each([
  [false, 1],
  [true, 0],
])(
  'finishes a purchase only once it is stored (storage full: %s)',
  async (isFull, expectedCount) => {
    const finish = vi.spyOn(app.services.billing, 'finish');
    app.storage.isFull = isFull;
    await app.dispatch(buyProduct('route_a'));
    expect([getAccess(), finish.mock.calls.length]).toEqual(['unlocked', expectedCount]);
  },
);

it('revokes nothing when the store reports no purchases', async () => {
  await app.dispatch(buyProduct('route_a'));
  await app.dispatch(refreshShop());
  expect(getAccess()).toBe('unlocked');
});
