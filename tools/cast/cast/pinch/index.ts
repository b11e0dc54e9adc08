/** Pinch, the maintenance crab. He does not use the face rig. */
import { finish } from '../../kit/light';
import type { Art } from '../../kit/svg';
import { DEFAULT_RIM } from '../../sprite';
import type { SpriteSet } from '../../sprite-set';
import { body } from './body';
import { drawPinchFace } from './face';

const drawPinchBody = (rim = DEFAULT_RIM): Art => finish(rim, body);

export const pinch: SpriteSet = {
  id: 'pinch',
  outfits: [{ name: 'everyday', drawBody: drawPinchBody }],
  expressions: ['neutral', 'smile', 'surprised'],
  drawFace: drawPinchFace,
  eyeCentre: [445, 386],
  portrait: { expression: 'neutral', size: 600 },
};
