/** Views from the siren tower at eye level. The rail and the lever are drawn with the figure. */
import { bank } from '../../scenery/kit/clouds';
import type { Vec3 } from '../../scenery/kit/math';
import type { Picture } from '../../scenery/kit/types';
import { adjustLighting, moveSun } from '../../scenery/kit/weather';
import { buildPanorama, getPanoramaMirrors } from '../../scenery/places/panorama';
import { TOWER_ROOF } from '../../scenery/places/tower-roof';
import { buildSiren } from '../../scenery/props/siren';

const RING_CENTRE: Vec3 = [22, -68, -110];
const DAWN_HORIZON = 0.12;

export const TOWER_DAWN: Picture = {
  ...TOWER_ROOF.dawn,
  camera: { eye: [0, 1.5, 0], focal: 1.8, horizon: DAWN_HORIZON },
  lighting: adjustLighting(moveSun(TOWER_ROOF.dawn.lighting, -0.35, 0.035, DAWN_HORIZON), {
    key: [-0.85, 0.3, -0.1],
    lit: 0xffb8b0,
    shade: 0x9478b8,
  }),
  clouds: [bank(15, -1.5, -0.45, 0.03, 0.36, 0.12), bank(8, 0.3, 1.5, 0.03, 0.46, 0.1)],
  mirrors: getPanoramaMirrors(RING_CENTRE),
  build: (s) => buildPanorama(s, RING_CENTRE),
};

export const TOWER_STORM: Picture = {
  ...TOWER_ROOF.storm,
  camera: { eye: [0, 1.2, 0], focal: 1.25, horizon: -0.3 },
  lighting: adjustLighting(TOWER_ROOF.storm.lighting, { lamps: 0.15, lit: 0x80a8c0 }),
  mirrors: getPanoramaMirrors(RING_CENTRE),
  build(s) {
    s.at([-1.35, 0, -5.4], { yaw: 0.85, scale: 0.96 }, () => buildSiren(s));
    buildPanorama(s, RING_CENTRE);
  },
};
