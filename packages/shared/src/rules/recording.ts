import {
  getExitFlags,
  getFirstChapterId,
  getNextChapterId,
  getRunFlags,
  ROUTE_IDS,
  type ChapterId,
  type Flags,
} from '@tidelock/story/runtime';
import { AUTOSAVE_SLOT, type ChapterResult, type SaveSlot } from '../records/reading';
import type { ReadingData, TableName } from '../records/reading-data';
import { getLaterTimestamp, stampValue, type WriteContext } from '../records/stamp';
import { getBookmark, getBookmarkKey, REPLAY_BOOKMARK, toChapterResult } from './opening';

function writeRecord<Name extends TableName>(
  data: ReadingData,
  name: Name,
  key: string | number,
  value: ReadingData[Name][string]['value'],
  context: WriteContext,
): ReadingData {
  return { ...data, [name]: { ...data[name], [key]: stampValue(value, data[name][key], context) } };
}

function areFlagsEqual(left: Flags, right: Flags): boolean {
  return Object.keys({ ...left, ...right }).every((name) => left[name] === right[name]);
}

function recordEntryFlags(
  data: ReadingData,
  chapterId: ChapterId,
  flags: Flags,
  context: WriteContext,
) {
  const recordedFlags = data.entryFlags[chapterId]?.value;
  return recordedFlags && areFlagsEqual(recordedFlags, flags)
    ? data
    : writeRecord(data, 'entryFlags', chapterId, flags, context);
}

function recordChoiceFlags(
  data: ReadingData,
  choiceFlags: Flags,
  { nowMs }: WriteContext,
): ReadingData {
  if (areFlagsEqual(data.progress.choiceFlags, choiceFlags)) return data;
  const updatedAt = getLaterTimestamp(data.progress.updatedAt, nowMs);
  return { ...data, progress: { ...data.progress, choiceFlags, updatedAt } };
}

function listFollowingChapterIds(data: ReadingData, chapterId: ChapterId): ChapterId[] {
  if (chapterId === 'prologue')
    return ROUTE_IDS.filter((id) => !getBookmark(data, id)).map(getFirstChapterId);
  const nextId = getNextChapterId(chapterId);
  return nextId ? [nextId] : [];
}

function recordResult(
  data: ReadingData,
  result: ChapterResult,
  context: WriteContext,
): ReadingData {
  let next = writeRecord(data, 'results', result.chapterId, result, context);
  next = recordEntryFlags(next, result.chapterId, result.entryFlags, context);
  for (const chapterId of listFollowingChapterIds(data, result.chapterId)) {
    next = recordEntryFlags(next, chapterId, getExitFlags(result), context);
  }
  return next;
}

/** Continue opens the later of these two records, so a new one must be later than both. */
function orderAfterLastReading(data: ReadingData, context: WriteContext): WriteContext {
  const times = [data.saves[AUTOSAVE_SLOT], data.bookmarks[REPLAY_BOOKMARK]].map((record) =>
    record ? Date.parse(record.savedAt) + 1 : 0,
  );
  return { ...context, nowMs: Math.max(context.nowMs, ...times) };
}

/** Records where the open reading is. A replay moves only its own bookmark. */
export function recordPosition(
  data: ReadingData,
  save: SaveSlot,
  writeContext: WriteContext,
): ReadingData {
  const context = orderAfterLastReading(data, writeContext);
  const { reading } = save;
  const { run } = reading;
  if (reading.isReplay) return writeRecord(data, 'bookmarks', REPLAY_BOOKMARK, reading, context);

  let next = writeRecord(data, 'saves', AUTOSAVE_SLOT, save, context);
  next = writeRecord(next, 'bookmarks', getBookmarkKey(run.chapterId), reading, context);
  next = recordEntryFlags(next, run.chapterId, run.entryFlags, context);
  next = recordChoiceFlags(next, getRunFlags(run), context);
  return run.isFinished ? recordResult(next, toChapterResult(run), context) : next;
}

/**
 * Records the chapters that a replay finished as the route's own, and drops the replay's bookmark.
 * Follow it with `recordPosition` for the same reading, no longer marked as a replay.
 */
export function recordReplayAdoption(
  data: ReadingData,
  replayResults: ChapterResult[],
  context: WriteContext,
): ReadingData {
  const next = replayResults.reduce(
    (current, result) => recordResult(current, result, context),
    data,
  );
  return writeRecord(next, 'bookmarks', REPLAY_BOOKMARK, null, context);
}
