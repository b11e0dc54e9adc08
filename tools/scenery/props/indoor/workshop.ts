import { circle, line, rect, text, type Artwork } from '../../kit/atlas';
import { add, polar, TAU, times, type Vec3 } from '../../kit/math';
import { paint } from '../../kit/paint';
import type { Stage } from '../../kit/stage';
import { BAKELITE, PILOT_LIGHTS } from '../instruments';
import { addDial, POLISHED_BRASS } from './furniture';
import { BARE_STEEL, DARK_IRON, GAUGE_FACE, VALVE_RED } from './machinery';
import { addPanel } from './shell';

const GRIP_COLOURS = [0xe04c38, 0xf4c040, 0x3884c8, 0x48a070];

export function createBlueprint(title: string): Artwork {
  return {
    size: [420, 300],
    draw(pen) {
      const ink = '#e0f0ff';
      rect(pen, '#2c62a8', 0, 0, 420, 300);
      line(pen, ink, 3, [
        [10, 10],
        [410, 10],
        [410, 290],
        [10, 290],
        [10, 10],
      ]);
      for (const radius of [18, 70, 88]) circle(pen, ink, 130, 150, radius, 3);
      for (const radius of [10, 34]) circle(pen, ink, 240, 205, radius, 3);
      line(pen, ink, 1.5, [
        [25, 150],
        [235, 150],
        [130, 150],
        [130, 45],
        [130, 262],
        [280, 262],
      ]);
      times(8, (i) => rect(pen, ink, 300, 90 + i * 22, 55 + ((i * 37) % 40), 4));
      text(pen, ink, title, 310, 44, 34);
      circle(pen, '#ff8868', 205, 100, 26, 5);
    },
  };
}

/** A combination spanner that hangs from `top`. */
export function addSpanner(s: Stage, top: Vec3, size: number): void {
  s.at(top, { scale: size }, () => {
    s.hoop([0, -0.07, 0], 0.06, 0.028, BARE_STEEL);
    s.box([0, -0.82, 0], [0.085, 0.7, 0.03], BARE_STEEL);
    s.hoop([0, -0.9, 0], 0.085, 0.04, BARE_STEEL, [-0.7, 3.6]);
  });
}

/** A tool board, 1.5 m by 0.95 m, with its bottom left corner at the origin. */
export function addToolBoard(s: Stage): void {
  addPanel(s, [-0.03, -0.03, 1.53, 0.98], 0.02, 0.02, paint.wood(0x8c5c3c));
  addPanel(s, [0, 0, 1.5, 0.95], 0.025, 0.02, paint.pegboard(0x3f6470));
  times(9, (i) => addSpanner(s, [1.41 - i * 0.095, 0.9, 0.05], 0.42 - i * 0.028));
  times(7, (i) => {
    const x = 0.72 + i * 0.07;
    s.rod([x, 0.3, 0.05], [x, 0.14 - (i % 3) * 0.03, 0.05], 0.005, BARE_STEEL);
    s.blob([x, 0.35, 0.05], [0.018, 0.06, 0.018], paint.gloss(GRIP_COLOURS[i % 4]), 0.6, 5);
  });
  times(3, (i) => {
    const x = 0.11 + i * 0.18;
    s.rod([x, 0.85, 0.05], [x, 0.48 + i * 0.04, 0.05], 0.014, paint.wood(0xe0b070));
    s.box([x, 0.82, 0.05], [0.14 - i * 0.02, 0.055, 0.05], BARE_STEEL, { chamfer: 0.012 });
    for (const side of [-1, 1]) {
      s.tube(
        [
          [x, 0.3, 0.05],
          [x + side * 0.035, 0.2, 0.05],
          [x + side * 0.03, 0.08, 0.05],
        ],
        0.01,
        paint.gloss(GRIP_COLOURS[i]),
      );
      s.rod([x + side * 0.012, 0.29, 0.05], [x + side * 0.005, 0.39, 0.05], 0.01, BARE_STEEL);
    }
  });
  times(3, (i) =>
    s.hoop([1.3 + (i % 2) * 0.1, 0.1 + i * 0.11, 0.05], 0.042, 0.017, paint.plain(GRIP_COLOURS[i])),
  );
}

