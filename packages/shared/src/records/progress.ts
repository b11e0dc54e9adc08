import { includesSerial, type ChapterId } from '@tidelock/story/runtime';
import { z } from 'zod';
import {
  createMapSchema,
  flagsSchema,
  idListSchema,
  serialRangesSchema,
  timestampSchema,
} from './fields';

/** In order, least advanced first. */
export const CHAPTER_STATES = ['locked', 'waiting', 'unlocked', 'read'] as const;
export type ChapterState = (typeof CHAPTER_STATES)[number];

export const progressSchema = z.object({
  /** The serials of read lines and picked options, by chapter. */
  readLineIds: createMapSchema(serialRangesSchema),
  /** The latest run's flags, as of `updatedAt`. */
  choiceFlags: flagsSchema,
  /** Never holds paid access; see `getChapterAccess`. */
  chapterStates: createMapSchema(z.enum(CHAPTER_STATES)),
  unlockedCgIds: idListSchema,
  endingsReached: idListSchema,
  updatedAt: timestampSchema,
});
export type Progress = z.infer<typeof progressSchema>;
export type ReadLineIds = Progress['readLineIds'];
export type ChapterStates = Progress['chapterStates'];

export const EMPTY_PROGRESS: Progress = {
  readLineIds: {},
  choiceFlags: {},
  chapterStates: {},
  unlockedCgIds: [],
  endingsReached: [],
  updatedAt: new Date(0).toISOString(),
};

export function isLineRead(
  readLineIds: ReadLineIds,
  chapterId: ChapterId,
  serial: number,
): boolean {
  return includesSerial(readLineIds[chapterId] ?? [], serial);
}

export function unionIds(left: readonly string[], right: readonly string[]): string[] {
  return [...new Set([...left, ...right])].sort();
}
