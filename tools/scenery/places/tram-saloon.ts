import { circle, label, line, rect, text, type Artwork } from '../kit/atlas';
import { times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';

const HALF_WIDTH = 1.5;
const BAY = 1.1;
const BAY_COUNT = 5;
const FRONT_Z = -0.6 - BAY * BAY_COUNT;
const EAVES = 2.3;
const TEAK = paint.wood(0xa86c40);
const CREAM = paint.plaster(0xf8e8c4);
const BRASS = paint.brass(0xe8c068);
const GREEN = paint.steel(0x3c9484);

/** A point on the arch of the glazed roof; `t` runs from the left eaves to the right. */
const getRoofPoint = (t: number, z: number): Vec3 => [
  -Math.cos(t * Math.PI) * HALF_WIDTH,
  EAVES + Math.sin(t * Math.PI) * 0.7,
  z,
];

function createPosterArtwork(words: string, ground: string): Artwork {
  return {
    size: [400, 110],
    draw(pen) {
      rect(pen, '#fff4dc', 0, 0, 400, 110);
      rect(pen, ground, 6, 6, 388, 98);
      times(3, (i) => circle(pen, '#ffe8a8', 56, 55, 10 + i * 13, 4));
      text(pen, '#fff', words, 245, 44, 46);
      line(
        pen,
        '#fff',
        3,
        times(54, (i) => [112 + i * 5, 86 + Math.sin(i * 0.8) * 4]),
      );
    },
  };
}
const POSTERS = [
  createPosterArtwork('深夜放送', '#384888'),
  createPosterArtwork('しおソーダ', '#3890c0'),
  createPosterArtwork('おたより', '#d06850'),
];

function buildSeat(s: Stage): void {
  const plush = paint.asphalt(0xa84458, s.random.range(0.92, 1.08));
  s.box([0, 0, 0.24], [BAY, 0.36, 0.48], TEAK);
  times(9, (_, t) => s.box([(t - 0.5) * 0.6, 0.1, 0.48], [0.025, 0.16, 0.01], BRASS));
  s.blob([0, 0.42, 0.31], [BAY / 2, 0.075, 0.28], plush, 0.3, 12);
  times(5, (i) => s.blob([(i - 2) * (BAY / 5), 0.67, 0.08], [BAY / 9.6, 0.19, 0.05], plush, 0.35));
}

/** One bay of the side wall, in a frame where +z points across the aisle. */
function buildBay(s: Stage, index: number): void {
  s.box([0, -0.6, 0], [BAY, 1.48, 0.06], TEAK);
  s.box([0, 0.88, 0.02], [BAY, 0.04, 0.16], TEAK);
  for (const x of [-BAY / 2, BAY / 2]) s.box([x, 0.9, 0], [0.08, EAVES - 0.9, 0.06], TEAK);
  s.box([0, 1.78, 0], [BAY, 0.025, 0.03], BRASS);
  s.box([0, 2.08, 0], [BAY, 0.32, 0.04], CREAM);
  for (const y of [2.06, 2.38]) s.box([0, y, 0.02], [BAY, 0.04, 0.08], TEAK);
  s.sign([0, 2.24, 0.035], 0.86, POSTERS[index % POSTERS.length]);
  buildSeat(s);
  s.rod([-BAY / 2, 2.32, 0.62], [BAY / 2, 2.32, 0.62], 0.014, BRASS);
  for (const x of [-0.28, 0.28]) {
    s.at([x, 2.32, 0.62], { yaw: Math.PI / 2, roll: s.random.spread(0.07) }, () => {
      s.box([0, -0.26, 0], [0.024, 0.27, 0.008], paint.plain(0xd8b888));
      s.hoop([0, -0.31, 0], 0.058, 0.009, paint.gloss(0xfff8e8));
    });
  }
}

function buildRoofRib(s: Stage, z: number, hasLamps: boolean): void {
  s.tube(
    times(25, (_, t) => getRoofPoint(t, z)),
    0.032,
    TEAK,
  );
  if (hasLamps) s.lamp([0, 1.5, z + 0.5], 0xffb068, 1.35, 3.6);
  for (const t of [0.3, 0.7]) {
    const [x, y] = getRoofPoint(t, z);
    s.rod([x, y, z], [x, 2.32, z], 0.01, BRASS);
    if (!hasLamps) continue;
    s.at([Math.sign(x) * 1.3, 1.98, z], {}, () => {
      s.tube(
        [
          [Math.sign(x) * 0.2, 0.14, 0],
          [Math.sign(x) * 0.08, 0.24, 0],
          [0, 0.2, 0],
          [0, 0.1, 0],
        ],
        0.01,
        BRASS,
      );
      s.lathe([0, 0.06, 0], [0.075, 0, 0.02, 0.06], BRASS);
      s.blob([0, 0, 0], [0.085, 0.09, 0.085], paint.lamp(0xffd898, 1.3));
      s.lamp([0, -0.05, 0], 0xffa858, 1.35, 3, 0.14);
    });
  }
}

function buildCab(s: Stage): void {
  s.box([0, -0.6, 0], [HALF_WIDTH * 2, 1.35, 0.06], paint.boards(0x3c8c7c));
  s.box([0, 0.75, 0], [HALF_WIDTH * 2, 0.05, 0.24], TEAK);
  for (const x of [-0.8, 0.8]) s.box([x, 0.8, 0], [0.06, 1.5, 0.06], TEAK);
  s.box([0, 2.2, 0], [HALF_WIDTH * 2, 0.12, 0.1], TEAK);
  s.box([0, 2.3, 0], [1.3, 0.38, 0.12], TEAK);
  s.sign([0, 2.49, 0.07], 1.16, label('つぎは 凪', '#ffd890', '#242850'), paint.litSign(0xffffff));
  s.lathe([-0.5, 0, 0.3], [0.17, 0, 0.17, 0.92, 0, 0.92], GREEN);
  s.cylinder([-0.5, 0.92, 0.3], 0.19, 0.03, BRASS);
  s.tube(
    [
      [-0.5, 0.95, 0.3],
      [-0.5, 1.02, 0.3],
      [-0.28, 1.02, 0.35],
      [-0.28, 1.12, 0.35],
    ],
    0.018,
    BRASS,
  );
  s.hoop([0.55, 0.85, 0.25], 0.2, 0.016, BRASS);
  times(3, (i) =>
    s.at([0.55, 0.85, 0.25], { roll: i * 1.047 }, () =>
      s.rod([-0.2, 0, 0], [0.2, 0, 0], 0.01, BRASS),
    ),
  );
  s.lathe([0.98, 1.98, 0.2], [0.09, 0, 0.06, 0.06, 0.04, 0.14, 0.008, 0.16, 0.008, 0.26], BRASS);
}

/** The inside of the tram, looking along the aisle to the cab. Its roof is open to the sky. */
export function buildTramSaloon(s: Stage): void {
  times(20, (i) =>
    s.box(
      [(i - 9.5) * 0.15, -0.1, FRONT_Z / 2 - 0.3],
      [0.144, 0.1, BAY * BAY_COUNT],
      paint.plaster(0xa87c58, s.random.range(0.85, 1.1)),
    ),
  );
  s.box(
    [0, -0.2, FRONT_Z / 2 - 0.3],
    [HALF_WIDTH * 2, 0.17, BAY * BAY_COUNT],
    paint.plain(0x302428),
  );
  times(BAY_COUNT, (i) => {
    const z = -0.6 - (i + 0.5) * BAY;
    for (const side of [-1, 1])
      s.at([side * HALF_WIDTH, 0, z], { yaw: (-side * Math.PI) / 2 }, () =>
        buildBay(s, i + side + 1),
      );
    buildRoofRib(s, z - BAY / 2, i !== 1);
  });
  for (const t of [0.3, 0.7]) s.rod(getRoofPoint(t, -0.6), getRoofPoint(t, FRONT_Z), 0.018, TEAK);
  for (const x of [-0.88, 0.88]) s.rod([x, 0, -5], [x, 2.32, -5], 0.017, BRASS);
  s.at([0, 0, FRONT_Z], {}, () => buildCab(s));
}
