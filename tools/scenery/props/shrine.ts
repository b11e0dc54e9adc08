import { label } from '../kit/atlas';
import { add, lerp, TAU, times, type Vec2, type Vec3 } from '../kit/math';
import { paint, type Paint } from '../kit/paint';
import type { Stage } from '../kit/stage';

export const VERMILION = paint.plaster(0xf05434, 1.05);
export const GRANITE = paint.concrete(0xc8c4b4);
const LACQUER = paint.plain(0x383848);

/** A stone lantern, 2.4 m tall. `scale` enlarges it into a harbour light. */
export function buildStoneLantern(s: Stage, foot: Vec3, scale = 1, yaw = 0): void {
  s.at(foot, { scale, yaw }, () => {
    times(3, (i) => s.box([0, i * 0.16, 0], [1.05 - i * 0.2, 0.16, 1.05 - i * 0.2], GRANITE));
    s.box([0, 0.48, 0], [0.52, 0.45, 0.52], GRANITE, { taper: 0.56 });
    s.box([0, 0.93, 0], [0.29, 0.3, 0.29], GRANITE, { taper: 1.3 });
    s.box([0, 1.23, 0], [0.44, 0.1, 0.44], GRANITE, { taper: 1.55 });
    s.box([0, 1.33, 0], [0.7, 0.08, 0.7], GRANITE);
    s.box([0, 1.41, 0], [0.36, 0.38, 0.36], paint.lamp(0xffc478, 1.25));
    for (const x of [-1, 0, 1])
      for (const z of [-1, 0, 1])
        s.box(
          [x * 0.18, 1.41, z * 0.18],
          x && z ? [0.09, 0.38, 0.09] : [0.02, 0.38, 0.02],
          GRANITE,
        );
    s.box([0, 1.6, 0], [0.38, 0.018, 0.38], GRANITE);
    s.box([0, 1.79, 0], [0.9, 0.06, 0.9], GRANITE, { taper: 1.08 });
    s.box([0, 1.85, 0], [0.97, 0.12, 0.97], paint.concrete(0x9cac90), { taper: 0.5 });
    s.box([0, 1.97, 0], [0.48, 0.15, 0.48], paint.concrete(0x9cac90), { taper: 0.3 });
    s.lathe([0, 2.11, 0], [0.1, 0, 0.05, 0.05, 0.11, 0.12, 0.1, 0.19, 0, 0.31], GRANITE);
    s.lamp([0, 1.6, 0.4], 0xffa048, 1.7, 3.4 * scale, 0.32 * scale);
  });
}

/** A twisted straw rope with folded paper streamers. */
export function buildSacredRope(s: Stage, from: Vec3, to: Vec3, radius: number): void {
  const straw = paint.plain(0xe4c880);
  const getPoint = (t: number): Vec3 => [
    lerp(from[0], to[0], t),
    from[1] - Math.sin(t * Math.PI) * 0.3,
    from[2],
  ];
  for (const phase of [0, Math.PI])
    s.tube(
      times(70, (_, t) =>
        add(getPoint(t), [
          0,
          Math.sin(t * TAU * 6 + phase) * radius * 0.7,
          Math.cos(t * TAU * 6 + phase) * radius * 0.7,
        ]),
      ),
      radius,
      straw,
    );
  times(7, (i) => {
    const hook = getPoint((i + 1) / 8);
    if (i % 2) s.lathe(add(hook, [0, -0.45, 0]), [0.075, 0, 0.02, 0.4], straw, 8);
    else
      times(4, (k) =>
        s.box(
          add(hook, [(k % 2) * 0.06 + k * 0.012, -0.22 - k * 0.11, 0.08]),
          [0.1, 0.13, 0.004],
          paint.cloth(0xffffff, 1.1),
        ),
      );
  });
}

function buildCurvedBeam(
  s: Stage,
  halfSpan: number,
  y: number,
  thickness: number,
  depth: number,
  coat: Paint,
): void {
  const getEdge = (reach: number, lift: number) =>
    times(17, (_, t): Vec2 => [(t * 2 - 1) * reach, y + lift + Math.abs(t * 2 - 1) ** 2.6 * 0.3]);
  s.extrude(
    [...getEdge(halfSpan, 0), ...getEdge(halfSpan + thickness * 0.45, thickness).reverse()],
    -depth / 2,
    depth / 2,
    coat,
  );
}

/** A shrine gate, 5.4 m tall, facing +z. */
export function buildTorii(s: Stage): void {
  for (const side of [-1, 1]) {
    s.at([side * 2.05, 0, 0], { roll: side * 0.03 }, () => {
      s.lathe([0, 0, 0], [0.23, 0, 0.19, 4.75], VERMILION, 24);
      s.cylinder([0, 0, 0], 0.27, 0.65, LACQUER, 24);
      s.cylinder([0, 0, 0], 0.42, 0.14, GRANITE, 24);
      s.cylinder([0, 4.6, 0], 0.28, 0.12, LACQUER, 24);
      s.box([0, 3.98, 0], [0.8, 0.09, 0.12], LACQUER);
    });
  }
  s.box([0, 3.68, 0], [5.4, 0.3, 0.16], VERMILION);
  buildCurvedBeam(s, 2.85, 4.62, 0.3, 0.34, VERMILION);
  buildCurvedBeam(s, 3.1, 4.92, 0.2, 0.56, LACQUER);
  s.box([0, 3.82, 0.2], [0.56, 1.04, 0.08], paint.brass(0xd8b058));
  s.sign([0, 4.34, 0.25], 0.38, label('潮見宮', '#f4d890', '#283048', true));
  buildSacredRope(s, [-1.9, 3.55, 0.2], [1.9, 3.55, 0.2], 0.055);
}
