import { paintAllClear } from './all-clear';
import { paintArchiveFireworks } from './archive-fireworks';
import { paintFogBoat } from './fog-boat';
import { paintLantern } from './lantern';
import { paintLever } from './lever';
import { paintLongWave } from './long-wave';
import type { EventPicture } from './types';
import { wish } from './wish';

export const ROUTE_C_PICTURES: Record<string, EventPicture> = {
  wish: { plates: ['festival'], paint: wish },
  'fog-boat': { plates: ['fog-street'], paint: paintFogBoat },
  'archive-fireworks': { plates: ['archive-window'], paint: paintArchiveFireworks },
  lantern: { plates: ['lantern-harbour'], paint: paintLantern },
  lever: { plates: ['tower-storm'], paint: paintLever },
  'all-clear': { plates: ['tower-dawn'], paint: paintAllClear },
  'long-wave': { plates: ['inland-town'], paint: paintLongWave },
};
