import { add, polar, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Picture } from '../kit/types';
import { addBowl, addKettle } from '../props/indoor/containers';
import { addChair, addNotes, addTable } from '../props/indoor/furniture';
import { addGlow } from '../props/indoor/light';
import { addChain } from '../props/indoor/machinery';
import { addCoral, addFish, addJellyfish, addPlankton, addShoal } from '../props/indoor/sea-life';
import { createGrouperArt, LANTERN_FISH, SARDINE } from '../props/indoor/sea-life-art';
import { addPanel, FACE_UP, varyPaint } from '../props/indoor/shell';
import { addSpanner, addToolbox } from '../props/indoor/workshop';
import { bicycle } from '../props/seaside';
import { createUnderwaterLighting, ROOM_NIGHT } from './room-lighting';
import {
  addDresser,
  addKitchenCounter,
  addKitchenWindow,
  addRefrigerator,
  KITCHEN_TIMBER,
  KITCHEN_WINDOW,
} from './sea-kitchen';

const TABLE_FOOT: Vec3 = [0, 0.08, -4.4];
const STARRY_LANDLORD = createGrouperArt(['#0c1040', '#182468', '#28489c', '#5878c0'], '#182060', [
  '#78e8ff',
  '#b8a0ff',
  '#ffe8b0',
]);

/** The kitchen floor, whose boards come loose and rise towards its edges. */
function addFloorboards(s: Stage): void {
  times(33, (column) =>
    times(5, (row) => {
      const [x, z] = [(column - 16) * 0.19, (row - 2.6) * 0.92 + (column % 2) * 0.4];
      const looseness = Math.max(0, Math.hypot(x, z) - 1.7);
      if (s.random.chance(looseness * 0.7) || (z > 0.5 && looseness > 0)) return;
      const pose = {
        roll: s.random.spread(looseness),
        pitch: s.random.spread(looseness * 0.8),
        yaw: s.random.spread(looseness * 0.6),
      };
      s.at(add(TABLE_FOOT, [x, looseness * s.random.range(0.1, 0.7), z]), pose, () =>
        s.box([0, -0.04, 0], [0.18, 0.04, 0.9], varyPaint(s, paint.plain(0xc89060), 0.14)),
      );
    }),
  );
  times(16, (i) => {
    const foot = add(TABLE_FOOT, polar(1.1 + i * 0.27, s.random.range(1.5, 2.6), -0.08));
    const hex = [0xf060b0, 0x48d8f0, 0x9870ff][i % 3];
    addCoral(s, foot, s.random.range(0.35, 0.8), paint.glow(hex, 0.85));
    addGlow(s, add(foot, [0, 0.35, 0.1]), 0.6, hex, 0.3);
  });
}

function addBicycleRepair(s: Stage): void {
  s.at(TABLE_FOOT, { yaw: 0.15 }, () => {
    addTable(s, [0, 0, 0], [1.5, 0.7, 0.9], KITCHEN_TIMBER);
    s.at([0, 0.7, 0], FACE_UP, () => addNotes(s, [-0.45, -0.15, 0.45, 0.1], 4, 0.45));
    s.at([0, 1.47, 0], { roll: Math.PI, scale: 0.72 }, () => bicycle(s, 0xff2818));
    s.at([-1.05, 0, 0.2], { yaw: -1.9 }, () => addChair(s, KITCHEN_TIMBER, 0xf0b848));
    addToolbox(s, [0.95, 0, 0.55], -0.5);
    s.downlight([0.1, 2.8, 0.6], 0xffc880, 2.3, 4.6);
    s.lamp([0, 1.2, 0.9], 0xffd8a8, 2.4, 2.4);
    addGlow(s, [0, 1.25, -0.8], 1.9, 0x70c0ff, 0.62);
  });
}

