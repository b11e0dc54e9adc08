import { bank } from '../kit/clouds';
import { NOON } from '../kit/lighting';
import { add, polar, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Cloud, Lighting, Picture } from '../kit/types';
import { adjustLighting, DAWN, MOONLESS, moveSun, STORM } from '../kit/weather';
import { buildPerchedGull } from '../props/harbour';
import { mug, potPlant } from '../props/household';
import { bench, gull } from '../props/seaside';
import { buildSiren, buildSirenLever } from '../props/siren';
import { CABLE, railing, truss } from '../props/street';
import { buildPanorama, getPanoramaMirrors } from './panorama';

const HORIZON = 0.2;
const RING_CENTRE: Vec3 = [0, -68, -185];
const ROOF_CENTRE: Vec3 = [0, 0, -2];
const ROOF_RADIUS = 4.6;
const WHITE = paint.steel(0xecf0ec);

function buildRoofDeck(s: Stage): void {
  const lead = paint.asphalt(0xa4b0bc);
  s.at(ROOF_CENTRE, {}, () => {
    s.poly(
      times(64, (i) => polar((i * TAU) / 64, ROOF_RADIUS)),
      lead,
    );
    times(28, (i) =>
      s.rod(
        polar((i * TAU) / 28, 1.2),
        polar((i * TAU) / 28, ROOF_RADIUS),
        0.022,
        paint.steel(0x98a4b4),
      ),
    );
    for (const radius of [1.2, 3])
      s.tube(
        times(49, (_, t) => polar(t * TAU, radius)),
        0.012,
        paint.steel(0x8894a8),
      );
    s.lathe(
      [0, 0, 0],
      [ROOF_RADIUS - 0.2, 0, ROOF_RADIUS - 0.2, 0.14, ROOF_RADIUS + 0.1, 0.14],
      paint.concrete(0xe8e2d4),
      64,
    );
    railing(
      s,
      times(29, (_, t) => polar(t * TAU + 0.1, ROOF_RADIUS - 0.05)),
      WHITE,
      2,
      0.02,
    );
  });
  s.at([-1.55, 0, -5.5], { yaw: 0.85, scale: 0.96 }, () => buildSiren(s));
  s.at([0.7, 0, -5.7], { yaw: -0.45 }, () => buildSirenLever(s));
  s.tube(
    times(14, (_, t): Vec3 => [0.5 - t * 2, 0.04, -5.6 + Math.sin(t * 7) * 0.2]),
    0.025,
    CABLE,
  );
  s.at([3, 0, -4.5], { yaw: -0.9 }, () => {
    bench(s);
    mug(s, [-0.4, 0.46, 0.05], 0xf8e8c8);
  });
  for (const [x, z] of [
    [-3.1, -4.7],
    [-3.5, -4.2],
  ])
    potPlant(s, [x, 0, z], 0.24);
}

function buildAerial(s: Stage, windStrength: number): void {
  s.at([2, 0, -5.7], {}, () => {
    times(7, (i) =>
      truss(
        s,
        [-0.1, i * 1.1, 0],
        [-0.1, i * 1.1 + 1.1, 0],
        [0.2, 0, 0.05],
        5,
        0.015,
        i % 2 ? WHITE : paint.steel(0xe4543c),
      ),
    );
    for (const [y, yaw] of [
      [5.9, 0.5],
      [6.7, -0.5],
    ]) {
      s.at([0, y, 0], { yaw }, () => {
        s.rod([-1.2, 0, 0], [0.7, 0, 0], 0.014, WHITE);
        times(8, (i) =>
          s.rod(
            [i * 0.26 - 1.15, 0, -0.3 - i * 0.03],
            [i * 0.26 - 1.15, 0, 0.3 + i * 0.03],
            0.008,
            WHITE,
          ),
        );
      });
    }
    for (const anchor of [
      [2.3, 0, 2.6],
      [-1.6, 0, -0.8],
    ] as Vec3[])
      s.rod([0, 5.8, 0], anchor, 0.004, CABLE);
    s.at([0.1, 5.3, 0], { roll: windStrength - 2.5 }, () =>
      times(5, (i) =>
        s.lathe(
          [0, 0.1 + i * 0.2, 0],
          [0.17 - i * 0.022, 0, 0.148 - i * 0.022, 0.2],
          paint.cloth(i % 2 ? 0xffffff : 0xff6838),
        ),
      ),
    );
    s.rod([0, 4.4, 0], [-0.6, 4.55, 0.6], 0.014, CABLE);
    s.lathe([-0.6, 4.4, 0.6], [0.2, 0, 0.06, 0.1, 0.03, 0.17], paint.steel(0x3f6f7c));
    s.blob([-0.6, 4.37, 0.6], [0.06, 0.07, 0.06], paint.lamp(0xffdc98, 1.6));
    s.lamp([-0.6, 4.35, 0.6], 0xffa850, 2, 6.6, 0.3);
    s.lamp([-1.3, 1.6, 1], 0xffa850, 2, 3.8);
  });
}

