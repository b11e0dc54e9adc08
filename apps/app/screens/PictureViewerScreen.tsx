import { CATALOG_KEYS } from '@tidelock/story/runtime';
import { useState } from 'react';
import { View } from 'react-native';
import { Pager } from '../components/gallery/Pager';
import { ZoomablePicture } from '../components/gallery/ZoomablePicture';
import { AppText } from '../components/ui/AppText';
import { IconButton } from '../components/ui/IconButton';
import { MenuScreen } from '../components/ui/MenuScreen';
import { GUTTER } from '../constants/theme';
import { useKeys } from '../hooks/use-keys';
import { useLayout } from '../hooks/use-layout';
import { useAppSelector } from '../hooks/use-store';
import { useMenuText } from '../hooks/use-story-text';
import { useTranslation } from '../hooks/use-translation';
import type { ScreenProps } from '../navigation/routes';
import { selectUnlockedPictures } from '../store/profile/selectors';

export function PictureViewerScreen({ route }: ScreenProps<'PictureViewer'>) {
  const { t } = useTranslation();
  const getMenuText = useMenuText();
  const { width, height, insets, contentWidth } = useLayout();
  const pictures = useAppSelector(selectUnlockedPictures);
  const [pictureId, setPictureId] = useState(route.params.pictureId);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const index = pictures.findIndex(({ id }) => id === pictureId);

  function showPicture(nextIndex: number) {
    const picture = pictures[nextIndex];
    if (!picture || nextIndex === index) return;
    setPictureId(picture.id);
    setZoomedId(null);
  }
  useKeys({ ArrowLeft: () => showPicture(index - 1), ArrowRight: () => showPicture(index + 1) });

  const pager = (
    <Pager index={index} isSwipeEnabled={zoomedId === null} onIndexChange={showPicture}>
      {pictures.map(({ id }, pageIndex) => (
        <View key={id} collapsable={false} style={{ width, height }}>
          {Math.abs(pageIndex - index) <= 1 && (
            <ZoomablePicture
              pictureId={id}
              isZoomed={id === zoomedId}
              onZoomChange={(isZoomed) => setZoomedId(isZoomed ? id : null)}
            />
          )}
        </View>
      ))}
    </Pager>
  );

  return (
    <MenuScreen isBare backdrop={pager}>
      <View
        className="mt-auto flex-row items-center gap-2 self-center rounded-full border border-rail bg-night/90 p-1"
        style={{ width: contentWidth, marginBottom: insets.bottom + GUTTER }}
      >
        <IconButton
          isBare
          icon="chevron-back"
          label={t('gallery.previous')}
          disabled={index === 0}
          onPress={() => showPicture(index - 1)}
        />
        <View aria-live="polite" className="flex-1 items-center">
          <AppText role="heading" variant="name" className="text-center">
            {getMenuText(CATALOG_KEYS.picture(pictureId))}
          </AppText>
          <AppText
            variant="figure"
            size={11}
            color="mist"
          >{`${index + 1}/${pictures.length}`}</AppText>
        </View>
        <IconButton
          isBare
          icon="chevron-forward"
          label={t('gallery.next')}
          disabled={index === pictures.length - 1}
          onPress={() => showPicture(index + 1)}
        />
      </View>
    </MenuScreen>
  );
}
