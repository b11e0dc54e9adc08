import { label } from '../kit/atlas';
import { add, polar, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { bookPile, books, mug } from '../props/household';
import { addChartRoll, ISLAND_CHART, TIDE_SHEETS } from '../props/indoor/charts';
import { addChair, addDial, addDrawers, addTable, POLISHED_BRASS } from '../props/indoor/furniture';
import { addGear, addHandwheel, GAUGE_FACE } from '../props/indoor/machinery';
import { AXIS_X, FACE_UP } from '../props/indoor/shell';
import { BAKELITE, monitor, waveScreen } from '../props/instruments';

export const WALNUT = paint.wood(0xb47848);

function addSweetJar(s: Stage, foot: Vec3): void {
  s.lathe(foot, [0.05, 0, 0.058, 0.1, 0.04, 0.13], paint.glass(0xc0e8ff, 0.8));
  s.cylinder(add(foot, [0, 0.13, 0]), 0.044, 0.018, POLISHED_BRASS);
  times(60, () =>
    s.blob(
      add(foot, polar(s.random.range(0, TAU), 0.038, s.random.range(0.01, 0.085))),
      [0.011, 0.011, 0.011],
      paint.plain(s.random.pick([0xffa8c8, 0xfff0a0, 0xb0f0c8, 0xffffff])),
      1,
      3,
    ),
  );
}

export function addBankersLamp(s: Stage, foot: Vec3, isOn: boolean): void {
  s.lathe(foot, [0.08, 0, 0.07, 0.02, 0.012, 0.05, 0.012, 0.34], POLISHED_BRASS);
  s.blob(
    add(foot, [0, 0.35, 0.03]),
    [0.15, 0.05, 0.07],
    isOn ? paint.lamp(0x30b878) : paint.gloss(0x209868),
    0.6,
  );
  s.box(
    add(foot, [0, 0.298, 0.04]),
    [0.27, 0.016, 0.12],
    isOn ? paint.glow(0xffe4a8, 1.6) : POLISHED_BRASS,
  );
  if (isOn) s.lamp(add(foot, [0, 0.27, 0.14]), 0xffc878, 1.8, 1.7, 0.16);
}

/** Sayo's desk, with everything square to its edges. */
export function addAnalystDesk(s: Stage, isLampOn: boolean): void {
  s.box([0, 0.74, 0], [1.75, 0.04, 0.74], WALNUT);
  for (const x of [-0.62, 0.62]) addDrawers(s, [x, 0, 0], [0.44, 0.74, 0.66], [1, 4], WALNUT);
  s.at([0, 0.78, 0], {}, () => {
    s.at([0.18, 0, -0.15], { yaw: -0.1 }, () =>
      monitor(s, 0.5, waveScreen('予報 TIDE', '#0e3450')),
    );
    s.box([0.18, 0, 0.17], [0.4, 0.018, 0.13], paint.pegboard(0xf0e8d8));
    addBankersLamp(s, [-0.42, 0, -0.02], isLampOn);
    books(s, [0.5, 0, -0.15], 0.34, 0.27);
    bookPile(s, [-0.72, 0, 0.12], 7);
    addSweetJar(s, [-0.2, 0, 0.05]);
    mug(s, [0.55, 0, 0.22], 0xffffff);
    s.at([-0.35, 0.003, 0.2], FACE_UP, () => s.sign([0, 0, 0], 0.21, TIDE_SHEETS[0]));
    s.sign([0.76, 0.04, 0.33], 0.14, label('常盤', '#f8e8c0', '#30344c'));
  });
  s.at([0.12, 0, 0.62], { yaw: 2.5 }, () => addChair(s, WALNUT, 0x386c88));
}

export function addChartTable(s: Stage): void {
  addTable(s, [0, 0, 0], [1.5, 0.8, 1.05], WALNUT);
  addDrawers(s, [0, 0.12, 0], [1.3, 0.56, 0.9], [2, 5], WALNUT);
  s.at([0, 0.803, 0], {}, () => {
    s.at([0.1, 0, 0.02], { ...FACE_UP, yaw: 0.05 }, () =>
      s.sign([0, 0, 0], 1.15, ISLAND_CHART, paint.sign(0xe8e8e8)),
    );
    times(3, (i) =>
      addChartRoll(s, [-0.5 + i * 0.08, 0.033 + (i % 2) * 0.055, -0.46 + i * 0.035], AXIS_X, 0.85),
    );
    for (const x of [0.3, 0.42]) s.rod([x, 0, 0.1], [0.36, 0.19, 0.08], 0.005, POLISHED_BRASS);
    s.at([0.5, 0.012, 0.3], FACE_UP, () => {
      s.hoop([0, 0, 0], 0.06, 0.008, POLISHED_BRASS);
      s.rod([-0.06, 0, 0], [-0.19, -0.04, 0], 0.011, BAKELITE);
    });
    s.at([-0.05, 0, 0.25], { yaw: 0.5 }, () =>
      s.box([0, 0, 0], [0.45, 0.008, 0.045], paint.wood(0xe0b060)),
    );
    for (const z of [-0.3, 0.42])
      s.lathe(
        [0.63, 0, z],
        [0.04, 0, 0.04, 0.03, 0.01, 0.04, 0.016, 0.07, 0, 0.075],
        POLISHED_BRASS,
      );
    bookPile(s, [-0.58, 0, 0.2], 4);
  });
}

/** A mechanical tide predictor: one wire over a pulley for each harmonic, driven by a gear train. */
export function addTidePredictor(s: Stage): void {
  const getPulley = (i: number): Vec3 => [
    i * 0.115 - 0.4,
    (i % 2 ? 0.52 : 0.84) + Math.sin(i * 2.3) * 0.04,
    0.05,
  ];
  s.box([0, 0, 0], [1.1, 0.06, 0.34], BAKELITE);
  s.box([0, 0.06, -0.08], [1, 0.94, 0.02], paint.gloss(0x28405c));
  for (const x of [-0.51, 0.51])
    s.lathe([x, 0.06, 0], [0.04, 0, 0.02, 0.06, 0.018, 0.92, 0.035, 0.97, 0, 1.04], POLISHED_BRASS);
  for (const y of [0.39, 1]) s.rod([-0.51, y, 0], [0.51, y, 0], 0.013, POLISHED_BRASS);
  times(8, (i) => {
    const pulley = getPulley(i);
    addHandwheel(s, pulley, 0.066, POLISHED_BRASS);
    s.rod([pulley[0], 0.2, 0], add(pulley, [0, 0, -0.05]), 0.005, POLISHED_BRASS);
    if (i)
      s.rod(
        add(getPulley(i - 1), [0.06, 0, 0]),
        add(pulley, [-0.06, 0, 0]),
        0.003,
        paint.plain(0xffffff),
      );
  });
  times(4, (i) =>
    addGear(
      s,
      [i * 0.185 - 0.36, 0.22, 0.07],
      i % 2 ? 0.065 : 0.1,
      i % 2 ? 12 : 18,
      POLISHED_BRASS,
    ),
  );
  addDial(s, [0.38, 0.22, 0.05], 0.085, GAUGE_FACE);
}
