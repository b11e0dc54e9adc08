import { line, rect, text, type Artwork } from '../kit/atlas';
import { add, polar, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Lighting, Picture } from '../kit/types';
import { mug } from '../props/household';
import {
  addBottle,
  addBucket,
  addFishCrate,
  addRadio,
  addSupplies,
  FISH_CRATE_HEIGHT,
} from '../props/indoor/containers';
import { addFramedArt, addNotes, addWallShelf, POLISHED_BRASS } from '../props/indoor/furniture';
import { addCageLamp, addSunPatch } from '../props/indoor/light';
import { addChain, addGear, BARE_STEEL, DARK_IRON } from '../props/indoor/machinery';
import {
  addArch,
  addFlagstones,
  addMasonry,
  addPatches,
  addWall,
  addWindowFrame,
  AXIS_Z,
  containsPoint,
  FACE_UP,
  varyPaint,
  type WallBounds,
} from '../props/indoor/shell';
import {
  addCoil,
  addSpanner,
  addSwitchboard,
  addToolbox,
  createBlueprint,
} from '../props/indoor/workshop';
import { BAKELITE } from '../props/instruments';
import { grass, vine } from '../props/plants';
import { addPumpOne } from './pump-one';
import { NO_FLOOR_JOINTS, ROOM_DAY, ROOM_NIGHT, WINDOW_CLOUDS } from './room-lighting';

const HALF_WIDTH = 2.8;
const EAVES_Y = 3.2;
const RIDGE_Y = 4.7;
const WINDOW: WallBounds = [-0.72, 1.44, 0.72, 3.72];
const ARCH_RADIUS = 0.72;
const ARCH_SPRING_Y = 3;
const MORTAR = paint.plain(0xc8b098);
const BRICK_COLOURS = [0xd07c54, 0xc86c4c, 0xdc9464, 0xb86450, 0xd07c54];
const TIMBER = paint.wood(0x9c7050);
const FRAME = paint.steel(0x407870);

const WATER_LEVEL_BOARD: Artwork = {
  size: [360, 260],
  draw(pen) {
    rect(pen, '#2c5048', 0, 0, 360, 260);
    text(pen, '#f8f4e4', '水位', 66, 38, 44);
    line(pen, '#f8f4e4', 3, [
      [30, 76],
      [30, 228],
      [330, 228],
    ]);
    line(
      pen,
      '#90e0f8',
      5,
      times(11, (i) => [36 + i * 27, 90 + i * i * 1.05 + (i % 2) * 9]),
    );
    times(14, (i) => rect(pen, '#f8e088', 160 + i * 11 + Math.floor(i / 5) * 10, 22, 4, 34));
  },
};

function pickBrick(s: Stage, y: number) {
  const isMossy = s.random.chance(0.55 - y * 0.6);
  return varyPaint(s, paint.plain(isMossy ? 0x8c9060 : s.random.pick(BRICK_COLOURS)), 0.08);
}

function isInWindow(x: number, y: number): boolean {
  return (
    containsPoint([-0.76, WINDOW[1], 0.76, ARCH_SPRING_Y], x, y) ||
    Math.hypot(x, y - ARCH_SPRING_Y) < ARCH_RADIUS + 0.1
  );
}

function addWalls(s: Stage): void {
  const gable: WallBounds = [-HALF_WIDTH, 0, HALF_WIDTH, RIDGE_Y];
  const flank: WallBounds = [-0.85, 0, 0.85, EAVES_Y];
  addFlagstones(s, HALF_WIDTH, 4, [0.5, 0.32], paint.floor(0xe4c494));
  s.at([0, 0.001, 0], FACE_UP, () =>
    addPatches(s, [-2, -2.6, 2, -1.4], 18, 0.2, paint.floor(0xa8a870)),
  );
  addWall(s, gable, [WINDOW], MORTAR);
  addMasonry(s, gable, [0.24, 0.09], 0.012, (x, y) => (isInWindow(x, y) ? null : pickBrick(s, y)));
  addWindowFrame(s, [WINDOW[0], WINDOW[1], WINDOW[2], ARCH_SPRING_Y], [4, 4], FRAME, 0.022);
  addArch(s, WINDOW, MORTAR, FRAME);
  times(23, (_, t) =>
    s.at([0, ARCH_SPRING_Y, 0], { roll: (t - 0.5) * Math.PI }, () =>
      s.box(
        [0, ARCH_RADIUS + 0.04, 0],
        [0.095, 0.24, 0.06],
        varyPaint(s, paint.plain(0xecc898), 0.1),
        { taper: 1.28 },
      ),
    ),
  );
  for (const side of [-1, 1]) {
    s.at([side * HALF_WIDTH, 0, 0.85], { yaw: (-side * Math.PI) / 2 }, () => {
      addWall(s, flank, [], MORTAR);
      addMasonry(s, flank, [0.24, 0.09], 0.012, (_, y) => pickBrick(s, y));
    });
  }
}

