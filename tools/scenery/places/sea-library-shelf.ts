import { label } from '../kit/atlas';
import { add, polar, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Picture } from '../kit/types';
import { bookPile } from '../props/household';
import { addFramedArt, POLISHED_BRASS } from '../props/indoor/furniture';
import { addGlow, addRay } from '../props/indoor/light';
import { addBubbles, addJellyfish, addPlankton } from '../props/indoor/sea-life';
import { addBankersLamp } from './chart-desks';
import {
  addBookcase,
  addIcicle,
  addLibraryLadder,
  addPageFlock,
  type BookcaseShape,
} from './library-stacks';
import { createUnderwaterLighting, ROOM_NIGHT } from './room-lighting';

const FROSTED_WOOD = paint.plain(0x98b0d8);
const KEEPSAKE_COLOURS = [0xffc868, 0xff98b8, 0xfff0c0];

/** Circular bookcases that recede along a spiral, like the chambers of a shell. */
function addBookRings(s: Stage): void {
  times(9, (ring) => {
    const radius = 3.5 - ring * 0.16;
    const centre: Vec3 = [
      Math.sin(ring * 0.62) * ring * 0.2,
      2.3 + ring * 0.42 + ring * ring * 0.06,
      -7 - ring * 2.2 - ring * ring * 0.22,
    ];
    const getPoint: BookcaseShape = (run, height, out) => {
      const angle = run * TAU + ring * 0.2;
      return add(centre, [
        Math.sin(angle) * (radius + height),
        Math.cos(angle) * (radius + height),
        out,
      ]);
    };
    addBookcase(s, [14, ring ? 6 : 11], FROSTED_WOOD, getPoint, paint.sign(0xffffff, 1.5));
    s.tube(
      times(65, (_, t) => getPoint(t, -0.09, 0.1)),
      0.022,
      paint.glow(0x98ecff),
    );
    s.lamp(add(centre, [0, 0.5, 1.6]), ring % 2 ? 0x68c8ff : 0x88a8ff, 0.9 + ring * 0.22, 7);
    if (ring > 3) return;
    times(50, () =>
      addIcicle(
        s,
        getPoint(s.random.spread(0.15) - ring * 0.03, -0.06, 0),
        0.1 + s.random.next() ** 3 * 0.8,
        paint.glow(0x90d8fc, s.random.range(0.7, 1)),
      ),
    );
    times(34, () => {
      const keepsake = getPoint(s.random.next(), s.random.range(0.2, 2), 0.16);
      const hex = s.random.pick(KEEPSAKE_COLOURS);
      s.at(keepsake, { roll: s.random.spread(1) }, () =>
        s.box([0, -0.06, 0], [0.07, 0.12, 0.004], paint.glow(hex)),
      );
      addGlow(s, keepsake, 0.36, hex, 0.55);
    });
  });
}

function addFloatingStairs(s: Stage): void {
  const getStep = (t: number): Vec3 => [
    Math.sin(t * 7.5) * (0.9 + t * 0.4),
    0.1 + t * 6 + t * t * 1.2,
    -6.2 - t * 24,
  ];
  times(56, (i, t) =>
    s.at(getStep(t), { yaw: -Math.cos(t * 7.5) * 0.3 }, () => {
      s.box([0, 0, 0], [1.15, 0.07, 0.36], paint.glow(0xffe8b8, 0.95));
      for (const y of [-0.015, 0.07])
        s.box([0, y, 0], [1.2, 0.015, 0.4], paint.glow(i % 3 ? 0x4880c8 : 0xc87080));
      if (i % 7 === 2) addBankersLamp(s, [i % 2 ? 0.5 : -0.5, 0.085, 0], true);
    }),
  );
}

