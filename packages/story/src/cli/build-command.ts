import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  buildStoryIndex,
  compileTranslation,
  formatDiagnostic,
  listMenuTextKeys,
  listTranslationUnits,
  type CompiledStory,
} from '../compiler';
import { LOCALES, type Locale, type TextTable } from '../runtime';
import {
  ASSETS_DIRECTORY,
  listMediaPaths,
  readStory,
  readTextFile,
  readTranslation,
} from './content-files';

function writeOutput(name: string, content: string) {
  const path = join(ASSETS_DIRECTORY, 'story', name);
  // Rewriting an unchanged file would make the bundler reload it.
  if (existsSync(path) && readTextFile(path) === content) return;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

function buildLocaleFiles(
  story: CompiledStory,
  locale: Locale,
): [name: string, table: TextTable][] {
  const tables = listTranslationUnits(story).map((unit): [string, TextTable] => [
    unit.name,
    locale === 'en' ? unit.english : compileTranslation(readTranslation(locale, unit.name), unit),
  ]);
  const allText: TextTable = Object.assign({}, ...tables.map(([, table]) => table));
  const menuText = Object.fromEntries(
    listMenuTextKeys(story).flatMap((key) => (allText[key] ? [[key, allText[key]]] : [])),
  );
  return [...tables.filter(([name]) => name !== 'catalog'), ['menu', menuText]];
}

/** The bundler only finds assets that are named in a literal `require`. */
function formatRegistry(name: string, entries: [key: string, path: string][]): string {
  const properties = entries.map(([key, path]) => `  '${key}': () => require('${path}'),\n`);
  return `export const ${name}: Record<string, () => number> = {\n${properties.join('')}};\n`;
}

export function runBuild(): void {
  const story = readStory();
  const errors = story.chapters.flatMap(({ diagnostics }) => diagnostics);
  if (errors.length > 0) throw new Error(errors.map(formatDiagnostic).join('\n'));

  const files = new Map<string, unknown>([
    ...story.chapters.map(({ id, lines }) => [`script/${id}`, lines] as const),
    ...LOCALES.flatMap((locale) =>
      buildLocaleFiles(story, locale).map(([name, table]) => [`${locale}/${name}`, table] as const),
    ),
  ]);
  for (const [name, value] of files) writeOutput(`${name}.txt`, JSON.stringify(value));
  writeOutput('index.json', JSON.stringify(buildStoryIndex(story)));
  writeOutput(
    'story-files.ts',
    formatRegistry(
      'STORY_FILES',
      [...files.keys()].map((name) => [name, `./${name}.txt`]),
    ),
  );
  writeOutput(
    'media-files.ts',
    formatRegistry(
      'MEDIA_FILES',
      listMediaPaths().map((path) => [path.replace(/\.\w+$/, ''), `../${path}`]),
    ),
  );
  console.log(`Built ${story.chapters.length} chapters in ${LOCALES.length} languages.`);
}
