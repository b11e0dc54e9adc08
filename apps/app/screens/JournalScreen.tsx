import { getSecretStatus, type SecretStatus } from '@tidelock/shared';
import { NIGHT_SECRET_ID } from '@tidelock/story/runtime';
import { useState } from 'react';
import { View } from 'react-native';
import { MoonDial } from '../components/art/Moon';
import { NightCount } from '../components/secrets/NightCount';
import { SecretCard } from '../components/secrets/SecretCard';
import { SecretGrid } from '../components/secrets/SecretGrid';
import { ActionButton } from '../components/ui/ActionButton';
import { AppText } from '../components/ui/AppText';
import { EmptyCard } from '../components/ui/EmptyCard';
import { MenuScreen } from '../components/ui/MenuScreen';
import { useMoon } from '../hooks/use-moon';
import { useOpenReading } from '../hooks/use-open-reading';
import { useAppSelector } from '../hooks/use-store';
import { useTranslation } from '../hooks/use-translation';
import type { ScreenProps } from '../navigation/routes';
import { selectReadLineIds, selectStoryIndex } from '../store/profile/selectors';

function NightCard() {
  const { t } = useTranslation();
  const { openAtFarSide } = useOpenReading();
  return (
    <View className="gap-2 rounded-2xl border border-moon bg-sky/60 p-4">
      <AppText role="heading" aria-level={2} variant="heading" color="moonText">
        {t('secrets.nightTitle')}
      </AppText>
      <AppText variant="aside" color="moonText">
        {t('secrets.nightBody')}
      </AppText>
      <ActionButton
        variant="farSide"
        icon="moon"
        label={t('secrets.readLines')}
        onPress={() => openAtFarSide('prologue', NIGHT_SECRET_ID)}
      />
    </View>
  );
}

export function JournalScreen({ route }: ScreenProps<'Journal'>) {
  const { t } = useTranslation();
  const { knownCount, totalCount } = useMoon();
  const { secrets } = useAppSelector(selectStoryIndex);
  const readLineIds = useAppSelector(selectReadLineIds);
  const listByStatus = (status: SecretStatus) =>
    secrets.filter((secret) => getSecretStatus(secret, readLineIds) === status);
  const [selectedId, setSelectedId] = useState(
    route.params?.secretId ?? listByStatus('known')[0]?.id,
  );
  const shownSecrets = [
    ...new Set([...secrets.filter(({ id }) => id === selectedId), ...listByStatus('question')]),
  ];

  return (
    <MenuScreen title={t('secrets.title')}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <NightCount size={20} />
          <AppText variant="caption" color="mist">
            {t('secrets.subtitle')}
          </AppText>
        </View>
        <MoonDial size={124} knownCount={knownCount} totalCount={totalCount} />
      </View>
      <SecretGrid selectedId={selectedId} onSelect={setSelectedId} />
      {shownSecrets.map((secret) => (
        <SecretCard key={secret.id} secret={secret} />
      ))}
      {knownCount === totalCount && <NightCard />}
      {listByStatus('unseen').length > 0 && (
        <EmptyCard
          icon="cloudy-night-outline"
          title={t('secrets.unseen')}
          hint={t('secrets.introduction')}
        />
      )}
    </MenuScreen>
  );
}
