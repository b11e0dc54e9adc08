import { getRouteId, type ChapterId } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { addAlpha, COLORS, createHalo, getRouteColor } from '../../constants/theme';
import type { ChapterNodeState } from '../../hooks/use-chapter-node';
import { useAppSelector } from '../../hooks/use-store';
import { Artwork } from '../art/Artwork';
import { Bust } from '../art/Bust';
import { NodeBadge } from './NodeBadge';

interface ChapterDiscProps {
  chapterId: ChapterId;
  node: ChapterNodeState;
  size: number;
}

/** A chapter's place once it has been opened, and its heroine's silhouette until then. */
export function ChapterDisc({
  chapterId,
  node: { access, title, hasBookmark, hasUnreadFarSide },
  size,
}: ChapterDiscProps) {
  const cover = useAppSelector((state) => state.story.index.chapters[chapterId].cover);
  const routeId = getRouteId(chapterId);
  const color = getRouteColor(routeId);
  const isLocked = access === 'locked';
  return (
    <View
      className="rounded-full bg-night"
      style={access === 'unlocked' && { boxShadow: createHalo(color) }}
    >
      <View
        className="items-center overflow-hidden rounded-full border-[1.5px]"
        style={{
          width: size,
          height: size,
          borderColor: isLocked ? addAlpha(color, 0.4) : COLORS[color],
          backgroundColor: addAlpha(color, isLocked ? 0.3 : 0.6),
        }}
      >
        {title || !routeId ? (
          <Artwork path={`thumbnails/background-${cover}`} />
        ) : (
          <Bust isSilhouette routeId={routeId} width={size * 0.86} style={{ top: size * 0.08 }} />
        )}
      </View>
      <NodeBadge kind={access} className="absolute -bottom-1 -right-1.5" />
      {hasBookmark && <NodeBadge kind="bookmark" className="absolute -left-1.5 -top-1" />}
      {hasUnreadFarSide && (
        <NodeBadge kind="farSide" size={21} className="absolute -bottom-1 -left-2" />
      )}
    </View>
  );
}
