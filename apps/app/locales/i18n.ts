// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Locale } from '@tidelock/story/runtime';
import { createInstance } from 'i18next';

import english from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const STRING_LOADERS: Record<Locale, () => object> = {
  en: () => english,
  ja: () => require('./ja.json'),
  ko: () => require('./ko.json'),
  fr: () => require('./fr.json'),
  de: () => require('./de.json'),
  it: () => require('./it.json'),
  es: () => require('./es.json'),
  ru: () => require('./ru.json'),
  'zh-Hans': () => require('./zh-Hans.json'),
  'zh-Hant': () => require('./zh-Hant.json'),
};

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const getTranslator = weakMapMemoize((locale: Locale) => {
  i18n.addResourceBundle(locale, 'translation', STRING_LOADERS[locale]());
  return i18n.getFixedT(locale);
});
