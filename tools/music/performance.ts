/** Turns a part's written notes into timed MIDI events, with seeded timing and velocity jitter. */
import { createRandom } from './audio.ts';
import type { Note } from './notation.ts';
import type { Part, TimedSection } from './score.ts';

export type MidiEvent = { seconds: number } & (
  | { type: 'noteOn'; key: number; velocity: number }
  | { type: 'noteOff'; key: number }
  | { type: 'breathController' | 'sustainPedal'; value: number }
);

interface KeyPress {
  key: number;
  onSec: number;
  offSec: number;
  velocity: number;
}

const TIMING_JITTER_SEC = 0.012;
const VELOCITY_JITTER = 5;
const CHORD_SPREAD_SEC = 0.008;
const PEDAL_DELAY_SEC = 0.08;
const STACCATO_FRACTION = 0.5;

export const clampMidi = (value: number) => Math.max(1, Math.min(127, Math.round(value)));

/** Downbeats and syncopations are accented; short off-beat notes are lightened. */
function getAccent({ at, length }: Note, eighthsPerBar: number): number {
  const offset = at % eighthsPerBar;
  const beatLength = [9, 12].includes(eighthsPerBar) ? 3 : 2;
  if (offset === 0) return 4;
  if (offset % beatLength === 0) return 0;
  return length > 1 ? 3 : -4;
}

/** "Expr." presets take their dynamics from the breath controller, which arches over each note. */
function createSwell(
  { at, length }: Note,
  section: TimedSection,
  partName: string,
  part: Part,
): MidiEvent[] {
  const { velocityOffset = 0, advanceSec = 0 } = part;
  const events: MidiEvent[] = [];
  for (let offset = 0; offset < length; offset += 0.125) {
    const swell = Math.min(length, 6) * 1.5 * Math.sin((Math.PI * offset) / length);
    events.push({
      type: 'breathController',
      seconds: section.getSeconds(at + offset) - advanceSec - 0.015,
      value: clampMidi(section.getVelocity(partName, at + offset) + velocityOffset + swell - 4),
    });
  }
  return events;
}

function createPedalling({ chords, eighthCount, getSeconds }: TimedSection): MidiEvent[] {
  return chords.flatMap(({ at }, index): MidiEvent[] => [
    { type: 'sustainPedal', seconds: getSeconds(at) + PEDAL_DELAY_SEC, value: 127 },
    { type: 'sustainPedal', seconds: getSeconds(chords[index + 1]?.at ?? eighthCount), value: 0 },
  ]);
}

export const getPartNotes = (section: TimedSection, partName: string) =>
  section.lines.find((line) => line.partName === partName)?.notes ?? [];

export function performPart(sections: TimedSection[], partName: string, part: Part): MidiEvent[] {
  const { velocityOffset = 0, advanceSec = 0 } = part;
  const getRandom = createRandom(partName);
  const getJitter = () => (getRandom() + getRandom()) / 2;
  const events: MidiEvent[] = [];
  const presses: KeyPress[] = [];

  for (const section of sections) {
    const notes = getPartNotes(section, partName);
    const meanKey = notes.reduce((sum, note) => sum + note.keys[0], 0) / notes.length;
    for (const note of notes) {
      const startSec = section.getSeconds(note.at) - advanceSec + TIMING_JITTER_SEC * getJitter();
      const heldLength = note.length * (note.isStaccato ? STACCATO_FRACTION : 1);
      const offSec = section.getSeconds(note.at + heldLength) + (part.pedal ? -0.03 : 0.015);
      const baseVelocity =
        section.getVelocity(partName, note.at) +
        velocityOffset +
        getAccent(note, section.eighthsPerBar);
      for (const [index, key] of note.keys.entries()) {
        const onSec = startSec + CHORD_SPREAD_SEC * index;
        // Legato must not overlap a repeated key, or its note-off would end the new note.
        const previous = presses.findLast((press) => press.key === key);
        if (previous) previous.offSec = Math.min(previous.offSec, onSec - 0.005);
        const velocity = baseVelocity + 0.3 * (key - meanKey) + VELOCITY_JITTER * getJitter();
        presses.push({ key, onSec, offSec, velocity: clampMidi(velocity) });
      }
      if (part.preset.endsWith('Expr.')) events.push(...createSwell(note, section, partName, part));
    }
    if (part.pedal) events.push(...createPedalling(section));
  }
  for (const { key, onSec, offSec, velocity } of presses) {
    events.push({ type: 'noteOn', seconds: onSec, key, velocity });
    events.push({ type: 'noteOff', seconds: offSec, key });
  }
  return events.sort((a, b) => a.seconds - b.seconds);
}
