import { label } from '../kit/atlas';
import { add, lerp, times, type Vec3 } from '../kit/math';
import { paint, type Paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { lifeRing } from './seaside';
import { CABLE } from './street';

const WHITE = paint.steel(0xf6f6ee);
const MAST = paint.plain(0xe4e6e0);

interface HullShape {
  length: number;
  beam: number;
  /** Height of the gunwale above the waterline at the stern. */
  freeboard: number;
  /** Extra height at the bow. */
  sheer: number;
}

/** A point on a hull that points along +x. `run` is 0 at the stern, `rise` is 0 at the waterline. */
export function getHullPoint(hull: HullShape, run: number, rise: number, side: number): Vec3 {
  const y = rise * (hull.freeboard + hull.sheer * run * run);
  const fullness = (1 - Math.abs(run) ** (3 + 2.5 * rise)) * (0.9 + run * 0.2);
  return [
    (run - 0.5) * hull.length + y * run ** 3 * 0.6,
    y,
    side * (hull.beam / 2) * fullness * lerp(0.86, 1, rise),
  ];
}

/** Plates a hull in `strakes`, each given as [top of the band as a `rise`, paint]. */
export function buildHull(
  s: Stage,
  hull: HullShape,
  strakes: [number, Paint][],
  deck: Paint,
): void {
  const getPoint = (run: number, rise: number, side: number) => getHullPoint(hull, run, rise, side);
  strakes.forEach(([top, coat], i) => {
    const bottom = i ? strakes[i - 1][0] : -0.2;
    for (const side of [-1, 1])
      s.surface(28, 3, coat, (u, v) => getPoint(u, lerp(bottom, top, v), side));
    s.quad(
      getPoint(0, bottom, -1),
      getPoint(0, bottom, 1),
      getPoint(0, top, 1),
      getPoint(0, top, -1),
      coat,
    );
  });
  s.surface(28, 1, deck, (u, v) => getPoint(u, 0.72, v * 2 - 1));
  for (const side of [-1, 1])
    s.tube(
      times(29, (_, u) => getPoint(u, 1, side)),
      0.06,
      strakes.at(-1)![1],
    );
}

export function buildTyreFender(s: Stage, centre: Vec3): void {
  s.hoop(centre, 0.22, 0.085, paint.plain(0x3a3c4c));
  s.rod(centre, add(centre, [0, 0.6, -0.05]), 0.012, paint.plain(0xd8c498));
}

function buildWheelhouse(s: Stage, trim: Paint, name: string): void {
  s.box([-1.3, 0.6, 0], [2.3, 1.9, 1.5], WHITE, { chamfer: 0.12 });
  s.box([-1.25, 2.5, 0], [2.7, 0.09, 1.75], trim, { chamfer: 0.2 });
  const glass = paint.litWindow(0xffd08c);
  for (const x of [-1.25, -0.62]) s.box([x, 1.8, 0], [0.52, 0.48, 1.53], glass);
  for (const z of [-0.42, 0, 0.42]) s.box([-1.3, 1.8, z], [2.33, 0.48, 0.36], glass);
  const nameplate = label(name, '#20345c', '#0000');
  for (const yaw of [0, Math.PI]) {
    s.at([-1.3, 0, 0], { yaw }, () => {
      s.sign([0.3, 1.42, 0.77], 1.1, nameplate);
      lifeRing(s, [-0.7, 1.4, 0.82]);
    });
  }
  s.cylinder([-0.8, 2.6, 0], 0.06, 0.3, MAST);
  s.blob([-0.8, 2.98, 0], [0.32, 0.11, 0.32], MAST, 0.6);
  s.cylinder([-2.1, 2.5, 0.3], 0.11, 0.7, paint.rusty(0x606878));
}

/** A 9 m squid boat pointing along +x, with its waterline at the local origin. */
export function buildFishingBoat(s: Stage, hex: number, name: string): void {
  const hull = { length: 9, beam: 2.6, freeboard: 0.8, sheer: 0.8 };
  const trim = paint.steel(hex);
  buildHull(
    s,
    hull,
    [
      [0.16, paint.steel(0xc8503c)],
      [0.74, WHITE],
      [0.88, trim],
      [1, WHITE],
    ],
    paint.plain(0x7cb8b0),
  );
  buildWheelhouse(s, trim, name);
  for (const x of [-3.6, 2.6]) {
    s.rod([x, 0.6, 0], [x, 4.7, 0], 0.04, MAST);
    s.rod([x, 4, -0.6], [x, 4, 0.6], 0.02, MAST);
    for (const z of [-1, 1]) s.rod([x, 4.5, 0], [x - 0.5, 1, z], 0.006, CABLE);
  }
  s.rod([2.6, 4.6, 0], getHullPoint(hull, 1, 1, 0), 0.007, CABLE);
  s.rod([-1.6, 2.5, -0.5], [-1.9, 6.2, -0.5], 0.01, MAST);
  const lampLine = s.wire([-3.6, 3.7, 0], [2.6, 3.7, 0], 0.2, 0.014, CABLE);
  times(9, (i) =>
    s.blob(
      add(lampLine[2 + i * 2], [0, -0.17, 0]),
      [0.09, 0.14, 0.09],
      paint.gloss(0xe0f4f4),
      1,
      4,
    ),
  );
  s.poly(
    [
      [-3.65, 1.9, 0],
      [-5, 2.1, 0],
      [-3.65, 4.3, 0],
    ],
    paint.cloth(hex, 1.15),
  );
  times(4, (i) =>
    s.box(
      [0.6 + (i % 2) * 0.75, 0.8 + (i >> 1) * 0.3, 0],
      [0.66, 0.28, 0.9],
      paint.plain(s.random.pick([0x3c8cd8, 0xf4c038, 0xf07848])),
    ),
  );
  for (const side of [-1, 1]) {
    for (const run of [0.15, 0.38, 0.58])
      s.blob(
        getHullPoint(hull, run, 0.55, side * 1.14),
        [0.15, 0.27, 0.15],
        paint.plain(0xff8440),
        0.7,
        5,
      );
  }
}

/** A channel buoy with a cage and a lamp, floating at the local origin. */
export function buildBuoy(s: Stage, hex: number): void {
  const coat = paint.steel(hex);
  s.lathe([0, 0, 0], [0.6, -0.2, 0.7, 0.35, 0.55, 0.5, 0, 0.5], coat);
  for (const x of [-1, 1])
    for (const z of [-1, 1]) s.rod([x * 0.35, 0.5, z * 0.35], [x * 0.12, 2, z * 0.12], 0.035, coat);
  s.box([0, 1.2, 0], [0.5, 0.45, 0.5], coat, { taper: 0.75 });
  s.cylinder([0, 2, 0], 0.26, 0.06, coat);
  s.blob([0, 2.2, 0], [0.12, 0.18, 0.12], paint.lamp(hex, 1.6));
  s.lamp([0, 2.2, 0.3], hex, 1.2, 3, 0.5);
}
