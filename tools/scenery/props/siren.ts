import { label } from '../kit/atlas';
import { add, polar, TAU, times } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { CABLE, truss } from './street';

const RED = paint.steel(0xf85c40, 1.1);
const CREAM = paint.steel(0xfff4dc, 1.05);
const IRON = paint.steel(0x4c6078);
const BRASS = paint.brass(0xe0b860);

/** An exponential horn, 1.6 m long, that opens towards +z. */
function buildHorn(s: Stage): void {
  const getProfile = (inset: number) =>
    times(15, (_, t) => [0.1 + 0.08 * t + 0.44 * t ** 3.4 - inset, 0.25 + t * 1.35]).flat();
  s.at([0, 0, 0], { pitch: Math.PI / 2 }, () => {
    s.lathe([0, 0, 0], getProfile(0), paint.gloss(0xfff4dc), 40);
    s.lathe([0, 0.01, 0], getProfile(0.015), paint.gloss(0xf05c44), 40);
    s.lathe([0, 0.9, 0], [0.13, 0, 0.12, 0.35, 0.07, 0.48, 0, 0.52], CREAM);
    for (const y of [0.32, 0.62]) s.cylinder([0, y, 0], 0.17, 0.05, IRON);
  });
  s.hoop([0, 0, 1.6], 0.62, 0.026, CREAM);
  s.rod([0, -0.24, 1.1], [0, -1, 0.3], 0.018, IRON);
}

function buildNest(s: Stage): void {
  times(90, () => {
    const [angle, radius] = [s.random.range(0, TAU), s.random.range(0.1, 0.24)];
    const getEnd = (turn: number) =>
      add([0, -0.36, 1.5], polar(angle + turn, radius, s.random.spread(0.08)));
    s.rod(getEnd(0), getEnd(1.3), 0.007, paint.cloth(0xffcc78, s.random.range(0.8, 1.3)));
  });
}

/** Four horns round a motor, on a lattice stand 4.7 m tall. One holds a nest. */
export function buildSiren(s: Stage): void {
  times(4, (side) =>
    s.at([0, 0, 0], { yaw: (side * TAU) / 4 }, () => {
      truss(s, [-0.32, 0.2, 0.32], [-0.32, 4.6, 0.32], [0.64, 0, 0], 6, 0.03, RED);
      s.at([0, 5.15, 0], {}, () => {
        buildHorn(s);
        if (side === 0) buildNest(s);
      });
    }),
  );
  s.box([0, 0, 0], [1.05, 0.22, 1.05], paint.concrete(0xd8d4c8), { chamfer: 0.06 });
  s.box([0, 4.6, 0], [0.9, 0.07, 0.9], IRON);
  s.lathe([0, 4.67, 0], [0.26, 0, 0.34, 0.15, 0.34, 0.85, 0.27, 0.9, 0.27, 1.35], IRON, 24);
  times(6, (i) => s.cylinder([0, 5.6 + i * 0.07, 0], 0.33, 0.02, CREAM, 24));
  s.lathe([0, 6.02, 0], [0, 0, 0.52, 0, 0.1, 0.28, 0.06, 0.45], RED, 24);
  s.blob([0, 6.55, 0], [0.09, 0.12, 0.09], paint.lamp(0xff4030, 1.8));
  s.lamp([0, 6.55, 0.2], 0xff3020, 1.5, 2.6, 0.45);
  s.box([0, 1.3, 0.4], [0.5, 0.66, 0.2], CREAM);
  s.sign([0, 1.78, 0.51], 0.44, label('高電圧', '#303040', '#f8d040'));
  s.wire([0.15, 1.95, 0.4], [0.25, 4.8, 0.3], 0.1, 0.018, CABLE);
}

/** The siren's hand lever on its toothed quadrant, about waist high. */
export function buildSirenLever(s: Stage): void {
  s.box([0, 0, 0], [0.8, 0.06, 0.6], IRON, { chamfer: 0.06 });
  for (const x of [-0.33, 0.33])
    for (const z of [-0.23, 0.23]) s.cylinder([x, 0.06, z], 0.028, 0.03, BRASS, 6);
  s.box([0, 0.06, 0], [0.54, 0.66, 0.36], paint.rusty(0x58a0a8), { chamfer: 0.04 });
  s.box([0, 0.72, 0], [0.72, 0.05, 0.42], IRON);
  s.sign([0, 0.55, 0.19], 0.42, label('警報', '#fff', '#d03828'));
  s.sign([0, 0.32, 0.19], 0.4, label('非常時のみ', '#303040', '#f8f0dc'));
  for (const z of [-0.06, 0.06]) s.hoop([0, 0.77, z], 0.31, 0.024, BRASS, [0, Math.PI]);
  times(13, (_, t) =>
    s.at([0, 0.77, 0], { roll: (t - 0.5) * 2.6 }, () =>
      s.box([0, 0.31, 0], [0.035, 0.06, 0.14], BRASS),
    ),
  );
  s.at([0, 0.8, 0.11], { roll: -0.4 }, () => {
    s.blob([0, 0, 0], [0.08, 0.08, 0.05], BRASS, 0.8);
    s.box([0, 0, 0], [0.065, 0.75, 0.03], paint.gloss(0xf04030), { taper: 0.7 });
    s.lathe([0, 0.72, 0], [0.02, 0, 0.036, 0.08, 0.034, 0.22, 0, 0.25], BRASS);
    s.tube(
      [
        [0.06, 0.3, 0],
        [0.06, 0.7, 0],
        [0.12, 0.88, 0],
      ],
      0.009,
      IRON,
    );
  });
}
