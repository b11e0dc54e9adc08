import { join } from 'node:path';

export const REPOSITORY_ROOT = join(import.meta.dirname, '../..');
export const BACKGROUNDS_DIRECTORY = join(REPOSITORY_ROOT, 'apps/app/assets/backgrounds');
