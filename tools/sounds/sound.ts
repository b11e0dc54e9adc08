import { convertDbToGain, countFrames, type Stereo, sumSquares } from '../music/audio.ts';
import type { Reverb } from '../music/reverb.ts';
import type { Signal } from './signal.ts';

export interface Layer {
  signal: Signal;
  startSec?: number;
  /** RMS of the signal's loudest 50 ms, in dB relative to the other layers. */
  levelDb?: number;
  /** From -1 (left) to 1 (right). */
  pan?: number;
}

export interface Sound {
  lufs: number;
  reverb: Reverb;
  createLayers: () => Layer[];
}

export interface Cue extends Sound {
  durationSec: number;
}

export const REVERBS = {
  close: { decaySec: 0.3, wetDb: -18 },
  room: { decaySec: 0.6, wetDb: -12 },
  hall: { decaySec: 1.8, wetDb: -7 },
  harbour: { decaySec: 3, wetDb: -8 },
} satisfies Record<string, Reverb>;

const LEVEL_WINDOW_FRAMES = countFrames(0.05);
const HEADROOM_DB = -20;

function measureMaxRms(signal: Signal): number {
  let maxEnergy = 0;
  for (let start = 0; start < signal.length; start += LEVEL_WINDOW_FRAMES) {
    maxEnergy = Math.max(
      maxEnergy,
      sumSquares(signal.subarray(start, start + LEVEL_WINDOW_FRAMES)),
    );
  }
  return Math.sqrt(maxEnergy / LEVEL_WINDOW_FRAMES);
}

/** Mixes with equal-power panning. `overflow` handles samples that fall beyond `frameCount`. */
export function mixLayers(
  layers: Layer[],
  frameCount: number,
  overflow: 'wrap' | 'truncate',
): Stereo {
  const mix = new Float32Array(2 * frameCount);
  for (const { signal, startSec = 0, levelDb = 0, pan = 0 } of layers) {
    const gain = convertDbToGain(HEADROOM_DB + levelDb) / measureMaxRms(signal);
    const leftGain = gain * Math.cos(((pan + 1) * Math.PI) / 4);
    const rightGain = gain * Math.sin(((pan + 1) * Math.PI) / 4);
    const startFrame = countFrames(startSec);
    const count =
      overflow === 'wrap' ? signal.length : Math.min(signal.length, frameCount - startFrame);
    for (let i = 0; i < count; i++) {
      const frame = (startFrame + i) % frameCount;
      mix[2 * frame] += leftGain * signal[i];
      mix[2 * frame + 1] += rightGain * signal[i];
    }
  }
  return mix;
}
