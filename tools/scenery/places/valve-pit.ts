import { label, rect, text, type Artwork } from '../kit/atlas';
import { add, along, polar, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Lighting, Picture } from '../kit/types';
import { addBucket, addSpoon } from '../props/indoor/containers';
import { addDial, addFramedArt, POLISHED_BRASS } from '../props/indoor/furniture';
import { addCageLamp, addGlow, addRay } from '../props/indoor/light';
import {
  addAnnulus,
  addBoltCircle,
  addChain,
  addGear,
  addHandwheel,
  addPipe,
  BARE_STEEL,
  DARK_IRON,
  GAUGE_FACE,
  repeatRadially,
} from '../props/indoor/machinery';
import { addStarfish } from '../props/indoor/sea-life';
import {
  addMasonry,
  addPatches,
  addWall,
  AXIS_Z,
  FACE_LEFT,
  FACE_RIGHT,
  varyPaint,
} from '../props/indoor/shell';
import { addCoil, addToolbox } from '../props/indoor/workshop';
import { BAKELITE } from '../props/instruments';
import { createUnderwaterLighting, ROOM_NIGHT } from './room-lighting';

const HALF_WIDTH = 1.75;
const CEILING_Y = 3.3;
const TIDE_LINE_Y = 2.86;
const DOOR_CENTRE: Vec3 = [0.35, 1.3, 0];
const HATCH_CENTRE: Vec3 = [-0.78, CEILING_Y, 0.55];
const RUSTED_BLUE = paint.rusty(0x5898a8);

const DEPTH_STAFF: Artwork = {
  size: [50, 1000],
  draw(pen) {
    rect(pen, '#f8f0d8', 0, 0, 50, 1000);
    times(60, (i) => rect(pen, i < 10 ? '#d83828' : '#283048', 0, i * 16.67, i % 5 ? 12 : 20, 8));
    times(6, (i) => text(pen, '#d83828', `${30 - i * 5}`, 34, 16 + i * 166.7, 25));
  },
};

function addStainedWall(s: Stage, halfWidth: number): void {
  addWall(s, [-halfWidth, -0.2, halfWidth, CEILING_Y], [], paint.plain(0x485860));
  addMasonry(s, [-halfWidth, 0, halfWidth, CEILING_Y + 0.08], [0.55, 0.26], 0.014, (_, y) => {
    const wetColour = y < s.random.range(0.4, 1) ? 0x689478 : 0x9cb0a8;
    return varyPaint(s, paint.concrete(y > TIDE_LINE_Y ? 0xf4e8d0 : wetColour), 0.1);
  });
  s.at([0, 0, 0.006], {}, () =>
    addPatches(
      s,
      [-halfWidth, TIDE_LINE_Y - 0.07, halfWidth, TIDE_LINE_Y - 0.02],
      300,
      0.045,
      paint.plain(0x586848),
    ),
  );
  s.tube(
    times(80, (_, t) => [(t * 2 - 1) * halfWidth, TIDE_LINE_Y + s.random.spread(0.006), 0.004]),
    0.011,
    paint.plain(0xffffff, 1.2),
  );
  times(22, () => {
    const colony: Vec3 = [s.random.spread(halfWidth), s.random.next() ** 2 * 1.1, 0];
    times(12, () =>
      s.at(
        add(colony, [s.random.spread(0.13), s.random.spread(0.08), 0]),
        { ...AXIS_Z, scale: s.random.range(0.01, 0.026) },
        () => s.lathe([0, 0, 0], [1, 0, 0.5, 1.1, 0.3, 0.4], paint.plain(0xf0e8d8), 6),
      ),
    );
  });
}

function addShell(s: Stage): void {
  addStainedWall(s, HALF_WIDTH);
  s.at([-HALF_WIDTH, 0, 1.4], FACE_RIGHT, () => addStainedWall(s, 1.5));
  s.at([HALF_WIDTH, 0, 1.4], FACE_LEFT, () => addStainedWall(s, 1.5));
  s.lathe(HATCH_CENTRE, [6, 0, 0.42, 0, 0.42, 0.12], paint.plain(0xc0c0b8), 40);
  s.lathe(HATCH_CENTRE, [0.52, 0, 0.52, -0.04, 0.41, -0.04, 0.41, 0.1], paint.steel(0xf0c040), 40);
  for (const z of [1.2, 1.9])
    s.box([0, CEILING_Y - 0.12, z], [3.5, 0.12, 0.14], paint.rusty(0xa86850));
  const rungs = paint.rusty(0xf8c848);
  for (const x of [-1, -0.6]) s.rod([x, -0.1, 0.24], [x, CEILING_Y + 0.1, 0.24], 0.022, rungs);
  times(12, (i) => s.rod([-1, 0.2 + i * 0.28, 0.24], [-0.6, 0.2 + i * 0.28, 0.24], 0.016, rungs));
  s.sign([-1.25, 1.55, 0.012], 0.15, DEPTH_STAFF);
}

