export const LOCALES = [
  'en',
  'ja',
  'ko',
  'fr',
  'de',
  'it',
  'es',
  'ru',
  'zh-Hans',
  'zh-Hant',
] as const;
export type Locale = (typeof LOCALES)[number];

/** Maps a `textKey` to its text in one locale. */
export type TextTable = Record<string, string>;
