import { createLfo, createNoiseBed, LOOP_SEC } from '../loop.ts';
import {
  applyEnvelope,
  applyFilter,
  createBandNoise,
  createCurve,
  createDrift,
  createTone,
  createWindow,
  type Curve,
  type Signal,
} from '../signal.ts';
import { type Layer, REVERBS, type Sound } from '../sound.ts';
import { createStrike, repeatLayers, scatterGrains } from '../sources.ts';

const getPulse = (seconds: number, rateHz: number) => Math.sin(Math.PI * rateHz * seconds) ** 2;

/** A minmin cicada: one long rising note, a run of short ones, and a long falling one. */
function createCicadaCall(carrierHz: number): Signal {
  const getOverallGain = createCurve([0, 0], [0.8, 0.8], [4, 1], [5.2, 0.7], [6.5, 0]);
  const getLongNotes = createCurve([0, 0.3], [0.9, 1], [1, 0], [4.2, 0], [4.35, 1], [6.5, 0.2]);
  const getOpening: Curve = (seconds) =>
    seconds > 1 && seconds < 4.2 ? getPulse(seconds - 1, 2.5) : getLongNotes(seconds);
  const carrier = createBandNoise(
    `${carrierHz}`,
    6.5,
    (seconds) => carrierHz * (0.85 + 0.2 * getOpening(seconds)),
    12,
  );
  return applyEnvelope(
    carrier,
    (seconds) => getOverallGain(seconds) * (0.25 + getOpening(seconds)) * getPulse(seconds, 290),
  );
}

interface Cricket {
  carrierHz: number;
  chirpSec: number;
  pulseHz: number;
  chirpCount: number;
  levelDb: number;
  pan: number;
}

function createCricket({
  carrierHz,
  chirpSec,
  pulseHz,
  chirpCount,
  levelDb,
  pan,
}: Cricket): Layer[] {
  const getVariation = createDrift(`${carrierHz}`, 0.6);
  const getWindow = createWindow(chirpSec);
  const carrier = createTone(
    chirpSec,
    (seconds) => carrierHz * (1 + 0.015 * getPulse(seconds, pulseHz)),
  );
  const signal = applyEnvelope(
    carrier,
    (seconds) => Math.sqrt(getWindow(seconds)) * getPulse(seconds, pulseHz),
  );
  return repeatLayers(chirpCount, LOOP_SEC / chirpCount, (index) => [
    {
      signal,
      pan,
      startSec: 0.2 + 0.1 * getVariation(index),
      levelDb: levelDb + 3 * getVariation(index + 100),
    },
  ]);
}

const GLOTTAL_HARMONICS = Array.from({ length: 22 }, (_, index) => 1 / (index + 1));
const SPEAKER_PITCHES_HZ = [98, 205, 121, 236, 110, 188, 134, 262, 104, 217, 146, 176, 115, 290];

/** Wordless speech: a glottal tone through two formants that move at syllable rate. */
function createSpeaker(pitchHz: number, index: number): Layer[] {
  const getIntonation = createDrift(`pitch${index}`, 3.5);
  const getSyllable = createDrift(`syllable${index}`, 8 + index / 7);
  const getPhrase = createDrift(`phrase${index}`, 0.7);
  const getEdgeGain = createCurve([0, 0], [0.3, 1], [LOOP_SEC - 0.3, 1], [LOOP_SEC, 0]);
  const source = applyEnvelope(
    createTone(
      LOOP_SEC,
      (seconds) => pitchHz * (1 + 0.2 * getIntonation(seconds)),
      GLOTTAL_HARMONICS,
    ),
    (seconds) =>
      getEdgeGain(seconds) *
      Math.max(0, 0.5 + getSyllable(seconds)) *
      Math.max(0, 0.6 + getPhrase(seconds)),
  );
  return [560, 1500].map((formantHz, formantIndex) => {
    const getVowel = createDrift(`vowel${index}/${formantHz}`, 7);
    return {
      signal: applyFilter(
        source,
        'bandpass',
        (seconds) => formantHz * (1 + 0.42 * getVowel(seconds)),
        4,
      ),
      startSec: (index * LOOP_SEC) / SPEAKER_PITCHES_HZ.length,
      levelDb: -8 * formantIndex,
      pan: -0.9 + (1.8 * index) / SPEAKER_PITCHES_HZ.length,
    };
  });
}

const createSandalStep = (frequencyHz: number) =>
  createStrike([
    [frequencyHz, 1, 0.05],
    [frequencyHz * 2.3, 0.5, 0.03],
  ]);

export const VOICE_AMBIENCES: Record<string, Sound> = {
  cicadas: {
    lufs: -35,
    reverb: REVERBS.hall,
    createLayers: () => [
      ...createNoiseBed('chorus', {
        centreHz: createLfo(3, 5000, 5400),
        q: 4,
        levelDb: -7,
        getGain: createLfo(2, 0.45, 1),
      }),
      ...createNoiseBed('rattle', {
        centreHz: 6400,
        q: 6,
        levelDb: -16,
        getGain: createLfo(1100, 0.1, 1),
      }),
      ...createNoiseBed('leaves', { centreHz: 600, q: 0.3, levelDb: -16 }),
      { signal: createCicadaCall(4100), startSec: 0.8, pan: -0.5 },
      { signal: createCicadaCall(3700), startSec: 8.6, levelDb: -6, pan: 0.7 },
      { signal: createCicadaCall(4250), startSec: 16.2, levelDb: -2, pan: 0.1 },
    ],
  },
  crickets: {
    lufs: -37,
    reverb: REVERBS.hall,
    createLayers: () => [
      ...createNoiseBed('night', {
        centreHz: 300,
        q: 0.3,
        levelDb: -17,
        getGain: createLfo(2, 0.6, 1),
      }),
      ...createNoiseBed('field', {
        centreHz: 4700,
        q: 16,
        levelDb: -19,
        getGain: createLfo(700, 0.2, 1),
      }),
      ...createCricket({
        carrierHz: 4150,
        chirpSec: 0.55,
        pulseHz: 42,
        chirpCount: 11,
        levelDb: -1,
        pan: -0.5,
      }),
      ...createCricket({
        carrierHz: 3500,
        chirpSec: 0.16,
        pulseHz: 25,
        chirpCount: 29,
        levelDb: -6,
        pan: 0.6,
      }),
      ...createCricket({
        carrierHz: 4900,
        chirpSec: 0.1,
        pulseHz: 30,
        chirpCount: 43,
        levelDb: -13,
        pan: 0.1,
      }),
    ],
  },
  crowd: {
    lufs: -32,
    reverb: { decaySec: 1.1, wetDb: 2 },
    createLayers: () => [
      ...createNoiseBed('murmur', { centreHz: 480, q: 0.7, levelDb: -13 }),
      ...SPEAKER_PITCHES_HZ.flatMap(createSpeaker),
      ...scatterGrains({
        seed: 'sandals',
        count: 60,
        spanSec: [0, LOOP_SEC],
        levelDb: [-11, -11],
        frequencyHz: [800, 1400],
        createGrain: createSandalStep,
      }),
    ],
  },
};
