import type { Stage } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { getMedia } from '../../constants/media';
import { Artwork } from './Artwork';
import { getBodyFrame, getFaceFrame } from './sprite-layout';

/** By sprite count, from one. */
const SCALE_PER_POINT = [1 / 760, 1 / 960, 1 / 1200];

interface StagePictureProps {
  stage: Stage;
  size: number;
  /** Above 1, shows more of each sprite. */
  distance?: number;
  transitionMs?: number;
  /** Called once for each of `countStageImages(stage)` images. */
  onImageLoad?: () => void;
}

function getSceneryPath({ cgId, background, farSide }: Stage): string | null {
  if (cgId) return `thumbnails/picture-${cgId}`;
  return background && `${farSide ? 'moonlit' : 'thumbnails'}/background-${background}`;
}

const listShownSprites = ({ cgId, sprites }: Stage) => (cgId ? [] : sprites);

const getSpritePath = ({ farSide }: Stage, character: string, layer: string) =>
  `${farSide ? 'moonlit' : 'sprites'}/${character}-${layer}`;

/** Leaves out art that an old save names and this release lacks. */
export function countStageImages(stage: Stage): number {
  const spritePaths = listShownSprites(stage).flatMap(({ character, outfit, expression }) =>
    [outfit, expression].map((layer) => getSpritePath(stage, character, layer)),
  );
  return [getSceneryPath(stage), ...spritePaths].filter((path) => path && getMedia(path)).length;
}

/** A still, square picture of a stage. The far side uses its two-tone copies of the art. */
export function StagePicture({
  stage,
  size,
  distance = 1,
  transitionMs,
  onImageLoad,
}: StagePictureProps) {
  const sprites = listShownSprites(stage);
  const sceneryPath = getSceneryPath(stage);

  const scale = (size * (SCALE_PER_POINT[sprites.length - 1] ?? 0)) / distance;
  const imageProps = { transition: transitionMs, onLoad: onImageLoad, onError: onImageLoad };
  return (
    <View className="overflow-hidden bg-abyss" style={{ width: size, height: size }}>
      {sceneryPath && <Artwork path={sceneryPath} {...imageProps} />}
      {sprites.map(({ character, outfit, expression }, index) => (
        <View
          key={character}
          style={getBodyFrame({
            x: (size * (index + 0.7)) / (sprites.length + 0.4),
            eyeY: size * 0.4,
            scale,
          })}
        >
          <Artwork path={getSpritePath(stage, character, outfit)} {...imageProps} />
          <Artwork
            path={getSpritePath(stage, character, expression)}
            style={getFaceFrame(scale)}
            {...imageProps}
          />
        </View>
      ))}
    </View>
  );
}
