import { compressSerials, unionRanges, type Run, type StopLine } from '@tidelock/story/runtime';
import { isLineRead, unionIds, type Progress } from '../records/progress';

/** Returns `ids` itself when nothing is new, so that an unchanged record is not written again. */
function addIds(ids: string[], newIds: string[]): string[] {
  return newIds.every((id) => ids.includes(id)) ? ids : unionIds(ids, newIds);
}

/** Marks `lines` and the picks of `run` as read, and unlocks what they show. */
export function recordVisit(progress: Progress, run: Run, lines: readonly StopLine[]): Progress {
  const { chapterId } = run;
  const { readLineIds, chapterStates } = progress;
  const newSerials = [
    ...lines.map(({ serial }) => serial),
    ...run.picks.map(({ optionSerial }) => optionSerial),
  ].filter((serial) => !isLineRead(readLineIds, chapterId, serial));
  return {
    ...progress,
    readLineIds:
      newSerials.length > 0
        ? {
            ...readLineIds,
            [chapterId]: unionRanges(readLineIds[chapterId] ?? [], compressSerials(newSerials)),
          }
        : readLineIds,
    chapterStates: run.isFinished ? { ...chapterStates, [chapterId]: 'read' } : chapterStates,
    unlockedCgIds: addIds(
      progress.unlockedCgIds,
      lines.flatMap(({ cgId }) => cgId ?? []),
    ),
    endingsReached: addIds(
      progress.endingsReached,
      lines.flatMap(({ endingId }) => endingId ?? []),
    ),
  };
}
