import { bank } from '../kit/clouds';
import { NOON, SUNSET } from '../kit/lighting';
import { add, mix, polar, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Cloud, Lighting, Picture } from '../kit/types';
import { adjustLighting, MOONLESS, moveSun } from '../kit/weather';
import { buildLanternString, buildStall } from '../props/festival';
import { bush, grass, tree } from '../props/plants';
import { banner } from '../props/seaside';
import { buildStoneLantern, buildTorii, GRANITE } from '../props/shrine';
import { buildShrineHall, buildStoneFox } from '../props/shrine-hall';
import { buildStreamer, buildWishBamboo } from '../props/star-festival';
import { buildHydrangea } from '../props/street-furniture';
import { buildPanorama, getPanoramaMirrors } from './panorama';
import { THUNDERHEAD } from './sea-wall';

const HORIZON = -0.14;
const RING_CENTRE: Vec3 = [-120, -52, -190];
const TERRACE_HEIGHT = 2.4;
const LAWN = paint.leaf(0x70a050);
const STONE = paint.stone(0xd0c8b8);

function buildApproach(s: Stage): void {
  s.box([0, -2, -5.75], [18, 2, 7.5], LAWN);
  s.box([8, -2, -12], [22.6, 2, 5], LAWN);
  s.box([0.6, 0, -8], [3.2, 0.05, 12], STONE);
  times(14, (i) => {
    s.box(
      [0.6, 0, -14.2 - i * 0.36],
      [3.8, ((i + 1) * TERRACE_HEIGHT) / 14 - 0.05, 0.36],
      paint.stone(0xa8a898),
    );
    s.box(
      [0.6, ((i + 1) * TERRACE_HEIGHT) / 14 - 0.05, -14.18 - i * 0.36],
      [3.8, 0.05, 0.42],
      STONE,
    );
  });
  s.box([11, -12, -28], [32, 12 + TERRACE_HEIGHT, 18], paint.stone(0xb0b0a0));
  times(13, (i) => s.box([-3.3 - i * 0.55, 0, -9.3], [0.15, i % 4 ? 0.72 : 0.98, 0.15], GRANITE));
  s.box([-6.6, 0.66, -9.3], [6.6, 0.11, 0.19], GRANITE);
  s.at([0.6, 0, -10.6], { scale: 1.22 }, () => buildTorii(s));
  s.at([0.9, TERRACE_HEIGHT, -27], { scale: 0.95 }, () => buildShrineHall(s));
  for (const side of [-1, 1]) {
    s.rod([0.6 + side * 2, 0.1, -14], [0.6 + side * 2, TERRACE_HEIGHT + 0.1, -19], 0.2, GRANITE);
    buildStoneLantern(s, [0.6 + side * 3.5, 0, -8.6], 1.1, -0.2);
    buildStoneLantern(s, [0.6 + side * 2.6, TERRACE_HEIGHT, -19.6], 0.85);
    s.at([0.6 + side * 2.2, 0, -12.8], { yaw: side > 0 ? Math.PI + 0.3 : -0.3 }, () =>
      buildStoneFox(s),
    );
  }
  times(3, (i) =>
    s.at([4.1, i * 0.8, -14.6 - i * 1.7], {}, () => banner(s, '潮見稲荷', '#fff', '#e04030')),
  );
  s.lamp([0.6, 3.4, -8], 0xff9850, 1.1, 6.5);
}

function buildGrove(s: Stage): void {
  const trees: [Vec3, number][] = [
    [[10, 3, -25], 5.5],
    [[5, 5, -38], 7.5],
    [[-3.5, 2, -37], 5.4],
    [[17, 3, -32], 8],
    [[9.5, 0, -16], 3.6],
    [[16, 0, -20], 5],
  ];
  for (const [foot, radius] of trees) tree(s, foot, radius);
  for (const side of [-1, 1])
    times(7, (_, t) =>
      bush(
        s,
        [0.6 + side * s.random.range(3.1, 3.7), 0.4 + t * 2, -14.3 - t * 4.4],
        s.random.range(0.8, 1.1),
        0.09,
      ),
    );
  times(14, (i) =>
    bush(s, [5.2 + i * 0.55, 0.7 + (i % 2) * 1.3, -13.5 + s.random.spread(1)], 1.2, 0.09, 0.35),
  );
  for (const [x, z] of [
    [5.5, -8.8],
    [6.5, -9.6],
    [-4.3, -8.6],
    [-3.4, -5.2],
    [-4.3, -5.9],
    [4.2, -5.5],
  ])
    buildHydrangea(s, [x, 0.4, z], 0.6);
  times(2600, () =>
    grass(
      s,
      [
        0.6 + s.random.pick([-1, 1]) * (1.65 + s.random.next() ** 1.3 * 6.5),
        0,
        -s.random.range(3.5, 9.3),
      ],
      s.random.range(0.06, 0.26),
      14,
    ),
  );
}

