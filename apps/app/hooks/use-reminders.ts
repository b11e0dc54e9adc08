import { useEffect, useEffectEvent } from 'react';
import { shallowEqual } from 'react-redux';
import { PRODUCT_NAME } from '../constants/product';
import { selectRemindedChapterIds, scheduleReminders } from '../store/settings/reminder-thunks';
import { useAppDispatch, useAppSelector } from './use-store';
import { useChapterPosition } from './use-story-text';
import { useTranslation } from './use-translation';

/** Keeps one local notification for each waiting chapter, once the reader has asked for them. */
export function useReminders(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getChapterPosition = useChapterPosition();
  const chapterIds = useAppSelector(selectRemindedChapterIds, shallowEqual);
  // A sync can shorten a timer, so the times are set again whenever the app is left.
  const isForeground = useAppSelector((state) => state.device.isForeground);

  const updateReminders = useEffectEvent(() => {
    const messages = chapterIds.map((chapterId) => {
      const chapter = getChapterPosition(chapterId).position;
      return { chapterId, title: PRODUCT_NAME, body: t('unlock.reminderBody', { chapter }) };
    });
    void dispatch(scheduleReminders(messages));
  });
  useEffect(() => updateReminders(), [chapterIds, isForeground]);
}
