import { label } from '../kit/atlas';
import { add, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Lighting, Picture } from '../kit/types';
import { deskFan, potPlant } from '../props/household';
import { TIDE_CALENDAR } from '../props/indoor/calendar';
import { addCeilingFan } from '../props/indoor/ceiling';
import { addSupplies } from '../props/indoor/containers';
import { addPrintedCloth, addTowel } from '../props/indoor/fabric';
import { addHydrangeaVase } from '../props/indoor/flowers';
import {
  addDial,
  addDrawers,
  addFramedArt,
  addNotes,
  addWallShelf,
  createClockFace,
} from '../props/indoor/furniture';
import { addGlow, addSunPatch } from '../props/indoor/light';
import {
  addMasonry,
  addPanel,
  addPlanks,
  addWall,
  FACE_LEFT,
  FACE_RIGHT,
  varyPaint,
  type WallBounds,
} from '../props/indoor/shell';
import { BAKELITE } from '../props/instruments';
import { createDoorCurtainArt, createFoldedPhoto, FUJI_MURAL, HOUSE_RULES } from './bathhouse-art';
import {
  addBathScale,
  addLowTable,
  addMilkFridge,
  addReceptionCounter,
  addWashBowlRack,
  CYPRESS,
  DARK_CEDAR,
} from './bathhouse-furniture';
import { NO_FLOOR_JOINTS, ROOM_DAY, ROOM_NIGHT } from './room-lighting';

const HALF_WIDTH = 2.6;
const CEILING_Y = 3.55;
const DOORWAYS: WallBounds[] = [
  [-1.5, 0, -0.55, 2.2],
  [0.55, 0, 1.5, 2.2],
];
const PLASTER = paint.plain(0xfcecc8);

function addShell(s: Stage): void {
  addPlanks(s, [-HALF_WIDTH, HALF_WIDTH], 0, 4, paint.floor(0xe89c58), 0.18);
  addWall(s, [-HALF_WIDTH, 0, HALF_WIDTH, CEILING_Y], DOORWAYS, PLASTER);
  s.box([0, CEILING_Y, 0.2], [5.5, 0.1, 3.6], CYPRESS);
  times(9, (i) => s.box([i * 0.65 - 2.6, CEILING_Y - 0.06, 1], [0.06, 0.06, 2], DARK_CEDAR));
  times(4, (i) => s.box([0, CEILING_Y - 0.065, i * 0.62], [5.2, 0.065, 0.06], DARK_CEDAR));
  for (const y of [2.2, 3.36])
    addPanel(s, [-HALF_WIDTH, y, HALF_WIDTH, y + 0.14], 0.07, 0.07, DARK_CEDAR);
  for (const side of [-1, 1]) {
    s.box([side * (HALF_WIDTH + 0.05), 0, -0.2], [0.1, CEILING_Y, 2.6], PLASTER);
    s.box([side * HALF_WIDTH, 2.2, 0.55], [0.1, 0.14, 1.1], DARK_CEDAR);
    s.box([side * (HALF_WIDTH - 0.04), 0, 0], [0.14, CEILING_Y, 0.16], DARK_CEDAR);
    for (const x of [0.53, 1.53]) s.box([side * x, 0, -0.04], [0.1, 2.2, 0.2], DARK_CEDAR);
    s.box([side * 2.05, 0, 0], [1, 0.95, 0.03], paint.boards(0xb87c4c));
  }
  addFramedArt(s, [0, 2.85, 0], 3.5, FUJI_MURAL, DARK_CEDAR);
  addCeilingFan(s, [0.1, CEILING_Y, 1.85], DARK_CEDAR);
}

function addBathEntrances(s: Stage): void {
  s.box([0, -0.1, -0.75], [5.2, 0.1, 1.5], paint.floor(0xe8d0a0));
  s.at([0, 0, -1.4], {}, () => {
    addWall(s, [-HALF_WIDTH, 0, HALF_WIDTH, CEILING_Y], [], PLASTER);
    addMasonry(s, [-HALF_WIDTH, 0, HALF_WIDTH, 1.5], [0.15, 0.15], 0.012, () =>
      varyPaint(s, paint.gloss(0x88d0e0), 0.1),
    );
  });
  [createDoorCurtainArt('男', '#2858a8'), createDoorCurtainArt('女', '#dc4048')].forEach(
    (art, i) => {
      const x = (i * 2 - 1) * 1.03;
      s.rod([x - 0.55, 2.17, 0.12], [x + 0.55, 2.17, 0.12], 0.014, CYPRESS);
      addPrintedCloth(s, [x, 2.18, 0.13], 0.94, art, 3);
      s.lamp([x, 1, -0.7], 0xfff0d0, 1.7, 1.7);
      times(7, () =>
        addGlow(s, [x + s.random.spread(0.4), s.random.range(0.4, 1.3), -0.3], 0.5, 0xfff0e0, 0.14),
      );
    },
  );
}

