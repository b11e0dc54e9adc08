import { circle, line, type Artwork } from '../kit/atlas';
import { Random, times, type Vec2, type Vec3 } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';

const HALF_SIZE = 500;

export interface Firework {
  centre: Vec3;
  diameter: number;
  /** CSS colours of the outer stars and the inner core. */
  colours: [string, string];
  /** How far the trails fall, as a share of the radius. */
  droop: number;
}

function createBurstArtwork({ colours, droop }: Firework, random: Random): Artwork {
  return {
    size: [HALF_SIZE * 2, HALF_SIZE * 2],
    draw(pen) {
      pen.translate(HALF_SIZE, HALF_SIZE);
      pen.globalCompositeOperation = 'lighter';
      const glow = pen.createRadialGradient(0, 0, 0, 0, 0, HALF_SIZE);
      glow.addColorStop(0, `${colours[0]}48`);
      glow.addColorStop(1, `${colours[0]}00`);
      pen.fillStyle = glow;
      pen.fillRect(-HALF_SIZE, -HALF_SIZE, HALF_SIZE * 2, HALF_SIZE * 2);
      colours.forEach((colour, shell) =>
        times(shell ? 80 : 190, () => {
          const [x, y] = random.direction();
          const radius = (shell ? 180 : 430 - droop * 120) * random.range(0.93, 1.03);
          const getPoint = (t: number): Vec2 => [
            x * radius * t,
            radius * (y * t + droop * (t ** 3 - 0.6)),
          ];
          times(14, (_, t) => {
            pen.globalAlpha = 0.06 + t * t * 0.8;
            line(pen, colour, 1 + t * 2.8, [getPoint(0.4 + t * 0.56), getPoint(0.443 + t * 0.56)]);
          });
          circle(pen, '#fff8e8', ...getPoint(1), 2.8);
          circle(pen, colour, ...getPoint(random.range(1.02, 1.08)), 1.8);
        }),
      );
    },
  };
}

/** A burst with the trail of its shell, drawn as added light. */
export function buildFirework(s: Stage, firework: Firework): void {
  const [x, y, z] = firework.centre;
  s.sign(
    firework.centre,
    firework.diameter,
    createBurstArtwork(firework, s.random),
    paint.sign(0xffffff, 1.3),
    true,
  );
  times(40, (_, t) =>
    s.blob(
      [x + (1 - t) ** 2 * 6 + s.random.spread(0.3), y * t * 0.8, z],
      [0.2, 0.6, 0.2],
      paint.glass(0xffb060, 1.6 * t),
      1,
      3,
    ),
  );
}
