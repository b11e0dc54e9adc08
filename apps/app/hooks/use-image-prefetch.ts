import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { getMedia } from '../constants/media';
import { selectScript, selectStop } from '../store/reader/selectors';
import { useAppSelector } from './use-store';

const WINDOW_LINE_COUNT = 25;
const prefetchedPaths = new Set<string>();

/** Loads the pictures of the next lines, on every branch, before they are shown. */
export function useImagePrefetch(): void {
  const script = useAppSelector(selectScript);
  const windowIndex = useAppSelector((state) =>
    state.reader.mode === 'skip'
      ? null
      : Math.floor((selectStop(state)?.index ?? 0) / WINDOW_LINE_COUNT),
  );

  useEffect(() => {
    if (!script || windowIndex === null) return;
    const lines = script.lines.slice(
      windowIndex * WINDOW_LINE_COUNT,
      (windowIndex + 3) * WINDOW_LINE_COUNT,
    );
    const paths = lines.flatMap(({ stage: { background, cgId, sprites = [] } = {} }) => [
      ...(background ? [`backgrounds/${background}`] : []),
      ...(cgId ? [`pictures/${cgId}`] : []),
      ...sprites.flatMap(({ character, outfit, expression }) => [
        `sprites/${character}-${outfit}`,
        `sprites/${character}-${expression}`,
      ]),
    ]);
    for (const path of paths) {
      const source = getMedia(path);
      if (source === null || prefetchedPaths.has(path)) continue;
      prefetchedPaths.add(path);
      void Image.prefetch(Asset.fromModule(source).uri, 'memory');
    }
  }, [script, windowIndex]);
}
