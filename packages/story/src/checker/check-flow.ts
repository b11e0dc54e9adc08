import { listStops, type CompiledChapter, type CompiledStory, type Diagnostic } from '../compiler';
import {
  getPreviousChapterId,
  getSecretFlag,
  isAffinityFlag,
  isFinalChapter,
  isStopLine,
  MAX_AFFINITY,
  NIGHT_SECRET_ID,
  type ChapterId,
} from '../runtime';
import { createDiagnostic } from './chapter-queries';
import { exploreChapter, listReadFlags, type Exploration, type FlagDomain } from './explore';

const BOOLEAN_VALUES = new Set([0, 1]);
const AFFINITY_VALUES = new Set(Array.from({ length: MAX_AFFINITY + 1 }, (_, value) => value));

/** Explores the chapters in reading order, each from the flags that the one before can leave. */
function exploreStory(
  chapters: CompiledChapter[],
  initialDomain: FlagDomain,
): [CompiledChapter, Exploration][] {
  const exitDomains = new Map<ChapterId | null, FlagDomain>();
  return chapters.map((chapter) => {
    const entryDomain = exitDomains.get(getPreviousChapterId(chapter.id)) ?? initialDomain;
    const exploration = exploreChapter(chapter.lines, entryDomain);
    exitDomains.set(chapter.id, exploration.exitDomain);
    return [chapter, exploration];
  });
}

function createUnrestrictedDomain({ lines }: CompiledChapter): FlagDomain {
  const names = lines.flatMap(listReadFlags);
  return new Map(
    names.map((name) => [name, isAffinityFlag(name) ? AFFINITY_VALUES : BOOLEAN_VALUES]),
  );
}

function checkReachability({ catalog, chapters }: CompiledStory): Diagnostic[] {
  const secretIds = [...Object.keys(catalog.secrets), NIGHT_SECRET_ID];
  const anySecrets = new Map(secretIds.map((id) => [getSecretFlag(id), BOOLEAN_VALUES]));
  return exploreStory(chapters, anySecrets).flatMap(([chapter, { reachedIndices }]) => {
    const stopIndices = [...chapter.lines.entries()]
      .filter(([, line]) => isStopLine(line))
      .map(([index]) => index);
    return stopIndices
      .filter(
        (index, position) =>
          !reachedIndices.has(index) && reachedIndices.has(stopIndices[position - 1] ?? 0),
      )
      .map((index) =>
        createDiagnostic(
          chapter,
          index,
          'No reading reaches this line. Fix the condition or jump above it.',
        ),
      );
  });
}

function checkTermination(chapter: CompiledChapter): Diagnostic[] {
  const { loopIndices, canRunOffEnd } = exploreChapter(
    chapter.lines,
    createUnrestrictedDomain(chapter),
  );
  const diagnostics = loopIndices.map((index) =>
    createDiagnostic(
      chapter,
      index,
      'This jump goes backwards and can loop forever. Jump to a later scene.',
    ),
  );
  if (isFinalChapter(chapter.id) && canRunOffEnd) {
    diagnostics.push(
      createDiagnostic(
        chapter,
        null,
        'A reading can finish without an ending. Lead every path to @finale.',
      ),
    );
  }
  return diagnostics;
}

function checkFarSideGuards(chapter: CompiledChapter): Diagnostic[] {
  const farSideStops = listStops(chapter).filter(({ stage }) => stage.farSide);
  const secretIds = new Set(farSideStops.map(({ stage }) => stage.farSide?.secretId ?? ''));
  return [...secretIds].flatMap((secretId) => {
    const domain = new Map(createUnrestrictedDomain(chapter));
    domain.delete(getSecretFlag(secretId));
    const { reachedIndices } = exploreChapter(chapter.lines, domain);
    const leak = farSideStops.find(
      ({ index, stage }) => stage.farSide?.secretId === secretId && reachedIndices.has(index),
    );
    const message = `This far-side line can show before "${secretId}" is known. Remove the jump into its block.`;
    return leak ? [createDiagnostic(chapter, leak.index, message)] : [];
  });
}

function checkEndingsNeedNoSecret({ chapters }: CompiledStory): Diagnostic[] {
  return exploreStory(chapters, new Map()).flatMap(([chapter, { reachedIndices }]) =>
    [...chapter.lines.entries()]
      .filter(([index, line]) => line.type === 'ending' && !reachedIndices.has(index))
      .map(([index]) =>
        createDiagnostic(
          chapter,
          index,
          'A reader without secrets cannot reach this ending. Adjust the scores.',
        ),
      ),
  );
}

/** Proves the control flow by exploring states. */
export function checkFlow(story: CompiledStory): Diagnostic[] {
  return [
    ...checkReachability(story),
    ...story.chapters.flatMap(checkTermination),
    ...story.chapters.flatMap(checkFarSideGuards),
    ...checkEndingsNeedNoSecret(story),
  ];
}
