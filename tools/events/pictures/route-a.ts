import { loadBackgroundCrop, paintComposition } from '../kit/composition';
import { defocus } from '../kit/defocus';
import { blank, draw } from '../kit/layer';
import { rolledCamera } from '../kit/roll';
import { snowyLane } from '../props/snowy-lane';
import { BALLAST } from './ballast';
import { BARE_HANDS } from './bare-hands';
import { DOORPOST } from './doorpost';
import { GATE_ROLL_DEGREES, GATE_STOPPED } from './gate-stopped';
import { milkyWay } from './milky-way';
import { STORM_CRANK, STORM_ROLL_DEGREES } from './storm-crank';
import type { EventPicture } from './types';
import { WATCH_REPAIR } from './watch-repair';

export const ROUTE_A_PICTURES: Record<string, EventPicture> = {
  'milky-way': { plates: ['blackout', 'blackout-sky'], paint: milkyWay },
  'gate-stopped': {
    plates: ['gate-opening'],
    async paint(plate) {
      const rolledPlate = await rolledCamera(GATE_ROLL_DEGREES).plate(plate);
      return paintComposition(GATE_STOPPED, defocus(rolledPlate, 6));
    },
  },
  'watch-repair': {
    plates: [],
    async paint() {
      const room = await loadBackgroundCrop('crank-room-night', [400, 100], 1400);
      return paintComposition(WATCH_REPAIR, defocus(room, 18));
    },
  },
  doorpost: { plates: [], paint: () => paintComposition(DOORPOST, blank()) },
  'storm-crank': {
    plates: [],
    async paint() {
      const room = await loadBackgroundCrop('crank-room-storm', [760, 230], 1000);
      const rolledRoom = await rolledCamera(STORM_ROLL_DEGREES).plate(room);
      return paintComposition(STORM_CRANK, defocus(rolledRoom, 14));
    },
  },
  'bare-hands': {
    plates: ['embankment-view'],
    paint: (plate) => paintComposition(BARE_HANDS, defocus(plate, 10)),
  },
  ballast: {
    plates: [],
    paint: async () => paintComposition(BALLAST, defocus(await draw(snowyLane), 22)),
  },
};
