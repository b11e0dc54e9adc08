/** Wood grain. */
import { ink, PEN } from '../../cast/kit/ink';
import type { Art, Box } from '../../cast/kit/svg';
import { scatter } from './weather';

/** Wavy strokes parallel to the x axis, centred at random points of `box`. */
export const drawWoodGrain = (seed: number, box: Box, count: number, colour: string): Art =>
  scatter(seed, box, count, (random) => {
    const reach = random(120, 460);
    return ink(
      `${-reach},0 ${-reach / 3},${random(-6, 6)} ${reach / 3},${random(-6, 6)} ${reach},0`,
      random(1.1, 2.6) ** 2,
      colour,
      PEN.taper,
      random(0.1, 0.4),
    );
  });
