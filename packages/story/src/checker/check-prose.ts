import type { CompiledStory, Diagnostic } from '../compiler';
import { createDiagnostic, splitWords } from './chapter-queries';

const MIN_SENTENCE_WORDS = 8;
const PHRASE_WORDS = 4;

function listSentences({ chapters }: CompiledStory) {
  return chapters.flatMap((chapter) =>
    chapter.lines.flatMap((line, index) => {
      if (line.type !== 'text' || chapter.quotedSerials.includes(line.serial ?? 0)) return [];
      const sentences = (chapter.text[line.textKey] ?? '').split(/(?<=[.!?…]”?) /);
      return sentences.map((sentence) => ({
        chapter,
        index,
        words: splitWords(sentence.toLowerCase()),
      }));
    }),
  );
}

export function checkRepeatedSentences(story: CompiledStory): Diagnostic[] {
  const firstLocations = new Map<string, string>();
  return listSentences(story).flatMap(({ chapter, index, words }) => {
    if (words.length < MIN_SENTENCE_WORDS) return [];
    const sentence = words.join(' ');
    const firstLocation = firstLocations.get(sentence);
    if (firstLocation) {
      return [
        createDiagnostic(
          chapter,
          index,
          `"${sentence}" repeats ${firstLocation}. Reword it, or mark it with @quote.`,
        ),
      ];
    }
    firstLocations.set(sentence, `${chapter.file}:${chapter.lineNumbers[index]}`);
    return [];
  });
}

export function listRepeatedPhrases(
  story: CompiledStory,
  limit: number,
): [phrase: string, count: number][] {
  const counts = new Map<string, number>();
  for (const { words } of listSentences(story)) {
    for (let start = 0; start + PHRASE_WORDS <= words.length; start += 1) {
      const phrase = words.slice(start, start + PHRASE_WORDS).join(' ');
      counts.set(phrase, (counts.get(phrase) ?? 0) + 1);
    }
  }
  return [...counts]
    .filter(([, count]) => count > 1)
    .sort((a, b) => b[1] - a[1])
    .slice(0, limit);
}
