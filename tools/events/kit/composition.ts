/** A declarative picture: vector layers, back to front, and the light that they share. */
import { join } from 'node:path';
import sharp from 'sharp';
import type { Pt } from '../../cast/kit/curve';
import type { Art } from '../../cast/kit/svg';
import { BACKGROUNDS_DIRECTORY } from '../../paths';
import { decode, draw, over, screen, soften, type Layer } from './layer';
import { photograph, type Lens } from './lens';
import { castShadow, layIn, type SceneLight } from './relight';

interface CompositionCel {
  art: Art;
  blurRadius?: number;
  /** Defaults to true. */
  hasRims?: boolean;
  /** Offset in pixels of the shadow that this cel casts on the previous cel. */
  shadowOffset?: Pt;
}

export interface Composition {
  /** Drawn over the plate, unaffected by `lightMap`. */
  backdrop: { art: Art; blurRadius: number };
  cels: readonly CompositionCel[];
  lightMap: Art;
  light: Pick<SceneLight, 'richness' | 'rims' | 'wrap'>;
  /** Screened over all the cels. */
  glare: Art;
  lens: Lens;
}

/** Paints `composition` over `scene`, in place. */
export async function paintComposition(composition: Composition, scene: Layer): Promise<Layer> {
  const { backdrop, cels, lightMap, glare, lens } = composition;
  over(scene, soften(await draw(backdrop.art), backdrop.blurRadius));
  const light = { ...composition.light, map: await draw(lightMap), air: soften(scene, 40) };
  let previousLayer: Layer | undefined;
  for (const { art, blurRadius, hasRims = true, shadowOffset } of cels) {
    const layer = await draw(art);
    if (shadowOffset && previousLayer) castShadow(scene, layer, previousLayer, shadowOffset, 12);
    layIn(scene, layer, hasRims ? light : { ...light, rims: [] }, blurRadius);
    previousLayer = layer;
  }
  screen(scene, await draw(glare));
  return photograph(scene, lens);
}

/** Enlarges a square crop of a rendered background to the full frame. */
export const loadBackgroundCrop = (id: string, [left, top]: Pt, size: number): Promise<Layer> =>
  decode(
    sharp(join(BACKGROUNDS_DIRECTORY, `${id}.webp`)).extract({
      left,
      top,
      width: size,
      height: size,
    }),
  );
