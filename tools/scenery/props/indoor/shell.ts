import { lerp, mul, times, type Vec2 } from '../../kit/math';
import type { Paint } from '../../kit/paint';
import type { Stage } from '../../kit/stage';

/** A rectangle on a wall, in metres. */
export type WallBounds = [left: number, bottom: number, right: number, top: number];

/** Poses that turn a part modelled facing +z to face up, right (+x) or left (-x). */
export const FACE_UP = { pitch: -Math.PI / 2 };
export const FACE_RIGHT = { yaw: Math.PI / 2 };
export const FACE_LEFT = { yaw: -Math.PI / 2 };
/** Poses that turn a lathe's y axis to +z or to +x. */
export const AXIS_Z = { pitch: Math.PI / 2 };
export const AXIS_X = { roll: -Math.PI / 2 };

/** Returns `coat` with a random change of brightness and hue, of at most `amount`. */
export function varyPaint(s: Stage, coat: Paint, amount: number): Paint {
  const gain = 1 + s.random.spread(amount);
  const warmth = s.random.spread(amount * 0.3);
  const [r, g, b] = coat.colour;
  return { ...coat, colour: [r * (gain + warmth), g * gain, b * (gain - warmth)] };
}

/** A slab that covers `bounds`, with its front face at `frontZ`. */
export function addPanel(
  s: Stage,
  [left, bottom, right, top]: WallBounds,
  frontZ: number,
  depth: number,
  coat: Paint,
): void {
  s.box(
    [(left + right) / 2, bottom, frontZ - depth / 2],
    [right - left, top - bottom, depth],
    coat,
  );
}

/** A wall with its face at z = 0. `openings` run left to right and must not overlap in x. */
export function addWall(
  s: Stage,
  [left, bottom, right, top]: WallBounds,
  openings: WallBounds[],
  coat: Paint,
): void {
  const thickness = 0.14;
  let x = left;
  for (const [from, sill, to, head] of openings) {
    addPanel(s, [x, bottom, from, top], 0, thickness, coat);
    addPanel(s, [from, bottom, to, sill], 0, thickness, coat);
    addPanel(s, [from, head, to, top], 0, thickness, coat);
    x = to;
  }
  addPanel(s, [x, bottom, right, top], 0, thickness, coat);
}

/** Fills the top corners of a rectangular opening, leaving a semicircular arch with a fanlight. */
export function addArch(
  s: Stage,
  [left, , right, top]: WallBounds,
  wall: Paint,
  frame: Paint,
): void {
  const radius = (right - left) / 2;
  s.at([left + radius, top - radius, 0], {}, () => {
    for (const side of [-1, 1]) {
      const curve = times(13, (_, t): Vec2 => [
        side * Math.cos((t * Math.PI) / 2) * radius,
        Math.sin((t * Math.PI) / 2) * radius,
      ]);
      s.extrude([...curve, [side * radius, radius]], -0.14, 0, wall);
    }
    s.hoop([0, 0, 0], radius, 0.05, frame, [0, Math.PI]);
    s.hoop([0, 0, -0.06], radius * 0.42, 0.016, frame, [0, Math.PI]);
    times(5, (i) =>
      s.at([0, 0, -0.06], { roll: ((i + 1) * Math.PI) / 6 }, () =>
        s.rod([radius * 0.42, 0, 0], [radius, 0, 0], 0.014, frame),
      ),
    );
  });
}

/** A frame around `bounds`, divided into panes by glazing bars. */
export function addWindowFrame(
  s: Stage,
  [left, bottom, right, top]: WallBounds,
  [columnCount, rowCount]: Vec2,
  coat: Paint,
  barWidth = 0.03,
): void {
  times(columnCount + 1, (i, t) => {
    const x = lerp(left, right, t);
    if (i % columnCount) s.box([x, bottom, -0.06], [barWidth, top - bottom, 0.034], coat);
    else s.box([x, bottom, -0.05], [0.07, top - bottom, 0.17], coat);
  });
  times(rowCount + 1, (i, t) => {
    const y = lerp(bottom, top, t);
    if (i % rowCount)
      addPanel(s, [left, y - barWidth / 2, right, y + barWidth / 2], -0.045, 0.03, coat);
    else addPanel(s, [left - 0.05, y - 0.03, right + 0.05, y + 0.03], 0.045, 0.18, coat);
  });
}

/** Bricks or tiles in running bond on the plane z = 0. `pickPaint` returns null to omit one. */
export function addMasonry(
  s: Stage,
  [left, bottom, right, top]: WallBounds,
  [width, height]: Vec2,
  joint: number,
  pickPaint: (x: number, y: number) => Paint | null,
): void {
  times(Math.round((top - bottom) / height), (row) => {
    const y = bottom + row * height;
    for (let x = left - ((row % 2) * width) / 2; x < right; x += width) {
      const coat = pickPaint(x + width / 2, y + height / 2);
      if (!coat) continue;
      const [x0, x1, y1] = [
        Math.max(x, left),
        Math.min(x + width - joint, right),
        y + height - joint,
      ];
      s.quad([x0, y, 0.004], [x1, y, 0.004], [x1, y1, 0.004], [x0, y1, 0.004], coat);
    }
  });
}

/** Flagstones from z = 0 to `depth`, with their top at y = 0. */
export function addFlagstones(
  s: Stage,
  halfWidth: number,
  depth: number,
  size: Vec2,
  coat: Paint,
): void {
  s.box([0, -0.104, depth / 2], [halfWidth * 2, 0.1, depth], {
    ...coat,
    colour: mul(coat.colour, 0.55),
  });
  s.at([0, -0.004, 0], FACE_UP, () =>
    addMasonry(s, [-halfWidth, -depth, halfWidth, 0.3], size, 0.014, () =>
      varyPaint(s, coat, 0.07),
    ),
  );
}

export function containsPoint(
  [left, bottom, right, top]: WallBounds,
  x: number,
  y: number,
): boolean {
  return x > left && x < right && y > bottom && y < top;
}

/** Boards that run from z = 0 to `depth`, with their top at height `y`. */
export function addPlanks(
  s: Stage,
  [left, right]: Vec2,
  y: number,
  depth: number,
  coat: Paint,
  width = 0.15,
): void {
  const joint: Paint = { ...coat, colour: [0.2, 0.13, 0.13] };
  s.box([(left + right) / 2, y - 0.038, depth / 2], [right - left, 0.036, depth], joint);
  for (let x = left; x < right; x += width) {
    for (let z = 0; z < depth;) {
      const run = Math.min(s.random.range(0.9, 2.6), depth - z + 0.01);
      s.box(
        [x + width / 2, y - 0.04, z + run / 2],
        [width - 0.006, 0.04, run - 0.006],
        varyPaint(s, coat, 0.1),
      );
      z += run;
    }
  }
}

/** Irregular flat patches on the plane z = 0: flaked paint, rust or oil. */
export function addPatches(
  s: Stage,
  [left, bottom, right, top]: WallBounds,
  count: number,
  size: number,
  coat: Paint,
): void {
  times(count, () => {
    const [x, y] = [s.random.range(left, right), s.random.range(bottom, top)];
    const radius = size * (0.15 + s.random.next() ** 3);
    const outline = times(14, (i): Vec2 => {
      const [angle, reach] = [(i * Math.PI) / 7, radius * s.random.range(0.6, 1)];
      return [x + Math.cos(angle) * reach * 1.4, y + Math.sin(angle) * reach];
    });
    s.extrude(outline, 0, 0.001, varyPaint(s, coat, 0.06));
  });
}
