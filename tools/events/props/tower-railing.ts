import { cel } from '../../cast/kit/cel';
import { ink, PEN, strokeShape } from '../../cast/kit/ink';
import { place, type Art } from '../../cast/kit/svg';

const WHITE_STEEL = { base: '#ecf0f4', shade: '#9c94c8', light: '#fff', line: '#585080' };

/** One white steel tube along each of `paths`, back to front. */
export const drawTowerRailing = (paths: readonly string[], diameter: number): Art =>
  paths.map((path) =>
    cel(strokeShape(path, diameter, PEN.even), WHITE_STEEL, {
      round: diameter / 2,
      glaze: place(
        `translate(${-diameter / 5} ${-diameter / 4})`,
        ink(path, diameter / 7, '#fff', PEN.even),
      ),
    }),
  );
