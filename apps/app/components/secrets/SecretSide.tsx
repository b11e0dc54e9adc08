import { CATALOG_KEYS, getRouteId, type SecretSummary } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { getRouteColor } from '../../constants/theme';
import { useChapterLabels, useMenuText } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { AppText } from '../ui/AppText';

/** One side of a known secret: where it is, and what it says. */
export function SecretSide({ secret, side }: { secret: SecretSummary; side: 'near' | 'far' }) {
  const { t } = useTranslation();
  const isFar = side === 'far';
  const chapterId = isFar ? secret.revealedIn : secret.hiddenIn;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <AppText variant="overline" color={isFar ? 'moon' : 'haze'}>
          {t(isFar ? 'common.farSide' : 'common.nearSide')}
        </AppText>
        <AppText variant="caption" size={12} color={getRouteColor(getRouteId(chapterId))}>
          {useChapterLabels(chapterId).position}
        </AppText>
      </View>
      <AppText variant={isFar ? 'aside' : 'body'} color={isFar ? 'moonText' : 'mist'}>
        {useMenuText()(CATALOG_KEYS.secret(secret.id, isFar ? 'answer' : 'near'))}
      </AppText>
    </View>
  );
}
