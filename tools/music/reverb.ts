import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  addSamples,
  convertDbToGain,
  countFrames,
  createRandom,
  SAMPLE_RATE,
  type Stereo,
  sumSquares,
} from './audio.ts';
import { PCM_FORMAT, PCM_STDIN, readPcm } from './ffmpeg.ts';

const PREDELAY_SEC = 0.024;

export interface Reverb {
  /** Time to fall by 60 dB. */
  decaySec: number;
  /** Energy of the reverb relative to its input. */
  wetDb: number;
}

/** Decaying stereo noise whose low-pass cutoff falls over time. */
function createImpulseResponse(decaySec: number): Stereo {
  const getRandom = createRandom('hall');
  const filtered = [0, 0];
  return new Float32Array(2 * countFrames(decaySec * 1.3)).map((_, i) => {
    const seconds = i / 2 / SAMPLE_RATE - PREDELAY_SEC;
    if (seconds < 0) return 0;
    filtered[i % 2] += (0.08 + 0.55 * Math.exp(-2 * seconds)) * (getRandom() - filtered[i % 2]);
    return (
      filtered[i % 2] * Math.min(1, seconds / 0.02) * convertDbToGain((-60 * seconds) / decaySec)
    );
  });
}

/** Adds the reverberation of `send` to `mix` in place. */
export function addReverb(mix: Stereo, send: Stereo, { decaySec, wetDb }: Reverb): void {
  const directory = mkdtempSync(join(tmpdir(), 'reverb-'));
  try {
    const impulsePath = join(directory, 'impulse');
    writeFileSync(impulsePath, createImpulseResponse(decaySec));
    const graph = ['-filter_complex', '[0]highpass=180[send];[send][1]afir'];
    const wet = readPcm([...PCM_STDIN, ...PCM_FORMAT, '-i', impulsePath, ...graph], send);
    addSamples(mix, wet, convertDbToGain(wetDb) * Math.sqrt(sumSquares(send) / sumSquares(wet)));
  } finally {
    rmSync(directory, { recursive: true });
  }
}
