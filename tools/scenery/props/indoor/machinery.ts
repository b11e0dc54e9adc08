import { circle, line, type Artwork } from '../../kit/atlas';
import {
  add,
  along,
  length,
  mix,
  sub,
  TAU,
  times,
  unit,
  type Vec2,
  type Vec3,
} from '../../kit/math';
import { paint, type Paint } from '../../kit/paint';
import type { Stage } from '../../kit/stage';
import { getDialPoint } from './drawing';
import { POLISHED_BRASS } from './furniture';
import { AXIS_Z } from './shell';

export const DARK_IRON = paint.steel(0x4c566c);
export const BARE_STEEL = paint.brass(0xb4c0d0);
export const VALVE_RED = paint.gloss(0xdc4c38);

export const GAUGE_FACE: Artwork = {
  size: [160, 160],
  draw(pen) {
    const getPoint = (angle: number, radius: number): Vec2 => getDialPoint(80, angle, radius);
    circle(pen, '#fbf4e0', 80, 80, 79);
    line(
      pen,
      '#e04830',
      12,
      times(8, (_, t) => getPoint(1.3 + t, 60)),
    );
    times(13, (i, t) =>
      line(pen, '#303040', 3, [
        getPoint(t * 4.6 - 2.3, i % 2 ? 58 : 50),
        getPoint(t * 4.6 - 2.3, 67),
      ]),
    );
    line(pen, '#202030', 5, [getPoint(-0.7, -14), getPoint(-0.7, 56)]);
    circle(pen, '#202030', 80, 80, 8);
  },
};

/** Calls `build` `count` times, each turned a further step about the z axis through `centre`. */
export function repeatRadially(
  s: Stage,
  centre: Vec3,
  count: number,
  build: (index: number) => void,
): void {
  times(count, (i) => s.at(centre, { roll: (i * TAU) / count }, () => build(i)));
}

/** A flat ring that faces +z. An inner radius of 0 makes a disc. */
export function addAnnulus(
  s: Stage,
  centre: Vec3,
  [inner, outer]: Vec2,
  depth: number,
  coat: Paint,
): void {
  const half = depth / 2;
  s.at(centre, AXIS_Z, () =>
    s.lathe(
      [0, 0, 0],
      [inner, -half, outer, -half, outer, half, inner, half, inner, -half],
      coat,
      56,
    ),
  );
}

export function addBoltCircle(
  s: Stage,
  centre: Vec3,
  radius: number,
  count: number,
  size: number,
): void {
  repeatRadially(s, centre, count, () =>
    s.at([0, radius, 0], AXIS_Z, () => s.cylinder([0, 0, 0], size, size, BARE_STEEL, 6)),
  );
}

/** A spoked spur gear that faces +z. */
export function addGear(
  s: Stage,
  centre: Vec3,
  radius: number,
  toothCount: number,
  coat: Paint,
): void {
  const pitch = (radius * TAU) / toothCount;
  const depth = radius * 0.08 + pitch * 0.4;
  s.at(centre, { roll: s.random.range(0, 1) }, () => {
    addAnnulus(s, [0, 0, 0], [radius * 0.9, radius], depth, coat);
    addAnnulus(s, [0, 0, 0], [radius * 0.8, radius * 0.9], depth * 0.5, coat);
    addAnnulus(s, [0, 0, 0], [0, radius * 0.22], depth * 1.2, coat);
    addAnnulus(s, [0, 0, 0], [0, radius * 0.09], depth * 2, POLISHED_BRASS);
    addBoltCircle(s, [0, 0, depth * 0.6], radius * 0.16, 8, radius * 0.02);
    addBoltCircle(s, [0, 0, depth * 0.25], radius * 0.85, 18, radius * 0.016);
    repeatRadially(s, [0, 0, 0], toothCount, () =>
      s.box([0, radius * 0.99, 0], [pitch * 0.62, pitch * 0.6, depth], coat, { taper: 0.62 }),
    );
    repeatRadially(s, [0, 0, 0], 6, () => {
      s.box([0, radius * 0.18, 0], [radius * 0.14, radius * 0.64, depth * 0.4], coat, {
        taper: 0.7,
      });
      s.box([0, radius * 0.18, 0], [radius * 0.035, radius * 0.64, depth * 0.9], coat, {
        taper: 0.7,
      });
    });
  });
}

