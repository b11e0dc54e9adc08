/** Horns, bells and the siren. */
import {
  applyEnvelope,
  applyFilter,
  createBandNoise,
  createCurve,
  createTone,
  type Curve,
  type Mode,
} from '../signal.ts';
import { type Cue, type Layer, REVERBS } from '../sound.ts';
import { createBurst, createStrike, createWhoosh, repeatLayers, scaleModes } from '../sources.ts';

/** A shallow gong's modes as ratios of its fundamental. The close pairs beat, as a casting's do. */
const createGongModes = (decaySec: number): Mode[] => [
  [1, 1, decaySec],
  [1.004, 0.5, decaySec],
  [2.32, 0.6, decaySec * 0.7],
  [2.33, 0.3, decaySec * 0.7],
  [3.9, 0.3, decaySec * 0.4],
  [5.7, 0.15, decaySec * 0.25],
];

const strikeGong = (frequencyHz: number, decaySec: number, levelDb = 0): Layer[] => [
  { signal: createStrike(scaleModes(createGongModes(decaySec), frequencyHz)), levelDb },
  { signal: createBurst('clapper', 3000, 0.02), levelDb: levelDb - 16 },
];

function createHornVoice(frequencyHz: number) {
  const harmonics = Array.from({ length: 18 }, (_, index) => (index + 1) ** -0.6);
  const getBend = createCurve([0, 0.93], [0.18, 1], [2.2, 1], [2.6, 0.96]);
  const tone = createTone(2.6, (seconds) => frequencyHz * getBend(seconds), harmonics);
  const filtered = applyFilter(
    tone,
    'lowpass',
    createCurve([0, 300], [0.25, 850], [2.2, 800], [2.6, 300]),
    1.3,
  );
  return applyEnvelope(filtered, createCurve([0, 0], [0.15, 1], [2.2, 0.9], [2.6, 0]));
}

const SIREN_SEC = 8;
const SIREN_CUTOFF_SEC = 4.5;
/** The rotor spins up toward full speed, then coasts down. */
const getRotorSpeed: Curve = (seconds) =>
  (1 - Math.exp(-Math.min(seconds, SIREN_CUTOFF_SEC) / 0.9)) *
  Math.exp(-Math.max(0, seconds - SIREN_CUTOFF_SEC) / 3.2);
const getSirenGain: Curve = (seconds) => getRotorSpeed(seconds) ** 2;

const createSirenVoice = (topHz: number) =>
  applyEnvelope(
    createTone(SIREN_SEC, (seconds) => topHz * getRotorSpeed(seconds), [1, 0.35, 0.3, 0.1, 0.08]),
    getSirenGain,
  );

export const ALARM_CUES: Record<string, Cue> = {
  'ferry-horn': {
    lufs: -20,
    durationSec: 5,
    reverb: REVERBS.harbour,
    createLayers: () => [
      { signal: createHornVoice(110) },
      { signal: createHornVoice(164), levelDb: -4 },
      { signal: createHornVoice(110), startSec: 0.7, levelDb: -17, pan: 0.7 },
      { signal: createWhoosh('air', 2.5, 1300), levelDb: -28 },
    ],
  },
  'tram-bell': {
    lufs: -23,
    durationSec: 2.2,
    reverb: REVERBS.room,
    createLayers: () => repeatLayers(2, 0.27, (index) => strikeGong(1245, 2, index)),
  },
  'crossing-bell': {
    lufs: -22,
    durationSec: 6,
    reverb: REVERBS.harbour,
    createLayers: () =>
      repeatLayers(8, 0.5, (index) => strikeGong(index % 2 === 0 ? 740 : 698, 1.6)),
  },
  'bicycle-bell': {
    lufs: -24,
    durationSec: 1.9,
    reverb: REVERBS.close,
    createLayers: () =>
      repeatLayers(2, 0.38, () =>
        repeatLayers(4, 0.043, (index) => strikeGong(2350 + index, 1.5, index)),
      ),
  },
  telephone: {
    lufs: -23,
    durationSec: 4.8,
    reverb: REVERBS.room,
    createLayers: () =>
      repeatLayers(2, 2.4, () =>
        repeatLayers(36, 1 / 32, (index) => strikeGong(index % 2 === 0 ? 1056 : 1328, 1)),
      ),
  },
  siren: {
    lufs: -20,
    durationSec: SIREN_SEC,
    reverb: REVERBS.harbour,
    createLayers: () => [
      { signal: createSirenVoice(588), pan: 0.1 },
      { signal: createSirenVoice(490), levelDb: -3, pan: -0.1 },
      {
        signal: applyEnvelope(createBandNoise('rotor', SIREN_SEC, 1100, 0.6), getSirenGain),
        levelDb: -22,
      },
    ],
  },
};
