import type { Picture } from './kit/types';
import { LOW_QUARTER } from './places/low-quarter';
import { SEA_WALL_NIGHT, SEA_WALL_NOON, SEA_WALL_SUNSET } from './places/sea-wall';

/** Outdoor backgrounds, by file name. */
export const EXTERIORS: Record<string, Picture> = {
  'wall-walk-noon': SEA_WALL_NOON,
  'wall-walk-sunset': SEA_WALL_SUNSET,
  'wall-walk-moon': SEA_WALL_NIGHT,
  'low-quarter-dusk': LOW_QUARTER,
};
