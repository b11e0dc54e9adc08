import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Locale } from '@tidelock/story/runtime';
import { CHAPTER_DAYS } from '../constants/product';

const DATE_STYLES = {
  long: { day: 'numeric', month: 'long' },
  short: { day: 'numeric', month: 'short' },
  timestamp: { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** The English text is British. */
const getLanguageTag = (locale: Locale) => (locale === 'en' ? 'en-GB' : locale);

// Constructing a formatter is slow on Hermes.
const getDateFormat = weakMapMemoize(
  (locale: Locale, style: keyof typeof DATE_STYLES) =>
    new Intl.DateTimeFormat(getLanguageTag(locale), DATE_STYLES[style]),
);

export function formatStoryDate(
  monthAndDay: string,
  locale: Locale,
  style: 'long' | 'short' = 'long',
): string {
  return getDateFormat(locale, style).format(new Date(`2000-${monthAndDay}T12:00:00`));
}

/** Returns one date for a one-day chapter, otherwise its first and last. */
export function formatChapterDays(chapterNumber: number, locale: Locale): string[] {
  return [...new Set(CHAPTER_DAYS[chapterNumber])].map((day) =>
    formatStoryDate(day, locale, 'short'),
  );
}

export function formatTimestamp(timestamp: string, locale: Locale): string {
  return getDateFormat(locale, 'timestamp').format(new Date(timestamp));
}

export function formatSyncRate(percent: number, locale: Locale): string {
  return (percent / 100).toLocaleString(getLanguageTag(locale), {
    style: 'percent',
    minimumFractionDigits: 1,
  });
}

export const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Rounds up, so that a countdown starts at 20:00:00 and shows zero only when it is over. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => padTwoDigits(Math.floor(part)))
    .join(':');
}

export function formatTrackTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${padTwoDigits(Math.floor(seconds % 60))}`;
}
