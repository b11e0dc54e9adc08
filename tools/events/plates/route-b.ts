import type { Picture } from '../../scenery/kit/types';
import { CLINIC_DAY, CLINIC_RAIN } from '../../scenery/places/clinic';
import { QUAY } from '../../scenery/places/quay';
import { HARBOUR_LEVEL } from '../../scenery/places/quay-festivals';
import { buildBuoy } from '../../scenery/props/boats';
import { SEPTEMBER_WALL } from './september-wall';
import { TRENCH_WELL } from './trench-well';

export const ROUTE_B_PLATES = {
  sandbar: {
    ...QUAY.noon,
    camera: { eye: [-3, 0.9, -14], focal: 1.3, horizon: 0.26 },
    build(s) {
      QUAY.noon.build(s);
      s.at([-6.2, HARBOUR_LEVEL, -21], { roll: 0.08, scale: 0.8 }, () => buildBuoy(s, 0xf05038));
    },
  },
  'clinic-window': { ...CLINIC_DAY, camera: { eye: [0.2, 1.4, -2.3], focal: 1.5, horizon: 0.2 } },
  'clinic-window-rain': {
    ...CLINIC_RAIN,
    camera: { eye: [0.25, 1.25, -2.5], focal: 1.6, horizon: -0.1 },
  },
  'trench-well': TRENCH_WELL,
  'september-wall': SEPTEMBER_WALL,
} satisfies Record<string, Picture>;
