/** The Ring from the ferry's deck at noon. Its radius is reduced so that it fits a portrait crop. */
import { bank } from '../../scenery/kit/clouds';
import { NOON } from '../../scenery/kit/lighting';
import { add, polar, smoothstep, TAU, times, type Vec3 } from '../../scenery/kit/math';
import { paint } from '../../scenery/kit/paint';
import type { Stage } from '../../scenery/kit/stage';
import type { Camera, Cloud, Picture } from '../../scenery/kit/types';
import { adjustLighting } from '../../scenery/kit/weather';
import { gateTower } from '../../scenery/places/gate-tower';
import { buildSirenTower } from '../../scenery/places/town';
import { buildBuoy, buildFishingBoat } from '../../scenery/props/boats';
import { tree } from '../../scenery/props/plants';
import { island, windTurbine } from '../../scenery/props/seaside';

const CAMERA: Camera = { eye: [0, 7, 0], focal: 1.7, horizon: -0.03 };
const RING_CENTRE: Vec3 = [0, 0, -400];
const RING_RADIUS = 170;
const WALL_HEIGHT = 12;
const GATE_COUNT = 12;
const HILL_RADIUS = 78;

const THUNDERHEAD: Cloud = {
  seed: 5,
  base: 0.03,
  haze: 0.04,
  lobes: [
    [0.2, 0.7, 0.1],
    [0.08, 0.6, 0.09],
    [0.3, 0.57, 0.1],
    [0.16, 0.45, 0.14],
    [0.42, 0.38, 0.12],
    [0.0, 0.33, 0.1],
    [0.26, 0.24, 0.16],
    [0.58, 0.2, 0.13],
    [0.76, 0.12, 0.09],
    [-0.12, 0.16, 0.11],
    [0.06, 0.12, 0.13],
  ],
};

function buildRingWall(s: Stage): void {
  const [radius, top] = [RING_RADIUS, WALL_HEIGHT];
  const concrete = paint.concrete(0xd4d0c6);
  s.lathe(
    RING_CENTRE,
    [radius + 6, -1, radius + 3, top - 1, radius + 4, top - 1, radius + 4, top],
    concrete,
    192,
  );
  s.lathe(RING_CENTRE, [radius + 6.3, -1, radius + 5.5, 2], paint.concrete(0x4c6860), 192);
  times(120, (index) =>
    s.at(RING_CENTRE, { yaw: (index * TAU) / 120 }, () => {
      s.box([0, -1, radius + 5], [1.7, top, 6], concrete, { taper: 0.55 });
      s.blob(
        [s.random.spread(4), 0, radius + 8],
        [s.random.range(2, 5), s.random.range(0.3, 1), 1],
        paint.glow(0xf0fcff),
      );
    }),
  );
  s.unlit(() =>
    times(GATE_COUNT, (index) => {
      const angle = -0.24 - (index * TAU) / GATE_COUNT;
      s.at(
        add(RING_CENTRE, polar(angle, radius + 3, top)),
        { yaw: Math.sin(angle) * 0.5, scale: 0.85 },
        () => {
          s.box([0, -15, 0], [17, 15, 16], concrete, { taper: 0.86 });
          s.box([0, -15, 7.8], [8, 12, 1], paint.ribbed(0xd05a3c));
          gateTower(s, index + 1);
        },
      );
    }),
  );
}

function buildHill(s: Stage): void {
  const getHeight = (distance: number): number => 44 * smoothstep(HILL_RADIUS * 1.3, 0, distance);
  s.at(add(RING_CENTRE, [8, 0, 10]), {}, () => {
    s.surface(24, 8, paint.plain(0x47804e), (u, v) =>
      polar(u * TAU, v * HILL_RADIUS, getHeight(v * HILL_RADIUS)),
    );
    times(220, () => {
      const distance = Math.sqrt(s.random.next()) * HILL_RADIUS;
      tree(
        s,
        polar(s.random.spread(1.8), distance, getHeight(distance) - 3),
        s.random.range(4.5, 7),
      );
    });
    s.at([-4, getHeight(0), 0], { scale: 1.7 }, () => buildSirenTower(s));
  });
}

function buildApproach(s: Stage): void {
  island(s, [-1050, 0, -1700], 340, 60);
  times(4, (index) => windTurbine(s, [-350 - index * 62, 0, -760 - index * 70], 44));
  s.at([9.5, 0, -50], { roll: -0.1 }, () => buildBuoy(s, 0xf05038));
  s.at([-46, 0, -120], { yaw: -0.3, scale: 1.3 }, () => buildFishingBoat(s, 0x2f6fc0, '汐見丸'));
}

export const FERRY_VIEW: Picture = {
  camera: CAMERA,
  lighting: adjustLighting(NOON, {
    key: [-0.6, 0.7, 0.45],
    foregroundShade: 0,
    haze: { colour: 0x96caf4, distance: 1300 },
    water: { near: 0x14a8cc },
  }),
  clouds: [bank(2, -1.3, -0.1, 0.015, 0.14, 0.3), bank(3, 0.6, 1.4, 0.03, 0.2, 0.25), THUNDERHEAD],
  mirrors: { water: 0 },
  shadowReach: [60, 600],
  build: (s) => s.parts(buildRingWall, buildHill, buildApproach),
};
