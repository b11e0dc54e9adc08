import { ROUTE_IDS } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { addAlpha, COLORS, getRouteColor } from '../../constants/theme';
import { useChapterNode } from '../../hooks/use-chapter-node';
import { useLocale } from '../../hooks/use-locale';
import { joinLabels, useHeroineName } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { formatChapterDays } from '../../locales/formats';
import { Braid } from '../art/Braid';
import { Bust } from '../art/Bust';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { ChapterDisc } from './ChapterDisc';
import type { MapLayout } from './map-layout';
import { MapKey } from './MapKey';

/** The prologue, branching to the three heroines. */
export function MapHeading({
  layout: { dateWidth, columnWidth },
  onSelectPrologue,
}: {
  layout: MapLayout;
  onSelectPrologue: () => void;
}) {
  const { t } = useTranslation();
  const getHeroineName = useHeroineName();
  const node = useChapterNode('prologue');
  const days = formatChapterDays(0, useLocale());
  const columnsWidth = columnWidth * ROUTE_IDS.length;
  return (
    <View className="flex-row items-end">
      <View style={{ width: dateWidth }}>
        <MapKey />
      </View>
      <View className="items-center" style={{ width: columnsWidth }}>
        <Touchable
          testID="node-prologue"
          aria-label={node.label}
          className="min-h-12 max-w-full flex-row items-center gap-3 rounded-full border border-silt/50 bg-night/90 py-1 pl-1.5 pr-5"
          onPress={onSelectPrologue}
        >
          <ChapterDisc chapterId="prologue" node={node} size={34} />
          <View className="shrink">
            <AppText variant="small" color="mist">
              {joinLabels(t('common.prologue'), ...days)}
            </AppText>
            <AppText variant="name" size={13} color={node.title ? 'foam' : 'coralText'}>
              {node.title ?? t('access.openNow')}
            </AppText>
          </View>
        </Touchable>
        <Braid width={columnsWidth} height={18} joinsAt="top" />
        <View className="flex-row">
          {ROUTE_IDS.map((routeId) => (
            <View key={routeId} className="items-center" style={{ width: columnWidth }}>
              <View
                className="h-16 w-20 items-center overflow-hidden rounded-t-full"
                style={{ backgroundColor: addAlpha(getRouteColor(routeId), 0.3) }}
              >
                <Bust routeId={routeId} width={68} style={{ top: 2 }} />
              </View>
              <View
                className="-mt-1.5 min-w-[84px] items-center rounded-full px-2 py-0.5"
                style={{ backgroundColor: COLORS[getRouteColor(routeId)] }}
              >
                <AppText variant="name" size={13} color="night">
                  {getHeroineName(routeId)}
                </AppText>
              </View>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
