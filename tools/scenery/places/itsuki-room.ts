import { circle, rect, type Artwork } from '../kit/atlas';
import { add, polar, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Lighting, Picture } from '../kit/types';
import { bookPile, books, deskFan, mug, potPlant, windChime } from '../props/household';
import { TIDE_CALENDAR } from '../props/indoor/calendar';
import { ISLAND_CHART } from '../props/indoor/charts';
import { addBottle, addSpoon, addSupplies } from '../props/indoor/containers';
import {
  addCurtain,
  addFloorCushion,
  addHangingShirt,
  addQuilt,
  addTowel,
} from '../props/indoor/fabric';
import {
  addDial,
  addDrawers,
  addNotes,
  addTable,
  addWallShelf,
  createClockFace,
  POLISHED_BRASS,
} from '../props/indoor/furniture';
import { addSunPatch } from '../props/indoor/light';
import { addHandwheel, addPipe } from '../props/indoor/machinery';
import {
  addPanel,
  addWall,
  addWindowFrame,
  FACE_LEFT,
  FACE_RIGHT,
  FACE_UP,
  varyPaint,
  type WallBounds,
} from '../props/indoor/shell';
import { BAKELITE } from '../props/instruments';
import { vine } from '../props/plants';
import { ROOM_DAY, ROOM_NIGHT, WINDOW_CLOUDS } from './room-lighting';
import { addTownView } from './window-view';

const HALF_WIDTH = 1.8;
const CEILING_Y = 2.5;
const WINDOW: WallBounds = [-0.85, 0.62, 0.85, 2.02];
const CLAY = paint.plain(0xf4e0b8);
const CEDAR = paint.wood(0xa8704c);

const TATAMI: Artwork = {
  size: [600, 300],
  draw(pen) {
    rect(pen, '#f0e098', 0, 0, 600, 300);
    times(150, (i) => rect(pen, i % 3 ? '#b0a85018' : '#fff8c030', i * 4 + (i % 7), 0, 2, 300));
    times(30, (i) => rect(pen, '#88883838', 0, i * 10, 600, 2));
    for (const y of [0, 289]) rect(pen, '#386858', 0, y, 600, 11);
    rect(pen, '#706838', 0, 0, 2, 300);
  },
};

const QUILT_PRINT: Artwork = {
  size: [700, 800],
  draw(pen) {
    rect(pen, '#6890c8', 0, 0, 700, 800);
    times(12, (row) =>
      times(9, (column) => {
        const [x, y] = [column * 88 + (row % 2) * 44, row * 72];
        times(5, (petal) =>
          circle(
            pen,
            (row + column) % 3 ? '#fff8ec' : '#fcc0b0',
            x + Math.sin((petal * TAU) / 5 + row) * 12,
            y + Math.cos((petal * TAU) / 5 + row) * 12,
            7,
          ),
        );
        circle(pen, '#f8c858', x, y, 5);
        circle(pen, '#c8e0f8', x + 44, y, 4);
      }),
    );
  },
};

function addClayWall(s: Stage, halfWidth: number, openings: WallBounds[]): void {
  addWall(s, [-halfWidth, 0, halfWidth, CEILING_Y], openings, CLAY);
  for (const y of [-0.02, 2.03, 2.43])
    addPanel(s, [-halfWidth, y, halfWidth, y + 0.075], 0.03, 0.03, CEDAR);
}

function addShell(s: Stage): void {
  s.box([0, -0.11, 2], [3.9, 0.1, 4.2], CEDAR);
  times(4, (row) =>
    times(2 + (row % 2), (i) =>
      s.at([i * 1.8 - 0.9 - (row % 2) * 0.9, 0, 0.45 + row * 0.9], FACE_UP, () =>
        s.sign([0, 0, 0], 1.8, TATAMI, varyPaint(s, paint.sign(0xffffff), 0.05)),
      ),
    ),
  );
  s.box([0, CEILING_Y, 0.65], [3.9, 0.1, 1.6], paint.boards(0xd8a878));
  times(9, (i) => s.box([i * 0.45 - 1.8, CEILING_Y - 0.03, 0.7], [0.03, 0.03, 1.4], CEDAR));
  addClayWall(s, HALF_WIDTH, [WINDOW]);
  for (const side of [-1, 1]) {
    s.at([side * HALF_WIDTH, 0, 0.5], side < 0 ? FACE_RIGHT : FACE_LEFT, () =>
      addClayWall(s, 0.6, []),
    );
    s.box([side * (HALF_WIDTH - 0.03), 0, 0.03], [0.11, CEILING_Y, 0.11], CEDAR);
  }
  addPipe(
    s,
    [
      [1.6, 0, 0.14],
      [1.6, 2.27, 0.14],
      [1.6, 2.27, 3],
    ],
    0.04,
    paint.brass(0xc88058),
  );
  addHandwheel(s, [1.6, 1.3, 0.25], 0.07);
}

