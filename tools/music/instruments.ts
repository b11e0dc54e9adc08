import type { Instrument, Part } from './score.ts';

const WIND = { reverbSend: 0.9, advanceSec: 0.015 };
const FAST_BOW = { reverbSend: 1, advanceSec: 0.05 };
const SLOW_BOW = { reverbSend: 1, advanceSec: 0.11, velocityOffset: -8 };

// Drum keys: C2 kick, C#2 side stick, D2 snare, F#2 hi-hat, G#2 pedal hi-hat, C#3 crash, D#3 ride,
// F#3 tambourine, A#5 shaker, E5 and F5 woodblocks, A5 triangle.
const INSTRUMENTS = {
  piano: { preset: 'Grand Piano', range: ['A0', 'C8'], reverbSend: 0.8, velocityOffset: 8 },
  softPiano: { preset: 'Grand Piano', range: ['A0', 'C8'], reverbSend: 0.7, velocityOffset: -14 },
  mellowPiano: { preset: 'Mellow Grand Piano', range: ['A0', 'C8'], reverbSend: 1 },
  fmPiano: { preset: 'FM Electric Piano', range: ['E1', 'G7'], reverbSend: 1 },
  tinePiano: { preset: 'Tine Electric Piano', range: ['E1', 'E7'], reverbSend: 0.8 },
  harpsichord: { preset: 'Harpsichord', range: ['F1', 'F6'], reverbSend: 0.6 },
  accordion: { preset: 'Accordion Expr.', range: ['F3', 'A6'], reverbSend: 0.6 },
  reedOrgan: { preset: 'Reed Organ Expr.', range: ['C2', 'C6'], reverbSend: 0.8 },

  celesta: { preset: 'Celesta', range: ['C4', 'C8'], reverbSend: 1 },
  musicBox: { preset: 'Music Box', range: ['C4', 'C7'], reverbSend: 1, velocityOffset: 10 },
  glockenspiel: { preset: 'Glockenspiel', range: ['F5', 'C8'], reverbSend: 1 },
  vibraphone: { preset: 'Vibraphone', range: ['F3', 'F6'], reverbSend: 1 },
  marimba: { preset: 'Marimba', range: ['C2', 'C7'], reverbSend: 0.6 },
  xylophone: { preset: 'Xylophone', range: ['F4', 'C8'], reverbSend: 0.6 },
  kalimba: { preset: 'Kalimba', range: ['G3', 'E6'], reverbSend: 0.9 },
  tubularBells: { preset: 'Tubular Bells', range: ['C4', 'F5'], reverbSend: 1 },

  harp: { preset: 'Harp', range: ['C1', 'G7'], reverbSend: 1 },
  koto: { preset: 'Koto', range: ['D3', 'D6'], reverbSend: 0.8 },
  ukulele: { preset: 'Ukulele', range: ['G3', 'A5'], reverbSend: 0.5 },
  nylonGuitar: { preset: 'Nylon String Guitar', range: ['D2', 'B5'], reverbSend: 0.6 },
  steelGuitar: {
    preset: 'Steel String Guitar',
    range: ['D2', 'B5'],
    reverbSend: 0.5,
    velocityOffset: 12,
  },
  jazzGuitar: { preset: 'Jazz Guitar', range: ['E2', 'C6'], reverbSend: 0.6 },
  uprightBass: { preset: 'Acoustic Bass', range: ['E1', 'G3'], reverbSend: 0.1 },
  electricBass: { preset: 'Fingered Bass', range: ['E1', 'G3'], reverbSend: 0.05 },
  fretlessBass: { preset: 'Fretless Bass', range: ['E1', 'G3'], reverbSend: 0.2 },

  flute: { preset: 'Flute Expr.', range: ['C4', 'A6'], ...WIND },
  ocarina: { preset: 'Ocarina Expr.', range: ['A4', 'F6'], ...WIND },
  oboe: { preset: 'Oboe Expr.', range: ['C4', 'E6'], ...WIND },
  englishHorn: { preset: 'English Horn Expr.', range: ['E3', 'A5'], ...WIND },
  clarinet: { preset: 'Clarinet Expr.', range: ['D3', 'F6'], ...WIND },
  bassoon: { preset: 'Bassoon Expr.', range: ['Bb1', 'C5'], ...WIND },
  harmonica: { preset: 'Harmonica Expr.', range: ['C4', 'C7'], ...WIND },
  trumpet: { preset: 'Trumpet Expr.', range: ['F#3', 'C6'], ...WIND },
  horns: { preset: 'French Horns Expr.', range: ['F2', 'F5'], reverbSend: 1, advanceSec: 0.03 },
  trombone: { preset: 'Trombone Expr.', range: ['E2', 'Bb4'], ...WIND },
  tuba: { preset: 'Tuba', range: ['E1', 'F3'], reverbSend: 0.3, advanceSec: 0.015 },

  violin: { preset: 'Violin Expr.', range: ['G3', 'A6'], ...FAST_BOW },
  cello: { preset: 'Cello Expr.', range: ['C2', 'E5'], ...FAST_BOW },
  violins: { preset: 'Violins Fast Expr.', range: ['G3', 'A6'], ...FAST_BOW },
  violas: { preset: 'Violas Fast Expr.', range: ['C3', 'A5'], ...FAST_BOW },
  celli: { preset: 'Celli Fast Expr.', range: ['C2', 'E5'], ...FAST_BOW },
  slowViolins: { preset: 'Violins2 Slow Expr.', range: ['G3', 'A6'], ...SLOW_BOW },
  slowViolas: { preset: 'Violas Slow Expr.', range: ['C3', 'A5'], ...SLOW_BOW },
  slowCelli: { preset: 'Celli Slow Expr.', range: ['C2', 'E5'], ...SLOW_BOW },
  slowBasses: { preset: 'Basses Slow Expr.', range: ['C1', 'G3'], ...SLOW_BOW },
  tremoloViolas: { preset: 'Violas Trem Expr.', range: ['C3', 'A5'], ...FAST_BOW },
  pizzicato: { preset: 'Strings Pizzicato', range: ['E1', 'E6'], reverbSend: 0.7 },

  warmPad: { preset: 'Warm Pad', range: ['C2', 'C6'], reverbSend: 1, advanceSec: 0.07 },
  choir: { preset: 'Voice Oohs Expr.', range: ['E2', 'A5'], reverbSend: 1, advanceSec: 0.04 },

  timpani: { preset: 'Timpani', range: ['D2', 'A3'], reverbSend: 0.8 },
  taiko: { preset: 'Taiko Drum', range: ['C2', 'C5'], reverbSend: 0.7, isUnpitched: true },
  brushes: {
    preset: 'Brush',
    range: ['B1', 'D#6'],
    reverbSend: 0.4,
    velocityOffset: -12,
    isUnpitched: true,
  },
  drumKit: {
    preset: 'Standard',
    range: ['B1', 'D#6'],
    reverbSend: 0.4,
    velocityOffset: -12,
    isUnpitched: true,
  },
} satisfies Record<string, Instrument>;

type InstrumentName = keyof typeof INSTRUMENTS;

export const createPart = (
  name: InstrumentName,
  mix: Pick<Part, 'level' | 'pan' | 'pedal'>,
): Part => ({
  ...INSTRUMENTS[name],
  ...mix,
});
