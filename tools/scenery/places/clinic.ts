import { circle, rect, type Artwork } from '../kit/atlas';
import { times } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Lighting, Picture } from '../kit/types';
import { bookPile, books, mug, potPlant } from '../props/household';
import { TIDE_CALENDAR } from '../props/indoor/calendar';
import { addBottle, addBowl, addRadio, addSupplies } from '../props/indoor/containers';
import { addCurtain, addTowel } from '../props/indoor/fabric';
import { addHydrangeaVase } from '../props/indoor/flowers';
import {
  addChair,
  addDial,
  addDrawers,
  addFramedArt,
  addNotes,
  addWallShelf,
  createClockFace,
  POLISHED_BRASS,
} from '../props/indoor/furniture';
import { addSunPatch, addWindowRain } from '../props/indoor/light';
import {
  addMasonry,
  addPanel,
  addPlanks,
  addWall,
  addWindowFrame,
  FACE_LEFT,
  FACE_RIGHT,
  varyPaint,
  type WallBounds,
} from '../props/indoor/shell';
import { addCeilingFan } from '../props/indoor/ceiling';
import { CHROME } from '../props/instruments';
import { addClinicBed, addDripStand, addPaperCranes, addVitalsMonitor } from './clinic-bed';
import { ROOM_DAY, ROOM_NIGHT, NO_FLOOR_JOINTS, WINDOW_CLOUDS } from './room-lighting';
import { addTownView } from './window-view';

type Variant = 'day' | 'night' | 'rain';

const HALF_WIDTH = 2.3;
const CEILING_Y = 3.15;
const WINDOW: WallBounds = [-0.85, 0.98, 1.25, 2.62];
const PLASTER = paint.plain(0xfcf6e8, 1.05);
const TRIM = paint.gloss(0xf4f8f0);
const OAK = paint.wood(0xd09c64);

function addTiledWall(s: Stage, halfWidth: number, openings: WallBounds[]): void {
  addWall(s, [-halfWidth, 0, halfWidth, CEILING_Y], openings, PLASTER);
  addMasonry(s, [-halfWidth, 0.1, halfWidth, 0.9], [0.2, 0.1], 0.008, () =>
    varyPaint(s, paint.gloss(0x94d4c4), 0.06),
  );
  for (const y of [0.02, 0.89, 2.85])
    addPanel(s, [-halfWidth, y, halfWidth, y + 0.06], 0.025, 0.025, OAK);
  for (const opening of openings) addWindowFrame(s, opening, [4, 1], TRIM, 0.045);
  for (const [left, , right] of openings) addPanel(s, [left, 2.15, right, 2.2], -0.03, 0.05, TRIM);
}

function addShell(s: Stage): void {
  addPlanks(s, [-HALF_WIDTH, HALF_WIDTH], 0, 5, paint.floor(0xf0a868), 0.14);
  s.box([0, CEILING_Y, 0.9], [4.9, 0.1, 2.1], paint.boards(0xfcf8ec));
  for (const z of [0.05, 0.85, 1.65]) s.box([0, CEILING_Y - 0.1, z], [4.6, 0.1, 0.1], OAK);
  addTiledWall(s, HALF_WIDTH, [WINDOW]);
  s.at([-HALF_WIDTH, 0, 2.6], FACE_RIGHT, () => addTiledWall(s, 2.7, []));
  s.at([HALF_WIDTH, 0, 0.8], FACE_LEFT, () => addTiledWall(s, 0.85, []));
  s.box([0.2, 0.96, 0.06], [2.3, 0.04, 0.26], OAK);
  addCeilingFan(s, [0.55, CEILING_Y, 1.25], OAK);
}

function addCurtains(s: Stage, breeze: number): void {
  const lace = paint.cloth(0xffffff, 1.2);
  s.rod([-1.1, 2.72, 0.12], [1.6, 2.72, 0.12], 0.012, POLISHED_BRASS);
  addCurtain(s, [1.08, 1.05, 1.5, 2.7], 0.13, lace, [-0.22 * breeze, 0.35 * breeze]);
  addCurtain(s, [-1.05, 1.05, -0.7, 2.7], 0.13, lace);
}

