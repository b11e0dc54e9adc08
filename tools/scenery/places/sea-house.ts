import { add, polar, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Lighting, Picture } from '../kit/types';
import { addChair } from '../props/indoor/furniture';
import { addGlow, addRay } from '../props/indoor/light';
import {
  addBubbles,
  addCoral,
  addFish,
  addKelp,
  addPlankton,
  addShoal,
  addWaterSurface,
} from '../props/indoor/sea-life';
import {
  createGrouperArt,
  MACKEREL,
  OCTOPUS,
  SARDINE,
  SEA_BREAM,
} from '../props/indoor/sea-life-art';
import { addPlanks } from '../props/indoor/shell';
import { addToolbox } from '../props/indoor/workshop';
import { createUnderwaterLighting, ROOM_DAY, ROOM_NIGHT } from './room-lighting';
import {
  addBreakfastTable,
  addDresser,
  addKitchenCounter,
  addKitchenLamp,
  addKitchenWall,
  addRefrigerator,
  KITCHEN_HEIGHT,
  KITCHEN_TIMBER,
} from './sea-kitchen';
import { addLabelledBelonging, addPassage, PASSAGE_X } from './sea-passage';

const CORAL_COLOURS = [0xff7888, 0xffa858, 0xe088e0, 0xffd868];
const LANDLORD = createGrouperArt(['#683828', '#b86c3c', '#e0a460', '#f0dca0'], '#8c5030', [
  '#b0f8e0',
  '#ffe8b0',
]);

function addKitchen(s: Stage): void {
  addPlanks(s, [-3.2, 6.5], 0, 3.6, paint.plain(0xe0a468));
  addKitchenWall(s);
  addKitchenCounter(s);
  s.at([1.48, 0, 0.34], {}, () => addRefrigerator(s));
  s.sign([1.42, 1.53, 0.68], 0.7, OCTOPUS, paint.litSign(0xffffff, 0.88));
  for (const x of [-2.55, 4.3]) s.at([x, 0, 0.25], {}, () => addDresser(s));
  times(7, (i) =>
    s.box(
      [i * 1.45 - 3.6, KITCHEN_HEIGHT, 0.3],
      [0.09, 0.12, s.random.range(0.9, 2.2)],
      KITCHEN_TIMBER,
    ),
  );
  times(20, (i) =>
    addCoral(
      s,
      [i * 0.47 - 3 + s.random.spread(0.2), KITCHEN_HEIGHT, 0],
      s.random.range(0.2, 0.55),
      paint.plain(CORAL_COLOURS[i % 4], 1.15),
    ),
  );
  for (const x of [-2.25, 4.65]) {
    times(3, (i) =>
      addKelp(s, [x + s.random.spread(0.35), 0, 1.1 + i * 0.2], s.random.range(1, 2.2), 0x78c058),
    );
    times(4, (i) =>
      addCoral(
        s,
        [x + s.random.spread(0.5), 0, 1.6 + i * 0.1],
        s.random.range(0.3, 0.6),
        paint.plain(CORAL_COLOURS[i]),
      ),
    );
  }
}

function addSunRays(s: Stage, key: Vec3, hex: number): void {
  times(18, () =>
    addRay(s, [s.random.range(-4.5, 1), 5.5, s.random.range(-3.5, -1.5)], {
      key,
      reach: 7,
      width: s.random.range(0.08, 0.5),
      hex,
      gain: 0.075,
    }),
  );
  addPlankton(s, [0, 2.2, -3.5], [3, 2.2, 1], 170, [hex]);
}

const MORNING: Lighting = {
  ...createUnderwaterLighting([0xa8f0e0, 0x68d8dc, 0x1c94cc, 0x1478c4, 0x2498d8], 70),
  key: [-0.45, 0.8, 0.36],
  lit: 0xffe4c0,
  shade: 0x5868a0,
  bounce: 0x889898,
  rim: 0xfff4d0,
  water: { near: 0xe8e0b0, far: 0x88e0d8, glitter: 0, swell: 0.3, mirror: 0 },
  grade: { ...ROOM_DAY.grade, bloom: 0.3, threshold: 0.86, wash: 0x303018, washAt: [-0.4, 0.95] },
};

function addMorningFish(s: Stage): void {
  const lamp: Vec3 = [0.05, 2.5, 1.4];
  addKitchenLamp(s, lamp, 4);
  addShoal(s, { art: SARDINE, count: 80, fishSize: 0.2, spread: 0.1, gain: 1.1 }, (t) =>
    add(lamp, polar(t * TAU * 2, 0.48 + t * 0.2, t * 0.5 + Math.sin(t * TAU * 2) * 0.13)),
  );
  addShoal(s, { art: MACKEREL, count: 9, fishSize: 0.36, spread: 0.3, gain: 1 }, (t) => [
    0.75 + t * 1.5,
    1.3 + t * 0.9,
    1.5,
  ]);
  addFish(s, [-0.48, 1.55, 2], [1, 0.12, 0], 0.42, SEA_BREAM, paint.litSign(0xffffff));
  addFish(s, [1.25, 1.75, -1], [-1, 0, 0], 2.6, LANDLORD, paint.litSign(0xd8f8f0));
  times(5, (i) => addKelp(s, [-1.3 + i * 0.22, 0, -2], 2.4 - i * 0.25, 0x78d088));
  addShoal(s, { art: SEA_BREAM, count: 5, fishSize: 0.27, spread: 0.3, gain: 1 }, (t) => [
    -2 + t * 0.9,
    2.2 - t * 0.5,
    1.6,
  ]);
  for (const source of [
    [-0.8, 1.15, 0.36],
    [-0.08, 1.1, 0.14],
    [0.85, 0.9, 1.9],
  ] satisfies Vec3[])
    addBubbles(s, source, 2.4, 0.09);
}

