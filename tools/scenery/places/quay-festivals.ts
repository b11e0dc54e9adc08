import { label } from '../kit/atlas';
import { lerp, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import {
  buildBunting,
  buildFloatingLantern,
  buildLanternString,
  buildRacingTub,
  buildStall,
  createCatchFlagArtwork,
} from '../props/festival';
import { buildFirework, type Firework } from '../props/fireworks';
import { banner } from '../props/seaside';
import { CABLE } from '../props/street';

export const HARBOUR_LEVEL = -1.1;
const LAMP_TOPS: Vec3[] = [
  [5.3, 5, -13.4],
  [6.9, 5, -29.3],
  [8.7, 5, -47.2],
];

const FIREWORKS: Firework[] = [
  { centre: [-22, 152, -300], diameter: 175, colours: ['#ff9828', '#ff4070'], droop: 0.14 },
  { centre: [66, 196, -310], diameter: 105, colours: ['#48c8ff', '#ffffff'], droop: 0.06 },
  { centre: [-122, 182, -320], diameter: 112, colours: ['#ff5080', '#ffd890'], droop: 0.08 },
  { centre: [-12, 66, -320], diameter: 66, colours: ['#60f070', '#fff0a0'], droop: 0.08 },
  { centre: [-165, 104, -330], diameter: 105, colours: ['#f09030', '#ff7030'], droop: 0.5 },
  { centre: [135, 160, -330], diameter: 88, colours: ['#b878ff', '#ff88b8'], droop: 0.1 },
];

function buildQuayLanterns(s: Stage): void {
  buildLanternString(s, [7, 5.2, -7], LAMP_TOPS[0]);
  LAMP_TOPS.slice(1).forEach((top, i) => buildLanternString(s, LAMP_TOPS[i], top));
  buildLanternString(s, [-9, 5.4, -32], [-22, 4.6, -30]);
}

export function buildRegatta(s: Stage): void {
  const tubs = [
    [-2.2, -11.8],
    [1.1, -13.2],
    [-1.2, -18],
    [-5.2, -18.5],
    [-3, -25],
    [-10, -21],
  ];
  tubs.forEach(([x, z], i) =>
    s.at([x, HARBOUR_LEVEL, z], { yaw: s.random.spread(0.5), roll: s.random.spread(0.07) }, () =>
      buildRacingTub(s, i + 1),
    ),
  );
  for (const x of [-4, -0.5])
    times(60, (i) =>
      s.blob(
        [x + i * 0.02 + Math.sin(i * 0.3) * 0.1, HARBOUR_LEVEL, -9 - i * 0.7],
        [0.09, 0.08, 0.13],
        paint.glow(i % 4 < 2 ? 0xf86848 : 0xf8f8f0),
        1,
        4,
      ),
    );
  buildBunting(s, [-10, 8.6, -10], [9, 9.6, -11.5]);
  buildBunting(s, [-13, 9.4, -13], LAMP_TOPS[0]);
  buildBunting(s, [-7.8, 8, -32], LAMP_TOPS[1]);
  s.wire([-14, 8.5, -12], [9, 8.5, -12], 0.5, 0.012, CABLE);
  s.sign(
    [0, 7.55, -12],
    6,
    label('沖ノ瀬たらい舟競漕', '#d03828', '#fffaf0'),
    paint.litSign(0xffffff),
  );
  ['#f8c030', '#38a8e0', '#f070a0', '#48b878'].forEach((ground, i) =>
    s.at([4.3 + i * 0.45, 0, -10.5 - i * 4.6], { roll: 0.08, yaw: 0.2 }, () => {
      s.rod([0, 0, 0], [0, 4.3, 0], 0.022, paint.wood(0xd0b478));
      s.sign([-0.72, 3.75, 0], 1.4, createCatchFlagArtwork(ground));
    }),
  );
  s.at([6.9, 0, -10.6], { yaw: -0.6 }, () => buildStall(s, '大会本部', 0x2c6cb8));
  s.at([-3.2, 0, -7], {}, () => banner(s, '海の日', '#fff', '#2f7fd0'));
}

export function buildFireworks(s: Stage): void {
  for (const firework of FIREWORKS) buildFirework(s, firework);
  buildQuayLanterns(s);
  s.at([6.5, 0, -10.4], { yaw: -0.7 }, () => buildStall(s, 'たこ焼き', 0xd84030));
  s.at([7.2, 0, -19], { yaw: -0.8 }, () => buildStall(s, 'りんご飴', 0xe06098));
  s.at([-13.5, 0.4, -30.8], {}, () => buildStall(s, 'やきそば', 0xe08828));
}

export function buildLanternNight(s: Stage): void {
  buildQuayLanterns(s);
  times(460, (i, t) => {
    const z = -lerp(10.2, 86, t ** 1.5);
    // The current carries them round the end of the mole and out to the left.
    const x =
      Math.sin(z * 0.09 + 0.4) * 1.5 -
      1 -
      t ** 3 * 14 +
      s.random.spread(3.6 + t * t * 18) -
      (i % 4 ? 0 : s.random.range(0, 12));
    s.at([x, HARBOUR_LEVEL, z], { yaw: s.random.spread(1), roll: s.random.spread(0.05) }, () => {
      if (t < 0.3 && i % 5 > 1) return;
      buildFloatingLantern(s, s.random.pick([0xffa850, 0xffa850, 0xffc070, 0xff8050]));
      if (i % 15 === 0) s.lamp([0, 0.3, 0], 0xff9040, 1.2, 4, 0.35 + t * 0.9);
    });
  });
  for (const [x, z] of [
    [1.5, -6.7],
    [2.05, -6.9],
    [2.3, -6.3],
  ])
    s.at([x, 0, z], { yaw: x * 3 }, () => buildFloatingLantern(s, 0xffb060));
  s.lamp([1.9, 0.5, -6.4], 0xff9840, 1.8, 3.2, 0.4);
}
