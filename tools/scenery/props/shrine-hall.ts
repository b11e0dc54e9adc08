import { label } from '../kit/atlas';
import { add, lerp, times, type Vec2, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { createCurtainArtwork } from './shopfronts';
import { buildSacredRope, GRANITE, VERMILION } from './shrine';
import { lantern, railing } from './street';

const COPPER = paint.plaster(0x64b4a0);
const CEDAR = paint.wood(0x7c5038);
const GOLD = paint.brass(0xf0c860, 1.2);

/** A concave copper roof with standing seams and its ridge along x. */
function buildSweptRoof(s: Stage, halfWidth: number, reach: number, rise: number): void {
  for (const side of [-1, 1]) {
    const getPoint = (u: number, v: number): Vec3 => [
      lerp(-halfWidth, halfWidth, u) * lerp(0.84, 1, v * v),
      rise * (1 - v) ** 1.7 + Math.abs(u * 2 - 1) ** 3 * v * 0.45,
      side * v * reach,
    ];
    s.surface(20, 10, COPPER, getPoint);
    times(Math.round(halfWidth * 5), (_, u) =>
      s.tube(
        times(11, (_, v) => getPoint(u, v)),
        u % 1 ? 0.04 : 0.13,
        COPPER,
      ),
    );
    s.tube(
      times(21, (_, u) => add(getPoint(u, 1), [0, -0.08, 0])),
      0.1,
      CEDAR,
    );
    times(Math.round(halfWidth * 7), (_, u) =>
      s.box(add(getPoint(u, 0.95), [0, -0.32, 0]), [0.1, 0.1, 0.3], paint.plain(0xfff4dc)),
    );
  }
  s.box([0, rise - 0.1, 0], [halfWidth * 1.74, 0.4, 0.4], COPPER);
}

function buildPorch(s: Stage): void {
  s.at([0, 3.9, 3.1], { yaw: Math.PI / 2 }, () => buildSweptRoof(s, 2.2, 2.7, 1.9));
  const gable = times(17, (_, t): Vec2 => [
    (t * 2 - 1) * 2.6,
    3.85 + 1.9 * (1 - Math.abs(t * 2 - 1)) ** 1.7,
  ]);
  s.extrude(gable, 4.6, 4.7, paint.plaster(0xfff4dc));
  s.tube(
    gable.map(([x, y]): Vec3 => [x, y, 4.9]),
    0.13,
    VERMILION,
  );
  s.blob([0, 4.7, 4.8], [0.26, 0.26, 0.06], GOLD);
  s.box([0, 3.55, 4.6], [4.4, 0.32, 0.26], VERMILION);
  buildSacredRope(s, [-1.7, 3.5, 4.85], [1.7, 3.5, 4.85], 0.09);
  s.rod([0, 1.2, 4.5], [0, 3.1, 4.5], 0.04, paint.plain(0xf07060));
  s.box([0, 0.5, 4.2], [1.4, 0.7, 0.6], CEDAR);
  s.sign([0, 0.88, 4.52], 0.7, label('奉納', '#f4d890', '#0000'));
  for (const side of [-1, 1]) {
    s.cylinder([side * 1.8, 0, 4.6], 0.14, 3.6, VERMILION);
    s.at([side * 2.5, 3.6, 4.2], { scale: 2.8 }, () => lantern(s, [0, 0, 0], 0xffd8a0));
    s.lamp([side * 2.5, 3, 5], 0xffa050, 2.2, 7, 0.7);
  }
}

/** A worship hall, 11 m across the eaves, facing +z. */
export function buildShrineHall(s: Stage): void {
  s.box([0, 0, 0.6], [9, 0.5, 8.4], paint.stone(0xc8c4b4));
  s.box([0, 0.5, 0], [7.2, 3.9, 5], paint.plaster(0xfff4e0));
  times(6, (_, t) => s.cylinder([(t - 0.5) * 7.2, 0.5, 2.5], 0.15, 3.7, VERMILION));
  for (const y of [1.2, 3.3]) s.box([0, y, 0], [7.5, 0.2, 5.2], VERMILION);
  s.box([0, 0.6, 2.6], [4.2, 2.7, 0.06], paint.litWindow(0xffb868));
  times(22, (_, t) => s.box([(t - 0.5) * 4.2, 0.6, 2.66], [0.07, 2.7, 0.04], CEDAR));
  s.sign([0, 3, 2.8], 3, createCurtainArtwork('潮見宮', '#68409c'));
  for (const side of [-1, 1])
    railing(
      s,
      [
        [side * 2, 0.5, 4],
        [side * 4.3, 0.5, 4],
        [side * 4.3, 0.5, 0],
      ],
      VERMILION,
      1,
      0.05,
    );
  s.at([0, 4, 0], {}, () => buildSweptRoof(s, 5.5, 4.2, 3.8));
  times(5, (_, t) => s.rod([(t - 0.5) * 6, 8.25, -0.6], [(t - 0.5) * 6, 8.25, 0.6], 0.17, GOLD));
  for (const x of [-4.5, 4.5])
    for (const pitch of [-0.6, 0.6])
      s.at([x, 7.5, 0], { pitch }, () => s.box([0, 0, 0], [0.14, 2, 0.24], CEDAR));
  buildPorch(s);
}

/** A seated stone fox in a red bib, on a plinth, facing +x. */
export function buildStoneFox(s: Stage): void {
  const stone = paint.plaster(0xe0dcd0);
  s.box([0, 0, 0], [1, 0.3, 0.8], GRANITE);
  s.box([0, 0.3, 0], [0.76, 0.65, 0.56], GRANITE);
  s.box([0, 0.95, 0], [0.9, 0.12, 0.66], GRANITE);
  s.at([0, 1.07, 0], {}, () => {
    s.blob([-0.1, 0.15, 0], [0.21, 0.17, 0.17], stone);
    s.at([0.02, 0.42, 0], { roll: -0.3 }, () => s.blob([0, 0, 0], [0.125, 0.35, 0.12], stone));
    s.at([-0.33, 0.4, 0], { roll: 0.12 }, () =>
      s.lathe([0, -0.3, 0], [0.03, 0, 0.08, 0.16, 0.1, 0.32, 0.07, 0.48, 0, 0.66], stone),
    );
    s.blob([0.14, 0.79, 0], [0.115, 0.095, 0.095], stone);
    s.at([0.18, 0.78, 0], { roll: -1.7 }, () =>
      s.lathe([0, 0, 0], [0.07, 0, 0.022, 0.2, 0, 0.21], stone),
    );
    for (const z of [-0.06, 0.06]) {
      s.lathe([0.1 + z * 0.4, 0.84, z], [0.045, 0, 0, 0.19], stone, 6);
      s.tube(
        [
          [0.13, 0.45, z],
          [0.19, 0.03, z],
          [0.27, 0.02, z],
        ],
        0.033,
        stone,
      );
    }
    s.lathe([0.09, 0.44, 0], [0.17, 0, 0.1, 0.24], paint.cloth(0xf03828), 12, [-0.3, 3.4]);
  });
}
