import { useNavigation } from '@react-navigation/native';
import { CATALOG_KEYS } from '@tidelock/story/runtime';
import { CreditRows } from '../components/gallery/CreditRows';
import { ActionButton } from '../components/ui/ActionButton';
import { EmptyCard } from '../components/ui/EmptyCard';
import { MenuScreen } from '../components/ui/MenuScreen';
import { useAppSelector } from '../hooks/use-store';
import { joinLabels, useMenuText } from '../hooks/use-story-text';
import { useTranslation } from '../hooks/use-translation';
import { selectEndingsReached, selectStoryIndex } from '../store/profile/selectors';

export function CreditsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMenuText = useMenuText();
  const endingsReached = useAppSelector(selectEndingsReached);
  const endings = useAppSelector(selectStoryIndex).endings.filter(({ id }) =>
    endingsReached.includes(id),
  );
  return (
    <MenuScreen title={t('gallery.credits')}>
      {endings.map(({ id }) => (
        <ActionButton
          key={id}
          variant="secondary"
          icon="play"
          label={joinLabels(t('credits.replay'), getMenuText(CATALOG_KEYS.ending(id, 'title')))}
          onPress={() => navigation.navigate('Ending', { endingId: id })}
        />
      ))}
      {endings.length > 0 ? (
        <CreditRows />
      ) : (
        <EmptyCard
          icon="lock-closed-outline"
          title={t('credits.locked')}
          hint={t('credits.lockedHint')}
        />
      )}
      <ActionButton
        variant="outline"
        icon="document-text-outline"
        label={t('credits.licences')}
        onPress={() => navigation.navigate('Licences')}
      />
    </MenuScreen>
  );
}
