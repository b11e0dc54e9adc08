import { planNextChapter, type Reading } from '@tidelock/shared';
import {
  getChosenRouteId,
  getFirstChapterId,
  getNextChapterId,
  getRouteId,
  getRunFlags,
} from '@tidelock/story/runtime';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../components/ui/ActionButton';
import { AppText } from '../components/ui/AppText';
import { Dialog } from '../components/ui/Dialog';
import { ChapterPage } from '../components/unlock/ChapterPage';
import { ClosenessSummary } from '../components/unlock/ClosenessSummary';
import { EndingHint } from '../components/unlock/EndingHint';
import { useOpenReading } from '../hooks/use-open-reading';
import { useAppDispatch, useAppSelector } from '../hooks/use-store';
import { useChapterLabels } from '../hooks/use-story-text';
import { useTranslation } from '../hooks/use-translation';
import { selectHasOpenedChapter } from '../store/profile/selectors';
import { adoptReplay } from '../store/reader/open-thunks';

function ReplayOffer() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View className="gap-1.5 rounded-2xl border border-urchin/50 bg-hull p-4">
      <AppText variant="subheading">{t('chapterEnd.replayTitle')}</AppText>
      <AppText variant="caption" color="mist" className="mb-1">
        {t('chapterEnd.replayBody')}
      </AppText>
      <ActionButton
        variant="secondary"
        icon="bookmark"
        label={t('chapterEnd.adopt')}
        onPress={() => dispatch(adoptReplay())}
      />
    </View>
  );
}

function FinishedChapter({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openPlanned } = useOpenReading();
  const { run } = reading;
  const routeId = getRouteId(run.chapterId) ?? getChosenRouteId(getRunFlags(run));
  const nextId =
    run.chapterId === 'prologue'
      ? routeId && getFirstChapterId(routeId)
      : getNextChapterId(run.chapterId);
  const isNextNew = useAppSelector(
    (state) => nextId !== null && !selectHasOpenedChapter(state, nextId),
  );
  const [isAsking, setIsAsking] = useState(false);
  const openNext = (isReplay: boolean) =>
    nextId && openPlanned((data) => planNextChapter(data, { ...reading, isReplay }, nextId));
  const next = nextId && {
    chapterId: nextId,
    label: t('chapterEnd.next'),
    // A replay has one bookmark, which the next replay replaces. It is no place for a first reading.
    onOpen: () => (reading.isReplay && isNextNew ? setIsAsking(true) : openNext(reading.isReplay)),
  };

  function adoptAndOpenNext() {
    dispatch(adoptReplay());
    void openNext(false);
  }

  return (
    <ChapterPage
      leavesToTitle
      chapterId={run.chapterId}
      overline={t('chapterEnd.complete', { chapter: useChapterLabels(run.chapterId).ordinal })}
      next={next}
    >
      {routeId && <ClosenessSummary result={run} routeId={routeId} />}
      {reading.isReplay && <ReplayOffer />}
      {!next && <EndingHint routeId={routeId} />}
      {isAsking && (
        <Dialog
          title={t('chapterEnd.replayTitle')}
          body={t('chapterEnd.replayBody')}
          confirm={{ label: t('chapterEnd.adopt'), onPress: adoptAndOpenNext }}
          decline={{ label: t('chapter.orderConfirm'), onPress: () => openNext(true) }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </ChapterPage>
  );
}

export function ChapterEndScreen() {
  const reading = useAppSelector((state) => state.reader.reading);
  return reading?.run.isFinished ? <FinishedChapter reading={reading} /> : null;
}
