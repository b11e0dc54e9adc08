/** The wall walk on the Night, at the eye level of a child. */
import type { Picture } from '../../scenery/kit/types';
import { WALL_WALK } from '../../scenery/places/wall-walk';

export const STORM_WALK: Picture = {
  ...WALL_WALK.storm,
  camera: { eye: [-0.6, 1.25, -26.6], focal: 1.05, horizon: -0.04 },
};
