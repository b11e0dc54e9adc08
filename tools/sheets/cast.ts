/** The sheets of outfits and expressions. Sprites are layered as the app layers them. */
import sharp, { type Sharp } from 'sharp';
import { SPRITE_SETS } from '../cast/cast';
import { getAssetPath, LOSSY_WEBP } from '../cast/files';
import { crop } from '../cast/raster';
import { FACE_BOX } from '../cast/sprite';
import { composeGrid, drawCaption, type Cell } from './grid';

interface Tile {
  caption: string;
  png: Buffer;
}

const FACE_CROP_SIZE = 380;
const CAPTION_HEIGHT = 34;
const CAPTION_STYLE = 'x="50%" y="23" text-anchor="middle" font-size="18" fill="#cfe0ff"';

const composeSprite = (id: string, outfit: string, expression: string): Promise<Buffer> =>
  sharp(getAssetPath(`sprites/${id}-${outfit}`))
    .composite([
      { input: getAssetPath(`sprites/${id}-${expression}`), left: FACE_BOX[0], top: FACE_BOX[1] },
    ])
    .png()
    .toBuffer();

async function composeTiles(
  tiles: Tile[],
  { columnCount, width, height }: { columnCount: number; width: number; height: number },
): Promise<Sharp> {
  const cells: Cell[] = [];
  for (const { caption, png } of tiles) {
    cells.push([
      { input: await sharp(png).resize(width, height).toBuffer(), left: 0, top: 0 },
      { input: drawCaption(caption, width, CAPTION_HEIGHT, CAPTION_STYLE), left: 0, top: height },
    ]);
  }
  return composeGrid(cells, {
    columnCount,
    cellWidth: width,
    cellHeight: height + CAPTION_HEIGHT,
    background: '#24406f',
  }).webp({ ...LOSSY_WEBP, quality: 82 });
}

export async function composeCastSheet(): Promise<Sharp> {
  const tiles = SPRITE_SETS.flatMap(({ id, outfits, portrait }) =>
    outfits.map(async ({ name }) => ({
      caption: `${id}-${name}`,
      png: await composeSprite(id, name, portrait.expression),
    })),
  );
  return composeTiles(await Promise.all(tiles), { columnCount: 6, width: 405, height: 720 });
}

export async function composeExpressionSheet(): Promise<Sharp> {
  const tiles = SPRITE_SETS.flatMap(({ id, outfits, expressions, eyeCentre: [x, y] }) =>
    expressions.map(async (expression) => ({
      caption: `${id}-${expression}`,
      png: await crop(await composeSprite(id, outfits[0].name, expression), [
        x - FACE_CROP_SIZE / 2,
        y - FACE_CROP_SIZE / 2,
        FACE_CROP_SIZE,
        FACE_CROP_SIZE,
      ]),
    })),
  );
  return composeTiles(await Promise.all(tiles), { columnCount: 8, width: 280, height: 280 });
}
