import { noemi } from '../../music/motifs.ts';
import { parseNotes, splitBars } from '../../music/notation.ts';
import {
  applyEnvelope,
  createBandNoise,
  createCurve,
  createDrift,
  createTone,
  type Curve,
  TWO_PI,
} from '../signal.ts';
import { type Cue, type Layer, REVERBS } from '../sound.ts';
import { convertKeyToHz, createWhoosh, delayLayers, repeatLayers } from '../sources.ts';

interface Whistler {
  eighthSec: number;
  glideSec: number;
  vibratoSemitones: number;
  driftSemitones: number;
  /** Level of the air noise relative to the tone. */
  breathDb: number;
}

const NOEMI: Whistler = {
  eighthSec: 0.15,
  glideSec: 0.06,
  vibratoSemitones: 0.16,
  driftSemitones: 0.06,
  breathDb: -26,
};
const ITSUKI: Whistler = {
  eighthSec: 0.24,
  glideSec: 0.1,
  vibratoSemitones: 0.04,
  driftSemitones: 0.55,
  breathDb: -9,
};
const ITSUKI_TUNE =
  'G5:1 A5 C6:2 A5:1 E6:3 | D6:1 C6 D6:4 r:2 | G5:1 A5 C6:2 F6:1 E6:2 A5:1 | B5:1 D6 C6:5 r:1';
const EIGHTHS_PER_BAR = 8;
const BARS_PER_BREATH = 2;
const INHALE_SEC = 0.2;

/** One breath: a continuous tone that scoops into its first note and glides between the rest. */
function whistlePhrase(text: string, whistler: Whistler): Layer[] {
  const { eighthSec, glideSec, vibratoSemitones, driftSemitones, breathDb } = whistler;
  const notes = parseNotes(text, EIGHTHS_PER_BAR).map(({ at, length, keys }) => ({
    key: keys[0],
    startSec: at * eighthSec,
    endSec: (at + length) * eighthSec,
  }));
  notes[notes.length - 1].endSec -= INHALE_SEC;
  const durationSec = notes[notes.length - 1].endSec;

  const keyPoints: [number, number][] = [[0, notes[0].key - 1.2]];
  const gainPoints: [number, number][] = [[0, 0]];
  for (const { key, startSec, endSec } of notes) {
    keyPoints.push([startSec + glideSec, key], [endSec, key]);
    gainPoints.push(
      [startSec + glideSec, 1],
      [endSec - glideSec, 0.75],
      [endSec, endSec === durationSec ? 0 : 0.3],
    );
  }
  const getKey = createCurve(...keyPoints);
  const getNoteGain = createCurve(...gainPoints);
  const getDrift = createDrift(text, 4);
  const getFlutter = createDrift(`${text}/flutter`, 13);
  const getVibrato: Curve = (seconds) => Math.min(1, seconds) * Math.sin(TWO_PI * 5.4 * seconds);
  const getFrequency: Curve = (seconds) =>
    convertKeyToHz(
      getKey(seconds) + vibratoSemitones * getVibrato(seconds) + driftSemitones * getDrift(seconds),
    );
  // An unsteady whistler's volume wavers as much as the pitch does.
  const getGain: Curve = (seconds) =>
    getNoteGain(seconds) * (1 + (0.1 + driftSemitones) * getFlutter(seconds));
  return [
    { signal: applyEnvelope(createTone(durationSec, getFrequency, [1, 0.025, 0.008]), getGain) },
    {
      signal: applyEnvelope(createBandNoise(text, durationSec, getFrequency, 9), getNoteGain),
      levelDb: breathDb,
    },
    {
      signal: applyEnvelope(createBandNoise(text, durationSec, 3500, 0.6), getNoteGain),
      levelDb: breathDb - 8,
    },
  ];
}

function whistleTune(text: string, whistler: Whistler): Layer[] {
  const bars = splitBars(text);
  const phraseSec = BARS_PER_BREATH * EIGHTHS_PER_BAR * whistler.eighthSec;
  return repeatLayers(bars.length / BARS_PER_BREATH, phraseSec, (index) =>
    whistlePhrase(
      bars.slice(index * BARS_PER_BREATH, (index + 1) * BARS_PER_BREATH).join('|'),
      whistler,
    ),
  );
}

/** Air through pursed lips, with a resonance too weak to become a tone. */
const createPuff = (durationSec: number, startHz: number, endHz: number): Layer[] => [
  {
    signal: createWhoosh(
      `lips${startHz}`,
      durationSec,
      createCurve([0, startHz], [durationSec, endHz]),
      4,
    ),
  },
  { signal: createWhoosh(`air${startHz}`, durationSec, 3000, 0.5), levelDb: -4 },
];

export const WHISTLE_CUES: Record<string, Cue> = {
  whistle: {
    lufs: -21,
    durationSec: 11,
    reverb: { decaySec: 1.5, wetDb: -14 },
    createLayers: () => whistleTune(noemi, NOEMI),
  },
  'whistle-fail': {
    lufs: -28,
    durationSec: 2.2,
    reverb: REVERBS.close,
    createLayers: () => [
      ...createPuff(0.7, 950, 1150),
      ...delayLayers(0.85, createPuff(1.1, 1500, 900)),
    ],
  },
  'whistle-new': {
    lufs: -22,
    durationSec: 8.4,
    reverb: REVERBS.room,
    createLayers: () => whistleTune(ITSUKI_TUNE, ITSUKI),
  },
};
