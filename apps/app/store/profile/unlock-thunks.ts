import { getRemainingMs, isReadable, reconcileUnlocks, tickTimer } from '@tidelock/shared';
import type { ChapterId } from '@tidelock/story/runtime';
import { noticeShown } from '../notice-slice';
import { requireOnline } from '../require-online';
import { shopActivityChanged } from '../shop/slice';
import type { AppThunk } from '../types';
import { selectChapterAccess } from './selectors';
import { unlocksChanged } from './slice';

/** Ticks the timers, opens the chapters that are due and starts the timers that should run. */
export const updateUnlocks =
  (remoteElapsedMs?: Record<string, number>): AppThunk =>
  (dispatch, getState, { clock }) => {
    const before = getState();
    const { profile, device, shop } = before;
    const now = clock.getSample();
    const timers = Object.fromEntries(
      Object.values(profile.timers).map((timer) => [
        timer.chapterId,
        tickTimer(timer, now, device.isForeground),
      ]),
    );
    const { chapterStates } = profile.data.progress;
    dispatch(
      unlocksChanged(
        reconcileUnlocks({ chapterStates, timers }, shop.entitlements, now, remoteElapsedMs),
      ),
    );

    for (const { chapterId } of Object.values(timers)) {
      if (
        selectChapterAccess(before, chapterId) === 'waiting' &&
        isReadable(selectChapterAccess(getState(), chapterId))
      ) {
        dispatch(noticeShown({ key: 'chapterOpened', tone: 'success', chapterId }));
      }
    }
  };

/** Reads a countdown without storing it, so that a ticking display causes no writes. */
export const readRemainingMs =
  (chapterId: ChapterId): AppThunk<number> =>
  (_dispatch, getState, { clock }) => {
    const { profile, device } = getState();
    const timer = profile.timers[chapterId];
    return timer ? getRemainingMs(tickTimer(timer, clock.getSample(), device.isForeground)) : 0;
  };

export const watchVideo =
  (chapterId: ChapterId): AppThunk<Promise<void>> =>
  async (dispatch, getState, { ads }) => {
    const isWaiting = () => selectChapterAccess(getState(), chapterId) === 'waiting';
    if (getState().shop.activity || !isWaiting() || !dispatch(requireOnline())) return;

    dispatch(shopActivityChanged('video'));
    const result = await ads
      .isReady()
      .then((isReady) => (isReady ? ads.show() : 'failed'))
      .catch(() => 'failed');
    dispatch(shopActivityChanged(null));

    if (result !== 'completed') {
      dispatch(noticeShown({ key: 'videoUnavailable', tone: 'error' }));
    } else if (isWaiting()) {
      dispatch(updateUnlocks({ [chapterId]: Infinity }));
    }
  };
