import { parsePitch, splitBars } from './notation.ts';

export interface Chord {
  name: string;
  /** Eighths from the start of the text. */
  at: number;
  pitchClasses: number[];
}

const SEMITONES_BY_QUALITY: Record<string, number[]> = {
  '': [0, 4, 7],
  '5': [0, 7],
  '6': [0, 4, 7, 9],
  '69': [0, 4, 7, 9, 2],
  '7': [0, 4, 7, 10],
  '9': [0, 4, 7, 10, 2],
  '13': [0, 4, 7, 10, 2, 9],
  '7b9': [0, 4, 7, 10, 1],
  '7sus4': [0, 5, 7, 10],
  '9sus4': [0, 5, 7, 10, 2],
  add9: [0, 4, 7, 2],
  aug: [0, 4, 8],
  dim: [0, 3, 6],
  dim7: [0, 3, 6, 9],
  m: [0, 3, 7],
  m6: [0, 3, 7, 9],
  m7: [0, 3, 7, 10],
  m7b5: [0, 3, 6, 10],
  m9: [0, 3, 7, 10, 2],
  m11: [0, 3, 7, 10, 2, 5],
  madd9: [0, 3, 7, 2],
  mmaj7: [0, 3, 7, 11],
  maj7: [0, 4, 7, 11],
  'maj7#11': [0, 4, 7, 11, 6],
  maj9: [0, 4, 7, 11, 2],
  sus2: [0, 2, 7],
  sus4: [0, 5, 7],
};

function parsePitchClasses(name: string): number[] {
  const match = /^([A-G][#b]?)([^/]*)(?:\/([A-G][#b]?))?$/.exec(name);
  if (!match || !(match[2] in SEMITONES_BY_QUALITY)) throw new Error(`"${name}" is not a chord`);
  const [, root, quality, bass = root] = match;
  const keys = SEMITONES_BY_QUALITY[quality].map((interval) => parsePitch(`${root}0`) + interval);
  return [...new Set([...keys, parsePitch(`${bass}0`)].map((key) => key % 12))];
}

/** Chords within one bar share it equally. */
export function parseChords(text: string, eighthsPerBar: number): Chord[] {
  return splitBars(text).flatMap((bar, barIndex) => {
    const names = bar.split(/\s+/);
    return names.map((name, index) => ({
      name,
      at: barIndex * eighthsPerBar + (index * eighthsPerBar) / names.length,
      pitchClasses: parsePitchClasses(name),
    }));
  });
}

export const findChord = (chords: Chord[], at: number) =>
  chords.findLast((chord) => chord.at <= at)!;

export const isChordTone = (chord: Chord, key: number) => chord.pitchClasses.includes(key % 12);
