import type { Artwork, Pen } from '../../kit/atlas';
import { cross, lerp, sub, times, unit, type Vec2, type Vec3 } from '../../kit/math';
import type { Paint } from '../../kit/paint';
import type { Stage, Vertex } from '../../kit/stage';

/** A point on a dial at (`centre`, `centre`). `angle` is in radians, clockwise from the top. */
export const getDialPoint = (centre: number, angle: number, radius: number): Vec2 => [
  centre + Math.sin(angle) * radius,
  centre - Math.cos(angle) * radius,
];

/** Fills an outline given as SVG path data. */
export function fillPath(pen: Pen, fill: string | CanvasGradient, pathData: string): void {
  pen.fillStyle = fill;
  pen.fill(new Path2D(pathData));
}

export function strokePath(
  pen: Pen,
  stroke: string | CanvasGradient,
  width: number,
  pathData: string,
): void {
  Object.assign(pen, {
    strokeStyle: stroke,
    lineWidth: width,
    lineCap: 'round',
    lineJoin: 'round',
  });
  pen.stroke(new Path2D(pathData));
}

export function drawClipped(pen: Pen, pathData: string, draw: () => void): void {
  pen.save();
  pen.clip(new Path2D(pathData));
  draw();
  pen.restore();
}

/** A vertical gradient with evenly spaced `colours`. */
export function createGradient(
  pen: Pen,
  top: number,
  bottom: number,
  colours: string[],
): CanvasGradient {
  const gradient = pen.createLinearGradient(0, top, 0, bottom);
  times(colours.length, (i, t) => gradient.addColorStop(t, colours[i]));
  return gradient;
}

/** A curved surface that carries `art`, with u running right and v running down the artwork. */
export function addPrintedSurface(
  s: Stage,
  [columnCount, rowCount]: Vec2,
  art: Artwork,
  coat: Paint,
  getPoint: (u: number, v: number) => Vec3,
  uRange: Vec2 = [0, 1],
): void {
  const [[left, bottom], , [right, top]] = s.atlas.place(art);
  const getVertex = (u: number, v: number): Vertex => {
    const p = getPoint(u, v);
    const n = unit(cross(sub(getPoint(u + 0.01, v), p), sub(getPoint(u, v + 0.01), p)));
    return { p, n, uv: [lerp(left, right, lerp(...uRange, u)), lerp(top, bottom, v)] };
  };
  s.grid(
    times(rowCount + 1, (_, v) => times(columnCount + 1, (_, u) => getVertex(u, v))),
    coat,
  );
}
