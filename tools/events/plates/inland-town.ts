/** An inland town on a clear November night, seen from the roof of Itsuki's block of flats. */
import { label } from '../../scenery/kit/atlas';
import { add, times, type Vec3 } from '../../scenery/kit/math';
import { paint } from '../../scenery/kit/paint';
import type { Stage } from '../../scenery/kit/stage';
import type { Picture } from '../../scenery/kit/types';
import { adjustLighting, STARLIGHT } from '../../scenery/kit/weather';
import { block, house } from '../../scenery/props/houses';
import { island } from '../../scenery/props/seaside';

function buildStreets(s: Stage): void {
  times(16, (row) =>
    times(44, (column) => {
      const at: Vec3 = [(column - 22) * 10.5 + s.random.spread(2), 0, -36 - row * (10 + row * 0.6)];
      if (Math.abs(at[0]) > 10 - at[2] * 0.8) return;
      const size = { width: s.random.range(6.4, 9), depth: 6, lit: 0.22 };
      s.at(at, { yaw: 0.35 }, () => {
        if (row > 3 && s.random.chance(0.14)) block(s, { ...size, storeys: 5 });
        else house(s, { ...size, storeys: 2 });
      });
      if (s.random.chance(0.13)) s.lamp(add(at, [5, 6, 5]), 0xff9840, 2.2, 14, 2);
    }),
  );
}

function buildTyreWarehouse(s: Stage): void {
  s.at([-27, 0, -84], { yaw: 0.35 }, () => {
    s.box([0, 0, 0], [26, 11, 14], paint.ribbed(0xc0ccd8));
    for (const x of [-4, 0, 4]) s.rod([x, 11, 6.8], [x, 15, 6.8], 0.12, paint.steel(0x8894a8));
    s.sign([0, 14, 7], 10, label('タイヤ', '#fff4d8', '#d84838'), paint.litSign(0xffffff));
    s.lamp([0, 10, 10], 0xff9860, 2, 16, 2);
  });
}

function buildMountains(s: Stage): void {
  island(s, [-1500, 0, -2000], 1100, 260);
  island(s, [900, 0, -2400], 1300, 300);
  island(s, [-300, 0, -4200], 1800, 200);
}

export const INLAND_TOWN: Picture = {
  camera: { eye: [0, 22, 0], focal: 1.3, horizon: -0.3 },
  lighting: adjustLighting(STARLIGHT, { sky: { galaxy: [-1.1, 0.25, 0.35] }, lamps: 1 }),
  clouds: [],
  mirrors: {},
  shadowReach: [40, 260],
  build(s) {
    s.box([0, -1, -3000], [9000, 1, 6000], paint.plain(0x606878));
    s.parts(buildTyreWarehouse, buildStreets, buildMountains);
  },
};
