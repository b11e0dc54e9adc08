import { countWords, listScoredChoices } from '../checker/chapter-queries';
import { checkAssets } from '../checker/check-assets';
import { checkBalance, measureBalance } from '../checker/check-balance';
import { checkRepeatedSentences, listRepeatedPhrases } from '../checker/check-prose';
import { checkReleasedIds } from '../checker/check-released-ids';
import { checkShape } from '../checker/check-shape';
import { checkStructure } from '../checker/check-structure';
import { checkTranslation } from '../checker/check-translation';
import {
  formatDiagnostic,
  listTranslationUnits,
  type CompiledChapter,
  type CompiledStory,
  type Diagnostic,
} from '../compiler';
import {
  listMediaPaths,
  readStory,
  readTextFile,
  readTranslation,
  RELEASED_IDS_PATH,
} from './content-files';
import type { Selection } from './selection';

const WORDS_PER_MINUTE = 260;
const SECONDS_PER_TAP = 0.5;
const MAX_LISTED_KEYS = 20;

const formatPercent = (share: number) => `${(Math.floor(share * 1000) / 10).toFixed(1)}%`;

function printTable(rows: (string | number)[][]) {
  const cells = rows.map((row) => row.map(String));
  const getWidth = (column: number) => Math.max(...cells.map((row) => row[column]?.length ?? 0));
  for (const row of cells)
    console.log(
      row
        .map((cell, column) => cell.padEnd(getWidth(column)))
        .join('  ')
        .trimEnd(),
    );
  console.log();
}

function measureChapters(label: string, chapters: CompiledChapter[]) {
  const lines = chapters.flatMap((chapter) => chapter.lines);
  const textLines = lines.filter(({ type }) => type === 'text');
  const wordCount = chapters.reduce((total, chapter) => total + countWords(chapter), 0);
  return [
    label,
    wordCount,
    textLines.length,
    formatPercent(textLines.filter(({ speakerKey }) => speakerKey).length / textLines.length),
    lines.filter(({ type }) => type === 'choice').length,
    listScoredChoices(lines).length,
    Math.round(wordCount / WORDS_PER_MINUTE + (textLines.length * SECONDS_PER_TAP) / 60),
  ];
}

function printFigures(story: CompiledStory, chapters: CompiledChapter[]) {
  printTable([
    ['chapter', 'words', 'lines', 'speech', 'choices', 'scored', 'minutes', 'words by depth'],
    ...chapters.map((chapter) => [
      ...measureChapters(chapter.id, [chapter]),
      chapter.sections
        .filter(({ keyword }) => keyword === 'depth')
        .map(({ start, end }) => countWords(chapter, start, end))
        .join(' / '),
    ]),
    measureChapters('total', chapters),
  ]);
  printTable([
    [
      'route',
      'first ending: random',
      'two in three best',
      'best is 1st / 2nd / 3rd',
      'best is longest',
    ],
    ...measureBalance(story).map((balance) => [
      balance.routeId,
      formatPercent(balance.randomRate),
      formatPercent(balance.attentiveRate),
      balance.bestPositionShares.map(formatPercent).join(' / '),
      formatPercent(balance.bestIsLongestShare),
    ]),
  ]);
  const phrases = listRepeatedPhrases({ ...story, chapters }, 15);
  console.log(
    `Most repeated phrases: ${phrases.map(([phrase, count]) => `${phrase} (${count})`).join(', ')}\n`,
  );
}

function checkEnglish({ chapterIds, namesChapters }: Selection): Diagnostic[] {
  const story = readStory();
  const chapters = story.chapters.filter(({ id }) => chapterIds.includes(id));
  printFigures(story, chapters);
  const errors = [
    ...checkStructure(story),
    ...checkShape(story),
    ...checkBalance(story),
    ...checkRepeatedSentences(story),
    ...checkAssets(story, new Set(listMediaPaths())),
    ...checkReleasedIds(story, JSON.parse(readTextFile(RELEASED_IDS_PATH))),
  ];
  return errors.filter(
    (error) => !namesChapters || chapters.some(({ file }) => file === error.file),
  );
}

function checkTranslations({ chapterIds, locales }: Selection): Diagnostic[] {
  const units = listTranslationUnits(readStory(chapterIds));
  const lineCount = units.reduce((total, { english }) => total + Object.keys(english).length, 0);
  return locales.flatMap((locale) => {
    const reports = units.map((unit) =>
      checkTranslation(locale, unit, readTranslation(locale, unit.name)),
    );
    const currentCount = reports.reduce((total, report) => total + report.currentCount, 0);
    const missingKeys = reports.flatMap((report) => report.missingKeys);
    console.log(
      `${locale}: ${formatPercent(currentCount / lineCount)} translated (${currentCount} of ${lineCount} lines)`,
    );
    if (missingKeys.length > 0) {
      console.log(
        `  ${missingKeys.length} missing, starting with: ${missingKeys.slice(0, MAX_LISTED_KEYS).join(' ')}`,
      );
    }
    for (const warning of reports.flatMap(({ warnings }) => warnings))
      console.log(`  ${formatDiagnostic(warning)}`);
    return reports.flatMap(({ errors }) => errors);
  });
}

/** Checks the English, the named locales, or both when nothing is named. */
export function runCheck(selection: Selection): void {
  const { namesChapters, namesLocales } = selection;
  const errors = [
    ...(namesLocales ? [] : checkEnglish(selection)),
    ...(namesLocales || !namesChapters ? checkTranslations(selection) : []),
  ];
  if (errors.length > 0)
    throw new Error(`${errors.map(formatDiagnostic).join('\n')}\n${errors.length} errors.`);
  console.log('No errors.');
}