function addRopeBarrier(s: Stage): void {
  for (const x of [-1.75, -0.6])
    s.lathe([x, 0, -5.1], [0.16, 0, 0.03, 0.08, 0.022, 0.88, 0.06, 0.95, 0, 1.03], POLISHED_BRASS);
  s.wire([-1.75, 0.88, -5.1], [-0.6, 0.88, -5.1], 0.2, 0.024, paint.plain(0xe84858));
  addFramedArt(
    s,
    [-1.17, 0.54, -5.08],
    0.66,
    label('関係者のみ', '#28305c', '#fcf8e8'),
    POLISHED_BRASS,
  );
  s.lamp([-1.1, 1, -4.4], 0xffc890, 1.5, 2);
  addLibraryLadder(s, [1.6, 0, -6], [2.5, 5.6, -6.85], POLISHED_BRASS);
  addLibraryLadder(s, [-1.9, 0, -10.5], [-2.4, 5.8, -12], POLISHED_BRASS);
  for (const [x, z, count] of [
    [1.25, -5.3, 9],
    [2.4, -5.6, 18],
    [-2.6, -5.8, 14],
  ])
    s.at([x, 0, z], { scale: 2 }, () => bookPile(s, [0, 0, 0], count));
  addBankersLamp(s, [1.25, 0.5, -5.3], true);
  for (const x of [-2.4, 2]) s.lamp([x, 1, -4.9], 0xffc890, 1.3, 2);
}

function addDrift(s: Stage): void {
  const jellyfish: [Vec3, number, number][] = [
    [[-1.35, 4.1, -5.4], 0.72, 0xffa8b8],
    [[1.4, 3.1, -5.2], 0.5, 0xffc880],
    [[0.6, 5.6, -6], 0.46, 0xffb0d0],
    [[-3.2, 2.9, -5.4], 0.55, 0xffc880],
    [[3.3, 4.9, -5.5], 0.75, 0xe0a0ff],
    [[-1.5, 2.5, -8], 0.36, 0xffc880],
    [[1.5, 4.9, -10.5], 0.4, 0xffa8b8],
  ];
  for (const [centre, width, hex] of jellyfish) {
    addJellyfish(s, centre, width, hex);
    s.lamp(centre, hex, 1.45, 3.6);
  }
  addPageFlock(s, 90, 0.3, paint.litSign(0xe0f0ff), (t) => {
    const [x, , y] = polar(t * 13 + 2, 2.3 - t * 0.6);
    return [x, 3 + t * 3 + y, -8 - t * 16];
  });
  times(12, () =>
    addRay(s, [s.random.range(-4, 2), 8, -6], {
      key: [-0.25, 1, 0],
      reach: 8,
      width: s.random.range(0.2, 0.9),
      hex: 0x68c0ff,
      gain: 0.1,
    }),
  );
  addGlow(s, [-0.2, 7.6, -27], 6, 0xc0f8ff, 0.7);
  for (const x of [-2.2, 2]) addBubbles(s, [x, 0.5, -4.5], 4, 0.13);
  addPlankton(s, [0, 3.5, -7], [5, 3.5, 3], 260, [0xa0e8ff, 0xffe0b0]);
}

export const SEA_LIBRARY_SHELF: Picture = {
  camera: { eye: [0, 1.5, 0], focal: 1.25, horizon: -0.12 },
  lighting: {
    ...createUnderwaterLighting([0x48a8e8, 0x3898e0, 0x70d0f4, 0x1c4ca0, 0x0c2468], 58),
    key: [-0.25, 1, -0.1],
    lit: 0x70b0e8,
    shade: 0x1c2c74,
    bounce: 0x24509c,
    rim: 0x90d8ff,
    water: { near: 0x081c58, far: 0x1858a8, glitter: 0, swell: 0.02, mirror: 0.85 },
    grade: { ...ROOM_NIGHT.grade, wash: 0x04101c, washAt: [0, 0.2], vignette: 0.8 },
  },
  clouds: [],
  mirrors: { water: 0 },
  shadowReach: [10, 40],
  build: (s) => s.parts(addBookRings, addFloatingStairs, addRopeBarrier, addDrift),
};
