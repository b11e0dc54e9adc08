import { add, along, mix, polar, times, type Vec3 } from '../../kit/math';
import { paint } from '../../kit/paint';
import type { Stage } from '../../kit/stage';
import { blossom, leaf } from '../plants';

const PETAL_COLOURS = [0x7c9cf8, 0xa890f0, 0x88c0fc, 0xe8a0d8];

/** Hydrangeas in a white jug. */
export function addHydrangeaVase(s: Stage, foot: Vec3): void {
  s.lathe(foot, [0.045, 0, 0.07, 0.05, 0.068, 0.11, 0.04, 0.18, 0.05, 0.21], paint.gloss(0xf8f4ec));
  s.lathe(foot, [0.071, 0.06, 0.07, 0.09], paint.gloss(0x3c6cb8));
  times(5, (i) => {
    const head = add(foot, polar(i * 1.6, i ? 0.11 : 0, i ? 0.31 : 0.41));
    const hex = PETAL_COLOURS[i % PETAL_COLOURS.length];
    s.rod(add(foot, [0, 0.15, 0]), head, 0.004, paint.plain(0x58944c));
    s.blob(head, [0.055, 0.05, 0.055], paint.plain(hex, 0.8));
    times(60, () => blossom(s, along(head, s.random.direction(), 0.064), 0.015, hex));
    times(3, () =>
      leaf(s, along(mix(foot, head, 0.8), s.random.direction(), 0.06), 0.05, [0, 0.7, 0.7]),
    );
  });
}