/** Boards on rafters. Some boards are missing, which shows the sky. */
function addRoof(s: Stage): void {
  const slope = Math.atan2(RIDGE_Y - EAVES_Y, HALF_WIDTH);
  for (const side of [-1, 1]) {
    s.at([0, RIDGE_Y, 0], { roll: -side * slope }, () => {
      times(17, (i) => {
        const depth = side < 0 && i > 3 && i < 8 ? s.random.range(0.3, 0.75) : 2.9;
        s.box(
          [side * (0.1 + i * 0.2), 0, depth / 2 - 0.15],
          [0.2, 0.03 + (i % 2) * 0.01, depth],
          varyPaint(s, paint.plain(0xb08c68), 0.14),
        );
      });
      times(5, (i) => s.box([side * 1.65, -0.13, 0.06 + i * 0.55], [3.3, 0.13, 0.08], TIMBER));
    });
  }
  s.box([0, 3.85, 1.16], [3.1, 0.14, 0.1], TIMBER);
  s.box([0, 3.99, 1.16], [0.12, 0.7, 0.09], TIMBER);
  times(7, (i) => {
    const top: Vec3 = [-1.6 + i * 0.13, 3.85 + i * 0.06, s.random.range(0.2, 0.9)];
    vine(s, top, add(top, [0, -s.random.range(0.4, 1.1), 0]), 0.12, 0.045, [0x7890ff, 0xc888f0]);
  });
  vine(s, [0.85, 3.6, 0.08], [0.9, 2.2, 0.08], 0.15, 0.045);
  addChain(s, [0.95, 2.9, 1.16], [0.95, 3.86, 1.16], 0.06);
  s.hoop([0.95, 2.8, 1.16], 0.07, 0.018, paint.steel(0xf8c038), [1.4, 6.2]);
}

function addCrateStack(s: Stage, foot: Vec3, yaw: number, count: number): void {
  s.at(foot, { yaw }, () =>
    times(count, (i) =>
      addFishCrate(
        s,
        [0, i * FISH_CRATE_HEIGHT, 0],
        s.random.pick([0x3c88d8, 0x3c88d8, 0xf09838, 0x58b8c0, 0xe8c848]),
      ),
    ),
  );
}

function addStores(s: Stage): void {
  addCrateStack(s, [-1.55, 0, 0.45], 0.1, 5);
  addCrateStack(s, [-2.3, 0, 0.7], 0.4, 7);
  addCrateStack(s, [-1.2, 0, 1.85], 0.35, 2);
  addCrateStack(s, [2.3, 0, 1.2], -0.5, 4);
  addRadio(s, [-1.55, 1.22, 0.5], paint.gloss(0xf0e4c8));
  s.at([-1.28, 0.52, 1.85], { pitch: -0.5, yaw: 0.4 }, () =>
    addGear(s, [0, 0, 0], 0.16, 14, POLISHED_BRASS),
  );
  addBottle(s, [-1.02, 0.44, 1.85], 0.3, paint.gloss(0xd84838));
  mug(s, [2.25, 0.95, 1.3], 0xffffff);
  addToolbox(s, [0.85, 0, 2.05], -0.3);
  addBucket(s, [-0.55, 0, 1.95], 0.13, BARE_STEEL);
  addCoil(s, [1.65, 0, 2.05], 0.27, 0.026, 0x4890d0);
  s.tube(
    times(50, (_, t) => [1.5 - t * 4, 0.015, 2.3 + Math.sin(t * 11) * 0.16]),
    0.012,
    paint.gloss(0xf08830),
  );
  for (const x of [-2, -1.75, 1.95]) grass(s, [x, 0, 1.45], 0.3);
}

