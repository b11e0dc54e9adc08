import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/use-store';
import { selectScript, selectStop } from '../../store/reader/selectors';
import { Artwork } from '../art/Artwork';
import { BODY_FRAME, FACE_FRAME, SCENERY_FRAME } from './stage-frames';

const WINDOW_LINE_COUNT = 25;

const UpcomingImages = memo(function UpcomingImages({ windowIndex }: { windowIndex: number }) {
  const script = useAppSelector(selectScript);
  const lines =
    script?.lines.slice(windowIndex * WINDOW_LINE_COUNT, (windowIndex + 2) * WINDOW_LINE_COUNT) ??
    [];
  const frameByPath = new Map<string, object>();
  for (const { stage: { background, cgId, sprites = [] } = {} } of lines) {
    if (background) frameByPath.set(`backgrounds/${background}`, SCENERY_FRAME);
    if (cgId) frameByPath.set(`pictures/${cgId}`, SCENERY_FRAME);
    for (const { character, outfit, expression } of sprites) {
      frameByPath
        .set(`sprites/${character}-${outfit}`, BODY_FRAME)
        .set(`sprites/${character}-${expression}`, FACE_FRAME);
    }
  }
  return (
    <View className="absolute inset-0 opacity-0">
      {[...frameByPath].map(([path, frame]) => (
        <Artwork key={path} path={path} style={frame} priority="low" />
      ))}
    </View>
  );
});

/**
 * Decodes the pictures of the next lines, on every branch, by mounting them unseen at their real
 * size. `Image.prefetch` cannot load a bundled asset on Android.
 */
export function StagePreloader() {
  const windowIndex = useDeferredValue(
    useAppSelector((state) =>
      state.reader.mode === 'skip'
        ? null
        : Math.floor((selectStop(state)?.index ?? 0) / WINDOW_LINE_COUNT),
    ),
    null,
  );
  return windowIndex !== null && <UpcomingImages windowIndex={windowIndex} />;
}
