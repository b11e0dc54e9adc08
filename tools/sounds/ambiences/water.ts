import { createLfo, createNoiseBed, LOOP_SEC } from '../loop.ts';
import { applyEnvelope, createBandNoise, createCurve, type Curve } from '../signal.ts';
import { type Layer, REVERBS, type Sound } from '../sound.ts';
import {
  createBubble,
  createCrackle,
  createStereoPair,
  createWhoosh,
  delayLayers,
  scatterGrains,
} from '../sources.ts';

/** A swell that brightens as it breaks, then foam draining back. */
function createWave(startSec: number, levelDb: number): Layer[] {
  const getCentreHz = createCurve([0, 220], [1.8, 420], [2.4, 1000], [7, 550]);
  const getGain = createCurve([0, 0], [1.6, 0.45], [2.4, 1], [3.6, 0.5], [5, 0.2], [7, 0]);
  return delayLayers(startSec, [
    ...createStereoPair(`wave${startSec}`, levelDb, (seed) =>
      applyEnvelope(createBandNoise(seed, 7, getCentreHz, 0.35), getGain),
    ),
    ...delayLayers(
      1.8,
      createStereoPair(`foam${startSec}`, levelDb - 13, (seed) => createWhoosh(seed, 5, 3800, 0.5)),
    ),
    ...scatterGrains({
      seed: `wash${startSec}`,
      count: 90,
      spanSec: [2.3, 6.5],
      levelDb: [levelDb - 19, levelDb - 26],
      frequencyHz: [500, 2800],
      createGrain: createBubble,
    }),
  ]);
}

const scatterRaindrops = (count: number, levelDb: number) =>
  scatterGrains({
    seed: 'raindrops',
    count,
    spanSec: [0, LOOP_SEC],
    levelDb: [levelDb, levelDb],
    frequencyHz: [900, 6000],
    createGrain: createCrackle,
  });

const getSlowGust = createLfo(2, 0.2, 0.6);
const getFastGust = createLfo(5, 0.1, 0.4);
const getGust: Curve = (seconds) => getSlowGust(seconds) + getFastGust(seconds + 0.6);

export const WATER_AMBIENCES: Record<string, Sound> = {
  sea: {
    lufs: -31,
    reverb: REVERBS.close,
    createLayers: () => [
      ...createNoiseBed('surf', {
        centreHz: 320,
        q: 0.3,
        levelDb: -11,
        getGain: createLfo(1, 0.6, 1),
      }),
      ...createWave(0.2, -1),
      ...createWave(6.1, -5),
      ...createWave(11, 0),
      ...createWave(17.2, -3),
    ],
  },
  rain: {
    lufs: -32,
    reverb: REVERBS.room,
    createLayers: () => [
      ...createNoiseBed('rain', {
        centreHz: 2200,
        q: 0.3,
        levelDb: 0,
        getGain: createLfo(2, 0.8, 1),
      }),
      ...createNoiseBed('roof', { centreHz: 380, q: 0.4, levelDb: -6 }),
      ...scatterRaindrops(1600, -3),
      ...scatterGrains({
        seed: 'gutter',
        count: 70,
        spanSec: [0, LOOP_SEC],
        levelDb: [-8, -8],
        frequencyHz: [800, 2200],
        createGrain: createBubble,
      }),
    ],
  },
  storm: {
    lufs: -28,
    reverb: REVERBS.room,
    createLayers: () => [
      ...createNoiseBed('rumble', {
        centreHz: 110,
        q: 0.5,
        levelDb: -2,
        getGain: createLfo(3, 0.5, 1),
      }),
      ...createNoiseBed('gale', {
        centreHz: (seconds) => 250 + 600 * getGust(seconds),
        q: 0.7,
        levelDb: 0,
        getGain: getGust,
      }),
      ...createNoiseBed('wires', {
        centreHz: (seconds) => 380 + 620 * getGust(seconds),
        q: 14,
        levelDb: -5,
        getGain: getGust,
      }),
      ...createNoiseBed('downpour', {
        centreHz: 2800,
        q: 0.35,
        levelDb: -5,
        getGain: (seconds) => getGust(seconds - 0.5),
      }),
      ...scatterRaindrops(1500, -17),
    ],
  },
  underwater: {
    lufs: -32,
    reverb: REVERBS.hall,
    createLayers: () => [
      ...createNoiseBed('pressure', {
        centreHz: 120,
        q: 0.8,
        levelDb: 0,
        getGain: createLfo(3, 0.55, 1),
      }),
      ...createNoiseBed('current', {
        centreHz: createLfo(2, 280, 520),
        q: 1.6,
        levelDb: -4,
        getGain: createLfo(4, 0.4, 1),
      }),
      ...[1.5, 6.2, 9.4, 14.8, 19.7].flatMap((startSec) =>
        scatterGrains({
          seed: `bubbles${startSec}`,
          count: 12,
          spanSec: [startSec, startSec + 1.7],
          levelDb: [0, -9],
          frequencyHz: [260, 900],
          createGrain: createBubble,
        }),
      ),
    ],
  },
};
