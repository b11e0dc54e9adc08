import { curve, shift } from '../kit/curve';
import { ink, PEN } from '../kit/ink';
import type { Art } from '../kit/svg';

/** Age and expression lines: each is a hairline over a wider, paler shadow. */
export const drawCreases = (opacity: number, ...paths: string[]): Art =>
  paths.map((path) => [
    ink(shift(curve(path), 1, -1), 5, '#cc8878', PEN.taper, opacity * 0.35),
    ink(path, 1.5, '#9c5a4e', PEN.taper, opacity),
  ]);
