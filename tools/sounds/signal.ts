/** Mono generators, envelopes and filters. */
import { convertDbToGain, countFrames, createRandom, SAMPLE_RATE } from '../music/audio.ts';

export type Signal = Float32Array;
/** A parameter as a function of seconds from the start of its signal. */
export type Curve = (seconds: number) => number;
export type Mode = [frequencyHz: number, amplitude: number, decaySec: number];

export const TWO_PI = 2 * Math.PI;

const toCurve = (value: number | Curve): Curve => (typeof value === 'number' ? () => value : value);

/** Interpolates linearly between points sorted by time, and holds the first and last value. */
export function createCurve(...points: [seconds: number, value: number][]): Curve {
  return (seconds) => {
    const nextIndex = points.findIndex((point) => point[0] > seconds);
    if (nextIndex === 0) return points[0][1];
    if (nextIndex === -1) return points[points.length - 1][1];
    const [startSec, startValue] = points[nextIndex - 1];
    const [endSec, endValue] = points[nextIndex];
    return startValue + ((endValue - startValue) * (seconds - startSec)) / (endSec - startSec);
  };
}

/** Rises linearly over `attackSec`, then falls by 60 dB over `decaySec`. */
export function createDecay(attackSec: number, decaySec: number): Curve {
  return (seconds) =>
    seconds < attackSec
      ? seconds / attackSec
      : convertDbToGain((-60 * (seconds - attackSec)) / decaySec);
}

/** A Hann window of `durationSec`. */
export function createWindow(durationSec: number): Curve {
  return (seconds) => Math.sin((Math.PI * seconds) / durationSec) ** 2;
}

/** Smooth value noise between -1 and 1, with `rateHz` random points a second. */
export function createDrift(seed: string, rateHz: number): Curve {
  const values = Float32Array.from({ length: 4096 }, createRandom(seed));
  return (seconds) => {
    const index = Math.floor(seconds * rateHz);
    const weight = Math.sin((Math.PI / 2) * (seconds * rateHz - index)) ** 2;
    return (
      values[index % values.length] * (1 - weight) + values[(index + 1) % values.length] * weight
    );
  };
}

export const renderSignal = (durationSec: number, getSample: Curve): Signal =>
  new Float32Array(countFrames(durationSec)).map((_, i) => getSample(i / SAMPLE_RATE));

export const applyEnvelope = (signal: Signal, getGain: Curve): Signal =>
  signal.map((sample, i) => sample * getGain(i / SAMPLE_RATE));

const createNoise = (seed: string, durationSec: number) =>
  renderSignal(durationSec, createRandom(seed));

/** Additive oscillator; `harmonics` holds the amplitude of each partial from the fundamental up. */
export function createTone(
  durationSec: number,
  frequencyHz: number | Curve,
  harmonics = [1],
): Signal {
  const getFrequency = toCurve(frequencyHz);
  let phase = 0;
  return renderSignal(durationSec, (seconds) => {
    phase += (TWO_PI * getFrequency(seconds)) / SAMPLE_RATE;
    return harmonics.reduce(
      (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phase),
      0,
    );
  });
}

/** A 12 dB/octave state-variable filter, which stays stable while `cutoffHz` moves. */
export function applyFilter(
  signal: Signal,
  type: 'lowpass' | 'bandpass' | 'highpass',
  cutoffHz: number | Curve,
  q = Math.SQRT1_2,
): Signal {
  const getCutoff = toCurve(cutoffHz);
  let bandState = 0;
  let lowState = 0;
  return signal.map((sample, i) => {
    const gain = Math.tan((Math.PI * getCutoff(i / SAMPLE_RATE)) / SAMPLE_RATE);
    const band = (bandState + gain * (sample - lowState)) / (1 + gain * (gain + 1 / q));
    const low = lowState + gain * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    if (type === 'lowpass') return low;
    return type === 'bandpass' ? band / q : sample - band / q - low;
  });
}

/** Band-passes twice, because one pass over white noise leaves audible hiss above the band. */
export function createBandNoise(
  seed: string,
  durationSec: number,
  centreHz: number | Curve,
  q: number,
): Signal {
  const firstPass = applyFilter(createNoise(seed, durationSec), 'bandpass', centreHz, q);
  return applyFilter(firstPass, 'bandpass', centreHz, q);
}

/** Drives a bank of two-pole resonators, one for each mode, with `excitation`. */
export function applyModes(excitation: Signal, modes: Mode[]): Signal {
  const tailSec = Math.max(...modes.map(([, , decaySec]) => decaySec));
  const output = new Float32Array(excitation.length + countFrames(tailSec));
  for (const [frequencyHz, amplitude, decaySec] of modes) {
    const angle = (TWO_PI * frequencyHz) / SAMPLE_RATE;
    const radius = convertDbToGain(-60 / (decaySec * SAMPLE_RATE));
    const feedback = 2 * radius * Math.cos(angle);
    const inputGain = amplitude * Math.sin(angle);
    let previous = 0;
    let beforePrevious = 0;
    for (let i = 0; i < output.length; i++) {
      const input = i < excitation.length ? inputGain * excitation[i] : 0;
      const sample = input + feedback * previous - radius * radius * beforePrevious;
      beforePrevious = previous;
      previous = sample;
      output[i] += sample;
    }
  }
  return output;
}
