import { label } from '../kit/atlas';
import { add, times } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Lighting, Picture } from '../kit/types';
import { books, potPlant } from '../props/household';
import { TIDE_CALENDAR } from '../props/indoor/calendar';
import { addChartBin, addChartRoll, ISLAND_CHART, TIDE_SHEETS } from '../props/indoor/charts';
import { addPrintedCloth } from '../props/indoor/fabric';
import {
  addDial,
  addDrawers,
  addFramedArt,
  addNotes,
  addWallShelf,
  createClockFace,
  POLISHED_BRASS,
} from '../props/indoor/furniture';
import { addPendantLamp, addSunPatch } from '../props/indoor/light';
import { GAUGE_FACE } from '../props/indoor/machinery';
import {
  addArch,
  addPanel,
  addPlanks,
  addWall,
  addWindowFrame,
  AXIS_Z,
  FACE_LEFT,
  FACE_RIGHT,
  type WallBounds,
} from '../props/indoor/shell';
import { BAKELITE } from '../props/instruments';
import { addAnalystDesk, addChartTable, addTidePredictor, WALNUT } from './chart-desks';
import { NO_FLOOR_JOINTS, ROOM_DAY, ROOM_NIGHT, WINDOW_CLOUDS } from './room-lighting';
import { addTownView } from './window-view';

const HALF_WIDTH = 3;
const CEILING_Y = 4.1;
const WINDOW: WallBounds = [-1.35, 1.05, 0.25, 3.55];
const PLASTER = paint.plain(0xe0f0f0);
const TRIM = paint.gloss(0xf8f4e8);

function addPanelledWall(s: Stage, halfWidth: number, openings: WallBounds[]): void {
  const panelling = paint.plain(0x4874a0);
  addWall(s, [-halfWidth, 0, halfWidth, CEILING_Y], openings, PLASTER);
  addPanel(s, [-halfWidth, 0, halfWidth, 0.98], 0.01, 0.01, panelling);
  for (let x = -halfWidth; x < halfWidth; x += 0.4)
    addPanel(s, [x, 0, x + 0.06, 0.98], 0.025, 0.02, panelling);
  for (const y of [0, 0.94, 3.75])
    addPanel(s, [-halfWidth, y, halfWidth, y + 0.08], 0.04, 0.04, WALNUT);
}

function addShell(s: Stage): void {
  addPlanks(s, [-HALF_WIDTH, HALF_WIDTH], 0, 4.5, paint.floor(0xe09c5c));
  s.box([0, CEILING_Y, 0.9], [6.3, 0.1, 2.1], paint.boards(0xf0e8d8));
  times(7, (i) => s.box([i * 0.95 - 2.85, CEILING_Y - 0.18, 0.95], [0.13, 0.18, 1.9], WALNUT));
  addPanelledWall(s, HALF_WIDTH, [WINDOW]);
  s.at([-HALF_WIDTH, 0, 0.6], FACE_RIGHT, () => addPanelledWall(s, 0.65, []));
  s.at([HALF_WIDTH, 0, 2], FACE_LEFT, () => addPanelledWall(s, 2, []));
  addWindowFrame(s, [WINDOW[0], WINDOW[1], WINDOW[2], 2.75], [4, 3], TRIM, 0.025);
  addArch(s, WINDOW, PLASTER, TRIM);
}

function addChartWall(s: Stage): void {
  addFramedArt(s, [1.3, 2.62, 0], 1.6, ISLAND_CHART, WALNUT);
  addDrawers(s, [1.45, 0, 0.36], [1.7, 0.9, 0.66], [2, 7], WALNUT);
  s.at([1.15, 0.9, 0.36], {}, () => addTidePredictor(s));
  books(s, [1.8, 0.9, 0.35], 0.45, 0.3);
  addNotes(s, [1.85, 1.45, 2.2, 1.8], 4, 0.16);
  s.sign([2.6, 2, 0.01], 0.42, TIDE_CALENDAR);
  addDial(s, [2.6, 2.85, 0], 0.2, GAUGE_FACE);
  ['満潮', '干潮'].forEach((caption, i) => {
    addDial(s, [0.75 + i * 0.8, 3.51, 0], 0.16, createClockFace(4 + i * 6, 18 + i * 12));
    s.sign([1.1 + i * 0.8, 3.51, 0.01], 0.26, label(caption, '#f8ecd0', '#2c4870'));
  });
  addChartBin(s, [2.6, 0, 0.5]);
}

