import { z } from 'zod';

/** Raise this with any change to a record's shape, and migrate the older shape in `decodeRecord`. */
export const FORMAT_VERSION = 1;
const MAX_RECORD_LENGTH = 500_000;

export type DecodedRecord<Value> = { status: 'ok'; value: Value } | { status: 'damaged' | 'newer' };

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decodeRecord<Value>(text: string, schema: z.ZodType<Value>): DecodedRecord<Value> {
  if (text.length > MAX_RECORD_LENGTH) return { status: 'damaged' };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > FORMAT_VERSION
      ? { status: 'newer' }
      : { status: 'ok', value: schema.parse(data) };
  } catch {
    return { status: 'damaged' };
  }
}
