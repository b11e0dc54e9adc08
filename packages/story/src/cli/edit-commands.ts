import { existsSync, writeFileSync } from 'node:fs';
import { checkReleasedIds, listReleasedIds } from '../checker/check-released-ids';
import {
  assignLineIds,
  formatDiagnostic,
  listTranslationUnits,
  stampTranslation,
} from '../compiler';
import {
  getScriptPath,
  getTranslationPath,
  readStory,
  readTextFile,
  RELEASED_IDS_PATH,
} from './content-files';
import type { Selection } from './selection';

function rewriteFile(path: string, transform: (source: string) => string) {
  const source = readTextFile(path);
  const result = transform(source);
  if (result === source) return;
  writeFileSync(path, result);
  console.log(`Updated ${path}`);
}

export function runAssignIds({ chapterIds }: Selection): void {
  for (const chapterId of chapterIds) rewriteFile(getScriptPath(chapterId), assignLineIds);
}

export function runStamp({ chapterIds, locales }: Selection): void {
  for (const unit of listTranslationUnits(readStory(chapterIds))) {
    const paths = locales.map((locale) => getTranslationPath(locale, unit.name)).filter(existsSync);
    for (const path of paths) rewriteFile(path, (source) => stampTranslation(source, unit));
  }
}

export function runRelease(): void {
  const story = readStory();
  rewriteFile(RELEASED_IDS_PATH, (source) => {
    const errors = checkReleasedIds(story, JSON.parse(source));
    if (errors.length > 0) throw new Error(errors.map(formatDiagnostic).join('\n'));
    const rows = Object.entries(listReleasedIds(story)).map(
      ([id, ids]) => `  "${id}": ${JSON.stringify(ids)}`,
    );
    return `{\n${rows.join(',\n')}\n}\n`;
  });
}
