import {
  convertDbToGain,
  countFrames,
  measureSeamStep,
  SAMPLE_RATE,
  type Stereo,
} from './audio.ts';
import { encodeAac, measureFileLevels, measureLoudness, readPcm } from './ffmpeg.ts';
import type { Measurement } from './measurements.ts';

/** Leaves 1.5 dB under the true-peak limit for AAC overshoot. */
const LIMITER = { ceilingDb: -2.5, attackSec: 0.02, releaseSec: 0.2 };

/** Applies one fixed gain, then a look-ahead limiter for isolated peaks. */
function normaliseLoudness(audio: Stereo, targetLufs: number) {
  const gain = convertDbToGain(targetLufs - measureLoudness(audio));
  const ceiling = convertDbToGain(LIMITER.ceilingDb) / gain;
  const limits = new Float32Array(audio.length / 2).map((_, i) =>
    Math.min(1, ceiling / Math.max(Math.abs(audio[2 * i]), Math.abs(audio[2 * i + 1]))),
  );
  const attackStep = 1 / countFrames(LIMITER.attackSec);
  const releaseStep = 1 / countFrames(LIMITER.releaseSec);
  for (let i = 1; i < limits.length; i++) {
    limits[i] = Math.min(limits[i], limits[i - 1] + releaseStep);
  }
  for (let i = limits.length - 2; i >= 0; i--) {
    limits[i] = Math.min(limits[i], limits[i + 1] + attackStep);
  }
  return {
    normalised: audio.map((sample, i) => sample * gain * limits[i >> 1]),
    limitedDb: Number((20 * Math.log10(1 / limits.reduce((a, b) => Math.min(a, b)))).toFixed(1)),
  };
}

function measureFile(path: string): Measurement {
  const decoded = readPcm(['-i', path]);
  return {
    durationSec: Number((decoded.length / 2 / SAMPLE_RATE).toFixed(2)),
    ...measureFileLevels(path),
    seamStep: Number(measureSeamStep(decoded).toFixed(5)),
  };
}

/** Normalises and encodes `audio`, then measures the encoded file. */
export function writeMaster(audio: Stereo, targetLufs: number, path: string) {
  const { normalised, limitedDb } = normaliseLoudness(audio, targetLufs);
  encodeAac(normalised, path);
  return { measurement: measureFile(path), limitedDb };
}