function buildBirds(s: Stage): void {
  buildPerchedGull(s, add(ROOF_CENTRE, polar(2.2, ROOF_RADIUS - 0.08, 1.1)), 2.8);
  times(6, () =>
    gull(s, [s.random.range(-2, 14), s.random.range(-3, 12), s.random.range(-34, -20)], 1),
  );
}

function buildLightning(s: Stage): void {
  const buildBolt = (start: Vec3, stepCount: number, drift: number, radius: number) => {
    const path = [start];
    times(stepCount, (i) =>
      path.push(add(path[i], [drift + s.random.spread(20), -s.random.range(10, 38), 0])),
    );
    s.tube(path, radius, paint.glow(0xe0f0ff, 9));
    return path;
  };
  const trunk = buildBolt([190, 720, -1300], 34, -1, 1.7);
  for (const index of [5, 10, 15, 20]) buildBolt(trunk[index], 9, index % 2 ? 14 : -14, 0.5);
}

function createTowerRoof(
  lighting: Lighting,
  clouds: Cloud[],
  ...parts: ((s: Stage) => void)[]
): Picture {
  return {
    camera: { eye: [0, 3.7, 0], focal: 1.25, horizon: HORIZON },
    lighting: adjustLighting(lighting, {
      haze: { ...lighting.haze, distance: lighting.haze.distance * 1.5 },
      water: { swell: 0.45 },
    }),
    clouds,
    mirrors: { ...getPanoramaMirrors(RING_CENTRE), floor: lighting.wetness ? 0 : undefined },
    shadowReach: [9, 260],
    build: (s) =>
      s.parts(
        buildRoofDeck,
        () => buildAerial(s, lighting.water.foam ?? 0.45),
        () => buildPanorama(s, RING_CENTRE, !lighting.water.foam),
        ...parts,
      ),
  };
}

const CLOUDS = [
  bank(3, -1.2, 1.2, 0.005, 0.06, 0.4),
  bank(15, -1.5, -0.2, 0.04, 0.3, 0.15),
  bank(8, 0.35, 1.5, 0.04, 0.36, 0.1),
];
const NOON_TOWER: Cloud = {
  seed: 52,
  base: 0.03,
  haze: 0.06,
  lobes: [
    [0.24, 0.56, 0.08],
    [0.15, 0.45, 0.09],
    [0.32, 0.42, 0.1],
    [0.2, 0.28, 0.13],
    [0.42, 0.22, 0.11],
    [0.02, 0.16, 0.1],
    [0.26, 0.12, 0.1],
  ],
};

/** The town has no power, so the only light is a lightning flash. */
const POWER_CUT = adjustLighting(STORM, {
  sky: {
    orb: { at: [0.14, 0.4], radius: 0, glow: 0x486078, reach: 0.5 },
    cloudTones: [0x101c38, 0x284064, 0x5878a4, 0xb8d4f0],
  },
  key: [0.7, 0.65, -0.1],
  lit: 0x88acd8,
  rim: 0xc0e0ff,
  lamps: 0,
  fog: 0.45,
  grade: { wash: 0x182438, washAt: [0.14, 0.6] },
});

export const TOWER_ROOF = {
  noon: createTowerRoof(
    adjustLighting(NOON, {
      key: [0.25, 0.75, 0.6],
      foregroundShade: 0.35,
      water: { near: 0x18a8d0, mirror: 0.15 },
    }),
    [...CLOUDS, NOON_TOWER],
    buildBirds,
  ),
  dawn: createTowerRoof(
    adjustLighting(moveSun(DAWN, 0.16, 0.03, HORIZON), { key: [0.8, 0.32, -0.45] }),
    CLOUDS,
    buildBirds,
  ),
  night: createTowerRoof(
    adjustLighting(MOONLESS, { sky: { galaxy: [0, 0.35, 0.45] } }),
    CLOUDS.slice(0, 2),
  ),
  storm: createTowerRoof(POWER_CUT, [], buildLightning),
};
