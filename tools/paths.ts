import { join } from 'node:path';
import { ASSETS_DIRECTORY } from '@tidelock/story/content';

export const BACKGROUNDS_DIRECTORY = join(ASSETS_DIRECTORY, 'backgrounds');
export const PICTURES_DIRECTORY = join(ASSETS_DIRECTORY, 'pictures');
export const SHEETS_DIRECTORY = join(import.meta.dirname, '../docs/product/sheets');
