import type { CompiledChapter, CompiledStory, Diagnostic } from '../compiler';
import {
  DEPTH_FLAG,
  getAffinityFlag,
  getKeelFlag,
  getRouteId,
  getSecretFlag,
  listConditionFlags,
  NIGHT_SECRET_ID,
  ROUTE_IDS,
  SYNCHRO_BONUS_FLAG,
} from '../runtime';
import { createDiagnostic } from './chapter-queries';

interface FlagUse {
  name: string;
  access: 'read' | 'write';
  chapter: CompiledChapter;
  index: number;
}

function listFlagUses(chapter: CompiledChapter): FlagUse[] {
  return chapter.lines.flatMap((line, index) => [
    ...listConditionFlags(line).map((name): FlagUse => ({ name, access: 'read', chapter, index })),
    ...line.options
      .flatMap(({ flagDelta }) => Object.keys(flagDelta))
      .map((name): FlagUse => ({ name, access: 'write', chapter, index })),
  ]);
}

function isVisibleTo(write: FlagUse, read: FlagUse): boolean {
  const writeRouteId = getRouteId(write.chapter.id);
  return (
    write.access === 'write' &&
    read.access === 'read' &&
    write.name === read.name &&
    (writeRouteId === null || writeRouteId === getRouteId(read.chapter.id))
  );
}

/** Requires each story flag to be set before it is read, and read after it is set. */
export function checkFlags({ catalog, chapters }: CompiledStory): Diagnostic[] {
  const builtInFlags = new Set([
    DEPTH_FLAG,
    SYNCHRO_BONUS_FLAG,
    ...ROUTE_IDS.flatMap((routeId) => [getAffinityFlag(routeId), getKeelFlag(routeId)]),
    ...[...Object.keys(catalog.secrets), NIGHT_SECRET_ID].map(getSecretFlag),
  ]);
  const uses = chapters.flatMap(listFlagUses).filter(({ name }) => !builtInFlags.has(name));
  return uses.flatMap((use, position) => {
    const { name, access, chapter, index } = use;
    if (
      access === 'read' &&
      !uses.slice(0, position).some((earlier) => isVisibleTo(earlier, use))
    ) {
      return [
        createDiagnostic(
          chapter,
          index,
          `Unknown flag "${name}". Set it earlier on this route or in the prologue.`,
        ),
      ];
    }
    if (access === 'write' && !uses.slice(position).some((later) => isVisibleTo(use, later))) {
      return [
        createDiagnostic(
          chapter,
          index,
          `The flag "${name}" is never recalled. Use it in a later @if on this route.`,
        ),
      ];
    }
    return [];
  });
}
