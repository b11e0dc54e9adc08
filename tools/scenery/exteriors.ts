import type { Picture } from './kit/types';
import { DRY_QUARTER } from './places/dry-quarter';
import { HIGH_STREET } from './places/high-street';
import { LOW_QUARTER_LIGHTINGS } from './places/low-quarter';
import { PIER } from './places/pier';
import { QUAY } from './places/quay';
import { SEA_TRAM } from './places/sea-tram';
import { SHRINE_HILL } from './places/shrine-hill';
import { TOWER_ROOF } from './places/tower-roof';
import { WALL_WALK } from './places/wall-walk';

/** Below the kit's default, because a town with water and lamps is slow to shade. */
const SUPERSAMPLE = 1.25;

/** Each place's pictures, by lighting. */
const PLACES: Record<string, Record<string, Picture>> = {
  'wall-walk': WALL_WALK,
  'low-quarter': LOW_QUARTER_LIGHTINGS,
  quay: QUAY,
  pier: PIER,
  'tower-roof': TOWER_ROOF,
  'dry-quarter': DRY_QUARTER,
  'high-street': HIGH_STREET,
  'shrine-hill': SHRINE_HILL,
  'sea-tram': SEA_TRAM,
};

/** Outdoor backgrounds, by file name. */
export const EXTERIORS: Record<string, Picture> = Object.fromEntries(
  Object.entries(PLACES).flatMap(([place, pictures]) =>
    Object.entries(pictures).map(([lighting, picture]) => [
      `${place}-${lighting}`,
      { ...picture, supersample: SUPERSAMPLE },
    ]),
  ),
);
