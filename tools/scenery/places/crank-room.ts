import { label, text, type Artwork } from '../kit/atlas';
import { polar, TAU, times } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Lighting, Picture } from '../kit/types';
import { books, mug, potPlant } from '../props/household';
import { TIDE_CALENDAR } from '../props/indoor/calendar';
import {
  addBucket,
  addFishCrate,
  addKettle,
  addRadio,
  addSpoon,
  addSupplies,
  addTin,
} from '../props/indoor/containers';
import { addTowel } from '../props/indoor/fabric';
import {
  addDial,
  addDrawers,
  addFramedArt,
  addNotes,
  addStool,
  addTable,
  addWallShelf,
  POLISHED_BRASS,
} from '../props/indoor/furniture';
import { addCageLamp, addSunPatch, addPendantLamp, addWindowRain } from '../props/indoor/light';
import {
  addAnnulus,
  addChain,
  addGear,
  addGirder,
  addHandwheel,
  addPipe,
  BARE_STEEL,
  DARK_IRON,
  GAUGE_FACE,
} from '../props/indoor/machinery';
import {
  addArch,
  addFlagstones,
  addPanel,
  addPatches,
  addWall,
  addWindowFrame,
  AXIS_Z,
  FACE_LEFT,
  FACE_RIGHT,
  FACE_UP,
  type WallBounds,
} from '../props/indoor/shell';
import {
  addCoil,
  addGlove,
  addOilCan,
  addOilDrum,
  addSpanner,
  addSwitchboard,
  addToolBoard,
  addToolbox,
  createBlueprint,
} from '../props/indoor/workshop';
import { BAKELITE } from '../props/instruments';
import { lifeRing } from '../props/seaside';
import { addGateCrank, addPitHatch } from './gate-crank';
import { ROOM_DAY, ROOM_NIGHT, ROOM_STORM, NO_FLOOR_JOINTS, WINDOW_CLOUDS } from './room-lighting';

type Variant = 'day' | 'night' | 'storm';

const HALF_WIDTH = 2.9;
const CEILING_Y = 4.5;
const WINDOW: WallBounds = [-0.95, 1.2, 1.39, 3.85];
const WALL = paint.plaster(0xf8ecd4);
const FRAME = paint.steel(0x3c6870);
const TIMBER = paint.wood(0xc08c58);
const GATE_NUMBER: Artwork = {
  size: [220, 320],
  draw: (pen) => text(pen, '#2c548c', '9', 110, 150, 380),
};

function addPaintedWall(s: Stage, halfWidth: number, openings: WallBounds[]): void {
  addWall(s, [-halfWidth, 0, halfWidth, CEILING_Y], openings, WALL);
  addPanel(s, [-halfWidth, 0, halfWidth, 1.1], 0.004, 0.004, paint.concrete(0x58a09c));
  addPanel(s, [-halfWidth, 1.1, halfWidth, 1.16], 0.004, 0.004, paint.plain(0xe88848));
  s.at([0, 0, 0.005], {}, () =>
    addPatches(s, [-halfWidth, 0.1, halfWidth, 1.1], 60, 0.06, paint.plain(0xc8c8b4)),
  );
}

function addShell(s: Stage): void {
  addFlagstones(s, HALF_WIDTH, 4, [0.8, 0.5], paint.floor(0xf0c894));
  s.at([0, 0.001, 0], FACE_UP, () =>
    addPatches(s, [-2.5, -2.4, 2.5, -0.5], 26, 0.12, paint.floor(0xc8a078)),
  );
  s.box([0, CEILING_Y, 0.8], [6.2, 0.1, 1.9], paint.concrete(0xb0b0b0));
  addPaintedWall(s, HALF_WIDTH, [WINDOW]);
  s.at([-HALF_WIDTH, 0, 0.85], FACE_RIGHT, () => addPaintedWall(s, 0.9, []));
  s.at([HALF_WIDTH, 0, 3.3], FACE_LEFT, () => addPaintedWall(s, 3.4, []));
  addWindowFrame(s, [WINDOW[0], WINDOW[1], WINDOW[2], 2.68], [6, 3], FRAME, 0.022);
  addArch(s, WINDOW, WALL, FRAME);
  for (const z of [0.45, 1.3]) addGirder(s, [0, 4.2 - z * 0.25, z], 5.8, paint.steel(0xb85c40));
  addPipe(
    s,
    [
      [-2.9, 3.35, 0.2],
      [-1.3, 3.35, 0.2],
      [-1.3, 4.5, 0.2],
    ],
    0.085,
    paint.steel(0x6c9cb0),
  );
  addPipe(
    s,
    [
      [-2.7, 3.65, 2],
      [-2.7, 3.65, 0.15],
      [-1.65, 3.65, 0.15],
      [-1.65, 4.5, 0.15],
    ],
    0.045,
    paint.steel(0xe8b848),
  );
  addPipe(
    s,
    [
      [2.62, 0, 0.25],
      [2.62, 3.5, 0.25],
      [2.62, 3.5, 5],
    ],
    0.12,
    paint.steel(0x6c9cb0),
  );
  addHandwheel(s, [2.62, 1.5, 0.52], 0.2);
  addHandwheel(s, [-1.75, 3.35, 0.38], 0.13);
  addDial(s, [2.62, 2.2, 0.38], 0.12, GAUGE_FACE);
}

