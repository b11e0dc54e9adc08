import { rect, type Artwork } from '../kit/atlas';
import { add, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { mug, potPlant } from '../props/household';
import { TIDE_CALENDAR } from '../props/indoor/calendar';
import { addBottle, addBowl, addKettle, addSupplies } from '../props/indoor/containers';
import { addPrintedSurface } from '../props/indoor/drawing';
import { addCurtain, addTowel } from '../props/indoor/fabric';
import {
  addChair,
  addDial,
  addDrawers,
  addNotes,
  addTable,
  addWallShelf,
  createClockFace,
  POLISHED_BRASS,
} from '../props/indoor/furniture';
import { addAnnulus, BARE_STEEL } from '../props/indoor/machinery';
import { addCoral, addStarfish } from '../props/indoor/sea-life';
import {
  addMasonry,
  addPanel,
  addWall,
  addWindowFrame,
  containsPoint,
  varyPaint,
  type WallBounds,
} from '../props/indoor/shell';
import { BAKELITE, CHROME } from '../props/instruments';

export const KITCHEN_WINDOW: WallBounds = [-0.75, 1.15, 0.75, 2.3];
const KITCHEN_DOORWAY: WallBounds = [1.95, 0, 3.45, 2.5];
export const KITCHEN_HEIGHT = 3;
export const KITCHEN_TIMBER = paint.wood(0xc88c54);
const CROCKERY_COLOURS = [0xfcf8ec, 0x5890d0, 0xfcf8ec, 0xe87858, 0xf8d068];

const GINGHAM: Artwork = {
  size: [420, 340],
  draw(pen) {
    rect(pen, '#fffaf0', 0, 0, 420, 340);
    times(11, (i) => {
      rect(pen, '#f0584080', i * 40, 0, 20, 340);
      rect(pen, '#f0584080', 0, i * 40, 420, 20);
    });
  },
};

export function addKitchenWindow(s: Stage): void {
  const cotton = paint.cloth(0xffe090, 1.1);
  addWindowFrame(s, KITCHEN_WINDOW, [4, 2], KITCHEN_TIMBER);
  s.rod([-1, 2.38, 0.1], [1, 2.38, 0.1], 0.012, POLISHED_BRASS);
  addCurtain(s, [-0.95, 1.7, -0.55, 2.37], 0.1, cotton, [-0.2, 0.6]);
  addCurtain(s, [0.55, 1.7, 0.95, 2.37], 0.1, cotton, [0.25, 0.6]);
}

export function addKitchenWall(s: Stage): void {
  addWall(
    s,
    [-3.2, 0, 6.5, KITCHEN_HEIGHT],
    [KITCHEN_WINDOW, KITCHEN_DOORWAY],
    paint.plain(0xf4d4a8),
  );
  addMasonry(s, [-2, 0.85, 1.2, 1.57], [0.12, 0.12], 0.008, (x, y) =>
    containsPoint(KITCHEN_WINDOW, x, y)
      ? null
      : varyPaint(s, paint.gloss(s.random.chance(0.2) ? 0x58a8d8 : 0xd8f0ec), 0.05),
  );
  for (const x of [-2.05, 1.9, 3.5, 5.2])
    addPanel(s, [x - 0.06, 0, x + 0.06, KITCHEN_HEIGHT], 0.05, 0.22, KITCHEN_TIMBER);
  for (const y of [2.48, 2.92]) addPanel(s, [-3.2, y, 6.5, y + 0.09], 0.04, 0.2, KITCHEN_TIMBER);
  addKitchenWindow(s);
  addDial(s, [1.3, 2.74, 0.02], 0.15, createClockFace(7, 5), paint.gloss(0xe06848));
  addWallShelf(s, [-1.5, 2.08, 0], 0.95, KITCHEN_TIMBER);
  addSupplies(s, [-1.95, 2.08, 0.14], 0.9, 0.2);
  times(4, (i) => {
    const [x, radius] = [-1.82 + i * 0.25, 0.125 - i * 0.02];
    s.rod([x, 1.85, 0.04], [x, 1.62, 0.04], 0.011, BAKELITE);
    addAnnulus(
      s,
      [x, 1.64 - radius, 0.04],
      [0, radius],
      0.05,
      [paint.brass(0xe89060), BARE_STEEL][i % 2],
    );
  });
  s.sign([-2.5, 2.1, 0.01], 0.36, TIDE_CALENDAR);
  for (const [x, y] of [
    [-0.95, 2.72],
    [-0.7, 2.8],
    [1, 1.42],
    [3.8, 2.2],
  ])
    addStarfish(s, [x, y, 0.02], s.random.range(0.06, 0.1), 0xfc8050);
}

/** The sink, gas ring and plate rack, with their back at z = 0. */
export function addKitchenCounter(s: Stage): void {
  addDrawers(s, [-0.42, 0, 0.3], [3.05, 0.83, 0.56], [6, 2], paint.plain(0x88d0bc));
  s.box([-0.42, 0.83, 0.3], [3.1, 0.03, 0.62], paint.gloss(0xe0e8ec));
  s.box([0, 0.86, 0.33], [0.75, 0.003, 0.4], paint.gloss(0x587890));
  s.rod([0.1, 0.86, 0.12], [0.1, 1.12, 0.12], 0.015, CHROME);
  s.hoop([0.01, 1.12, 0.12], 0.09, 0.015, CHROME, [0, 3.4]);
  s.box([-1.15, 0.86, 0.32], [0.7, 0.09, 0.4], BAKELITE);
  addKettle(s, [-0.98, 0.96, 0.36], 0.12, paint.gloss(0xf05838));
  s.lathe(
    [-1.35, 0.96, 0.34],
    [0.12, 0, 0.13, 0.15, 0.14, 0.15, 0.02, 0.2, 0.02, 0.23, 0, 0.23],
    POLISHED_BRASS,
  );
  times(3, (i) =>
    addBottle(
      s,
      [-1.85 + i * 0.1, 0.86, 0.25],
      0.3 - i * 0.04,
      paint.gloss([0x487838, 0x78401c, 0xe8b040][i]),
    ),
  );
  times(7, (i) =>
    s.at([0.52 + i * 0.07, 1, 0.35], { yaw: 0.9 }, () =>
      addAnnulus(s, [0, 0, 0], [0, 0.12], 0.012, paint.gloss(CROCKERY_COLOURS[i % 5])),
    ),
  );
  for (const y of [0.88, 0.96]) s.rod([0.42, y, 0.48], [1.05, y, 0.48], 0.006, CHROME);
  addTowel(s, [-0.62, 0.8, 0.63], 0.22, '#fffaf0', '#e86848');
  potPlant(s, [-0.55, 1.17, 0.04], 0.06);
  addCoral(s, [-0.55, 0.86, 0.42], 0.34, paint.plain(0xff88a0));
}

export function addRefrigerator(s: Stage): void {
  s.blob([0, 0.76, 0], [0.32, 0.76, 0.3], paint.gloss(0xfcf0d0), 0.18, 14);
  s.box([0, 1.02, 0.01], [0.63, 0.012, 0.59], BAKELITE);
  for (const y of [0.7, 1.1]) s.box([-0.23, y, 0.31], [0.03, 0.22, 0.03], CHROME);
  s.at([0, 0, 0.3], {}, () => addNotes(s, [-0.06, 0.7, 0.17, 1.3], 4, 0.12));
}

export function addDresser(s: Stage): void {
  addDrawers(s, [0, 0, 0], [0.95, 0.8, 0.42], [2, 3], KITCHEN_TIMBER);
  s.box([0, 0.8, -0.18], [0.95, 0.95, 0.03], KITCHEN_TIMBER);
  for (const x of [-0.46, 0.46]) s.box([x, 0.8, -0.05], [0.03, 0.95, 0.28], KITCHEN_TIMBER);
  times(3, (level) => {
    s.box([0, 1.1 + level * 0.32, -0.04], [0.98, 0.025, 0.3], KITCHEN_TIMBER);
    times(4, (i) =>
      times(s.random.pick([1, 2, 4]), (k) =>
        addBowl(
          s,
          [i * 0.21 - 0.32, 0.805 + level * 0.32 + k * 0.03, 0],
          0.085,
          CROCKERY_COLOURS[(i + level) % 5],
        ),
      ),
    );
  });
}

function addToasterWithEel(s: Stage, foot: Vec3): void {
  const skin = paint.gloss(0xb0b848);
  const getSpinePoint = (t: number) =>
    add(foot, [Math.sin(t * 6.6) * 0.045 - t ** 6 * 0.09, 0.14 + Math.sin(t * 1.7) * 0.32, 0]);
  s.blob(add(foot, [0, 0.08, 0]), [0.125, 0.085, 0.07], paint.gloss(0x68c0d8), 0.4);
  s.box(add(foot, [0.13, 0.09, 0]), [0.03, 0.015, 0.04], BAKELITE);
  s.tube(
    times(30, (_, t) => getSpinePoint(t)),
    0.022,
    skin,
  );
  times(22, (_, t) =>
    s.blob(
      add(getSpinePoint(t), [s.random.spread(0.012), 0, 0.019]),
      [0.005, 0.005, 0.004],
      paint.plain(0x485828),
      1,
      3,
    ),
  );
  s.at(getSpinePoint(1), {}, () => {
    s.blob([-0.025, 0.005, 0], [0.055, 0.024, 0.024], skin);
    s.at([-0.025, -0.022, 0], { roll: 0.4 }, () =>
      s.blob([0, 0, 0], [0.042, 0.009, 0.017], paint.plain(0xf8f0b0)),
    );
    s.blob([-0.04, 0.012, 0.02], [0.01, 0.01, 0.005], paint.glow(0xffffff));
    s.blob([-0.041, 0.012, 0.025], [0.005, 0.005, 0.003], BAKELITE);
  });
}

export function addBreakfastTable(s: Stage): void {
  addTable(s, [0, 0, 0], [1.3, 0.7, 0.85], KITCHEN_TIMBER);
  addPrintedSurface(s, [48, 40], GINGHAM, paint.sign(0xffffff), (u, v) => {
    const [x, z] = [(u - 0.5) * 1.66, (v - 0.5) * 1.22];
    const [overX, overZ] = [Math.max(0, Math.abs(x) - 0.67), Math.max(0, Math.abs(z) - 0.45)];
    const tuck = 0.62 + Math.sin((x + z) * 17) * 0.2;
    return [
      x - Math.sign(x) * overX * tuck,
      0.706 - Math.hypot(overX, overZ) * tuck * 1.2,
      z - Math.sign(z) * overZ * tuck,
    ];
  });
  times(4, (i) =>
    addBowl(s, [i * 0.2 - 0.45, 0.71, i % 2 ? 0.25 : -0.05], 0.075, CROCKERY_COLOURS[i + 1]),
  );
  mug(s, [-0.5, 0.71, 0.28], 0xffffff);
  addBottle(s, [0.1, 0.71, -0.15], 0.17, paint.gloss(0x582818));
  addToasterWithEel(s, [0.45, 0.71, 0.05]);
  s.at([-0.92, 0.16, 0.1], { yaw: 1.2, roll: 0.14 }, () => addChair(s, KITCHEN_TIMBER, 0xf0b848));
}

/** A scalloped glass lampshade on a cord that rises by `cordLength`. */
export function addKitchenLamp(s: Stage, at: Vec3, cordLength: number): void {
  s.rod(at, add(at, [0, cordLength, 0]), 0.006, BAKELITE);
  s.surface(64, 8, paint.lamp(0xffa848), (u, v) => {
    const radius = Math.sin(v * 1.45) * (0.21 + Math.abs(Math.sin(u * TAU * 4)) * 0.025 * v);
    return add(at, [
      Math.sin(u * TAU) * radius,
      Math.cos(v * 1.45) * 0.17 - Math.abs(Math.sin(u * TAU * 4)) * 0.025 * v,
      Math.cos(u * TAU) * radius,
    ]);
  });
  s.cylinder(add(at, [0, 0.16, 0]), 0.035, 0.05, POLISHED_BRASS);
  s.blob(at, [0.06, 0.06, 0.06], paint.glow(0xfff0c0, 1.5));
}
