import { circle, label, rect, text, type Artwork } from '../kit/atlas';
import { times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { buildStall } from './festival';
import { windChime } from './household';
import { blossom, bush } from './plants';
import { CABLE } from './street';

const ICE_FLAG: Artwork = {
  size: [220, 280],
  draw(pen) {
    rect(pen, '#fffdf4', 0, 0, 220, 280);
    for (const y of [240, 275])
      times(5, (i) =>
        times(3, (k) =>
          circle(pen, k % 2 ? '#fff' : '#2878d0', i * 56 + (y % 2) * 28 - 14, y, 38 - k * 8),
        ),
      );
    text(pen, '#e02820', '氷', 110, 104, 180);
  },
};

/** A round cast-iron pillar box. */
export function buildPostbox(s: Stage, foot: Vec3): void {
  const red = paint.gloss(0xf4442c, 1.1);
  s.at(foot, {}, () => {
    s.box([0, 0, 0], [0.6, 0.14, 0.6], paint.concrete(0xc8c4b8));
    s.lathe(
      [0, 0.14, 0],
      [
        0.27, 0, 0.27, 0.12, 0.22, 0.17, 0.22, 0.85, 0.24, 0.87, 0.22, 0.9, 0.22, 1.2, 0.28, 1.24,
        0.28, 1.3, 0.2, 1.38, 0, 1.42,
      ],
      red,
      28,
    );
    s.hoop([0, 1.17, 0.22], 0.125, 0.03, red);
    s.box([0, 1.16, 0.2], [0.19, 0.04, 0.08], CABLE);
    s.sign([0, 0.85, 0.23], 0.24, label('郵便', '#fff', '#0000'));
    s.box([0, 0.46, 0.2], [0.16, 0.22, 0.05], paint.plain(0xf8f4e8));
  });
}

/** The shaved-ice stand, with its flag and hand-cranked shaver, facing +z. */
export function buildIceStand(s: Stage): void {
  const teal = paint.gloss(0x3898b0);
  buildStall(s, '田村かき氷', 0x38a0e0);
  s.rod([1.25, 2.3, 0.8], [2.15, 2.3, 0.9], 0.014, paint.wood(0xd0b478));
  s.sign([1.8, 1.9, 0.9], 0.62, ICE_FLAG, paint.litSign(0xffffff));
  for (const x of [0.3, 0.7]) s.rod([x, 0.9, 0.3], [x, 1.6, 0.3], 0.028, teal);
  for (const y of [1.2, 1.58]) s.box([0.5, y, 0.3], [0.48, 0.06, 0.3], teal);
  s.box([0.5, 1.26, 0.3], [0.22, 0.2, 0.2], paint.gloss(0xe0f8ff, 1.2));
  s.hoop([0.8, 1.5, 0.46], 0.19, 0.02, paint.gloss(0xe04030));
  s.at([-0.8, 2.1, 1], { scale: 1.6 }, () => windChime(s, [0, 0, 0]));
}

export function buildHydrangea(s: Stage, centre: Vec3, radius: number): void {
  bush(s, centre, radius, 0.07, 0.4);
  times(Math.round(radius * 22), () => {
    const [x, y, z] = s.random.direction();
    const hex = s.random.pick([0x7898f8, 0xa088f0, 0x90c0ff]);
    s.at(
      [
        centre[0] + x * radius,
        centre[1] + Math.abs(y) * radius * 0.8,
        centre[2] + Math.abs(z) * radius,
      ],
      {},
      () =>
        times(26, () => {
          const [dx, dy, dz] = s.random.direction();
          blossom(s, [dx * 0.09, dy * 0.07, dz * 0.09], 0.036, hex);
        }),
    );
  });
}
