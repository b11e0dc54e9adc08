// Usage: npm run brand -w tools
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { ASSETS_DIRECTORY } from '@tidelock/story/content';
import sharp from 'sharp';

const outputDirectory = join(ASSETS_DIRECTORY, 'brand');
const openSource = (name: string) => sharp(join(import.meta.dirname, name), { density: 144 });

mkdirSync(outputDirectory, { recursive: true });
// The App Store refuses an icon with an alpha channel.
await openSource('icon.svg').resize(1024).removeAlpha().toFile(join(outputDirectory, 'icon.png'));
// Android masks an adaptive icon to its middle two thirds.
await openSource('icon.svg')
  .resize(684)
  .extend({ top: 170, bottom: 170, left: 170, right: 170, extendWith: 'copy' })
  .toFile(join(outputDirectory, 'adaptive-icon.png'));
await openSource('wordmark.svg')
  .resize(1066)
  .png({ palette: true })
  .toFile(join(outputDirectory, 'wordmark.png'));
await openSource('moon.png').webp({ quality: 85 }).toFile(join(outputDirectory, 'moon.webp'));
