import { isLineRead } from '@tidelock/shared';
import { CATALOG_KEYS, getRouteId, type SecretSummary } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { getRouteColor } from '../../constants/theme';
import { useOpenReading } from '../../hooks/use-open-reading';
import { useAppSelector } from '../../hooks/use-store';
import {
  joinLabels,
  useChapterLabels,
  useHeroineName,
  useMenuText,
} from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { selectReadLineIds, selectSecretStatus } from '../../store/profile/selectors';
import { Artwork } from '../art/Artwork';
import { Bust } from '../art/Bust';
import { Scrim } from '../art/Scrim';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { EmptyCard } from '../ui/EmptyCard';
import { Pill } from '../ui/Pill';
import { SecretSide } from './SecretSide';

interface SecretCardProps {
  secret: SecretSummary;
}

/** The far side shows the same place, reflected. */
function SideArt({ secret, isReflected }: SecretCardProps & { isReflected?: boolean }) {
  return (
    <View
      className="absolute inset-y-0 right-0 w-1/2"
      style={isReflected && { transform: [{ scaleY: -1 }] }}
    >
      <Artwork path={`${isReflected ? 'moonlit' : 'thumbnails'}/background-${secret.background}`} />
      <Scrim
        isHorizontal
        color="hull"
        stops={[
          [0, 1],
          [0.45, 0.85],
          [1, 0.05],
        ]}
        style={{ left: -1 }}
      />
    </View>
  );
}

function KnownCard({ secret }: SecretCardProps) {
  const { t } = useTranslation();
  const { openAtFarSide } = useOpenReading();
  const hasSeenNearSide = useAppSelector((state) =>
    isLineRead(selectReadLineIds(state), secret.hiddenIn, secret.nearSerial),
  );
  return (
    <View className="overflow-hidden rounded-2xl border border-moonRail bg-hull">
      <View className="gap-2 border-b border-moon/70 p-4 pr-20">
        <SideArt secret={secret} />
        <AppText role="heading" aria-level={2} variant="heading">
          {useMenuText()(CATALOG_KEYS.secret(secret.id, 'title'))}
        </AppText>
        <SecretSide secret={secret} side="near" />
      </View>
      <View className="items-start gap-3 p-4 pr-20">
        <SideArt secret={secret} isReflected />
        <SecretSide secret={secret} side="far" />
        {hasSeenNearSide ? (
          <ActionButton
            variant="farSide"
            icon="moon"
            label={t('secrets.readLines')}
            className="max-w-full"
            onPress={() => openAtFarSide(secret.hiddenIn, secret.id)}
          />
        ) : (
          <AppText variant="caption" color="mist">
            {t('secrets.nearUnseen')}
          </AppText>
        )}
      </View>
    </View>
  );
}

function QuestionCard({ secret }: SecretCardProps) {
  const { t } = useTranslation();
  const getMenuText = useMenuText();
  const answerRouteId = getRouteId(secret.revealedIn);
  const name = useHeroineName()(answerRouteId);
  return (
    <View className="gap-1.5 overflow-hidden rounded-2xl border border-rail bg-hull p-4">
      {answerRouteId && (
        <Bust routeId={answerRouteId} width={100} style={{ right: -4, bottom: -8 }} />
      )}
      <AppText variant="overline" color="haze">
        {joinLabels(t('secrets.unanswered'), useChapterLabels(secret.hiddenIn).position)}
      </AppText>
      <AppText role="heading" aria-level={2} variant="subheading" className="pr-20">
        {getMenuText(CATALOG_KEYS.secret(secret.id, 'question'))}
      </AppText>
      <AppText variant="caption" color="mist" className="pr-20">
        {getMenuText(CATALOG_KEYS.secret(secret.id, 'near'))}
      </AppText>
      <View className="mt-1 flex-row pr-20">
        <Pill
          icon="key-outline"
          color={getRouteColor(answerRouteId)}
          label={t('secrets.routeHoldsAnswer', { name })}
        />
      </View>
    </View>
  );
}

export function SecretCard({ secret }: SecretCardProps) {
  const { t } = useTranslation();
  const status = useAppSelector((state) => selectSecretStatus(state, secret));
  const name = useHeroineName()(getRouteId(secret.hiddenIn));
  if (status === 'known') return <KnownCard secret={secret} />;
  if (status === 'question') return <QuestionCard secret={secret} />;
  return (
    <EmptyCard
      icon="cloudy-night-outline"
      title={t('secrets.unseen')}
      hint={t('secrets.unseenHint', { name })}
    />
  );
}
