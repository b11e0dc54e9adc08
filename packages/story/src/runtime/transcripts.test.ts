import { describe, expect, it } from 'vitest';
import { CATALOG_WITH_SECRET, compileTestStory, playToEnd, toScript } from '../testing/fixtures';
import { getExitFlags, getRunFlags, listTrailStops, startRun } from './run';

function playScript(body, { picks = [], flags = {}, secrets = {}, chapterId = 'a1' } = {}) {
  const [chapter] = compileTestStory({ [chapterId]: body }, CATALOG_WITH_SECRET).chapters;
  const script = toScript(chapter);
  const offeredCounts = [];
  const selectOption = (options) => options[picks[offeredCounts.push(options.length) - 1]];
  const run = playToEnd(script, startRun(script, flags, secrets), selectOption, secrets).at(-1);
  const stops = listTrailStops(script, run);
  const transcript = stops.map(
    ({ line }) => chapter.text[line.textKey] ?? `<${line.endingId ?? line.type}>`,
  );
  return { run, stops, transcript, offeredCounts };
}

const CHOICE = `
  Koharu (smile): Well?
  @choice
  * [+5] Yes
    Glad.
  * [-2 set refused] No
    Cross.
  @end
  @if refused
    Still cross.
  @elif affinityA >= 40
    Close.
  @else
    Fine.
  @end`;

const SYNCHRO = `
  @choice
  * [0] Wait
  * [0] Look
  * [+5 far wish lend] Hunch
  @end
  @synchro
    @choice
    * [0] Float
    * [+5] Swim
    @end
  @depth 1
    Shallows.
  @depth 2
    Shelf.
  @depth 3
    Trench.
  @end`;

const FAR_SIDE = `
  @music theme
  Koharu (smile): Before.
  @farside wish noemi
    Hidden.
  @end
  After.`;

describe('choices and conditions', () => {
  it.each([
    [0, {}, ['Well?', '<choice>', 'Glad.', 'Fine.']],
    [0, { affinityA: 35 }, ['Well?', '<choice>', 'Glad.', 'Close.']],
    [1, { affinityA: 90 }, ['Well?', '<choice>', 'Cross.', 'Still cross.']],
  ])('plays option %i with %o', (pick, flags, expected) => {
    expect(playScript(CHOICE, { picks: [pick], flags }).transcript).toEqual(expected);
  });

  it('clamps affinity after every choice', () => {
    const { run } = playScript(CHOICE + CHOICE, { picks: [1, 0] });
    expect(getRunFlags(run).affinityA).toBe(5);
  });

  it('caps affinity at 100', () => {
    const { run } = playScript(CHOICE, { picks: [0], flags: { affinityA: 98 } });
    expect(getRunFlags(run).affinityA).toBe(100);
  });

  it('jumps to a later scene', () => {
    expect(playScript('One.\n@jump last\nTwo.\n== last\nThree.').transcript).toEqual([
      'One.',
      'Three.',
    ]);
  });
});

describe('Synchro scenes', () => {
  it.each([
    [39, 'Shallows.'],
    [40, 'Shelf.'],
    [69, 'Shelf.'],
    [70, 'Trench.'],
  ])('plays the depth for affinity %i', (affinityA, expected) => {
    expect(playScript(SYNCHRO, { picks: [0, 0], flags: { affinityA } }).transcript.at(-1)).toBe(
      expected,
    );
  });

  it('fixes the depth on entry', () => {
    expect(playScript(SYNCHRO, { picks: [0, 1], flags: { affinityA: 39 } }).transcript.at(-1)).toBe(
      'Shallows.',
    );
  });

  it('lends 30 for the dive alone', () => {
    const { run, transcript } = playScript(SYNCHRO, {
      picks: [2, 0],
      flags: { affinityA: 35 },
      secrets: { secret_wish: 1 },
    });
    expect(transcript.at(-1)).toBe('Trench.');
    expect(getExitFlags(run)).toEqual({ affinityA: 40 });
  });
});

describe('the far side', () => {
  it('stays hidden without its secret', () => {
    expect(playScript(FAR_SIDE).transcript).toEqual(['Before.', 'After.']);
  });

  it('hides its option without its secret', () => {
    expect(playScript(SYNCHRO, { picks: [0, 0] }).offeredCounts).toEqual([2, 2]);
  });

  it('has its own stage, and gives the scene back', () => {
    const [before, hidden, after] = playScript(FAR_SIDE, { secrets: { secret_wish: 1 } }).stops;
    expect(hidden.stage).toMatchObject({ track: 'far-side', sprites: [{ character: 'noemi' }] });
    expect(after.stage).toEqual(before.stage);
  });
});

describe('the stage', () => {
  const BRANCHES = `
    @bg pier noon
    Koharu (neutral): Well?
    @choice
    * One
      @music theme
      @bg pier night
      Koharu (smile): One.
    * Two
      @music theme
      Koharu (sad): Two.
    @end
    Joined.`;

  it('does not carry one branch into the next', () => {
    expect(playScript(BRANCHES, { picks: [1] }).stops[2].stage.background).toBe('pier-noon');
  });

  it.each([0, 1])('keeps only what all branches agree on, after option %i', (pick) => {
    expect(playScript(BRANCHES, { picks: [pick] }).stops.at(-1).stage).toMatchObject({
      track: 'theme',
      background: 'pier-noon',
      sprites: [{ expression: 'neutral' }],
    });
  });

  it('stops on a picture before the text that runs over it', () => {
    const { transcript, stops } = playScript('@cg stars\nOver.\n@cg off\nAfter.');
    expect(transcript).toEqual(['<cg>', 'Over.', 'After.']);
    expect(stops.map(({ stage }) => stage.cgId)).toEqual(['stars', 'stars', null]);
  });

  it('attaches a cue to the next line only', () => {
    expect(playScript('@sfx bell\nOne.\nTwo.').stops.map(({ line }) => line.cue)).toEqual([
      'bell',
      undefined,
    ]);
  });
});

it.each([
  [60, '<first>'],
  [59, '<second>'],
])('ends by affinity %i', (affinityA, expected) => {
  const body = '@finale\n@ending first\nNear.\n@ending second\nFar.\n@end';
  expect(playScript(body, { chapterId: 'a9', flags: { affinityA } }).transcript.at(-1)).toBe(
    expected,
  );
});
