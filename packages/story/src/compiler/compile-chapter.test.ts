import { describe, expect, it } from 'vitest';
import { createTestSource, TEST_CATALOG } from '../testing/fixtures';
import { assignLineIds, compileChapter, formatDiagnostic } from '.';

const compileSource = (source) => compileChapter('a1', source, TEST_CATALOG);
const listErrors = (source) => compileSource(source).diagnostics.map(formatDiagnostic);

describe('compile errors', () => {
  it.each([
    ['Stranger: Hello.', ':2: Unknown speaker "Stranger"'],
    [
      'Koharu (smug): Hello.',
      ':2: Unknown expression of koharu "smug". Use one of: neutral, smile, sad.',
    ],
    ['@bg moon noon', ':2: Unknown background "moon"'],
    ['@bg pier dawn', ':2: Unknown lighting of pier "dawn"'],
    ['@music polka', ':2: Unknown track "polka"'],
    ['@sfx boing', ':2: Unknown sound "boing"'],
    ['@cg selfie', ':2: Unknown picture "selfie"'],
    ['@jump nowhere', ':2: Unknown label "nowhere"'],
    ['@constructor', ':2: Unknown direction "constructor"'],
    ['@date Julyish', ':2: Invalid date'],
    ['@choice\n* Only\n@end', ':2: A choice needs 2 to 4 options'],
    ['@choice\n* A\n* B\n* C\n* D\n* E\n@end', ':2: A choice needs 2 to 4 options'],
    ['@choice\n* [set secret_wish] A\n* B\n@end', ':3: Unknown option effect'],
    ['@show koharu\n@show sayo\n@show noemi\n@show oda', ':5: oda would be a fourth sprite'],
    ['x'.repeat(161), ':2: The text has 161 characters'],
    ['@if a or b\nText.\n@end', ':2: Invalid condition'],
    ['@if a\nText.', ':2: @if is never closed'],
    ['@end', ':2: @end closes no block'],
    ['@if a\nText.\n@sfx bell\n@end', 'cannot cross the start or end of a branch'],
  ])('refuses %j', (body, expected) => {
    expect(listErrors(createTestSource(body))).toEqual([expect.stringContaining(expected)]);
  });

  it('refuses a repeated id', () => {
    expect(listErrors(`${createTestSource('One.')}\nCopy. #1`)).toEqual([
      expect.stringContaining('a1.story:5: The id #1 is used twice'),
    ]);
  });

  it('names the id tool for a line without an id', () => {
    expect(listErrors(`${createTestSource('One.')}\nNew.`)).toEqual([
      expect.stringContaining('npm run story:ids -- a1'),
    ]);
  });
});

describe('file variants', () => {
  const source = createTestSource(
    'Koharu (smile): Well?\n@choice\n* [+5] Yes\n  Good.\n* No\n  Bad.\n@end',
  );

  it.each([
    ['CRLF', source.replaceAll('\n', '\r\n')],
    ['a byte-order mark', `\uFEFF${source}`],
    ['tabs', source.replace(/ +/g, '\t')],
    ['trailing spaces', source.replaceAll('\n', '  \n')],
  ])('compiles the same with %s', (_name, variant) => {
    expect(compileSource(variant)).toEqual(compileSource(source));
  });
});

it('curls quotes', () => {
  expect(compileSource(createTestSource(`"It's 'fine'..."`)).text['a1.1']).toBe('“It’s ‘fine’…”');
});

describe('assignLineIds', () => {
  it('leaves a script that has its ids unchanged', () => {
    const source = createTestSource('One.\nTwo.');
    expect(assignLineIds(source)).toBe(source);
  });

  it('never reuses the id of a deleted line', () => {
    expect(assignLineIds('@ids 2\nNew.\nOne. #1')).toBe('@ids 3\nNew. #3\nOne. #1');
  });
});
