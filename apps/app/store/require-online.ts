import { noticeShown } from './notice-slice';
import type { AppThunk } from './types';

/** Returns false, and shows the offline notice, when the device has no connection. */
export const requireOnline = (): AppThunk<boolean> => (dispatch, getState) => {
  const { isOnline } = getState().device;
  if (!isOnline) dispatch(noticeShown({ key: 'offline', tone: 'error' }));
  return isOnline;
};
