export const SAMPLE_RATE = 44100;
export const AAC_BLOCK_FRAMES = 1024;

/** Interleaved left and right samples at SAMPLE_RATE. */
export type Stereo = Float32Array;

export const countFrames = (seconds: number) => Math.round(seconds * SAMPLE_RATE);

/** Rounds up to whole AAC blocks, so that the encoder appends no padding to a loop. */
export const countLoopFrames = (seconds: number) =>
  Math.ceil(countFrames(seconds) / AAC_BLOCK_FRAMES) * AAC_BLOCK_FRAMES;

export const convertDbToGain = (db: number) => 10 ** (db / 20);

export function sumSquares(samples: Float32Array): number {
  let sum = 0;
  for (let i = 0; i < samples.length; i++) sum += samples[i] ** 2;
  return sum;
}

/** Returns a repeatable generator of uniform values between -1 and 1. */
export function createRandom(seed: string): () => number {
  let state = [...seed].reduce((hash, letter) => Math.imul(hash, 31) + letter.charCodeAt(0), 7);
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return (mixed ^ (mixed >>> 15)) / 2 ** 31;
  };
}

export function addSamples(target: Float32Array, source: Float32Array, gain = 1): void {
  const count = Math.min(target.length, source.length);
  for (let i = 0; i < count; i++) target[i] += gain * source[i];
}

/** Applies raised-cosine fades in place. */
export function fadeEdges(audio: Stereo, fadeInSec: number, fadeOutSec: number): void {
  const getGain = (i: number, seconds: number) =>
    Math.sin((Math.PI / 2) * ((i >> 1) / countFrames(seconds))) ** 2;
  for (let i = 0; i < 2 * countFrames(fadeInSec); i++) audio[i] *= getGain(i, fadeInSec);
  for (let i = 0; i < 2 * countFrames(fadeOutSec); i++) {
    audio[audio.length - 1 - i] *= getGain(i, fadeOutSec);
  }
}

/** The larger channel's jump from the last sample to the first; full scale is 1. */
export const measureSeamStep = (audio: Stereo) =>
  Math.max(
    Math.abs(audio[0] - audio[audio.length - 2]),
    Math.abs(audio[1] - audio[audio.length - 1]),
  );
