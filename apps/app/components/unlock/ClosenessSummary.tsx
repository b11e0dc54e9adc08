import type { ChapterResult } from '@tidelock/shared';
import { getAffinity, getRunFlags, type RouteId } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { getRouteColor } from '../../constants/theme';
import { useHeroineName } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { ClosenessBar } from '../reader/ClosenessBar';
import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';

/** How close Itsuki came in one reading of a chapter. */
export function ClosenessSummary({ result, routeId }: { result: ChapterResult; routeId: RouteId }) {
  const { t } = useTranslation();
  const color = getRouteColor(routeId);
  const previousAffinity = getAffinity(result.entryFlags, routeId);
  const affinity = getAffinity(getRunFlags(result), routeId);
  const gain = affinity - previousAffinity;
  return (
    <View testID="closeness" className="gap-1">
      <View className="flex-row items-center gap-2">
        <AppText variant="caption" color="mist" className="flex-1">
          {t('synchro.closenessWith', { name: useHeroineName()(routeId) })}
        </AppText>
        {gain !== 0 && (
          <Pill
            icon={gain > 0 ? 'heart' : 'heart-dislike'}
            color={color}
            label={gain > 0 ? `+${gain}` : String(gain)}
          />
        )}
        <AppText testID="closeness-value" variant="figure" size={20}>
          {affinity}
        </AppText>
      </View>
      <ClosenessBar affinity={affinity} previousAffinity={previousAffinity} color={color} />
    </View>
  );
}
