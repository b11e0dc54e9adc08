import { isLineRead } from '@tidelock/shared';
import {
  advanceRun,
  chooseOption,
  getCurrentStop,
  rewindRun,
  type StopLine,
} from '@tidelock/story/runtime';
import { noticeShown } from '../notice-slice';
import { selectReadLineIds, selectSecretFlags } from '../profile/selectors';
import type { AppThunk, RootState } from '../types';
import { moveReading } from './move-reading';
import { selectScript, selectTrailStops } from './selectors';
import { lineCompleted, modeChanged, revealShown } from './slice';

function getOpenReading(state: RootState) {
  const { reading } = state.reader;
  const script = selectScript(state);
  return reading && script && !reading.run.isFinished
    ? { reading, script, secretFlags: selectSecretFlags(state) }
    : null;
}

export const advanceLine = (): AppThunk => (dispatch, getState) => {
  const open = getOpenReading(getState());
  if (!open) return;
  if (getState().reader.reveal) {
    dispatch(revealShown());
    return;
  }
  const run = advanceRun(open.script, open.reading.run, open.secretFlags);
  if (run !== open.reading.run)
    dispatch(moveReading(open.script, { ...open.reading, run }, 'advance'));
};

/** A tap does exactly one of these: ends Auto or Skip, completes the line, or advances. */
export const tapStage = (): AppThunk => (dispatch, getState) => {
  const { mode, isLineComplete } = getState().reader;
  if (mode !== 'manual') dispatch(modeChanged('manual'));
  else if (!isLineComplete) dispatch(lineCompleted());
  else dispatch(advanceLine());
};

export const pickOption =
  (optionSerial: number): AppThunk =>
  (dispatch, getState) => {
    const open = getOpenReading(getState());
    if (!open) return;
    const run = chooseOption(open.script, open.reading.run, optionSerial, open.secretFlags);
    if (run !== open.reading.run)
      dispatch(moveReading(open.script, { ...open.reading, run }, 'choice'));
  };

export const rewindTo =
  (trailIndex: number): AppThunk =>
  (dispatch, getState) => {
    const open = getOpenReading(getState());
    if (open)
      dispatch(
        moveReading(
          open.script,
          { ...open.reading, run: rewindRun(open.reading.run, trailIndex) },
          'rewind',
        ),
      );
  };

export const rewindLine = (): AppThunk => (dispatch, getState) => {
  const previousStop = selectTrailStops(getState()).at(-2);
  if (previousStop) dispatch(rewindTo(previousStop.trailIndex));
};

/** Passes up to `maxLineCount` lines in one move, and ends Skip wherever it must stop. */
export const skipLines =
  (maxLineCount: number, stopsAtUnread: boolean): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const open = getOpenReading(state);
    if (!open) return;
    if (state.reader.reveal) {
      dispatch(revealShown());
      return;
    }

    const { script, reading, secretFlags } = open;
    const mustBeRead = (line: StopLine) =>
      line.type !== 'choice' &&
      (stopsAtUnread || line.reveals !== undefined) &&
      !isLineRead(selectReadLineIds(state), script.id, line.serial);

    const skippedLines: StopLine[] = [];
    let { run } = reading;
    let { line } = getCurrentStop(script, run);
    const mustStop = () => run.isFinished || line.type === 'choice' || mustBeRead(line);
    while (!mustStop() && skippedLines.length < maxLineCount) {
      skippedLines.push(line);
      run = advanceRun(script, run, secretFlags);
      line = getCurrentStop(script, run).line;
    }

    // Inside unread text there is nothing to skip; moving one line would act as a tap.
    const isInUnreadText =
      stopsAtUnread && !state.reader.wasRead && skippedLines.length === 1 && mustBeRead(line);
    if (isInUnreadText) dispatch(noticeShown({ key: 'nothingToSkip', tone: 'info' }));
    else if (skippedLines.length > 0)
      dispatch(moveReading(script, { ...reading, run }, 'skip', skippedLines));
    if (mustStop()) dispatch(modeChanged('manual'));
  };

export const jumpToNextStop = (): AppThunk => skipLines(Infinity, true);
