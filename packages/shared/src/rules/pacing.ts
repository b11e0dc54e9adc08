import type { Locale } from '@tidelock/story/runtime';

const AUTO_MS_PER_CHARACTER = 30;
const AUTO_PICTURE_MS = 2000;
/** Options ignore input for this long, so that a tap meant for the line before picks nothing. */
export const CHOICE_GUARD_MS = 250;

/** By `textSpeed`, from 1. The top speed shows the line at once. */
const TYPING_MS_PER_CHARACTER = [50, 30, 18, 9, 0];
/** Denser scripts type more slowly, so that a line takes about as long as its English. */
const TYPING_FACTOR_BY_LOCALE: Partial<Record<Locale, number>> = {
  ja: 2,
  ko: 1.7,
  'zh-Hans': 2.6,
  'zh-Hant': 2.6,
};

const SKIP_RAMP_MS = 800;
const SKIP_LINES_PER_SECOND = { start: 20, top: 360 };

export function getAutoDelayMs(text: string, autoDelayMs: number): number {
  return text === ''
    ? Math.max(autoDelayMs, AUTO_PICTURE_MS)
    : autoDelayMs + AUTO_MS_PER_CHARACTER * [...text].length;
}

export function getTypingMsPerCharacter(textSpeed: number, locale: Locale): number {
  return (TYPING_MS_PER_CHARACTER[textSpeed - 1] ?? 0) * (TYPING_FACTOR_BY_LOCALE[locale] ?? 1);
}

/** Skip starts slowly enough to stop after a few lines, then accelerates. */
export function getSkipLinesPerSecond(elapsedMs: number): number {
  const { start, top } = SKIP_LINES_PER_SECOND;
  return start + (top - start) * Math.min(1, elapsedMs / SKIP_RAMP_MS) ** 3;
}
