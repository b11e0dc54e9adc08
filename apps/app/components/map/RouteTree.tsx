import {
  CHAPTER_IDS,
  CHAPTER_NUMBERS,
  getChapterNumber,
  type ChapterId,
} from '@tidelock/story/runtime';
import { memo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useLayout } from '../../hooks/use-layout';
import { useLocale } from '../../hooks/use-locale';
import { useAppSelector } from '../../hooks/use-store';
import { useTranslation } from '../../hooks/use-translation';
import { formatChapterDays } from '../../locales/formats';
import { selectChapterAccess } from '../../store/profile/selectors';
import type { RootState } from '../../store/types';
import { Water } from '../art/Water';
import { AppText } from '../ui/AppText';
import { ChapterNode } from './ChapterNode';
import { EndingNodes } from './EndingNodes';
import { computeMapLayout, type MapLayout } from './map-layout';
import { MapHeading } from './MapHeading';
import { MapLines, SecretThreads } from './MapLines';

const ROUTE_CHAPTER_IDS = CHAPTER_IDS.filter((id) => id !== 'prologue');

const selectReachedRowCount = (state: RootState) =>
  Math.max(
    ...ROUTE_CHAPTER_IDS.filter((id) => selectChapterAccess(state, id) !== 'locked').map(
      getChapterNumber,
    ),
  );

function RowLabels({ layout: { rowYs, dateWidth } }: { layout: MapLayout }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const labels = [
    ...CHAPTER_NUMBERS.map((number) => formatChapterDays(number, locale)),
    [t('common.endings')],
  ];
  return labels.map(([first, last], row) => (
    <View
      key={row}
      className="absolute h-10 justify-center"
      style={{ top: (rowYs[row] ?? 0) - 20, left: dateWidth / 5 }}
    >
      <AppText variant="small" face="strong" color="mist" maxFontSizeMultiplier={1}>
        {first}
      </AppText>
      {last !== undefined && (
        <AppText variant="small" color="haze" maxFontSizeMultiplier={1}>
          {last}
        </AppText>
      )}
    </View>
  ));
}

export const RouteTree = memo(function RouteTree({
  onSelect,
}: {
  onSelect: (chapterId: ChapterId) => void;
}) {
  const { width, menuWidth, insets, isNarrow, isWide } = useLayout();
  const { fontScale } = useWindowDimensions();
  const phoneSize = isNarrow ? 'narrow' : 'regular';
  const layout = computeMapLayout(
    menuWidth,
    isWide ? 'wide' : phoneSize,
    useAppSelector(selectReachedRowCount),
    fontScale,
  );
  return (
    <ScrollView contentContainerClassName="grow items-center">
      <View className="grow" style={{ width: menuWidth }}>
        <MapHeading layout={layout} onSelectPrologue={() => onSelect('prologue')} />
        <View className="grow" style={{ minHeight: layout.height + insets.bottom }}>
          {layout.waterY !== null && (
            <Water width={width} top={layout.waterY} left={(menuWidth - width) / 2} />
          )}
          <MapLines layout={layout} />
          <RowLabels layout={layout} />
          {ROUTE_CHAPTER_IDS.map((chapterId) => (
            <ChapterNode
              key={chapterId}
              chapterId={chapterId}
              layout={layout}
              onSelect={onSelect}
            />
          ))}
          <SecretThreads layout={layout} />
          <EndingNodes layout={layout} />
        </View>
      </View>
    </ScrollView>
  );
});
