import { createLfo, createLoopTone, createNoiseBed, LOOP_SEC } from '../loop.ts';
import { applyEnvelope, createCurve, createTone, createWindow } from '../signal.ts';
import { type Layer, REVERBS, type Sound } from '../sound.ts';
import {
  createBubble,
  createCrackle,
  createStrike,
  createThump,
  createWhoosh,
  repeatLayers,
  scatterGrains,
} from '../sources.ts';

const PUMP_STROKE_COUNT = 30;

/** Piston, intake, return stroke and valve. */
const createPumpStroke = (index: number): Layer[] => [
  { signal: createThump(62, 0.4), startSec: 0.06, pan: -0.1 },
  {
    signal: createWhoosh(`intake${index}`, 0.4, createCurve([0, 450], [0.4, 1300]), 1.2),
    startSec: 0.1,
    levelDb: -9,
    pan: 0.3,
  },
  { signal: createThump(84, 0.25), startSec: 0.48, levelDb: -6 },
  {
    signal: createStrike([
      [430, 1, 0.12],
      [1170, 0.6, 0.08],
      [2050, 0.3, 0.05],
    ]),
    startSec: 0.5,
    levelDb: -12 - (index % 3),
    pan: -0.4,
  },
];

export const MACHINE_AMBIENCES: Record<string, Sound> = {
  pump: {
    lufs: -32,
    reverb: REVERBS.hall,
    createLayers: () => [
      { signal: createLoopTone(50, [0.6, 1, 0.5, 0.4, 0.2, 0.25, 0.1, 0.12]), levelDb: -13 },
      ...createNoiseBed('outflow', { centreHz: 900, q: 0.5, levelDb: -18 }),
      ...repeatLayers(PUMP_STROKE_COUNT, LOOP_SEC / PUMP_STROKE_COUNT, createPumpStroke),
      ...scatterGrains({
        seed: 'leak',
        count: 14,
        spanSec: [0, LOOP_SEC],
        levelDb: [-15, -15],
        frequencyHz: [900, 1600],
        createGrain: createBubble,
      }),
    ],
  },
  // Mostly ventilation noise, because a strong pitch would clash with music in other keys.
  hum: {
    lufs: -36,
    reverb: REVERBS.close,
    createLayers: () => [
      {
        signal: createLoopTone(60, [0.6, 1, 0.35, 0.4, 0.12, 0.2, 0.05, 0.08]),
        levelDb: -2,
        pan: -0.2,
      },
      { signal: createLoopTone(120.25, [1, 0.3, 0.2]), levelDb: -12, pan: 0.4 },
      ...createNoiseBed('ventilation', {
        centreHz: 380,
        q: 0.5,
        levelDb: -1,
        getGain: createLfo(3, 0.8, 1),
      }),
      ...createNoiseBed('fans', { centreHz: 1700, q: 2, levelDb: -18 }),
    ],
  },
  static: {
    lufs: -36,
    reverb: REVERBS.close,
    createLayers: () => [
      ...createNoiseBed('carrier', {
        centreHz: createLfo(3, 1300, 1900),
        q: 0.5,
        levelDb: 0,
        getGain: createLfo(5, 0.6, 1),
      }),
      ...scatterGrains({
        seed: 'atmospherics',
        count: 220,
        spanSec: [0, LOOP_SEC],
        levelDb: [-2, -2],
        frequencyHz: [700, 3000],
        createGrain: createCrackle,
      }),
      {
        signal: applyEnvelope(
          createTone(9, createCurve([0, 1250], [5, 880], [9, 960])),
          createWindow(9),
        ),
        startSec: 8,
        levelDb: -19,
      },
    ],
  },
};
