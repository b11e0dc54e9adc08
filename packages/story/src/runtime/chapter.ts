import type { ChapterId } from './routes';
import { EMPTY_STAGE, isStopLine, type ScriptLine, type Stage, type StopLine } from './script-line';

export interface Stop {
  index: number;
  line: StopLine;
  stage: Stage;
}

export interface ChapterScript {
  id: ChapterId;
  lines: readonly ScriptLine[];
  stopBySerial: ReadonlyMap<number, Stop>;
}

export function createChapterScript(id: ChapterId, lines: readonly ScriptLine[]): ChapterScript {
  const stopBySerial = new Map<number, Stop>();
  let stage = EMPTY_STAGE;
  // The compiler restates the stage at each branch, so one pass in index order is correct.
  lines.forEach((line, index) => {
    if (line.stage) stage = { ...stage, ...line.stage };
    if (isStopLine(line)) stopBySerial.set(line.serial, { index, line, stage });
  });
  return { id, lines, stopBySerial };
}

export function getStop(script: ChapterScript, serial: number): Stop {
  const stop = script.stopBySerial.get(serial);
  if (!stop) throw new Error(`Chapter ${script.id} has no line with serial ${serial}.`);
  return stop;
}

/** Returns the consecutive stops of the far-side passage that contains `stop`. */
export function listPassageStops(script: ChapterScript, stop: Stop): Stop[] {
  const stops = [...script.stopBySerial.values()];
  const isInPassage = (other: Stop | undefined) =>
    other?.stage.farSide && other.stage.farSide.narratorKey === stop.stage.farSide?.narratorKey;
  let start = stops.indexOf(stop);
  let end = start;
  while (isInPassage(stops[start - 1])) start -= 1;
  while (isInPassage(stops[end + 1])) end += 1;
  return stops.slice(start, end + 1);
}
