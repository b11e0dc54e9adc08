import { z } from 'zod';
import { createMapSchema, flagsSchema } from './fields';
import { EMPTY_PROGRESS, progressSchema } from './progress';
import {
  AUTOSAVE_SLOT,
  chapterResultSchema,
  readingSchema,
  SAVE_SLOTS,
  saveSlotSchema,
} from './reading';
import { createStampedSchema, type Stamped } from './stamp';

export const RECORD_SCHEMA_BY_TABLE = {
  /** By slot number; 0 is the autosave. */
  saves: createStampedSchema(saveSlotSchema),
  /** By route id, plus `prologue` and `replay`. */
  bookmarks: createStampedSchema(readingSchema),
  /** By chapter id. */
  entryFlags: createStampedSchema(flagsSchema),
  /** By chapter id. */
  results: createStampedSchema(chapterResultSchema),
};
export type TableName = keyof typeof RECORD_SCHEMA_BY_TABLE;
export const TABLE_NAMES = Object.keys(RECORD_SCHEMA_BY_TABLE) as TableName[];
export type RecordTable = Record<string, Stamped<unknown>>;

const SLOT_KEYS = [AUTOSAVE_SLOT, ...SAVE_SLOTS].map(String);

export const readingDataSchema = z.object({
  progress: progressSchema,
  saves: createMapSchema(RECORD_SCHEMA_BY_TABLE.saves).refine(
    (saves) => Object.keys(saves).every((key) => SLOT_KEYS.includes(key)),
    'Slots are numbered 0 to 12.',
  ),
  bookmarks: createMapSchema(RECORD_SCHEMA_BY_TABLE.bookmarks),
  entryFlags: createMapSchema(RECORD_SCHEMA_BY_TABLE.entryFlags),
  results: createMapSchema(RECORD_SCHEMA_BY_TABLE.results),
});
/** Everything of one account that sync merges. */
export type ReadingData = z.infer<typeof readingDataSchema>;

export const EMPTY_READING_DATA: ReadingData = {
  progress: EMPTY_PROGRESS,
  saves: {},
  bookmarks: {},
  entryFlags: {},
  results: {},
};

/** `buildTable` must return records taken from the table that it is given the name of. */
export function buildTables(
  buildTable: (name: TableName) => RecordTable,
): Pick<ReadingData, TableName> {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, buildTable(name)])) as Pick<
    ReadingData,
    TableName
  >;
}
