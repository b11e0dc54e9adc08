import {
  countSerials,
  getChapterNumber,
  getExitFlags,
  getFirstChapterId,
  getNextChapterId,
  getPreviousChapterId,
  getRouteId,
  type ChapterId,
  type Flags,
  type RouteId,
  type Run,
} from '@tidelock/story/runtime';
import { AUTOSAVE_SLOT, type ChapterResult, type Reading } from '../records/reading';
import type { ReadingData } from '../records/reading-data';

export const REPLAY_BOOKMARK = 'replay';
const RECAP_AFTER_MS = 12 * 3_600_000;

export function getBookmarkKey(chapterId: ChapterId): string {
  return getRouteId(chapterId) ?? 'prologue';
}

export function getBookmark(data: Pick<ReadingData, 'bookmarks'>, key: string): Reading | null {
  return data.bookmarks[key]?.value ?? null;
}

export function toChapterResult({
  chapterId,
  entryFlags,
  picks,
  synchroAffinity,
}: Run): ChapterResult {
  return { chapterId, entryFlags, picks, synchroAffinity };
}

/** Compares two runs of one route. Negative when `left` is behind `right`. */
export function comparePositions(left: Run, right: Run): number {
  return (
    getChapterNumber(left.chapterId) - getChapterNumber(right.chapterId) ||
    Number(left.isFinished) - Number(right.isFinished) ||
    countSerials(left.trail) - countSerials(right.trail)
  );
}

function isBehindBookmark(data: ReadingData, run: Run): boolean {
  const routeId = getRouteId(run.chapterId);
  const bookmark = routeId && getBookmark(data, routeId);
  return bookmark ? comparePositions(run, bookmark.run) < 0 : false;
}

/** Returns the chapter that the route's own reading goes on with. */
export function getBookmarkedChapterId(
  data: Pick<ReadingData, 'bookmarks'>,
  routeId: RouteId,
): ChapterId {
  const run = getBookmark(data, routeId)?.run;
  if (!run) return getFirstChapterId(routeId);
  return (run.isFinished ? getNextChapterId(run.chapterId) : null) ?? run.chapterId;
}

function findEntryFlags(data: ReadingData, chapterId: ChapterId | null): Flags {
  if (!chapterId) return {};
  return data.entryFlags[chapterId]?.value ?? findEntryFlags(data, getPreviousChapterId(chapterId));
}

/** The run has an empty trail; `resumeRun` moves it to the first line once the script is loaded. */
export function createReading(chapterId: ChapterId, entryFlags: Flags, isReplay: boolean): Reading {
  const run = {
    chapterId,
    entryFlags,
    picks: [],
    synchroAffinity: null,
    trail: [],
    isFinished: false,
  };
  return { run, isReplay, replayResults: [] };
}

export function planNewGame(): Reading {
  return createReading('prologue', {}, false);
}

export function planLoad(data: ReadingData, reading: Reading): Reading {
  return { ...reading, isReplay: reading.isReplay || isBehindBookmark(data, reading.run) };
}

export function planReplay(data: ReadingData, chapterId: ChapterId): Reading {
  return createReading(chapterId, findEntryFlags(data, chapterId), true);
}

/** Returns whatever was read last, or null on a fresh install. */
export function planContinue(data: Pick<ReadingData, 'saves' | 'bookmarks'>): Reading | null {
  const autosave = data.saves[AUTOSAVE_SLOT];
  // Route bookmarks stand in for an autosave that is damaged.
  const candidates = [
    ...(autosave?.value
      ? [{ ...autosave, value: autosave.value.reading }]
      : Object.values(data.bookmarks)),
    ...(data.bookmarks[REPLAY_BOOKMARK] ? [data.bookmarks[REPLAY_BOOKMARK]] : []),
  ].filter(({ value }) => value);
  return candidates.sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt))[0]?.value ?? null;
}

/** Goes on from the end of `finished` into `chapterId`. */
export function planNextChapter(
  data: ReadingData,
  finished: Reading,
  chapterId: ChapterId,
): Reading {
  const staysInReplay = finished.isReplay && getRouteId(finished.run.chapterId) !== null;
  return planLoad(data, {
    ...createReading(chapterId, getExitFlags(finished.run), staysInReplay),
    replayResults: staysInReplay ? [...finished.replayResults, toChapterResult(finished.run)] : [],
  });
}

/** Opens `chapterId` from a menu: at its bookmark when it has one, otherwise from its start. */
export function planChapter(data: ReadingData, chapterId: ChapterId): Reading {
  const bookmark = getBookmark(data, getBookmarkKey(chapterId));
  if (bookmark?.run.chapterId === chapterId && !bookmark.run.isFinished) return bookmark;

  // When only a replay has come this far, its picks are the only ones that lead here.
  const replay = data.entryFlags[chapterId]?.value ? null : getBookmark(data, REPLAY_BOOKMARK);
  if (replay?.run.chapterId === chapterId && !replay.run.isFinished) return replay;
  if (replay?.run.isFinished && replay.run.chapterId === getPreviousChapterId(chapterId)) {
    return planNextChapter(data, replay, chapterId);
  }

  const routeId = getRouteId(chapterId);
  // Only the bookmarked chapter continues a route. Looking ahead must not move the bookmark either.
  const isReplay = routeId
    ? getBookmarkedChapterId(data, routeId) !== chapterId
    : data.progress.chapterStates[chapterId] === 'read';
  return planLoad(data, createReading(chapterId, findEntryFlags(data, chapterId), isReplay));
}

/** True when starting `chapterId` would pass over an unread chapter, or the prologue. */
export function isOutOfOrder(data: ReadingData, chapterId: ChapterId): boolean {
  const previousId = getPreviousChapterId(chapterId);
  const { chapterStates, readLineIds } = data.progress;
  return previousId !== null && chapterStates[previousId] !== 'read' && !readLineIds[chapterId];
}

/** Returns the chapter to recap when `run` returns to its route after a wait or another route. */
export function findRecapChapterId(data: ReadingData, run: Run, nowMs: number): ChapterId | null {
  const routeId = getRouteId(run.chapterId);
  const previousId = getPreviousChapterId(run.chapterId);
  const bookmark = routeId && data.bookmarks[routeId];
  const lastRun = planContinue(data)?.run;
  if (!bookmark || !lastRun || !previousId || data.progress.chapterStates[previousId] !== 'read')
    return null;
  const hasWaited = nowMs - Date.parse(bookmark.savedAt) >= RECAP_AFTER_MS;
  return hasWaited || getRouteId(lastRun.chapterId) !== routeId ? previousId : null;
}
