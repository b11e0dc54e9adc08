import { convertDbToGain, countFrames, type Stereo, sumSquares } from './audio.ts';

const BLOCK_SAMPLES = 2 * countFrames(0.1);
/** Half the width of the Hann window that averages the blocks' energy. */
const RADIUS_BLOCKS = 35;
/** Fraction of a passage's distance from the mean level, in dB, that is removed. */
const STRENGTH = 0.45;
const MAX_BOOST_DB = 4;

function getLocalEnergy(energies: number[], centreIndex: number): number {
  let energySum = 0;
  let weightSum = 0;
  const endIndex = Math.min(energies.length, centreIndex + RADIUS_BLOCKS);
  for (let index = Math.max(0, centreIndex - RADIUS_BLOCKS); index < endIndex; index++) {
    const weight = Math.cos((Math.PI / 2) * ((index - centreIndex) / RADIUS_BLOCKS)) ** 2;
    energySum += weight * energies[index];
    weightSum += weight;
  }
  return energySum / weightSum;
}

/** Slow gain riding, in place: keeps a solo above the ambience and a tutti from distracting. */
export function levelPassages(audio: Stereo): void {
  const blockCount = Math.ceil(audio.length / BLOCK_SAMPLES);
  const energies = Array.from({ length: blockCount }, (_, index) =>
    sumSquares(audio.subarray(index * BLOCK_SAMPLES, (index + 1) * BLOCK_SAMPLES)),
  );
  const meanEnergy = sumSquares(audio) / blockCount;
  const gains = Array.from({ length: blockCount + 1 }, (_, index) => {
    const deficitDb = 10 * Math.log10(meanEnergy / getLocalEnergy(energies, index));
    return convertDbToGain(Math.min(MAX_BOOST_DB, STRENGTH * deficitDb));
  });
  for (let i = 0; i < audio.length; i++) {
    const blockIndex = Math.floor(i / BLOCK_SAMPLES);
    const fraction = i / BLOCK_SAMPLES - blockIndex;
    audio[i] *= gains[blockIndex] * (1 - fraction) + gains[blockIndex + 1] * fraction;
  }
}
