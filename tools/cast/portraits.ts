/** Avatars, busts and silhouettes, cropped from the first outfit. */
import sharp from 'sharp';
import { rasterise } from './raster';
import type { SpriteSet } from './sprite-set';

const AVATAR = { size: 256, eyeLevel: 0.48 };
const BUST = { width: 640, height: 800, eyeLevel: 0.38, viewWidth: 720, viewHeight: 900 };
const SILHOUETTE = { width: 320, height: 400, colour: '#0B0710' };

/** Renders a view centred on the eyes; `eyeLevel` is their fraction of its height. */
function renderAroundEyes(
  spriteSet: SpriteSet,
  [width, height]: readonly [number, number],
  eyeLevel: number,
  outputWidth: number,
): Promise<Buffer> {
  const [x, y] = spriteSet.eyeCentre;
  return rasterise(
    [x - width / 2, Math.round(y - height * eyeLevel), width, height],
    [spriteSet.outfits[0].drawBody(), spriteSet.drawFace(spriteSet.portrait.expression, false)],
    outputWidth / width,
  );
}

export function renderAvatar(spriteSet: SpriteSet): Promise<Buffer> {
  const { size } = spriteSet.portrait;
  return renderAroundEyes(spriteSet, [size, size], AVATAR.eyeLevel, AVATAR.size);
}

export const renderBust = (spriteSet: SpriteSet): Promise<Buffer> =>
  renderAroundEyes(spriteSet, [BUST.viewWidth, BUST.viewHeight], BUST.eyeLevel, BUST.width);

export async function renderSilhouette(bust: Buffer): Promise<Buffer> {
  const { width, height, colour } = SILHOUETTE;
  const alpha = await sharp(bust).resize(width, height).extractChannel('alpha').toBuffer();
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .joinChannel(alpha)
    .png()
    .toBuffer();
}
