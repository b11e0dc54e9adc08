import {
  getAffinityFlag,
  getKeelFlag,
  SYNCHRO_BONUS_FLAG,
  type Flags,
  type RouteId,
} from '../runtime';

const SYNCHRO_BONUS = 30;
const EFFECT_PATTERN = /(?:set|far|route) \S+|\S+/g;

export interface ParsedOption {
  text: string;
  flagDelta: Flags;
  secretId?: string;
}

/** Parses `[+5 far wish] Text`. A score without a letter goes to `routeId`. */
export function parseOption(
  body: string,
  routeId: RouteId | null,
  reportError: (message: string) => void,
): ParsedOption {
  const [, effects = '', text = ''] = /^(?:\[([^\]]*)\] ?)?(.*)$/.exec(body) ?? [];
  const option: ParsedOption = { text, flagDelta: {} };
  for (const effect of effects.match(EFFECT_PATTERN) ?? []) {
    const [, argument = ''] = effect.split(' ');
    const score = /^([ABC])?([+-]?\d+)$/.exec(effect);
    const scoredRouteId = (score?.[1] as RouteId | undefined) ?? routeId;
    if (score && scoredRouteId) option.flagDelta[getAffinityFlag(scoredRouteId)] = Number(score[2]);
    else if (/^set (?!secret_)[a-z][a-z0-9_]*$/.test(effect)) option.flagDelta[argument] = 1;
    else if (/^route [ABC]$/.test(effect)) option.flagDelta[getKeelFlag(argument as RouteId)] = 1;
    else if (effect.startsWith('far ')) option.secretId = argument;
    else if (effect === 'lend') option.flagDelta[SYNCHRO_BONUS_FLAG] = SYNCHRO_BONUS;
    else
      reportError(
        `Unknown option effect "${effect}". Use +5 (A+5 in the prologue), set lower_case_flag, far <secret>, lend or route A.`,
      );
  }
  return option;
}
