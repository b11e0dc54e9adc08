import { isLineRead } from '@tidelock/shared';
import { expandRanges, formatLineId, type ChapterId } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { COLORS, getRouteColor } from '../../constants/theme';
import { useAppSelector } from '../../hooks/use-store';
import { joinLabels, useMenuText } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { selectChapterAccess, selectReadLineIds } from '../../store/profile/selectors';
import { selectRecordedPicks } from '../../store/reader/selectors';
import { DEPTH_BANDS } from '../reader/ClosenessBar';
import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';
import { SectionHeading } from '../ui/SectionHeading';
import { ClosenessSummary } from '../unlock/ClosenessSummary';

/** What the reader has done in a chapter that they have opened. */
export function ChapterRecord({ chapterId }: { chapterId: ChapterId }) {
  const { t } = useTranslation();
  const getMenuText = useMenuText();
  const { routeId, recapKey, textSerials, optionSerials, depthSerials } = useAppSelector(
    (state) => state.story.index.chapters[chapterId],
  );
  const isFinished = useAppSelector((state) => selectChapterAccess(state, chapterId) === 'read');
  const result = useAppSelector((state) => state.profile.data.results[chapterId]?.value);
  const picks = useAppSelector((state) => selectRecordedPicks(state, chapterId));
  const readLineIds = useAppSelector(selectReadLineIds);

  const color = getRouteColor(routeId);
  const isRead = (serial = 0) => isLineRead(readLineIds, chapterId, serial);
  const lineSerials = expandRanges(textSerials);
  const percent = Math.floor(
    (100 * lineSerials.filter((serial) => isRead(serial)).length) / lineSerials.length,
  );
  const untriedCount = optionSerials.filter((serial) => !isRead(serial)).length;
  const pickTexts = picks
    .map(({ optionSerial }) => getMenuText(formatLineId(chapterId, optionSerial)))
    .filter(Boolean);

  return (
    <>
      <View className="gap-1.5">
        {isFinished && <AppText>{getMenuText(recapKey)}</AppText>}
        <AppText variant="caption" color="haze">
          {joinLabels(
            t('chapter.share', { percent }),
            t('chapter.untried', { count: untriedCount }),
          )}
        </AppText>
      </View>
      {result && routeId && <ClosenessSummary result={result} routeId={routeId} />}
      {depthSerials.length > 0 && (
        <View className="gap-2.5">
          <SectionHeading title={t('chapter.depths')} />
          <View className="flex-row flex-wrap gap-2">
            {DEPTH_BANDS.map(({ depth }) =>
              isRead(depthSerials[depth - 1]) ? (
                <Pill key={depth} icon="water" color={color} label={t(`synchro.depth${depth}`)} />
              ) : (
                <View key={depth} aria-hidden>
                  <Pill icon="lock-closed" color="haze" label={t(`synchro.depth${depth}`)} />
                </View>
              ),
            )}
          </View>
        </View>
      )}
      {pickTexts.length > 0 && (
        <View className="gap-1.5">
          <SectionHeading title={t('chapter.picks')} />
          {pickTexts.map((text, index) => (
            <View key={index} className="flex-row gap-3">
              <View
                className="mt-2 h-1.5 w-1.5 rounded-full"
                style={{ backgroundColor: COLORS[color] }}
              />
              <AppText className="flex-1">{text}</AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
