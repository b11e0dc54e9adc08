import { SAVE_SLOTS } from '@tidelock/shared';
import type { Stage } from '@tidelock/story/runtime';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { attachThumbnail } from '../../store/saves/thunks';
import { countStageImages, StagePicture } from '../art/StagePicture';

const THUMBNAIL_PIXELS = 216;
const JPEG_QUALITY = 0.6;
/** Lets the loaded images draw, and the save's own feedback play first. */
const CAPTURE_DELAY_MS = 600;

async function captureView(view: View): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  // iOS takes the size in points.
  const size = THUMBNAIL_PIXELS / (Platform.OS === 'ios' ? PixelRatio.get() : 1);
  const base64 = await captureRef(view, {
    format: 'jpg',
    quality: JPEG_QUALITY,
    result: 'base64',
    width: size,
    height: size,
  });
  return base64.replace(/\s/g, '');
}

/** Reports null when the capture fails. */
function StageCapture({
  stage,
  onCaptured,
}: {
  stage: Stage;
  onCaptured: (thumbnail: string | null) => void;
}) {
  const viewRef = useRef<View>(null);
  const [loadedCount, setLoadedCount] = useState(0);
  const isLoaded = loadedCount >= countStageImages(stage);
  const reportCapture = useEffectEvent(onCaptured);

  useEffect(() => {
    const view = viewRef.current;
    if (!isLoaded || !view) return;
    const timeout = setTimeout(
      async () => reportCapture(await captureView(view).catch(() => null)),
      CAPTURE_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [isLoaded]);

  return (
    <View aria-hidden ref={viewRef} collapsable={false} className="absolute">
      <StagePicture
        stage={stage}
        size={THUMBNAIL_PIXELS}
        onImageLoad={() => setLoadedCount((count) => count + 1)}
      />
    </View>
  );
}

/** Sits behind the screens and photographs the stage of each save that has no thumbnail yet. */
export function ThumbnailCamera() {
  const dispatch = useAppDispatch();
  const [attemptedKeys, setAttemptedKeys] = useState<string[]>([]);
  const slot = useAppSelector(
    ({
      profile: {
        data: { saves },
      },
    }) =>
      SAVE_SLOTS.find(
        (candidate) =>
          saves[candidate]?.value?.thumbnail === '' &&
          !attemptedKeys.includes(`${candidate} ${saves[candidate].writeId}`),
      ),
  );
  const record = useAppSelector((state) => (slot ? state.profile.data.saves[slot] : undefined));
  if (!slot || !record?.value) return null;

  const key = `${slot} ${record.writeId}`;
  return (
    <StageCapture
      key={key}
      stage={record.value.stage}
      onCaptured={(thumbnail) => {
        setAttemptedKeys([...attemptedKeys, key]);
        if (thumbnail) void dispatch(attachThumbnail(slot, record.writeId, thumbnail));
      }}
    />
  );
}