/** Hides the pillow, so that one picture serves for an empty and an occupied bed. */
function addBedCurtain(s: Stage): void {
  s.rod([-1.3, 2.6, 0], [0.5, 2.6, 0], 0.013, CHROME);
  for (const x of [-1, 0.48]) s.rod([x, 2.6, 0], [x, CEILING_Y, 0], 0.008, CHROME);
  addCurtain(s, [-1.15, 0.32, 0.15, 2.25], 0, paint.plain(0xb8ecdc, 1.08), [-0.08, 0]);
  addCurtain(s, [-1.15, 2.22, 0.15, 2.54], 0, paint.pegboard(0xffffff, 1.1));
  times(14, (i) => s.hoop([i * 0.095 - 1.1, 2.57, 0], 0.034, 0.004, CHROME));
  addPaperCranes(s, [0.32, 2.58, 0.02]);
}

function addBedside(s: Stage): void {
  s.at([-0.62, 0, 1], { yaw: 1.05 }, () => {
    addClinicBed(s);
    s.at([-0.64, 0, 0], FACE_LEFT, () => addBedCurtain(s));
  });
  s.at([-0.68, 0, 0.3], {}, () => addDripStand(s));
  s.at([-0.25, 0, 0.27], { yaw: 0.25, scale: 0.92 }, () => addVitalsMonitor(s));
  s.at([1.02, 0, 1.35], { yaw: -0.95 }, () => {
    addChair(s, OAK, 0x5c8cc8);
    bookPile(s, [0, 0.485, 0.02], 2);
  });
  addDrawers(s, [1.02, 0, 0.44], [0.62, 0.8, 0.42], [1, 3], OAK);
  addHydrangeaVase(s, [0.84, 0.8, 0.5]);
  mug(s, [1.03, 0.8, 0.58], 0xffffff);
  books(s, [0.1, 1, 0.08], 0.42, 0.18);
  for (const x of [-0.62, -0.49]) {
    s.blob([x, 0.012, 1.72], [0.05, 0.012, 0.125], paint.plain(0xf4ead8), 0.6);
    s.blob([x, 0.03, 1.67], [0.052, 0.035, 0.075], paint.plain(0x58a098), 0.8);
  }
}

const EYE_CHART: Artwork = {
  size: [200, 360],
  draw(pen) {
    rect(pen, '#fffcf4', 0, 0, 200, 360);
    times(7, (row) =>
      times(3, (column) => {
        const [x, y, radius] = [40 + column * 60, 44 + row * (60 - row * 2), 20 - row * 2.4];
        const gapAngle = ((row * 3 + column * 5) * Math.PI) / 2;
        circle(pen, '#303040', x, y, radius, radius * 0.45);
        circle(
          pen,
          '#fffcf4',
          x + Math.cos(gapAngle) * radius,
          y + Math.sin(gapAngle) * radius,
          radius * 0.36,
        );
      }),
    );
  },
};

function addFurnishings(s: Stage): void {
  s.at([-HALF_WIDTH, 0, 0.55], FACE_RIGHT, () => {
    addFramedArt(s, [0, 1.85, 0], 0.42, EYE_CHART, OAK);
    addTowel(s, [-0.1, 1.35, 0.05], 0.24, '#fcf8f0', '#e88870');
  });
  addDial(s, [1.9, 2.5, 0], 0.17, createClockFace(5, 8), OAK);
  addDrawers(s, [1.85, 0, 0.3], [0.84, 0.95, 0.5], [3, 4], paint.gloss(0xf0f0e4));
  addRadio(s, [1.68, 0.95, 0.3], paint.gloss(0xd86850));
  addBowl(s, [2.05, 0.95, 0.4], 0.11, 0x88b8e0);
  times(3, (i) =>
    s.blob([2 + i * 0.05, 1.05 + (i % 2) * 0.03, 0.4], [0.042, 0.04, 0.042], paint.gloss(0xf8a078)),
  );
  for (const y of [1.5, 1.9]) {
    addWallShelf(s, [1.92, y, 0], 0.7, OAK);
    addSupplies(s, [1.62, y, 0.14], 0.42, 0.16);
  }
  addBottle(s, [2.15, 1.5, 0.14], 0.22, paint.gloss(0x9c5c28));
  potPlant(s, [2.14, 1.9, 0.16], 0.1, 0.4);
  s.at([HALF_WIDTH, 0, 0.65], FACE_LEFT, () => {
    s.sign([0, 1.9, 0.01], 0.36, TIDE_CALENDAR);
    addNotes(s, [-0.15, 1.3, 0.2, 1.45], 3);
  });
  potPlant(s, [1.95, 0, 1.15], 0.22);
}

