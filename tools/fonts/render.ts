// Usage: npm run fonts -w tools
// Cuts each font down to the characters that the app can draw in it.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ASSETS_DIRECTORY, readStory } from '@tidelock/story/content';
import { LOCALES } from '@tidelock/story/runtime';
import subsetFont from 'subset-font';
import { LANGUAGE_NAMES } from '../../apps/app/constants/product';
import { getFontFamilies, getLanguageNameFamily } from '../../apps/app/constants/typography';
import { collectLocaleText } from './characters';

/** By a family's prefix: its package and its file name. */
const SOURCES: Record<string, [packageName: string, filePrefix: string]> = {
  inter: ['inter', 'Inter'],
  fraunces: ['fraunces', 'Fraunces'],
  cyrillic: ['lora', 'Lora'],
  mono: ['jetbrains-mono', 'JetBrainsMono'],
  jp: ['noto-sans-jp', 'NotoSansJP'],
  kr: ['noto-sans-kr', 'NotoSansKR'],
  sc: ['noto-sans-sc', 'NotoSansSC'],
  tc: ['noto-sans-tc', 'NotoSansTC'],
};
const STYLES: Record<string, string> = {
  light: '300Light',
  regular: '400Regular',

  // iOS registers fonts by PostScript name, so no two subsets may come from one file.
  name: '500Medium',
  italic: '400Regular_Italic',
  semibold: '600SemiBold',
  bold: '700Bold',
};

const listCodePoints = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
const BASE_TEXT = `${listCodePoints(0x20, 0x7e)}\u00a0\u202f·–…©`;
/** Figures include store prices, in any currency. */
const FIGURE_TEXT = listCodePoints(0xa0, 0x17f) + listCodePoints(0x20a0, 0x20bf);

const story = readStory();
const textByFamily = new Map<string, string>();
const addText = (family: string, text: string) =>
  textByFamily.set(family, (textByFamily.get(family) ?? '') + text);

for (const locale of LOCALES) {
  const { allText, menuText } = collectLocaleText(story, locale);
  const { mono, monoLight, strong, heading, ...readingFamilies } = getFontFamilies(locale);
  for (const family of [mono, monoLight]) addText(family, BASE_TEXT + FIGURE_TEXT);
  for (const family of [strong, heading]) addText(family, BASE_TEXT + menuText);
  for (const family of Object.values(readingFamilies)) addText(family, BASE_TEXT + allText);
  addText(getLanguageNameFamily(locale), LANGUAGE_NAMES[locale]);
}

const { resolve } = createRequire(import.meta.url);
const outputDirectory = join(ASSETS_DIRECTORY, 'fonts');
mkdirSync(outputDirectory, { recursive: true });
for (const [family, text] of textByFamily) {
  const [prefix, styleName] = family.split('-');
  const [packageName, filePrefix] = SOURCES[prefix];
  const style = STYLES[styleName];
  const source = readFileSync(
    resolve(`@expo-google-fonts/${packageName}/${style}/${filePrefix}_${style}.ttf`),
  );
  const subset = await subsetFont(source, [...new Set(text)].join(''), {
    targetFormat: 'truetype',
  });
  writeFileSync(join(outputDirectory, `${family}.ttf`), subset);
  console.log(`${family}: ${Math.round(subset.length / 1024)} KB`);
}
