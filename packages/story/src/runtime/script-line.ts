import type { Condition, Flags } from './flags';
import type { ChapterId } from './routes';

export const MAX_SPRITES = 3;
export const WEATHERS = ['drizzle', 'rain', 'storm'] as const;
export type Weather = (typeof WEATHERS)[number];
export type StageEffect = 'shake' | 'flash';

export interface StageSprite {
  character: string;
  outfit: string;
  expression: string;
}

/** What is shown and heard at a line. It depends on the line alone, never on the path to it. */
export interface Stage {
  /** The story date, as `MM-DD`. */
  date: string | null;
  background: string | null;
  weather: Weather | null;
  cgId: string | null;
  isSynchro: boolean;
  farSide: { secretId: string; narratorKey: string } | null;
  sprites: StageSprite[];
  track: string | null;
  ambience: string | null;
}

export const EMPTY_STAGE: Stage = {
  date: null,
  background: null,
  weather: null,
  cgId: null,
  isSynchro: false,
  farSide: null,
  sprites: [],
  track: null,
  ambience: null,
};

export interface ScriptOption extends Condition {
  id: string;
  serial: number;
  textKey: string;
  flagDelta: Flags;
  /** Index of the first line of the option's reply. */
  target: number;
  /** Set on a far-side option. */
  secretId?: string;
}

export interface ScriptLine extends Condition {
  id: string;
  chapterId: ChapterId;
  type: 'text' | 'choice' | 'cg' | 'bg' | 'sprite' | 'music' | 'synchro' | 'jump' | 'ending';
  speakerKey: string | null;
  /** Empty on lines without text. */
  textKey: string;
  options: ScriptOption[];
  cgId: string | null;
  /** Set on the lines where a run stops: `text`, `choice`, `cg` and `ending`. */
  serial?: number;
  /** `bg`, `sprite`, `music`: the stage fields that hold from this index on. */
  stage?: Partial<Stage>;
  /** `jump`: the index to continue at when the line's condition holds. */
  target?: number;
  /** The name box shows "???" instead of the speaker's name. */
  isSpeakerHidden?: boolean;
  cue?: string;
  effects?: StageEffect[];
  reveals?: string;
  endingId?: string;
}

/** A line where a run stops. Only these have permanent ids. */
export type StopLine = ScriptLine & { serial: number };

export function isStopLine(line: ScriptLine): line is StopLine {
  return line.serial !== undefined;
}
