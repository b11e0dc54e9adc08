import type { ChapterId } from '@tidelock/story/runtime';
import { noticeShown } from '../notice-slice';
import { selectChapterAccess } from '../profile/selectors';
import { readRemainingMs } from '../profile/unlock-thunks';
import type { AppThunk, RootState } from '../types';
import { settingsChanged } from './slice';

export const selectRemindedChapterIds = (state: RootState) =>
  Object.values(state.profile.timers)
    .map(({ chapterId }) => chapterId)
    .filter(
      (chapterId) =>
        state.settings.remindersEnabled && selectChapterAccess(state, chapterId) === 'waiting',
    );

export const setRemindersEnabled =
  (isEnabled: boolean): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { reminders }) => {
    const isAllowed = !isEnabled || (await reminders.requestPermission());
    dispatch(
      isAllowed
        ? settingsChanged({ remindersEnabled: isEnabled })
        : noticeShown({ key: 'remindersDenied', tone: 'error' }),
    );
  };

export const scheduleReminders =
  (messages: { chapterId: ChapterId; title: string; body: string }[]): AppThunk<Promise<void>> =>
  (dispatch, _getState, { reminders }) =>
    reminders.replaceAll(
      messages.map(({ chapterId, ...text }) => ({
        ...text,
        delayMs: dispatch(readRemainingMs(chapterId)),
      })),
    );
