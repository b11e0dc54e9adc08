import { useNavigation } from '@react-navigation/native';
import { CATALOG_KEYS, getRouteId, type SecretSummary } from '@tidelock/story/runtime';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { cuePlayer } from '../../audio/cue-player';
import { COLORS, DURATIONS_MS, getRouteColor, GUTTER } from '../../constants/theme';
import { useInputGuard } from '../../hooks/use-input-guard';
import { useLayout } from '../../hooks/use-layout';
import { useMoon } from '../../hooks/use-moon';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useChapterLabels, useMenuText } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { useTween } from '../../hooks/use-tween';
import { selectStop } from '../../store/reader/selectors';
import { revealDismissed } from '../../store/reader/slice';
import { advanceLine } from '../../store/reader/step-thunks';
import { Avatar } from '../art/Avatar';
import { MoonDial } from '../art/Moon';
import { NightSky } from '../art/NightSky';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Entrance } from '../ui/Entrance';
import { Icon } from '../ui/Icon';
import { Overlay } from '../ui/Overlay';
import { NightCount } from './NightCount';
import { SecretSide } from './SecretSide';

/** Long enough that a reader who is tapping through lines does not dismiss the card unseen. */
const DISMISS_GUARD_MS = 700;
const THREAD_STYLE = { flex: 1, width: 2, backgroundColor: COLORS.moon, transformOrigin: 'top' };
const THREAD_ANIMATION = {
  animationName: { from: { transform: [{ scaleY: 0 }] } },
  animationDelay: DURATIONS_MS.gauge,
  animationDuration: DURATIONS_MS.thread,
  animationFillMode: 'backwards',
} as const;

function WaxingMoon({ size }: { size: number }) {
  const { knownCount, totalCount } = useMoon();
  return (
    <MoonDial
      size={size}
      knownCount={knownCount - 1 + useTween(DURATIONS_MS.gauge)}
      totalCount={totalCount}
    />
  );
}

function ThreadCard({ secret }: { secret: SecretSummary }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <View className="w-full overflow-hidden rounded-2xl border border-moonRail bg-cabin pt-4">
      {(['near', 'far'] as const).map((side) => (
        <View key={side} className="flex-row gap-3 px-4">
          <View className="items-center">
            <Avatar
              character={getRouteColor(
                getRouteId(side === 'near' ? secret.hiddenIn : secret.revealedIn),
              )}
              size={36}
            />
            {side === 'near' && (
              <Animated.View style={[THREAD_STYLE, !isMotionReduced && THREAD_ANIMATION]} />
            )}
          </View>
          <View className="flex-1 pb-4">
            <SecretSide secret={secret} side={side} />
          </View>
        </View>
      ))}
      <View className="flex-row items-center justify-center gap-2 bg-moonPool px-4 py-3">
        <Icon name="moon" size={14} color="moon" />
        <AppText variant="caption" color="moon" className="shrink">
          {t('secrets.linesWait', { chapter: useChapterLabels(secret.hiddenIn).full })}
        </AppText>
      </View>
    </View>
  );
}

export function SecretReveal({ secretId }: { secretId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { height, insets } = useLayout();
  const secret = useAppSelector((state) =>
    state.story.index.secrets.find(({ id }) => id === secretId),
  );
  const title = useMenuText()(CATALOG_KEYS.secret(secretId, 'title'));
  const isOnRevealLine = useAppSelector((state) => selectStop(state)?.line.reveals === secretId);
  const acceptsInput = useInputGuard(DISMISS_GUARD_MS);
  useEffect(() => cuePlayer.play('interface/reveal'), []);

  function keepReading() {
    dispatch(revealDismissed());
    if (isOnRevealLine) dispatch(advanceLine());
  }
  function openJournal() {
    dispatch(revealDismissed());
    navigation.navigate('Journal', { secretId });
  }

  return (
    <Overlay label={t('secrets.known')} onClose={keepReading}>
      <Entrance rises={false} style={{ flex: 1, backgroundColor: COLORS.night }}>
        <NightSky height={height * 0.8} />
        <ScrollView
          tabIndex={0}
          contentContainerClassName="grow items-center"
          className="web:outline-none"
        >
          <View
            className="w-full max-w-[480px] grow items-center justify-center gap-5 px-4"
            style={{ paddingTop: insets.top + GUTTER, paddingBottom: insets.bottom + 8 }}
          >
            <WaxingMoon size={Math.min(260, height * 0.3)} />
            <View className="items-center gap-1">
              <AppText variant="overline" color="moon">
                {t('secrets.known')}
              </AppText>
              <AppText role="heading" variant="display" size={36} className="text-center">
                {title}
              </AppText>
              <NightCount size={16} />
            </View>
            {secret && <ThreadCard secret={secret} />}
            <View className="w-full gap-1">
              <ActionButton
                label={t('reader.keepReading')}
                disabled={!acceptsInput}
                onPress={keepReading}
              />
              <ActionButton
                variant="ghost"
                label={t('secrets.openJournal')}
                disabled={!acceptsInput}
                onPress={openJournal}
              />
            </View>
          </View>
        </ScrollView>
      </Entrance>
    </Overlay>
  );
}
