import { unionRanges, type SerialRange } from '@tidelock/story/runtime';
import { CHAPTER_STATES, unionIds, type Progress } from '../records/progress';
import type { SaveSlot } from '../records/reading';
import { buildTables, type ReadingData } from '../records/reading-data';
import type { Stamped } from '../records/stamp';

export function mergeMaps<Value>(
  left: Record<string, Value>,
  right: Record<string, Value>,
  mergeValues: (left: Value, right: Value) => Value,
): Record<string, Value> {
  const merged = { ...left };
  for (const [key, value] of Object.entries(right)) {
    const existing = merged[key];
    merged[key] = existing === undefined ? value : mergeValues(existing, value);
  }
  return merged;
}

/** Identifies a record's content. A save gains its thumbnail after its write, under the same id. */
export function getRecordVersion({ writeId, value }: Stamped<unknown>): string {
  return (value as Partial<SaveSlot> | null)?.thumbnail ? `${writeId}.t` : writeId;
}

function pickNewerRecord(left: Stamped<unknown>, right: Stamped<unknown>): Stamped<unknown> {
  const getSortKey = (record: Stamped<unknown>) => `${record.savedAt} ${getRecordVersion(record)}`;
  return getSortKey(right) > getSortKey(left) ? right : left;
}

/** Most chapters are the same on both sides. Returning `left` spares a sort, and the app a write. */
function mergeRanges(left: SerialRange[], right: SerialRange[]): SerialRange[] {
  const areEqual =
    left.length === right.length &&
    left.every((range, index) => range[0] === right[index]?.[0] && range[1] === right[index][1]);
  return areEqual ? left : unionRanges(left, right);
}

function mergeProgress(left: Progress, right: Progress): Progress {
  // Comparing the flags breaks a tie on `updatedAt` the same way on every device.
  const describeFlags = ({ choiceFlags }: Progress) => Object.entries(choiceFlags).sort().join();
  const isRightNewer =
    left.updatedAt === right.updatedAt
      ? describeFlags(right) > describeFlags(left)
      : right.updatedAt > left.updatedAt;
  const { choiceFlags, updatedAt } = isRightNewer ? right : left;
  return {
    readLineIds: mergeMaps(left.readLineIds, right.readLineIds, mergeRanges),
    choiceFlags,
    chapterStates: mergeMaps(left.chapterStates, right.chapterStates, (a, b) =>
      CHAPTER_STATES.indexOf(b) > CHAPTER_STATES.indexOf(a) ? b : a,
    ),
    unlockedCgIds: unionIds(left.unlockedCgIds, right.unlockedCgIds),
    endingsReached: unionIds(left.endingsReached, right.endingsReached),
    updatedAt,
  };
}

/** The one merge, for the app and the server. Commutative, associative and idempotent. */
export function mergeReadingData(left: ReadingData, right: ReadingData): ReadingData {
  return {
    progress: mergeProgress(left.progress, right.progress),
    ...buildTables((name) => mergeMaps<Stamped<unknown>>(left[name], right[name], pickNewerRecord)),
  };
}
