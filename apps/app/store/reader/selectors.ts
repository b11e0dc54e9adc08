import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  createSaveSlot,
  getBookmark,
  getBookmarkKey,
  isLineRead,
  type SaveSlot,
} from '@tidelock/shared';
import {
  countSerials,
  EMPTY_STAGE,
  getCurrentSerial,
  getSynchroAffinity,
  listTrailStops,
  listVisibleOptions,
  type ChapterId,
  type ChoicePick,
  type Stop,
  type TrailStop,
} from '@tidelock/story/runtime';
import { selectReadLineIds, selectSecretFlags } from '../profile/selectors';
import { lookUpText } from '../story/localized-text';
import type { RootState } from '../types';

const BACKLOG_LENGTH = 200;
const NO_PICKS: ChoicePick[] = [];

export const selectRun = (state: RootState) => state.reader.reading?.run ?? null;
export const selectOpenChapterId = (state: RootState) => selectRun(state)?.chapterId ?? null;

/** Null while the script in memory is not the open reading's. */
export const selectScript = (state: RootState) =>
  state.story.script?.id === selectOpenChapterId(state) ? state.story.script : null;

export function selectStop(state: RootState): Stop | null {
  const run = selectRun(state);
  return (run && selectScript(state)?.stopBySerial.get(getCurrentSerial(run))) ?? null;
}

export const selectStage = (state: RootState) => selectStop(state)?.stage ?? EMPTY_STAGE;
export const selectIsAtChoice = (state: RootState) => selectStop(state)?.line.type === 'choice';
export const selectCanRewind = (state: RootState) =>
  countSerials(selectRun(state)?.trail ?? []) > 1;

export function selectSynchroAffinity(state: RootState): number | null {
  const run = selectRun(state);
  return run && selectStage(state).isSynchro ? getSynchroAffinity(run) : null;
}

export const selectTrailStops = createSelector(
  [selectScript, selectRun],
  (script, run) => (script && run ? listTrailStops(script, run) : []),
  { memoize: lruMemoize },
);

function selectLastTextStop(state: RootState): Stop | null {
  const stop = selectStop(state);
  if (!stop || stop.line.type === 'text') return stop;
  // Itsuki never hears a far-side line, so a choice never answers one.
  const isOnSameSide = ({ stage }: Stop) => Boolean(stage.farSide) === Boolean(stop.stage.farSide);
  return (
    selectTrailStops(state).findLast(
      (other) => other.line.type === 'text' && isOnSameSide(other),
    ) ?? null
  );
}

/** The line in the text window: at a choice, the line before it; on a picture, none. */
export const selectWindowLine = (state: RootState) =>
  selectStop(state)?.line.type === 'cg' ? null : (selectLastTextStop(state)?.line ?? null);

/** The picks of the route's own reading of a chapter. */
export function selectRecordedPicks(
  { profile: { data } }: RootState,
  chapterId: ChapterId,
): ChoicePick[] {
  const bookmarkedRun = getBookmark(data, getBookmarkKey(chapterId))?.run;
  return (
    data.results[chapterId]?.value?.picks ??
    (bookmarkedRun?.chapterId === chapterId ? bookmarkedRun.picks : NO_PICKS)
  );
}

function selectReplayedPicks(state: RootState): ChoicePick[] {
  const { reading } = state.reader;
  return reading?.isReplay ? selectRecordedPicks(state, reading.run.chapterId) : NO_PICKS;
}

export const selectOptions = createSelector(
  [selectScript, selectRun, selectSecretFlags, selectReadLineIds, selectReplayedPicks],
  (script, run, secretFlags, readLineIds, replayedPicks) =>
    script && run
      ? listVisibleOptions(script, run, secretFlags).map((option) => ({
          ...option,
          wasPicked: isLineRead(readLineIds, run.chapterId, option.serial),
          isRecordedPick: replayedPicks.some(({ optionSerial }) => optionSerial === option.serial),
        }))
      : [],
  { memoize: lruMemoize },
);
export type OfferedOption = ReturnType<typeof selectOptions>[number];

export interface BacklogEntry extends TrailStop {
  /** The line's text, or at a choice the picked option's. */
  textKey: string;
}

export const selectBacklog = createSelector(
  [selectTrailStops, selectRun],
  (stops, run): BacklogEntry[] =>
    stops
      .map((stop) => {
        const picked = stop.line.options.find(({ serial }) =>
          run?.picks.some((pick) => pick.optionSerial === serial),
        );
        return { ...stop, textKey: (picked ?? stop.line).textKey };
      })
      .filter(({ textKey }) => textKey)
      .slice(-BACKLOG_LENGTH),
  { memoize: lruMemoize },
);

/** Builds a new object on each call. */
export function createCurrentSave(state: RootState): SaveSlot | null {
  const { reading } = state.reader;
  const stop = selectStop(state);
  if (!reading || !stop) return null;
  const key = selectLastTextStop(state)?.line.textKey ?? null;
  return createSaveSlot(reading, stop.stage, {
    key,
    ...lookUpText(state.story.chapterText, key ?? ''),
  });
}
