import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Score } from './score.ts';

export const listTrackIds = () =>
  readdirSync(join(import.meta.dirname, 'scores')).map((fileName) => basename(fileName, '.ts'));

export async function loadScore(trackId: string): Promise<Score> {
  return (await import(`./scores/${trackId}.ts`)).default;
}
