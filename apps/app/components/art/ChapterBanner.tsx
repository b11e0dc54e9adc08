import { getRouteId, type ChapterId } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { ROUTE_BACKGROUNDS } from '../../constants/product';
import { MENU_MAX_WIDTH, type ColorToken } from '../../constants/theme';
import { useAppSelector } from '../../hooks/use-store';
import { selectHasOpenedChapter } from '../../store/profile/selectors';
import { Artwork } from './Artwork';
import { Bust } from './Bust';
import { Scrim } from './Scrim';

interface ChapterBannerProps {
  chapterId: ChapterId;
  height: number;
  /** The colour that the art fades into. */
  pageColor?: ColorToken;
}

/** A chapter's place and heroine, across the top of its parent. */
export function ChapterBanner({ chapterId, height, pageColor = 'night' }: ChapterBannerProps) {
  const routeId = getRouteId(chapterId);
  const cover = useAppSelector((state) =>
    selectHasOpenedChapter(state, chapterId) ? state.story.index.chapters[chapterId].cover : null,
  );
  return (
    <View className="absolute inset-x-0 top-0 items-center overflow-hidden" style={{ height }}>
      <Artwork path={`backgrounds/${cover ?? ROUTE_BACKGROUNDS[routeId ?? 'A']}`} />
      <View className="h-full w-full" style={{ maxWidth: MENU_MAX_WIDTH }}>
        {routeId && (
          <Bust routeId={routeId} width={height * 0.74} style={{ right: -8, bottom: 0 }} />
        )}
      </View>
      <Scrim
        color={pageColor}
        stops={[
          [1 - 150 / height, 0],
          [1 - 76 / height, 0.85],
          [0.98, 1],
        ]}
        style={{ bottom: -1 }}
      />
    </View>
  );
}
