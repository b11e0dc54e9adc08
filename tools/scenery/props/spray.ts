import { circle, type Artwork } from '../kit/atlas';
import { add, along, clamp, mix, Random, rgb, times, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';

/** Jets of droplets that fan out from the bottom edge and bend to the right with the wind. */
function createSprayArtwork(seed: number): Artwork {
  return {
    size: [1000, 1000],
    draw(pen) {
      const random = new Random(seed);
      times(46, () => {
        const lean = random.spread(0.5);
        const height = random.range(300, 900) * (1 - Math.abs(lean));
        times(520, (i) => {
          const t = random.next() ** 0.6;
          const scatter = (20 + 70 * t) * random.next();
          const x =
            380 +
            lean * (120 + height * t * 1.3) +
            t ** 2.5 * height * 0.42 +
            random.spread(scatter);
          const y = 990 - height * t * (1.35 - 0.35 * t * t) + random.spread(scatter);
          if (i % 26 === 0) circle(pen, '#ffffff04', x, y, random.range(30, 70));
          else if (i % 3 === 0) circle(pen, '#ffffff18', x, y, random.range(2, 17) * (1.1 - t));
          else circle(pen, '#ffffff70', x, y, random.range(0.5, 2));
        });
      });
    },
  };
}

/** A wave bursting upwards from `foot`, `size` metres tall. */
export function buildSpray(s: Stage, foot: Vec3, size: number, hex: number): void {
  const artwork = createSprayArtwork(Math.floor(s.random.range(0, 1000)));
  s.at(foot, {}, () => s.sign([size * 0.12, size / 2, 0], size, artwork, paint.sign(hex), true));
}

/** The opaque foam of a wave that bursts from `foot` and blows towards +x, `size` metres tall. */
export function buildFoamPlume(s: Stage, foot: Vec3, size: number): void {
  times(26, () => {
    const lean = s.random.spread(0.5);
    const height = size * s.random.range(0.35, 0.9) * (1 - Math.abs(lean));
    times(420, () => {
      const t = s.random.next();
      const scatter = s.random.direction();
      const onJet: Vec3 = [
        lean * (size * 0.4 + height * t) + t ** 3 * height * 0.5,
        height * t * (1.4 - 0.4 * t * t),
        0,
      ];
      const centre = along(add(foot, onJet), scatter, size * (0.02 + 0.07 * t) * s.random.next());
      const radius = size * (0.001 + 0.022 * (1 - t) ** 1.5 * s.random.next());
      const tone = clamp(0.15 + t * 0.9 + scatter[1] * 0.2);
      const outline = times(6, (i) =>
        add(centre, [Math.cos(i * 1.05) * radius, Math.sin(i * 1.05 + 0.5) * radius * 1.4, 0]),
      );
      s.poly(outline, { ...paint.glow(0), colour: mix(rgb(0x1c5464), rgb(0xb0d4dc), tone) });
    });
  });
  buildSpray(s, foot, size * 1.2, 0x243438);
}
