/** The flooded Low Quarter at noon, from the embankment, with the crossing bell to the right. */
import type { Picture } from '../../scenery/kit/types';
import { LOW_QUARTER_LIGHTINGS } from '../../scenery/places/low-quarter';

export const EMBANKMENT_VIEW: Picture = {
  ...LOW_QUARTER_LIGHTINGS.noon,
  camera: { eye: [-6.5, 3.4, 0.8], focal: 1.35, horizon: -0.02 },
};
