import { label, rect, text, type Artwork } from '../kit/atlas';
import { bank } from '../kit/clouds';
import { NOON, SUNSET } from '../kit/lighting';
import { times } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Cloud, Lighting, Picture } from '../kit/types';
import { adjustLighting, moveSun, OVERCAST } from '../kit/weather';
import { buildBuoy } from '../props/boats';
import { buildFerry } from '../props/ferry';
import {
  buildBollard,
  buildCrateStack,
  buildPerchedGull,
  buildRopeCoil,
  ROPE,
} from '../props/harbour';
import { sleepingCat } from '../props/household';
import { buildRoof, sashWindow } from '../props/houses';
import { bush, grass, sunflower } from '../props/plants';
import { banner, bench, gull, island, lifeRing, vendingMachine } from '../props/seaside';
import { buildAwning, createCurtainArtwork } from '../props/shopfronts';
import { railing, streetLamp, truss } from '../props/street';
import { gateTower } from './gate-tower';
import { buildDistantHill } from './hill';

const HORIZON = -0.16;
const SEA_LEVEL = -1.4;
const WHITE = paint.steel(0xf0f2ec);

const TIMETABLE: Artwork = {
  size: [240, 320],
  draw(pen) {
    rect(pen, '#fbf8ee', 0, 0, 240, 320);
    rect(pen, '#2460b0', 0, 0, 240, 70);
    text(pen, '#fff', '本土ゆき', 120, 35, 46);
    times(5, (row) => {
      rect(pen, '#d04838', 20, 98 + row * 44, 34, 16);
      times(3, (column) => rect(pen, '#58647c', 72 + column * 52, 100 + row * 44, 38, 12));
      rect(pen, '#b8c0cc', 14, 126 + row * 44, 212, 2);
    });
  },
};

function buildDeck(s: Stage): void {
  s.box([2.3, -4, -58], [9.4, 4, 124], paint.stone(0xdcd6c8));
  times(90, (i) =>
    s.box([-2.25, 0, -i * 0.8], [0.3, 0.16, 0.8], paint.concrete(i % 2 ? 0x50546c : 0xf8cc48)),
  );
  s.box([-0.9, 0, -58], [0.14, 0.004, 120], paint.asphalt(0xfffcf0));
  railing(
    s,
    [
      [6.8, 0, 0],
      [6.8, 0, -112],
    ],
    WHITE,
    2,
  );
  times(9, (i) => buildBollard(s, [-1.65, 0, -6.4 - i * 7]));
  buildPerchedGull(s, [-1.68, 0.54, -6.4], 0.2);
  buildRopeCoil(s, [-1.4, 0, -7.7]);
  for (const z of [-6.4, -13.4]) s.wire([-1.7, 0.25, z], [-6.2, 2.95, -16.5], 0.5, 0.03, ROPE);
  times(5, (i) => s.at([5.4, 0, -20 - i * 19], { yaw: Math.PI }, () => streetLamp(s, 5.6)));
  times(40, () => grass(s, [-2.05, 0, -s.random.range(3, 24)], s.random.range(0.05, 0.2), 10));
  times(4, (i) => buildCrateStack(s, [-1 + (i % 2) * 0.85, 0, -22 - (i >> 1)], 2 + ((i * 2) % 3)));
  s.at([0, 0, -29], {}, () => {
    s.extrude(
      [
        [0.6, 0],
        [-3.4, 1.7],
        [-3.4, 1.5],
        [0.2, 0],
      ],
      -0.6,
      0.6,
      paint.steel(0x4b9aa8),
    );
    for (const z of [-0.6, 0.6])
      railing(
        s,
        [
          [0.5, 0, z],
          [-3.4, 1.7, z],
        ],
        WHITE,
        1,
      );
  });
}

function buildTicketHut(s: Stage): void {
  const boards = paint.boards(0xd8f0e8);
  s.at([5, 0, -13], { yaw: -0.3 }, () => {
    s.box([0, 0, 0], [3.4, 3.1, 2.8], boards);
    s.box([0, 0, 0], [3.46, 0.85, 2.86], paint.boards(0x4894b8));
    s.at([0, 0, 0], { yaw: Math.PI / 2 }, () =>
      buildRoof(s, 3.25, 2.8, 3.4, 0, paint.tile(0xd86848), boards),
    );
    sashWindow(s, [-0.55, 1.05, 1.42], 1.7, 1.1, true);
    s.sign([-0.55, 1.95, 1.56], 1.6, createCurtainArtwork('乗船券売場', '#2c5c9c'));
    s.box([-1, 1.02, 1.6], [0.4, 0.3, 0.25], paint.steel(0x5c7c88), { taper: 0.75 });
    s.at([-0.15, 1.01, 1.68], { scale: 1.8 }, () => sleepingCat(s));
    s.box([-0.55, 0.95, 1.62], [2, 0.06, 0.45], paint.wood(0xb88c5c));
    s.at([-0.55, 2.62, 1.42], {}, () => buildAwning(s, 2.2, 0.75, 0x2c78c8));
    s.sign(
      [0, 3.05, 1.62],
      2.3,
      label('きっぷうりば', '#1c4488', '#fff8e4'),
      paint.litSign(0xffffff),
    );
    s.sign([1.1, 1.65, 1.44], 0.75, TIMETABLE);
    s.at([-1.72, 0, 0], { yaw: -Math.PI / 2 }, () => {
      sashWindow(s, [-0.4, 1.2, 0], 1.1, 1, true);
      lifeRing(s, [0.8, 1.6, 0.08]);
    });
    s.lamp([-0.6, 1.8, 2.2], 0xffa850, 2.4, 5);
    s.at([2.45, 0, 1], {}, () => vendingMachine(s));
    s.at([1.3, 0, 3.4], { yaw: -0.6 }, () => bench(s));
    s.box([-1.7, 0, 1.9], [0.9, 0.34, 0.42], paint.boards(0xb98c62));
    times(3, (i) => {
      bush(s, [i * 0.3 - 2, 0.45, 1.9], 0.25, 0.045);
      sunflower(s, [i * 0.25 - 2.05, 0.3, 1.9], s.random.range(0.8, 1.4));
    });
  });
  for (const z of [-18, -23])
    s.at([3.9, 0, z], {}, () => banner(s, '連絡船のりば', '#fff', '#e0503c'));
}

