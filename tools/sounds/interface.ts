import { koharu, noemi, sayo } from '../music/motifs.ts';
import { parseNotes, shiftOctaves } from '../music/notation.ts';
import {
  applyEnvelope,
  createBandNoise,
  createCurve,
  createDecay,
  createTone,
  createWindow,
} from './signal.ts';
import { type Cue, type Layer, REVERBS } from './sound.ts';
import { convertKeyToHz, convertPitchToHz, createChime } from './sources.ts';

function createArpeggio(frequenciesHz: number[], stepSec: number, decaySec: number): Layer[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    signal: createChime(frequencyHz, decaySec),
    startSec: index * stepSec,
    pan: -0.4 + (0.8 * (index + 0.5)) / frequenciesHz.length,
  }));
}

const getOpeningHz = (motif: string) =>
  parseNotes(motif, 8)
    .slice(0, 3)
    .map((note) => convertKeyToHz(note.keys[0]));

export const INTERFACE_CUES: Record<string, Cue> = {
  choose: {
    lufs: -29,
    durationSec: 0.35,
    reverb: REVERBS.close,
    createLayers: () => [
      { signal: createChime(convertPitchToHz('A5'), 0.25) },
      { signal: createChime(convertPitchToHz('D5'), 0.15), levelDb: -7 },
    ],
  },
  save: {
    lufs: -27,
    durationSec: 0.8,
    reverb: REVERBS.room,
    createLayers: () => createArpeggio(['A5', 'D6'].map(convertPitchToHz), 0.1, 0.6),
  },
  unlock: {
    lufs: -24,
    durationSec: 1.4,
    reverb: REVERBS.room,
    createLayers: () =>
      createArpeggio(['D5', 'F#5', 'A5', 'B5', 'D6'].map(convertPitchToHz), 0.075, 1.1),
  },
  // The first three notes of each motif in turn, over their shared opening chord.
  reveal: {
    lufs: -22,
    durationSec: 2,
    reverb: REVERBS.hall,
    createLayers: () => [
      ...createArpeggio(
        [shiftOctaves(koharu, 1), shiftOctaves(sayo, 1), noemi].flatMap(getOpeningHz),
        0.085,
        1.5,
      ),
      ...['G4', 'D5', 'B5'].map((pitch) => ({
        signal: applyEnvelope(
          createTone(2, convertPitchToHz(pitch), [1, 0.2]),
          createDecay(0.45, 2.4),
        ),
        levelDb: -8,
      })),
      {
        signal: applyEnvelope(
          createBandNoise('shimmer', 1.6, createCurve([0, 4500], [1.6, 9000]), 4),
          createWindow(1.6),
        ),
        levelDb: -22,
      },
    ],
  },
};
