/** The noon sky and the sea at low tide, seen from Gate Nine's track. */
import { bank } from '../../scenery/kit/clouds';
import { NOON } from '../../scenery/kit/lighting';
import type { Picture } from '../../scenery/kit/types';
import { island } from '../../scenery/props/seaside';

export const GATE_OPENING: Picture = {
  camera: { eye: [0, 4, 0], focal: 1.6, horizon: -0.42 },
  lighting: NOON,
  clouds: [bank(17, 0.15, 1.2, 0.03, 0.6, 0.06), bank(4, -0.9, 0.1, 0.015, 0.16, 0.2)],
  mirrors: { water: 0 },
  shadowReach: [8, 100],
  build: (stage) => island(stage, [900, 0, -1900], 360, 70),
};
