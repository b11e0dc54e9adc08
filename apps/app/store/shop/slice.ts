import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { entitlementSchema, receiptSchema, type ProductId } from '@tidelock/shared';
import type { z } from 'zod';
import type { StorePrices } from '../../services';

/** `receipt` is kept until the server has answered for it. */
export const storedEntitlementSchema = entitlementSchema.extend({
  receipt: receiptSchema.optional(),
});
export type StoredEntitlement = z.infer<typeof storedEntitlementSchema>;

type ShopActivity = ProductId | 'restore' | 'video' | null;

interface ShopState {
  entitlements: StoredEntitlement[];
  pendingProductIds: ProductId[];
  prices: StorePrices;
  /** The purchase, restore or video in progress. One runs at a time. */
  activity: ShopActivity;
}

const initialState: ShopState = {
  entitlements: [],
  pendingProductIds: [],
  prices: {},
  activity: null,
};

export const shopSlice = createSlice({
  name: 'shop',
  initialState,
  reducers: {
    shopChanged(state, { payload }: PayloadAction<Partial<Omit<ShopState, 'activity'>>>) {
      Object.assign(state, payload);
    },
    shopActivityChanged(state, { payload }: PayloadAction<ShopActivity>) {
      state.activity = payload;
    },
  },
});

export const { shopChanged, shopActivityChanged } = shopSlice.actions;
