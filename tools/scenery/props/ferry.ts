import { label } from '../kit/atlas';
import { add, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { buildHull, buildTyreFender, getHullPoint } from './boats';
import { FESTIVAL_COLOURS } from './festival';
import { lifeRing } from './seaside';
import { CABLE, railing } from './street';

const HULL = { length: 30, beam: 7.4, freeboard: 2.7, sheer: 1.7 };
const WHITE = paint.plaster(0xfffdf4);
const BLUE = paint.steel(0x2460b0);
const ORANGE = paint.steel(0xf47838);
const GLASS = paint.litWindow(0xffd08c);

function buildDeck(s: Stage, foot: Vec3, length: number, beam: number): void {
  s.at(foot, {}, () => {
    s.box([0, 0, 0], [length, 2.5, beam], WHITE, { chamfer: 0.7 });
    s.box([0, 0.75, 0], [length + 0.03, 0.2, beam + 0.03], BLUE, { chamfer: 0.7 });
    times(Math.floor(length / 1.4) - 1, (_, t) =>
      s.box([(t - 0.5) * (length - 3), 1.25, 0], [0.95, 0.75, beam + 0.04], GLASS),
    );
    times(4, (_, t) =>
      s.box([0, 1.25, (t - 0.5) * (beam - 2.4)], [length + 0.04, 0.75, 0.62], GLASS),
    );
    const [x, z] = [length / 2 + 0.6, beam / 2 + 0.55];
    s.box([-1, 2.5, 0], [x * 2 + 2, 0.16, z * 2], WHITE, { chamfer: 0.6 });
    railing(
      s,
      [
        [-x - 1.8, 2.66, -z],
        [x - 0.6, 2.66, -z],
        [x, 2.66, 0.6 - z],
        [x, 2.66, z - 0.6],
        [x - 0.6, 2.66, z],
        [-x - 1.8, 2.66, z],
      ],
      WHITE,
      1.2,
      0.03,
    );
    times(3, (_, t) => lifeRing(s, [(t - 0.5) * length * 0.8, 3.25, -z - 0.08]));
    s.lamp([x - 3, 2, -z - 0.5], 0xffb060, 1.2, 6);
  });
}

function buildBridge(s: Stage): void {
  s.at([3, 8.1, 0], {}, () => {
    s.box([0, 0, 0], [3.6, 1.1, 4.4], WHITE, { chamfer: 0.6 });
    s.box([0, 1.1, 0], [3.5, 0.9, 4.3], GLASS, { chamfer: 0.6, taper: 1.08 });
    times(5, (_, t) =>
      s.rod([1.77, 1.1, (t - 0.5) * 3.1], [1.91, 2, (t - 0.5) * 3.35], 0.05, WHITE),
    );
    times(3, (_, t) =>
      s.rod([(t - 0.5) * 2.3, 1.1, -2.17], [(t - 0.5) * 2.5, 2, -2.34], 0.05, WHITE),
    );
    s.box([0, 2, 0], [4.4, 0.2, 5.1], WHITE, { chamfer: 0.7 });
    s.box([0, 2.2, 0], [0.4, 4.2, 0.4], WHITE, { taper: 0.3 });
    s.rod([0, 5, -1.5], [0, 5, 1.5], 0.04, WHITE);
    s.box([0.5, 3.2, 0], [1, 0.08, 0.5], WHITE);
    s.box([0.7, 3.4, 0], [0.16, 0.14, 1.8], BLUE);
    s.blob([0.6, 2.6, 1.5], [0.4, 0.45, 0.4], WHITE);
    s.blob([0, 6.5, 0], [0.12, 0.15, 0.12], paint.lamp(0xfff0c0, 1.8));
  });
  s.box([-4, 8.1, 0], [3, 3, 2], ORANGE, { chamfer: 0.6, taper: 0.85 });
  s.box([-4, 11.1, 0], [2.56, 0.6, 1.72], paint.steel(0x303850), { chamfer: 0.5, taper: 0.95 });
  const stay = s.wire([3, 14.2, 0], [17, 6.2, 0], 0.5, 0.012, CABLE);
  stay
    .slice(2, -1)
    .forEach((hook, i) =>
      s.quad(
        hook,
        add(hook, [0.4, -0.23, 0]),
        add(hook, [0.4, -0.6, -0.35]),
        add(hook, [0, -0.37, -0.35]),
        paint.cloth(FESTIVAL_COLOURS[i % 4]),
      ),
    );
  s.rod([17, 4.2, 0], [17, 6.3, 0], 0.04, WHITE);
}

/** The island's ferry, 30 m long, pointing along +x. Its -z side is the detailed one. */
export function buildFerry(s: Stage): void {
  buildHull(
    s,
    HULL,
    [
      [0.1, paint.steel(0xc04838)],
      [0.5, BLUE],
      [0.54, WHITE],
      [0.6, ORANGE],
      [1, WHITE],
    ],
    paint.plain(0x5c9c88),
  );
  s.box([-2, 2, 0], [19, 0.9, 6], WHITE, { chamfer: 0.7 });
  buildDeck(s, [-2, 2.8, 0], 19, 6);
  buildDeck(s, [-1.4, 5.45, 0], 14.5, 5.2);
  buildBridge(s);
  [...'おきのせ丸'].forEach((letter, i) => {
    const run = 0.95 - i * 0.026;
    const [fore, aft] = [run + 0.01, run - 0.01].map((at) => getHullPoint(HULL, at, 0.9, -1));
    s.at(
      getHullPoint(HULL, run, 0.9, -1),
      { yaw: Math.atan2(fore[2] - aft[2], aft[0] - fore[0]) },
      () => s.sign([0, -0.35, 0.1], 1.05, label(letter, '#1c4488', '#0000')),
    );
  });
  times(6, (i) =>
    s.at(getHullPoint(HULL, 0.15 + i * 0.1, 0.55, -1.06), { scale: 1.6 }, () =>
      buildTyreFender(s, [0, 0, 0]),
    ),
  );
  for (const side of [-1, 1])
    railing(
      s,
      times(9, (_, t) => add(getHullPoint(HULL, 0.74 + t * 0.26, 1, side), [0, -0.4, 0])),
      WHITE,
      2,
      0.028,
    );
}
