/** Checks scores without rendering them: `npx tsx tools/music/check.ts [id ...]`. */
import { selectIds } from '../arguments.ts';
import { findScoreFaults } from './harmony.ts';
import { buildTimeline } from './score.ts';
import { listTrackIds, loadScore } from './tracks.ts';

for (const trackId of selectIds(process.argv.slice(2), listTrackIds())) {
  const score = await loadScore(trackId);
  const faults = findScoreFaults(score);
  const { durationSec } = buildTimeline(score);
  console.log(
    [`${trackId}: ${durationSec.toFixed(1)} s, ${faults.length} faults`, ...faults].join('\n  '),
  );
  if (faults.length > 0) process.exitCode = 1;
}
