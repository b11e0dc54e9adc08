// Usage: npm run thumbnails -w tools
// Derives the small and the far-side copies of each picture that is newer than its copy.
import { mkdirSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ASSETS_DIRECTORY, listMediaPaths } from '@tidelock/story/content';
import sharp, { type Sharp } from 'sharp';

/** The far side's colour matrix. React Native has no filter that works on every platform. */
const MOONLIGHT_MATRIX = [
  [0.6, 0.62, 0, -0.13],
  [0.42, 0.7, 0.04, -0.2],
  [0.06, 0.32, 0.1, 0.24],
];
/** Keeps scenery darker than the figure in front of it. */
const SCENERY_EXPOSURE = 0.58;

async function applyMoonlight(image: Sharp, exposure: number): Promise<Sharp> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    MOONLIGHT_MATRIX.forEach(([red, green, blue, bias], channel) => {
      pixels[offset + channel] =
        exposure * (red * data[offset] + green * data[offset + 1] + blue * data[offset + 2]) +
        bias * 255;
    });
  }
  return sharp(pixels, { raw: { width: info.width, height: info.height, channels: 4 } });
}

const DERIVATIVES: {
  from: string;
  to: string;
  transform: (image: Sharp) => Sharp | Promise<Sharp>;
}[] = [
  { from: 'backgrounds/', to: 'thumbnails/background-', transform: (image) => image.resize(512) },
  // Event pictures keep their subject in the middle, for the portrait and landscape crops.
  {
    from: 'pictures/',
    to: 'thumbnails/picture-',
    transform: (image) =>
      image.extract({ left: 274, top: 224, width: 1500, height: 1500 }).resize(640),
  },
  {
    from: 'backgrounds/',
    to: 'moonlit/background-',
    // Without normalising, a night scene would fall entirely into the matrix's darkest tone.
    transform: (image) =>
      applyMoonlight(image.resize(800).normalise({ upper: 96 }), SCENERY_EXPOSURE),
  },
  { from: 'sprites/', to: 'moonlit/', transform: (image) => applyMoonlight(image, 1) },
];

const getModifiedMs = (path: string) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

for (const { from, to, transform } of DERIVATIVES) {
  for (const path of listMediaPaths().filter(
    (candidate) => candidate.startsWith(from) && !candidate.includes('key-art'),
  )) {
    // The far side's disc does not blink.
    if (path.includes('-blink')) continue;
    const inputPath = join(ASSETS_DIRECTORY, path);
    const outputPath = join(ASSETS_DIRECTORY, path.replace(from, to));
    if (getModifiedMs(outputPath) > getModifiedMs(inputPath)) continue;
    mkdirSync(dirname(outputPath), { recursive: true });
    await (await transform(sharp(inputPath))).webp({ quality: 78 }).toFile(outputPath);
  }
}
