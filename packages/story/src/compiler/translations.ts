import { createHash } from 'node:crypto';
import type { TextTable } from '../runtime';
import { splitLines } from './tokenize';

const ENTRY_PATTERN = /^([\w.-]+)(?:@([0-9a-f]+))?[ \t]+(\S.*)$/;

export interface TranslationEntry {
  lineNumber: number;
  key: string;
  text: string;
  /**
   * `stale`: the English changed after stamping. `unstamped`: the line has no hash yet.
   * `orphaned`: the key has no English line. `invalid`: bad syntax or a repeated key.
   */
  status: 'current' | 'stale' | 'unstamped' | 'orphaned' | 'invalid';
}

/** The English text that one translation file covers. */
export interface TranslationUnit {
  /** A chapter id, or `catalog`. */
  name: string;
  /** Turns a file's short key into a `textKey`. */
  keyPrefix: string;
  english: TextTable;
}

function hashEnglish(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 6);
}

/** Parses lines of the form `<key>@<hash of the English> <text>`. */
export function parseTranslation(
  source: string,
  { keyPrefix, english }: TranslationUnit,
): TranslationEntry[] {
  const seenKeys = new Set<string>();
  return splitLines(source.normalize()).flatMap((rawLine, index) => {
    const line = rawLine.trim();
    if (line === '' || line.startsWith('//')) return [];
    const [, shortKey, hash, text = ''] = ENTRY_PATTERN.exec(line) ?? [];
    const key = keyPrefix + shortKey;
    const englishText = Object.hasOwn(english, key) ? english[key] : undefined;

    let status: TranslationEntry['status'] = 'current';
    if (!shortKey || seenKeys.has(key)) status = 'invalid';
    else if (englishText === undefined) status = 'orphaned';
    else if (!hash) status = 'unstamped';
    else if (hash !== hashEnglish(englishText)) status = 'stale';
    seenKeys.add(key);
    return [{ lineNumber: index + 1, key, text, status }];
  });
}

/** Leaves out every line that is not `current`, so that the app shows English for it. */
export function compileTranslation(source: string, unit: TranslationUnit): TextTable {
  const entries = parseTranslation(source, unit).filter(({ status }) => status === 'current');
  return Object.fromEntries(entries.map(({ key, text }) => [key, text]));
}

/** Adds the hash of the current English to each line that has none. */
export function stampTranslation(source: string, unit: TranslationUnit): string {
  const lines = splitLines(source);
  for (const { lineNumber, key, text, status } of parseTranslation(source, unit)) {
    if (status !== 'unstamped') continue;
    const shortKey = key.slice(unit.keyPrefix.length);
    lines[lineNumber - 1] = `${shortKey}@${hashEnglish(unit.english[key] ?? '')} ${text}`;
  }
  return lines.join('\n');
}
