import { label } from '../kit/atlas';
import { bank } from '../kit/clouds';
import { NOON } from '../kit/lighting';
import { times } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Cloud, Lighting, Picture } from '../kit/types';
import { adjustLighting, MOONLESS, RAIN, SIDE_SUNSET } from '../kit/weather';
import { buildFerry } from '../props/ferry';
import { buildLanternString } from '../props/festival';
import { buildCrateStack } from '../props/harbour';
import { potPlant } from '../props/household';
import { grass, tree, vine } from '../props/plants';
import { banner, bench, bicycle, vendingMachine } from '../props/seaside';
import { buildShop, type Shop } from '../props/shopfronts';
import { CABLE, powerPole, streetLamp, stringWires } from '../props/street';
import { buildHydrangea, buildIceStand, buildPostbox } from '../props/street-furniture';
import { buildWorkingTram } from '../props/tram';
import { buildRingWall, RING_HEIGHT } from './ring';

const HORIZON = -0.26;
const TRACK_X = 0.55;
const { plaster, boards } = paint;

const SHOPS: Shop[] = [
  {
    name: '田村商店',
    trade: '甘味処',
    colour: 0x34549c,
    wall: boards(0xa88060),
    width: 6.4,
    height: 6.2,
    roof: 0x56688a,
  },
  {
    name: '沖ノ瀬郵便局',
    trade: '郵便局',
    colour: 0xe04834,
    wall: plaster(0xf8ecd4),
    width: 6.6,
    height: 6.4,
    roof: 0xc9694a,
  },
  {
    name: 'なぎ鮮魚店',
    trade: 'さかな',
    colour: 0x2c7cc8,
    wall: plaster(0xf6f4ee),
    width: 5.6,
    height: 8.6,
  },
  {
    name: '森田酒店',
    trade: '地酒',
    colour: 0x2c7c64,
    wall: boards(0x8c6c54),
    width: 6,
    height: 6,
    roof: 0x4a5872,
  },
  {
    name: '潮書房',
    trade: '本',
    colour: 0xc87830,
    wall: plaster(0xe9d3b8),
    width: 5.4,
    height: 6,
    roof: 0xc9694a,
  },
  {
    name: '喫茶かもめ',
    trade: '喫茶',
    colour: 0xe8902c,
    wall: plaster(0xb8dcd4),
    width: 5.4,
    height: 8.8,
  },
  {
    name: '青木薬局',
    trade: 'くすり',
    colour: 0x38a068,
    wall: plaster(0xf4dcd0),
    width: 6,
    height: 6.6,
  },
  {
    name: '大和金物',
    trade: '金物',
    colour: 0x884878,
    wall: plaster(0xf4eedf),
    width: 6.4,
    height: 6.2,
    roof: 0x3f78ac,
  },
];

function buildRoad(s: Stage): void {
  s.box([0, -1, -60], [200, 1, 130], paint.asphalt(0xb4b4bc));
  s.box([TRACK_X, 0, -60], [1.9, 0.006, 124], paint.stone(0xd4ccc0));
  for (const side of [-1, 1]) {
    s.box([TRACK_X + side * 0.5, 0, -60], [0.13, 0.01, 124], paint.plain(0x4c4450));
    s.box([TRACK_X + side * 0.54, 0, -60], [0.06, 0.022, 124], paint.gloss(0xe0e4ec));
    s.box([side * 2.55, 0, -60], [0.12, 0.004, 124], paint.asphalt(0xfffcf0));
    s.box([side * 4.5, 0, -60], [3, 0.1, 124], paint.stone(0xdcc8b4));
    times(40, () =>
      grass(s, [side * 2.96, 0, -s.random.range(4, 26)], s.random.range(0.06, 0.22), 10),
    );
  }
  for (const radius of [0.2, 0.3, 0.38])
    s.cylinder(
      [-1.3, 0, -6.4],
      radius,
      0.02 - radius * 0.03,
      paint.steel(0x78788c, 1.3 - radius),
      28,
    );
  s.rod([TRACK_X, 5.9, 0], [TRACK_X, 5.9, -80], 0.008, CABLE);
}

function buildShopRows(s: Stage): void {
  for (const side of [-1, 1]) {
    let run = side < 0 ? -9.6 : -8.6;
    times(7, (i) => {
      // Far shops repeat those of the opposite side.
      const shop = SHOPS[(i * 2 + (side + 1) / 2 + (i > 3 ? 3 : 0)) % SHOPS.length];
      s.at([side * 5.3, 0.1, run - shop.width / 2], { yaw: (-side * Math.PI) / 2 }, () =>
        buildShop(s, shop, side),
      );
      if (i < 5)
        times(3, (k) =>
          potPlant(
            s,
            [side * s.random.range(4.2, 4.8), 0.1, run - 2 - k * 0.7],
            s.random.range(0.18, 0.3),
          ),
        );
      run -= shop.width + (i === 2 ? 4 : 0.7);
    });
  }
  tree(s, [-7.2, 2.5, -31.5], 3.1);
  s.sign([-6.1, 3.7, -9.56], 1.3, label('しおソーダ', '#fff', '#2a7fd0'));
  times(4, (i) =>
    vine(
      s,
      [-5.5 - i * 0.5, 6.2, -9.5],
      [-5.5 - i * 0.55, 4.4 + (i % 2), -9.5],
      0.35,
      0.07,
      [0x5a78f0, 0xf080c0],
    ),
  );
}

