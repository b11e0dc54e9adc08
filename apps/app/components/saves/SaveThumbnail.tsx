import type { SaveSlot } from '@tidelock/shared';
import { Image } from 'expo-image';
import { StagePicture } from '../art/StagePicture';

/** The stored picture, or the saved stage drawn afresh when there is none. */
export function SaveThumbnail({
  save: { thumbnail, stage },
  size,
}: {
  save: SaveSlot;
  size: number;
}) {
  return thumbnail ? (
    <Image
      source={`data:image/jpeg;base64,${thumbnail}`}
      accessibilityLabel=""
      cachePolicy="none"
      style={{ width: size, height: size }}
    />
  ) : (
    <StagePicture stage={stage} size={size} />
  );
}
