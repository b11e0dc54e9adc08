import { gloss, OILSKIN, THREAD } from '../../cast/cast/noemi/materials';
import { cel, type Painting } from '../../cast/kit/cel';
import { dashes, ink, PEN } from '../../cast/kit/ink';
import { place, vertical, type Art } from '../../cast/kit/svg';

interface RaincoatPainting extends Painting {
  /** Open paths, each drawn as a seam with a row of stitches beside it. */
  seams?: readonly string[];
  /** Open paths, each drawn as a specular highlight. */
  highlights?: readonly string[];
}

/** `OILSKIN` with its gradient in head space. */
const RAINCOAT = { ...OILSKIN, base: vertical(140, 1000, '#ffe684', '#fbd462', '#efb856') };

const drawSeam = (path: string): Art => [
  ink(path, 1.6, RAINCOAT.line, PEN.even, 0.8),
  place('translate(5 6)', dashes(path, 1.2, THREAD)),
];

/** One piece of Noemi's raincoat, in head space. */
export function drawRaincoatPanel(shape: string, painting: RaincoatPainting): Art {
  const { seams = [], highlights = [], trim, glaze } = painting;
  return cel(shape, RAINCOAT, {
    round: 18,
    ...painting,
    trim: [seams.map(drawSeam), trim],
    glaze: [gloss(...highlights), glaze],
  });
}
