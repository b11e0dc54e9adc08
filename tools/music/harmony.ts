/** Static checks of a score: instrument ranges, and dissonances that its chord symbols do not name. */
import { findChord, isChordTone } from './chords.ts';
import { type Note, parsePitch } from './notation.ts';
import { buildTimeline, type Part, type Score, type TimedSection } from './score.ts';

/** Dissonances shorter than this are not reported. */
const MIN_CLASH_SEC = 0.55;
const CLASH_SEMITONES = [1, 13];
const PITCH_CLASS_NAMES = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];

interface Tone {
  partName: string;
  part: Part;
  key: number;
  at: number;
  end: number;
  isPassing: boolean;
}

/** A dotted quarter or shorter that is approached and left by step. */
export function isPassingNote(line: Note[], note: Note): boolean {
  const index = line.indexOf(note);
  const isStep = (other?: Note) =>
    other !== undefined && Math.abs(other.keys[0] - note.keys[0]) <= 2;
  return note.length <= 3 && isStep(line[index - 1]) && isStep(line[index + 1]);
}

function listTones(score: Score, section: TimedSection): Tone[] {
  return section.lines.flatMap(({ partName, notes }) =>
    notes.flatMap((note) => {
      const { at, length, keys, isStaccato } = note;
      const isPassing = isPassingNote(notes, note);
      const end = at + (isStaccato ? length / 2 : length);
      return keys.map((key) => ({
        partName,
        part: score.parts[partName],
        key,
        at,
        end,
        isPassing,
      }));
    }),
  );
}

const formatTone = ({ partName, key }: Tone) =>
  `${partName} ${PITCH_CLASS_NAMES[key % 12]}${Math.floor(key / 12) - 1}`;

const formatFault = (section: TimedSection, at: number, description: string) =>
  `${section.name}, bar ${Math.floor(at / section.eighthsPerBar) + 1}: ${description}`;

const isSustained = (section: TimedSection, at: number, end: number) =>
  section.getSeconds(end) - section.getSeconds(at) >= MIN_CLASH_SEC;

function findRangeFaults(section: TimedSection, tones: Tone[]): string[] {
  return tones
    .filter(({ key, part }) => key < parsePitch(part.range[0]) || key > parsePitch(part.range[1]))
    .map((tone) => formatFault(section, tone.at, `${formatTone(tone)} is out of range`));
}

/** Sustained non-chord tones a semitone above a chord tone that do not move on by step. */
function findUnresolvedTones(section: TimedSection, tones: Tone[]): string[] {
  return tones.flatMap((tone) => {
    const chord = findChord(section.chords, (tone.at + tone.end) / 2);
    const nextTone = tones.find((other) => other.partName === tone.partName && other.at > tone.at);
    const isAvoidNote = !isChordTone(chord, tone.key) && isChordTone(chord, tone.key - 1);
    const isResolved = nextTone !== undefined && Math.abs(nextTone.key - tone.key) <= 2;
    if (!isAvoidNote || isResolved || !isSustained(section, tone.at, tone.end)) return [];
    return formatFault(section, tone.at, `${formatTone(tone)} is unresolved over ${chord.name}`);
  });
}

/** Sustained minor seconds and minor ninths between parts. */
function findClashes(section: TimedSection, tones: Tone[]): string[] {
  return tones.flatMap((upper) =>
    tones.flatMap((lower) => {
      const at = Math.max(upper.at, lower.at);
      const isClash =
        upper.partName !== lower.partName &&
        CLASH_SEMITONES.includes(upper.key - lower.key) &&
        isSustained(section, at, Math.min(upper.end, lower.end));
      if (!isClash) return [];
      return formatFault(section, at, `${formatTone(upper)} clashes with ${formatTone(lower)}`);
    }),
  );
}

export function findScoreFaults(score: Score): string[] {
  return buildTimeline(score).sections.flatMap((section) => {
    const tones = listTones(score, section);
    const harmonicTones = tones.filter(({ part, isPassing }) => !part.isUnpitched && !isPassing);
    return [
      ...findRangeFaults(section, tones),
      ...findUnresolvedTones(section, harmonicTones),
      ...findClashes(section, harmonicTones),
    ];
  });
}
