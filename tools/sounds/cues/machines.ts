import {
  applyEnvelope,
  applyFilter,
  createBandNoise,
  createCurve,
  createDrift,
  createTone,
  createWindow,
  type Curve,
  type Mode,
} from '../signal.ts';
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

const STEEL_PLATE: Mode[] = [
  [187, 0.7, 0.9],
  [311, 0.9, 0.8],
  [523, 1, 0.7],
  [797, 0.8, 0.55],
  [1130, 0.8, 0.5],
  [1618, 0.6, 0.35],
  [2290, 0.5, 0.25],
  [3170, 0.35, 0.16],
  [4480, 0.2, 0.1],
];
const PAWL: Mode[] = [
  [880, 0.7, 0.08],
  [1530, 1, 0.09],
  [2710, 0.8, 0.06],
  [4100, 0.4, 0.04],
];
const SMALL_CLICK: Mode[] = [
  [1900, 1, 0.025],
  [3300, 0.8, 0.02],
  [5200, 0.4, 0.012],
];

const createClank = (frequencyRatio: number, levelDb: number): Layer[] => [
  { signal: createStrike(scaleModes(STEEL_PLATE, frequencyRatio)), levelDb },
  { signal: createBurst('contact', 1800 * frequencyRatio, 0.08), levelDb: levelDb - 7 },
  { signal: createThump(80, 0.2), levelDb: levelDb - 6 },
];

const createClick = (startSec: number, frequencyRatio: number, levelDb = 0): Layer => ({
  signal: createStrike(scaleModes(SMALL_CLICK, frequencyRatio)),
  startSec,
  levelDb,
});

const createBreaker = (): Layer[] => [
  { signal: createThump(70, 0.3), levelDb: 2 },
  { signal: createStrike(scaleModes(PAWL, 0.55)) },
  { signal: createBurst('arc', 3200, 0.15), levelDb: -10 },
];

const createMotor = (durationSec: number, getSpeed: Curve, getGain: Curve): Layer[] => [
  {
    signal: applyEnvelope(
      createTone(
        durationSec,
        (seconds) => 120 * getSpeed(seconds),
        [1, 0.7, 0.6, 0.35, 0.3, 0.15, 0.12],
      ),
      getGain,
    ),
    levelDb: -2,
  },
  {
    signal: applyEnvelope(
      createTone(durationSec, (seconds) => 1320 * getSpeed(seconds), [1, 0.2]),
      getGain,
    ),
    levelDb: -14,
    pan: 0.3,
  },
  {
    signal: applyEnvelope(
      createBandNoise('fan', durationSec, (seconds) => 900 * getSpeed(seconds), 0.8),
      getGain,
    ),
    levelDb: -11,
    pan: -0.3,
  },
];

const createHeterodyne = (durationSec: number, getFrequency: Curve) =>
  applyEnvelope(createTone(durationSec, getFrequency), createWindow(durationSec));

