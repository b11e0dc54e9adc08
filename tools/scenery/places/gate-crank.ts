import { label } from '../kit/atlas';
import { TAU, times, type Vec2, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { addTowel } from '../props/indoor/fabric';
import { addDial, addFramedArt, POLISHED_BRASS } from '../props/indoor/furniture';
import {
  addAnnulus,
  addBoltCircle,
  addChain,
  addGear,
  addHandwheel,
  BARE_STEEL,
  DARK_IRON,
  GAUGE_FACE,
} from '../props/indoor/machinery';
import { AXIS_Z, FACE_UP } from '../props/indoor/shell';
import { addOilCan } from '../props/indoor/workshop';

const OXIDE = paint.steel(0xe8683c);
const CASTING = paint.steel(0x4c909c);
const HAZARD_YELLOW = paint.steel(0xfcc838);
const HAZARD_BLACK = paint.plain(0x34323c);
const WHEEL_CENTRE: Vec3 = [0.22, 2.12, 0];
const CRANK_CENTRE: Vec3 = [-0.3, 1.02, 0.5];

function addTrestle(s: Stage, [x, y]: Vec3, z: number, spread: number): void {
  s.at([x, 0.2, z], {}, () => {
    const top = y - 0.2;
    for (const side of [-1, 1]) {
      s.extrude(
        [
          [side * spread, 0],
          [side * (spread - 0.17), 0],
          [0, top - 0.2],
          [0, top],
          [side * 0.12, top],
        ],
        -0.04,
        0.04,
        CASTING,
      );
      s.box([side * (spread - 0.08), 0, 0], [0.3, 0.05, 0.2], CASTING);
      times(8, (_, t) =>
        s.blob(
          [side * (spread - 0.12) * (1 - t * 0.82), 0.12 + t * (top - 0.42), 0.04],
          [0.016, 0.016, 0.012],
          BARE_STEEL,
          1,
          3,
        ),
      );
    }
    s.box([0, top * 0.3, 0], [spread * 1.35, 0.1, 0.06], CASTING);
    addAnnulus(s, [0, top, 0], [0.08, 0.17], 0.13, CASTING);
    addAnnulus(s, [0, top, 0], [0, 0.08], 0.18, POLISHED_BRASS);
  });
}

function addCrankAndPawl(s: Stage): void {
  const ratchet = times(48, (i): Vec2 => {
    const [angle, radius] = [(Math.ceil(i / 2) * TAU) / 24, i % 2 ? 0.29 : 0.255];
    return [Math.cos(angle) * radius, Math.sin(angle) * radius];
  });
  s.rod([0, 0, -0.7], [0, 0, 0.16], 0.045, BARE_STEEL);
  s.extrude(ratchet, -0.06, 0.06, paint.steel(0x8494a8));
  addAnnulus(s, [0, 0, 0.06], [0, 0.18], 0.02, DARK_IRON);
  addBoltCircle(s, [0, 0, 0.07], 0.14, 8, 0.016);
  s.extrude(
    [
      [0.56, 0.26],
      [0.58, 0.38],
      [0.3, 0.46],
      [0.06, 0.41],
      [0.01, 0.26],
      [0.14, 0.34],
      [0.32, 0.35],
    ],
    0,
    0.07,
    HAZARD_YELLOW,
  );
  addAnnulus(s, [0.52, 0.32, -0.1], [0, 0.045], 0.42, POLISHED_BRASS);
  s.at([0, 0, 0.14], { roll: 1.05 }, () => {
    s.box([0, -0.16, 0], [0.11, 0.74, 0.045], OXIDE, { taper: 0.65 });
    addAnnulus(s, [0, -0.18, 0], [0, 0.085], 0.07, OXIDE);
    addAnnulus(s, [0, 0, 0.02], [0, 0.065], 0.08, POLISHED_BRASS);
    addAnnulus(s, [0, 0.57, 0], [0, 0.06], 0.07, POLISHED_BRASS);
    s.at([0, 0.57, 0], AXIS_Z, () =>
      s.lathe(
        [0, 0, 0],
        [0.026, 0, 0.042, 0.16, 0.044, 0.36, 0.03, 0.46, 0, 0.47],
        paint.gloss(0xf0d098),
      ),
    );
  });
}

/** The gate's hand gear on its plinth: crank, ratchet, pawl, pinion, wheel and hoist chains. */
export function addGateCrank(s: Stage): void {
  s.box([0.1, 0, 0.15], [2.1, 0.2, 1.1], paint.concrete(0xb8b4a8), { chamfer: 0.04 });
  times(13, (i) => {
    const x = i * 0.15 - 0.92;
    s.extrude(
      [
        [x, 0.03],
        [x + 0.15, 0.03],
        [x + 0.24, 0.18],
        [x + 0.09, 0.18],
      ],
      0.7,
      0.703,
      i % 2 ? HAZARD_BLACK : HAZARD_YELLOW,
    );
  });
  addGear(s, WHEEL_CENTRE, 0.95, 44, OXIDE);
  addGear(s, [CRANK_CENTRE[0], CRANK_CENTRE[1], 0], 0.2, 10, POLISHED_BRASS);
  addGear(s, [1.08, 3.2, 0], 0.36, 17, POLISHED_BRASS);
  s.box([1.08, 3.15, -0.1], [0.12, 1.3, 0.05], CASTING);
  for (const z of [-0.25, 0.2]) addTrestle(s, WHEEL_CENTRE, z, 0.8);
  addTrestle(s, CRANK_CENTRE, 0.42, 0.42);
  s.at(CRANK_CENTRE, {}, () => addCrankAndPawl(s));
  for (const x of [0.98, 1.2]) addChain(s, [x, 0.1, -0.2], [x, 4.4, -0.2], 0.1);
  addFramedArt(
    s,
    [0.42, 0.82, 0.24],
    0.5,
    label('手動巻上機', '#40281c', '#f0cc78'),
    POLISHED_BRASS,
  );
  addDial(s, [0.82, 1.18, 0.28], 0.11, GAUGE_FACE);
  s.rod([0.82, 0.2, 0.29], [0.82, 1.1, 0.29], 0.014, POLISHED_BRASS);
  addOilCan(s, [0.55, 0.2, 0.55]);
  addTowel(s, [-0.3, 0.56, 0.47], 0.17, '#f8f0e0', '#d85840');
}

/** The valve pit's hatch, inside a ring of hazard paint. */
export function addPitHatch(s: Stage, isOpen: boolean): void {
  times(24, (i) =>
    s.lathe([0, 0.006, 0], [0.66, 0, 0.55, 0], i % 2 ? HAZARD_BLACK : HAZARD_YELLOW, 3, [
      (i * TAU) / 24,
      ((i + 1) * TAU) / 24,
    ]),
  );
  s.lathe(
    [0, 0, 0],
    [0.53, 0, 0.53, 0.03, 0.45, 0.03, 0.45, 0.14, 0.4, 0.14, 0.4, 0],
    DARK_IRON,
    40,
  );
  s.at([0, 0.03, 0], FACE_UP, () => addBoltCircle(s, [0, 0, 0], 0.49, 18, 0.018));
  s.cylinder([0, 0, 0], 0.4, 0.07, paint.glow(0x14486c), 32);
  s.at([0, 0.15, -0.46], { pitch: isOpen ? -1.75 : 0 }, () => {
    s.rod([-0.2, 0, 0], [0.2, 0, 0], 0.04, DARK_IRON);
    s.lathe(
      [0, 0, 0.46],
      [0, 0, 0.47, 0, 0.47, 0.03, 0.36, 0.08, 0.18, 0.115, 0, 0.12],
      paint.steel(0x68a0a0),
      40,
    );
    s.at([0, isOpen ? -0.08 : 0.24, 0.46], isOpen ? AXIS_Z : FACE_UP, () =>
      addHandwheel(s, [0, 0, 0], 0.21),
    );
  });
}
