/** Physical sound sources shared by the cues and ambiences. */
import { createRandom, SAMPLE_RATE } from '../music/audio.ts';
import { parsePitch } from '../music/notation.ts';
import {
  applyEnvelope,
  applyModes,
  createBandNoise,
  createDecay,
  createTone,
  createWindow,
  type Curve,
  type Mode,
  renderSignal,
  type Signal,
} from './signal.ts';
import type { Layer } from './sound.ts';

export const convertKeyToHz = (key: number) => 440 * 2 ** ((key - 69) / 12);
export const convertPitchToHz = (pitch: string) => convertKeyToHz(parsePitch(pitch));

/** The impulse response of `modes`: a hard strike on metal, glass or wood. */
export const createStrike = (modes: Mode[]) => applyModes(Float32Array.of(1), modes);

export const scaleModes = (modes: Mode[], frequencyRatio: number): Mode[] =>
  modes.map(([frequencyHz, amplitude, decaySec]) => [
    frequencyHz * frequencyRatio,
    amplitude,
    decaySec,
  ]);

/** A tuned bar under a soft mallet. */
export function createChime(frequencyHz: number, decaySec: number): Signal {
  const strike = createStrike([
    [frequencyHz, 1, decaySec],
    [frequencyHz * 1.003, 0.3, decaySec],
    [frequencyHz * 2, 0.12, decaySec / 2],
    [frequencyHz * 4, 0.08, decaySec / 5],
  ]);
  return applyEnvelope(strike, (seconds) => Math.min(1, seconds / 0.003));
}

/** A band of noise with a 1 ms attack: the contact noise of an impact. */
export const createBurst = (seed: string, centreHz: number | Curve, decaySec: number) =>
  applyEnvelope(createBandNoise(seed, decaySec, centreHz, 0.5), createDecay(0.001, decaySec));

/** A low tone whose pitch falls to `frequencyHz`. The harmonics carry it on a phone's speaker. */
export function createThump(frequencyHz: number, decaySec: number): Signal {
  const getFrequency: Curve = (seconds) => frequencyHz * (1 + Math.exp(-seconds / 0.02));
  const tone = createTone(decaySec, getFrequency, [1, 0.5, 0.3, 0.15, 0.08]);
  return applyEnvelope(tone, createDecay(0.004, decaySec));
}

/** A Minnaert bubble: small ones are high and short, and the pitch rises as it surfaces. */
export function createBubble(frequencyHz: number): Signal {
  const decaySec = 0.02 + 50 / frequencyHz;
  const tone = createTone(decaySec, (seconds) => frequencyHz * (1 + (0.7 * seconds) / decaySec));
  return applyEnvelope(tone, createDecay(0.001, decaySec));
}

/** Stick-slip friction: irregular impulses at `getRateHz` that excite `modes`. */
export function createCreak(durationSec: number, getRateHz: Curve, modes: Mode[]): Signal {
  const getRandom = createRandom('creak');
  let phase = 0;
  const impulses = renderSignal(durationSec, (seconds) => {
    phase += getRateHz(seconds) / SAMPLE_RATE;
    if (phase < 1) return 0;
    phase = 0.04 * getRandom();
    return Math.sin((Math.PI * seconds) / durationSec) * (1 + 0.4 * getRandom());
  });
  return applyModes(impulses, modes);
}

interface Grains {
  seed: string;
  count: number;
  spanSec: [start: number, end: number];
  /** Interpolated over the span; each grain is up to 10 dB quieter. */
  levelDb: [start: number, end: number];
  frequencyHz: [min: number, max: number];
  createGrain: (frequencyHz: number) => Signal;
}

/** Places short signals at seeded random times, pitches and pans. */
export function scatterGrains({
  seed,
  count,
  spanSec,
  levelDb,
  frequencyHz,
  createGrain,
}: Grains): Layer[] {
  const getRandom = createRandom(seed);
  const getFraction = () => (getRandom() + 1) / 2;
  return Array.from({ length: count }, () => {
    const progress = getFraction();
    return {
      signal: createGrain(frequencyHz[0] * (frequencyHz[1] / frequencyHz[0]) ** getFraction()),
      startSec: spanSec[0] + progress * (spanSec[1] - spanSec[0]),
      levelDb: levelDb[0] + progress * (levelDb[1] - levelDb[0]) - 10 * getFraction(),
      pan: 0.7 * getRandom(),
    };
  });
}

export const createCrackle = (centreHz: number) => createBurst(`${centreHz}`, centreHz, 0.025);

/** A band of noise that swells and dies away. */
export const createWhoosh = (
  seed: string,
  durationSec: number,
  centreHz: number | Curve,
  q = 0.7,
) => applyEnvelope(createBandNoise(seed, durationSec, centreHz, q), createWindow(durationSec));

/** Calls `createLayers` `count` times, and delays each result by a further `intervalSec`. */
export function repeatLayers(
  count: number,
  intervalSec: number,
  createLayers: (index: number) => Layer[],
): Layer[] {
  return Array.from({ length: count }, (_, index) =>
    delayLayers(index * intervalSec, createLayers(index)),
  ).flat();
}

export const delayLayers = (delaySec: number, layers: Layer[]): Layer[] =>
  layers.map((layer) => ({ ...layer, startSec: (layer.startSec ?? 0) + delaySec }));

/** Two uncorrelated signals panned apart, for a source that surrounds the listener. */
export const createStereoPair = (
  seed: string,
  levelDb: number,
  createSignal: (seed: string) => Signal,
): Layer[] => [-0.8, 0.8].map((pan) => ({ signal: createSignal(`${seed}/${pan}`), levelDb, pan }));
