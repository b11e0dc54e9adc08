import { describe, expect, it } from 'vitest';
import { CATALOG_WITH_SECRET, compileTestStory } from '../testing/fixtures';
import { checkAssets } from './check-assets';
import { checkBalance, measureBalance } from './check-balance';
import { checkRepeatedSentences } from './check-prose';
import { checkReleasedIds, listReleasedIds } from './check-released-ids';
import { checkShape } from './check-shape';

const joinMessages = (diagnostics) => diagnostics.map(({ message }) => message).join('\n');
const SENTENCE = 'The tide came in over the wall that night.';

it('refuses a short chapter', () => {
  expect(joinMessages(checkShape(compileTestStory({ a2: SENTENCE })))).toContain(
    'The chapter has 9 words',
  );
});

describe('repeated sentences', () => {
  it('refuses a long sentence used twice', () => {
    expect(
      joinMessages(
        checkRepeatedSentences(compileTestStory({ a1: SENTENCE, b1: `Oh. ${SENTENCE}` })),
      ),
    ).toContain('repeats content/script/a1.story:2');
  });

  it('accepts a marked quotation', () => {
    expect(
      checkRepeatedSentences(compileTestStory({ a1: SENTENCE, b1: `@quote\n${SENTENCE}` })),
    ).toEqual([]);
  });
});

describe('balance', () => {
  const story = compileTestStory({
    a9: '@choice\n* [+30] The longest\n* [0] B\n* [-2] C\n@end\n'.repeat(2),
  });

  it('computes exact ending rates', () => {
    const [{ randomRate, attentiveRate }] = measureBalance(story);
    expect([randomRate, attentiveRate]).toEqual([expect.closeTo(1 / 9), expect.closeTo(4 / 9)]);
  });

  it.each(['15–45%', '85%', 'in each position', 'the longest'])(
    'reports the rule about %s',
    (expected) => {
      expect(joinMessages(checkBalance(story))).toContain(expected);
    },
  );
});

describe('assets', () => {
  const messages = joinMessages(
    checkAssets(compileTestStory({ a1: '@bg pier noon\nText.' }), new Set(['music/theme.m4a'])),
  );

  it('reports only the files that are missing', () => {
    expect(messages).toContain('backgrounds/pier-noon.webp does not exist');
    expect(messages).not.toContain('music/theme.m4a');
  });

  it('reports only the assets that are unused', () => {
    expect(messages).toContain('No script uses "stars" (pictures)');
    expect(messages).not.toContain('No script uses "pier-noon"');
  });
});

describe('released ids', () => {
  const story = compileTestStory({ c1: 'One.\n@reveal wish\nTold.' }, CATALOG_WITH_SECRET);
  const released = listReleasedIds(story);

  it('accepts the story that was released', () => {
    expect(checkReleasedIds(story, released)).toEqual([]);
  });

  it('refuses to move a reveal to another line', () => {
    const edited = compileTestStory({ c1: '@reveal wish\nOne.\nTold.' }, CATALOG_WITH_SECRET);
    expect(joinMessages(checkReleasedIds(edited, released))).toContain(
      'The released line #2 must stay under @reveal wish',
    );
  });

  it('refuses an id that was retired', () => {
    expect(
      joinMessages(checkReleasedIds(story, { c1: { ...released.c1, serials: [[2, 4]] } })),
    ).toContain('The id #1 was retired');
  });
});
