import { expect, it } from 'vitest';
import { compileTranslation, stampTranslation } from '../compiler';
import { checkTranslation } from './check-translation';

const ENGLISH = 'He took my ticket and read the name. Then he gave me his lunch.';
const GERMAN = 'Er nahm meine Fahrkarte und las den Namen. Dann gab er mir sein Essen.';

const createUnit = (...lines) => ({
  name: 'a1',
  keyPrefix: 'a1.',
  english: Object.fromEntries(lines.map((text, index) => [`a1.${index + 1}`, text])),
});
const unit = createUnit(ENGLISH, 'Yes.');
const stamped = stampTranslation(`1 ${GERMAN}`, unit);

it('compiles a stamped line', () => {
  expect(compileTranslation(stamped, unit)).toEqual({ 'a1.1': GERMAN });
});

it('leaves out a line whose English has changed', () => {
  expect(compileTranslation(stamped, createUnit('Reworded.'))).toEqual({});
});

it('does not stamp a stale line again', () => {
  expect(stampTranslation(stamped, createUnit('Reworded.'))).toBe(stamped);
});

it('lists missing, stale and orphaned lines', () => {
  const report = checkTranslation(
    'de',
    createUnit('Reworded.', 'Yes.'),
    `${stamped}\n9@abcdef Weg.`,
  );
  expect(report.missingKeys).toEqual(['a1.2']);
  expect(report.warnings.map(({ message }) => message)).toEqual([
    expect.stringContaining('a1.1 is stale'),
    expect.stringContaining('a1.9 is orphaned'),
  ]);
});

it.each([
  [
    'de',
    'Er nahm meine Fahrkarte und las den Namen. Then he gave me his lunch.',
    'left in English',
  ],
  ['ru', GERMAN, 'wrong script'],
  ['zh-Hant', '他拿過我的票，看了这个名字。然後把午餐給了我。', 'wrong script'],
  ['de', 'Er gab mir Essen.', 'far shorter'],
  ['de', GERMAN.repeat(2), 'far longer'],
])('refuses in %s: %s', (locale, text, expected) => {
  const { errors } = checkTranslation(locale, unit, stampTranslation(`1 ${text}`, unit));
  expect(errors.map(({ message }) => message)).toEqual([expect.stringContaining(expected)]);
});

it.each([
  [0, false],
  [1, true],
])('judges lines at offset %i as shifted: %s', (offset, expected) => {
  const lengths = [5, 30, 9, 38, 4, 22, 35, 6, 28, 11, 39, 7, 25];
  const shiftedUnit = createUnit(...lengths.slice(0, -1).map((length) => 'e'.repeat(length)));
  const source = lengths
    .slice(0, -1)
    .map((_, index) => `${index + 1} ${'d'.repeat(lengths[index + offset])}`)
    .join('\n');
  const { errors } = checkTranslation('de', shiftedUnit, stampTranslation(source, shiftedUnit));
  expect(errors.some(({ message }) => message.includes('shifted'))).toBe(expected);
});
