import type { Locale } from '@tidelock/story/runtime';

const LATIN_FAMILIES = {
  body: 'inter-regular',
  strong: 'inter-semibold',
  italic: 'inter-italic',
  heading: 'fraunces-semibold',
  serif: 'fraunces-regular',
  serifItalic: 'fraunces-italic',
  mono: 'mono-regular',
  monoLight: 'mono-light',
};
export type FontFace = keyof typeof LATIN_FAMILIES;

function createCjkFamilies(prefix: string): Record<FontFace, string> {
  const [regular, bold] = [`${prefix}-regular`, `${prefix}-bold`];
  return {
    ...LATIN_FAMILIES,
    body: regular,
    italic: regular,
    serif: regular,
    serifItalic: regular,
    strong: bold,
    heading: bold,
  };
}

const CJK_FONT_PREFIXES: Partial<Record<Locale, string>> = {
  ja: 'jp',
  ko: 'kr',
  'zh-Hans': 'sc',
  'zh-Hant': 'tc',
};

/** Each family is a file in assets/fonts. */
export function getFontFamilies(locale: Locale): Record<FontFace, string> {
  const prefix = CJK_FONT_PREFIXES[locale];
  if (prefix) return createCjkFamilies(prefix);
  // Fraunces has no Cyrillic.
  return locale === 'ru'
    ? {
        ...LATIN_FAMILIES,
        heading: 'cyrillic-semibold',
        serif: 'cyrillic-regular',
        serifItalic: 'cyrillic-italic',
      }
    : LATIN_FAMILIES;
}

/** A family that can draw the language's own name before that language's fonts are loaded. */
export function getLanguageNameFamily(locale: Locale): string {
  const prefix = CJK_FONT_PREFIXES[locale];
  return prefix ? `${prefix}-name` : LATIN_FAMILIES.body;
}

export const TEXT_VARIANTS = {
  display: { face: 'heading', size: 40, leading: 1.2 },
  title: { face: 'heading', size: 32, leading: 1.2 },
  heading: { face: 'heading', size: 24, leading: 1.25 },
  subheading: { face: 'heading', size: 18, leading: 1.3 },
  name: { face: 'heading', size: 15, leading: 1.25 },
  list: { face: 'serif', size: 16, leading: 1.35 },
  aside: { face: 'serifItalic', size: 17, leading: 1.4 },
  body: { face: 'body', size: 15, leading: 1.5 },
  label: { face: 'strong', size: 15, leading: 1.3 },
  caption: { face: 'body', size: 13, leading: 1.4 },
  small: { face: 'body', size: 11, leading: 1.35 },
  overline: { face: 'strong', size: 11, leading: 1.45 },
  figure: { face: 'mono', size: 13, leading: 1.35 },
} satisfies Record<string, { face: FontFace; size: number; leading: number }>;

/** By text size setting. `large` is for the far side, and for reading on a tablet. */
export const READING_SIZES = {
  regular: { S: 15, M: 18, L: 21 },
  large: { S: 18, M: 21, L: 24 },
};
