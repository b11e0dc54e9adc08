import { add, polar, TAU, times, unit, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { FESTIVAL_COLOURS } from './festival';
import { blossom } from './plants';
import { CABLE } from './street';

const CANE = paint.plain(0x78b058);

function buildWishBranch(s: Stage, root: Vec3, reach: number): void {
  const angle = s.random.range(0, TAU);
  const path = times(7, (_, t) => add(root, polar(angle, reach * t, reach * t * (0.6 - t * 0.7))));
  s.tube(path, 0.006, CANE);
  for (const node of path.slice(2)) {
    times(6, () =>
      s.at(node, { yaw: s.random.spread(1), roll: s.random.spread(1.7) }, () =>
        s.poly(
          [
            [0, 0, 0],
            [-0.024, -0.1, 0],
            [0, -0.32, 0],
            [0.024, -0.1, 0],
          ],
          paint.leaf(0x78bc58, s.random.range(0.6, 1.15)),
          { normal: unit([0, 0.5, 1]) },
        ),
      ),
    );
    if (s.random.chance(0.3))
      s.at(node, { yaw: s.random.spread(0.8), roll: s.random.spread(0.15) }, () =>
        s.box(
          [0, -0.46, 0.05],
          [0.09, 0.32, 0.003],
          paint.cloth(s.random.pick(FESTIVAL_COLOURS), 1.5),
        ),
      );
  }
}

/** A cut bamboo hung with paper wishes. Its tip bends `lean` metres along x. */
export function buildWishBamboo(s: Stage, foot: Vec3, height: number, lean: number): void {
  const getPoint = (t: number) =>
    add(foot, [lean * t ** 2.6, height * t * (1.15 - 0.15 * t ** 3), 0]);
  s.tube(
    times(16, (_, t) => getPoint(t)),
    0.028,
    CANE,
  );
  times(40, (_, t) => buildWishBranch(s, getPoint(0.3 + t * 0.7), 1.35 - t * 0.7));
  s.lamp(add(getPoint(0.6), [0, 0, 1.5]), 0xffc080, 1.3, 4.6);
}

/** A ball of paper flowers trailing long streamers. */
export function buildStreamer(s: Stage, hook: Vec3, hex: number): void {
  const centre = add(hook, [0, -0.7, 0]);
  s.rod(hook, centre, 0.005, CABLE);
  s.blob(centre, [0.25, 0.25, 0.25], paint.cloth(hex));
  times(130, () => {
    const [x, y, z] = s.random.direction();
    blossom(s, add(centre, [x * 0.27, y * 0.27, z * 0.27]), 0.06, hex);
  });
  times(18, (i) => {
    const drop = s.random.range(1.5, 1.8);
    s.surface(1, 8, paint.cloth(i % 3 ? hex : 0xffffff, 1.2), (u, v) =>
      add(
        add(centre, [v * v * 0.18 + Math.sin(v * 5 + i) * 0.03 * v, 0, 0]),
        polar(((i + u * 0.8) * TAU) / 18, 0.23, -0.3 - v * drop),
      ),
    );
  });
}
