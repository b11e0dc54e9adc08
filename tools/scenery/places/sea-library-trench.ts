import { circle, line, text, type Artwork } from '../kit/atlas';
import { add, polar, Random, TAU, times, type Vec2, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Picture } from '../kit/types';
import { createGradient, fillPath, getDialPoint } from '../props/indoor/drawing';
import { addChair, addTable, CORNER_SIGNS, POLISHED_BRASS } from '../props/indoor/furniture';
import { addGlow } from '../props/indoor/light';
import { addAnnulus, addGear } from '../props/indoor/machinery';
import { addJellyfish, addPlankton } from '../props/indoor/sea-life';
import { FIGURE_WHALE } from '../props/indoor/sea-life-art';
import { AXIS_X, varyPaint } from '../props/indoor/shell';
import { addBankersLamp } from './chart-desks';
import { addBookcase, addIcicle, type BookcaseShape } from './library-stacks';
import { createUnderwaterLighting, ROOM_NIGHT } from './room-lighting';

const WATCH_CENTRE: Vec3 = [0, 4.3, -21];
const WATCH_RADIUS = 4.9;
const DIGITS = times(10, (digit): Artwork => ({
  size: [48, 64],
  draw: (pen) => text(pen, '#fff', `${digit}`, 24, 32, 60),
}));

/** The face of Reiko's watch, cracked and stopped at 00:10. */
const WATCH_FACE: Artwork = {
  size: [1000, 1000],
  draw(pen) {
    const random = new Random(6);
    const ink = '#282868';
    const getPoint = (turns: number, radius: number): Vec2 =>
      getDialPoint(500, turns * TAU, radius);
    fillPath(
      pen,
      createGradient(pen, 0, 1000, ['#7078d8', '#90b8f0', '#c8f4fc']),
      'M0 500 a500 500 0 1 0 1000 0 a500 500 0 1 0 -1000 0',
    );
    times(36, (i) => circle(pen, '#ffffff38', ...getPoint(i / 36, 140), 150, 2));
    for (const radius of [296, 446, 480]) circle(pen, ink, 500, 500, radius, 3);
    times(60, (i) =>
      line(pen, ink, i % 5 ? 3 : 10, [getPoint(i / 60, 446), getPoint(i / 60, 480)]),
    );
    times(12, (i) => text(pen, ink, `${i + 1}`, ...getPoint((i + 1) / 12, 372), 92));
    for (const [turns, reach, width] of [
      [1 / 72, 280, 22],
      [1 / 6, 420, 16],
    ]) {
      fillPath(
        pen,
        '#181848',
        `M${[getPoint(turns, reach), getPoint(turns + 0.25, width), getPoint(turns, -70), getPoint(turns - 0.25, width)].join('L')}Z`,
      );
    }
    circle(pen, '#f8d888', 500, 500, 17);
    times(9, (crack) =>
      line(
        pen,
        '#ffffffb0',
        2.5,
        times(8, (i) => [
          250 + Math.cos(crack * 0.7) * i * 22 + random.spread(i * 3),
          400 + Math.sin(crack * 0.7) * i * 30 + random.spread(i * 3),
        ]),
      ),
    );
  },
};

function addWatch(s: Stage): void {
  s.at(WATCH_CENTRE, { roll: 0.1 }, () => {
    s.sign([0, 0, 0], WATCH_RADIUS * 2, WATCH_FACE, paint.litSign(0xffffff, 1.15));
    addAnnulus(s, [0, 0, 0], [WATCH_RADIUS, WATCH_RADIUS + 0.4], 0.4, POLISHED_BRASS);
    for (const offset of [0, 0.42])
      s.tube(
        times(97, (_, t) => [
          Math.sin(t * TAU) * (WATCH_RADIUS + offset),
          Math.cos(t * TAU) * (WATCH_RADIUS + offset),
          0.2,
        ]),
        0.11,
        POLISHED_BRASS,
      );
    s.at([WATCH_RADIUS + 0.4, 0, 0], AXIS_X, () =>
      s.cylinder([0, 0, 0], 0.55, 0.7, POLISHED_BRASS, 12),
    );
    addGlow(s, [0, 0, -1], 13, 0x6060f0, 0.9);
    s.lamp([0, 1, 4], 0x90b8ff, 2.2, 14);
    s.lamp([0, 1, 12], 0x8098ff, 1.6, 8);
  });
  times(7, (i) =>
    s.at(
      [(i % 2 ? 1 : -1) * s.random.range(2.6, 4.2), 1.4 + i * 0.9, -11 - s.random.range(0, 3)],
      { yaw: s.random.spread(0.8), pitch: s.random.spread(0.6) },
      () => addGear(s, [0, 0, 0], s.random.range(0.25, 0.55), 18, POLISHED_BRASS),
    ),
  );
}

