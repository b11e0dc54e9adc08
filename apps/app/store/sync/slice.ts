import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountSession } from '@tidelock/shared';
import type { BackendErrorKind } from '../../services';

interface SyncState {
  session: AccountSession | null;
  isRunning: boolean;
  /** A sync was requested after the running one began. */
  isRequested: boolean;
  lastError: BackendErrorKind | null;
}

const initialState: SyncState = {
  session: null,
  isRunning: false,
  isRequested: false,
  lastError: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged(state, { payload }: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { syncChanged } = syncSlice.actions;
