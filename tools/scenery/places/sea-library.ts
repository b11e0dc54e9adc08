import { label } from '../kit/atlas';
import { times } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Lighting, Picture } from '../kit/types';
import { bookPile } from '../props/household';
import { addDrawers, addFramedArt, POLISHED_BRASS } from '../props/indoor/furniture';
import { addGlow, addRay } from '../props/indoor/light';
import { addBubbles, addPlankton, addShoal } from '../props/indoor/sea-life';
import { SARDINE } from '../props/indoor/sea-life-art';
import { varyPaint } from '../props/indoor/shell';
import { addBankersLamp, WALNUT } from './chart-desks';
import {
  addBookcase,
  addIcicle,
  addLibraryLadder,
  addPageFlock,
  ICE_SHEET,
  SHELF_PITCH,
} from './library-stacks';
import { createUnderwaterLighting, NO_FLOOR_JOINTS, ROOM_DAY } from './room-lighting';

const ICE_Y = 7;
const LEVEL_COUNT = 10;
const CASE_TOP = LEVEL_COUNT * SHELF_PITCH + 0.08;
const AISLE_EDGE = 2;
const IVORY = paint.plain(0xfcf8ec);

const PEPPERMINT: Lighting = {
  ...createUnderwaterLighting([0xf0fff8, 0xb0f4e8, 0x88e4dc, 0x60c8d4, 0x48b0cc], 60),
  key: [-0.55, 0.75, 0.22],
  lit: 0xfff8e0,
  shade: 0x4888c0,
  bounce: 0x80ccd0,
  rim: 0xe0fff4,
  water: { near: 0xf0fff8, far: 0xf0fff8, glitter: 0, swell: 0, mirror: 0 },
  grade: {
    ...ROOM_DAY.grade,
    bloom: 0.3,
    threshold: 0.86,
    wash: 0x102018,
    washAt: [0, 0.6],
    vignette: 0.8,
  },
};

function addStacks(s: Stage): void {
  for (const side of [-1, 1]) {
    times(11, (row) => {
      const z = -6.2 - row * 3.6;
      const bayCount = row ? 1 : 2;
      addBookcase(s, [bayCount, LEVEL_COUNT], IVORY, (run, y, out) => [
        side * (AISLE_EDGE + 0.1 + run * 1.9 * bayCount),
        y + 0.08,
        z + out,
      ]);
      addBookcase(s, [1, LEVEL_COUNT], IVORY, (run, y, out) => [
        side * (AISLE_EDGE + 0.1 - out),
        y + 0.08,
        z - 0.42 - run * 1.5,
      ]);
      s.box([side * (AISLE_EDGE + 2), CASE_TOP, z - 0.9], [4.3, 0.16, 2.3], IVORY, { taper: 1.05 });
      if (row < 5)
        times(34, (_, t) =>
          addIcicle(
            s,
            [side * (AISLE_EDGE - 0.15 + t * 3.8), CASE_TOP, z + 0.22],
            0.1 + s.random.next() ** 3 * 0.8,
            paint.glow(0xd0fcf8, s.random.range(0.85, 1)),
          ),
        );
      s.hoop([side * (AISLE_EDGE - 0.12), 3, z + 0.1], 0.2, 0.014, POLISHED_BRASS, [0, Math.PI]);
      s.blob(
        [side * (AISLE_EDGE - 0.32), 2.88, z + 0.1],
        [0.12, 0.12, 0.12],
        paint.lamp(0xffe0a0, 1.15),
      );
    });
  }
  addLibraryLadder(s, [2.6, 0, -5.2], [2.6, 4, -6.05], WALNUT);
  addLibraryLadder(s, [-1.3, 0, -9], [-2, 4, -9.6], WALNUT);
}

