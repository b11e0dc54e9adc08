import { paintFourChildren } from './four-children';
import { keyArt } from './key-art';
import { paintTheReading } from './the-reading';
import { paintTheRing } from './the-ring';
import type { EventPicture } from './types';

export const PROLOGUE_PICTURES: Record<string, EventPicture> = {
  'key-art': { plates: ['moonrise'], paint: keyArt },
  'the-ring': { plates: ['ferry-view'], paint: paintTheRing },
  'the-reading': { plates: ['pool-lit'], paint: paintTheReading },
  'four-children': { plates: ['storm-walk'], paint: paintFourChildren },
};
