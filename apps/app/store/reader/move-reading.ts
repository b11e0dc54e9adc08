import { getTypingMsPerCharacter, isLineRead, type Reading } from '@tidelock/shared';
import {
  countSerials,
  getCurrentStop,
  type ChapterScript,
  type StopLine,
} from '@tidelock/story/runtime';
import { selectReadLineIds } from '../profile/selectors';
import { updateUnlocks } from '../profile/unlock-thunks';
import type { AppThunk } from '../types';
import { readingMoved, type ReadingMove } from './slice';

/** The one way in which the open reading changes line. */
export const moveReading =
  (
    script: ChapterScript,
    reading: Reading,
    cause: ReadingMove['cause'],
    skippedLines: StopLine[] = [],
  ): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const { run } = reading;
    const { line } = getCurrentStop(script, run);
    const startsChapter = cause === 'open' && countSerials(run.trail) === 1;
    const isPerformed =
      !run.isFinished && (cause === 'advance' || cause === 'choice' || startsChapter);
    dispatch(
      readingMoved({
        reading,
        visitedLines: [...skippedLines, line],
        cause,
        isPerformed,
        isTyped:
          isPerformed &&
          line.type === 'text' &&
          getTypingMsPerCharacter(state.settings.textSpeed, state.settings.locale) > 0,
        wasRead: isLineRead(selectReadLineIds(state), run.chapterId, line.serial),
      }),
    );
    if (run.isFinished) dispatch(updateUnlocks());
  };
