import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

/** A last-writer-wins record. A null `value` is a deletion marker. */
export interface Stamped<Value> {
  savedAt: string;
  writeId: string;
  value: Value | null;
}

/** The device's time and a unique id for one write. */
export interface WriteContext {
  nowMs: number;
  writeId: string;
}

export function createStampedSchema<Value extends z.ZodType>(valueSchema: Value) {
  return z.object({ savedAt: timestampSchema, writeId: idSchema, value: valueSchema.nullable() });
}

/** Returns `nowMs` as a timestamp, or one just after `previous` when the clock is behind it. */
export function getLaterTimestamp(previous: string | undefined, nowMs: number): string {
  return new Date(Math.max(nowMs, previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

export function stampValue<Value>(
  value: Value | null,
  previous: Stamped<unknown> | undefined,
  { nowMs, writeId }: WriteContext,
): Stamped<Value> {
  return { savedAt: getLaterTimestamp(previous?.savedAt, nowMs), writeId, value };
}
