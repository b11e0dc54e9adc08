import type { CompiledChapter, CompiledStory, Diagnostic } from '../compiler';
import { getRouteId, isFinalChapter, type ChapterId } from '../runtime';
import { createDiagnostic, isUnconditional } from './chapter-queries';

const SECRETS_FILE = 'content/secrets.yaml';

/** Requires exactly one marked line, in `expectedChapterId` and outside every branch. */
function checkMarker(
  chapters: CompiledChapter[],
  marker: string,
  expectedChapterId: ChapterId,
  findIndices: (chapter: CompiledChapter) => number[],
): Diagnostic[] {
  return chapters.flatMap((chapter) => {
    const indices = findIndices(chapter);
    if (indices.length !== (chapter.id === expectedChapterId ? 1 : 0)) {
      return [
        createDiagnostic(
          chapter,
          indices.at(-1) ?? null,
          `${marker} must appear exactly once, in ${expectedChapterId}.`,
        ),
      ];
    }
    return indices
      .filter((index) => !isUnconditional(chapter, index))
      .map((index) =>
        createDiagnostic(chapter, index, `${marker} can be missed. Move it outside every branch.`),
      );
  });
}

function checkFarSideEntries(
  chapters: CompiledChapter[],
  secretId: string,
  hiddenIn: ChapterId,
): Diagnostic[] {
  const routeId = getRouteId(hiddenIn);
  const listKinds = (chapter: CompiledChapter) =>
    chapter.farSideEntries.filter((entry) => entry.secretId === secretId).map(({ kind }) => kind);
  const routeKinds = chapters.filter(({ id }) => getRouteId(id) === routeId).flatMap(listKinds);

  return chapters.flatMap((chapter) => {
    const kinds = listKinds(chapter);
    const isOnRoute = getRouteId(chapter.id) === routeId;
    const messages = [];
    if (!isOnRoute && kinds.length > 0)
      messages.push(`Far-side text of "${secretId}" belongs on route ${routeId}.`);
    if (chapter.id === hiddenIn && !kinds.includes('passage'))
      messages.push(`"${secretId}" needs a @farside passage here.`);
    if (
      isOnRoute &&
      isFinalChapter(chapter.id) &&
      !(routeKinds.includes('echo') && routeKinds.includes('option'))
    ) {
      messages.push(`"${secretId}" needs an @echo and a far-side option on this route.`);
    }
    return messages.map((message) => createDiagnostic(chapter, null, message));
  });
}

export function checkSecrets({ catalog, chapters }: CompiledStory): Diagnostic[] {
  return Object.entries(catalog.secrets).flatMap(([id, { hiddenIn, revealedIn }]) => {
    const routeIds = new Set([hiddenIn, revealedIn].map(getRouteId).filter(Boolean));
    if (routeIds.size !== 2) {
      return [
        {
          file: SECRETS_FILE,
          message: `"${id}" must be hidden on one route and revealed on another.`,
        },
      ];
    }
    return [
      ...checkMarker(chapters, `@near ${id}`, hiddenIn, ({ nearSides, lines }) =>
        nearSides
          .filter(({ secretId }) => secretId === id)
          .map((near) => lines.findIndex(({ serial }) => serial === near.serial)),
      ),
      ...checkMarker(chapters, `@reveal ${id}`, revealedIn, ({ lines }) =>
        lines.flatMap(({ reveals }, index) => (reveals === id ? [index] : [])),
      ),
      ...checkFarSideEntries(chapters, id, hiddenIn),
    ];
  });
}
