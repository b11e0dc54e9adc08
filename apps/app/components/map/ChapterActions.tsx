import { isOutOfOrder, planChapter, planReplay } from '@tidelock/shared';
import { getChapterNumber, type ChapterId } from '@tidelock/story/runtime';
import { useState } from 'react';
import { View } from 'react-native';
import { useOpenReading } from '../../hooks/use-open-reading';
import { useAppSelector } from '../../hooks/use-store';
import { useTranslation } from '../../hooks/use-translation';
import { selectHasUnreadFarSide, selectReadingData } from '../../store/profile/selectors';
import { ActionButton } from '../ui/ActionButton';
import { DialogContent } from '../ui/Dialog';

/** The ways into a chapter that is open. */
export function ChapterActions({ chapterId }: { chapterId: ChapterId }) {
  const { t } = useTranslation();
  const { openPlanned, openAtFarSide } = useOpenReading();
  const data = useAppSelector(selectReadingData);
  const hasUnreadFarSide = useAppSelector((state) => selectHasUnreadFarSide(state, chapterId));
  const [isWarning, setIsWarning] = useState(false);

  const plan = planChapter(data, chapterId);
  const canResume = plan.run.trail.length > 0;
  const isRead = data.progress.chapterStates[chapterId] === 'read';
  const offersOnlyReplay = isRead && plan.isReplay && !canResume;
  const openChapter = (id: ChapterId) => openPlanned((current) => planChapter(current, id));
  const readAnyway = { label: t('chapter.orderConfirm'), onPress: () => openChapter(chapterId) };
  const warning =
    getChapterNumber(chapterId) === 1
      ? {
          title: t('chapter.prologueTitle'),
          body: t('chapter.prologueBody'),
          decline: readAnyway,
          confirm: { label: t('chapter.prologueConfirm'), onPress: () => openChapter('prologue') },
        }
      : { title: t('chapter.orderTitle'), body: t('chapter.orderBody'), confirm: readAnyway };

  if (isWarning) {
    return (
      <View role="alert" className="max-h-[80%] border-t border-rail bg-deck">
        <DialogContent {...warning} onClose={() => setIsWarning(false)} />
      </View>
    );
  }
  return (
    <View className="gap-2 border-t border-rail px-5 py-3">
      {hasUnreadFarSide && isRead && (
        <ActionButton
          variant="farSide"
          icon="moon"
          label={t('secrets.readLines')}
          onPress={() => openAtFarSide(chapterId)}
        />
      )}
      {!offersOnlyReplay && (
        <ActionButton
          icon="play"
          label={t(canResume ? 'chapter.resume' : 'chapter.start')}
          onPress={() =>
            isOutOfOrder(data, chapterId) ? setIsWarning(true) : openChapter(chapterId)
          }
        />
      )}
      {(offersOnlyReplay || canResume) && (
        <ActionButton
          variant={offersOnlyReplay ? 'primary' : 'outline'}
          icon="refresh"
          label={t('chapter.replay')}
          onPress={() => openPlanned((current) => planReplay(current, chapterId))}
        />
      )}
    </View>
  );
}