function addIce(s: Stage): void {
  s.box([0, -0.11, -60], [120, 0.1, 120], paint.floor(0xb0e8e8));
  s.at([0, 0, -14], { yaw: Math.PI / 4 }, () =>
    times(32, (i) =>
      times(32, (k) => {
        const [x, z] = [(i - 16) * 0.8, (k - 16) * 0.8];
        s.quad(
          [x, 0, z],
          [x + 0.8, 0, z],
          [x + 0.8, 0, z + 0.8],
          [x, 0, z + 0.8],
          varyPaint(s, paint.floor((i + k) % 2 ? 0xc0ecec : 0x58acd0), 0.04),
        );
      }),
    ),
  );
  times(5, (i) =>
    s.at([0, ICE_Y, -15 - i * 22], { pitch: Math.PI / 2, roll: i * Math.PI }, () =>
      s.sign([0, 0, 0], 22, ICE_SHEET, paint.litSign(0xffffff)),
    ),
  );
  times(46, () => {
    const [x, z] = [s.random.pick([-1, 1]) * s.random.range(2, 8), s.random.range(-26, -8)];
    times(5, () =>
      addIcicle(
        s,
        [x + s.random.spread(0.35), ICE_Y, z + s.random.spread(0.3)],
        0.2 + s.random.next() ** 2 * 1.5,
        paint.glow(s.random.pick([0xc8fcf4, 0x90e4e4, 0x60c4d8])),
      ),
    );
  });
  times(22, () =>
    addRay(s, [s.random.range(-4.5, 1.5), ICE_Y, s.random.range(-16, -5)], {
      key: PEPPERMINT.key,
      reach: 9,
      width: s.random.range(0.15, 0.9),
      hex: 0xe8ffe0,
      gain: 0.075,
    }),
  );
  addGlow(s, [0, 2.4, -40], 9, 0xffffe8, 0.2);
}

function addEnquiriesDesk(s: Stage): void {
  s.at([0, 0, -5.6], {}, () => {
    addDrawers(s, [0, 0, 0], [2.1, 0.95, 0.7], [10, 5], WALNUT);
    s.box([0, 0.95, 0], [2.3, 0.05, 0.86], WALNUT, { chamfer: 0.05 });
    addBankersLamp(s, [-0.72, 1, 0], true);
    addFramedArt(s, [0.1, 1.14, 0.3], 0.42, label('受付', '#28305c', '#fcf8e8'), POLISHED_BRASS);
    s.lathe([-0.35, 1, 0.3], [0.08, 0, 0.07, 0.05, 0.01, 0.09, 0.015, 0.12], POLISHED_BRASS);
    s.lathe(
      [0.5, 1, 0.3],
      [0.05, 0, 0.05, 0.04, 0.012, 0.06, 0.035, 0.15, 0, 0.18],
      paint.gloss(0xd84838),
    );
    s.at([0.85, 1, 0], { scale: 1.7 }, () => bookPile(s, [0, 0, 0], 9));
    for (const [x, count] of [
      [-1.45, 16],
      [1.42, 10],
      [-1.8, 7],
    ])
      s.at([x, 0, 0.3], { scale: 1.9 }, () => bookPile(s, [0, 0, 0], count));
    s.lamp([0, 0.9, 1.2], 0xffd098, 1.5, 2.2);
  });
}

function addDrift(s: Stage): void {
  addPageFlock(s, 70, 0.42, paint.litSign(0xf0fffc, 1.15), (t) => [
    0.8 * Math.cos(t * 7) * (1 + t),
    1.7 + t * 4.3,
    -6.8 - Math.sin(t * 7) * 1.5,
  ]);
  addShoal(s, { art: SARDINE, count: 110, fishSize: 0.45, spread: 0.6, gain: 0.7 }, (t) => [
    t * 11 - 5.5,
    5 + Math.sin(t * 7 + 1) * 0.7,
    -10 + Math.cos(t * 5) * 2,
  ]);
  for (const x of [-1.1, 1.2, 2.6]) addBubbles(s, [x, 1.4, -4], 3.6, 0.15);
  times(9, (i) =>
    s.at(
      [(i % 2 ? 1 : -1) * s.random.range(1.2, 3), 1.6 + i * 0.33, -4.4],
      { roll: s.random.spread(0.7), pitch: s.random.range(0.5, 1.2), scale: 1.6 },
      () => bookPile(s, [0, 0, 0], 1),
    ),
  );
  addPlankton(s, [0, 3.5, -7], [5, 3.5, 3], 160, [0xffffff]);
}

export const SEA_LIBRARY_SHALLOWS: Picture = {
  camera: { eye: [0, 1.6, 0], focal: 1.25, horizon: -0.1 },
  lighting: PEPPERMINT,
  clouds: [],
  mirrors: { floor: 0 },
  pool: NO_FLOOR_JOINTS,
  shadowReach: [10, 40],
  build: (s) => s.parts(addStacks, addIce, addEnquiriesDesk, addDrift),
};
