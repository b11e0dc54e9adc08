import { line, rect, text, type Artwork } from '../kit/atlas';
import { add, polar, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { addQuilt } from '../props/indoor/fabric';
import { addFramedArt } from '../props/indoor/furniture';
import { BAKELITE, CHROME, instrument, monitor, note } from '../props/instruments';

const ENAMEL = paint.gloss(0xf8f4e4);
const CRANE_COLOURS = [
  0xf05850, 0xf89848, 0xfcd858, 0x80c860, 0x48b8c0, 0x5080e0, 0xa070d8, 0xf890b8,
];
const PULSE_SAMPLES = [0, 0, -5, 0, 0, 8, -44, 20, 0, 0, -9, -9, 0, 0, 0, 0, 0, 0];

const VITALS: Artwork = {
  size: [400, 260],
  draw(pen) {
    rect(pen, '#0c2c40', 0, 0, 400, 260);
    line(
      pen,
      '#70ffb0',
      6,
      times(54, (i) => [16 + i * 5, 84 + PULSE_SAMPLES[i % PULSE_SAMPLES.length]]),
    );
    line(
      pen,
      '#70d8ff',
      6,
      times(54, (i) => [16 + i * 5, 186 + Math.sin(i * 0.24) * 28]),
    );
    text(pen, '#70ffb0', '52', 340, 72, 76);
    text(pen, '#70d8ff', '98', 340, 186, 64);
  },
};

function addBedEnd(s: Stage, z: number, height: number): void {
  for (const side of [-1, 1]) {
    s.rod([side * 0.48, 0.08, z], [side * 0.48, height - 0.14, z], 0.02, ENAMEL);
    s.hoop([side * 0.34, height - 0.14, z], 0.14, 0.02, ENAMEL, [
      Math.PI / 2,
      ((1 - side) * Math.PI) / 2,
    ]);
    s.blob([side * 0.48, 0.045, z], [0.02, 0.045, 0.045], BAKELITE);
  }
  s.rod([-0.34, height, z], [0.34, height, z], 0.02, ENAMEL);
  s.rod([-0.48, 0.4, z], [0.48, 0.4, z], 0.016, ENAMEL);
  times(6, (_, t) =>
    s.rod([(t - 0.5) * 0.66, 0.4, z], [(t - 0.5) * 0.66, height, z], 0.009, ENAMEL),
  );
}

/** An iron bed with its head at z = -1 and its foot at z = 1. */
export function addClinicBed(s: Stage): void {
  addBedEnd(s, -1.02, 1.08);
  addBedEnd(s, 1.02, 0.9);
  s.box([0, 0.36, 0], [0.94, 0.05, 2.04], ENAMEL);
  s.blob([0, 0.5, 0], [0.45, 0.09, 0.98], paint.plain(0xffffff), 0.3, 12);
  s.at([0, 0.68, -0.76], { pitch: 0.35 }, () =>
    s.blob([0, 0, 0], [0.33, 0.075, 0.2], paint.plain(0xffffff), 0.65, 12),
  );
  addQuilt(s, [0, 0.66, 0.22], [1.04, 1.54], 0.3, paint.plain(0xfcfcff));
  addQuilt(s, [0, 0.695, 0.62], [1.1, 0.52], 0.2, paint.plain(0xf4b890));
  addFramedArt(s, [0.1, 0.7, 1.04], 0.2, note(4, '#ffffff'), paint.wood(0xa87848));
}

function addWheeledPole(s: Stage, height: number): void {
  s.rod([0, 0.1, 0], [0, height, 0], 0.012, CHROME);
  times(5, (i) => {
    s.rod([0, 0.13, 0], polar((i * TAU) / 5, 0.25, 0.06), 0.012, CHROME);
    s.blob(polar((i * TAU) / 5, 0.25, 0.028), [0.026, 0.028, 0.02], BAKELITE);
  });
}

export function addDripStand(s: Stage): void {
  addWheeledPole(s, 1.95);
  s.rod([-0.15, 1.93, 0], [0.15, 1.93, 0], 0.007, CHROME);
  s.rod([0.13, 1.93, 0], [0.13, 1.48, 0], 0.006, CHROME);
  s.blob([0.13, 1.74, 0], [0.07, 0.125, 0.025], paint.cloth(0xd8f4fc, 1.15), 0.5);
  s.box([0.13, 1.7, 0.026], [0.08, 0.07, 0.002], paint.plain(0x4c90d8));
  s.wire([0.13, 1.5, 0], [-0.2, 0.66, 0.4], 0.3, 0.003, paint.plain(0xffffff));
}

export function addVitalsMonitor(s: Stage): void {
  addWheeledPole(s, 1);
  instrument(s, [0, 0.95, 0], [0.4, 0.15, 0.26], 0xe8ece4);
  s.at([0, 1.1, 0], {}, () => monitor(s, 0.38, VITALS));
}

/** Strings of paper cranes that hang from `hook`. */
export function addPaperCranes(s: Stage, hook: Vec3): void {
  times(9, (strand) => {
    const top = add(hook, polar(strand * 0.7, 0.035, -0.12));
    s.rod(hook, top, 0.002, paint.plain(0xe04840));
    times(32, (i, t) =>
      s.at(
        add(top, polar(strand * 0.7, 0.05 * Math.sqrt(t), -t * 0.72)),
        { yaw: s.random.range(0, TAU) },
        () =>
          s.box(
            [0, 0, 0],
            [0.06, 0.03, 0.018],
            paint.plain(CRANE_COLOURS[Math.floor(i / 4)], 1.1),
            { taper: 0.1 },
          ),
      ),
    );
  });
}