function addWallFittings(s: Stage): void {
  addDial(s, [0, 1.99, 0], 0.15, createClockFace(8, 20), DARK_CEDAR);
  ['#88c8f0', '#f0b088', '#90c888', '#6878b8', '#a8dce0'].forEach((backdrop, i) => {
    const centre: Vec3 = i < 3 ? [(i - 1) * 0.31, 1.62, 0] : [(i - 3.5) * 0.65, 1.9, 0];
    s.at(centre, { roll: s.random.spread(0.05) }, () =>
      addFramedArt(s, [0, 0, 0], 0.24, createFoldedPhoto(backdrop), DARK_CEDAR),
    );
  });
  addFramedArt(s, [-2.05, 1.78, 0], 0.52, HOUSE_RULES, DARK_CEDAR);
  s.sign([2.25, 1.85, 0.01], 0.34, TIDE_CALENDAR);
  addNotes(s, [1.7, 1.75, 1.95, 2.05], 3);
  ['大人五百円', '小人二百円', '貸タオル'].forEach((price, i) =>
    s.sign([2 + i * 0.2, 2.85, 0.01], 0.16, label(price, '#382828', '#f0cc90', true)),
  );
  addWallShelf(s, [-2.2, 2.62, 0], 0.6, DARK_CEDAR);
  addSupplies(s, [-2.48, 2.62, 0.14], 0.6, 0.2);
  s.at([-HALF_WIDTH, 0, 0.62], FACE_RIGHT, () => {
    addDrawers(s, [0, 0, 0.16], [1.05, 1.3, 0.32], [4, 5], CYPRESS);
    addHydrangeaVase(s, [-0.25, 1.3, 0.2]);
  });
  s.at([HALF_WIDTH, 0, 0.6], FACE_LEFT, () =>
    times(2, (i) =>
      addTowel(s, [i * 0.32 - 0.25, 2.2, 0.08], 0.26, '#fffaf0', ['#3868b8', '#d84848'][i]),
    ),
  );
}

function addFurniture(s: Stage): void {
  s.at([0, 0, 0.7], {}, () => addReceptionCounter(s));
  s.at([1.42, 0, 0.95], { yaw: -0.35 }, () => addMilkFridge(s));
  s.at([-0.5, 0, 1.85], {}, () => addLowTable(s));
  s.at([-1.62, 0, 0.55], { yaw: 0.35 }, () => addBathScale(s));
  s.at([2.15, 0, 0.9], { yaw: -0.5 }, () => addWashBowlRack(s));
  s.at([-1.5, 0, 1.35], { yaw: 0.8, scale: 1.6 }, () => deskFan(s));
  potPlant(s, [0.8, 0, 1], 0.15);
}

function addPaperLantern(s: Stage, centre: Vec3, isOn: boolean): void {
  s.rod(centre, [centre[0], CEILING_Y, centre[2]], 0.006, BAKELITE);
  s.blob(
    centre,
    [0.18, 0.19, 0.18],
    isOn ? paint.lamp(0xffcc80, 1.1) : paint.cloth(0xfff4dc, 1.1),
    1,
    12,
  );
  s.cylinder(add(centre, [0, -0.205, 0]), 0.07, 0.41, DARK_CEDAR);
  times(9, (_, t) => {
    const angle = (t - 0.5) * 2;
    const radius = Math.cos(angle) * 0.182;
    s.lathe(
      add(centre, [0, Math.sin(angle) * 0.19, 0]),
      [radius, -0.002, radius, 0.002],
      paint.plain(0xd89858),
      24,
    );
  });
  if (isOn) s.lamp(centre, 0xffb468, 1.7, 3.6, 0.3);
}

function createPicture(isNight: boolean, lighting: Lighting): Picture {
  return {
    camera: { eye: [0, 1.45, 0], focal: 1.5, horizon: 0.04 },
    lighting,
    clouds: [],
    mirrors: { floor: 0 },
    pool: NO_FLOOR_JOINTS,
    shadowReach: [6, 30],
    build(s) {
      s.at([-0.15, 0, -4.7], { yaw: -0.07 }, () => {
        s.parts(addShell, addBathEntrances, addWallFittings, addFurniture);
        for (const x of [-0.95, 1.35]) addPaperLantern(s, [x, 3.02, 1.2], isNight);
        if (isNight) {
          s.downlight([-0.2, 2.85, 2], 0xffcc88, 2.4, 5.4);
          s.lamp([0, 1.6, 0.8], 0xffc080, 1, 1.8);
        } else {
          addSunPatch(s, {
            key: lighting.key,
            centre: [0.6, 0],
            size: [5.2, 3.7],
            roll: -0.4,
            paneCounts: [6, 1],
          });
          s.lamp([0, 2.8, 1.3], 0xfff0d8, 1.1, 3.2);
        }
      });
    },
  };
}

export const BATHHOUSE_DAY = createPicture(false, {
  ...ROOM_DAY,
  key: [-0.5, 0.45, 0.72],
  shade: 0x8888b8,
});
export const BATHHOUSE_NIGHT = createPicture(true, {
  ...ROOM_NIGHT,
  key: [0, 0.1, -1],
  lit: ROOM_NIGHT.shade,
});