function buildStreetLife(s: Stage): void {
  s.at([-4.1, 0.1, -8.9], { yaw: 0.4 }, () => buildIceStand(s));
  s.at([-3.7, 0.1, -12.4], { yaw: 1.4 }, () => bench(s));
  buildPostbox(s, [3.2, 0.1, -12.6]);
  s.at([4.75, 0.1, -9], { yaw: -0.7 }, () => vendingMachine(s));
  buildHydrangea(s, [4.1, 0.45, -10.2], 0.45);
  s.at([3.3, 0.1, -16.6], { yaw: 1.1 }, () => bicycle(s, 0x38a0c8));
  times(4, (i) => buildCrateStack(s, [-3.6, 0.1, -17.5 - i], 3 - (i % 3)));
  for (const [x, z] of [
    [-3, -16],
    [3.5, -19],
    [-3, -26],
  ])
    s.at([x, 0, z], {}, () => banner(s, '大売出し', '#fff', '#e0503c'));
  s.at([TRACK_X, 0, -15.5], {}, () => buildWorkingTram(s));
  buildLanternString(s, [-8, 8.2, -12], [3.9, 8.6, -13]);
  for (const x of [-3.4, 3.7]) buildLanternString(s, [x, 3.6, -13.4], [x, 3.6, -24]);
  for (const z of [-13.6, -34]) s.at([-3.2, 0.1, z], {}, () => streetLamp(s, 5, z > -20));
  stringWires(
    s,
    times(6, (i) => powerPole(s, [3.9, 0, 3 - i * 16], 10.5, {}, i % 2 === 1)),
  );
}

/** The Ring closes the street. The ferry passes beyond it, higher than the roofs. */
function buildStreetEnd(s: Stage): void {
  buildRingWall(s, [6, 0, 276], 340);
  s.sign([0, 14.5, -60.6], 5.6, label('▽ 満潮位', '#fff', '#0000'));
  s.unlit(() =>
    s.at([1.5, RING_HEIGHT + 1.9, -71], { yaw: Math.PI, scale: 0.56 }, () => buildFerry(s)),
  );
  for (const x of [-7, 7]) s.lamp([x, 12, -54], 0xffb060, 1.4, 18);
}

function createHighStreet(lighting: Lighting, clouds: Cloud[]): Picture {
  return {
    camera: { eye: [-0.35, 1.9, 0], focal: 1.5, horizon: HORIZON },
    lighting,
    clouds,
    mirrors: lighting.wetness ? { floor: 0 } : {},
    puddles:
      lighting === RAIN
        ? [
            [-1.6, -8.5, 0.9, 1.8],
            [2.1, -6, 0.7, 1.4],
            [-0.8, -4.4, 0.9, 0.6],
          ]
        : undefined,
    shadowReach: [26, 110],
    build: (s) => s.parts(buildRoad, buildShopRows, buildStreetLife, buildStreetEnd),
  };
}

const STREET_END_CLOUD: Cloud = {
  seed: 61,
  base: 0.2,
  haze: 0.06,
  lobes: [
    [-0.48, 1, 0.09],
    [-0.6, 0.9, 0.1],
    [-0.4, 0.86, 0.1],
    [-0.52, 0.72, 0.14],
    [-0.76, 0.72, 0.12],
    [-0.36, 0.54, 0.1],
    [-0.56, 0.46, 0.15],
  ],
};
const CLOUDS = [bank(33, 0.34, 1.3, 0.46, 0.36, 0.15), STREET_END_CLOUD];

export const HIGH_STREET = {
  noon: createHighStreet(adjustLighting(NOON, { key: [-0.36, 0.75, 0.56] }), CLOUDS),
  sunset: createHighStreet(
    adjustLighting(SIDE_SUNSET, {
      key: [-0.42, 0.3, 0.6],
      sky: { drift: [6.9, 2.3] },
      lamps: 0.8,
    }),
    CLOUDS,
  ),
  night: createHighStreet(adjustLighting(MOONLESS, { wetness: 0.22, shade: 0x30407c }), [
    CLOUDS[0],
  ]),
  rain: createHighStreet(RAIN, []),
};
