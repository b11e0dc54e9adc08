import { circle, label, line, rect, text, type Artwork } from '../kit/atlas';
import { add, length, mix, polar, sub, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { buildAwning, formatCssColour } from './shopfronts';
import { CABLE, lantern } from './street';

export const FESTIVAL_COLOURS = [0xf0503c, 0xffd040, 0x38a0e8, 0xffffff, 0x48c080, 0xf888b8];
const POLE = paint.wood(0xd0b478);

/** Hangs a cord from `from` to `to` and returns points on it about `spacing` metres apart. */
function hangCord(s: Stage, from: Vec3, to: Vec3, spacing: number): Vec3[] {
  const span = length(sub(to, from));
  const path = s.wire(from, to, span * 0.06, 0.007, CABLE);
  const count = Math.round(span / spacing);
  return times(count, (i) => {
    const position = ((i + 0.5) / count) * (path.length - 1);
    return mix(path[Math.floor(position)], path[Math.floor(position) + 1], position % 1);
  });
}

export function buildBunting(s: Stage, from: Vec3, to: Vec3): void {
  const points = hangCord(s, from, to, 0.46);
  points.slice(1).forEach((end, i) => {
    const tip = add(mix(points[i], end, 0.5), [
      s.random.range(0, 0.14),
      -0.46,
      s.random.spread(0.16),
    ]);
    s.poly(
      [points[i], mix(points[i], end, 0.85), tip],
      paint.cloth(FESTIVAL_COLOURS[i % FESTIVAL_COLOURS.length], 1.1),
    );
  });
}

export function buildLanternString(s: Stage, from: Vec3, to: Vec3): void {
  const hooks = hangCord(s, from, to, 0.85);
  hooks.forEach((hook, i) =>
    s.at(hook, { scale: 1.3 }, () => lantern(s, [0, 0, 0], i % 2 ? 0xff5c3c : 0xffc880)),
  );
  s.lamp(add(hooks[hooks.length >> 1], [0, -0.5, 0]), 0xff8844, 1.3, 7);
}

/** A food stall, 2.6 m wide, facing +z. */
export function buildStall(s: Stage, name: string, hex: number): void {
  for (const x of [-1.25, 1.25])
    for (const z of [-0.8, 0.7]) s.rod([x, 0, z], [x, 2.4, z], 0.03, POLE);
  times(9, (i) =>
    s.box([i * 0.28 - 1.12, 0, 0.4], [0.28, 0.85, 0.6], paint.plain(i % 2 ? 0xfff8ec : hex)),
  );
  s.box([0, 0.85, 0.4], [2.7, 0.05, 0.8], POLE);
  s.box([0, 0, -0.8], [2.5, 2.4, 0.03], paint.boards(0xd8b078));
  times(14, (i) =>
    s.blob(
      [i * 0.17 - 1.1, 0.98, 0.4 + (i % 2) * 0.2],
      [0.06, 0.09, 0.06],
      paint.gloss(s.random.pick(FESTIVAL_COLOURS)),
      0.8,
      4,
    ),
  );
  for (const yaw of [0, Math.PI]) s.at([0, 3, 0], { yaw }, () => buildAwning(s, 2.8, 1, hex));
  s.sign(
    [0, 2.25, 1.02],
    1.9,
    label(name, formatCssColour(hex), '#fff0c8'),
    paint.litSign(0xffffff),
  );
  for (const x of [-1.2, 1.2]) lantern(s, [x, 2.35, 1.05], 0xff7040);
  s.blob([0, 1.8, 0.3], [0.06, 0.08, 0.06], paint.lamp(0xffe0a0, 1.8));
  s.lamp([0, 1.75, 0.7], 0xffa050, 2.4, 4.6, 0.45);
}

/** A fishermen's big-catch flag: a sunburst over waves. */
export function createCatchFlagArtwork(ground: string): Artwork {
  return {
    size: [300, 200],
    draw(pen) {
      rect(pen, ground, 0, 0, 300, 200);
      times(12, (i) =>
        line(pen, '#fff4d0', 12, [
          [150, 100],
          [150 + Math.cos((i * TAU) / 12) * 200, 100 + Math.sin((i * TAU) / 12) * 200],
        ]),
      );
      circle(pen, '#e03828', 150, 88, 68);
      times(7, (i) =>
        times(3, (k) => circle(pen, k % 2 ? '#fff' : '#1c58b0', i * 50, 200, 42 - k * 9)),
      );
      text(pen, '#fff', '大漁', 150, 86, 58);
    },
  };
}

/** A wooden racing tub with a paddle and a flag that bears `entryNumber`. */
export function buildRacingTub(s: Stage, entryNumber: number): void {
  times(18, (i) =>
    s.lathe(
      [0, -0.1, 0],
      [0.7, 0, 0.87, 0.85, 0.8, 0.85, 0.74, 0.5, 0, 0.5],
      paint.cloth(0xffc488, s.random.range(1, 1.25)),
      1,
      [(i * TAU) / 18, ((i + 1) * TAU) / 18],
    ),
  );
  const hex = FESTIVAL_COLOURS.filter((colour) => colour !== 0xffffff)[entryNumber % 5];
  for (const y of [0.18, 0.56])
    s.tube(
      times(25, (_, t) => polar(t * TAU, 0.73 + y * 0.2, y)),
      0.03,
      paint.plain(y > 0.2 ? hex : 0x6c5838),
    );
  s.box([0, 0.58, 0], [1.55, 0.04, 0.3], POLE);
  s.rod([0.5, 0, -0.5], [0.56, 2.1, -0.5], 0.018, POLE);
  s.sign([0.25, 1.82, -0.5], 0.6, label(` ${entryNumber} `, '#fff', formatCssColour(hex)));
  s.at([-0.2, 0.42, 0.2], { roll: 0.95 }, () => {
    s.rod([0, 0, 0], [0, 1.1, 0], 0.022, POLE);
    s.box([0, 1, 0], [0.18, 0.5, 0.025], POLE);
  });
}

/** A paper lantern on a float, at the local origin. */
export function buildFloatingLantern(s: Stage, hex: number): void {
  const frame = paint.plain(0x583428);
  s.box([0, 0, 0], [0.36, 0.05, 0.36], frame);
  times(4, (i) =>
    s.box([0, 0.05 + i * 0.075, 0], [0.25, 0.075, 0.25], paint.glow(hex, 1.36 - i * 0.13)),
  );
  if (length(s.world([0, 0, 0])) < 30)
    times(4, (i) => s.box(polar(((i + 0.5) * TAU) / 4, 0.18), [0.018, 0.38, 0.018], frame));
}
