import { expect, it } from 'vitest';
import { CATALOG_WITH_SECRET, compileTestStory } from '../testing/fixtures';
import { checkStructure } from './check-structure';

const PASSAGE = '@farside wish noemi\n== inside\nHidden.\n@end';
const FINALE = '@finale\n@ending first\nNear.\n@ending second\nFar.\n@end';
const ECHO = '@echo wish noemi\nEcho.\n@end';
const createChoice = (score, farScore) =>
  `@choice\n* [+${score}] Yes\n* [0] No\n* [+${farScore} far wish] Hunch\n@end`;

const VALID_BODIES = {
  a1: `@near wish\nA wish.\n${PASSAGE}`,
  a9: `Last day.\n${createChoice(60, 5)}\n${ECHO}\n${FINALE}`,
  c1: '@reveal wish\nShe wrote it.',
};

function listMessages(changedBodies, catalog = CATALOG_WITH_SECRET) {
  return checkStructure(compileTestStory({ ...VALID_BODIES, ...changedBodies }, catalog)).map(
    ({ message }) => message,
  );
}

it('accepts a sound story', () => {
  expect(listMessages({})).toEqual([]);
});

it.each([
  [
    'a reveal inside a branch',
    { c1: '@choice\n* A\n@reveal wish\nTold.\n* B\n@end' },
    '@reveal wish can be missed',
  ],
  [
    'a reveal that a jump passes',
    { c1: '@choice\n* A\n@jump last\n* B\n@end\n@reveal wish\nTold.\n== last\nEnd.' },
    '@reveal wish can be missed',
  ],
  ['a missing reveal', { c1: 'Nothing.' }, '@reveal wish must appear exactly once, in c1'],
  [
    'a reveal on the wrong route',
    { b1: '@reveal wish\nTold.' },
    '@reveal wish must appear exactly once, in c1',
  ],
  ['a missing passage', { a1: '@near wish\nA wish.' }, '"wish" needs a @farside passage'],
  ['far-side text on another route', { b1: `Text.\n${ECHO}` }, 'belongs on route A'],
  [
    'a jump into a far-side passage',
    { a1: `@near wish\nA wish.\n@jump inside\n${PASSAGE}` },
    'can show before "wish" is known',
  ],
  [
    'a line behind an impossible affinity',
    { b1: 'Text.\n@if affinityB >= 1\nNever.\n@end' },
    'No reading reaches this line',
  ],
  [
    'a line behind exclusive flags',
    { b1: '@choice\n* [set x] X\n* [set y] Y\n@end\n@if x and y\nNever.\n@end' },
    'No reading reaches this line',
  ],
  [
    'a loop that only high entry flags take',
    { b1: '== top\nText.\n@if affinityB >= 99\n@jump top\n@end' },
    'can loop forever',
  ],
  [
    'a final chapter without an ending',
    { a9: `Last.\n${createChoice(60, 5)}\n${ECHO}` },
    'can finish without an ending',
  ],
  [
    'an ending that needs a secret',
    { a9: `Last.\n${createChoice(5, 60)}\n${ECHO}\n${FINALE}` },
    'without secrets cannot reach this ending',
  ],
  ['an unknown flag', { b1: 'Text.\n@if not typo\nText.\n@end' }, 'Unknown flag "typo"'],
  [
    'a flag that is never recalled',
    { b1: '@choice\n* [set lemon] A\n* B\n@end' },
    '"lemon" is never recalled',
  ],
])('refuses %s', (_name, bodies, expected) => {
  expect(listMessages(bodies)).toEqual([expect.stringContaining(expected)]);
});

it('refuses a secret that one route both hides and reveals', () => {
  const secrets = { wish: { ...CATALOG_WITH_SECRET.secrets.wish, revealedIn: 'a9' } };
  expect(listMessages({}, { ...CATALOG_WITH_SECRET, secrets })).toEqual([
    expect.stringContaining('hidden on one route and revealed on another'),
  ]);
});
