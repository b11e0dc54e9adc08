import { LOCALES, type Locale } from '@tidelock/story/runtime';

const TRADITIONAL_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

/** Returns the first supported locale among the device's BCP 47 `languageTags`, or English. */
export function matchLocale(languageTags: readonly string[]): Locale {
  for (const tag of languageTags) {
    const [language, scriptOrRegion = ''] = tag.toLowerCase().split('-');
    if (language === 'zh')
      return TRADITIONAL_SUBTAGS.includes(scriptOrRegion) ? 'zh-Hant' : 'zh-Hans';
    const locale = LOCALES.find((candidate) => candidate === language);
    if (locale) return locale;
  }
  return 'en';
}
