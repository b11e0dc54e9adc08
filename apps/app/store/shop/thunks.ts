import { mergeEntitlements, type ProductId } from '@tidelock/shared';
import type { StoreInventory, StorePurchase } from '../../services';
import { noticeShown } from '../notice-slice';
import { updateUnlocks } from '../profile/unlock-thunks';
import { requireOnline } from '../require-online';
import { persistState } from '../storage/persist';
import type { AppThunk } from '../types';
import { shopActivityChanged, shopChanged } from './slice';

export const grantPurchases =
  (purchases: StorePurchase[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { billing }) => {
    if (purchases.length === 0) return;
    dispatch(
      shopChanged({ entitlements: mergeEntitlements(getState().shop.entitlements, purchases) }),
    );
    dispatch(updateUnlocks());
    // The store delivers an unfinished purchase again, so one that was not stored stays unfinished.
    if (await dispatch(persistState()))
      await Promise.allSettled(purchases.map((purchase) => billing.finish(purchase)));
  };

const applyInventory =
  ({ purchases, pendingProductIds }: StoreInventory): AppThunk<Promise<void>> =>
  (dispatch) => {
    dispatch(shopChanged({ pendingProductIds }));
    return dispatch(grantPurchases(purchases));
  };

/** Fetches prices and purchases approved meanwhile. A failed query changes nothing. */
export const refreshShop =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { billing }) => {
    await Promise.allSettled([
      billing.getPrices().then((prices) => dispatch(shopChanged({ prices }))),
      billing.getInventory().then((inventory) => dispatch(applyInventory(inventory))),
    ]);
  };

const runStoreTask =
  (activity: ProductId | 'restore', task: AppThunk<Promise<void>>): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (getState().shop.activity || !dispatch(requireOnline())) return;
    dispatch(shopActivityChanged(activity));
    await dispatch(task).catch(() => dispatch(noticeShown({ key: 'storeFailed', tone: 'error' })));
    dispatch(shopActivityChanged(null));
  };

export const buyProduct = (productId: ProductId) =>
  runStoreTask(productId, async (dispatch, getState, { billing }) => {
    const result = await billing.purchase(productId);
    if (result.status === 'success') {
      dispatch(noticeShown({ key: 'purchased', tone: 'success' }));
      await dispatch(grantPurchases([result.purchase]));
    } else if (result.status === 'pending') {
      dispatch(
        shopChanged({ pendingProductIds: [...getState().shop.pendingProductIds, productId] }),
      );
      dispatch(noticeShown({ key: 'purchasePending', tone: 'info' }));
    } else if (result.status === 'failed') {
      dispatch(noticeShown({ key: 'storeFailed', tone: 'error' }));
    }
  });

export const restorePurchases = () =>
  runStoreTask('restore', async (dispatch, _getState, { billing }) => {
    const inventory = await billing.restore();
    dispatch(
      noticeShown(
        inventory.purchases.length > 0
          ? { key: 'restored', tone: 'success' }
          : { key: 'nothingToRestore', tone: 'info' },
      ),
    );
    await dispatch(applyInventory(inventory));
  });
