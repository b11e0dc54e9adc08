import { bank } from '../kit/clouds';
import { NIGHT, NOON, SUNSET } from '../kit/lighting';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import type { Cloud, Lighting, Picture } from '../kit/types';
import { MOONLESS, STARLIGHT, STORM } from '../kit/weather';
import { buildBuoy, buildFishingBoat } from '../props/boats';
import { boat } from '../props/seaside';
import { buildFoamPlume } from '../props/spray';
import { buildGulls, buildSeaWall, onWall, SEA_WALL_NOON, SEA_WALL_SUNSET } from './sea-wall';

/** Just under the walk, and 16 m above the streets. */
const HIGH_TIDE = -0.7;

/** Boats that float level with the walk show how far the sea stands above the roofs. */
function buildMoorings(s: Stage): void {
  const rope = paint.plain(0xe0cca0);
  s.at([-8.6, HIGH_TIDE, -28], { yaw: -2.05 }, () => buildFishingBoat(s, 0x2f6fc0, '汐見丸'));
  s.at([-6.3, HIGH_TIDE + 0.05, -12], { yaw: 1.95 }, () => boat(s, 0xe0573a));
  s.wire([-5.6, 0, -10.2], onWall(8, -2.6, 0.95), 0.3, 0.014, rope);
  s.wire([-10.9, 1.1, -23.4], onWall(19, -2.7, 0.9), 0.7, 0.018, rope);
  s.at([-24, HIGH_TIDE, -44], { roll: 0.06 }, () => buildBuoy(s, 0xf05038));
}

function buildBreakers(s: Stage): void {
  s.at([-15, HIGH_TIDE, -28], { roll: -0.45 }, () => buildBuoy(s, 0xf05038));
  buildFoamPlume(s, onWall(10.5, -4.6, -1), 3.6);
  buildFoamPlume(s, onWall(22, -5.4, -1), 10);
}

function createWallWalk(
  lighting: Lighting,
  clouds: Cloud[],
  ...parts: ((s: Stage) => void)[]
): Picture {
  return {
    ...SEA_WALL_NOON,
    lighting,
    clouds,
    mirrors: { ...SEA_WALL_NOON.mirrors, water: HIGH_TIDE },
    build(s) {
      buildSeaWall(s, HIGH_TIDE);
      s.parts(...parts);
    },
  };
}

const LOW_CLOUDS = [bank(2, -1.2, -0.3, 0.005, 0.07, 0.4), bank(6, 0.1, 1.2, 0.01, 0.16, 0.3)];

export const WALL_WALK = {
  noon: createWallWalk(NOON, SEA_WALL_NOON.clouds, buildGulls, buildMoorings),
  sunset: createWallWalk(SUNSET, SEA_WALL_SUNSET.clouds, buildGulls, buildMoorings),
  night: createWallWalk(
    MOONLESS,
    [...LOW_CLOUDS, bank(9, -1.4, -0.35, 0.05, 0.3, 0.15)],
    buildMoorings,
  ),
  moon: createWallWalk(NIGHT, SEA_WALL_SUNSET.clouds, buildMoorings),
  starlight: createWallWalk(STARLIGHT, LOW_CLOUDS, buildMoorings),
  storm: createWallWalk(STORM, [], buildBreakers),
};
