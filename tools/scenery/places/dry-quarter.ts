import { bank } from '../kit/clouds';
import { NOON } from '../kit/lighting';
import { times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Cloud, Lighting, Picture } from '../kit/types';
import { adjustLighting, SIDE_SUNSET, STORM } from '../kit/weather';
import { buildCrateStack, buildPerchedGull } from '../props/harbour';
import { grass } from '../props/plants';
import { busStop, crossingSignal, roadMirror, tram } from '../props/railway';
import { buildCrossingHut, buildRuin } from '../props/ruins';
import { bicycle, boat } from '../props/seaside';
import { CABLE, powerPole, stringWires } from '../props/street';
import { gateTower } from './gate-tower';
import { buildRingWall, RING_HEIGHT } from './ring';

const HORIZON = -0.2;
const WALLS = [
  paint.plaster(0xf4eedf),
  paint.boards(0x94735a),
  paint.plaster(0xe9d3b8),
  paint.boards(0x88b0b8),
  paint.plaster(0xdfe5e2),
];
const ROOFS = [0x56688a, 0xc9694a, 0x3f78ac, 0x4a5872];
const SIGNS = ['しお湯', '浜田商店', undefined, 'たばこ'];

function buildStreet(s: Stage): void {
  s.box([0, -1, -100], [400, 1, 220], paint.silt(0xe0d0b0));
  for (const side of [-1, 1]) {
    let run = side < 0 ? -12.5 : -15;
    times(9, (i) => {
      const width = s.random.range(5.6, 7.4);
      const index = i * 2 + (side + 1) / 2;
      const ruin = {
        width,
        storeys: index % 5 === 2 ? 1 : 2,
        wall: WALLS[index % WALLS.length],
        roof: ROOFS[(index + i) % ROOFS.length],
        sign: SIGNS[index],
      };
      s.at(
        [side * s.random.range(4.9, 5.7) - run * 0.05, 0, run - width / 2],
        {
          yaw: (-side * Math.PI) / 2 - 0.05,
          pitch: s.random.spread(0.03),
          roll: s.random.spread(0.02),
        },
        () => buildRuin(s, ruin),
      );
      run -= width + s.random.range(1.4, 2.8);
    });
  }
  stringWires(
    s,
    times(6, (i) =>
      powerPole(
        s,
        [4 + i * 0.85, 0, 1 - i * 18],
        10.5,
        { roll: s.random.spread(0.07) },
        i % 2 === 1,
      ),
    ),
    0.05,
  );
  buildRingWall(s, [0, 0, 226], 340);
  s.at([7, RING_HEIGHT, -109], { yaw: 0.15 }, () => gateTower(s, 9));
}

function buildCrossing(s: Stage): void {
  s.at([0, 0, -7.6], { yaw: 0.1 }, () => {
    for (const z of [-0.55, 0.55]) s.box([0, 0, z], [40, 0.07, 0.08], paint.rusty(0x884828));
    times(40, (i) =>
      s.box(
        [i * 0.62 - 12, -0.03, 0],
        [0.22, s.random.range(0.02, 0.06), s.random.range(1.5, 1.9)],
        paint.wood(0x786050),
      ),
    );
  });
  s.at([-2.15, 0, -9], { yaw: 0.25, roll: 0.03, scale: 1.25 }, () => crossingSignal(s));
  s.at([3.5, 0, -11.4], { yaw: -0.12 }, () => buildCrossingHut(s));
  s.at([-3.3, 0, -19], { yaw: 0.4, roll: 0.08 }, () => roadMirror(s));
  s.at([6.2, 0, -10], { yaw: -0.3, roll: -0.14 }, () => busStop(s));
  s.at([0.6, -0.4, -52], { yaw: 0.25, roll: 0.06 }, () => tram(s));
}

