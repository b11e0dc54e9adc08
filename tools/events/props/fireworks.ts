import { oval, seeded, sweep, type Pt } from '../../cast/kit/curve';
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, type Art } from '../../cast/kit/svg';

/** One burst. `droop` is how far its stars have fallen, as a fraction of `radius`. */
export function drawFirework([x, y]: Pt, radius: number, droop: number, colour: string): Art {
  const random = seeded(radius);
  const trails = sweep(Math.round(radius * 0.42), () => {
    const angle = random(0, Math.PI * 2);
    // Projects a point that is uniformly distributed on a sphere.
    const length = radius * Math.sqrt(1 - random(0, 0.97) ** 2);
    const trail = sweep(30, (t): Pt => {
      const distance = length * (1 - (1 - t) ** 1.8);
      return [
        x + Math.cos(angle) * distance,
        y + Math.sin(angle) * distance + droop * radius * t ** 2.6,
      ];
    }).slice(2, Math.round(random(24, 30)));
    const sparks = trail
      .slice(9)
      .map(([sparkX, sparkY]) =>
        fill(
          oval(sparkX + random(-5, 5), sparkY + random(-4, 12), random(0.6, 1.9)),
          '#fff0d0',
          random(0.1, 0.9),
        ),
      );
    return [
      ink(trail, random(1.6, 3.4), colour, PEN.land, random(0.4, 0.9)),
      sparks,
      airbrush(...trail[trail.length - 1], 6, 7, '#fff8e8'),
    ];
  });
  return [
    airbrush(x, y + (droop * radius) / 3, radius * 1.3, radius * 1.3, colour, 0.12),
    trails,
    airbrush(x, y, radius / 4, radius / 4, '#fff4d8', 0.7),
  ];
}