const DAY: Lighting = {
  ...ROOM_DAY,
  key: [0.6, 0.48, 0.64],
  shade: 0x90a4d8,
  bounce: 0xd0bcb0,
  grade: {
    ...ROOM_DAY.grade,
    bloom: 0.3,
    threshold: 0.85,
    wash: 0x382c18,
    washAt: [0.8, 0.5],
    vignette: 0.35,
  },
};

const WET_DAWN: Lighting = {
  ...DAY,
  sky: {
    ...DAY.sky,
    gradient: [0xe8c8ac, 0xa0a8bc, 0x7890b0, 0x6078a0, 0x64749c],
    orb: { at: [0.1, 0], radius: 0, glow: 0x403028, reach: 0.3 },
    cloudTones: [0x607898, 0x7890b0, 0x98a8c0, 0xc8c0c4],
    cirrus: 1,
  },
  key: [0.1, 0.5, -0.85],
  lit: 0xb8c4dc,
  shade: 0x54709c,
  bounce: 0x787c9c,
  rim: 0xc8d8f0,
  haze: { colour: 0xb0b8d0, distance: 90 },
  water: { ...DAY.water, near: 0x7890ac, far: 0x8c9cb8, glitter: 0 },
  grade: {
    ...DAY.grade,
    bloom: 0.3,
    threshold: 0.76,
    wash: 0x182028,
    washAt: [0, 0.3],
    vignette: 0.55,
  },
};

function addLights(s: Stage, variant: Variant): void {
  const isLampOn = variant !== 'day';
  s.lathe(
    [1.2, 0.8, 0.48],
    [0.07, 0, 0.06, 0.02, 0.012, 0.04, 0.03, 0.12, 0.01, 0.26],
    POLISHED_BRASS,
  );
  s.lathe(
    [1.2, 1.04, 0.48],
    [0.135, 0, 0.075, 0.18],
    isLampOn ? paint.lamp(0xffd490, 1.1) : paint.cloth(0xfff0d0),
    24,
  );
  if (variant === 'day') {
    addSunPatch(s, {
      key: DAY.key,
      centre: [-0.6, 0.2],
      size: [4.6, 2.7],
      roll: 0.45,
      paneCounts: [4, 2],
    });
    return;
  }
  s.lamp(
    [1.15, 1.16, 0.66],
    0xffb468,
    variant === 'night' ? 2.1 : 1.7,
    variant === 'night' ? 3.6 : 2.2,
    0.2,
  );
  if (variant === 'night') s.lamp([-0.25, 1.2, 0.6], 0x50f0c0, 0.6, 1.2);
  else addWindowRain(s, WINDOW, 0.12, 0.13);
}

function createPicture(variant: Variant, lighting: Lighting): Picture {
  return {
    camera: { eye: [-0.25, 1.42, 0], focal: 1.42, horizon: 0.08 },
    lighting,
    clouds: WINDOW_CLOUDS,
    mirrors: { floor: 0, water: -17 },
    pool: NO_FLOOR_JOINTS,
    shadowReach: [5, 90],
    build(s) {
      s.at([-0.22, 0, -4.4], { yaw: 0.05 }, () => {
        s.parts(addShell, addBedside, addFurnishings);
        addCurtains(s, variant === 'day' ? 1 : 0);
        addLights(s, variant);
      });
      addTownView(s, {
        groundY: -11,
        ringDistance: 130,
        ringHeight: 9,
        isNight: variant === 'night',
      });
    },
  };
}

export const CLINIC_DAY = createPicture('day', DAY);
export const CLINIC_NIGHT = createPicture('night', { ...ROOM_NIGHT, key: [0.3, 0.7, -0.65] });
export const CLINIC_RAIN = createPicture('rain', WET_DAWN);
