import { getRouteId, type ChapterId } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { getRouteColor } from '../../constants/theme';
import { useChapterNode } from '../../hooks/use-chapter-node';
import { useTranslation } from '../../hooks/use-translation';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { Countdown } from '../unlock/Countdown';
import { ChapterDisc } from './ChapterDisc';
import { getNodeCenter, type MapLayout } from './map-layout';

const LOCKED_NODE_SIZE = 32;
const MIN_TARGET_SIZE = 44;

interface ChapterNodeProps {
  chapterId: ChapterId;
  layout: MapLayout;
  onSelect: (chapterId: ChapterId) => void;
}

export function ChapterNode({ chapterId, layout, onSelect }: ChapterNodeProps) {
  const { t } = useTranslation();
  const node = useChapterNode(chapterId);
  const { access, title, label } = node;
  const { x, y } = getNodeCenter(layout, chapterId);
  const size = access === 'locked' ? LOCKED_NODE_SIZE : layout.nodeSize;
  const targetHeight = Math.max(size, MIN_TARGET_SIZE);
  const caption = access === 'locked' ? null : (title ?? t('access.openNow'));

  return (
    <Touchable
      testID={`node-${chapterId}`}
      aria-label={label}
      className="absolute items-center gap-0.5 px-0.5"
      style={{
        left: x - layout.columnWidth / 2,
        top: y - targetHeight / 2,
        width: layout.columnWidth,
      }}
      onPress={() => onSelect(chapterId)}
    >
      <View className="justify-center" style={{ height: targetHeight }}>
        <ChapterDisc chapterId={chapterId} node={node} size={size} />
      </View>
      {access === 'waiting' ? (
        <Countdown chapterId={chapterId} size={11} color={getRouteColor(getRouteId(chapterId))} />
      ) : (
        caption !== null && (
          <AppText
            variant="name"
            size={size > MIN_TARGET_SIZE ? 13 : 11}
            face={title ? 'serif' : 'strong'}
            color={title ? 'foam' : 'coralText'}
            className="max-w-full text-center"
          >
            {caption}
          </AppText>
        )
      )}
    </Touchable>
  );
}
