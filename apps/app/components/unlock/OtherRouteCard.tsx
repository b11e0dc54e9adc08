import { isReadable, planChapter } from '@tidelock/shared';
import type { RouteId } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { ROUTE_BACKGROUNDS } from '../../constants/product';
import { getRouteColor } from '../../constants/theme';
import { useLayout } from '../../hooks/use-layout';
import { useOpenReading } from '../../hooks/use-open-reading';
import { useAppSelector } from '../../hooks/use-store';
import { useChapterLabels } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { selectBookmarkedChapterId, selectChapterAccess } from '../../store/profile/selectors';
import { Artwork } from '../art/Artwork';
import { Bust } from '../art/Bust';
import { Scrim } from '../art/Scrim';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Countdown } from './Countdown';

/** Where another route stands, and the way into it. */
export function OtherRouteCard({ routeId }: { routeId: RouteId }) {
  const { t } = useTranslation();
  const { openPlanned } = useOpenReading();
  const { isNarrow } = useLayout();
  const chapterId = useAppSelector((state) => selectBookmarkedChapterId(state, routeId));
  const access = useAppSelector((state) => selectChapterAccess(state, chapterId));
  const { heroineName, ordinal } = useChapterLabels(chapterId);
  return (
    <Touchable
      className="min-h-[88px] flex-1 justify-center overflow-hidden rounded-2xl border border-rail bg-hull p-3"
      onPress={() => openPlanned((data) => planChapter(data, chapterId))}
    >
      <Artwork path={`thumbnails/background-${ROUTE_BACKGROUNDS[routeId]}`} />
      <Scrim
        isHorizontal
        color="hull"
        stops={[
          [0, 0.97],
          [0.5, 0.88],
          [1, 0.2],
        ]}
      />
      <Bust routeId={routeId} width={96} style={{ right: isNarrow ? -30 : -10, bottom: -32 }} />
      <AppText variant="subheading" color={getRouteColor(routeId)}>
        {heroineName}
      </AppText>
      <AppText variant="label" size={13}>
        {ordinal}
      </AppText>
      <View className="mt-1 flex-row items-center gap-1">
        <Icon
          name={isReadable(access) ? 'lock-open-outline' : 'lock-closed-outline'}
          size={13}
          color="mist"
        />
        {access === 'waiting' ? (
          <Countdown chapterId={chapterId} size={12} color="mist" />
        ) : (
          <AppText variant="caption" size={12} color="mist">
            {t(`access.${access === 'unlocked' ? 'openNow' : access}`)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
