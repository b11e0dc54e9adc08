import type { Picture } from './kit/types';
import { RADIO_BOOTH } from './places/radio-booth';
import { SOUNDER_HALL } from './places/sounder-hall';

/** Indoor backgrounds, by file name. */
export const INTERIORS: Record<string, Picture> = {
  'sounder-hall-lit': SOUNDER_HALL,
  'radio-booth-moon': RADIO_BOOTH,
};
