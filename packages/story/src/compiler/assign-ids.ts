import { needsSerial, splitLines, tokenizeScript } from './tokenize';

/** Returns `source` with an id on every line that lacks one, and its `@ids` counter updated. */
export function assignLineIds(source: string): string {
  const tokens = tokenizeScript(source);
  const newTokens = tokens.filter((token) => needsSerial(token) && token.serial === null);
  if (newTokens.length === 0) return source;

  const counter = tokens.find((token) => token.keyword === 'ids');
  let lastSerial = Math.max(
    Number(counter?.body) || 0,
    ...tokens.map((token) => token.serial ?? 0),
  );
  const lines = splitLines(source);
  for (const { lineNumber } of newTokens) {
    lastSerial += 1;
    lines[lineNumber - 1] = `${lines[lineNumber - 1]?.trimEnd()} #${lastSerial}`;
  }
  if (counter) lines[counter.lineNumber - 1] = `@ids ${lastSerial}`;
  else lines.unshift(`@ids ${lastSerial}`);
  return lines.join('\n');
}
