import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ASSETS_DIRECTORY, readStory } from '@tidelock/story/content';
import { LOCALES } from '@tidelock/story/runtime';
import { openSync } from 'fontkit';
import { expect, it } from 'vitest';
import { LANGUAGE_NAMES } from '../../apps/app/constants/product';
import { getFontFamilies, getLanguageNameFamily } from '../../apps/app/constants/typography';
import { collectLocaleText } from './characters';

const story = readStory();
const openFont = (fileName) => openSync(join(ASSETS_DIRECTORY, 'fonts', fileName));

function listMissingCharacters(family, text) {
  const font = openFont(`${family}.ttf`);
  return [...new Set(text)]
    .filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)))
    .map((character) => `${family} lacks ${character} (${character.codePointAt(0).toString(16)})`);
}

it.each(LOCALES)('has every character of %s in its fonts', (locale) => {
  const { allText, menuText } = collectLocaleText(story, locale);
  const { body, italic, serif, serifItalic, strong, heading } = getFontFamilies(locale);
  expect([
    ...[...new Set([body, italic, serif, serifItalic])].flatMap((family) =>
      listMissingCharacters(family, allText),
    ),
    ...[strong, heading].flatMap((family) => listMissingCharacters(family, menuText)),
    ...listMissingCharacters(getLanguageNameFamily(locale), LANGUAGE_NAMES[locale]),
  ]).toEqual([]);
});

it('gives each font its own PostScript name, by which iOS registers it', () => {
  const names = readdirSync(join(ASSETS_DIRECTORY, 'fonts')).map(
    (fileName) => openFont(fileName).postscriptName,
  );
  expect(names).toEqual([...new Set(names)]);
});