function addWindow(s: Stage): void {
  addWindowFrame(s, WINDOW, [1, 1], CEDAR);
  addWindowFrame(s, [-0.85, WINDOW[1], -0.42, WINDOW[3]], [1, 4], CEDAR, 0.02);
  s.box([0, 0.6, 0.03], [1.85, 0.04, 0.3], CEDAR);
  times(16, (i) =>
    s.rod(
      [-0.83, 2 - i * 0.012, 0.06],
      [0.83, 2 - i * 0.012, 0.06],
      i === 15 ? 0.025 : 0.0065,
      paint.cloth(0xf0b060, 1.1),
    ),
  );
  s.rod([-0.9, 0.92, -0.35], [0.9, 0.92, -0.35], 0.018, CEDAR);
  times(11, (_, t) =>
    s.rod([t * 1.8 - 0.9, 0.5, -0.35], [t * 1.8 - 0.9, 0.92, -0.35], 0.009, CEDAR),
  );
  addTowel(s, [0.2, 0.94, -0.32], 0.22, '#ffffff', '#3878c8');
  vine(s, [0.75, 0.7, -0.25], [0.8, 1.7, -0.25], 0.1, 0.032, [0x6888ff, 0xd880e8]);
  windChime(s, [0.12, 1.86, 0.1]);
  addCurtain(s, [0.82, 0.68, 1.08, 2.03], 0.1, paint.cloth(0xa8d4e8));
  addBottle(s, [-0.25, 0.65, 0.08], 0.2, paint.gloss(0x68d0d0));
  potPlant(s, [0.55, 0.65, 0.08], 0.06);
}

function addStudyCorner(s: Stage): void {
  addTable(s, [-0.85, 0, 0.48], [1.05, 0.36, 0.52], CEDAR);
  books(s, [-1.33, 0.36, 0.33], 0.32, 0.21);
  mug(s, [-0.42, 0.36, 0.58], 0xffffff);
  s.at([-0.75, 0.36, 0.6], FACE_UP, () => addNotes(s, [-0.12, 0, 0.08, 0.02], 2, 0.17));
  addFloorCushion(s, [-0.75, 0, 1.05], 0xd86850);
  addNotes(s, [-1.6, 0.85, -1.05, 1.2], 7);
  s.sign([-1.32, 1.62, 0.01], 0.68, ISLAND_CHART);
  addWallShelf(s, [-0.9, 2.14, 0], 1.2, CEDAR);
  addSupplies(s, [-1.45, 2.14, 0.16], 1.1, 0.2);
  s.at([-HALF_WIDTH, 0, 0.75], FACE_RIGHT, () => {
    addHangingShirt(s, [0.22, 2.06, 0.03], 0xffffff);
    addHangingShirt(s, [-0.36, 2.06, 0.03], 0x6898d0);
  });
  s.at([-1.45, 0, 1], { yaw: 0.5, scale: 0.85 }, () => {
    s.blob([0, 0.15, 0], [0.33, 0.16, 0.17], paint.plain(0xd89848), 0.6, 12);
    for (const x of [-0.14, 0.14])
      s.blob([x, 0.15, 0], [0.02, 0.165, 0.175], paint.plain(0xf0d8a0), 0.6);
    s.hoop([0, 0.28, 0.04], 0.14, 0.012, paint.plain(0xf0d8a0), [0, Math.PI]);
  });
}

function addMosquitoCoil(s: Stage, foot: Vec3): void {
  s.cylinder(foot, 0.085, 0.015, paint.gloss(0xf0f0e8));
  s.tube(
    times(70, (_, t) => add(foot, polar(t * TAU * 3.5, 0.008 + t * 0.055, 0.035))),
    0.004,
    paint.plain(0x288850),
  );
  s.surface(8, 30, paint.beam(0xffffff, 0.5), (u, v) =>
    add(
      foot,
      add([Math.sin(v * 11) * 0.04 * v, 0.04 + v * 0.7, -0.06], polar(u * TAU, 0.003 + v * 0.016)),
    ),
  );
}

