import { CHAPTER_IDS, type ChapterId } from '../runtime';
import { extractCatalogText, type Catalog } from './catalog';
import { compileChapter } from './compile-chapter';
import type { CompiledChapter } from './emitter';
import type { TranslationUnit } from './translations';

export interface CompiledStory {
  catalog: Catalog;
  /** The chapters that exist, in reading order. */
  chapters: CompiledChapter[];
}

export function compileStory(
  sources: Partial<Record<ChapterId, string>>,
  catalog: Catalog,
): CompiledStory {
  const chapters = CHAPTER_IDS.flatMap((id) => {
    const source = sources[id];
    return source === undefined ? [] : [compileChapter(id, source, catalog)];
  });
  return { catalog, chapters };
}

export function listTranslationUnits({ catalog, chapters }: CompiledStory): TranslationUnit[] {
  return [
    { name: 'catalog', keyPrefix: '', english: extractCatalogText(catalog) },
    ...chapters.map(({ id, text }) => ({ name: id, keyPrefix: `${id}.`, english: text })),
  ];
}
