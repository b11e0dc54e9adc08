import type { Artwork } from '../../kit/atlas';
import { add, along, mul, polar, sub, TAU, times, unit, type Vec3 } from '../../kit/math';
import { paint, type Paint } from '../../kit/paint';
import type { Stage } from '../../kit/stage';
import { addPrintedSurface } from './drawing';
import { addGlow, createLightMask } from './light';
import { JELLYFISH } from './sea-life-art';
import { varyPaint } from './shell';

const BUBBLE_MASK = createLightMask(96, (u, v) => {
  const radius = Math.hypot(u - 0.5, v - 0.5) / 0.47;
  const highlight = Math.hypot(u - 0.35, v - 0.3) < 0.09 ? 1 : 0;
  return radius > 1 ? 0 : Math.max(highlight, 0.08 + radius ** 7 * 0.8);
});

/** A painted fish on a sheet that is bent as if swimming along `heading`. */
export function addFish(
  s: Stage,
  centre: Vec3,
  heading: Vec3,
  size: number,
  art: Artwork,
  coat = paint.litSign(0xffffff, 0.92),
): void {
  const [x, y, z] = unit(heading);
  const aspect = art.size[1] / art.size[0];
  const phase = s.random.range(0, TAU);
  // Halving z keeps the sheet from turning edge-on to the camera.
  s.at(centre, { yaw: Math.atan2(-z / 2, x), roll: Math.asin(y), scale: size }, () =>
    addPrintedSurface(s, [6, 1], art, coat, (u, v) => [
      u - 0.5,
      (0.5 - v) * aspect,
      Math.sin(u * 5 + phase) * 0.07 * (1 - u),
    ]),
  );
}

interface Shoal {
  art: Artwork;
  count: number;
  fishSize: number;
  /** Greatest distance of a fish from the path. */
  spread: number;
  gain: number;
}

export function addShoal(
  s: Stage,
  { art, count, fishSize, spread, gain }: Shoal,
  getPoint: (t: number) => Vec3,
): void {
  times(count, (_, t) => {
    const centre = along(getPoint(t), s.random.direction(), spread * s.random.next() ** 0.6);
    const heading = sub(getPoint(t + 0.005), getPoint(t));
    addFish(
      s,
      centre,
      heading,
      fishSize * s.random.range(0.7, 1.2),
      art,
      paint.litSign(0xffffff, gain * s.random.range(0.8, 1.08)),
    );
  });
}

export function addBubbles(s: Stage, source: Vec3, rise: number, maxSize: number): void {
  times(22, (_, t) => {
    const at = add(source, [
      Math.sin(t * 7) * rise * 0.04 + s.random.spread(0.06 * rise * t),
      t * rise,
      s.random.spread(0.1),
    ]);
    s.sign(
      at,
      maxSize * (0.2 + s.random.next() ** 2 * (0.3 + t * 0.6)),
      BUBBLE_MASK,
      paint.litSign(0xd0f8ff, 0.6),
      true,
    );
  });
}

/** Specks of light scattered through a box with the given half extents. */
export function addPlankton(
  s: Stage,
  centre: Vec3,
  [x, y, z]: Vec3,
  count: number,
  colours: number[],
): void {
  times(count, () => {
    const at = add(centre, [s.random.spread(x), s.random.spread(y), s.random.spread(z)]);
    addGlow(
      s,
      at,
      (0.003 + s.random.next() ** 5 * 0.01) * -s.world(at)[2],
      s.random.pick(colours),
      s.random.range(0.4, 1.3),
    );
  });
}

export function addJellyfish(s: Stage, centre: Vec3, width: number, hex: number): void {
  s.at(centre, { roll: s.random.spread(0.35) }, () => {
    s.sign([0, -width * 0.72, 0], width, JELLYFISH, paint.litSign(hex, 0.68), true);
    addGlow(s, [0, 0, 0], width * 1.3, hex, 0.24);
  });
}

export function addKelp(s: Stage, foot: Vec3, height: number, hex: number): void {
  const phase = s.random.range(0, TAU);
  const getStemPoint = (t: number) =>
    add(foot, [Math.sin(t * 6 + phase) * 0.06 * height * t, t * height, 0]);
  s.tube(
    times(20, (_, t) => getStemPoint(t)),
    0.007,
    paint.plain(hex, 0.7),
  );
  times(Math.round(height * 11), (i, t) => {
    const reach = s.random.range(0.12, 0.26) * (i % 2 ? 1 : -1);
    const lean = s.random.spread(0.15);
    s.surface(1, 8, varyPaint(s, paint.cloth(hex), 0.2), (u, v) =>
      add(getStemPoint(t), [
        reach * Math.sin(v * 2) +
          (u - 0.5) * 0.075 * Math.sin(v * Math.PI) +
          Math.sin(v * 8 + i) * 0.015,
        v * 0.42,
        lean * v + u * 0.01,
      ]),
    );
  });
}

export function addCoral(s: Stage, foot: Vec3, height: number, coat: Paint): void {
  const addBranch = (from: Vec3, direction: Vec3, level: number): void => {
    const to = along(from, direction, height * (level ? 0.4 * 0.72 ** level : 0.1));
    s.rod(from, to, height * 0.05 * 0.78 ** level, {
      ...coat,
      colour: mul(coat.colour, 0.75 + level * 0.11),
    });
    if (level === 4) return;
    for (const side of level < 2 ? [-1, 0, 1] : [-1, 1])
      addBranch(
        to,
        unit(
          add(direction, polar(side * s.random.range(0.8, 2.2), s.random.range(0.4, 0.9), 0.25)),
        ),
        level + 1,
      );
  };
  addBranch(foot, [0, 1, 0], 0);
}

/** A starfish on the plane z = 0. */
export function addStarfish(s: Stage, centre: Vec3, radius: number, hex: number): void {
  const turn = s.random.range(0, TAU);
  times(5, (i) =>
    s.at(centre, { roll: turn + (i * TAU) / 5, scale: radius }, () =>
      s.lathe([0, 0, 0], [0.28, 0, 0.09, 0.9, 0, 1], paint.plain(hex), 8),
    ),
  );
}

const RIPPLE_MASK = createLightMask(512, (u, v) => {
  const [x, y] = [u * 44 + Math.sin(v * 37) * 1.3, v * 44 + Math.sin(u * 31) * 1.5];
  const wave =
    Math.sin(x) + Math.sin(y * 1.1 + x * 0.4) + Math.sin(y * 0.7 - x * 1.3 + Math.sin(y * 0.4) * 2);
  const falloff = Math.max(0, 1 - 2 * Math.hypot(u - 0.5, v - 0.5));
  return Math.min(1, (Math.exp(-Math.abs(wave) * 4) * 1.3 + falloff * 0.7) * falloff);
});

/** The sea's surface seen from below, high above the camera. */
export function addWaterSurface(s: Stage, hex: number, gain: number): void {
  s.at([-1.5, 9, -12], { pitch: Math.PI / 2 }, () =>
    s.sign([0, 0, 0], 22, RIPPLE_MASK, paint.litSign(hex, gain), true),
  );
}