function addWallFittings(s: Stage): void {
  addFramedArt(s, [1.55, 2.5, 0.01], 0.9, WATER_LEVEL_BOARD, TIMBER);
  addSwitchboard(s, [2.35, 1.4, 0], 1.2);
  s.sign([-1.5, 2.05, 0.012], 0.8, createBlueprint('排水計画'));
  addNotes(s, [1.55, 1.75, 1.9, 1.95], 3);
  addWallShelf(s, [1.5, 3.05, 0], 0.9, TIMBER);
  addSupplies(s, [1.1, 3.05, 0.15], 0.85, 0.22);
  s.at([HALF_WIDTH - 0.03, 0, 0.8], { yaw: -Math.PI / 2 }, () => {
    times(4, (i) => addSpanner(s, [i * 0.17 - 0.3, 2.1, 0], 0.65 - i * 0.08));
    s.at([0, 2.65, 0], AXIS_Z, () => addCoil(s, [0, 0, 0], 0.24, 0.016, 0xe0c088));
  });
  [0x58c8b0, 0x58a8e8, 0xf09040].forEach((hex, i) => {
    const float: Vec3 = [-2.45 + i * 0.2, 2.25 - (i % 2) * 0.22, 0.2];
    s.rod(float, [-2.25, 3, 0.02], 0.006, TIMBER);
    s.blob(float, [0.13, 0.13, 0.13], paint.gloss(hex));
    times(3, (k) =>
      s.at(float, { yaw: k + 0.5 }, () => s.hoop([0, 0, 0], 0.132, 0.005, paint.plain(0xf0dcb0))),
    );
  });
}

function addWorkLamp(s: Stage, isOn: boolean): void {
  const hook: Vec3 = [0.35, 2.72, 1.75];
  s.wire([0.35, 3.86, 1.2], add(hook, [0, 0.1, 0]), 0.12, 0.008, BAKELITE);
  s.wire([0.35, 3.86, 1.2], [2.35, 3.2, 0.1], 0.35, 0.008, BAKELITE);
  addCageLamp(s, hook, 0xffc878, isOn ? 1.5 : 0);
  s.lathe(hook, [0.19, -0.04, 0.07, 0.03], isOn ? paint.lamp(0xd88030) : DARK_IRON, 24);
  if (!isOn) return;
  s.surface(32, 3, paint.beam(0xffa858, 0.13), (u, v) =>
    add(hook, polar(u * TAU, 0.18 + v * 1.5, -v * 2.5)),
  );
  s.downlight(add(hook, [0, -0.24, 0]), 0xffd8a0, 2.7, 5.2);
  s.lamp([-1.2, 1.7, 1.6], 0xffb068, 1.4, 3);
  s.lamp([0.7, 2.9, 1.1], 0xffb068, 1.4, 3.2);
}

function createPicture(isNight: boolean, lighting: Lighting): Picture {
  return {
    camera: { eye: [0, 1.5, 0], focal: 1.5, horizon: -0.02 },
    lighting,
    clouds: WINDOW_CLOUDS,
    mirrors: { floor: 0, water: -12 },
    pool: NO_FLOOR_JOINTS,
    shadowReach: [6, 30],
    build(s) {
      s.at([0, 0, -5.2], { yaw: -0.08 }, () => {
        s.parts(addWalls, addRoof, addStores, addWallFittings);
        s.at([-0.1, 0, 1.05], { yaw: 0.22, scale: 0.95 }, () => addPumpOne(s));
        addWorkLamp(s, isNight);
        if (!isNight)
          addSunPatch(s, {
            key: lighting.key,
            centre: [0.7, 0.4],
            size: [5.6, 4.1],
            roll: -0.5,
            paneCounts: [4, 1],
          });
      });
    },
  };
}

export const PUMP_HOUSE_DAY = createPicture(false, {
  ...ROOM_DAY,
  lit: 0xfff8dc,
  shade: 0x6474b8,
  bounce: 0x987080,
  grade: { ...ROOM_DAY.grade, wash: 0x382810 },
});
export const PUMP_HOUSE_NIGHT = createPicture(true, ROOM_NIGHT);
