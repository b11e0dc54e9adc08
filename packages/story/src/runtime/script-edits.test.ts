import { describe, expect, it } from 'vitest';
import { assignLineIds, compileChapter } from '../compiler';
import { createTestSource, playToEnd, TEST_CATALOG, toScript } from '../testing/fixtures';
import { chooseOption, getCurrentStop, getRunFlags, resumeRun, rewindRun, startRun } from './run';

const SOURCE = createTestSource(
  'First.\n@choice\n* [+5] Yes\nReply.\n* [0] No\nOther.\n@end\nSaved.\nLast.',
);
const CHOICE_BLOCK = /@choice[^]*@end\n/.exec(SOURCE)[0];
const pickFirst = ([option]) => option;
const deleteLine = (source, text) => source.replace(new RegExp(`${text} #\\d+\n`), '');

function compileSource(source) {
  const chapter = compileChapter('a1', assignLineIds(source), TEST_CATALOG);
  const script = toScript(chapter);
  return { script, getText: (run) => chapter.text[getCurrentStop(script, run).line.textKey] };
}

const original = compileSource(SOURCE);
const savedRun = playToEnd(original.script, startRun(original.script, {}, {}), pickFirst).find(
  (run) => original.getText(run) === 'Saved.',
);

describe.each([
  ['its line is reworded', SOURCE.replace('Saved.', 'Reworded.'), 'Reworded.'],
  ['lines are inserted around it', SOURCE.replace(/(Saved.*\n)/, 'New.\n$1Newer.\n'), 'Saved.'],
  ['its line moves', SOURCE.replace(/(Saved.*\n)(Last.*\n)/, '$2$1'), 'Saved.'],
  [
    'the answered choice moves after it',
    SOURCE.replace(CHOICE_BLOCK, '').replace('Last.', `${CHOICE_BLOCK}Last.`),
    'Saved.',
  ],
  ['its line is deleted', deleteLine(SOURCE, 'Saved.'), 'Reply.'],
  [
    'everything back to the choice is deleted',
    deleteLine(deleteLine(SOURCE, 'Saved.'), 'Reply.'),
    undefined,
  ],
])('a save, after %s', (_edit, source, expectedText) => {
  const { script, getText } = compileSource(source);
  const resumedRun = resumeRun(script, savedRun, {});

  it('resumes at its line or the last surviving one', () => {
    expect(getText(resumedRun)).toBe(expectedText);
  });

  it('scores the choice once', () => {
    expect(getRunFlags(playToEnd(script, resumedRun, pickFirst).at(-1))).toEqual({ affinityA: 5 });
  });
});

it('restarts the chapter when no line of the trail survives', () => {
  const { script, getText } = compileSource(SOURCE.replace(/First[^]*Saved.*\n/, ''));
  const run = resumeRun(script, savedRun, {});
  expect([getText(run), getRunFlags(run)]).toEqual(['Last.', {}]);
});

it('takes the flags back with a rewind', () => {
  expect(getRunFlags(rewindRun(savedRun, 1))).toEqual({});
});

it('ignores an option once the choice is behind it', () => {
  expect(chooseOption(original.script, savedRun, savedRun.picks[0].optionSerial, {})).toBe(
    savedRun,
  );
});
