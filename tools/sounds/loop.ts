/** Building blocks whose end joins their start when mixed into a loop of LOOP_SEC. */
import { countLoopFrames, SAMPLE_RATE } from '../music/audio.ts';
import { applyEnvelope, createBandNoise, createCurve, createTone, type Curve } from './signal.ts';
import type { Layer } from './sound.ts';
import { createStereoPair } from './sources.ts';

export const LOOP_FRAMES = countLoopFrames(24);
export const LOOP_SEC = LOOP_FRAMES / SAMPLE_RATE;
const CROSSFADE_SEC = 1;

/** Goes from `atSeam` to `atPeak` and back, `cycleCount` times a loop. */
export function createLfo(cycleCount: number, atSeam: number, atPeak: number): Curve {
  return (seconds) =>
    atSeam + (atPeak - atSeam) * Math.sin((Math.PI * cycleCount * seconds) / LOOP_SEC) ** 2;
}

/** A tone rounded to whole cycles a loop. */
export const createLoopTone = (frequencyHz: number, harmonics: number[]) =>
  createTone(LOOP_SEC, Math.round(frequencyHz * LOOP_SEC) / LOOP_SEC, harmonics);

interface NoiseBed {
  centreHz: number | Curve;
  q: number;
  levelDb: number;
  getGain?: Curve;
}

/** Continuous stereo noise that overlaps its own start in an equal-power crossfade. */
export function createNoiseBed(
  seed: string,
  { centreHz, q, levelDb, getGain = () => 1 }: NoiseBed,
): Layer[] {
  const durationSec = LOOP_SEC + CROSSFADE_SEC;
  const getPower = createCurve([0, 0], [CROSSFADE_SEC, 1], [LOOP_SEC, 1], [durationSec, 0]);
  return createStereoPair(seed, levelDb, (channelSeed) =>
    applyEnvelope(
      createBandNoise(channelSeed, durationSec, centreHz, q),
      (seconds) => Math.sqrt(getPower(seconds)) * getGain(seconds % LOOP_SEC),
    ),
  );
}
