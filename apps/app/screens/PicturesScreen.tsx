import { ROUTE_IDS } from '@tidelock/story/runtime';
import { PictureSection } from '../components/gallery/PictureSection';
import { AppText } from '../components/ui/AppText';
import { MenuScreen } from '../components/ui/MenuScreen';
import { useAppSelector } from '../hooks/use-store';
import { useTranslation } from '../hooks/use-translation';
import { selectStoryIndex, selectUnlockedPictures } from '../store/profile/selectors';

export function PicturesScreen() {
  const { t } = useTranslation();
  const { pictures } = useAppSelector(selectStoryIndex);
  const unlockedPictures = useAppSelector(selectUnlockedPictures);
  return (
    <MenuScreen
      title={t('gallery.title')}
      accessory={
        <AppText
          variant="figure"
          size={16}
        >{`${unlockedPictures.length}/${pictures.length}`}</AppText>
      }
    >
      {[null, ...ROUTE_IDS].map((routeId) => (
        <PictureSection key={routeId} routeId={routeId} />
      ))}
    </MenuScreen>
  );
}