function addSeaDoor(s: Stage): void {
  s.at(DOOR_CENTRE, {}, () => {
    addAnnulus(s, [0, 0, 0], [0.68, 0.84], 0.16, paint.rusty(0x607080));
    addBoltCircle(s, [0, 0, 0.08], 0.775, 24, 0.024);
    s.at([0, 0, 0], AXIS_Z, () =>
      s.lathe(
        [0, 0, 0],
        [0.67, 0, 0.67, 0.12, 0.58, 0.14, 0.56, 0.17, 0, 0.2],
        paint.rusty(0xe07848),
        48,
      ),
    );
    s.at([0, 0, 0], { roll: Math.PI / 6 }, () =>
      repeatRadially(s, [0, 0, 0.21], 6, () => {
        s.box([0, 0.1, 0], [0.045, 0.66, 0.025], BARE_STEEL);
        s.box([0, 0.55, -0.02], [0.12, 0.08, 0.1], DARK_IRON);
      }),
    );
    addHandwheel(s, [0, 0, 0.36], 0.23, paint.gloss(0xf0e4c8));
    s.hoop([0, 0.42, 0.2], 0.105, 0.024, POLISHED_BRASS);
    s.blob([0, 0.42, 0.19], [0.1, 0.1, 0.02], paint.glow(0x38b8d0));
    addGlow(s, [0, 0.42, 0.3], 0.35, 0x40c8f0, 0.5);
    for (const y of [-0.38, 0.24]) s.cylinder([0.76, y, 0.15], 0.055, 0.2, DARK_IRON);
  });
  addFramedArt(
    s,
    [0.35, 2.3, 0.01],
    0.72,
    label('海側扉 開放厳禁', '#fff8e8', '#c83830'),
    DARK_IRON,
  );
}

function addPipework(s: Stage): void {
  addPipe(
    s,
    [
      [1.45, -0.2, 0.35],
      [1.45, 2.5, 0.35],
      [1.45, 2.5, 3],
    ],
    0.13,
    RUSTED_BLUE,
  );
  addPipe(
    s,
    [
      [1.55, -0.2, 1.1],
      [1.55, 1.75, 1.1],
      [1.55, 1.75, 3],
    ],
    0.07,
    paint.rusty(0xd86848),
  );
  addPipe(
    s,
    [
      [-1.55, -0.2, 0.6],
      [-1.55, 2.1, 0.6],
      [-1.55, 2.1, 3],
    ],
    0.1,
    paint.rusty(0x68a080),
  );
  addPipe(
    s,
    [
      [-0.35, 3.3, 0.1],
      [-0.35, 2.56, 0.1],
      [1.75, 2.56, 0.1],
    ],
    0.035,
    paint.brass(0xc88058),
  );
  addHandwheel(s, [1.42, 1.25, 0.62], 0.19);
  s.at([-1.38, 1.35, 0.72], { yaw: 0.9 }, () => addHandwheel(s, [0, 0, 0], 0.2));
  addDial(s, [1.4, 1.95, 0.5], 0.1, GAUGE_FACE);
  addDial(s, [-0.28, 2.56, 0.14], 0.085, GAUGE_FACE);
  addGear(s, [0.55, 3.5, 0.6], 0.5, 26, paint.rusty(0xc87858));
  addChain(s, [1.1, 1.95, 0.6], [1.1, 3.3, 0.6], 0.07);
  s.hoop([1.1, 1.86, 0.6], 0.065, 0.017, DARK_IRON, [1.4, 6.2]);
}

function addLedge(s: Stage): void {
  s.box([0, -0.2, 0.3], [3.5, 0.42, 0.6], paint.concrete(0x98a898));
  s.box([-0.75, -0.2, 0.75], [1, 0.3, 0.35], paint.concrete(0x88a090));
  addBucket(s, [1, 0.22, 0.42], 0.12, BARE_STEEL);
  addToolbox(s, [-0.25, 0.22, 0.42], 0.15);
  addCoil(s, [-1.25, 0.22, 0.4], 0.15, 0.014, 0xe0c088);
  times(5, (i) => addSpoon(s, [0.3 + i * 0.08, 0.22, 0.45 + (i % 2) * 0.07]));
  addStarfish(s, [0.65, 0.11, 0.61], 0.08, 0xfc8050);
  addStarfish(s, [-0.4, 0.72, 0.02], 0.07, 0xf86868);
}

