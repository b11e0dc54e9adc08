import { CATALOG_KEYS, type EndingSummary } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { Artwork } from '../components/art/Artwork';
import { EndingDiamond } from '../components/art/EndingDiamond';
import { Ripples } from '../components/art/Ripples';
import { Scrim } from '../components/art/Scrim';
import { CreditsRoll } from '../components/gallery/CreditsRoll';
import { ActionButton } from '../components/ui/ActionButton';
import { AppText } from '../components/ui/AppText';
import { getRouteColor, GUTTER } from '../constants/theme';
import { useInputGuard } from '../hooks/use-input-guard';
import { useKeys } from '../hooks/use-keys';
import { useLayout } from '../hooks/use-layout';
import { useLocale } from '../hooks/use-locale';
import { useAppSelector } from '../hooks/use-store';
import { joinLabels, useHeroineName, useMenuText } from '../hooks/use-story-text';
import { useTranslation } from '../hooks/use-translation';
import { formatSyncRate } from '../locales/formats';
import type { ScreenProps } from '../navigation/routes';
import { selectEndingsReached, selectStoryIndex } from '../store/profile/selectors';

/** A reader who is still tapping through lines must not skip the credits. */
const LEAVE_GUARD_MS = 1000;

function EndingHeading({ ending: { id, routeId, syncRate } }: { ending: EndingSummary }) {
  const { t } = useTranslation();
  const isFirst = useAppSelector((state) =>
    state.story.index.routes.some(({ endingIds }) => endingIds[0] === id),
  );
  const color = getRouteColor(routeId);
  return (
    <View className="items-center gap-1.5">
      <AppText variant="overline" color={color} className="text-center">
        {joinLabels(useHeroineName()(routeId), t(isFirst ? 'ending.first' : 'ending.second'))}
      </AppText>
      <AppText
        role="heading"
        variant="display"
        size={useLayout().isShort ? 30 : 42}
        className="text-center"
      >
        {useMenuText()(CATALOG_KEYS.ending(id, 'title'))}
      </AppText>
      <AppText
        variant="caption"
        color="mist"
        className="mb-1"
      >{`${t('synchro.syncRate')} ${formatSyncRate(syncRate, useLocale())}`}</AppText>
      <Ripples width={64} height={14} count={3} color={color} />
    </View>
  );
}

function EndingTally() {
  const { t } = useTranslation();
  const { endings } = useAppSelector(selectStoryIndex);
  const endingsReached = useAppSelector(selectEndingsReached);
  return (
    <View className="flex-row items-center gap-2.5 px-1">
      {endings.map(({ id, routeId }) => (
        <EndingDiamond
          key={id}
          routeId={routeId}
          isReached={endingsReached.includes(id)}
          size={11}
        />
      ))}
      <AppText variant="caption" color="mist" className="flex-1 text-right">
        {t('ending.recorded')}
      </AppText>
      <AppText variant="figure">{`${endingsReached.length}/${endings.length}`}</AppText>
    </View>
  );
}

export function EndingScreen({
  navigation,
  route: {
    params: { endingId },
  },
}: ScreenProps<'Ending'>) {
  const { t } = useTranslation();
  const { width, height, insets, contentWidth, isLandscape } = useLayout();
  const ending = useAppSelector(selectStoryIndex).endings.find(({ id }) => id === endingId);
  const canLeave = useInputGuard(LEAVE_GUARD_MS);
  useKeys({ Escape: () => navigation.goBack() });
  const column = isLandscape
    ? {
        marginLeft: width / 2,
        marginRight: insets.right + GUTTER,
        paddingTop: insets.top + height * 0.06,
      }
    : { width: contentWidth, alignSelf: 'center' as const, paddingTop: height * 0.42 };

  return (
    <View className="flex-1 bg-night">
      <View
        className="absolute left-0 top-0"
        style={isLandscape ? { width: width * 0.58, height } : { width, height: height * 0.56 }}
      >
        <Artwork path={`pictures/${endingId}`} />
        <Scrim
          isHorizontal={isLandscape}
          stops={[
            [0.55, 0],
            [0.78, 0.85],
            [1, 1],
          ]}
        />
      </View>
      <View className="flex-1 gap-3" style={{ ...column, paddingBottom: insets.bottom + GUTTER }}>
        {ending && <EndingHeading ending={ending} />}
        <View className="flex-1">
          <CreditsRoll />
          <Scrim
            stops={[
              [0.9, 0],
              [1, 1],
            ]}
          />
        </View>
        <EndingTally />
        <ActionButton
          variant="outline"
          label={t('common.toTitle')}
          disabled={!canLeave}
          onPress={() => navigation.popToTop()}
        />
      </View>
    </View>
  );
}
