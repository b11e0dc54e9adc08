import type { Locale } from '@tidelock/story/runtime';

export const PRODUCT_NAME = 'Tidelock';
export const PROTAGONIST_SYNC_RATE = 97.3;
export const TITLE_TRACK = 'tidelock';
export const CREDITS_TRACK = 'fifteenth-night';

/** The first and last day (`MM-DD`) of each chapter number. They are the same on every route. */
export const CHAPTER_DAYS = [
  ['07-01', '07-01'],
  ['07-02', '07-07'],
  ['07-08', '07-17'],
  ['07-18', '07-24'],
  ['07-25', '08-01'],
  ['08-02', '08-08'],
  ['08-09', '08-16'],
  ['08-17', '08-23'],
  ['08-24', '08-30'],
  ['08-31', '08-31'],
] as const;

/** Stands for a route wherever its chapters must stay hidden. */
export const ROUTE_BACKGROUNDS = {
  A: 'wall-walk-noon',
  B: 'sounder-hall-lit',
  C: 'low-quarter-dusk',
};

export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  ja: '日本語',
  ko: '한국어',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  es: 'Español',
  ru: 'Русский',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};
