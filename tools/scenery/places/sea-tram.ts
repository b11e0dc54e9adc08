import { circle, rect, type Artwork } from '../kit/atlas';
import { bank } from '../kit/clouds';
import { times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Lighting, Picture } from '../kit/types';
import { adjustLighting, MOONLESS, STARLIGHT } from '../kit/weather';
import { buildBunting } from '../props/festival';
import { buildSpray } from '../props/spray';
import { CABLE, streetLamp } from '../props/street';
import { buildTramSaloon } from './tram-saloon';

const SEA_LEVEL = -0.5;
/** Shin deep in the aisle. */
const FLOODED_LEVEL = 0.24;

const POSTCARD: Artwork = {
  size: [100, 148],
  draw(pen) {
    rect(pen, '#fff8e4', 0, 0, 100, 148);
    rect(pen, '#e06850', 8, 8, 22, 28);
    circle(pen, '#506090', 28, 34, 13, 2);
    times(5, (i) => rect(pen, '#e8a090', 44 + i * 10, 10, 7, 10));
    times(3, (i) => rect(pen, '#586088', 80 - i * 17, 36 + i * 10, 4, 88 - i * 20));
  },
};

const getTrackX = (z: number) => (z + 6) ** 2 * 0.0016;

/** Rails just under the surface, and the line's lamps curving away to the horizon. */
function buildLine(s: Stage, level: number): void {
  for (const x of [-0.55, 0.55])
    s.tube(
      times(50, (i): Vec3 => [x + getTrackX(-7 - i * 3), level + 0.01, -7 - i * 3]),
      0.022,
      paint.lamp(0x90d8f0),
    );
  s.tube(
    times(50, (i): Vec3 => [getTrackX(-1 - i * 3), 5, -1 - i * 3]),
    0.008,
    CABLE,
  );
  times(9, (i) => {
    const z = -17 - i * 13;
    s.at([getTrackX(z) - 2.6, level, z], {}, () => streetLamp(s, 3.6));
  });
}

function buildPostcard(s: Stage, at: Vec3, pitch: number): void {
  s.at(at, { yaw: s.random.spread(1), pitch, roll: s.random.spread(0.8) }, () =>
    s.sign([0, 0, 0], 0.13, POSTCARD, paint.litSign(0xffffff, 1.1)),
  );
}

function buildExcursion(s: Stage): void {
  for (const z of [-3.9, -5])
    s.at([0, 2.75, z], { scale: 0.36 }, () => buildBunting(s, [-3.2, 0, 0], [3.2, 0, 0]));
  for (const yaw of [0, Math.PI])
    times(3, (i) =>
      s.at([yaw ? -2.6 : 2.6, SEA_LEVEL, -3.2 - i * 1.7], { yaw }, () =>
        buildSpray(s, [0, 0, 0], 1.9, 0x406880),
      ),
    );
}

function buildFloatingPostcards(s: Stage): void {
  times(22, () =>
    buildPostcard(
      s,
      [s.random.spread(0.8), FLOODED_LEVEL + 0.01, -s.random.range(2, 5.6)],
      -Math.PI / 2,
    ),
  );
  times(14, (_, t) =>
    buildPostcard(
      s,
      [Math.sin(t * 8) * 0.75, 0.7 + t * 2.2, -3.6 + Math.cos(t * 8) * 0.7],
      s.random.spread(0.8),
    ),
  );
  times(70, () => {
    const radius = s.random.range(0.008, 0.032);
    s.blob(
      [s.random.spread(1.3), s.random.range(0.4, 3), -s.random.range(1.8, 5.5)],
      [radius, radius, radius],
      paint.glass(0x90f0e0),
    );
  });
}

/** Stars that have drifted into the car, and one postcard left on a seat. */
function buildFallenStars(s: Stage): void {
  buildPostcard(s, [-1.1, 0.52, -2.7], -1.3);
  times(150, () => {
    const radius = s.random.range(0.002, 0.007);
    s.blob(
      [s.random.spread(1.4), s.random.next() ** 2 * 2.4, -s.random.range(1.6, 6)],
      [radius, radius, radius],
      paint.glow(0xa8d8ff, 1.4),
      1,
      3,
    );
  });
}

function createSeaTram(lighting: Lighting, level: number, buildDepth: (s: Stage) => void): Picture {
  return {
    camera: { eye: [0.12, 1.4, 0], focal: 1.1, horizon: -0.1 },
    lighting: { ...lighting, foregroundShade: 0.3 },
    clouds: lighting.lamps
      ? [bank(4, -1.4, -0.15, 0.005, 0.2, 0.15), bank(11, 0.2, 1.4, 0.005, 0.16, 0.2)]
      : [],
    mirrors: {
      water: level,
      floor: lighting.wetness ? 0 : undefined,
      dry: level < 0 ? [0, -3, 3.6] : undefined,
    },
    shadowReach: [6, 60],
    build: (s) => s.parts(buildTramSaloon, () => buildLine(s, level), buildDepth),
  };
}

const SHALLOWS = adjustLighting(MOONLESS, {
  sky: {
    gradient: [0x68a8d0, 0x3468b0, 0x1c3c88, 0x122464, 0x0a1444],
    orb: { at: [0.05, 0], radius: 0, glow: 0x305060, reach: 0.3 },
    cloudTones: [0x284088, 0x4060a8, 0x80a0d8, 0xd0e0f8],
    galaxy: [-0.3, 0.3, 0.7],
  },
  water: { near: 0x104c88, far: 0x184088, glitter: 0x78b8d8 },
  wetness: 0.35,
});
const SHELF = adjustLighting(MOONLESS, {
  sky: {
    gradient: [0x68d0c0, 0x2890a0, 0x145c80, 0x0c3460, 0x081c40],
    orb: { at: [0.05, 0], radius: 0, glow: 0x205048, reach: 0.4 },
    cloudTones: [0x145070, 0x207888, 0x50a8a8, 0x98e0d0],
    galaxy: [-0.3, 0.3, 0.3],
  },
  lit: 0x408c98,
  shade: 0x2c5878,
  bounce: 0x207870,
  rim: 0x90f0e0,
  lamps: 0.58,
  water: { near: 0x08686c, far: 0x28b098, swell: 0.14, mirror: 0.6 },
});
const TRENCH = adjustLighting(STARLIGHT, {
  sky: { galaxy: [-0.22, 0.26, 1.05] },
  key: [0.2, 0.8, -0.55],
  shade: 0x283c7c,
  wetness: 1,
  water: { swell: 0.005, mirror: 1.1 },
  grade: { vignette: 0.5 },
});

export const SEA_TRAM: Record<string, Picture> = {
  shallows: createSeaTram(SHALLOWS, SEA_LEVEL, buildExcursion),
  shelf: {
    ...createSeaTram(SHELF, FLOODED_LEVEL, buildFloatingPostcards),
    pool: { centre: [0, -1.5, -3], radius: 1 },
  },
  trench: { ...createSeaTram(TRENCH, SEA_LEVEL, buildFallenStars), puddles: [[0, -3, 0.9, 2.6]] },
};
