import { compressSerials, unionRanges } from '@tidelock/story/runtime';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  CHAPTER_STATES,
  EMPTY_PROGRESS,
  EMPTY_READING_DATA,
  mergeReadingData,
  stampValue,
  unionIds,
} from '..';

const timestamp = fc.nat(3).map((ms) => new Date(ms).toISOString());
const idList = fc.subarray(['x', 'y', 'z']).map((ids) => unionIds(ids, []));
const createMap = (value) =>
  fc.dictionary(fc.constantFrom('1', '2'), value, { noNullPrototype: true });
// As in the app, a write id determines its value, apart from the thumbnail.
const record = fc
  .tuple(timestamp, fc.constantFrom('w1', 'w2', 'deleted'), fc.constantFrom('', 'AAAA'))
  .map(([savedAt, writeId, thumbnail]) => ({
    savedAt,
    writeId,
    value: writeId === 'deleted' ? null : { snippet: writeId, thumbnail },
  }));
const readingData = fc.record({
  progress: fc.record({
    readLineIds: createMap(
      fc
        .array(fc.integer({ min: 1, max: 12 }))
        .map((serials) => unionRanges(compressSerials(serials), [])),
    ),
    choiceFlags: createMap(fc.nat(2)),
    chapterStates: createMap(fc.constantFrom(...CHAPTER_STATES)),
    unlockedCgIds: idList,
    endingsReached: idList,
    updatedAt: timestamp,
  }),
  saves: createMap(record),
  bookmarks: createMap(record),
  entryFlags: createMap(record),
  results: createMap(record),
});

describe('mergeReadingData', () => {
  const assertProperty = (check) =>
    fc.assert(
      fc.property(readingData, readingData, readingData, (a, b, c) => void check(a, b, c)),
      { seed: 1, numRuns: 300 },
    );

  it('is commutative', () =>
    assertProperty((a, b) => expect(mergeReadingData(a, b)).toEqual(mergeReadingData(b, a))));

  it('is associative', () =>
    assertProperty((a, b, c) =>
      expect(mergeReadingData(mergeReadingData(a, b), c)).toEqual(
        mergeReadingData(a, mergeReadingData(b, c)),
      ),
    ));

  it('is idempotent', () => assertProperty((a) => expect(mergeReadingData(a, a)).toEqual(a)));

  const withProgress = (progress) => ({
    ...EMPTY_READING_DATA,
    progress: { ...EMPTY_PROGRESS, ...progress },
  });

  it('takes the newer flags whole', () => {
    const older = withProgress({ choiceFlags: { affinityA: 50, lemon: 1 } });
    const newer = withProgress({
      choiceFlags: { affinityA: 5 },
      updatedAt: new Date(1).toISOString(),
    });
    expect(mergeReadingData(older, newer).progress.choiceFlags).toEqual({ affinityA: 5 });
  });

  it('keeps the more advanced chapter state', () => {
    const merged = mergeReadingData(
      withProgress({ chapterStates: { a2: 'read', b2: 'waiting' } }),
      withProgress({ chapterStates: { a2: 'unlocked', b2: 'unlocked' } }),
    );
    expect(merged.progress.chapterStates).toEqual({ a2: 'read', b2: 'unlocked' });
  });
});

it('stamps a save later than the one it replaces, whatever the clock says', () => {
  const previous = stampValue('old', undefined, { nowMs: 5000, writeId: 'w1' });
  expect(stampValue('new', previous, { nowMs: 0, writeId: 'w2' }).savedAt).toBe(
    new Date(5001).toISOString(),
  );
});
