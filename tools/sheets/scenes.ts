/** The sheets of the backgrounds and of the event pictures. */
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { BACKGROUNDS_DIRECTORY, PICTURES_DIRECTORY } from '../paths';
import { composeGrid, drawCaption, type Cell } from './grid';

const GAP = 6;

const listImagePaths = (directory: string): string[] =>
  readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.webp'))
    .sort()
    .map((fileName) => join(directory, fileName));

/** Crops around the centre if the aspect ratio differs. */
const resizeImage = (path: string, width: number, height: number): Promise<Buffer> =>
  sharp(path).resize(width, height).png().toBuffer();

export async function composeBackgroundSheet(): Promise<Sharp> {
  const size = 280;
  const captionHeight = 26;
  const captionStyle = 'x="2" y="18" font-size="16" fill="#e8ecf4"';
  const cells: Cell[] = [];
  for (const path of listImagePaths(BACKGROUNDS_DIRECTORY)) {
    const caption = drawCaption(basename(path, '.webp'), size, captionHeight, captionStyle);
    cells.push([
      { input: await resizeImage(path, size, size), left: GAP, top: GAP },
      { input: caption, left: GAP, top: GAP + size },
    ]);
  }
  return composeGrid(cells, {
    columnCount: 8,
    cellWidth: size + GAP,
    cellHeight: size + captionHeight + GAP,
    endMargin: GAP,
    background: '#10131c',
  }).webp({ quality: 78 });
}

/** Shows each picture whole and in its portrait phone crop. */
export async function composePictureSheet(): Promise<Sharp> {
  const size = 312;
  const portraitWidth = 144;
  const captionHeight = 28;
  const captionStyle = 'y="20" font-size="17" fill="#e8ecf8"';
  const cells: Cell[] = [];
  for (const path of listImagePaths(PICTURES_DIRECTORY)) {
    const caption = drawCaption(basename(path, '.webp'), size, captionHeight, captionStyle);
    cells.push([
      { input: await resizeImage(path, size, size), left: GAP, top: GAP },
      { input: await resizeImage(path, portraitWidth, size), left: size + 2 * GAP, top: GAP },
      { input: caption, left: GAP, top: GAP + size },
    ]);
  }
  return composeGrid(cells, {
    columnCount: 5,
    cellWidth: size + portraitWidth + 3 * GAP,
    cellHeight: size + captionHeight + GAP,
    background: '#10121c',
  }).webp({ quality: 80 });
}
