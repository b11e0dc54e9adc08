import { CATALOG_KEYS, type RouteId } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { getRouteColor } from '../../constants/theme';
import { useAppSelector } from '../../hooks/use-store';
import { useMenuText } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { selectHintedEndingId } from '../../store/profile/selectors';
import { AppText } from '../ui/AppText';

/** Shows once exactly one of the route's endings has been reached. */
export function EndingHint({ routeId }: { routeId: RouteId | null }) {
  const { t } = useTranslation();
  const getMenuText = useMenuText();
  const endingId = useAppSelector((state) => selectHintedEndingId(state, routeId));
  if (!endingId) return null;
  return (
    <View className="gap-1 rounded-2xl border border-rail bg-hull p-4">
      <AppText variant="overline" color={getRouteColor(routeId)}>
        {t('chapter.otherEnding')}
      </AppText>
      <AppText variant="aside" size={16} color="mist">
        {getMenuText(CATALOG_KEYS.ending(endingId, 'hint'))}
      </AppText>
    </View>
  );
}
