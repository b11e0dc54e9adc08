/** Renders sounds into the app's assets: `npm run sounds -w tools -- [id ...]`. */
import { join } from 'node:path';
import { countFrames, fadeEdges } from '../music/audio.ts';
import { writeMaster } from '../music/master.ts';
import { ASSETS_DIRECTORY } from '../music/measurements.ts';
import { addReverb } from '../music/reverb.ts';
import { getRequestedIds } from '../music/tracks.ts';
import { INTERFACE_CUES } from './interface.ts';
import { type Cue, mixLayers } from './sound.ts';

const FADE_IN_SEC = 0.001;
const FADE_OUT_FRACTION = 0.2;

async function renderCue({ durationSec, reverb, createLayers }: Cue) {
  const mix = mixLayers(await createLayers(), countFrames(durationSec), 'truncate');
  addReverb(mix, mix, reverb);
  fadeEdges(mix, FADE_IN_SEC, FADE_OUT_FRACTION * durationSec);
  return mix;
}

for (const id of getRequestedIds(Object.keys(INTERFACE_CUES))) {
  const cue = INTERFACE_CUES[id];
  const path = join(ASSETS_DIRECTORY, 'interface', `${id}.m4a`);
  console.log(id, JSON.stringify(writeMaster(await renderCue(cue), cue.lufs, path)));
}
