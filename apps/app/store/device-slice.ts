import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isLaunched: false, isForeground: true, isOnline: true },
  reducers: {
    appLaunched(state) {
      state.isLaunched = true;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
});

export const { appLaunched, foregroundChanged, onlineChanged } = deviceSlice.actions;
