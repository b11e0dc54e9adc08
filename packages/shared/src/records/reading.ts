import {
  CHAPTER_IDS,
  formatLineId,
  getCurrentSerial,
  getRunFlags,
  LOCALES,
  MAX_SPRITES,
  WEATHERS,
  type Locale,
  type Stage,
} from '@tidelock/story/runtime';
import { z } from 'zod';
import { flagDeltaSchema, flagsSchema, idSchema, serialRangesSchema, serialSchema } from './fields';

export const AUTOSAVE_SLOT = 0;
export const SAVE_SLOTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
export const MAX_THUMBNAIL_LENGTH = 20_000;
const MAX_SNIPPET_CODE_POINTS = 80;
const MAX_PICKS = 100;

/** The picks of one finished chapter. */
export const chapterResultSchema = z.object({
  chapterId: z.enum(CHAPTER_IDS),
  entryFlags: flagsSchema,
  picks: z
    .array(
      z.object({
        choiceSerial: serialSchema,
        optionSerial: serialSchema,
        flagDelta: flagDeltaSchema,
      }),
    )
    .max(MAX_PICKS),
  synchroAffinity: z.int().min(0).max(1000).nullable(),
});
export type ChapterResult = z.infer<typeof chapterResultSchema>;

export const readingSchema = z.object({
  run: chapterResultSchema.extend({ trail: serialRangesSchema, isFinished: z.boolean() }),
  isReplay: z.boolean(),
  /** The chapters that this replay has finished, recorded if it becomes the route's reading. */
  replayResults: z.array(chapterResultSchema).max(CHAPTER_IDS.length),
});
/** A position in the story: what a bookmark holds. */
export type Reading = z.infer<typeof readingSchema>;

const stageSchema = z.object({
  date: idSchema.nullable(),
  background: idSchema.nullable(),
  weather: z.enum(WEATHERS).nullable(),
  cgId: idSchema.nullable(),
  isSynchro: z.boolean(),
  farSide: z.object({ secretId: idSchema, narratorKey: idSchema }).nullable(),
  sprites: z
    .array(z.object({ character: idSchema, outfit: idSchema, expression: idSchema }))
    .max(MAX_SPRITES),
  track: idSchema.nullable(),
  ambience: idSchema.nullable(),
}) satisfies z.ZodType<Stage>;

export const saveSlotSchema = z.object({
  chapterId: z.enum(CHAPTER_IDS),
  lineId: idSchema,
  flagsSnapshot: flagsSchema,
  reading: readingSchema,
  stage: stageSchema,
  // PostgreSQL's jsonb refuses NUL and lone surrogates.
  snippet: z
    .string()
    .max(MAX_SNIPPET_CODE_POINTS * 2)
    .regex(/^[^\0\uD800-\uDFFF]*$/u),
  snippetKey: idSchema.nullable(),
  snippetLocale: z.enum(LOCALES),
  /** A base64 JPEG, or empty until one has been captured. */
  thumbnail: z
    .string()
    .max(MAX_THUMBNAIL_LENGTH)
    .regex(/^[A-Za-z0-9+/=]*$/),
});
export type SaveSlot = z.infer<typeof saveSlotSchema>;

export function cutSnippet(text: string): string {
  return [...text].slice(0, MAX_SNIPPET_CODE_POINTS).join('');
}

export function createSaveSlot(
  reading: Reading,
  stage: Stage,
  snippet: { key: string | null; text: string; locale: Locale },
): SaveSlot {
  const { run } = reading;
  return {
    chapterId: run.chapterId,
    lineId: formatLineId(run.chapterId, getCurrentSerial(run)),
    flagsSnapshot: getRunFlags(run),
    reading,
    stage,
    snippet: cutSnippet(snippet.text),
    snippetKey: snippet.key,
    snippetLocale: snippet.locale,
    thumbnail: '',
  };
}
