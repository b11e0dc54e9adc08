import { bank } from '../kit/clouds';
import { NOON, SUNSET } from '../kit/lighting';
import { times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Cloud, Lighting, Picture } from '../kit/types';
import { adjustLighting, MOONLESS, moveSun } from '../kit/weather';
import { buildFishingBoat, buildTyreFender } from '../props/boats';
import {
  buildBollard,
  buildCrateStack,
  buildDryingRack,
  buildNetHeap,
  buildPerchedGull,
  buildRopeCoil,
  ROPE,
} from '../props/harbour';
import { grass, tree } from '../props/plants';
import { boat, gull } from '../props/seaside';
import { buildShop, type Shop } from '../props/shopfronts';
import { buildStoneLantern } from '../props/shrine';
import { powerPole, streetLamp, stringWires } from '../props/street';
import { gateTower } from './gate-tower';
import { buildDistantHill } from './hill';
import { buildFireworks, buildLanternNight, buildRegatta, HARBOUR_LEVEL } from './quay-festivals';
import { buildRingWall, RING_HEIGHT } from './ring';
import { buildPlot } from './town';

const HORIZON = -0.06;
const MASONRY = paint.stone(0xc4bca8);
const FLAGSTONES = paint.stone(0xdcd2c0);
const KERB = paint.concrete(0xe8e0d0);

const SHOPS: Shop[] = [
  {
    name: '沖ノ瀬漁協',
    trade: '鮮魚',
    colour: 0x2c6cb8,
    wall: paint.plaster(0xf4eedf),
    width: 7,
    height: 6.4,
  },
  {
    name: 'みなと食堂',
    trade: 'めし処',
    colour: 0xc84434,
    wall: paint.boards(0x94735a),
    width: 6.5,
    height: 6,
    roof: 0x56688a,
  },
  {
    name: '丸八釣具',
    trade: 'つり具',
    colour: 0x2c9078,
    wall: paint.plaster(0xe9d3b8),
    width: 6,
    height: 8.6,
  },
  {
    name: '民宿いそ',
    trade: '民宿',
    colour: 0x34447c,
    wall: paint.plaster(0xf6f4ee),
    width: 8,
    height: 6.2,
    roof: 0xc9694a,
  },
  {
    name: '島田製氷',
    trade: '製氷',
    colour: 0x38a0d8,
    wall: paint.ribbed(0xc0d4d4),
    width: 7,
    height: 8.8,
  },
  {
    name: '浜屋船具',
    trade: '船具',
    colour: 0xc87830,
    wall: paint.boards(0x7a6252),
    width: 8,
    height: 6,
    roof: 0x4a5872,
  },
];

function buildForeground(s: Stage): void {
  s.box([0, -3, -3], [30, 3, 9], FLAGSTONES);
  times(11, (i) => s.box([3 - i * 1.2, -0.2, -7.45], [1.17, 0.3, 0.45], KERB, { chamfer: 0.03 }));
  for (const x of [-5.2, -1.9]) buildBollard(s, [x, 0, -6.9]);
  buildRopeCoil(s, [-2.8, 0, -6.5]);
  s.at([-7.6, HARBOUR_LEVEL + 0.05, -13], { yaw: 0.5 }, () => boat(s, 0x3f88b8));
  s.wire([-5.2, 0.25, -7], [-5.6, -0.4, -14], 0.3, 0.016, ROPE);
  times(16, () => grass(s, [s.random.range(-7, 3), 0, -7.15], s.random.range(0.08, 0.26)));
}

/** The waterfront, which runs along local -z with the water towards -x. */
function buildWaterfront(s: Stage): void {
  const poles: Vec3[][] = [];
  s.at([3.6, 0, -7.5], { yaw: -0.1 }, () => {
    s.box([15, -3, -42], [30, 2.995, 86], FLAGSTONES);
    times(60, (i) => s.box([0.15, -0.2, -0.6 - i * 1.2], [0.45, 0.3, 1.17], KERB));
    times(12, (i) => {
      buildBollard(s, [0.7, 0, -3 - i * 5]);
      s.at([-0.12, -0.55, -2 - i * 2.6], { yaw: -Math.PI / 2 }, () =>
        buildTyreFender(s, [0, 0, 0]),
      );
    });
    for (const z of [-6, -22, -40, -60])
      s.at([1.1, 0, z], { yaw: Math.PI }, () => streetLamp(s, 5.6, z > -10));
    let run = -8;
    for (const shop of SHOPS) {
      s.at([6, 0, run - shop.width / 2], { yaw: -Math.PI / 2 }, () => buildShop(s, shop, 1));
      times(3, (i) =>
        buildCrateStack(
          s,
          [4.4 + s.random.spread(0.4), 0, run - i * 0.9],
          s.random.pick([1, 2, 4]),
        ),
      );
      run -= shop.width + 0.9;
    }
    times(5, (i) => poles.push(powerPole(s, [4.6, 0, 8 - i * 15.5], 11, {}, i % 2 === 1)));
    s.at([-2.2, HARBOUR_LEVEL, -17], { yaw: -1.85 }, () => buildFishingBoat(s, 0x2f7fd0, '大吉丸'));
    s.at([-3.4, HARBOUR_LEVEL, -31], { yaw: -2.3 }, () => buildFishingBoat(s, 0xe05840, '朝日丸'));
    s.at([-4.6, HARBOUR_LEVEL, -46], { yaw: -2.8 }, () => buildFishingBoat(s, 0x38a088, '福丸'));
  });
  stringWires(s, poles);
}

