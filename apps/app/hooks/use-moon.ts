import { selectKnownSecrets } from '../store/profile/selectors';
import { useAppSelector } from './use-store';
import { useTranslation } from './use-translation';

/** How far the moon has waxed: one night for each known secret. */
export function useMoon() {
  const { t } = useTranslation();
  const knownCount = useAppSelector((state) => selectKnownSecrets(state).length);
  const totalCount = useAppSelector((state) => state.story.index.secrets.length);
  return {
    knownCount,
    totalCount,
    nightName: t('moon.nights', { returnObjects: true })[knownCount],
    label: t('moon.progress', { known: knownCount, total: totalCount }),
  };
}
