import { add, polar, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';

export const ROPE = paint.plain(0xe0c898);
const CRATE_COLOURS = [0x3c8cd8, 0x3c8cd8, 0xf4c038, 0xf07848, 0xf0f0e8];

export function buildBollard(s: Stage, foot: Vec3): void {
  s.box(foot, [0.56, 0.04, 0.56], paint.rusty(0x58607c), { chamfer: 0.08 });
  s.lathe(foot, [0.21, 0, 0.16, 0.1, 0.15, 0.4], paint.rusty(0x485474));
  s.blob(add(foot, [-0.04, 0.45, 0]), [0.27, 0.1, 0.22], paint.rusty(0xffcc44, 1.1), 0.8);
  s.tube(
    times(40, (_, t) => add(foot, polar(t * TAU * 3, 0.18, 0.12 + t * 0.15))),
    0.025,
    ROPE,
  );
}

export function buildRopeCoil(s: Stage, foot: Vec3): void {
  s.tube(
    times(120, (i, t) =>
      add(foot, polar(t * TAU * 7, 0.34 + 0.05 * Math.sin(i * 0.23), 0.03 + t * 0.16)),
    ),
    0.025,
    ROPE,
  );
}

/** A stack of `count` plastic fish crates. */
export function buildCrateStack(s: Stage, foot: Vec3, count: number): void {
  times(count, (i) =>
    s.at(add(foot, [s.random.spread(0.04), i * 0.3, 0]), { yaw: s.random.spread(0.14) }, () => {
      const hex = s.random.pick(CRATE_COLOURS);
      s.box([0, 0, 0], [0.76, 0.29, 0.5], paint.plain(hex, 0.85));
      for (const z of [-0.26, 0.26])
        for (const y of [0, 0.25]) s.box([0, y, z], [0.82, 0.05, 0.04], paint.plain(hex));
      for (const x of [-0.39, -0.18, 0.18, 0.39])
        s.box([x, 0, 0], [0.04, Math.abs(x) > 0.3 ? 0.3 : 0.28, 0.55], paint.plain(hex));
      s.box([0, 0.16, 0], [0.18, 0.05, 0.51], paint.plain(0x2c3348));
    }),
  );
}

/** A heap of fishing net with its floats. */
export function buildNetHeap(s: Stage, foot: Vec3, radius: number, hex: number): void {
  const getPoint = (u: number, v: number) =>
    add(
      foot,
      polar(
        u * TAU,
        radius * v * (1 + 0.12 * Math.sin(u * TAU * 5)),
        radius * (0.5 * (1 - v * v) + 0.05 * v * Math.sin(u * TAU * 9 + v * 7)),
      ),
    );
  s.surface(54, 8, paint.plain(hex, 0.7), getPoint);
  for (const twist of [-0.25, 0.25])
    times(26, (_, u) =>
      s.tube(
        times(12, (_, v) => getPoint(u + v * twist, v)),
        0.008,
        paint.plain(hex, 1.25),
      ),
    );
  times(16, (_, u) =>
    s.blob(
      getPoint(u, s.random.range(0.4, 0.9)),
      [0.08, 0.06, 0.06],
      paint.plain(s.random.pick([0xffa030, 0xfff0d0])),
      1,
      4,
    ),
  );
}

/** Split squid drying on lines between two posts, 2.4 m wide. */
export function buildDryingRack(s: Stage): void {
  const flesh = paint.cloth(0xfce4c8);
  for (const x of [-1.2, 1.2])
    for (const z of [-0.4, 0.4]) s.rod([x, 0, z], [x, 2.1, -z * 0.1], 0.03, paint.wood(0xb89868));
  for (const y of [1.3, 1.95]) {
    const line = s.wire([-1.2, y, 0], [1.2, y, 0], 0.05, 0.008, ROPE);
    times(6, (i) =>
      s.at(line[2 + i * 3], { yaw: s.random.spread(0.4) }, () => {
        s.poly(
          [
            [0, 0.03, 0],
            [-0.11, -0.09, 0],
            [0.11, -0.09, 0],
          ],
          flesh,
        );
        s.quad([-0.04, -0.08, 0], [-0.12, -0.32, 0], [0.12, -0.32, 0], [0.04, -0.08, 0], flesh);
        times(5, (k) =>
          s.rod(
            [k * 0.02 - 0.04, -0.32, 0],
            [k * 0.035 - 0.07, -s.random.range(0.44, 0.55), 0],
            0.007,
            flesh,
          ),
        );
      }),
    );
  }
}

/** A gull at rest, facing +x. */
export function buildPerchedGull(s: Stage, foot: Vec3, yaw: number): void {
  const [white, yellow] = [paint.plain(0xffffff), paint.plain(0xf8b830)];
  s.at(foot, { yaw }, () => {
    for (const z of [-0.03, 0.03]) s.rod([0, 0, z], [0, 0.12, z], 0.006, yellow);
    s.at([0, 0.18, 0], { roll: 0.3 }, () => {
      s.blob([0, 0, 0], [0.16, 0.08, 0.075], white);
      s.blob([-0.07, 0.025, 0], [0.17, 0.055, 0.082], paint.plain(0xa8b4c8));
      s.blob([-0.23, 0.035, 0], [0.08, 0.016, 0.03], paint.plain(0x2c3348));
    });
    s.blob([0.11, 0.29, 0], [0.052, 0.07, 0.045], white);
    s.blob([0.18, 0.31, 0], [0.045, 0.012, 0.012], yellow);
    s.blob([0.125, 0.325, 0], [0.007, 0.007, 0.043], paint.plain(0x2c3348), 1, 4);
  });
}
