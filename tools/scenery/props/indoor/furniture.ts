import { circle, line, text, type Artwork } from '../../kit/atlas';
import { add, polar, TAU, times, type Vec2, type Vec3 } from '../../kit/math';
import { paint, type Paint } from '../../kit/paint';
import type { Stage } from '../../kit/stage';
import { note } from '../instruments';
import { getDialPoint } from './drawing';
import { AXIS_Z, varyPaint, type WallBounds } from './shell';

export const POLISHED_BRASS = paint.brass(0xe8b458);
export const CORNER_SIGNS: Vec2[] = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];
const NOTES = ['#fff0a0', '#ffd8d4', '#fbf6e8', '#cdeef0', '#fffaf0', '#f4ead0'].map((paper, i) =>
  note(i + 20, paper),
);

export function addTable(
  s: Stage,
  foot: Vec3,
  [width, height, depth]: Vec3,
  top: Paint,
  legs = top,
): void {
  s.box(add(foot, [0, height - 0.045, 0]), [width, 0.045, depth], top, { chamfer: 0.015 });
  s.box(add(foot, [0, height - 0.12, 0]), [width - 0.12, 0.075, depth - 0.12], legs);
  for (const [x, z] of CORNER_SIGNS)
    s.box(
      add(foot, [x * (width / 2 - 0.07), 0, z * (depth / 2 - 0.07)]),
      [0.045, height - 0.05, 0.045],
      legs,
      { taper: 1.4 },
    );
}

/** A spindle-back chair that faces +z. */
export function addChair(s: Stage, frame: Paint, seatHex: number): void {
  s.box([0, 0.41, 0], [0.42, 0.035, 0.4], frame, { chamfer: 0.04 });
  s.blob([0, 0.46, 0.01], [0.19, 0.028, 0.18], paint.plain(seatHex), 0.5);
  for (const [x, z] of CORNER_SIGNS)
    s.rod([x * 0.2, 0, z * 0.2], [x * 0.17, 0.42, z * 0.16], 0.017, frame);
  for (const x of [-0.19, 0.19]) s.rod([x, 0.17, -0.18], [x, 0.17, 0.18], 0.01, frame);
  times(5, (i, t) =>
    s.rod(
      [(t - 0.5) * 0.33, 0.43, -0.18],
      [(t - 0.5) * 0.38, 0.82, -0.24],
      i % 4 ? 0.009 : 0.016,
      frame,
    ),
  );
  s.blob([0, 0.84, -0.24], [0.225, 0.048, 0.016], frame, 0.4);
}

export function addStool(s: Stage, foot: Vec3, height: number, seatHex: number): void {
  const steel = paint.gloss(0x58606c);
  times(4, (i) =>
    s.rod(
      add(foot, polar(i * 1.57 + 0.5, 0.21)),
      add(foot, polar(i * 1.57 + 0.5, 0.11, height)),
      0.013,
      steel,
    ),
  );
  s.at(add(foot, [0, height * 0.35, 0]), AXIS_Z, () => s.hoop([0, 0, 0], 0.175, 0.009, steel));
  s.lathe(
    add(foot, [0, height, 0]),
    [0, 0, 0.17, 0, 0.175, 0.03, 0.15, 0.055, 0, 0.06],
    paint.gloss(seatHex),
    24,
  );
}

