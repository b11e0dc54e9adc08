import type { TargetLocale } from '../checker/check-translation';
import { describeUnknownName } from '../compiler';
import type { ChapterId } from '../runtime';
import { listWrittenChapterIds, TARGET_LOCALES } from './content-files';

/** The chapters and locales named on the command line. Naming none of a kind selects all. */
export interface Selection {
  chapterIds: ChapterId[];
  locales: TargetLocale[];
  namesChapters: boolean;
  namesLocales: boolean;
}

export function parseSelection(names: string[]): Selection {
  const writtenIds = listWrittenChapterIds();
  const knownNames: string[] = [...writtenIds, ...TARGET_LOCALES];
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName)
    throw new Error(describeUnknownName('chapter or locale', unknownName, knownNames));

  const chapterIds = writtenIds.filter((id) => names.includes(id));
  const locales = TARGET_LOCALES.filter((locale) => names.includes(locale));
  return {
    chapterIds: chapterIds.length > 0 ? chapterIds : writtenIds,
    locales: locales.length > 0 ? locales : TARGET_LOCALES,
    namesChapters: chapterIds.length > 0,
    namesLocales: locales.length > 0,
  };
}