export function addToolbox(s: Stage, foot: Vec3, yaw: number): void {
  s.at(foot, { yaw }, () => {
    s.box([0, 0, 0], [0.48, 0.15, 0.22], VALVE_RED);
    s.box([0, 0.155, 0], [0.49, 0.06, 0.23], VALVE_RED, { taper: 0.85 });
    s.hoop([0, 0.2, 0], 0.07, 0.009, BARE_STEEL, [0, Math.PI]);
    for (const x of [-0.15, 0.15]) s.box([x, 0.11, 0.115], [0.035, 0.07, 0.01], BARE_STEEL);
  });
}

export function addOilCan(s: Stage, foot: Vec3): void {
  s.lathe(foot, [0.06, 0, 0.06, 0.08, 0.02, 0.13, 0, 0.14], POLISHED_BRASS);
  s.tube(
    [add(foot, [0, 0.12, 0]), add(foot, [0.03, 0.22, 0]), add(foot, [0.12, 0.29, 0])],
    0.006,
    POLISHED_BRASS,
  );
  s.hoop(add(foot, [-0.065, 0.07, 0]), 0.035, 0.006, POLISHED_BRASS);
}

export function addOilDrum(s: Stage, foot: Vec3, hex: number): void {
  s.cylinder(foot, 0.29, 0.87, paint.steel(hex), 28);
  s.lathe(foot, [0.292, 0.32, 0.292, 0.57], paint.steel(0xf0e8d4), 28);
  for (const y of [0, 0.29, 0.57, 0.86])
    s.lathe(add(foot, [0, y, 0]), [0.29, 0, 0.305, 0.015, 0.28, 0.03], paint.steel(hex), 28);
}

/** Rope or hose in a loose coil about the y axis. */
export function addCoil(
  s: Stage,
  foot: Vec3,
  radius: number,
  thickness: number,
  hex: number,
): void {
  const getPoint = (_: number, t: number) =>
    add(foot, polar(t * TAU * 6, radius * (1 + 0.13 * Math.sin(t * 29)), thickness * (1 + t * 6)));
  s.tube(times(150, getPoint), thickness, paint.plain(hex));
}

/** A work glove that hangs by its cuff from `top`. */
export function addGlove(s: Stage, top: Vec3, hex: number): void {
  const leather = paint.plain(hex);
  s.at(top, { roll: s.random.spread(0.15), yaw: s.random.spread(0.5) }, () => {
    s.box([0, -0.02, 0.01], [0.012, 0.05, 0.025], paint.plain(0xd8a868));
    s.box([0, -0.06, 0], [0.08, 0.055, 0.02], paint.plain(0xe07838));
    s.blob([0, -0.11, 0], [0.05, 0.06, 0.015], leather, 0.6, 5);
    times(4, (i) =>
      s.blob(
        [i * 0.025 - 0.037, i % 3 ? -0.195 : -0.183, 0],
        [0.012, 0.045, 0.011],
        leather,
        0.8,
        4,
      ),
    );
    s.at([0.06, -0.13, 0], { roll: 0.6 }, () =>
      s.blob([0, 0, 0], [0.013, 0.04, 0.011], leather, 0.8, 4),
    );
  });
}

/** A wall cabinet with two meters, pilot lights, a lever and conduits that rise by `conduitHeight`. */
export function addSwitchboard(s: Stage, foot: Vec3, conduitHeight: number): void {
  s.at(foot, {}, () => {
    s.box([0, 0, 0.08], [0.56, 0.74, 0.16], paint.steel(0xb4c4bc), { chamfer: 0.015 });
    for (const x of [-0.13, 0.13]) addDial(s, [x, 0.56, 0.14], 0.09, GAUGE_FACE, BAKELITE);
    times(4, (i) => {
      s.blob([i * 0.12 - 0.18, 0.36, 0.165], [0.02, 0.02, 0.015], paint.glow(PILOT_LIGHTS[i], 1.1));
      s.box([i * 0.12 - 0.18, 0.2, 0.17], [0.04, 0.09, 0.03], BAKELITE);
      s.rod(
        [i * 0.07 - 0.1, 0.74, 0.04],
        [i * 0.07 - 0.1, 0.74 + conduitHeight, 0.04],
        0.013,
        DARK_IRON,
      );
    });
    times(9, (i) =>
      s.box(
        [i * 0.055 - 0.22, 0.05, 0.161],
        [0.055, 0.06, 0.002],
        i % 2 ? BAKELITE : paint.plain(0xf8c838),
      ),
    );
    s.rod([0.29, 0.3, 0.1], [0.33, 0.52, 0.24], 0.012, BARE_STEEL);
    s.blob([0.33, 0.52, 0.24], [0.03, 0.03, 0.03], VALVE_RED);
  });
}