/** A chest of labelled drawers that faces +z. */
export function addDrawers(
  s: Stage,
  foot: Vec3,
  [width, height, depth]: Vec3,
  [columnCount, rowCount]: Vec2,
  coat: Paint,
): void {
  const [cellWidth, cellHeight] = [(width - 0.04) / columnCount, (height - 0.07) / rowCount];
  s.box(foot, [width, height - 0.02, depth], coat);
  s.box(add(foot, [0, height - 0.02, 0]), [width + 0.03, 0.02, depth + 0.05], coat);
  s.box(add(foot, [0, 0.035, 0.002]), [width - 0.04, height - 0.07, depth], paint.plain(0x30242c));
  times(columnCount, (column) =>
    times(rowCount, (row) => {
      const front = add(foot, [
        (column + 0.5 - columnCount / 2) * cellWidth,
        0.04 + row * cellHeight,
        depth / 2,
      ]);
      s.at(front, {}, () => {
        s.box([0, 0, 0], [cellWidth - 0.012, cellHeight - 0.012, 0.02], varyPaint(s, coat, 0.09));
        s.box(
          [0, cellHeight * 0.52, 0.011],
          [Math.min(0.08, cellWidth * 0.5), Math.min(0.035, cellHeight * 0.25), 0.003],
          paint.plain(0xfaf0d8),
        );
        s.blob(
          [0, cellHeight * 0.32, 0.016],
          [Math.min(0.045, cellWidth * 0.16), 0.009, 0.012],
          POLISHED_BRASS,
          0.6,
          3,
        );
      });
    }),
  );
}

/** A board on brackets. `centre` is the middle of the top surface's wall edge. */
export function addWallShelf(s: Stage, centre: Vec3, width: number, coat: Paint): void {
  s.at(centre, {}, () => {
    s.box([0, -0.03, 0.13], [width, 0.03, 0.26], coat);
    for (const x of [0.1 - width / 2, width / 2 - 0.1]) {
      s.rod([x, -0.2, 0.01], [x, -0.03, 0.2], 0.011, coat);
      s.box([x, -0.23, 0.01], [0.03, 0.2, 0.02], coat);
    }
  });
}

export function addFramedArt(
  s: Stage,
  centre: Vec3,
  width: number,
  art: Artwork,
  frame: Paint,
): void {
  const height = (width * art.size[1]) / art.size[0];
  const border = 0.012 + width * 0.018;
  s.box(
    add(centre, [0, -height / 2 - border, 0.012]),
    [width + border * 2, height + border * 2, 0.024],
    frame,
  );
  s.sign(add(centre, [0, 0, 0.027]), width, art);
}

/** Handwritten sheets scattered over `bounds` on the plane z = 0. */
export function addNotes(
  s: Stage,
  [left, bottom, right, top]: WallBounds,
  count: number,
  width = 0.14,
): void {
  times(count, (i, t) =>
    s.at(
      [left + (right - left) * t, s.random.range(bottom, top), 0.008 + i * 0.0006],
      { roll: s.random.spread(0.18) },
      () => s.sign([0, 0, 0], width * s.random.range(0.8, 1.2), s.random.pick(NOTES)),
    ),
  );
}

export function createClockFace(hour: number, minute: number): Artwork {
  const getPoint = (turns: number, radius: number): Vec2 => getDialPoint(128, turns * TAU, radius);
  return {
    size: [256, 256],
    draw(pen) {
      circle(pen, '#fbf3de', 128, 128, 127);
      circle(pen, '#383040', 128, 128, 116, 2);
      times(12, (i) => text(pen, '#383040', `${i + 1}`, ...getPoint((i + 1) / 12, 95), 30));
      line(pen, '#282030', 10, [[128, 128], getPoint((hour + minute / 60) / 12, 58)]);
      line(pen, '#282030', 6, [[128, 128], getPoint(minute / 60, 88)]);
      circle(pen, '#c04030', 128, 128, 9);
    },
  };
}

/** A round instrument in a bezel: a clock, barometer or gauge, depending on `face`. */
export function addDial(
  s: Stage,
  centre: Vec3,
  radius: number,
  face: Artwork,
  bezel = POLISHED_BRASS,
): void {
  s.at(centre, AXIS_Z, () => s.cylinder([0, 0, 0], radius, 0.04, bezel, 24));
  s.hoop(add(centre, [0, 0, 0.04]), radius, radius * 0.11, bezel);
  s.sign(add(centre, [0, 0, 0.044]), radius * 2, face, paint.sign(0xffffff, 1.15));
}