function addBookWall(s: Stage): void {
  times(4, (i) => {
    addWallShelf(s, [-2.25, 1.95 + i * 0.42, 0], 1.45, WALNUT);
    books(s, [-2.95, 1.95 + i * 0.42, 0.14], i === 3 ? 1 : 1.36, 0.3);
  });
  potPlant(s, [-1.68, 3.21, 0.2], 0.15, 0.8);
  s.box([-2.25, 0, 0.1], [1.44, 1.7, 0.1], paint.plain(0x483440));
  times(6, (i) => {
    s.box([-2.25, i * 0.34, 0.25], [1.46, 0.03, 0.46], WALNUT);
    s.box([-2.97 + i * 0.288, 0, 0.25], [0.025, 1.7, 0.45], WALNUT);
  });
  times(25, (cell) =>
    times(s.random.pick([2, 3, 5, 6]), (i) =>
      addChartRoll(
        s,
        [
          -2.91 + (cell % 5) * 0.288 + (i % 3) * 0.07 + Math.floor(i / 3) * 0.03,
          Math.floor(cell / 5) * 0.34 + 0.065 + Math.floor(i / 3) * 0.06,
          0.1,
        ],
        AXIS_Z,
        s.random.range(0.36, 0.5),
      ),
    ),
  );
}

function addArchiveDoor(s: Stage): void {
  s.at([HALF_WIDTH, 0, 1.15], FACE_LEFT, () => {
    addPanel(s, [-0.52, 0, 0.52, 2.25], 0.05, 0.05, WALNUT);
    addPanel(s, [-0.44, 0, 0.44, 2.17], 0.06, 0.05, paint.steel(0x6c8c94));
    s.sign([0, 2.42, 0.02], 0.6, label('資料室', '#f8ecd0', '#2c4870'));
    s.sign([0, 1.55, 0.065], 0.6, label('立入禁止', '#d03830', '#fcf8ec'));
    s.blob([-0.34, 1.05, 0.1], [0.035, 0.035, 0.035], POLISHED_BRASS);
  });
}

function addDryingPlots(s: Stage): void {
  const cord = s.wire([-1.5, 3.72, 0.9], [0.55, 3.85, 0.5], 0.3, 0.004, BAKELITE);
  times(6, (i) => {
    addPrintedCloth(s, cord[2 + i * 3], 0.25, TIDE_SHEETS[i % 4]);
    s.box(add(cord[2 + i * 3], [0, -0.03, 0.01]), [0.02, 0.055, 0.02], POLISHED_BRASS);
  });
}

function createPicture(isNight: boolean, lighting: Lighting): Picture {
  return {
    camera: { eye: [0, 1.6, 0], focal: 1.42, horizon: 0.04 },
    lighting,
    clouds: WINDOW_CLOUDS,
    mirrors: { floor: 0, water: -17 },
    pool: NO_FLOOR_JOINTS,
    shadowReach: [6, 90],
    build(s) {
      s.at([-0.1, 0, -5.1], { yaw: 0.13 }, () => {
        s.parts(addShell, addChartWall, addBookWall, addArchiveDoor, addDryingPlots);
        s.at([-0.52, 0, 0.5], {}, () => addAnalystDesk(s, isNight));
        s.at([0.95, 0, 2.1], { yaw: -0.1 }, () => addChartTable(s));
        addChartBin(s, [-1.45, 0, 1.6]);
        addPendantLamp(s, [0.45, 3.12, 2.05], CEILING_Y, 0x2c5c88, isNight);
        if (isNight) {
          s.downlight([0.45, 3, 2.05], 0xffd498, 2.5, 5.4);
          s.lamp([0.9, 2.1, 1.2], 0xffb870, 1.3, 3);
          s.lamp([-1.6, 1.6, 1.2], 0xffb068, 0.9, 2.6);
        } else {
          addSunPatch(s, {
            key: lighting.key,
            centre: [0.9, 0.55],
            size: [5.8, 4],
            roll: -0.45,
            paneCounts: [4, 2],
          });
        }
      });
      addTownView(s, { groundY: -11, ringDistance: 130, ringHeight: 9, isNight });
    },
  };
}

export const CHART_ROOM_DAY = createPicture(false, {
  ...ROOM_DAY,
  key: [-0.5, 0.45, 0.72],
  shade: 0x8498cc,
  grade: { ...ROOM_DAY.grade, bloom: 0.35, threshold: 0.82 },
});
export const CHART_ROOM_NIGHT = createPicture(true, ROOM_NIGHT);