/** Bookcases that bend over the aisle like ribs, with shelves that sag. */
function addBowedStacks(s: Stage): void {
  for (const side of [-1, 1]) {
    times(4, (row) => {
      const bend = s.random.range(0.026, 0.04) - row * 0.004;
      const getPoint: BookcaseShape = (run, height, out) => [
        side * (3.4 + row * 0.35 + run * 3.6 + height * 0.26 - height * height * bend),
        height - Math.abs(Math.sin(run * TAU)) * 0.16 + run * height * 0.16,
        -7.5 - row * 3.2 + out,
      ];
      addBookcase(
        s,
        [2, 20 + row * 6],
        paint.plain(0xb0c0f0),
        getPoint,
        paint.litSign(0x485098, 0.62 + row * 0.25),
      );
      s.tube(
        times(30, (_, t) => getPoint(-0.02, t * (8.4 + row * 2.5), 0.12)),
        0.022,
        paint.glow(0x78a0f8),
      );
      times(110, () =>
        addIcicle(
          s,
          getPoint(s.random.next() ** 2, Math.round(s.random.range(2, 20 + row * 6)) * 0.42, 0.14),
          0.15 + s.random.next() ** 3 * 1.1,
          paint.gloss(0xc8e8ff, 1.3),
        ),
      );
      s.lamp(getPoint(0, 1 + row, 1.4), row % 2 ? 0xb068ff : 0x48a8ff, 1.5, 5);
      times(12, () =>
        s.at(
          getPoint(s.random.range(-0.2, 0.5), 0, s.random.range(0.3, 1)),
          { roll: s.random.spread(0.5), scale: s.random.range(0.3, 1.2) },
          () =>
            s.lathe(
              [0, -0.1, 0],
              [0.09, 0, 0.13, 0.85, 0, 1.15],
              varyPaint(s, paint.gloss(0xb0d8ff, 1.3), 0.2),
              4,
            ),
        ),
      );
    });
  }
}

function addSchoolDesks(s: Stage): void {
  const beech = paint.wood(0xe8b070);
  s.at([0, 0.06, -5.5], { yaw: 0.6 }, () => {
    s.lathe([0, -0.07, 0], [1.6, 0, 1.52, 0.07, 0, 0.07], paint.plain(0xb8d0ff, 1.8), 9);
    for (const [x, z] of CORNER_SIGNS) {
      addTable(s, [x * 0.31, 0, z * 0.225], [0.6, 0.62, 0.43], beech, paint.gloss(0x7890a8));
      s.at([x * 0.32, 0, z * 0.72], { yaw: z > 0 ? Math.PI : 0, scale: 0.8 }, () =>
        addChair(s, beech, 0xe8b070),
      );
    }
    addBankersLamp(s, [0, 0.62, 0], true);
    s.downlight([0, 2.6, 0.2], 0xffe0c0, 2, 5);
  });
  times(22, () =>
    s.at(
      add([0, 0, -8], polar(s.random.range(0, TAU), s.random.range(2.4, 4))),
      { yaw: s.random.range(0, 3), scale: s.random.range(0.1, 0.42) },
      () => s.lathe([0, 0, 0], [1, 0, 0.9, 0.1, 0, 0.1], paint.plain(0xb8d8ff, 1.3), 5),
    ),
  );
}

function addFallingFigures(s: Stage): void {
  s.at([0.1, 9.3, -12.2], { roll: 0.14 }, () =>
    s.sign([0, 0, 0], 8.6, FIGURE_WHALE, paint.litSign(0xa0d8ff, 1.25), true),
  );
  times(46, () => {
    const foot: Vec3 = [s.random.spread(6), s.random.range(0.5, 7), s.random.range(-13, -6.5)];
    times(s.random.pick([3, 5, 8]), (i, t) =>
      s.sign(
        add(foot, [0, i * 0.19, 0]),
        0.12,
        s.random.pick(DIGITS),
        paint.litSign(0x88d8ff, 0.8 - t * 0.65),
        true,
      ),
    );
  });
  times(6, (i) =>
    addJellyfish(
      s,
      [(i % 2 ? 1 : -1) * s.random.range(2.2, 4.6), 2 + i * 0.8, -7],
      s.random.range(0.2, 0.4),
      0xc880ff,
    ),
  );
  addPlankton(s, [0, 6, -10], [7, 6, 4], 500, [0x80c0ff, 0xc0a0ff, 0xffffff]);
}

export const SEA_LIBRARY_TRENCH: Picture = {
  camera: { eye: [0, 1.5, 0], focal: 1.25, horizon: -0.12 },
  lighting: {
    ...createUnderwaterLighting([0x30308c, 0x201c68, 0x141048, 0x0a0a30, 0x05061c], 90),
    key: [0, 0.4, -1],
    lit: 0x4858b0,
    shade: 0x181c54,
    bounce: 0x241c60,
    rim: 0x7898f8,
    grade: { ...ROOM_NIGHT.grade, wash: 0x080418, washAt: [0, 0.1], vignette: 0.8 },
  },
  clouds: [],
  mirrors: { water: 0 },
  shadowReach: [10, 40],
  build: (s) => s.parts(addWatch, addBowedStacks, addSchoolDesks, addFallingFigures),
};