/** The old stone mole and its harbour light. */
function buildMole(s: Stage): void {
  s.at([-7.8, 0, -33], { yaw: 0.12 }, () => {
    s.box([-17, -3, 0], [40, 3.4, 5.5], MASONRY);
    times(5, (i) => s.box([-11, -3, 3 + i * 0.4], [16, 3.15 - i * 0.28, 0.5], MASONRY));
    buildStoneLantern(s, [0, 0.4, 0], 3.9, -0.45);
    tree(s, [-15, 0.4, -1], 3.8);
    s.at([-6.5, 0.4, 1], {}, () => buildDryingRack(s));
    times(3, (i) => buildCrateStack(s, [-9.5 - i * 0.9, 0.4, 1.6], 3 - i));
  });
  for (const x of [-34, -21])
    s.at([x, HARBOUR_LEVEL, -58 - x * 0.2], { yaw: 0.3 }, () =>
      buildFishingBoat(s, 0xe8a030, '海幸丸'),
    );
}

function buildFarShore(s: Stage): void {
  s.box([0, -3, -190], [520, 3.3, 200], MASONRY);
  s.unlit(() =>
    times(4, (row) =>
      times(22, (i) =>
        buildPlot(
          s,
          [
            i * 9.2 - 105 + s.random.spread(1.5),
            0.3 + row * Math.max(0, i - 11) * 0.7,
            -98 - row * 13,
          ],
          3,
        ),
      ),
    ),
  );
  times(9, (i) => s.lamp([i * 11 - 70, 4, -91], 0xff9840, 2, 11, 1.1));
  buildRingWall(s, [0, 0, 175], 340);
  s.at([-72, RING_HEIGHT, -152], { yaw: 0.3 }, () => gateTower(s, 2));
  buildDistantHill(s, [52, 0, -205], 78, 36);
}

function buildWorkingDay(s: Stage): void {
  buildNetHeap(s, [5.9, 0, -15.5], 0.85, 0xc86848);
  buildCrateStack(s, [3, 0, -6.9], 2);
  buildCrateStack(s, [5.1, 0, -9.2], 3);
  s.at([6.6, 0, -11.6], { yaw: -0.4 }, () => buildDryingRack(s));
  buildPerchedGull(s, [-1.93, 0.54, -6.9], -0.3);
  times(7, () =>
    gull(s, [s.random.range(-7, 6), s.random.range(9, 17), s.random.range(-34, -22)], 1),
  );
}

function createQuay(
  lighting: Lighting,
  clouds: Cloud[],
  buildOccasion: (s: Stage) => void,
): Picture {
  return {
    camera: { eye: [0, 3, -1.4], focal: 1.3, horizon: HORIZON },
    lighting: adjustLighting(lighting, {
      water: { swell: 0.19, mirror: lighting.lamps ? 0.95 : 0.62 },
    }),
    clouds,
    mirrors: { water: HARBOUR_LEVEL },
    shadowReach: [28, 200],
    build: (s) =>
      s.parts(buildForeground, buildWaterfront, buildMole, buildFarShore, buildOccasion),
  };
}

const ANVIL: Cloud = {
  seed: 31,
  base: 0.08,
  haze: 0.05,
  lobes: [
    [-0.2, 0.72, 0.1],
    [-0.07, 0.62, 0.09],
    [-0.3, 0.58, 0.11],
    [-0.15, 0.46, 0.14],
    [-0.44, 0.4, 0.11],
    [0.04, 0.34, 0.11],
    [-0.28, 0.26, 0.15],
    [-0.6, 0.24, 0.11],
    [-0.02, 0.18, 0.12],
  ],
};
const SIDE_CLOUDS = [bank(7, -1.5, -0.35, 0.14, 0.38, 0.1), bank(12, 0.25, 1.4, 0.22, 0.4, 0.15)];
const DAYLIGHT = adjustLighting(NOON, {
  sky: { drift: [2.2, 4] },
  water: { near: 0x08a8a8, far: 0x1478b8, glitter: 0x909090 },
});
const AFTERGLOW = adjustLighting(MOONLESS, {
  sky: {
    gradient: [0xf0a080, 0xa878a8, 0x4c509c, 0x20307c, 0x0c1648],
    cloudTones: [0x2c3478, 0x484890, 0x9868a0, 0xe098a0],
    cloudLight: [1, -0.1, 0.1],
    mackerel: 0.35,
    stars: 0.8,
  },
  shade: 0x343c7c,
  haze: { colour: 0x4c4c94, distance: 520 },
});
const FIRELIGHT = adjustLighting(MOONLESS, {
  sky: {
    gradient: [0x50508c, 0x283470, 0x141e54, 0x0c143c, 0x060a28],
    orb: { at: [-0.1, 0.5], radius: 0, glow: 0x301410, reach: 0.6 },
    stars: 0.6,
  },
  key: [-0.2, 0.5, -0.8],
  lit: 0x9870a0,
  rim: 0xffb8a0,
});

export const QUAY = {
  noon: createQuay(DAYLIGHT, [...SIDE_CLOUDS, ANVIL], buildWorkingDay),
  sunset: createQuay(
    adjustLighting(moveSun(SUNSET, -0.08, 0.16, HORIZON), {
      sky: { drift: [6.9, 2.3] },
      water: { glitter: 0xa86020 },
    }),
    SIDE_CLOUDS,
    buildWorkingDay,
  ),
  regatta: createQuay(DAYLIGHT, SIDE_CLOUDS, buildRegatta),
  fireworks: createQuay(FIRELIGHT, [], buildFireworks),
  lanterns: createQuay(AFTERGLOW, [bank(7, -1.6, -0.3, 0.13, 0.3, 0.3)], buildLanternNight),
};
