/** Prints and knits, to be passed to `cel` as trim. */
import { between, loop, resample, seeded, type Path } from './curve';
import { ink, PEN } from './ink';
import { place, type Art } from './svg';

export interface TextilePrint {
  /** Each is drawn around its own centre; they are used in rotation. */
  motifs: readonly Art[];
  spacing: number;
}

/** Covers the bounds of `shape` on a jittered grid. The grid depends on the shape, so it breaks at seams. */
export function scatterPrint(shape: Path, { motifs, spacing }: TextilePrint): Art {
  const points = loop(shape);
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const random = seeded(Math.round(left + top));
  const addJitter = (value: number): number => value + random(-0.14, 0.14) * spacing;
  const stamps: Art[] = [];
  for (let row = 0, y = top + spacing * 0.4; y < bottom + spacing / 3; row++, y += spacing * 0.85) {
    const startX = left + spacing * (row % 2 ? 0.05 : 0.55);
    for (let column = 0, x = startX; x < right + spacing / 3; column++, x += spacing) {
      const transform = `translate(${addJitter(x)} ${addJitter(y)}) rotate(${random(-70, 70)}) scale(${random(0.8, 1.1)})`;
      stamps.push(place(transform, motifs[(row + column) % motifs.length]));
    }
  }
  return stamps;
}

/** `count` lines from `startEdge` to `endEdge`: ribbing, stripes or staves. */
export function drawRibbing(startEdge: Path, endEdge: Path, count: number, colour: string): Art {
  const ends = resample(endEdge, count);
  return resample(startEdge, count).map((start, index) =>
    ink([start, ends[index]], 1.4, colour, PEN.even, 0.4),
  );
}

/** A knitted cable of `twistCount` twists down a roughly vertical `path`. */
export function drawKnitCable(path: Path, twistCount: number, colour: string): Art {
  const knots = resample(path, twistCount + 1);
  const twists = knots.slice(1).map(([endX, endY], index) => {
    const [startX, startY] = knots[index];
    const [x, y] = between(knots[index], [endX, endY], 0.5);
    return ink(
      `${startX + 7},${startY - 8} ${x + 6},${y - 7} ${x - 6},${y + 7} ${endX - 7},${endY + 8}`,
      2.4,
      colour,
      PEN.taper,
      0.42,
    );
  });
  const borders = [-15, 15].map((dx) =>
    place(`translate(${dx} 0)`, ink(path, 1.4, colour, PEN.even, 0.25)),
  );
  return [twists, borders];
}
