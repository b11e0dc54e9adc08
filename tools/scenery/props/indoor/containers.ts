import { label } from '../../kit/atlas';
import { add, times, type Vec3 } from '../../kit/math';
import { paint, type Paint } from '../../kit/paint';
import type { Stage } from '../../kit/stage';
import { BACKLIT, BAKELITE, CHROME, knob, METER } from '../instruments';

const TIN_COLOURS = [0xd85840, 0x3f80b8, 0xf0c050, 0x58a080, 0xe8e0cc, 0xa8622c, 0x50607c];
const PAPER = paint.plain(0xfaf2dc);
const CRATE_LABELS = ['沖ノ瀬漁協', '鮮魚 丸八', '磯丸水産'].map((words) =>
  label(words, '#fff8ec', '#0000'),
);

export function addBottle(s: Stage, foot: Vec3, height: number, coat: Paint): void {
  s.at(foot, { scale: height }, () => {
    s.lathe([0, 0, 0], [0.17, 0, 0.18, 0.55, 0.14, 0.68, 0.075, 0.8, 0.07, 0.95], coat, 12);
    s.lathe([0, 0, 0], [0.183, 0.18, 0.186, 0.44], PAPER, 12);
    s.cylinder([0, 0.93, 0], 0.085, 0.07, paint.gloss(s.random.pick(TIN_COLOURS)), 10);
  });
}

export function addTin(s: Stage, foot: Vec3, radius: number, height: number, hex: number): void {
  s.cylinder(foot, radius, height, paint.gloss(hex));
  s.lathe(
    foot,
    [radius * 1.02, height * 0.28, radius * 1.02, height * 0.66],
    PAPER,
    8,
    [-0.9, 0.9],
  );
  s.cylinder(add(foot, [0, height * 0.92, 0]), radius * 1.05, height * 0.1, CHROME);
}

/** A row of assorted tins, bottles and cartons that runs along +x from `foot`. */
export function addSupplies(s: Stage, foot: Vec3, run: number, maxHeight: number): void {
  for (let x = 0; x < run - maxHeight * 0.4;) {
    const height = maxHeight * s.random.range(0.5, 1);
    const width = maxHeight * s.random.range(0.4, 0.7);
    const at = add(foot, [x + width / 2, 0, s.random.spread(0.03)]);
    const hex = s.random.pick(TIN_COLOURS);
    const kind = s.random.pick(['bottle', 'tin', 'tin', 'carton']);
    if (kind === 'bottle') addBottle(s, at, maxHeight * 1.15, paint.gloss(hex, 0.8));
    else if (kind === 'tin') addTin(s, at, width / 2, height, hex);
    else {
      s.box(at, [width, height, width], paint.plain(hex));
      s.box(add(at, [0, height * 0.4, 0.002]), [width * 0.7, height * 0.35, width], PAPER);
    }
    x += width + s.random.range(0.005, 0.04);
  }
}

export function addBucket(s: Stage, foot: Vec3, radius: number, coat: Paint): void {
  s.at(foot, { scale: radius }, () => {
    s.lathe(
      [0, 0, 0],
      [0, 0.05, 0.75, 0, 1, 1.6, 1.06, 1.6, 1.06, 1.7, 0.96, 1.7, 0.72, 0.1],
      coat,
      24,
    );
    s.at([0, 1.55, 0], { pitch: 2.1 }, () => s.hoop([0, 0, 0], 1.08, 0.035, CHROME, [0, Math.PI]));
  });
}

export function addKettle(s: Stage, foot: Vec3, radius: number, coat: Paint): void {
  s.at(foot, { scale: radius }, () => {
    s.blob([0, 0.68, 0], [1, 0.72, 1], coat, 0.85, 10);
    s.lathe([0, 1.34, 0], [0.5, 0, 0.45, 0.1, 0.1, 0.16, 0.14, 0.34, 0, 0.36], coat);
    s.tube(
      [
        [0.8, 0.5, 0],
        [1.25, 0.8, 0],
        [1.5, 1.3, 0],
      ],
      0.14,
      coat,
    );
    s.hoop([0, 1.4, 0], 0.78, 0.06, BAKELITE, [-0.3, Math.PI + 0.3]);
  });
}

export function addBowl(s: Stage, foot: Vec3, radius: number, hex: number): void {
  s.lathe(
    foot,
    [0.45, 0, 0.45, 0.1, 0.8, 0.35, 1, 0.8, 0.94, 0.8, 0.7, 0.35, 0, 0.2].map((x) => x * radius),
    paint.gloss(hex),
    20,
  );
}

/** A spoon that lies flat at a random angle. */
export function addSpoon(s: Stage, foot: Vec3): void {
  s.at(add(foot, [0, 0.008, 0]), { yaw: s.random.spread(1.2) }, () => {
    s.blob([0.07, 0, 0], [0.03, 0.007, 0.021], CHROME, 1, 5);
    s.blob([-0.02, 0, 0], [0.075, 0.004, 0.007], CHROME, 0.7, 4);
  });
}

export const FISH_CRATE_HEIGHT = 0.25;

export function addFishCrate(s: Stage, foot: Vec3, hex: number): void {
  const plastic = paint.plain(hex);
  s.at(foot, { yaw: s.random.spread(0.14) }, () => {
    s.box([0, 0, 0], [0.62, 0.19, 0.4], paint.plain(hex, 0.88));
    for (const side of [-1, 1]) {
      for (const y of [0, 0.19]) {
        s.box([0, y, side * 0.205], [0.67, 0.045, 0.035], plastic);
        s.box([side * 0.318, y, 0], [0.035, 0.045, 0.42], plastic);
      }
      for (const x of [0.24, 0.31]) s.box([side * x, 0, 0], [0.018, 0.189, 0.436], plastic);
      s.box([side * 0.311, 0.12, 0], [0.004, 0.04, 0.14], BAKELITE);
    }
    s.sign([0, 0.115, 0.203], 0.4, s.random.pick(CRATE_LABELS));
  });
}

/** A table radio, 0.36 m wide, that faces +z. */
export function addRadio(s: Stage, foot: Vec3, cabinet: Paint): void {
  s.at(foot, {}, () => {
    s.blob([0, 0.11, 0], [0.18, 0.11, 0.07], cabinet, 0.25, 10);
    s.box([-0.07, 0.035, 0.068], [0.17, 0.15, 0.006], paint.plain(0xf0e0b8));
    times(7, (i) => s.box([-0.07, 0.047 + i * 0.02, 0.072], [0.15, 0.006, 0.002], BAKELITE));
    s.sign([0.095, 0.145, 0.073], 0.115, METER, BACKLIT);
    for (const x of [0.065, 0.125]) knob(s, [x, 0.062, 0.07], 0.015);
    s.rod([0.13, 0.21, -0.02], [-0.08, 0.56, -0.02], 0.003, CHROME);
  });
}
