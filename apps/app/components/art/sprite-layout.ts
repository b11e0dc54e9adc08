import type { StageSprite } from '@tidelock/story/runtime';

/** In pixels of a sprite's body image. */
export const SPRITE_CANVAS = {
  width: 900,
  height: 1600,
  eyeY: 400,
  face: { left: 280, top: 230, size: 340 },
};

/** Where a sprite's eyes are on screen, and its points per image pixel. */
export interface SpritePlacement {
  x: number;
  eyeY: number;
  scale: number;
}

interface StageArea {
  width: number;
  height: number;
  /** Width on the left that the sprites keep clear of. */
  insetLeft?: number;
}

const SCALE_PER_HEIGHT = 0.5 / 844;
/** The image pixels across that one sprite needs beside another. */
const SHOULDER_WIDTH = 390;
const SIDE_MARGINS = 200;
const MAX_SPACING = 620;
const LISTENER_SCALE = 0.92;

export function layOutSprites(
  sprites: readonly StageSprite[],
  speakerKey: string | null,
  area: StageArea,
): (StageSprite & SpritePlacement)[] {
  const { height, insetLeft = 0 } = area;
  const width = area.width - insetLeft;
  // A phone on its side shows head and shoulders, or the faces would be too small to read.
  const fullScale = Math.max(height, 560) * SCALE_PER_HEIGHT;
  const groupScale = Math.max(
    fullScale * 0.7,
    Math.min(fullScale, width / (sprites.length * SHOULDER_WIDTH + SIDE_MARGINS)),
  );
  const spacing = Math.min((width * 0.95) / sprites.length, MAX_SPACING * groupScale);

  return sprites.map((sprite, index) => {
    const { character } = sprite;
    const x = insetLeft + width / 2 + (index - (sprites.length - 1) / 2) * spacing;
    const scale =
      groupScale * (sprites.length > 1 && character !== speakerKey ? LISTENER_SCALE : 1);
    // Pinch is knee-high: he perches just above the text window.
    return character === 'pinch'
      ? {
          ...sprite,
          x,
          eyeY: Math.max(height * 0.33, height - 250 - 360 * scale),
          scale: scale * 0.75,
        }
      : { ...sprite, x, eyeY: height * 0.33, scale };
  });
}

export function getBodyFrame({ x, eyeY, scale }: SpritePlacement) {
  const width = SPRITE_CANVAS.width * scale;
  return {
    position: 'absolute',
    left: x - width / 2,
    top: eyeY - SPRITE_CANVAS.eyeY * scale,
    width,
    height: SPRITE_CANVAS.height * scale,
  } as const;
}

export function getFaceFrame(scale: number) {
  const { left, top, size } = SPRITE_CANVAS.face;
  return {
    position: 'absolute',
    left: left * scale,
    top: top * scale,
    width: size * scale,
    height: size * scale,
  } as const;
}
