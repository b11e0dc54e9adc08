import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Reading } from '@tidelock/shared';
import type { ChapterId, StopLine } from '@tidelock/story/runtime';
import { foregroundChanged } from '../device-slice';

export type ReaderMode = 'manual' | 'auto' | 'skip';

interface ReaderState {
  reading: Reading | null;
  /** Increases with every move, including a move to the same line. */
  moveCount: number;
  /** The line was reached by reading, so it types, and plays its cue and effects. */
  isPerformed: boolean;
  /** The line had been read before this visit. */
  wasRead: boolean;
  isLineComplete: boolean;
  /** The autosave or the replay's bookmark holds this position. */
  isRecorded: boolean;
  mode: ReaderMode;
  /** A secret that has become known. Its card shows in place of the next advance. */
  reveal: { secretId: string; isShown: boolean } | null;
  recap: { chapterId: ChapterId; untilMoveCount: number } | null;
}

export interface ReadingMove {
  reading: Reading;
  /** Every line arrived at in this move; the last is the current line. */
  visitedLines: StopLine[];
  cause: 'open' | 'advance' | 'choice' | 'skip' | 'rewind';
  isPerformed: boolean;
  isTyped: boolean;
  wasRead: boolean;
}

const RECAP_OFFER_MOVES = 6;

const initialState: ReaderState = {
  reading: null,
  moveCount: 0,
  isPerformed: false,
  wasRead: false,
  isLineComplete: true,
  isRecorded: true,
  mode: 'manual',
  reveal: null,
  recap: null,
};

export const readerSlice = createSlice({
  name: 'reader',
  initialState,
  reducers: {
    readingMoved(state, { payload }: PayloadAction<ReadingMove>) {
      const { reading, visitedLines, cause, isPerformed, isTyped, wasRead } = payload;
      Object.assign(state, {
        reading,
        isPerformed,
        wasRead,
        isLineComplete: !isTyped,
        isRecorded: false,
      });
      state.moveCount += 1;
      const secretId = visitedLines.at(-1)?.reveals;
      if (secretId && !wasRead) state.reveal = { secretId, isShown: false };
      // Leaving a reveal line by any way but forward shows its card at once.
      else if (state.reveal && state.reveal.secretId !== secretId) state.reveal.isShown = true;
      if (reading.run.isFinished || (cause !== 'advance' && cause !== 'skip'))
        state.mode = 'manual';
      if (state.recap && (cause === 'open' || state.moveCount >= state.recap.untilMoveCount))
        state.recap = null;
    },
    readingFellBehind(state) {
      if (state.reading) state.reading.isReplay = true;
    },
    replayAdopted(state) {
      if (!state.reading) return;
      Object.assign(state.reading, { isReplay: false, replayResults: [] });
      state.isRecorded = false;
    },
    lineCompleted(state) {
      state.isLineComplete = true;
    },
    positionRecorded(state) {
      state.isRecorded = true;
    },
    modeChanged(state, { payload }: PayloadAction<ReaderMode>) {
      state.mode = payload;
    },
    revealShown(state) {
      if (state.reveal) state.reveal.isShown = true;
      state.mode = 'manual';
    },
    revealDismissed(state) {
      state.reveal = null;
    },
    recapOffered(state, { payload: chapterId }: PayloadAction<ChapterId>) {
      state.recap = { chapterId, untilMoveCount: state.moveCount + RECAP_OFFER_MOVES };
    },
    readerClosed: (state) => ({ ...initialState, moveCount: state.moveCount }),
  },
  extraReducers: (builder) =>
    builder.addCase(foregroundChanged, (state) => {
      state.mode = 'manual';
    }),
});

export const {
  readingMoved,
  readingFellBehind,
  replayAdopted,
  lineCompleted,
  positionRecorded,
  modeChanged,
  revealShown,
  revealDismissed,
  recapOffered,
  readerClosed,
} = readerSlice.actions;
