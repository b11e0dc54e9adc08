import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import type { TargetLocale } from '../checker/check-translation';
import { CATALOG_SCHEMAS, compileStory, type Catalog, type CompiledStory } from '../compiler';
import { CHAPTER_IDS, LOCALES, type ChapterId } from '../runtime';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '../../../..');
const CONTENT_DIRECTORY = join(ROOT_DIRECTORY, 'content');
export const ASSETS_DIRECTORY = join(ROOT_DIRECTORY, 'apps/app/assets');
export const RELEASED_IDS_PATH = join(ROOT_DIRECTORY, 'test/fixtures/released/line-ids.json');
export const TARGET_LOCALES = LOCALES.filter((locale) => locale !== 'en');

const MEDIA_DIRECTORIES = [
  'backgrounds',
  'pictures',
  'thumbnails',
  'sprites',
  'portraits',
  'moonlit',
  'music',
  'ambience',
  'sounds',
  'interface',
];

export const getScriptPath = (chapterId: ChapterId) =>
  join(CONTENT_DIRECTORY, 'script', `${chapterId}.story`);
export const getTranslationPath = (locale: TargetLocale, unitName: string) =>
  join(CONTENT_DIRECTORY, 'translations', locale, `${unitName}.txt`);

export function readTextFile(path: string): string {
  const bytes = readFileSync(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${path} is not UTF-8. Save it as UTF-8.`);
  }
}

function readCatalogFile<Name extends keyof Catalog>(name: Name): Catalog[Name] {
  const result = CATALOG_SCHEMAS[name].safeParse(
    parseYaml(readTextFile(join(CONTENT_DIRECTORY, `${name}.yaml`))),
  );
  if (!result.success)
    throw new Error(`content/${name}.yaml is invalid:\n${z.prettifyError(result.error)}`);
  return result.data as Catalog[Name];
}

export function readCatalog(): Catalog {
  return {
    assets: readCatalogFile('assets'),
    speakers: readCatalogFile('speakers'),
    secrets: readCatalogFile('secrets'),
    endings: readCatalogFile('endings'),
  };
}

export function listWrittenChapterIds(): ChapterId[] {
  return CHAPTER_IDS.filter((id) => existsSync(getScriptPath(id)));
}

export function readStory(chapterIds = listWrittenChapterIds()): CompiledStory {
  const sources = Object.fromEntries(chapterIds.map((id) => [id, readTextFile(getScriptPath(id))]));
  return compileStory(sources, readCatalog());
}

/** Returns an empty string for a unit that is not translated. */
export function readTranslation(locale: TargetLocale, unitName: string): string {
  const path = getTranslationPath(locale, unitName);
  return existsSync(path) ? readTextFile(path) : '';
}

/** Lists pictures and sound as `<directory>/<file>`, relative to the assets directory. */
export function listMediaPaths(): string[] {
  return MEDIA_DIRECTORIES.filter((directory) =>
    existsSync(join(ASSETS_DIRECTORY, directory)),
  ).flatMap((directory) =>
    readdirSync(join(ASSETS_DIRECTORY, directory))
      .filter((file) => /\.(webp|m4a)$/.test(file))
      .map((file) => `${directory}/${file}`),
  );
}
