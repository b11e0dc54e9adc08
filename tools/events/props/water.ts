/** Ripples, thrown drops, bubbles and shafts of light. */
import { oval, resample, seeded, sweep, type Pt } from '../../cast/kit/curve';
import { contour, ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, place, type Art, type Box } from '../../cast/kit/svg';
import { scatter } from './weather';

/** Broken elliptical rings between two radii. `aspect` is their height divided by their width. */
export function drawRipples(
  [x, y]: Pt,
  [innerRadius, outerRadius]: Pt,
  aspect: number,
  colour: string,
): Art {
  const random = seeded(innerRadius);
  return sweep(34, (t) => {
    const radius = innerRadius + (outerRadius - innerRadius) * t ** 1.7;
    const [startAngle, arcAngle] = [random(-1.2, 3.2), random(0.5, 1.5)];
    const arc = sweep(30, (u): Pt => {
      const angle = startAngle + u * arcAngle;
      return [
        x + Math.cos(angle) * radius,
        y + Math.sin(angle) * radius * aspect + Math.sin(angle * 11 + t * 20) * 2,
      ];
    });
    return ink(arc, random(3, 9), colour, PEN.taper, 0.9 - t * 0.6);
  });
}

export const drawDrops = (seed: number, box: Box, count: number, maxRadius: number): Art =>
  scatter(seed, box, count, (random) =>
    place(
      `rotate(${random(-30, 30)}) scale(${(maxRadius * random(0.5, 1) ** 2) / 10})`,
      fill(oval(0, 0, 9, 11), '#a8e4fc', 0.55),
      ink('-8,2 0,9.5 8,2', 3.4, '#fff'),
      ink('-7,-5 1,-10 8,-3', 2, '#3c84c4', PEN.taper, 0.6),
      fill(oval(-3, -4, 3), '#fff'),
    ),
  );

export const drawBubbles = (seed: number, box: Box, count: number, maxRadius: number): Art =>
  scatter(seed, box, count, (random) =>
    place(
      `scale(${(maxRadius * random(0.45, 1) ** 2) / 20})`,
      fill(oval(0, 0, 20), '#90d8ff', 0.12),
      contour(oval(0, 0, 20), 1.6, '#a8e4ff'),
      ink('-15,-4 -11,-11 -4,-15', 4, '#fff'),
      ink('15,5 11,12 3,16', 2.4, '#d0f4ff', PEN.taper, 0.7),
    ),
  );

/** Soft rays from a point, between two angles in degrees clockwise from +x. */
export function drawLightRays(
  [x, y]: Pt,
  [startAngle, endAngle]: Pt,
  length: number,
  colour: string,
): Art {
  const random = seeded(length);
  return sweep(22, () =>
    place(
      `translate(${x} ${y}) rotate(${random(startAngle, endAngle)})`,
      airbrush(
        length * 0.4,
        0,
        length * random(0.45, 0.65),
        random(8, 60),
        colour,
        random(0.06, 0.2),
      ),
    ),
  );
}

/** A wet track along `path` that ends in a drop. */
export function drawTrickle(path: string, width: number): Art {
  const [x, y] = resample(path, 2)[1];
  return [
    ink(path, width * 1.5, '#8890c0', PEN.land, 0.3),
    ink(path, width * 0.7, '#f4fcff', PEN.land, 0.8),
    fill(oval(x, y, width, width * 1.35), '#d8f0fc'),
    contour(oval(x, y, width, width * 1.35), width * 0.2, '#7898c4'),
    fill(oval(x - width * 0.3, y - width * 0.3, width * 0.42), '#fff'),
  ];
}
