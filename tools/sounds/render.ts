/** Renders sounds into the app's assets: `npm run sounds -w tools -- [id ...]`. */
import { join } from 'node:path';
import { ASSETS_DIRECTORY } from '@tidelock/story/content';
import { selectIds } from '../arguments.ts';
import { countFrames, fadeEdges, type Stereo } from '../music/audio.ts';
import { writeMaster } from '../music/master.ts';
import { addReverb } from '../music/reverb.ts';
import { AMBIENCE_LOOPS, STORY_CUES } from './catalogue.ts';
import { INTERFACE_CUES } from './interface.ts';
import { LOOP_FRAMES } from './loop.ts';
import { type Cue, mixLayers, type Sound } from './sound.ts';
import { delayLayers } from './sources.ts';

/** Silence before a cue, so that AAC pre-echo of its attack does not reach the first sample. */
const LEAD_IN_SEC = 0.025;
const FADE_OUT_FRACTION = 0.15;

function renderCue({ durationSec, reverb, createLayers }: Cue): Stereo {
  const mix = mixLayers(
    delayLayers(LEAD_IN_SEC, createLayers()),
    countFrames(durationSec),
    'truncate',
  );
  addReverb(mix, mix, reverb);
  fadeEdges(mix, LEAD_IN_SEC, FADE_OUT_FRACTION * durationSec);
  return mix;
}

/** Keeps the second of two passes, which starts with the reverb tail of the first. */
function renderAmbience({ reverb, createLayers }: Sound): Stereo {
  const loop = mixLayers(createLayers(), LOOP_FRAMES, 'wrap');
  const twoPasses = new Float32Array(2 * loop.length);
  twoPasses.set(loop);
  twoPasses.set(loop, loop.length);
  addReverb(twoPasses, twoPasses, reverb);
  return twoPasses.slice(loop.length);
}

function writeSound(directory: string, id: string, audio: Stereo, lufs: number): void {
  const { measurement, limitedDb } = writeMaster(
    audio,
    lufs,
    join(ASSETS_DIRECTORY, directory, `${id}.m4a`),
  );
  console.log(id, JSON.stringify({ ...measurement, limitedDb }));
}

const sounds = { ...AMBIENCE_LOOPS, ...STORY_CUES, ...INTERFACE_CUES };
for (const id of selectIds(process.argv.slice(2), Object.keys(sounds))) {
  const { lufs } = sounds[id];
  if (id in AMBIENCE_LOOPS) writeSound('ambience', id, renderAmbience(AMBIENCE_LOOPS[id]), lufs);
  else if (id in STORY_CUES) writeSound('sounds', id, renderCue(STORY_CUES[id]), lufs);
  else writeSound('interface', id, renderCue(INTERFACE_CUES[id]), lufs);
}