export const SEA_HOUSE_SHALLOWS: Picture = {
  camera: { eye: [0, 1.45, 0], focal: 1.5, horizon: -0.04 },
  lighting: MORNING,
  clouds: [],
  mirrors: {},
  pool: { centre: [0, 2.5, 1], radius: 1 },
  shadowReach: [6, 30],
  build(s) {
    s.at([-0.1, 0, -4.3], { yaw: 0.1 }, () => {
      s.parts(addKitchen, addMorningFish);
      addPassage(s, 4);
      s.at([0.1, 0, 1.45], { yaw: -0.15 }, () => addBreakfastTable(s));
      addToolbox(s, [1.3, 0, 1.2], -0.4);
    });
    addWaterSurface(s, 0xe0fff0, 0.45);
    addSunRays(s, MORNING.key, 0xfff4c8);
  },
};

const BOTTLE_GREEN: Lighting = {
  ...createUnderwaterLighting([0x68c890, 0x188068, 0x084c4c, 0x063840, 0x0c5848], 32),
  key: [-0.3, 0.9, 0.1],
  lit: 0x3c8060,
  shade: 0x082440,
  bounce: 0x184430,
  rim: 0x98f0b0,
  water: { near: 0x0c5050, far: 0x208c70, glitter: 0, swell: 0, mirror: 0 },
  grade: { ...ROOM_NIGHT.grade, lift: 0x021014, wash: 0x081404, washAt: [-0.2, 1], vignette: 0.8 },
};

/** Belongings that have left the racks and strain upwards on their strings. */
function addTetheredBelongings(s: Stage): void {
  times(34, (i) => {
    const z = s.random.range(-7, -0.3);
    const at: Vec3 = [
      PASSAGE_X + s.random.spread(3 - z * 0.6),
      3.3 - z * 0.36 + s.random.range(0, 1.5 - z * 0.3),
      z,
    ];
    s.rod([at[0] * 0.7 + PASSAGE_X * 0.3, 2.6, z], at, 0.003, paint.glow(0x78b880));
    s.at(at, { roll: s.random.spread(0.5), yaw: s.random.spread(0.6), scale: 1.25 }, () =>
      i % 7 ? addLabelledBelonging(s) : addChair(s, KITCHEN_TIMBER, 0xe87858),
    );
  });
  for (const x of [-1.8, 1.5]) s.lamp([PASSAGE_X + x, 5, 0], 0xe0f0a0, 1.5, 5.5);
  times(16, (i) =>
    addKelp(
      s,
      [PASSAGE_X + (i % 2 ? 1 : -1) * s.random.range(2, 6.5), 2.5, s.random.range(-5, -0.6)],
      s.random.range(2.5, 5),
      0x58b068,
    ),
  );
}

export const SEA_HOUSE_SHELF: Picture = {
  camera: { eye: [0, 1.45, 0], focal: 1.35, horizon: -0.08 },
  lighting: BOTTLE_GREEN,
  clouds: [],
  mirrors: {},
  pool: { centre: [0, 4.5, 3], radius: 1 },
  shadowReach: [7, 30],
  build(s) {
    s.at([0.25 - PASSAGE_X, 0, -4.5], {}, () => {
      s.parts(addKitchen, addTetheredBelongings);
      addPassage(s, 13);
      addGlow(s, [PASSAGE_X, 1.3, -22], 4, 0xf0ffb0, 0.9);
      s.at([1.35, 0, 1.55], { yaw: 0.15, scale: 0.9 }, () => addBreakfastTable(s));
      addFish(
        s,
        [1.42, 1.45, 1.25],
        [1, -0.05, 0.2],
        1.85,
        LANDLORD,
        paint.litSign(0xe8e8c8, 0.92),
      );
      addKitchenLamp(s, [2.05, 2.6, 1.4], 5);
      s.downlight([2.05, 2.5, 1.4], 0xffb868, 2.2, 3.4);
      s.lamp([2.05, 2.55, 1.4], 0xffc060, 0.9, 2.4, 0.25);
      addShoal(s, { art: SARDINE, count: 90, fishSize: 0.2, spread: 0.26, gain: 0.75 }, (t) => [
        4.8 - t * 2.1 - Math.sin(t * 3.1) * 0.7,
        3.3 - t * 1.7,
        1.4 - t * t * 6,
      ]);
      times(3, (i) =>
        s.at([3.55 + i * 0.32, 0, 0.8 + (i % 2) * 0.5], { yaw: -0.4, scale: 1.3 }, () =>
          addLabelledBelonging(s),
        ),
      );
      s.lamp([PASSAGE_X, 1.2, 0.2], 0xffb060, 1.5, 2.2);
      addShoal(s, { art: SEA_BREAM, count: 7, fishSize: 0.26, spread: 0.3, gain: 0.85 }, (t) => [
        4.4 - t,
        1.5 + t * 0.5,
        1.3,
      ]);
      addBubbles(s, [2.25, 1.6, 1.25], 2.4, 0.09);
    });
    addWaterSurface(s, 0x80f0a0, 0.3);
    addGlow(s, [-1, 12, -15], 11, 0x78e8a8, 0.75);
    addSunRays(s, BOTTLE_GREEN.key, 0xe0f8a0);
    addSunRays(s, BOTTLE_GREEN.key, 0xa8f0a0);
  },
};
