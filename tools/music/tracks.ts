import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Score } from './score.ts';

export const listTrackIds = () =>
  readdirSync(join(import.meta.dirname, 'scores')).map((fileName) => basename(fileName, '.ts'));

export async function loadScore(trackId: string): Promise<Score> {
  return (await import(`./scores/${trackId}.ts`)).default;
}

/** The ids given on the command line, or every id when there are none. */
export function getRequestedIds(knownIds: string[]): string[] {
  const requestedIds = process.argv.slice(2);
  const unknownId = requestedIds.find((id) => !knownIds.includes(id));
  if (unknownId)
    throw new Error(`Unknown id "${unknownId}". Expected one of: ${knownIds.join(', ')}`);
  return requestedIds.length > 0 ? requestedIds : knownIds;
}
