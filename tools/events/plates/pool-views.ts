/** The Sounder hall from just above the water of its pool. */
import type { Picture } from '../../scenery/kit/types';
import { SOUNDER_HALL } from '../../scenery/places/sounder-hall';

export const POOL_LIT: Picture = {
  ...SOUNDER_HALL,
  camera: { eye: [0, 1.3, -6.9], focal: 1.1, horizon: -0.12 },
};
