import { add, polar, smoothstep, TAU, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { tree } from '../props/plants';
import { buildSirenTower } from './town';

/** The wooded hill and its siren tower as a backdrop. Only the side towards +z has trees. */
export function buildDistantHill(s: Stage, foot: Vec3, radius: number, height: number): void {
  const getSlopePoint = (angle: number, share: number) =>
    add(foot, polar(angle, share * radius, height * smoothstep(1, 0, share)));
  s.surface(24, 10, paint.plain(0x3c7450), (u, v) => getSlopePoint(u * TAU, v));
  times(210, () =>
    tree(
      s,
      add(getSlopePoint(s.random.spread(1.9), Math.sqrt(s.random.next()) * 0.85), [0, -3, 0]),
      s.random.range(4.5, 7.5),
    ),
  );
  s.at(add(foot, [0, height, 0]), { scale: 1.4 }, () => buildSirenTower(s));
}