function addWorkbench(s: Stage): void {
  s.at([-2.6, 1.15, 0], {}, () => addToolBoard(s));
  addTable(s, [-1.9, 0, 0.45], [1.8, 0.9, 0.8], TIMBER, FRAME);
  addDrawers(s, [-1.42, 0.04, 0.5], [0.6, 0.7, 0.6], [1, 5], paint.gloss(0xd84c38));
  times(2, (i) => addFishCrate(s, [-2.25, i * 0.25, 0.55], [0x3c84c8, 0xf0b040][i]));
  addDrawers(s, [-2.5, 0.9, 0.2], [0.5, 0.3, 0.22], [4, 3], paint.gloss(0x88b0b8));
  addRadio(s, [-1.95, 0.9, 0.2], paint.gloss(0xe88040));
  addSupplies(s, [-1.7, 0.9, 0.18], 0.6, 0.17);
  addOilCan(s, [-2.3, 0.9, 0.62]);
  addTin(s, [-1.55, 0.9, 0.7], 0.045, 0.12, 0xc07828);
  s.at([-1.9, 0.93, 0.62], FACE_UP, () => addGear(s, [0, 0, 0], 0.14, 14, POLISHED_BRASS));
  s.at([-1.17, 0.9, 0.74], {}, () => {
    const enamel = paint.gloss(0x3c74b8);
    s.box([0, 0, 0], [0.24, 0.09, 0.11], enamel, { taper: 0.8 });
    for (const x of [-0.05, 0.06]) s.box([x, 0.08, 0], [0.06, 0.1, 0.14], enamel);
    s.rod([0, 0.06, 0], [0.2, 0.06, 0], 0.012, BARE_STEEL);
    s.rod([0.2, -0.06, 0.03], [0.2, 0.15, -0.02], 0.007, BARE_STEEL);
  });
  for (const y of [2.36, 2.82]) addWallShelf(s, [-1.95, y, 0], 1.65, TIMBER);
  addSupplies(s, [-2.72, 2.36, 0.16], 1.55, 0.22);
  books(s, [-2.7, 2.82, 0.14], 0.7, 0.3);
  addSupplies(s, [-1.95, 2.82, 0.16], 0.5, 0.26);
  potPlant(s, [-1.26, 2.82, 0.18], 0.14, 0.7);
  addStool(s, [-1.55, 0, 1.35], 0.55, 0xe8a838);
  s.at([-HALF_WIDTH, 0, 1.2], FACE_RIGHT, () => {
    s.sign([0.6, 1.98, 0.01], 0.85, createBlueprint('第九水門'));
    addNotes(s, [-0.1, 1.3, 0.95, 1.5], 6);
    lifeRing(s, [0.55, 2.95, 0.08]);
  });
}

function addControlCorner(s: Stage): void {
  s.sign([1.98, 3.05, 0.006], 0.72, GATE_NUMBER);
  addFramedArt(s, [1.98, 2.35, 0], 0.8, label('安全＋第一', '#1c7850', '#fcf8ec'), FRAME);
  addSwitchboard(s, [1.82, 1.28, 0], 0.22);
  s.sign([2.33, 1.7, 0.01], 0.27, TIDE_CALENDAR);
  addOilDrum(s, [2.05, 0, 0.5], 0x3878b8);
  addKettle(s, [2, 0.88, 0.5], 0.11, POLISHED_BRASS);
  mug(s, [2.2, 0.88, 0.65], 0xfaf4e6);
  addOilDrum(s, [2.5, 0, 1.15], 0xd86040);
  addBucket(s, [1.55, 0, 0.75], 0.15, BARE_STEEL);
  addCoil(s, [2.05, 0, 1.6], 0.26, 0.022, 0xd8b878);
  s.at([HALF_WIDTH, 2.1, 1.1], FACE_LEFT, () =>
    s.at([0, 0, 0], AXIS_Z, () => addCoil(s, [0, 0, 0], 0.3, 0.02, 0x48a070)),
  );
}

