import { join } from 'node:path';
import {
  compileTranslation,
  listMenuTextKeys,
  listTranslationUnits,
  type CompiledStory,
} from '@tidelock/story/compiler';
import { ASSETS_DIRECTORY, readTextFile, readTranslation } from '@tidelock/story/content';
import type { Locale, TextTable } from '@tidelock/story/runtime';

/** Every month, before and after noon, as the device may format it. */
function listDateSamples(locale: Locale): string[] {
  return Array.from({ length: 24 }, (_, index) =>
    new Date(2000, index % 12, 1, index).toLocaleString(locale, {
      dateStyle: 'long',
      timeStyle: 'short',
      hour12: true,
    }),
  );
}

/** Returns all the text of `locale`, and the part of it that menus can draw in a bold face. */
export function collectLocaleText(
  story: CompiledStory,
  locale: Locale,
): { allText: string; menuText: string } {
  const table: TextTable = Object.assign(
    {},
    ...listTranslationUnits(story).map((unit) =>
      locale === 'en' ? unit.english : compileTranslation(readTranslation(locale, unit.name), unit),
    ),
  );
  const interfaceText = JSON.stringify(
    JSON.parse(readTextFile(join(ASSETS_DIRECTORY, `../locales/${locale}.json`))),
  );
  const writtenText = [
    interfaceText,
    ...listDateSamples(locale),
    ...listMenuTextKeys(story).map((key) => table[key] ?? ''),
  ].join('');
  // Overlines are drawn in capitals.
  const menuText = writtenText + writtenText.toUpperCase();
  return { allText: menuText + Object.values(table).join(''), menuText };
}
