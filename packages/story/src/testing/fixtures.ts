import {
  assignLineIds,
  compileStory,
  formatDiagnostic,
  type Catalog,
  type CompiledChapter,
  type CompiledStory,
} from '../compiler';
import {
  advanceRun,
  chooseOption,
  createChapterScript,
  getCurrentStop,
  listVisibleOptions,
  type ChapterId,
  type ChapterScript,
  type Flags,
  type Run,
  type ScriptOption,
} from '../runtime';

const SPRITE = { outfits: ['everyday', 'festival'], expressions: ['neutral', 'smile', 'sad'] };

export const TEST_CATALOG: Catalog = {
  assets: {
    backgrounds: { pier: { noon: 'day', night: 'night' } },
    sprites: { koharu: SPRITE, sayo: SPRITE, noemi: SPRITE, oda: SPRITE },
    pictures: { stars: { chapter: 'a1', title: 'Stars' } },
    tracks: { theme: { title: 'Theme' }, 'far-side': { title: 'Far Side' } },
    ambiences: ['sea'],
    sounds: ['bell'],
  },
  speakers: { itsuki: 'Itsuki', koharu: 'Koharu', sayo: 'Sayo', noemi: 'Noemi', oda: 'Mrs Oda' },
  secrets: {},
  endings: {
    first: { title: 'First', syncRate: 64, hint: 'Closer.' },
    second: { title: 'Second', syncRate: 97.3, hint: 'Further.' },
  },
};

export const CATALOG_WITH_SECRET: Catalog = {
  ...TEST_CATALOG,
  secrets: {
    wish: {
      title: 'The wish',
      icon: 'star',
      hiddenIn: 'a1',
      revealedIn: 'c1',
      question: 'Who?',
      near: 'Unsigned.',
      answer: 'Noemi.',
    },
  },
};

/** Appends a title and a recap, so that the body keeps its line numbers apart from the `@ids` line. */
export function createTestSource(body: string): string {
  return assignLineIds(`${body}\n@title Title\n@recap Recap.`);
}

export function compileTestStory(
  bodies: Partial<Record<ChapterId, string>>,
  catalog = TEST_CATALOG,
): CompiledStory {
  return compileStory(
    Object.fromEntries(Object.entries(bodies).map(([id, body]) => [id, createTestSource(body)])),
    catalog,
  );
}

/** Throws if `chapter` has diagnostics. */
export function toScript({ id, lines, diagnostics }: CompiledChapter): ChapterScript {
  if (diagnostics.length > 0) throw new Error(diagnostics.map(formatDiagnostic).join('\n'));
  return createChapterScript(id, lines);
}

/** Returns the run at every stop from `start` to the chapter's end. */
export function playToEnd(
  script: ChapterScript,
  start: Run,
  selectOption: (options: ScriptOption[]) => ScriptOption | undefined,
  secretFlags: Flags = {},
): Run[] {
  const runs = [start];
  for (let run = start; !run.isFinished; runs.push(run)) {
    if (getCurrentStop(script, run).line.type !== 'choice') {
      run = advanceRun(script, run, secretFlags);
      continue;
    }
    const option = selectOption(listVisibleOptions(script, run, secretFlags));
    if (!option) throw new Error(`selectOption returned no option in ${script.id}.`);
    run = chooseOption(script, run, option.serial, secretFlags);
  }
  return runs;
}
