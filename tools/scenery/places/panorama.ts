import { add, polar, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Picture } from '../kit/types';
import { buildFerry } from '../props/ferry';
import { house } from '../props/houses';
import { tree } from '../props/plants';
import { island, windTurbine } from '../props/seaside';
import { gateTower } from './gate-tower';
import { buildRingWall, RING_HEIGHT } from './ring';
import { buildPlot } from './town';

const RADIUS = 205;
const SEA_HEIGHT = RING_HEIGHT - 1;

/** The sea plane for a panorama whose Ring has its street-level centre at `centre`. */
export function getPanoramaMirrors([x, y, z]: Vec3): Picture['mirrors'] {
  return { water: y + SEA_HEIGHT, dry: [x, z, RADIUS] };
}

function buildStreets(s: Stage): void {
  for (let row = -20; row <= 20; row++) {
    for (let column = -20; column <= 20; column++) {
      s.seed(row * 131 + column * 7919 + 9);
      const at: Vec3 = [
        column * 9.2 + row * 2.9 + s.random.spread(1),
        0,
        column * 2.8 - row * 9.4 + s.random.spread(1),
      ];
      const [x, y, z] = s.world(at);
      const inView = Math.abs(x) < 12 - z * 0.82 && z < y * 1.5;
      if (!inView || Math.hypot(at[0], at[2]) > RADIUS - 14) continue;
      if (column % 7 && row % 8) s.unlit(() => buildPlot(s, at, 0));
      else if (column !== 0 && s.random.chance(0.4))
        s.at(at, { yaw: -0.3 }, () => house(s, { width: 6, depth: 5, storeys: 1, lit: 0.6 }));
      else {
        s.blob(add(at, [0, 7.5, 0]), [0.4, 0.4, 0.4], paint.lamp(0xffc878, 2), 1, 3);
        if ((row + column) % 2 === 0 && s.lamps.length < 70)
          s.lamp(add(at, [0, 7.5, 0]), 0xff9840, 2.2, 19, 2.6);
      }
    }
  }
}

/** The town in its basin, the Ring and the open sea, for a high camera. `centre` is at street level. */
export function buildPanorama(s: Stage, centre: Vec3, hasFerry = true): void {
  s.at(centre, {}, () => {
    s.cylinder([0, -1, 0], RADIUS, 1, paint.plaster(0xb4b0a4), 96);
    buildStreets(s);
    buildRingWall(s, [0, 0, 0], RADIUS);
    // The view faces away from Gate Nine, where the Low Quarter's water level depends on the date.
    times(7, (i) => {
      const angle = Math.PI - (i - 3) * (Math.PI / 6) - 0.1;
      s.unlit(() =>
        s.at(
          polar(angle, RADIUS - 2, RING_HEIGHT),
          { yaw: (angle - Math.PI) * 0.6, scale: 0.85 },
          () => gateTower(s, 1 + i),
        ),
      );
    });
    times(12, () => tree(s, polar(Math.PI + s.random.spread(1.6), RADIUS - 12), 4));
    s.lathe([-42, 0, -40], [1.1, 0, 0.7, 24], paint.plaster(0xc87858));
    island(s, [-5200, SEA_HEIGHT, -7500], 1900, 330);
    times(6, (i) => windTurbine(s, [210 + i * 60, SEA_HEIGHT, -520 - i * 130], 46));
    if (!hasFerry) return;
    s.at([-50, SEA_HEIGHT, -262], { yaw: Math.PI - 0.3, scale: 1.2 }, () =>
      s.unlit(() => buildFerry(s)),
    );
  });
}
