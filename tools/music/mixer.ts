import { addSamples, convertDbToGain, countLoopFrames, fadeEdges } from './audio.ts';
import { measureLoudness } from './ffmpeg.ts';
import { levelPassages } from './leveller.ts';
import { getPartNotes, performPart } from './performance.ts';
import { addReverb } from './reverb.ts';
import { LEAD_IN_SEC, renderStem } from './sampler.ts';
import { buildTimeline, type Score, type TimedSection } from './score.ts';

/** A part at level 0 measures REFERENCE.lufs when its dynamics are REFERENCE.velocity. */
const REFERENCE = { lufs: -24, velocity: 70 };
const REVERB_WET_DB = -8;
/** The last chord decays for this long before the file ends and the loop restarts. */
const RELEASE_SEC = 0.4;
const FADE_IN_SEC = 0.02;
const FADE_OUT_SEC = 0.35;

/** The written dynamics averaged over the part's notes, so that a quiet passage stays quiet. */
function getDynamicsDb(sections: TimedSection[], partName: string): number {
  const velocities = sections.flatMap((section) =>
    getPartNotes(section, partName).map((note) => section.getVelocity(partName, note.at)),
  );
  if (velocities.length === 0) throw new Error(`Part "${partName}" has no notes`);
  const meanVelocity = velocities.reduce((sum, velocity) => sum + velocity) / velocities.length;
  // The SoundFont's default velocity curve.
  return 40 * Math.log10(meanVelocity / REFERENCE.velocity);
}

/** Measures each stem and gives it the gain that puts it at its part's `level`. */
export async function mixScore(score: Score) {
  const { sections, durationSec } = buildTimeline(score);
  const frameCount = countLoopFrames(LEAD_IN_SEC + durationSec + RELEASE_SEC);
  const mix = new Float32Array(2 * frameCount);
  const send = new Float32Array(2 * frameCount);
  const gainsDb: Record<string, number> = {};

  for (const [partName, part] of Object.entries(score.parts)) {
    const targetLufs = REFERENCE.lufs + part.level + getDynamicsDb(sections, partName);
    const stem = await renderStem(part, performPart(sections, partName, part), frameCount);
    const gainDb = targetLufs - measureLoudness(stem);
    addSamples(mix, stem, convertDbToGain(gainDb));
    addSamples(send, stem, convertDbToGain(gainDb) * part.reverbSend);
    gainsDb[partName] = Math.round(gainDb);
  }
  addReverb(mix, send, { decaySec: score.reverbSec, wetDb: REVERB_WET_DB });
  levelPassages(mix);
  fadeEdges(mix, FADE_IN_SEC, FADE_OUT_SEC);
  return { mix, gainsDb };
}
