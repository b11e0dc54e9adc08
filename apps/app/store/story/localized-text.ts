import type { Locale, TextTable } from '@tidelock/story/runtime';
import type { StorySource } from '../../services';

export interface LocalizedTable {
  locale: Locale;
  translated: TextTable;
  /** English for the keys that `translated` lacks. */
  fallback: TextTable;
}

/** `locale` is the language that `text` is really in, which decides its font. */
export interface LocalizedText {
  text: string;
  locale: Locale;
}

export const EMPTY_TEXT: LocalizedTable = { locale: 'en', translated: {}, fallback: {} };

export function lookUpText(
  { locale, translated, fallback }: LocalizedTable,
  key: string,
): LocalizedText {
  const text = translated[key];
  return text === undefined ? { text: fallback[key] ?? '', locale: 'en' } : { text, locale };
}

/** Reads the English file too, unless `locale` has every one of `requiredKeys`. */
export async function readLocalizedTable(
  story: StorySource,
  locale: Locale,
  name: string,
  requiredKeys?: string[],
): Promise<LocalizedTable> {
  const translated: TextTable = JSON.parse(await story.readFile(`${locale}/${name}`));
  if (locale === 'en' || requiredKeys?.every((key) => key in translated))
    return { locale, translated, fallback: {} };
  const english: TextTable = JSON.parse(await story.readFile(`en/${name}`));
  const fallback = Object.fromEntries(
    Object.entries(english).filter(([key]) => !(key in translated)),
  );
  return { locale, translated, fallback };
}