export const MACHINE_CUES: Record<string, Cue> = {
  crank: {
    lufs: -23,
    durationSec: 4,
    reverb: REVERBS.hall,
    createLayers: () => [
      ...repeatLayers(3, 1, (turnIndex) => [
        {
          signal: createCreak(
            0.85,
            createCurve([0, 28], [0.4, 60 + 9 * turnIndex], [0.85, 32]),
            scaleModes(STEEL_PLATE, 0.7),
          ),
          levelDb: -6,
          pan: -0.2,
        },
        ...repeatLayers(6, 0.14 - 0.01 * turnIndex, (toothIndex) => [
          {
            signal: createStrike(scaleModes(PAWL, 0.8 + 0.015 * toothIndex)),
            levelDb: -2 * (toothIndex % 2),
            pan: 0.2,
          },
        ]),
      ]),
      ...delayLayers(2.85, createClank(0.8, 0)),
    ],
  },
  'gate-groan': {
    lufs: -21,
    durationSec: 5.5,
    reverb: REVERBS.harbour,
    createLayers: () => [
      {
        signal: createCreak(
          3.8,
          createCurve([0, 14], [1.2, 52], [2, 44], [2.8, 71], [3.8, 22]),
          scaleModes(STEEL_PLATE, 0.45),
        ),
        pan: -0.2,
      },
      {
        signal: createCreak(2, createCurve([0, 170], [1.2, 235], [2, 190]), scaleModes(PAWL, 0.5)),
        startSec: 1.2,
        levelDb: -8,
        pan: 0.4,
      },
      { signal: createWhoosh('track', 4.2, 110), levelDb: -5 },
      ...delayLayers(3.6, createClank(0.42, -1)),
    ],
  },
  clank: {
    lufs: -24,
    durationSec: 1.3,
    reverb: REVERBS.room,
    createLayers: () => [...createClank(1, 0), ...delayLayers(0.13, createClank(1.02, -11))],
  },
  pinch: {
    lufs: -28,
    durationSec: 1.1,
    reverb: REVERBS.close,
    createLayers: () => [
      ...repeatLayers(7, 0.052, (legIndex) => [createClick(0, 0.8 + 0.13 * (legIndex % 3), -7)]),
      {
        signal: applyEnvelope(
          createTone(0.2, createCurve([0, 620], [0.2, 1150]), [1, 0.5, 0.4, 0.2]),
          createWindow(0.2),
        ),
        startSec: 0.38,
        levelDb: -6,
      },
      createClick(0.62, 1.1),
      createClick(0.74, 1.25),
    ],
  },
  'radio-tune': {
    lufs: -26,
    durationSec: 3.2,
    reverb: REVERBS.close,
    createLayers: () => {
      const getDial = createDrift('dial', 6);
      const hiss = createBandNoise('hiss', 3.2, (seconds) => 1700 + 800 * getDial(seconds), 0.8);
      const station = applyFilter(
        createTone(0.35, createCurve([0, 170], [0.15, 210], [0.35, 150]), [1, 1, 1, 1, 1, 1, 1, 1]),
        'bandpass',
        createCurve([0, 500], [0.35, 1200]),
        3,
      );
      return [
        createClick(0, 0.6),
        {
          signal: applyEnvelope(
            hiss,
            createCurve(
              [0, 0],
              [0.1, 1],
              [1.1, 0.9],
              [1.3, 0.3],
              [1.6, 1],
              [2.3, 0.8],
              [2.8, 0.15],
            ),
          ),
        },
        {
          signal: createHeterodyne(1.1, createCurve([0, 2600], [0.6, 300], [1.1, 1900])),
          startSec: 0.15,
          levelDb: -3,
        },
        { signal: applyEnvelope(station, createWindow(0.35)), startSec: 1.15, levelDb: -1 },
        {
          signal: createHeterodyne(1.3, createCurve([0, 2200], [0.7, 600], [1.3, 90])),
          startSec: 1.5,
          levelDb: -3,
        },
        ...scatterGrains({
          seed: 'contacts',
          count: 30,
          spanSec: [0.1, 2.7],
          levelDb: [-2, -8],
          frequencyHz: [900, 3000],
          createGrain: createCrackle,
        }),
      ];
    },
  },
  'tape-click': {
    lufs: -29,
    durationSec: 1.2,
    reverb: REVERBS.close,
    createLayers: () => [
      createClick(0, 0.7, -6),
      { signal: createStrike(scaleModes(PAWL, 0.6)), startSec: 0.07 },
      { signal: createThump(150, 0.08), startSec: 0.07, levelDb: -3 },
      { signal: createWhoosh('tape', 1.1, 3800), startSec: 0.1, levelDb: -21 },
      {
        signal: createCreak(1, createCurve([0, 30], [0.2, 85]), scaleModes(SMALL_CLICK, 0.25)),
        startSec: 0.1,
        levelDb: -20,
      },
    ],
  },
  'power-down': {
    lufs: -22,
    durationSec: 3.4,
    reverb: REVERBS.hall,
    createLayers: () => [
      ...createMotor(
        3,
        (seconds) => Math.exp(-Math.max(0, seconds - 0.3) / 1.1),
        createCurve([0, 0], [0.08, 1], [0.6, 0.9], [3, 0]),
      ),
      ...delayLayers(0.3, createBreaker()),
    ],
  },
  'power-up': {
    lufs: -22,
    durationSec: 3.6,
    reverb: REVERBS.hall,
    createLayers: () => [
      ...createBreaker(),
      ...createMotor(
        3.4,
        (seconds) => 1 - 0.85 * Math.exp(-seconds / 0.7),
        createCurve([0, 0], [1.6, 1], [2.3, 0.9], [3.4, 0]),
      ),
      createClick(1.3, 0.9, -10),
      createClick(1.42, 1, -12),
      createClick(1.75, 0.8, -9),
    ],
  },
  // Five beats a second; each is the escapement unlocking, then dropping.
  'watch-tick': {
    lufs: -31,
    durationSec: 3.6,
    reverb: REVERBS.close,
    createLayers: () =>
      repeatLayers(17, 0.2, (index) => [
        createClick(0, 2.1, -9),
        createClick(0.012, index % 2 === 0 ? 1.7 : 1.5),
      ]),
  },
};