function addSleepingCorner(s: Stage): void {
  s.at([0.62, 0, 1.3], { yaw: -0.06 }, () => {
    s.blob([0, 0.045, 0], [0.48, 0.05, 0.95], paint.plain(0xffffff), 0.25, 14);
    s.blob([0, 0.13, -0.7], [0.25, 0.055, 0.15], paint.plain(0xe0f0fc), 0.6, 12);
    addQuilt(s, [0.02, 0.16, 0.35], [1.04, 1.2], 0.13, QUILT_PRINT);
    addQuilt(s, [0.02, 0.195, -0.17], [1.06, 0.34], 0.12, paint.plain(0xffffff));
  });
  addDrawers(s, [1.25, 0, 0.26], [0.56, 0.78, 0.38], [2, 4], CEDAR);
  addDial(s, [1.15, 0.85, 0.32], 0.06, createClockFace(6, 50), paint.gloss(0xe05040));
  bookPile(s, [1.38, 0.78, 0.3], 4);
  s.sign([1.32, 1.55, 0.01], 0.33, TIDE_CALENDAR);
  const washingLine = s.wire([0.2, 2.42, 0.05], [1.8, 2.1, 0.9], 0.1, 0.004, BAKELITE);
  ['#d85848', '#48a088', '#3878c8'].forEach((stripe, i) =>
    addTowel(s, washingLine[4 + i * 3], 0.17, '#fffaf0', stripe),
  );
  s.at([-0.1, 0, 0.55], { yaw: 0.5, scale: 1.4 }, () => deskFan(s));
  addMosquitoCoil(s, [-0.18, 0, 1.3]);
  times(3, (i) => addSpoon(s, [-0.5 + i * 0.06, 0, 1.5 + i * 0.05]));
  s.at([HALF_WIDTH, 0, 1.3], FACE_LEFT, () => {
    addPanel(s, [-0.9, 0.05, 0.9, 2.03], 0.01, 0.01, paint.plain(0xfffaec));
    addPanel(s, [-0.9, 0.55, 0.9, 0.95], 0.013, 0.01, paint.plain(0x5078a8));
    for (const x of [-0.9, 0, 0.9]) s.box([x, 0, 0], [0.035, 2.03, 0.05], CEDAR);
    s.hoop([-0.75, 0.8, 0.015], 0.03, 0.008, POLISHED_BRASS);
  });
}

function addLights(s: Stage, isNight: boolean, key: Vec3): void {
  const deskLamp: Vec3 = [-0.68, 0.36, 0.36];
  s.rod([0, 2.3, 1.3], [0, CEILING_Y, 1.3], 0.006, BAKELITE);
  s.at([0, 2.15, 1.3], { yaw: 0.5 }, () => {
    s.box([0, 0, 0], [0.38, 0.15, 0.38], paint.plain(0xfff8e4, 1.25), { taper: 0.72 });
    for (const yaw of [0, 1, 2, 3])
      s.at([0, 0, 0], { yaw: (yaw * TAU) / 4 }, () => {
        s.rod([-0.19, 0, 0.19], [0.19, 0, 0.19], 0.009, CEDAR);
        for (const x of [-1, -0.33, 0.33])
          s.rod([x * 0.19, 0, 0.19], [x * 0.137, 0.15, 0.137], 0.005, CEDAR);
      });
    s.rod([0, 0, 0], [0, -0.2, 0], 0.002, paint.plain(0xffffff));
    s.blob([0, -0.21, 0], [0.009, 0.018, 0.009], paint.gloss(0xe05040));
  });
  s.cylinder(deskLamp, 0.08, 0.04, CEDAR);
  s.blob(
    add(deskLamp, [0, 0.16, 0]),
    [0.09, 0.13, 0.09],
    isNight ? paint.lamp(0xffcc80, 1.15) : paint.cloth(0xfff0d0),
    0.7,
    12,
  );
  if (isNight) s.lamp(add(deskLamp, [0, 0.25, 0.15]), 0xffb060, 2.1, 2.1, 0.18);
  else
    addSunPatch(s, { key, centre: [-0.45, 0.1], size: [3.9, 2.5], roll: 0.42, paneCounts: [3, 2] });
}

function createPicture(isNight: boolean, lighting: Lighting): Picture {
  return {
    camera: { eye: [0, 1.2, 0], focal: 1.45, horizon: 0.12 },
    lighting,
    clouds: WINDOW_CLOUDS,
    mirrors: {},
    shadowReach: [4, 70],
    build(s) {
      s.at([0, 0, -3.35], { yaw: 0.08 }, () => {
        s.parts(addShell, addWindow, addStudyCorner, addSleepingCorner);
        addLights(s, isNight, lighting.key);
      });
      addTownView(s, { groundY: -8, ringDistance: 85, ringHeight: 14, isNight });
      // The Ring is backlit, so a distant lamp stands in for light reflected from the town.
      s.lamp([0, 12, -62], isNight ? 0x5878c0 : 0xfff4e0, 2.2, 58);
    },
  };
}

export const ITSUKI_ROOM_DAY = createPicture(false, {
  ...ROOM_DAY,
  key: [0.48, 0.45, 0.75],
  lit: 0xffecc8,
  shade: 0x8088c0,
  grade: { ...ROOM_DAY.grade, wash: 0x302410, washAt: [0.8, 0.5], bloom: 0.35, threshold: 0.82 },
});
export const ITSUKI_ROOM_NIGHT = createPicture(true, {
  ...ROOM_NIGHT,
  key: [-0.08, 0.72, -0.68],
  lit: 0x6890d8,
});
