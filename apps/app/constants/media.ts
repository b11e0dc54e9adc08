import { MEDIA_FILES } from '../assets/story/media-files';

/** Returns the asset `<directory>/<name>`, or null: an old save may name one that is gone. */
export function getMedia(path: string): number | null {
  return MEDIA_FILES[path]?.() ?? null;
}
