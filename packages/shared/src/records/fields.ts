import { countSerials, isAffinityFlag, MAX_AFFINITY, MAX_SERIAL } from '@tidelock/story/runtime';
import { z } from 'zod';

const MAX_MAP_ENTRIES = 500;

/** Any id. Ids from a newer release are unknown here and must still pass. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,63}$/);
/** Fixed precision makes timestamps comparable as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const serialSchema = z.int().min(1).max(MAX_SERIAL);
export const idListSchema = z.array(idSchema).max(MAX_MAP_ENTRIES);

export function createMapSchema<Value extends z.ZodType>(valueSchema: Value) {
  const keySchema = idSchema.refine((key) => !(key in Object.prototype), 'Reserved key.');
  return z
    .record(keySchema, valueSchema)
    .refine((map) => Object.keys(map).length <= MAX_MAP_ENTRIES, 'Too many entries.');
}

export const flagDeltaSchema = createMapSchema(z.int().min(-1000).max(1000));

export const flagsSchema = flagDeltaSchema.refine(
  (flags) =>
    Object.entries(flags).every(
      ([name, value]) => !isAffinityFlag(name) || (value >= 0 && value <= MAX_AFFINITY),
    ),
  `Affinity must be between 0 and ${MAX_AFFINITY}.`,
);

export const serialRangesSchema = z
  .array(z.tuple([serialSchema, serialSchema]))
  .max(MAX_SERIAL)
  .refine(
    (ranges) =>
      ranges.every(([first, last]) => first <= last) && countSerials(ranges) <= MAX_SERIAL,
    `Each range must ascend, and all together hold at most ${MAX_SERIAL} serials.`,
  );
