import fc from 'fast-check';
import { expect, it } from 'vitest';
import { compressSerials, expandRanges, unionRanges } from './line-ids';

const serials = fc.array(fc.integer({ min: 1, max: 30 }), { maxLength: 40 });

it('round-trips serials in their order', () => {
  fc.assert(
    fc.property(serials, (list) => void expect(expandRanges(compressSerials(list))).toEqual(list)),
    { seed: 1 },
  );
});

it('unions ranges as sets', () => {
  const property = fc.property(serials, serials, (left, right) => {
    const expected = compressSerials([...new Set([...left, ...right])].sort((a, b) => a - b));
    expect(unionRanges(compressSerials(left), compressSerials(right))).toEqual(expected);
  });
  fc.assert(property, { seed: 1 });
});
