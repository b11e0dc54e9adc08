import type { Artwork } from '../../kit/atlas';
import { add, lerp, times, type Vec2, type Vec3 } from '../../kit/math';
import { paint, type Paint } from '../../kit/paint';
import type { Stage } from '../../kit/stage';
import { CHROME } from '../instruments';
import { addPrintedSurface } from './drawing';
import type { WallBounds } from './shell';

/** A pleated curtain. `billow` is the offset of its hem in x and z. */
export function addCurtain(
  s: Stage,
  [left, bottom, right, top]: WallBounds,
  z: number,
  coat: Paint,
  billow: Vec2 = [0, 0],
): void {
  const phase = s.random.range(0, 6);
  const frequency = (right - left) * 46;
  s.surface(Math.ceil(frequency * 2), 16, coat, (u, v) => {
    const pleat = Math.sin(
      u * frequency + phase + Math.sin(u * frequency * 0.31 + v * 2) * 1.5 * v,
    );
    return [
      lerp(left, right, u) + billow[0] * v * v,
      lerp(top, bottom, v) + billow[1] * v ** 3 * 0.4 * u,
      z + pleat * lerp(0.018, 0.04, v) + billow[1] * v * v,
    ];
  });
}

/** Cloth printed with `art` that hangs from the middle of its top edge, cut into `stripCount`. */
export function addPrintedCloth(
  s: Stage,
  topCentre: Vec3,
  width: number,
  art: Artwork,
  stripCount = 1,
): void {
  const height = (width * art.size[1]) / art.size[0];
  times(stripCount, (strip) => {
    const sway = s.random.range(0, 0.14) * height;
    const getPoint = (u: number, v: number): Vec3 => {
      const across = (strip + 0.5 + (u - 0.5) * (1 - 0.06 * v)) / stripCount;
      const fold = Math.sin(across * 17 + v * 2.5) * 0.028 * width * (0.25 + v);
      return add(topCentre, [(across - 0.5) * width, -v * height, fold + sway * v * v]);
    };
    addPrintedSurface(s, [24, 8], art, paint.sign(0xffffff), getPoint, [
      strip / stripCount,
      (strip + 1) / stripCount,
    ]);
  });
}

/** A striped towel that hangs from `topCentre`. */
export function addTowel(
  s: Stage,
  topCentre: Vec3,
  width: number,
  ground: string,
  stripe: string,
): void {
  addPrintedCloth(s, topCentre, width, {
    size: [40, 76],
    draw(pen) {
      pen.fillStyle = ground;
      pen.fillRect(0, 0, 40, 76);
      pen.fillStyle = stripe;
      pen.fillRect(0, 54, 40, 7);
      pen.fillRect(0, 65, 40, 2);
    },
  });
}

/** A short-sleeved shirt on a hanger below `hook`. */
export function addHangingShirt(s: Stage, hook: Vec3, hex: number): void {
  const cotton = paint.plain(hex);
  s.at(hook, {}, () => {
    s.hoop([0, -0.02, 0.03], 0.022, 0.004, CHROME, [-1.6, 3]);
    s.surface(24, 10, cotton, (u, v) => [
      (u - 0.5) * (0.42 - 0.04 * Math.sin(v * 3)),
      -0.06 - Math.abs(u - 0.5) * 0.16 * (1 - v) - v * 0.64,
      0.04 + Math.sin(u * 19 + v * 3) * 0.016 * v,
    ]);
    for (const side of [-1, 1]) {
      s.extrude(
        [
          [side * 0.2, -0.135],
          [side * 0.31, -0.35],
          [side * 0.19, -0.41],
        ],
        0.01,
        0.035,
        cotton,
      );
      s.extrude(
        [
          [0, -0.13],
          [side * 0.05, -0.05],
          [side * 0.09, -0.09],
          [side * 0.06, -0.17],
        ],
        0.04,
        0.06,
        paint.plain(hex, 1.15),
      );
    }
    times(5, (i) =>
      s.blob([0, -0.19 - i * 0.1, 0.055], [0.007, 0.007, 0.004], paint.plain(hex, 0.5), 1, 3),
    );
  });
}

/** A quilt whose flat top is centred on `top` and whose edges hang down by `drop`. */
export function addQuilt(
  s: Stage,
  top: Vec3,
  [width, depth]: Vec2,
  drop: number,
  cover: Paint | Artwork,
): void {
  const getPoint = (u: number, v: number): Vec3 => {
    const [x, z] = [u * 2 - 1, v * 2 - 1];
    const overhang = Math.max(0, Math.max(Math.abs(x), Math.abs(z)) - 0.7) / 0.3;
    const wrinkle = Math.sin(x * width * 6 + Math.sin(z * 4) * 2) * Math.sin(z * 5 + x * 3) * 0.014;
    const fold = Math.sin(x * width * 13 + z * depth * 13) * 0.014 * overhang;
    return add(top, [
      Math.sin(x * 1.5) * (width / 2 + fold),
      wrinkle - drop * overhang ** 2,
      Math.sin(z * 1.5) * (depth / 2 + fold),
    ]);
  };
  if ('draw' in cover) addPrintedSurface(s, [48, 48], cover, paint.sign(0xffffff), getPoint);
  else s.surface(48, 48, cover, getPoint);
}

export function addFloorCushion(s: Stage, foot: Vec3, hex: number): void {
  s.at(foot, { yaw: s.random.spread(0.4) }, () => {
    s.blob([0, 0.04, 0], [0.27, 0.04, 0.27], paint.plain(hex), 0.45, 12);
    s.blob([0, 0.08, 0], [0.018, 0.006, 0.018], paint.plain(0xf4e4b8));
  });
}
