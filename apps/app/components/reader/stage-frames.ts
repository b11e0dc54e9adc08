import { getBodyFrame, getFaceFrame } from '../art/sprite-layout';

/** Sprites are laid out once at this scale and moved by transforms, which need no layout pass. */
export const BASE_SCALE = 0.5;
export const BODY_FRAME = getBodyFrame({ x: 0, eyeY: 0, scale: BASE_SCALE });
export const FACE_FRAME = getFaceFrame(BASE_SCALE);

export const PAN_DISTANCE = 18;
/** Wider than the screen by the pan and the shake. */
export const SCENERY_FRAME = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: -PAN_DISTANCE - 10,
  right: -PAN_DISTANCE - 10,
} as const;