/** The old camphor on the right, whose boughs frame the gate and dapple the path. */
function buildCamphorTree(s: Stage): void {
  const bark = paint.plaster(0x6c5c50);
  const getTrunkPoint = (t: number): Vec3 => [7.2 + Math.sin(t * 5) * 0.4 - t, t * 10, -11];
  // A bundle of twisting stems reads as furrowed bark.
  times(30, (i) =>
    s.tube(
      times(20, (_, t) =>
        add(
          getTrunkPoint(t),
          polar(
            i * 0.21 + t * 1.6 + Math.sin(t * 17 + i * 2) * 0.07,
            0.55 - t * 0.35 + Math.exp(-t * 14) * 0.7,
          ),
        ),
      ),
      s.random.range(0.08, 0.15),
      paint.plaster(0x786450, s.random.range(0.7, 1.15)),
    ),
  );
  s.tube(
    times(25, (_, t) => add(getTrunkPoint(0.27), polar(t * TAU, 0.64))),
    0.07,
    paint.plain(0xe4c880),
  );
  times(58, (_, t) => {
    const tip: Vec3 = [
      9 - t * 9.5 + s.random.spread(1),
      7.4 + t * 3.6 + s.random.spread(2.6 - t * 1.8) + 1,
      -10.5 + s.random.spread(1.6),
    ];
    if (s.random.chance(0.16))
      s.tube(
        times(12, (_, k) =>
          add(mix(getTrunkPoint(0.42 + t * 0.25), tip, k), [0, Math.sin(k * 8 + t * 20) * 0.22, 0]),
        ),
        0.08,
        bark,
      );
    bush(s, tip, s.random.range(0.65, 1.05), 0.085, s.random.range(0.35, 0.9));
  });
  times(26, () =>
    bush(s, [s.random.range(-9, 2), s.random.range(10, 12), s.random.range(-1, 2.5)], 0.5, 0.14),
  );
}

function buildStarFestival(s: Stage): void {
  buildWishBamboo(s, [-3.6, 0, -7.9], 7, 2);
  buildWishBamboo(s, [3.4, 0, -7.6], 7.2, -1.6);
  buildLanternString(s, [-7, 7.6, -8.6], [7, 7.8, -8.6]);
  for (const side of [-1, 1])
    buildLanternString(s, [0.6 + side * 2.4, 4, -11], [0.6 + side * 2.4, 5.6, -22]);
  [0xf878a8, 0x58b8f0, 0xffd050, 0xb080f0].forEach((hex, i) =>
    buildStreamer(s, [[-5, -1.7, 2.3, 5][i], i % 3 ? 6.9 : 7.3, -8.6], hex),
  );
  for (const x of [-4.5, 0.4, 4.5]) s.lamp([x, 6, -7], 0xffb878, 1.7, 5.5);
  s.lamp([0.6, 2.6, -14], 0xffa058, 1.6, 6);
  s.at([5.5, 0, -8.2], { yaw: -0.6 }, () => buildStall(s, 'たこ焼き', 0xd84030));
  s.at([-5.4, 0, -8.2], { yaw: 0.6 }, () => buildStall(s, 'わたあめ', 0x4888d8));
}

function createShrineHill(
  lighting: Lighting,
  clouds: Cloud[],
  ...parts: ((s: Stage) => void)[]
): Picture {
  return {
    camera: { eye: [0, 2.7, 0], focal: 1.2, horizon: HORIZON },
    lighting,
    clouds,
    mirrors: { ...getPanoramaMirrors(RING_CENTRE), floor: lighting.wetness ? 0.05 : undefined },
    shadowReach: [24, 260],
    build: (s) =>
      s.parts(buildApproach, buildGrove, buildCamphorTree, ...parts, () =>
        buildPanorama(s, RING_CENTRE),
      ),
  };
}

const CLOUDS = [
  bank(3, -1.2, 0.4, 0.005, 0.07, 0.4),
  bank(15, -1.5, -0.4, 0.05, 0.3, 0.2),
  THUNDERHEAD,
];
const DRIZZLE = adjustLighting(MOONLESS, {
  sky: {
    gradient: [0xc08ca0, 0x8874a8, 0x505898, 0x303c7c, 0x1c2860],
    cloudTones: [0x2c3470, 0x484c8c, 0x7868a0, 0xb088a8],
    orb: { at: [-0.6, 0.05], radius: 0, glow: 0x503030, reach: 0.4 },
    stars: 0,
    overcast: 0.8,
  },
  lit: 0x5864a4,
  shade: 0x3c4484,
  haze: { colour: 0x6864a0, distance: 260 },
  fog: 0.35,
  wetness: 1,
});

export const SHRINE_HILL = {
  noon: createShrineHill(
    adjustLighting(NOON, { key: [-0.45, 0.72, 0.55], foregroundShade: 0.55 }),
    CLOUDS,
  ),
  sunset: createShrineHill(
    adjustLighting(moveSun(SUNSET, -0.56, 0.07, HORIZON), { key: [-0.9, 0.3, 0.22] }),
    [CLOUDS[0], bank(41, -1.6, -0.55, 0.14, 0.3, 0.1)],
  ),
  night: createShrineHill(adjustLighting(MOONLESS, { sky: { galaxy: [-0.7, 0.3, 0.5] } }), [
    CLOUDS[0],
  ]),
  festival: createShrineHill(DRIZZLE, [], buildStarFestival),
};
