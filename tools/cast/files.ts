/** Output paths and WebP encoding. Names have no extension. */
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp, { type WebpOptions } from 'sharp';

const ASSET_DIRECTORY = join(import.meta.dirname, '../../apps/app/assets');
const SHEET_DIRECTORY = join(import.meta.dirname, '../../docs/product/sheets');

/** Smart subsampling keeps colour from bleeding across the line work. */
const LOSSY: WebpOptions = { quality: 92, alphaQuality: 100, smartSubsample: true };

async function writeWebp(path: string, png: Buffer, options: WebpOptions): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await sharp(png).webp(options).toFile(path);
}

export const getAssetPath = (name: string): string => join(ASSET_DIRECTORY, `${name}.webp`);

export const writeAsset = (name: string, png: Buffer, options = LOSSY): Promise<void> =>
  writeWebp(getAssetPath(name), png, options);

export const writeSheet = (name: string, png: Buffer): Promise<void> =>
  writeWebp(join(SHEET_DIRECTORY, `${name}.webp`), png, { ...LOSSY, quality: 82 });
