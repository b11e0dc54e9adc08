import {
  applyEnvelope,
  createBandNoise,
  createCurve,
  createDecay,
  createDrift,
  createTone,
  createWindow,
} from '../signal.ts';
import { type Cue, type Layer, REVERBS } from '../sound.ts';
import {
  convertPitchToHz,
  createBubble,
  createBurst,
  createChime,
  createCrackle,
  createCreak,
  createStereoPair,
  createThump,
  createWhoosh,
  delayLayers,
  repeatLayers,
  scatterGrains,
} from '../sources.ts';

/** The rowlock creaks, the blade pulls, and water drips from it on the return. */
const createOarStroke = (index: number): Layer[] => [
  {
    signal: createCreak(0.45, createCurve([0, 45], [0.3, 130 + 15 * index], [0.45, 70]), [
      [410, 1, 0.05],
      [930, 0.7, 0.04],
      [1650, 0.3, 0.03],
    ]),
    levelDb: -6,
    pan: -0.3,
  },
  { signal: createBurst(`catch${index}`, 1300, 0.35), startSec: 0.25, levelDb: -6, pan: 0.3 },
  ...delayLayers(
    0.2,
    createStereoPair(`pull${index}`, -4, (seed) =>
      createWhoosh(seed, 0.95, createCurve([0, 900], [0.95, 380])),
    ),
  ),
  ...scatterGrains({
    seed: `eddy${index}`,
    count: 26,
    spanSec: [0.3, 1],
    levelDb: [-1, -6],
    frequencyHz: [280, 900],
    createGrain: createBubble,
  }),
  ...scatterGrains({
    seed: `drips${index}`,
    count: 9,
    spanSec: [1.05, 1.75],
    levelDb: [-8, -14],
    frequencyHz: [1100, 2600],
    createGrain: createBubble,
  }),
];

/** Noise that darkens as it decays, in uneven surges. */
function createRumble(seed: string, durationSec: number, attackSec: number) {
  const getSurge = createDrift(seed, 6);
  const getDecay = createDecay(attackSec, durationSec * 1.7);
  const noise = createBandNoise(
    seed,
    durationSec,
    (seconds) => 110 + 420 * Math.exp(-seconds / 1.2),
    0.4,
  );
  return applyEnvelope(noise, (seconds) => getDecay(seconds) * (1.4 + getSurge(seconds)));
}

export const OUTDOOR_CUES: Record<string, Cue> = {
  splash: {
    lufs: -22,
    durationSec: 2.2,
    reverb: REVERBS.room,
    createLayers: () => [
      { signal: createBurst('entry', 1500, 0.25) },
      { signal: createBubble(150), startSec: 0.09, levelDb: -1 },
      ...delayLayers(
        0.08,
        createStereoPair('spray', -2, (seed) =>
          applyEnvelope(
            createBandNoise(seed, 2, createCurve([0, 1200], [0.6, 3200]), 0.4),
            createDecay(0.12, 1.8),
          ),
        ),
      ),
      ...scatterGrains({
        seed: 'droplets',
        count: 130,
        spanSec: [0.12, 1.7],
        levelDb: [-4, -22],
        frequencyHz: [400, 3200],
        createGrain: createBubble,
      }),
    ],
  },
  oars: {
    lufs: -26,
    durationSec: 4.4,
    reverb: REVERBS.room,
    createLayers: () => repeatLayers(2, 1.95, createOarStroke),
  },
  // A sonar ping and its echoes, as the water closes overhead.
  dive: {
    lufs: -22,
    durationSec: 4.5,
    reverb: REVERBS.harbour,
    createLayers: () => [
      ...repeatLayers(3, 0.6, (index) => [
        {
          signal: createChime(convertPitchToHz('D6'), 1.5),
          levelDb: -1 - 8 * index,
          pan: 0.3 * index,
        },
      ]),
      ...createStereoPair('descent', -2, (seed) =>
        createWhoosh(seed, 3.6, (seconds) => 130 + 3200 * Math.exp(-seconds / 0.7), 1.1),
      ),
      {
        signal: applyEnvelope(
          createTone(3.6, (seconds) => 73 + 370 * Math.exp(-seconds), [1, 0.4, 0.25]),
          createWindow(3.6),
        ),
        levelDb: -5,
      },
      ...scatterGrains({
        seed: 'breath',
        count: 45,
        spanSec: [0.7, 3.3],
        levelDb: [-4, -16],
        frequencyHz: [250, 1200],
        createGrain: createBubble,
      }),
    ],
  },
  firework: {
    lufs: -23,
    durationSec: 5,
    reverb: REVERBS.harbour,
    createLayers: () => [
      { signal: createThump(95, 0.2), levelDb: -14 },
      {
        signal: createWhoosh('ascent', 1.2, createCurve([0, 1500], [0.7, 2300], [1.2, 2500]), 45),
        levelDb: -16,
      },
      ...delayLayers(1.3, [
        { signal: createThump(52, 0.9) },
        { signal: createBurst('shell', 650, 0.5), levelDb: -1 },
        ...createStereoPair('echo', -10, (seed) => createRumble(seed, 3.7, 0.05)),
        ...scatterGrains({
          seed: 'stars',
          count: 170,
          spanSec: [0.6, 2.7],
          levelDb: [-14, -28],
          frequencyHz: [1500, 5500],
          createGrain: createCrackle,
        }),
      ]),
    ],
  },
  thunder: {
    lufs: -21,
    durationSec: 7,
    reverb: REVERBS.harbour,
    createLayers: () => [
      ...scatterGrains({
        seed: 'leader',
        count: 30,
        spanSec: [0, 0.45],
        levelDb: [-14, -4],
        frequencyHz: [500, 2600],
        createGrain: (centreHz) => createBurst(`${centreHz}`, centreHz, 0.2),
      }),
      ...createStereoPair('clap', 0, (seed) => createRumble(seed, 7, 0.4)),
      ...delayLayers(
        1.9,
        createStereoPair('roll', -6, (seed) => createRumble(seed, 5.1, 0.6)),
      ),
    ],
  },
};
