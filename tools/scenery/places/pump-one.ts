import { label } from '../kit/atlas';
import { lerp, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { addTowel } from '../props/indoor/fabric';
import { addDial, addFramedArt, POLISHED_BRASS } from '../props/indoor/furniture';
import {
  addAnnulus,
  addBoltCircle,
  addHandwheel,
  addPipe,
  BARE_STEEL,
  DARK_IRON,
  GAUGE_FACE,
  repeatRadially,
} from '../props/indoor/machinery';
import { AXIS_Z } from '../props/indoor/shell';
import { addOilCan } from '../props/indoor/workshop';
import { BAKELITE } from '../props/instruments';

const CASING = paint.steel(0x48a890);
const SALVAGED_PIPE = paint.steel(0xd07848);
const IMPELLER_CENTRE: Vec3 = [0, 1.05, 0];
const FLYWHEEL_CENTRE: Vec3 = [0.72, 1.12, -0.45];
const MOTOR_CENTRE: Vec3 = [1.35, 0.5, 0.1];

/** The spiral casing, whose bore widens towards the outlet on its left. */
function addVolute(s: Stage): void {
  s.surface(64, 20, CASING, (u, v) => {
    const angle = Math.PI + (1 - u) * TAU;
    const bore = lerp(0.12, 0.21, u);
    const radius = lerp(0.42, 0.6, u) + Math.cos(v * TAU) * bore;
    return [Math.cos(angle) * radius, Math.sin(angle) * radius, Math.sin(v * TAU) * bore * 1.1];
  });
  addAnnulus(s, [0, 0, 0], [0, 0.44], 0.42, CASING);
  addAnnulus(s, [0, 0, 0.22], [0.34, 0.43], 0.05, paint.steel(0xe8dcb8));
  addBoltCircle(s, [0, 0, 0.245], 0.385, 16, 0.022);
  repeatRadially(s, [0, 0, 0.23], 8, () =>
    s.box([0, 0.1, 0], [0.03, 0.24, 0.16], CASING, { taper: 0.5 }),
  );
  addAnnulus(s, [0, 0, 0.28], [0, 0.14], 0.14, CASING);
  addAnnulus(s, [0, 0, 0.36], [0, 0.085], 0.08, POLISHED_BRASS);
  addFramedArt(s, [0.05, 0.5, 0.17], 0.4, label('一号機', '#40281c', '#f4d484'), POLISHED_BRASS);
}

function addDrive(s: Stage): void {
  const flywheel = paint.steel(0xd85038);
  addAnnulus(s, FLYWHEEL_CENTRE, [0.68, 0.8], 0.14, flywheel);
  addAnnulus(s, FLYWHEEL_CENTRE, [0.8, 0.82], 0.12, BARE_STEEL);
  repeatRadially(s, FLYWHEEL_CENTRE, 6, () =>
    s.tube(
      times(9, (_, t) => [Math.sin(t * TAU) * 0.05, t * 0.7, 0]),
      0.035,
      flywheel,
    ),
  );
  s.rod([1.52, 1.3, -0.45], [1.5, 0.5, -0.45], 0.025, BAKELITE);
  s.at(MOTOR_CENTRE, { yaw: -0.1 }, () => {
    const enamel = paint.steel(0x5890c8);
    s.at([0, 0, 0], AXIS_Z, () =>
      s.lathe(
        [0, 0, 0],
        [0.24, -0.5, 0.24, 0.3, 0.27, 0.3, 0.26, 0.42, 0.19, 0.46, 0, 0.46],
        enamel,
        28,
      ),
    );
    repeatRadially(s, [0, 0, -0.08], 22, () => s.box([0, 0.23, 0], [0.014, 0.045, 0.7], enamel));
    for (const radius of [0.05, 0.1, 0.15]) s.hoop([0, 0, 0.46], radius, 0.013, BAKELITE);
    s.box([0, 0.25, 0.1], [0.2, 0.13, 0.22], paint.steel(0xf0c040));
  });
}

/** A centrifugal pump rebuilt from salvage, with its flywheel, motor and pipework. */
export function addPumpOne(s: Stage): void {
  s.box([0.4, 0, 0], [2.6, 0.2, 1.2], paint.concrete(0xd0c8b8), { chamfer: 0.05 });
  s.box([0, 0.2, 0], [1.15, 0.07, 0.7], DARK_IRON);
  s.box([0, 0.27, 0], [0.95, 0.3, 0.56], CASING, { taper: 0.7 });
  s.at(IMPELLER_CENTRE, {}, () => addVolute(s));
  addDrive(s);
  addPipe(
    s,
    [
      [-0.6, 1.04, 0],
      [-0.6, 1.75, 0],
    ],
    0.2,
    CASING,
  );
  addPipe(
    s,
    [
      [-0.6, 1.7, 0],
      [-0.6, 2.65, 0],
      [-3.2, 2.65, 0],
    ],
    0.16,
    SALVAGED_PIPE,
  );
  s.blob([-0.6, 1.8, 0], [0.25, 0.22, 0.27], CASING, 0.7);
  addHandwheel(s, [-0.6, 1.8, 0.45], 0.22);
  [0.14, 0.1].forEach((radius, i) => {
    const dial: Vec3 = [i * 0.33 - 0.02, 2.02 - i * 0.12, 0.05];
    s.rod([dial[0], 1.5, 0.05], dial, 0.014, POLISHED_BRASS);
    addDial(s, dial, radius, GAUGE_FACE);
  });
  addTowel(s, [-1.3, 2.66, 0.17], 0.26, '#fcf4e0', '#3c84c8');
  addOilCan(s, [0.72, 0.2, 0.45]);
}