export function addHandwheel(s: Stage, centre: Vec3, radius: number, coat = VALVE_RED): void {
  s.hoop(centre, radius, radius * 0.11, coat);
  repeatRadially(s, centre, 5, () =>
    s.rod([0, 0, -radius * 0.15], [0, radius, 0], radius * 0.07, coat),
  );
  s.rod(add(centre, [0, 0, -radius]), centre, radius * 0.12, BARE_STEEL);
  s.blob(centre, [radius * 0.2, radius * 0.2, radius * 0.12], POLISHED_BRASS);
}

/** Builds with the local y axis along `direction`. */
function alignToDirection(s: Stage, origin: Vec3, [x, y, z]: Vec3, build: () => void): void {
  s.at(origin, { yaw: Math.atan2(x, z), pitch: Math.atan2(Math.hypot(x, z), y) }, build);
}

/** A pipe through `corners`, with rounded bends and bolted flanges. */
export function addPipe(s: Stage, corners: Vec3[], radius: number, coat: Paint): void {
  const bend = radius * 2.2;
  const path = corners.flatMap((corner, i) => {
    if (i === 0 || i === corners.length - 1) return [corner];
    const [from, to] = [corners[i - 1], corners[i + 1]].map((next) =>
      along(corner, unit(sub(next, corner)), bend),
    );
    return times(7, (_, t) => mix(mix(from, corner, t), mix(corner, to, t), t));
  });
  s.tube(path, radius, coat);
  corners.slice(1).forEach((end, i) => {
    const run = sub(end, corners[i]);
    const flangeCount = Math.round(length(run) / 1.1);
    times(flangeCount, (k) =>
      alignToDirection(s, along(corners[i], run, (k + 0.5) / flangeCount), run, () => {
        for (const y of [-0.34, 0.04])
          s.cylinder([0, y * radius, 0], radius * 1.45, radius * 0.3, coat, 20);
        times(8, (bolt) =>
          s.at([0, 0, 0], { yaw: (bolt * TAU) / 8 }, () =>
            s.cylinder([0, -radius * 0.5, radius * 1.24], radius * 0.11, radius, BARE_STEEL, 6),
          ),
        );
      }),
    );
  });
}

export function addChain(
  s: Stage,
  from: Vec3,
  to: Vec3,
  linkLength: number,
  coat = DARK_IRON,
): void {
  const run = sub(to, from);
  const link = times(13, (_, t): Vec3 => [
    Math.cos(t * TAU) * linkLength * 0.34,
    Math.sin(t * TAU) * linkLength * 0.64,
    0,
  ]);
  alignToDirection(s, from, run, () =>
    times(Math.ceil(length(run) / linkLength), (i) =>
      s.at([0, i * linkLength, 0], { yaw: (i % 2) * 1.4 + 0.1 }, () =>
        s.tube(link, linkLength * 0.13, coat),
      ),
    ),
  );
}

/** A riveted I-beam along x, with its underside centred on `foot`. */
export function addGirder(s: Stage, foot: Vec3, span: number, coat: Paint): void {
  s.box(foot, [span, 0.28, 0.03], coat);
  for (const y of [0, 0.26]) s.box(add(foot, [0, y, 0]), [span, 0.025, 0.17], coat);
  times(Math.round(span / 0.22), (i, t) => {
    const x = (t - 0.5) * span;
    if (i % 5 === 0) s.box(add(foot, [x, 0.01, 0]), [0.02, 0.26, 0.15], coat);
    else s.blob(add(foot, [x, 0.17, 0.018]), [0.014, 0.014, 0.012], coat, 1, 3);
  });
}
