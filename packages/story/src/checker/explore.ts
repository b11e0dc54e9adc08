import {
  applyFlagDelta,
  DEPTH_FLAG,
  getAffinityFlag,
  getAffinityWithBonus,
  getRouteId,
  getSynchroDepth,
  listConditionFlags,
  meetsCondition,
  SYNCHRO_BONUS_FLAG,
  type Flags,
  type ScriptLine,
} from '../runtime';

/** The values that each flag may have. An absent flag is always 0. */
export type FlagDomain = ReadonlyMap<string, ReadonlySet<number>>;

export interface Exploration {
  reachedIndices: Set<number>;
  /** Jumps that some state takes backwards. */
  loopIndices: number[];
  /** Some state runs past the last line without reaching an ending. */
  canRunOffEnd: boolean;
  /** The entry domain, widened by every value that a flag can leave the chapter with. */
  exitDomain: FlagDomain;
}

/** Lists the flags that decide where a run goes from `line`. */
export function listReadFlags(line: ScriptLine): string[] {
  const routeId = getRouteId(line.chapterId);
  if (line.type === 'synchro' && routeId) return [getAffinityFlag(routeId), SYNCHRO_BONUS_FLAG];
  return [line, ...line.options].flatMap(listConditionFlags);
}

function listUsedFlags(line: ScriptLine): string[] {
  const writtenFlags = line.options.flatMap(({ flagDelta }) => Object.keys(flagDelta));
  return [...listReadFlags(line), ...writtenFlags];
}

function listTransitions(
  line: ScriptLine,
  index: number,
  flags: Flags,
): [target: number, flags: Flags][] {
  if (line.type === 'ending') return [];
  if (line.type === 'choice') {
    return line.options
      .filter((option) => meetsCondition(option, flags))
      .map((option) => [option.target, applyFlagDelta(flags, option.flagDelta)]);
  }
  if (line.type === 'synchro') {
    const affinity = getAffinityWithBonus(flags, getRouteId(line.chapterId));
    return [[index + 1, { ...flags, [DEPTH_FLAG]: getSynchroDepth(affinity) }]];
  }
  return [
    [line.target !== undefined && meetsCondition(line, flags) ? line.target : index + 1, flags],
  ];
}

const BRANCHING_TYPES: ScriptLine['type'][] = ['choice', 'synchro', 'jump', 'ending'];

/**
 * Visits every (line, flags) state that `entryDomain` allows. A state holds a flag only between its
 * first and last use in the chapter, which keeps the number of states small.
 */
export function exploreChapter(lines: readonly ScriptLine[], entryDomain: FlagDomain): Exploration {
  const lastUseByFlag = new Map(
    lines.flatMap((line, index) => listUsedFlags(line).map((name) => [name, index])),
  );
  const exitDomain = new Map([...entryDomain].map(([name, values]) => [name, new Set(values)]));
  const result: Exploration = {
    reachedIndices: new Set(),
    loopIndices: [],
    canRunOffEnd: false,
    exitDomain,
  };
  const statesByIndex = new Map<number, Map<string, Flags>>();

  function addState(target: number, flags: Flags) {
    let index = target;
    for (
      let line = lines[index];
      line && !BRANCHING_TYPES.includes(line.type);
      line = lines[index]
    ) {
      result.reachedIndices.add(index);
      index += 1;
    }
    if (index >= lines.length) result.canRunOffEnd = true;

    const liveFlags: Flags = {};
    for (const [name, value] of Object.entries(flags).sort()) {
      if ((lastUseByFlag.get(name) ?? -1) >= index) liveFlags[name] = value;
      else exitDomain.set(name, (exitDomain.get(name) ?? new Set([0])).add(value));
    }
    const states = statesByIndex.get(index) ?? new Map<string, Flags>();
    statesByIndex.set(index, states.set(JSON.stringify(liveFlags), liveFlags));
  }

  function assignEntryValues(states: Flags[], name: string): Flags[] {
    const values = [...(entryDomain.get(name) ?? [0])];
    return states.flatMap((flags) =>
      name in flags ? [flags] : values.map((value) => ({ ...flags, [name]: value })),
    );
  }

  addState(0, {});
  lines.forEach((line, index) => {
    const states = statesByIndex.get(index);
    if (!states) return;
    result.reachedIndices.add(index);
    for (const flags of listUsedFlags(line).reduce(assignEntryValues, [...states.values()])) {
      for (const [target, nextFlags] of listTransitions(line, index, flags)) {
        if (target > index) addState(target, nextFlags);
        else if (!result.loopIndices.includes(index)) result.loopIndices.push(index);
      }
    }
  });
  exitDomain.delete(SYNCHRO_BONUS_FLAG);
  exitDomain.delete(DEPTH_FLAG);
  return result;
}
