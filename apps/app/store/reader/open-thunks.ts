import {
  AUTOSAVE_SLOT,
  findRecapChapterId,
  isLineRead,
  isReadable,
  planReplay,
  recordPosition,
  recordReplayAdoption,
  type Reading,
} from '@tidelock/shared';
import {
  advanceRun,
  chooseOption,
  getCurrentStop,
  resumeRun,
  type ChapterId,
  type ChapterScript,
  type Run,
} from '@tidelock/story/runtime';
import { noticeShown } from '../notice-slice';
import {
  selectChapterAccess,
  selectReadingData,
  selectReadLineIds,
  selectSecretFlags,
} from '../profile/selectors';
import { displacedSaveDropped, profileChanged } from '../profile/slice';
import { updateUnlocks } from '../profile/unlock-thunks';
import { storyLoaded } from '../story/slice';
import { readChapter } from '../story/thunks';
import type { AppThunk, RootState } from '../types';
import { createWriteContext } from '../write-context';
import { moveReading } from './move-reading';
import { createCurrentSave, selectRecordedPicks } from './selectors';
import { positionRecorded, recapOffered, replayAdopted } from './slice';

export type OpenResult = 'opened' | 'finished' | 'locked' | 'failed';

/** Copies the open reading into the autosave and its bookmark, if it has moved. */
export const recordOpenReading = (): AppThunk => (dispatch, getState, context) => {
  const save = getState().reader.isRecorded ? null : createCurrentSave(getState());
  if (!save) return;
  dispatch(positionRecorded());
  dispatch(
    profileChanged({
      data: recordPosition(selectReadingData(getState()), save, createWriteContext(context)),
    }),
  );
  if (getState().profile.displacedSaves[AUTOSAVE_SLOT])
    dispatch(displacedSaveDropped(AUTOSAVE_SLOT));
};

/** The one way into the story, for Continue, Load, the map and jumps. */
export const openReading =
  (
    reading: Reading,
    moveRun?: (script: ChapterScript, run: Run) => Run,
  ): AppThunk<Promise<OpenResult>> =>
  async (dispatch, getState, { clock }) => {
    dispatch(updateUnlocks());
    if (!isReadable(selectChapterAccess(getState(), reading.run.chapterId))) return 'locked';

    const chapter = await dispatch(readChapter(reading.run.chapterId)).catch(() => null);
    if (!chapter) {
      dispatch(noticeShown({ key: 'chapterLoadFailed', tone: 'error' }));
      return 'failed';
    }

    dispatch(recordOpenReading());
    const resumedRun = resumeRun(chapter.script, reading.run, selectSecretFlags(getState()));
    const run = moveRun?.(chapter.script, resumedRun) ?? resumedRun;
    const recapChapterId = findRecapChapterId(
      selectReadingData(getState()),
      run,
      clock.getSample().wallMs,
    );
    dispatch(storyLoaded(chapter));
    dispatch(moveReading(chapter.script, { ...reading, run }, 'open'));
    if (recapChapterId && !reading.isReplay) dispatch(recapOffered(recapChapterId));
    return run.isFinished ? 'finished' : 'opened';
  };

function runToFarSide(state: RootState, script: ChapterScript, start: Run, secretId?: string): Run {
  const secretFlags = selectSecretFlags(state);
  const picks = selectRecordedPicks(state, script.id);
  for (let run = start; ;) {
    const { line, stage } = getCurrentStop(script, run);
    const isTarget = secretId !== undefined && stage.farSide?.secretId === secretId;
    if (isTarget || !isLineRead(selectReadLineIds(state), script.id, line.serial)) return run;
    const pick = picks.find(({ choiceSerial }) => choiceSerial === line.serial);
    const next = pick
      ? chooseOption(script, run, pick.optionSerial, secretFlags)
      : advanceRun(script, run, secretFlags);
    if (next === run || next.isFinished) return run;
    run = next;
  }
}

/** Replays with the recorded picks, up to an unread line, an unanswered choice or `secretId`'s passage. */
export const openFarSide =
  (chapterId: ChapterId, secretId?: string): AppThunk<Promise<OpenResult>> =>
  (dispatch, getState) =>
    dispatch(
      openReading(planReplay(selectReadingData(getState()), chapterId), (script, run) =>
        runToFarSide(getState(), script, run, secretId),
      ),
    );

/** Makes the open replay the route's own reading. */
export const adoptReplay = (): AppThunk => (dispatch, getState, context) => {
  const { reading } = getState().reader;
  if (!reading?.isReplay) return;
  dispatch(
    profileChanged({
      data: recordReplayAdoption(
        selectReadingData(getState()),
        reading.replayResults,
        createWriteContext(context),
      ),
    }),
  );
  dispatch(replayAdopted());
  dispatch(noticeShown({ key: 'replayAdopted', tone: 'success' }));
};
