import { join } from 'node:path';
import { REPOSITORY_ROOT } from '../scenery/paths';

export const PICTURES_DIRECTORY = join(REPOSITORY_ROOT, 'apps/app/assets/pictures');
export const SHEET_PATH = join(REPOSITORY_ROOT, 'docs/product/sheets/pictures.webp');
