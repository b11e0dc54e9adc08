import { getStop, type ChapterScript, type Stop } from './chapter';
import {
  applyFlagDelta,
  DEPTH_FLAG,
  getAffinityWithBonus,
  getSynchroDepth,
  meetsCondition,
  SYNCHRO_BONUS_FLAG,
  type Flags,
} from './flags';
import { appendSerial, compressSerials, expandRanges, type SerialRange } from './line-ids';
import { getRouteId, type ChapterId } from './routes';
import { isStopLine, type ScriptOption } from './script-line';

export interface ChoicePick {
  choiceSerial: number;
  optionSerial: number;
  /** Copied from the option, so that a later script edit cannot change a saved score. */
  flagDelta: Flags;
}

/** One reading of one chapter. Plain JSON: saves store it as it is. */
export interface Run {
  chapterId: ChapterId;
  entryFlags: Flags;
  /** The stops passed, in reading order. The last one is the current line. */
  trail: SerialRange[];
  picks: ChoicePick[];
  /** Affinity plus bonus, fixed on entering the chapter's Synchro scene. */
  synchroAffinity: number | null;
  /** The reader has advanced past the chapter's last line. */
  isFinished: boolean;
}

type RunPicks = Pick<Run, 'entryFlags' | 'picks'>;

export function getRunFlags(run: RunPicks): Flags {
  return run.picks.reduce((flags, pick) => applyFlagDelta(flags, pick.flagDelta), run.entryFlags);
}

/** Returns the entry flags of the chapter that follows `run`. */
export function getExitFlags(run: RunPicks): Flags {
  const { [SYNCHRO_BONUS_FLAG]: synchroBonus, ...flags } = getRunFlags(run);
  return flags;
}

/** Returns 0 for a run that has not reached its first line. */
export function getCurrentSerial(run: Run): number {
  return run.trail.at(-1)?.[1] ?? 0;
}

export function getCurrentStop(script: ChapterScript, run: Run): Stop {
  return getStop(script, getCurrentSerial(run));
}

function measureSynchroAffinity(run: Run): number {
  return getAffinityWithBonus(getRunFlags(run), getRouteId(run.chapterId));
}

export function getSynchroAffinity(run: Run): number {
  return run.synchroAffinity ?? measureSynchroAffinity(run);
}

function getConditionFlags(run: Run, secretFlags: Flags): Flags {
  const depth = getSynchroDepth(getSynchroAffinity(run));
  return { ...getRunFlags(run), ...secretFlags, [DEPTH_FLAG]: depth };
}

function runToNextStop(
  script: ChapterScript,
  start: Run,
  startIndex: number,
  secretFlags: Flags,
): Run {
  let run = start;
  let index = startIndex;
  for (let line = script.lines[index]; line; line = script.lines[index]) {
    if (isStopLine(line)) {
      const trail = appendSerial(run.trail, line.serial);
      return { ...run, trail, isFinished: line.type === 'ending' };
    }
    if (line.type === 'synchro') run = { ...run, synchroAffinity: measureSynchroAffinity(run) };
    index =
      line.target !== undefined && meetsCondition(line, getConditionFlags(run, secretFlags))
        ? line.target
        : index + 1;
  }
  return { ...run, isFinished: true };
}

export function startRun(script: ChapterScript, entryFlags: Flags, secretFlags: Flags): Run {
  const run: Run = {
    chapterId: script.id,
    entryFlags,
    trail: [],
    picks: [],
    synchroAffinity: null,
    isFinished: false,
  };
  return runToNextStop(script, run, 0, secretFlags);
}

/** Returns `run` itself at a choice and after the chapter's end. */
export function advanceRun(script: ChapterScript, run: Run, secretFlags: Flags): Run {
  const { line, index } = getCurrentStop(script, run);
  if (run.isFinished || line.type === 'choice') return run;
  return runToNextStop(script, run, index + 1, secretFlags);
}

export function listVisibleOptions(
  script: ChapterScript,
  run: Run,
  secretFlags: Flags,
): ScriptOption[] {
  const flags = getConditionFlags(run, secretFlags);
  return getCurrentStop(script, run).line.options.filter((option) => meetsCondition(option, flags));
}

/** Returns `run` itself when `optionSerial` is not offered at the current line. */
export function chooseOption(
  script: ChapterScript,
  run: Run,
  optionSerial: number,
  secretFlags: Flags,
): Run {
  const option = listVisibleOptions(script, run, secretFlags).find(
    ({ serial }) => serial === optionSerial,
  );
  if (!option) return run;
  const choiceSerial = getCurrentSerial(run);
  // A script edit can move an answered choice ahead of a save. The new pick replaces the old one.
  const picks = [
    ...run.picks.filter((pick) => pick.choiceSerial !== choiceSerial),
    { choiceSerial, optionSerial, flagDelta: option.flagDelta },
  ];
  return runToNextStop(script, { ...run, picks }, option.target, secretFlags);
}

/** Moves back to the stop at `trailIndex`, undoing the picks made at and after it. */
export function rewindRun(run: Run, trailIndex: number): Run {
  const serials = expandRanges(run.trail).slice(0, trailIndex + 1);
  const passedSerials = new Set(serials.slice(0, -1));
  return {
    ...run,
    trail: compressSerials(serials),
    picks: run.picks.filter((pick) => passedSerials.has(pick.choiceSerial)),
    isFinished: false,
  };
}

export interface TrailStop extends Stop {
  trailIndex: number;
}

/** Lists the trail's stops that still exist in `script`, oldest first. */
export function listTrailStops(script: ChapterScript, run: Run): TrailStop[] {
  return expandRanges(run.trail).flatMap((serial, trailIndex) => {
    const stop = script.stopBySerial.get(serial);
    return stop ? [{ ...stop, trailIndex }] : [];
  });
}

/** Fits a stored run to the current script: a deleted line gives way to the last surviving one. */
export function resumeRun(script: ChapterScript, run: Run, secretFlags: Flags): Run {
  if (script.stopBySerial.has(getCurrentSerial(run))) return run;
  const lastStop = listTrailStops(script, run).at(-1);
  return lastStop
    ? rewindRun(run, lastStop.trailIndex)
    : startRun(script, run.entryFlags, secretFlags);
}
