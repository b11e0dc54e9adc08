/** Koharu's square capitals, as straight strokes in a box 30 wide and 50 high. */
import { runs, seeded } from '../../cast/kit/curve';
import { ink } from '../../cast/kit/ink';
import { place, type Art } from '../../cast/kit/svg';

const GLYPHS: Record<string, readonly string[]> = {
  A: ['0,50 15,0! 30,50', '5,33 26,33'],
  E: ['28,0 2,0! 2,50! 29,50', '2,24 23,24'],
  H: ['2,0 2,50', '28,0 28,50', '1,25 29,24'],
  I: ['15,0 15,50', '4,0 26,0', '4,50 26,50'],
  K: ['3,0 3,50', '28,0 4,26! 30,50'],
  M: ['0,50 2,0! 15,30! 28,0! 30,50'],
  N: ['2,50 2,0! 28,50! 28,0'],
  O: ['2,1 28,0! 28,50! 2,49! 2,0'],
  R: ['2,50 2,0! 27,1! 27,24! 4,25! 30,50'],
  S: ['28,0 2,2! 2,23! 28,26! 28,48! 1,50'],
  T: ['-1,0 31,0', '15,0 15,50'],
  U: ['2,0 2,50! 28,49! 28,0'],
  Y: ['0,0 15,25! 30,0', '15,24 15,50'],
};
const GLYPH_ADVANCE = 43;

/** The origin is the top left of the first letter. */
export function drawCapitals(text: string, strokeWidth: number, colour: string): Art {
  const random = seeded(text.length);
  return [...text].map((letter, index) =>
    place(
      `translate(${index * GLYPH_ADVANCE} ${random(-2.5, 2.5)}) rotate(${random(-4, 4)})`,
      GLYPHS[letter]
        .flatMap((path) => runs(path, false))
        .map((stroke) => ink(stroke, strokeWidth, colour, [0.55, 1, 0.95, 0.5])),
    ),
  );
}
