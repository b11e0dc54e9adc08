import { noticeShown } from '../notice-slice';
import { profileChanged } from '../profile/slice';
import { requireOnline } from '../require-online';
import { persistState } from '../storage/persist';
import type { AppThunk } from '../types';
import { syncChanged } from './slice';
import { requestSync } from './sync-thunks';

export const signIn =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { account, backend }) => {
    if (!dispatch(requireOnline())) return;
    try {
      const proof = await account.requestProof();
      if (!proof) return;
      const session = await backend.createSession(proof);
      await account.saveSession(session);
      dispatch(syncChanged({ session, lastError: null }));
      await dispatch(requestSync());
    } catch {
      dispatch(noticeShown({ key: 'signInFailed', tone: 'error' }));
    }
  };

/** Keeps this device's reading and purchases. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { account }) => {
    dispatch(syncChanged({ session: null, lastError: null }));
    // The account may be deleted before the next sign-in, which must then upload everything.
    dispatch(profileChanged({ serverVersions: {}, lastSyncedAt: null }));
    await Promise.all([account.saveSession(null), dispatch(persistState())]);
  };

export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    const { session } = getState().sync;
    if (!session || !dispatch(requireOnline())) return;
    try {
      await backend.deleteAccount(session.token);
      await dispatch(signOut());
      dispatch(noticeShown({ key: 'accountDeleted', tone: 'success' }));
    } catch {
      dispatch(noticeShown({ key: 'accountDeleteFailed', tone: 'error' }));
    }
  };

export const syncNow = (): AppThunk<Promise<void>> => async (dispatch) => {
  if (dispatch(requireOnline())) await dispatch(requestSync());
};
