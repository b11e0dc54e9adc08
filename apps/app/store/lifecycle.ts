import { appLaunched, foregroundChanged, onlineChanged } from './device-slice';
import { updateUnlocks } from './profile/unlock-thunks';
import { grantPurchases, refreshShop } from './shop/thunks';
import { loadStoredState } from './storage/persist';
import { syncChanged } from './sync/slice';
import { requestSync } from './sync/sync-thunks';
import type { AppThunk } from './types';

const TIMER_TICK_MS = 30_000;

export const launchApp = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(loadStoredState());
  dispatch(updateUnlocks());
  dispatch(appLaunched());
};

const changeForeground =
  (isForeground: boolean): AppThunk =>
  (dispatch, getState) => {
    if (isForeground === getState().device.isForeground) return;
    // Tick first: how the elapsed time counts depends on the state that is ending.
    dispatch(updateUnlocks());
    dispatch(foregroundChanged(isForeground));
    if (isForeground) void dispatch(refreshShop());
  };

const changeOnline =
  (isOnline: boolean): AppThunk =>
  (dispatch, getState) => {
    if (isOnline === getState().device.isOnline) return;
    dispatch(onlineChanged(isOnline));
    if (isOnline) void dispatch(refreshShop());
  };

const resumeSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { account }) => {
    const session = await account.loadSession().catch(() => null);
    if (session) dispatch(syncChanged({ session }));
    await dispatch(requestSync());
  };

/** Starts what the Title does not wait for. Call it after `launchApp`; it returns a stop function. */
export const startBackgroundWork =
  (): AppThunk<() => void> =>
  (dispatch, _getState, { device, billing }) => {
    void dispatch(resumeSession());
    void dispatch(refreshShop());
    const tickInterval = setInterval(() => dispatch(updateUnlocks()), TIMER_TICK_MS);
    const stopFunctions = [
      () => clearInterval(tickInterval),
      device.onForegroundChange((isForeground) => dispatch(changeForeground(isForeground))),
      device.onOnlineChange((isOnline) => dispatch(changeOnline(isOnline))),
      billing.onPurchase((purchase) => void dispatch(grantPurchases([purchase]))),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  };
