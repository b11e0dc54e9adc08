import { useNavigation } from '@react-navigation/native';
import { isReadable } from '@tidelock/shared';
import { getRouteId, ROUTE_IDS, type ChapterId } from '@tidelock/story/runtime';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getRouteColor } from '../../constants/theme';
import { useInputGuard } from '../../hooks/use-input-guard';
import { useLayout } from '../../hooks/use-layout';
import { useAppSelector } from '../../hooks/use-store';
import { useChapterLabels } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { selectChapterAccess } from '../../store/profile/selectors';
import { ChapterBanner } from '../art/ChapterBanner';
import { Scrim } from '../art/Scrim';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { MenuScreen } from '../ui/MenuScreen';
import { SectionHeading } from '../ui/SectionHeading';
import { OtherRouteCard } from './OtherRouteCard';
import { UnlockCard } from './UnlockCard';

/** A reader who is still tapping through lines must not start a purchase. */
const TAP_GUARD_MS = 500;

interface ChapterPageProps {
  chapterId: ChapterId;
  overline: string;
  leavesToTitle?: boolean;
  /** The chapter to go on to. */
  next: { chapterId: ChapterId; label: string; onOpen: () => void } | null;
  children: ReactNode;
}

/** The layout that Chapter End and Unlock share. */
export function ChapterPage({
  chapterId,
  overline,
  leavesToTitle,
  next,
  children,
}: ChapterPageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { insets, isShort, width } = useLayout();
  const { title, ordinal } = useChapterLabels(chapterId);
  const acceptsInput = useInputGuard(TAP_GUARD_MS);
  const isNextReadable = useAppSelector(
    (state) => next !== null && isReadable(selectChapterAccess(state, next.chapterId)),
  );
  const routeId = getRouteId(next?.chapterId ?? chapterId);
  // Without the unlock buttons, the art takes their room.
  const tallBannerHeight = isNextReadable ? 380 : 260;
  const bannerHeight = isShort ? 200 : tallBannerHeight;

  return (
    <MenuScreen
      leavesToTitle={leavesToTitle}
      backdrop={<ChapterBanner chapterId={chapterId} height={insets.top + bannerHeight} />}
    >
      <View
        pointerEvents={acceptsInput ? 'auto' : 'none'}
        className="grow gap-3"
        style={{ marginTop: bannerHeight - 170 }}
      >
        <Scrim
          stops={[
            [0, 0],
            [0.14, 1],
          ]}
          style={{ left: -width, right: -width, top: -24 }}
        />
        <View>
          <AppText variant="overline" color={getRouteColor(routeId)}>
            {overline}
          </AppText>
          <AppText role="heading" variant="title">
            {title ?? ordinal}
          </AppText>
        </View>
        {children}
        {next && <UnlockCard chapterId={next.chapterId} />}
        <SectionHeading variant="aside" color="foam" title={t('chapterEnd.meanwhile')} />
        <View className="flex-row gap-2">
          {ROUTE_IDS.filter((otherId) => otherId !== routeId).map((otherId) => (
            <OtherRouteCard key={otherId} routeId={otherId} />
          ))}
        </View>
        <View className="mt-auto flex-row gap-2">
          <ActionButton
            variant="outline"
            icon="git-network-outline"
            label={t('map.title')}
            className="flex-1"
            onPress={() => navigation.navigate('RouteMap', undefined, { pop: true })}
          />
          {next && (
            <ActionButton
              variant={isNextReadable ? 'primary' : 'outline'}
              icon={isNextReadable ? 'arrow-forward' : 'lock-closed-outline'}
              label={next.label}
              disabled={!isNextReadable}
              className="flex-1"
              onPress={next.onOpen}
            />
          )}
        </View>
      </View>
    </MenuScreen>
  );
}