function buildWelcomeArch(s: Stage): void {
  const coat = paint.steel(0xe0573a);
  s.at([2.3, 0, -40], {}, () => {
    for (const x of [-3.9, 3.5]) truss(s, [x, 0, 0], [x, 6.1, 0], [0.4, 0, 0], 12, 0.05, coat);
    s.box([0, 4.6, 0], [7.6, 1.3, 0.12], coat);
    s.sign(
      [0, 5.25, 0.08],
      7,
      label('ようこそ沖ノ瀬へ', '#1c58a8', '#fffaf0'),
      paint.litSign(0xffffff),
    );
  });
}

/** The Ring from the sea. The town lies below it, so only the hill shows over the top. */
function buildOuterWall(s: Stage): void {
  const concrete = paint.concrete(0xdcd7cb);
  s.at([2.3, 0, -462], {}, () => {
    s.lathe([0, 0, 0], [346, -3, 343, 7, 344, 8.6, 344, 9.4, 338, 9.4], concrete, 200);
    times(61, (i) =>
      s.at([0, 0, 0], { yaw: (i - 30) * 0.026 }, () => {
        if (i === 30) return;
        s.box([0, -3, 345], [1.8, 11, 4], concrete, { taper: 0.6 });
        s.rod([0, 9, 343], [0, 13, 343], 0.06, paint.plain(0x3f6f7c));
        s.blob([0, 13, 343], [0.28, 0.28, 0.28], paint.lamp(0xffdc98, 1.8), 1, 3);
      }),
    );
  });
  s.at([2.3, 0, -112], {}, () => gateTower(s, 1));
  buildDistantHill(s, [85, -8, -290], 120, 50);
}

function buildWater(s: Stage): void {
  s.at([-6.7, SEA_LEVEL, -33.5], { yaw: -Math.PI / 2 }, () => buildFerry(s));
  s.at([-23, SEA_LEVEL, -27], { roll: 0.08 }, () => buildBuoy(s, 0x38b878));
  island(s, [-1300, SEA_LEVEL, -1300], 380, 70);
  times(8, () =>
    gull(s, [s.random.range(-5, 8), s.random.range(11, 19), s.random.range(-32, -20)], 1),
  );
}

function createPier(lighting: Lighting, clouds: Cloud[]): Picture {
  return {
    camera: { eye: [0, 2.2, 0], focal: 1.3, horizon: HORIZON },
    lighting,
    clouds,
    mirrors: { water: SEA_LEVEL, floor: 0 },
    puddles: [
      [0.7, -9.5, 0.9, 1.3],
      [2.2, -17, 1.2, 2.4],
    ],
    shadowReach: [28, 200],
    build: (s) =>
      s.at([-0.5, 0, 0], { yaw: -0.12 }, () =>
        s.parts(buildDeck, buildTicketHut, buildWelcomeArch, buildOuterWall, buildWater),
      ),
  };
}

const SUMMER_TOWER: Cloud = {
  seed: 44,
  base: 0.08,
  haze: 0.05,
  lobes: [
    [0.42, 0.88, 0.1],
    [0.3, 0.76, 0.1],
    [0.53, 0.72, 0.12],
    [0.38, 0.56, 0.15],
    [0.68, 0.5, 0.12],
    [0.14, 0.44, 0.11],
    [0.5, 0.32, 0.17],
    [0.86, 0.3, 0.14],
    [0.2, 0.22, 0.14],
    [-0.04, 0.2, 0.1],
  ],
};
const CLOUDS = [bank(5, -1.4, -0.3, 0.02, 0.26, 0.2), SUMMER_TOWER];

export const PIER = {
  noon: createPier(
    adjustLighting(NOON, { key: [-0.35, 0.75, 0.6], sky: { drift: [4.1, 0.6] } }),
    CLOUDS,
  ),
  sunset: createPier(
    adjustLighting(moveSun(SUNSET, -0.66, 0.07, HORIZON), { key: [-0.85, 0.32, 0.2] }),
    CLOUDS,
  ),
  overcast: createPier(OVERCAST, [bank(5, -1.4, 0.2, 0.02, 0.2, 0.4)]),
};
