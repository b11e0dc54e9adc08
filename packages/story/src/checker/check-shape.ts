import type { CompiledChapter, CompiledStory, Diagnostic } from '../compiler';
import { CHAPTER_IDS, getChapterNumber, NIGHT_SECRET_ID } from '../runtime';
import {
  countWords,
  createDiagnostic,
  isUnconditional,
  listScoredChoices,
} from './chapter-queries';

const MIN_STORY_WORDS = 196_000;
const MIN_CHAPTER_WORDS = 6500;
const MIN_WORDS_BY_SECTION: Record<string, number> = { depth: 250, ending: 1200 };
const PASSAGE_LINES = { min: 8, max: 20 };

function checkSections(chapter: CompiledChapter): Diagnostic[] {
  return chapter.sections.flatMap(({ keyword, name, start, end }) => {
    const wordCount = countWords(chapter, start, end);
    const minWords = MIN_WORDS_BY_SECTION[keyword] ?? 0;
    if (wordCount < minWords) {
      return [
        createDiagnostic(
          chapter,
          start,
          `@${keyword} ${name} has ${wordCount} words. It needs ${minWords}.`,
        ),
      ];
    }
    const lineCount = chapter.lines.slice(start, end).filter(({ type }) => type === 'text').length;
    const isPassage = keyword === 'farside' && !name.startsWith(`${NIGHT_SECRET_ID} `);
    if (isPassage && (lineCount < PASSAGE_LINES.min || lineCount > PASSAGE_LINES.max)) {
      const message = `@farside ${name} has ${lineCount} lines. It needs ${PASSAGE_LINES.min} to ${PASSAGE_LINES.max}.`;
      return [createDiagnostic(chapter, start, message)];
    }
    return [];
  });
}

function checkScoredChoices(chapter: CompiledChapter): Diagnostic[] {
  const choices = listScoredChoices(chapter.lines);
  const diagnostics = choices
    .filter(({ index, options }) => {
      const scores = options.map(({ score }) => score).sort((a, b) => a - b);
      return scores.join() !== '-2,0,5' || !isUnconditional(chapter, index);
    })
    .map(({ index }) =>
      createDiagnostic(
        chapter,
        index,
        'A scored choice stands outside every branch and offers +5, 0 and -2.',
      ),
    );
  const expectedCount = chapter.id === 'prologue' ? 9 : 5;
  if (choices.length !== expectedCount) {
    diagnostics.push(
      createDiagnostic(
        chapter,
        null,
        `The chapter has ${choices.length} scored choices. It needs ${expectedCount}.`,
      ),
    );
  }
  return diagnostics;
}

function checkChapterShape(chapter: CompiledChapter): Diagnostic[] {
  const messages = [];
  const wordCount = countWords(chapter);
  if (wordCount < MIN_CHAPTER_WORDS) {
    messages.push(
      `The chapter has ${wordCount} words. It needs ${MIN_CHAPTER_WORDS}: add a scene.`,
    );
  }
  const needsSynchro = getChapterNumber(chapter.id) % 2 === 1;
  if (needsSynchro !== chapter.lines.some(({ type }) => type === 'synchro')) {
    messages.push('Chapters 1, 3, 5, 7 and 9 have a @synchro scene, and no other chapter does.');
  }
  return [
    ...messages.map((message) => createDiagnostic(chapter, null, message)),
    ...checkSections(chapter),
    ...checkScoredChoices(chapter),
  ];
}

/** Checks the lengths and counts that the bible sets. */
export function checkShape({ chapters }: CompiledStory): Diagnostic[] {
  const diagnostics = chapters.flatMap(checkChapterShape);
  const wordCount = chapters.reduce((total, chapter) => total + countWords(chapter), 0);
  if (chapters.length < CHAPTER_IDS.length || wordCount < MIN_STORY_WORDS) {
    diagnostics.push({
      file: 'content/script',
      message: `The story has ${chapters.length} chapters and ${wordCount} words. It needs ${CHAPTER_IDS.length} and ${MIN_STORY_WORDS}.`,
    });
  }
  return diagnostics;
}