/** Water that is forced past the door's seal and arcs into the pit. */
function addLeaks(s: Stage, waterY: number): void {
  for (const angle of [-0.3, 0.2, 0.55, 1.05, 2.45, 3.4]) {
    const outward: Vec3 = [Math.cos(angle), Math.sin(angle), 0];
    const source = along(add(DOOR_CENTRE, [0, 0, 0.12]), outward, 0.68);
    times(26, (strand) => {
      const velocity = along(along([0, 0, 1.3], outward, 0.9), s.random.direction(), 0.38);
      const duration =
        (velocity[1] + Math.sqrt(velocity[1] ** 2 + 19.6 * (source[1] - waterY))) / 9.8;
      const getPoint = (t: number) =>
        add(along(source, velocity, t * duration), [0, -4.9 * (t * duration) ** 2, 0]);
      const reach = s.random.range(0.5, 1);
      s.tube(
        times(14, (_, t) => getPoint(t * reach)),
        s.random.range(0.002, 0.007),
        paint.glass(0x88c8f0, 0.4),
      );
      times(9, () =>
        addGlow(
          s,
          along(getPoint(s.random.range(0.3, 1)), s.random.direction(), 0.07),
          s.random.range(0.005, 0.016),
          0xd8f0ff,
          1,
        ),
      );
      addGlow(
        s,
        along(getPoint(1), s.random.direction(), 0.08),
        strand % 4 ? 0.07 : 0.3,
        0x98d0f8,
        strand % 4 ? 0.16 : 0.045,
      );
    });
  }
}

function addRipples(s: Stage, waterY: number, count: number): void {
  times(count, () => {
    const centre: Vec3 = [s.random.spread(1.4), waterY + 0.004, s.random.range(0.7, 1.8)];
    times(3, (ring) => {
      const start = s.random.range(0, TAU);
      s.tube(
        times(24, (_, t) => add(centre, polar(start + t * 4.5, 0.05 + ring * 0.08))),
        0.0025,
        paint.glass(0xb0e0ff, 0.7 - ring * 0.18),
      );
    });
  });
}

function addLights(s: Stage, isStorm: boolean): void {
  const hatchColour = isStorm ? 0xff5030 : 0xa8dcff;
  s.cylinder(add(HATCH_CENTRE, [0, 0.12, 0]), 0.6, 0.01, paint.glow(hatchColour, 1.15));
  s.lamp(add(HATCH_CENTRE, [0, -0.45, 0.2]), hatchColour, isStorm ? 2.4 : 1.4, 2.8, 0.3);
  times(12, () =>
    addRay(s, add(HATCH_CENTRE, polar(s.random.range(0, TAU), 0.3)), {
      key: [-0.12, 1, -0.1],
      reach: 3.2,
      width: s.random.range(0.05, 0.3),
      hex: hatchColour,
      gain: 0.09,
    }),
  );
  s.wire([0.3, 2.82, 1.2], [0.3, 3.2, 1.2], 0, 0.007, BAKELITE);
  s.wire([0.3, 3.18, 1.2], add(HATCH_CENTRE, [0.3, 0.05, 0.3]), 0.2, 0.007, BAKELITE);
  addCageLamp(s, [0.3, 2.72, 1.2], 0xffc070, isStorm ? 0 : 1.4);
  if (isStorm) s.lamp([0.5, 1.3, 1.1], 0x90c8f8, 1.8, 2.8);
  else s.downlight([0.3, 2.48, 1.2], 0xffc480, 2.3, 5.4);
}

function createPicture(isStorm: boolean, lighting: Lighting): Picture {
  const waterY = isStorm ? 0.66 : 0;
  return {
    camera: { eye: [0, 1.5, 0], focal: 1.35, horizon: 0.02 },
    lighting,
    clouds: [],
    mirrors: { water: waterY },
    // A pool well behind the camera throws faint caustics on the walls.
    pool: { centre: [0, -1, 8], radius: 1 },
    shadowReach: [5, 30],
    build(s) {
      s.at([0.05, 0, -3.7], { yaw: -0.06 }, () => {
        s.parts(addShell, addSeaDoor, addPipework, addLedge);
        addLights(s, isStorm);
        addRipples(s, waterY, isStorm ? 26 : 5);
        if (isStorm) addLeaks(s, waterY);
      });
    },
  };
}

const PIT_AIR: Lighting = {
  ...createUnderwaterLighting([0x285870, 0x204860, 0x143048, 0x0c2038, 0x081428], 200),
  key: [0, 1, 0.05],
  shade: 0x243c64,
  bounce: 0x244860,
  grade: { ...ROOM_NIGHT.grade, wash: 0x0c0804, vignette: 0.75 },
};

export const VALVE_PIT_LAMP = createPicture(false, PIT_AIR);
export const VALVE_PIT_STORM = createPicture(true, {
  ...PIT_AIR,
  shade: 0x182850,
  bounce: 0x1c2c50,
  water: { near: 0x0c3050, far: 0x206888, glitter: 0, swell: 0.45, mirror: 0.75, foam: 0.35 },
});
