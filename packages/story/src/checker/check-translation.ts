import {
  parseTranslation,
  type Diagnostic,
  type TranslationEntry,
  type TranslationUnit,
} from '../compiler';
import type { Locale } from '../runtime';
import { splitWords } from './chapter-queries';

export type TargetLocale = Exclude<Locale, 'en'>;

interface ScriptRule {
  required: RegExp;
  forbidden: RegExp;
  /** Bounds on translated length over English length, in characters. */
  lengthRatio: [min: number, max: number];
}

const LATIN_RULE: ScriptRule = {
  required: /\p{sc=Latin}/u,
  forbidden: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Cyrillic}]/u,
  lengthRatio: [0.5, 1.9],
};

// Frequent characters that exist in only one of the two Chinese scripts.
const SIMPLIFIED_ONLY =
  '这个们说没时来对还会过为开关门问见听话让头间现样点吗钟岛号应该觉电记经从东两发边';
const TRADITIONAL_ONLY =
  '這個們說沒時來對還會過為開關門問見聽話讓頭間現樣點嗎鐘島號應該覺電記經從東兩發邊';

function createChineseRule(otherScriptCharacters: string): ScriptRule {
  return {
    required: /\p{sc=Han}/u,
    forbidden: new RegExp(
      `[\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Hangul}\\p{sc=Cyrillic}${otherScriptCharacters}]`,
      'u',
    ),
    lengthRatio: [0.13, 0.75],
  };
}

const RULES: Record<TargetLocale, ScriptRule> = {
  fr: LATIN_RULE,
  de: LATIN_RULE,
  it: LATIN_RULE,
  es: LATIN_RULE,
  ru: {
    required: /\p{sc=Cyrillic}/u,
    forbidden: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u,
    lengthRatio: [0.4, 1.9],
  },
  ja: {
    required: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u,
    forbidden: /[\p{sc=Hangul}\p{sc=Cyrillic}这们说吗让們]/u,
    lengthRatio: [0.18, 1],
  },
  ko: {
    required: /\p{sc=Hangul}/u,
    forbidden: /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Cyrillic}]/u,
    lengthRatio: [0.22, 1.1],
  },
  'zh-Hans': createChineseRule(TRADITIONAL_ONLY),
  'zh-Hant': createChineseRule(SIMPLIFIED_ONLY),
};

const STATUS_MESSAGES = {
  stale: 'is stale: its English changed. Update it, remove its @hash and run story:stamp.',
  unstamped: 'has no hash. Run story:stamp.',
  orphaned: 'is orphaned: no English line has this id. Remove it.',
  invalid: 'is malformed or repeats an id. Write "<id> <text>", once for each id.',
};

/** Shorter English lines vary too much in translation to be judged by length or script. */
const MIN_JUDGED_LENGTH = 40;
/** Names, numbers and noises are the same in every language, so only lower-case words count. */
const MIN_ENGLISH_WORDS = 3;
const SHIFT_WINDOW = 8;

interface Pair extends TranslationEntry {
  english: string;
}

function containsEnglishSentence({ english, text }: Pair): boolean {
  return english.split(/(?<=[.!?]) /).some((sentence) => {
    const words = new Set(splitWords(sentence).filter((word) => /^[a-z’]+$/.test(word)));
    return words.size >= MIN_ENGLISH_WORDS && text.includes(sentence);
  });
}

function findTextFault(
  pair: Pair,
  { required, forbidden, lengthRatio: [minRatio, maxRatio] }: ScriptRule,
): string | null {
  const { english, text } = pair;
  if (containsEnglishSentence(pair)) return 'has a sentence left in English.';
  const [foreignCharacter] = forbidden.exec(text) ?? [];
  if (foreignCharacter) return `has "${foreignCharacter}", from the wrong script.`;
  if (english.length < MIN_JUDGED_LENGTH) return null;
  if (!required.test(text)) return 'is in the wrong script.';
  if (text.length < english.length * minRatio) return 'is far shorter than its English.';
  return text.length > english.length * maxRatio ? 'is far longer than its English.' : null;
}

/** Finds runs of lines whose lengths fit the neighbouring English lines far better than their own. */
function findShiftedPairs(pairs: Pair[]): Pair[] {
  const sumLengths = (texts: string[]) => texts.reduce((total, text) => total + text.length, 0);
  const ratio =
    sumLengths(pairs.map(({ text }) => text)) / sumLengths(pairs.map(({ english }) => english));
  const measureMisfit = (start: number, offset: number) =>
    pairs.slice(start, start + SHIFT_WINDOW).reduce((total, { text }, position) => {
      const englishLength = pairs[start + position + offset]?.english.length ?? 1;
      return total + Math.abs(Math.log(text.length / (englishLength * ratio))) / SHIFT_WINDOW;
    }, 0);
  const isShifted = (start: number) => {
    if (start < 0 || start + SHIFT_WINDOW > pairs.length) return false;
    const misfit = measureMisfit(start, 0);
    return (
      misfit > 0.45 && [-2, -1, 1, 2].some((offset) => measureMisfit(start, offset) < misfit * 0.4)
    );
  };
  return pairs.filter((_, start) => isShifted(start) && !isShifted(start - 1));
}

export interface TranslationReport {
  currentCount: number;
  missingKeys: string[];
  /** Lines that show English instead. Listed, but not fatal: English edits must be able to land. */
  warnings: Diagnostic[];
  errors: Diagnostic[];
}

export function checkTranslation(
  locale: TargetLocale,
  unit: TranslationUnit,
  source: string,
): TranslationReport {
  const file = `content/translations/${locale}/${unit.name}.txt`;
  const toDiagnostic = ({ lineNumber, key }: TranslationEntry, message: string) => ({
    file,
    lineNumber,
    message: `${key} ${message}`,
  });
  const entries = parseTranslation(source, unit);
  const listByStatus = (status: keyof typeof STATUS_MESSAGES) =>
    entries
      .filter((entry) => entry.status === status)
      .map((entry) => toDiagnostic(entry, STATUS_MESSAGES[status]));
  const pairs = entries
    .filter(({ status }) => status === 'current')
    .map((entry) => ({ ...entry, english: unit.english[entry.key] ?? '' }));
  const presentKeys = new Set(entries.map(({ key }) => key));

  return {
    currentCount: pairs.length,
    missingKeys: Object.keys(unit.english).filter((key) => !presentKeys.has(key)),
    warnings: [...listByStatus('stale'), ...listByStatus('orphaned')],
    errors: [
      ...listByStatus('invalid'),
      ...listByStatus('unstamped').slice(0, 1),
      ...pairs.flatMap((pair) => {
        const fault = findTextFault(pair, RULES[locale]);
        return fault ? [toDiagnostic(pair, fault)] : [];
      }),
      ...findShiftedPairs(pairs).map((pair) =>
        toDiagnostic(pair, 'and the lines after it look shifted against their ids.'),
      ),
    ],
  };
}
