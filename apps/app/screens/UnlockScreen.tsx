import { AppText } from '../components/ui/AppText';
import { ChapterPage } from '../components/unlock/ChapterPage';
import { useOpenReading } from '../hooks/use-open-reading';
import { useChapterLabels } from '../hooks/use-story-text';
import { useTranslation } from '../hooks/use-translation';
import type { ScreenProps } from '../navigation/routes';

export function UnlockScreen({
  route: {
    params: { reading },
  },
}: ScreenProps<'Unlock'>) {
  const { t } = useTranslation();
  const { openPlanned } = useOpenReading();
  const { chapterId, trail } = reading.run;
  const hasStarted = trail.length > 0;
  const next = {
    chapterId,
    label: t(hasStarted ? 'chapter.resume' : 'chapter.start'),
    onOpen: () => openPlanned(() => reading),
  };
  return (
    <ChapterPage
      chapterId={chapterId}
      overline={useChapterLabels(chapterId).heroineName}
      next={next}
    >
      {hasStarted && <AppText color="mist">{t('unlock.saveKept')}</AppText>}
    </ChapterPage>
  );
}