function addClutter(s: Stage): void {
  addToolbox(s, [-0.85, 0, 1.85], 0.4);
  s.at([-0.5, 0.015, 1.95], { ...FACE_UP, yaw: 1 }, () => addSpanner(s, [0, 0, 0], 0.36));
  times(3, (i) => addSpoon(s, [0.05 + i * 0.07, 0.2, 1.32]));
  const line = s.wire([-2.9, 3.25, 1.5], [-0.35, 3.86, 1.36], 0.42, 0.005, paint.plain(0xe8dcc0));
  for (const i of [10, 11, 13, 14, 16, 17])
    addGlove(s, line[i], i > 12 && i < 15 ? 0xf0c058 : 0xfaf4e4);
  addTowel(s, line[7], 0.28, '#f8f4e8', '#3c84c8');
  s.wire([-0.4, 3.9, 1.3], [2.9, 3.7, 1.2], 0.3, 0.012, BAKELITE);
  addAnnulus(s, [1.6, 3.62, 1.3], [0, 0.16], 0.16, paint.steel(0xf8c038));
  s.box([1.6, 3.7, 1.3], [0.1, 0.2, 0.2], DARK_IRON);
  addChain(s, [1.52, 3.2, 1.3], [1.52, 3.55, 1.3], 0.06);
  addChain(s, [1.73, 3.1, 1.3], [1.73, 3.55, 1.3], 0.04);
  s.hoop([1.52, 3.08, 1.3], 0.08, 0.02, paint.steel(0xf8c038), [1.4, 6.2]);
}

function addLights(s: Stage, variant: Variant): void {
  addPendantLamp(s, [-1.15, 2.3, 1.25], CEILING_Y, 0x2f8474, variant === 'night');
  addCageLamp(s, [1.5, 2.5, 0.14], 0xffc070, variant === 'night' ? 1.5 : 0);
  s.rod([-0.45, 3.3, 1.36], [-0.45, 3.9, 1.36], 0.014, DARK_IRON);
  addCageLamp(s, [-0.45, 3.2, 1.36], 0xff4028, variant === 'storm' ? 2.2 : 0);
  if (variant === 'day') {
    addSunPatch(s, {
      key: ROOM_DAY.key,
      centre: [0.5, 0.65],
      size: [5.8, 4],
      roll: -0.55,
      paneCounts: [4, 2],
    });
    s.lamp([-1.8, 1.4, 1.1], 0xffd098, 0.9, 2);
  } else if (variant === 'night') {
    s.downlight([-1.15, 2.2, 1.25], 0xffd090, 2.4, 5);
    s.lamp([-0.4, 1.9, 2], 0xffb068, 1.5, 4);
    s.lamp([-1.8, 1.6, 0.7], 0xffc078, 1.6, 2.3);
  } else {
    addWindowRain(s, WINDOW, 0.7, 0.22);
    s.downlight([-0.45, 2.95, 1.5], 0xff5838, 2.6, 5.4);
    s.lamp([-0.5, 1.3, 2], 0xffa070, 1.1, 1.8);
    s.lamp([0.8, 0.4, 2.2], 0x40b0e8, 0.8, 2.4);
    s.at([0.95, 0.1, 1.95], {}, () =>
      s.surface(32, 3, paint.beam(0x40c8e8, 0.35), (u, v) =>
        polar(u * TAU, 0.4 + v * 0.3, v * 1.8),
      ),
    );
  }
}

function createPicture(variant: Variant, lighting: Lighting): Picture {
  return {
    camera: { eye: [0, 1.55, 0], focal: 1.42, horizon: 0 },
    lighting,
    clouds: WINDOW_CLOUDS,
    mirrors: { floor: 0, water: -12 },
    pool: NO_FLOOR_JOINTS,
    shadowReach: [6, 30],
    build(s) {
      s.at([0.1, 0, -5.1], { yaw: -0.16 }, () => {
        s.parts(addShell, addWorkbench, addControlCorner, addClutter);
        s.at([0, 0, 0.75], {}, () => addGateCrank(s));
        s.at([0.95, 0, 1.95], { yaw: -0.7, scale: 0.8 }, () => addPitHatch(s, variant === 'storm'));
        addLights(s, variant);
      });
    },
  };
}

export const CRANK_ROOM_DAY = createPicture('day', ROOM_DAY);
export const CRANK_ROOM_NIGHT = createPicture('night', ROOM_NIGHT);
export const CRANK_ROOM_STORM = createPicture('storm', ROOM_STORM);
