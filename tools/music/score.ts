import { parseChords } from './chords.ts';
import { parseNotes, splitBars } from './notation.ts';

export interface Instrument {
  /** The preset's name in the SoundFont. "Expr." presets swell within a note. */
  preset: string;
  /** Lowest and highest playable pitch. */
  range: [string, string];
  /** Fraction sent to the reverb, 0 to 1. */
  reverbSend: number;
  /** Added to the section's dynamics. */
  velocityOffset?: number;
  /** Seconds played ahead of the beat, for samples with a slow attack. */
  advanceSec?: number;
  /** Keys select drums, so the harmony checks skip the part. */
  isUnpitched?: boolean;
}

export interface Part extends Instrument {
  /** Loudness while the part plays, in LU relative to a melody at 0. */
  level: number;
  /** From -1 (left) to 1 (right). */
  pan: number;
  /** Holds the sustain pedal, changing it with each chord. */
  pedal?: boolean;
}

interface Section<PartName extends string = string> {
  name: string;
  /** Quarter notes a minute, in every metre. */
  bpm: number;
  /** Overrides the score's metre. */
  eighthsPerBar?: number;
  /** Fraction by which the beat has lengthened at the end of the last bar. */
  ritardando?: number;
  /** MIDI velocities, spread evenly over the section and interpolated. */
  dynamics: number[];
  /** Velocity added to single parts, to bring a melody forward or hold a counter-line back. */
  emphasis?: Partial<Record<PartName, number>>;
  chords: string;
  notes: Partial<Record<PartName, string>>;
}

export interface Score<PartName extends string = string> {
  eighthsPerBar: number;
  /** Fraction of an eighth by which off-beat eighths are delayed. */
  swing?: number;
  /** The reverb's 60 dB decay time. */
  reverbSec: number;
  parts: Record<PartName, Part>;
  sections: Section<NoInfer<PartName>>[];
}

export type TimedSection = ReturnType<typeof timeSection>;

/** Lets the compiler check each section's part names against `parts`. */
export const defineScore = <PartName extends string>(score: Score<PartName>): Score => score;

function parseLines(section: Section, eighthsPerBar: number, barCount: number) {
  return Object.entries(section.notes).map(([partName, text = '']) => {
    const partBarCount = splitBars(text).length;
    if (partBarCount !== barCount) {
      throw new Error(
        `${section.name}, ${partName}: expected ${barCount} bars, got ${partBarCount}`,
      );
    }
    return { partName, notes: parseNotes(text, eighthsPerBar) };
  });
}

function timeSection(score: Score, section: Section, startSec: number) {
  const { name, bpm, dynamics, ritardando = 0, eighthsPerBar = score.eighthsPerBar } = section;
  const barCount = splitBars(section.chords).length;
  const eighthCount = barCount * eighthsPerBar;

  const getSeconds = (at: number) => {
    const swingDelay = (score.swing ?? 0) * (1 - Math.abs((at % 2) - 1));
    const lastBarOffset = Math.max(0, at - eighthCount + eighthsPerBar);
    const ritardandoDelay = (ritardando * lastBarOffset ** 2) / (2 * eighthsPerBar);
    return startSec + (30 / bpm) * (at + swingDelay + ritardandoDelay);
  };
  const getVelocity = (partName: string, at: number) => {
    const index = Math.min(1, at / eighthCount) * (dynamics.length - 1);
    const fraction = index % 1;
    const velocity =
      dynamics[Math.floor(index)] * (1 - fraction) + dynamics[Math.ceil(index)] * fraction;
    return velocity + (section.emphasis?.[partName] ?? 0);
  };
  return {
    name,
    eighthsPerBar,
    eighthCount,
    getSeconds,
    getVelocity,
    endSec: getSeconds(eighthCount),
    chords: parseChords(section.chords, eighthsPerBar),
    lines: parseLines(section, eighthsPerBar, barCount),
  };
}

/** Parses each section and gives it a clock and dynamics, as functions of eighths from its start. */
export function buildTimeline(score: Score) {
  const sections: TimedSection[] = [];
  let durationSec = 0;
  for (const section of score.sections) {
    const timedSection = timeSection(score, section, durationSec);
    sections.push(timedSection);
    durationSec = timedSection.endSec;
  }
  return { sections, durationSec };
}
