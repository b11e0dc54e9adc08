import { polar, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';

/** Height of the wall walk above the streets, in metres. */
export const RING_HEIGHT = 17;

/** The whole Ring as seen from inside: a buttressed wall with lamps. `centre` is at street level. */
export function buildRingWall(s: Stage, centre: Vec3, radius: number): void {
  const concrete = paint.concrete(0xe4dfd2);
  const top = RING_HEIGHT;
  s.at(centre, {}, () => {
    s.lathe([0, 0, 0], [radius - 5, -3, radius - 3, top - 3.4], concrete, 180);
    s.lathe(
      [0, 0, 0],
      [radius - 3, top - 3.4, radius - 3, top - 1.6],
      paint.plaster(0x4c94d0),
      180,
    );
    s.lathe(
      [0, 0, 0],
      [radius - 3, top - 1.6, radius - 3, top, radius + 3, top, radius + 4, 0],
      concrete,
      180,
    );
    const buttressCount = Math.round((radius * TAU) / 11.87);
    times(buttressCount, (i) =>
      s.at(polar((i * TAU) / buttressCount, radius - 4), { yaw: (i * TAU) / buttressCount }, () => {
        s.box([0, -3, 0], [2.2, top + 2.6, 6], concrete, { taper: 0.5 });
        if (i % 2) return;
        s.rod([0, top, 2], [0, top + 4.6, 2], 0.08, paint.plain(0x3f6f7c));
        s.blob([0, top + 4.8, 2], [0.45, 0.45, 0.45], paint.lamp(0xffdc98, 1.8), 1, 3);
      }),
    );
  });
}