function addDriftingFurniture(s: Stage): void {
  s.at([-3.6, 0.7, -7.6], { yaw: 0.5, roll: -0.25 }, () => addKitchenCounter(s));
  s.at([2.5, 1, -7.2], { yaw: -0.5, roll: -0.3 }, () => addRefrigerator(s));
  s.at([4.3, 1.5, -7], { yaw: -0.5, roll: 0.3 }, () => addDresser(s));
  for (const x of [-3, 3.2]) s.lamp([x, 2.4, -5.8], x < 0 ? 0x48b8ff : 0x90a0ff, 2.4, 4.2);
  // The same window, repeated into the distance: one for each house of the Low Quarter.
  times(26, (i, t) => {
    const distance = 11 + t * 34;
    s.at(
      [
        (i % 2 ? 1 : -1) * s.random.range(0.14, 0.75) * distance,
        s.random.range(-0.05, 0.26) * distance,
        -distance,
      ],
      { roll: s.random.spread(0.35), yaw: s.random.spread(0.6), scale: 0.7 },
      () => {
        addKitchenWindow(s);
        addPanel(s, KITCHEN_WINDOW, -0.09, 0.01, paint.glow(i % 3 ? 0x3888e0 : 0x78d8f8));
        addGlow(s, [0, 1.7, 0.8], 2, 0x3878f0, 0.3);
      },
    );
  });
  times(16, (i) =>
    s.at(
      [
        (i % 2 ? 1 : -1) * s.random.range(1.2, 3.6),
        s.random.range(1.5, 3.4),
        s.random.range(-6.5, -5),
      ],
      { roll: s.random.spread(1.5), pitch: s.random.spread(0.8) },
      () => {
        if (i === 3) addKettle(s, [0, 0, 0], 0.14, paint.gloss(0xf05838));
        else if (i % 3) addBowl(s, [0, 0, 0], 0.1, 0xfcf8ec);
        else addSpanner(s, [0, 0, 0], 0.35);
      },
    ),
  );
  for (const x of [-9, 10.5])
    addChain(s, [x, 0, -16], [x * 0.8, 17, -16], 0.6, paint.glow(0x14246c));
}

function addLuminousFish(s: Stage): void {
  const getSpiralPoint = (t: number) =>
    add(
      TABLE_FOOT,
      polar(t * TAU * 1.75 + 1, 1.2 + t * 0.4, 0.95 + t * 2 + Math.sin(t * TAU * 1.75 + 1) * 0.22),
    );
  addGlow(s, [0, 8, -14], 9, 0x3858e8, 0.8);
  addFish(
    s,
    [-1.9, 7.9, -12],
    [1, -0.12, 0.1],
    12.2,
    STARRY_LANDLORD,
    paint.litSign(0xffffff, 1.15),
  );
  addShoal(
    s,
    { art: LANTERN_FISH, count: 190, fishSize: 0.14, spread: 0.15, gain: 1.15 },
    getSpiralPoint,
  );
  times(50, (_, t) => addGlow(s, getSpiralPoint(t), 0.42, 0xff9030, 0.11));
  addShoal(s, { art: SARDINE, count: 150, fishSize: 0.3, spread: 0.6, gain: 0.9 }, (t) => [
    8 * Math.cos(t * 3.6),
    4 + t * 1.5 + Math.cos(t * 7) * 1.2,
    -10 - Math.sin(t * 3.6) * 5,
  ]);
  times(7, (i) =>
    addJellyfish(
      s,
      [(i % 2 ? 1 : -1) * s.random.range(3.6, 6), 3.6 + i * 0.7, -8.5],
      s.random.range(0.25, 0.55),
      0xf080d8,
    ),
  );
  addPlankton(s, [0, 5, -9], [7, 5, 4], 450, [0x70d0ff, 0xffd090]);
}

export const SEA_HOUSE_TRENCH: Picture = {
  camera: { eye: [0, 1.5, 0], focal: 1.3, horizon: -0.1 },
  lighting: {
    ...createUnderwaterLighting([0x2048a8, 0x183488, 0x102068, 0x0a1040, 0x050820], 70),
    key: [0.2, 0.7, -0.6],
    lit: 0x3858b0,
    shade: 0x182460,
    bounce: 0x202468,
    grade: { ...ROOM_NIGHT.grade, wash: 0x140a04, washAt: [0, -0.1], vignette: 0.8 },
  },
  clouds: [],
  mirrors: { water: 0 },
  shadowReach: [8, 30],
  build: (s) => s.parts(addFloorboards, addBicycleRepair, addDriftingFurniture, addLuminousFish),
};
