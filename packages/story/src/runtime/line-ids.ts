import type { ChapterId } from './routes';

/**
 * A line id is `<chapterId>.<serial>`. Serials are issued in sequence and never reused, so lists of
 * them are stored as inclusive ranges.
 */
export type SerialRange = [first: number, last: number];

export const MAX_SERIAL = 9999;

export function formatLineId(chapterId: ChapterId, serial: number): string {
  return `${chapterId}.${serial}`;
}

export function appendSerial(ranges: readonly SerialRange[], serial: number): SerialRange[] {
  const lastRange = ranges.at(-1);
  return lastRange?.[1] === serial - 1
    ? [...ranges.slice(0, -1), [lastRange[0], serial]]
    : [...ranges, [serial, serial]];
}

/** Preserves the order of `serials`. */
export function compressSerials(serials: readonly number[]): SerialRange[] {
  return serials.reduce<SerialRange[]>(appendSerial, []);
}

export function expandRanges(ranges: readonly SerialRange[]): number[] {
  const serials: number[] = [];
  for (const [first, last] of ranges) {
    for (let serial = first; serial <= last; serial += 1) serials.push(serial);
  }
  return serials;
}

export function countSerials(ranges: readonly SerialRange[]): number {
  return ranges.reduce((count, [first, last]) => count + last - first + 1, 0);
}

export function includesSerial(ranges: readonly SerialRange[], serial: number): boolean {
  return ranges.some(([first, last]) => first <= serial && serial <= last);
}

/** Returns the set union as sorted ranges that neither overlap nor touch. */
export function unionRanges(
  left: readonly SerialRange[],
  right: readonly SerialRange[],
): SerialRange[] {
  const merged: SerialRange[] = [];
  for (const [first, last] of [...left, ...right].sort((a, b) => a[0] - b[0])) {
    const previous = merged.at(-1);
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else merged.push([first, last]);
  }
  return merged;
}
