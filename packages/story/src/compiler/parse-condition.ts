import type { Condition, Flags } from '../runtime';

/** Parses `flag`, `not flag`, `flag >= N` and `flag < N`, joined by `and`. Returns null on bad syntax. */
export function parseCondition(source: string): Condition | null {
  const requiredFlags: Flags = {};
  const belowFlags: Flags = {};
  for (const term of source.split(' and ')) {
    const match = /^(?:not (\w+)|(\w+)(?: ?(>=|<) ?(\d+))?)$/.exec(term);
    if (!match) return null;
    const [, negatedName, name = '', operator = '>=', value = '1'] = match;
    if (negatedName) belowFlags[negatedName] = 1;
    else (operator === '<' ? belowFlags : requiredFlags)[name] = Number(value);
  }
  return { requiredFlags, belowFlags };
}