function buildDebris(s: Stage): void {
  s.at([-1.2, 0.15, -23], { yaw: 0.7, pitch: 0.4 }, () => boat(s, 0x3f88b8));
  s.at([-4.9, -0.1, -10.6], { yaw: 0.3, pitch: -0.35 }, () => bicycle(s, 0xd85040));
  times(46, () =>
    s.at(
      [s.random.pick([-1, 1]) * s.random.range(2, 6), 0.02, -s.random.range(5, 34)],
      { yaw: s.random.spread(3), roll: s.random.spread(0.1) },
      () =>
        s.box(
          [0, 0, 0],
          [s.random.range(0.3, 1.3), 0.04, 0.16],
          paint.wood(s.random.pick([0x6c5444, 0xb09070, 0x56688a])),
        ),
    ),
  );
  times(240, () => {
    const radius = s.random.range(0.015, 0.06);
    s.blob(
      [s.random.spread(6), 0, -s.random.range(4, 22)],
      [radius * 1.4, radius * 0.7, radius],
      paint.plain(s.random.pick([0xffffff, 0x787c88, 0xc8b8a0])),
      0.8,
      3,
    );
  });
  times(44, () =>
    grass(
      s,
      [s.random.pick([-1, 1]) * s.random.range(2.2, 6), 0, -s.random.range(6, 20)],
      s.random.range(0.1, 0.34),
      12,
    ),
  );
}

/** Crates and a string of work lamps, brought down by the families. */
function buildSalvage(s: Stage): void {
  for (const [x, z, count] of [
    [-3.3, -13.5, 3],
    [-2.6, -14.2, 1],
    [4, -20, 4],
    [3.2, -20.4, 2],
  ])
    buildCrateStack(s, [x, 0, z], count);
  const hooks: Vec3[] = [
    [-4.4, 4.6, -13],
    [5.8, 4.8, -19],
    [-3.8, 4.6, -28],
    [7, 4.6, -40],
  ];
  hooks.slice(1).forEach((hook, i) => {
    const cord = s.wire(hooks[i], hook, 0.6, 0.01, CABLE);
    times(6, (k) => s.blob(cord[2 + k * 3], [0.06, 0.09, 0.06], paint.lamp(0xffd890, 1.8), 1, 4));
    for (const index of [5, 14]) s.lamp(cord[index], 0xffa850, 1.7, 8, 0.45);
  });
  s.blob([2.5, 2.3, -10.1], [0.08, 0.1, 0.08], paint.lamp(0xffd890, 1.8));
  s.lamp([-1.6, 3.8, -7.6], 0xffc090, 1.4, 5.5);
  s.lamp([2.5, 2.3, -9.7], 0xffa850, 2, 6, 0.4);
}

function createDryQuarter(lighting: Lighting, clouds: Cloud[]): Picture {
  return {
    camera: { eye: [0, 2, 0], focal: 1.3, horizon: HORIZON },
    lighting,
    clouds,
    mirrors: { floor: 0 },
    puddles: [
      [0.3, -5.6, 1.3, 0.9],
      [0.4, -11.5, 1.5, 2.4],
      [1.4, -20, 1.8, 4],
      [-3.4, -6, 1, 0.6],
      [2.4, -34, 2, 6],
    ],
    floodLevel: 3.75,
    shadowReach: [26, 140],
    build(s) {
      s.parts(buildStreet, buildCrossing, buildDebris, buildSalvage);
      if (!lighting.wetness) buildPerchedGull(s, [3.4, 3.62, -11.4], 2.7);
    },
  };
}

const CLOUDS = [bank(23, -1.3, 0, 0.26, 0.46, 0.08), bank(29, 0.15, 1.4, 0.2, 0.4, 0.14)];

export const DRY_QUARTER = {
  noon: createDryQuarter(
    adjustLighting(NOON, { key: [-0.3, 0.62, 0.72], sky: { drift: [6.9, 2.3] } }),
    CLOUDS,
  ),
  sunset: createDryQuarter(
    adjustLighting(SIDE_SUNSET, {
      key: [-0.78, 0.3, 0.5],
      sky: { drift: [4.1, 0.6] },
      lamps: 0.7,
    }),
    [bank(23, -1.5, -0.3, 0.26, 0.4, 0.1), CLOUDS[1]],
  ),
  storm: createDryQuarter(
    adjustLighting(STORM, {
      key: [-0.5, 0.7, 0.3],
      lit: 0x547898,
      shade: 0x2c4870,
      sky: { drift: [7, 3] },
    }),
    [],
  ),
};
