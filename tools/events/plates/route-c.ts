import type { Picture } from '../../scenery/kit/types';
import { CHART_ROOM_ARCHIVE } from '../../scenery/places/archive';
import { LOW_QUARTER_LIGHTINGS } from '../../scenery/places/low-quarter';
import { QUAY } from '../../scenery/places/quay';
import { FESTIVAL } from './festival';
import { INLAND_TOWN } from './inland-town';
import { TOWER_DAWN, TOWER_STORM } from './tower-views';

export const ROUTE_C_PLATES = {
  festival: FESTIVAL,
  'fog-street': {
    ...LOW_QUARTER_LIGHTINGS.fog,
    camera: { eye: [0, 1.2, -13.5], focal: 1.35, horizon: -0.1 },
  },
  'archive-window': {
    ...CHART_ROOM_ARCHIVE,
    camera: { eye: [0.4, 1.5, -4.6], focal: 1.05, horizon: -0.36 },
  },
  'lantern-harbour': {
    ...QUAY.lanterns,
    camera: { eye: [-0.6, -0.38, -7.75], focal: 1.5, horizon: 0.48 },
  },
  'tower-storm': TOWER_STORM,
  'tower-dawn': TOWER_DAWN,
  'inland-town': INLAND_TOWN,
} satisfies Record<string, Picture>;
