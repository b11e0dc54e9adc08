import {
  createSyncRequest,
  findDisplacedSaves,
  mergeEntitlements,
  mergeReadingData,
  type AccountSession,
  type EntitlementsReply,
  type SyncReply,
} from '@tidelock/shared';
import { BackendError } from '../../services';
import { profileChanged } from '../profile/slice';
import { updateUnlocks } from '../profile/unlock-thunks';
import { recordOpenReading } from '../reader/open-thunks';
import { shopChanged } from '../shop/slice';
import { persistState } from '../storage/persist';
import type { AppThunk } from '../types';
import { protectBookmark } from './protect-bookmark';
import { syncChanged } from './slice';
import { switchProfile } from './switch-profile';

const applyEntitlements =
  ({ entitlements, refundedTransactionIds }: EntitlementsReply): AppThunk =>
  (dispatch, getState) => {
    dispatch(
      shopChanged({
        entitlements: mergeEntitlements(
          getState().shop.entitlements,
          entitlements,
          refundedTransactionIds,
        ),
      }),
    );
  };

/** Merges into the current state, which may have moved on since the request left. */
const applySyncReply =
  (reply: SyncReply): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { profile } = getState();
    const data = mergeReadingData(profile.data, reply);
    dispatch(
      profileChanged({
        data,
        displacedSaves: {
          ...findDisplacedSaves(profile.data, data, profile.serverVersions),
          ...profile.displacedSaves,
        },
        serverVersions: reply.versions,
        lastSyncedAt: new Date(clock.getSample().wallMs).toISOString(),
      }),
    );
    dispatch(protectBookmark(profile.data));
    dispatch(applyEntitlements(reply));
    dispatch(updateUnlocks(reply.timerElapsedMs));
  };

/** A receipt that cannot be verified yet is kept for the next sync. The grant stays either way. */
const verifyReceipts =
  ({ token }: AccountSession): AppThunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    for (const { receipt, ...entitlement } of getState().shop.entitlements) {
      if (!receipt) continue;
      try {
        dispatch(applyEntitlements(await backend.verifyReceipt(token, receipt)));
      } catch (error) {
        if (!(error instanceof BackendError && error.kind === 'rejected')) return;
      }
      const entitlements = getState().shop.entitlements.map((other) =>
        other.transactionId === entitlement.transactionId ? entitlement : other,
      );
      dispatch(shopChanged({ entitlements }));
      dispatch(updateUnlocks());
    }
  };

const syncOnce =
  (session: AccountSession): AppThunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    // A reply that arrives after a sign-out belongs to the previous account.
    const isCurrent = () => getState().sync.session?.token === session.token;
    try {
      if (getState().profile.id !== session.accountId) {
        const remote = await backend.getSync(session.token);
        if (!isCurrent()) return;
        await dispatch(switchProfile(session.accountId, remote));
      }
      dispatch(recordOpenReading());
      dispatch(updateUnlocks());
      const { data, timers, serverVersions } = getState().profile;
      const reply = await backend.putSync(
        session.token,
        createSyncRequest(data, timers, serverVersions),
      );
      if (!isCurrent()) return;
      dispatch(applySyncReply(reply));
      dispatch(syncChanged({ lastError: null }));
      await dispatch(verifyReceipts(session));
      await dispatch(persistState());
    } catch (error) {
      if (isCurrent())
        dispatch(
          syncChanged({ lastError: error instanceof BackendError ? error.kind : 'unavailable' }),
        );
    }
  };

/** Runs one sync at a time. Requests made meanwhile cause one more. Without a session it does nothing. */
export const requestSync = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (!getState().sync.session) return;
  const wasRunning = getState().sync.isRunning;
  dispatch(syncChanged({ isRunning: true, isRequested: true }));
  if (wasRunning) return;
  while (getState().sync.isRequested) {
    dispatch(syncChanged({ isRequested: false }));
    const { session } = getState().sync;
    if (session) await dispatch(syncOnce(session));
  }
  dispatch(syncChanged({ isRunning: false }));
};
