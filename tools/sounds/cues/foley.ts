import { applyEnvelope, createCurve, createDrift, type Mode } from '../signal.ts';
import { type Cue, type Layer, REVERBS } from '../sound.ts';
import {
  createBurst,
  createCrackle,
  createCreak,
  createStrike,
  createThump,
  createWhoosh,
  delayLayers,
  repeatLayers,
  scaleModes,
  scatterGrains,
} from '../sources.ts';

const WOOD_PANEL: Mode[] = [
  [128, 0.8, 0.18],
  [215, 1, 0.14],
  [347, 0.9, 0.11],
  [520, 0.8, 0.08],
  [810, 0.6, 0.06],
  [1290, 0.35, 0.04],
  [2100, 0.2, 0.025],
];
const SPOON: Mode[] = [
  [1180, 0.4, 0.35],
  [2870, 1, 0.5],
  [4630, 0.7, 0.35],
  [6950, 0.4, 0.2],
  [9200, 0.15, 0.12],
];
const SPOON_BOUNCES_SEC = [0, 0.19, 0.33, 0.43, 0.5, 0.55, 0.585, 0.61];

const createShard = (frequencyHz: number) =>
  createStrike(
    scaleModes(
      [
        [1, 1, 0.14],
        [1.59, 0.8, 0.1],
        [2.41, 0.6, 0.07],
        [3.2, 0.3, 0.05],
      ],
      frequencyHz,
    ),
  );

const createKnock = (frequencyRatio: number, levelDb: number): Layer[] => [
  { signal: createStrike(scaleModes(WOOD_PANEL, frequencyRatio)), levelDb },
  { signal: createBurst(`${frequencyRatio}`, 1100, 0.05), levelDb: levelDb - 10 },
];

function createRustle(seed: string, durationSec: number) {
  const getFlutter = createDrift(seed, 55);
  const whoosh = createWhoosh(seed, durationSec, createCurve([0, 2000], [durationSec, 4200]), 0.5);
  return applyEnvelope(whoosh, (seconds) => (1.2 + getFlutter(seconds)) ** 2);
}

export const FOLEY_CUES: Record<string, Cue> = {
  spoon: {
    lufs: -26,
    durationSec: 1.3,
    reverb: REVERBS.room,
    createLayers: () =>
      SPOON_BOUNCES_SEC.flatMap((startSec, index) => [
        {
          signal: createStrike(SPOON.slice(index % 2)),
          startSec,
          levelDb: -2.2 * index,
          pan: 0.05 * index,
        },
        { signal: createBurst(`floor${index}`, 1500, 0.03), startSec, levelDb: -12 - 2 * index },
      ]),
  },
  knock: {
    lufs: -25,
    durationSec: 1.1,
    reverb: REVERBS.room,
    createLayers: () => [
      ...createKnock(1.2, 0),
      ...delayLayers(0.21, createKnock(1.24, -2)),
      ...delayLayers(0.41, createKnock(1.18, 0)),
    ],
  },
  // A wooden sliding door: the runners rattle, then it meets the frame.
  door: {
    lufs: -25,
    durationSec: 1.5,
    reverb: REVERBS.room,
    createLayers: () => [
      {
        signal: createCreak(
          0.8,
          createCurve([0, 16], [0.45, 42], [0.8, 28]),
          scaleModes(WOOD_PANEL, 1.6),
        ),
        levelDb: -7,
        pan: -0.2,
      },
      { signal: createWhoosh('runner', 0.85, createCurve([0, 600], [0.8, 1200])), levelDb: -12 },
      ...delayLayers(0.76, createKnock(0.9, 0)),
      ...delayLayers(0.83, createKnock(1.9, -13)),
    ],
  },
  'cup-break': {
    lufs: -23,
    durationSec: 1.5,
    reverb: REVERBS.room,
    createLayers: () => [
      ...createKnock(1.5, -6),
      { signal: createShard(1350) },
      { signal: createBurst('fracture', 4200, 0.3), startSec: 0.008, levelDb: -2 },
      ...scatterGrains({
        seed: 'shatter',
        count: 18,
        spanSec: [0.01, 0.2],
        levelDb: [-2, -6],
        frequencyHz: [1600, 4600],
        createGrain: createShard,
      }),
      ...scatterGrains({
        seed: 'settle',
        count: 16,
        spanSec: [0.2, 0.95],
        levelDb: [-5, -18],
        frequencyHz: [2000, 5000],
        createGrain: createShard,
      }),
    ],
  },
  paper: {
    lufs: -29,
    durationSec: 1.2,
    reverb: REVERBS.close,
    createLayers: () => [
      { signal: createRustle('lift', 0.4), levelDb: -4, pan: 0.3 },
      { signal: createRustle('turn', 0.55), startSec: 0.35, pan: -0.2 },
      ...scatterGrains({
        seed: 'creases',
        count: 26,
        spanSec: [0.05, 0.85],
        levelDb: [-8, -8],
        frequencyHz: [1500, 6000],
        createGrain: createCrackle,
      }),
      { signal: createBurst('page', 600, 0.1), startSec: 0.8, levelDb: -8 },
    ],
  },
  slap: {
    lufs: -26,
    durationSec: 0.8,
    reverb: REVERBS.room,
    createLayers: () => [
      { signal: createBurst('fingers', 2600, 0.11) },
      { signal: createBurst('palm', 1100, 0.14), startSec: 0.006, levelDb: -1 },
      { signal: createThump(170, 0.08), startSec: 0.004, levelDb: -6 },
    ],
  },
  heartbeat: {
    lufs: -24,
    durationSec: 3.6,
    reverb: REVERBS.close,
    createLayers: () =>
      repeatLayers(4, 0.84, (index) => [
        { signal: createThump(58, 0.3) },
        { signal: createWhoosh(`systole${index}`, 0.09, 300, 1.4), levelDb: -8 },
        { signal: createThump(74, 0.2), startSec: 0.28, levelDb: -3 },
        { signal: createWhoosh(`diastole${index}`, 0.06, 380, 1.4), startSec: 0.28, levelDb: -11 },
      ]),
  },
};
