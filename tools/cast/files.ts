/** Output paths and WebP encoding. Names have no extension. */
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ASSETS_DIRECTORY } from '@tidelock/story/content';
import sharp, { type WebpOptions } from 'sharp';

/** Smart subsampling keeps colour from bleeding across the line work. */
export const LOSSY_WEBP: WebpOptions = { quality: 92, alphaQuality: 100, smartSubsample: true };

export const getAssetPath = (name: string): string => join(ASSETS_DIRECTORY, `${name}.webp`);

export async function writeAsset(name: string, png: Buffer, options = LOSSY_WEBP): Promise<void> {
  const path = getAssetPath(name);
  await mkdir(dirname(path), { recursive: true });
  await sharp(png).webp(options).toFile(path);
}
