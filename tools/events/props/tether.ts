/** The diver's tether: a luminous cord with a bead at its first point. */
import { curve, oval, type Path } from '../../cast/kit/curve';
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, blur, fill, type Art } from '../../cast/kit/svg';

export function drawTether(path: Path, width: number, colour: string): Art {
  const [x, y] = curve(path)[0];
  return [
    blur(width * 1.6, ink(path, width * 3, colour, PEN.even, 0.7)),
    ink(path, width, colour, PEN.even),
    ink(path, width * 0.45, '#fff', PEN.even),
    airbrush(x, y, width * 8, width * 8, colour, 0.7),
    fill(oval(x, y, width * 1.7), '#fff'),
  ];
}
