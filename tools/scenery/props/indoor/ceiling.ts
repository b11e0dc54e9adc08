import { add, TAU, times, type Vec3 } from '../../kit/math';
import type { Paint } from '../../kit/paint';
import type { Stage } from '../../kit/stage';
import { POLISHED_BRASS } from './furniture';

export function addCeilingFan(s: Stage, mount: Vec3, blades: Paint): void {
  const hub = add(mount, [0, -0.4, 0]);
  s.lathe(
    hub,
    [0, -0.07, 0.05, -0.06, 0.11, 0, 0.11, 0.07, 0.016, 0.12, 0.016, 0.34, 0.07, 0.4],
    POLISHED_BRASS,
    24,
  );
  times(4, (i) =>
    s.at(hub, { yaw: (i * TAU) / 4 + 0.5, pitch: 0.2 }, () => {
      s.rod([0, 0, 0], [0.22, 0, 0], 0.012, POLISHED_BRASS);
      s.box([0.41, 0, 0], [0.46, 0.008, 0.14], blades, { chamfer: 0.04 });
    }),
  );
}
