import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { AAC_BLOCK_FRAMES, countLoopFrames, SAMPLE_RATE, type Stereo } from './audio.ts';

export const PCM_FORMAT = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '2'];
export const PCM_STDIN = [...PCM_FORMAT, '-i', '-'];
const CONTEXT_FRAMES = 8 * AAC_BLOCK_FRAMES;

function runFfmpeg(args: string[], input?: Stereo) {
  const result = spawnSync('ffmpeg', ['-y', '-nostats', ...args], { input, maxBuffer: 2 ** 30 });
  if (result.status !== 0) throw new Error(`ffmpeg failed: ${result.error ?? result.stderr}`);
  return result;
}

/** Runs ffmpeg with `args` and returns its output as PCM. */
export function readPcm(args: string[], input?: Stereo): Stereo {
  const { stdout } = runFfmpeg([...args, ...PCM_FORMAT, '-'], input);
  return new Float32Array(new Uint8Array(stdout).buffer);
}

function runLoudnessMeter(inputArgs: string[], peakMode: 'true' | 'sample', input?: Stereo) {
  // The meter needs 400 ms blocks, so short sounds are padded.
  const filter = `apad=whole_dur=1,ebur128=framelog=verbose:peak=${peakMode}`;
  const { stderr } = runFfmpeg([...inputArgs, '-af', filter, '-f', 'null', '-'], input);
  const summary = String(stderr).split('Summary:').at(-1)!;
  const readValue = (label: string) => Number(new RegExp(`${label}:\\s+(\\S+)`).exec(summary)?.[1]);
  return { loudnessLufs: readValue('I'), peakDb: readValue('Peak') };
}

/** Integrated loudness (EBU R128) in LUFS. The meter's gate ignores rests. */
export const measureLoudness = (audio: Stereo) =>
  runLoudnessMeter(PCM_STDIN, 'sample', audio).loudnessLufs;

export function measureFileLevels(path: string) {
  const { loudnessLufs, peakDb } = runLoudnessMeter(['-i', path], 'true');
  return { loudnessLufs, truePeakDb: peakDb };
}

/**
 * AAC blocks overlap, so a loop's edges decode cleanly only if the encoder sees what lies beyond
 * them. The audio is encoded between copies of its own end and start, whose packets are then
 * dropped, except the one priming packet that every AAC file begins with.
 */
export function encodeAac(audio: Stereo, path: string): void {
  const frameCount = countLoopFrames(audio.length / 2 / SAMPLE_RATE);
  const loop = new Float32Array(2 * frameCount);
  loop.set(audio);
  const contextSamples = 2 * CONTEXT_FRAMES;
  const wrapped = new Float32Array(loop.length + 2 * contextSamples);
  wrapped.set(loop.subarray(-contextSamples));
  wrapped.set(loop, contextSamples);
  wrapped.set(loop.subarray(0, contextSamples), contextSamples + loop.length);

  const shiftTimestamps = ['-af', `asetpts=PTS-${CONTEXT_FRAMES}`];
  // With amount=0 the noise filter only drops packets.
  const dropContext = [
    '-bsf:a',
    `noise=amount=0:drop=lt(pts\\,-${AAC_BLOCK_FRAMES})+gte(pts\\,${frameCount})`,
  ];
  const codec = ['-c:a', 'aac', '-b:a', '96k'];
  // A timescale of SAMPLE_RATE keeps the edit list, and so the loop length, sample-exact.
  const container = ['-movie_timescale', `${SAMPLE_RATE}`, '-movflags', '+faststart', '-bitexact'];
  mkdirSync(dirname(path), { recursive: true });
  runFfmpeg(
    [...PCM_STDIN, ...shiftTimestamps, ...codec, ...dropContext, ...container, path],
    wrapped,
  );
}
