import type { CompiledChapter, Diagnostic } from '../compiler';
import { isAffinityFlag, type ScriptLine, type ScriptOption } from '../runtime';

export function createDiagnostic(
  chapter: CompiledChapter,
  index: number | null,
  message: string,
): Diagnostic {
  return {
    file: chapter.file,
    lineNumber: index === null ? undefined : chapter.lineNumbers[index],
    message,
  };
}

/** True when every path through the chapter passes the line at `index`. */
export function isUnconditional({ lines }: CompiledChapter, index: number): boolean {
  return lines
    .slice(0, index)
    .every((line) =>
      [line, ...line.options].every(({ target }) => target === undefined || target <= index),
    );
}

export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+(?:[’.:-][\p{L}\p{N}]+)*/gu) ?? [];
}

export function countWords(
  { lines, text }: CompiledChapter,
  start = 0,
  end = lines.length,
): number {
  return lines
    .slice(start, end)
    .flatMap((line) => [line, ...line.options])
    .reduce((count, { textKey }) => count + splitWords(text[textKey] ?? '').length, 0);
}

export interface ScoredChoice {
  index: number;
  affinityFlag: string;
  /** Excludes far-side options. */
  options: (ScriptOption & { score: number })[];
}

export function listScoredChoices(lines: readonly ScriptLine[]): ScoredChoice[] {
  return lines.flatMap((line, index) => {
    const affinityFlag = line.options
      .flatMap(({ flagDelta }) => Object.keys(flagDelta))
      .find(isAffinityFlag);
    if (!affinityFlag) return [];
    const options = line.options
      .filter(({ secretId }) => !secretId)
      .map((option) => ({ ...option, score: option.flagDelta[affinityFlag] ?? 0 }));
    return [{ index, affinityFlag, options }];
  });
}
