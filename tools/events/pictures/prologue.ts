import { keyArt } from './key-art';
import type { EventPicture } from './types';

export const PROLOGUE_PICTURES: Record<string, EventPicture> = {
  'key-art': { plates: ['moonrise'], paint: keyArt },
};
