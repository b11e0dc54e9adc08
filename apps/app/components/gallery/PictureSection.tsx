import { useNavigation } from '@react-navigation/native';
import {
  CATALOG_KEYS,
  getRouteId,
  type PictureSummary,
  type RouteId,
} from '@tidelock/story/runtime';
import { View } from 'react-native';
import { getRouteColor } from '../../constants/theme';
import { useLayout } from '../../hooks/use-layout';
import { useAppSelector } from '../../hooks/use-store';
import {
  joinLabels,
  useChapterLabels,
  useHeroineName,
  useMenuText,
} from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { selectStoryIndex, selectUnlockedCgIds } from '../../store/profile/selectors';
import { Artwork } from '../art/Artwork';
import { Bust } from '../art/Bust';
import { Scrim } from '../art/Scrim';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SectionHeading } from '../ui/SectionHeading';
import { Touchable } from '../ui/Touchable';

const GAP = 8;

function LockedTile({ picture: { id, chapterId, isFarSide } }: { picture: PictureSummary }) {
  const { t } = useTranslation();
  const isEnding = useAppSelector((state) =>
    state.story.index.endings.some((ending) => ending.id === id),
  );
  const { ordinal } = useChapterLabels(chapterId);
  const routeId = getRouteId(chapterId);
  const source = (isFarSide && t('common.farSide')) || (isEnding && t('gallery.ending')) || ordinal;
  return (
    <View
      accessible
      role="img"
      aria-label={joinLabels(t('gallery.lockedPicture'), source)}
      className="flex-1 items-center justify-end overflow-hidden rounded-xl border border-rail bg-hull"
    >
      <Scrim
        color={isFarSide ? 'moon' : getRouteColor(routeId)}
        stops={[
          [0, 0.08],
          [1, 0.5],
        ]}
      />
      <View className="w-full flex-1 items-center justify-center">
        {routeId ? (
          <Bust isSilhouette routeId={routeId} width={64} style={{ bottom: -24 }} />
        ) : (
          <Icon name={isFarSide ? 'moon' : 'image'} size={36} color="night" />
        )}
      </View>
      <View className="absolute left-1.5 top-1.5">
        <Icon name="lock-closed" size={11} color="mist" />
      </View>
      <View className="w-full flex-row justify-center bg-night px-0.5 py-1.5">
        <AppText variant="small" color="haze" className="shrink text-center">
          {source}
        </AppText>
      </View>
    </View>
  );
}

function PictureTile({ picture, isLarge }: { picture: PictureSummary; isLarge?: boolean }) {
  const navigation = useNavigation();
  const isUnlocked = useAppSelector((state) => selectUnlockedCgIds(state).includes(picture.id));
  const title = useMenuText()(CATALOG_KEYS.picture(picture.id));
  if (!isUnlocked) return <LockedTile picture={picture} />;
  return (
    <Touchable
      testID={`picture-${picture.id}`}
      aria-label={title}
      className="flex-1 justify-end overflow-hidden rounded-xl border border-rail"
      onPress={() => navigation.navigate('PictureViewer', { pictureId: picture.id })}
    >
      <Artwork path={`thumbnails/picture-${picture.id}`} />
      {isLarge && (
        <Scrim
          stops={[
            [0.6, 0],
            [0.9, 0.85],
          ]}
        />
      )}
      {isLarge && (
        <AppText variant="name" className="p-3">
          {title}
        </AppText>
      )}
    </Touchable>
  );
}

/** The pictures of one route, or of the prologue. The first is large once it is unlocked. */
export function PictureSection({ routeId }: { routeId: RouteId | null }) {
  const { t } = useTranslation();
  const { contentWidth } = useLayout();
  const unlockedIds = useAppSelector(selectUnlockedCgIds);
  const pictures = useAppSelector(selectStoryIndex).pictures.filter(
    ({ chapterId }) => getRouteId(chapterId) === routeId,
  );
  const unlockedCount = pictures.filter(({ id }) => unlockedIds.includes(id)).length;
  const [first] = pictures;
  const tileWidth = (contentWidth - 2 * GAP) / 3;
  const renderTiles = (start: number, end?: number) =>
    pictures.slice(start, end).map((picture) => <PictureTile key={picture.id} picture={picture} />);

  return (
    <View className="mb-2 gap-2">
      <SectionHeading
        variant="subheading"
        color={routeId ? getRouteColor(routeId) : 'foam'}
        title={useHeroineName()(routeId) || t('common.prologue')}
      >
        <AppText
          variant="figure"
          size={12}
          color="mist"
        >{`${unlockedCount}/${pictures.length}`}</AppText>
      </SectionHeading>
      {routeId && first && unlockedIds.includes(first.id) ? (
        <View className="flex-row gap-2" style={{ height: tileWidth * 1.8 }}>
          <PictureTile isLarge picture={first} />
          <View className="gap-2" style={{ width: tileWidth }}>
            {renderTiles(1, 3)}
          </View>
        </View>
      ) : (
        <View className="flex-row gap-2" style={{ minHeight: tileWidth * 0.88 }}>
          {renderTiles(0, 3)}
        </View>
      )}
      {pictures.length > 3 && (
        <View className="flex-row gap-2" style={{ minHeight: Math.max(88, tileWidth * 0.75) }}>
          {renderTiles(3)}
        </View>
      )}
    </View>
  );
}
