import { getAutoDelayMs, getSkipLinesPerSecond } from '@tidelock/shared';
import { useEffect } from 'react';
import { selectStop } from '../store/reader/selectors';
import { advanceLine, skipLines } from '../store/reader/step-thunks';
import { lookUpText } from '../store/story/localized-text';
import type { RootState } from '../store/types';
import { useAppSelector, useAppStore } from './use-store';

/** After a stall, Skip catches up by this much at most. */
const MAX_FRAME_MS = 100;

function selectAutoDelayMs(state: RootState): number | null {
  const line = selectStop(state)?.line;
  if (
    state.reader.mode !== 'auto' ||
    !state.reader.isLineComplete ||
    !line ||
    line.type === 'choice'
  )
    return null;
  return getAutoDelayMs(
    lookUpText(state.story.chapterText, line.textKey).text,
    state.settings.autoDelayMs,
  );
}

/** Drives Auto and Skip. */
export function usePlayback(): void {
  const { dispatch, getState } = useAppStore();
  const isSkipping = useAppSelector(({ reader }) => reader.mode === 'skip');
  const autoDelayMs = useAppSelector(selectAutoDelayMs);
  // Two lines in a row can have the same delay; the count restarts the timeout for the second.
  const autoMoveCount = useAppSelector(({ reader }) =>
    reader.mode === 'auto' ? reader.moveCount : 0,
  );

  useEffect(() => {
    if (autoDelayMs === null) return;
    const timeout = setTimeout(() => dispatch(advanceLine()), autoDelayMs);
    return () => clearTimeout(timeout);
  }, [autoDelayMs, autoMoveCount, dispatch]);

  useEffect(() => {
    if (!isSkipping) return;
    let previousMs: number | undefined;
    let elapsedMs = 0;
    let dueLineCount = 1;
    let frame = requestAnimationFrame(function skipFrame(nowMs) {
      frame = requestAnimationFrame(skipFrame);
      const frameMs = Math.min(MAX_FRAME_MS, nowMs - (previousMs ?? nowMs));
      previousMs = nowMs;
      elapsedMs += frameMs;
      dueLineCount += (getSkipLinesPerSecond(elapsedMs) * frameMs) / 1000;
      const { reader, settings } = getState();
      if (dueLineCount < 1 || reader.mode !== 'skip') return;
      dispatch(skipLines(Math.floor(dueLineCount), settings.skipReadOnly));
      dueLineCount %= 1;
    });
    return () => cancelAnimationFrame(frame);
  }, [isSkipping, dispatch, getState]);
}
