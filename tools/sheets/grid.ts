import sharp, { type Sharp } from 'sharp';

/** Images, each with its offset in pixels from the cell's top left corner. */
export type Cell = { input: Buffer; left: number; top: number }[];

interface Grid {
  columnCount: number;
  cellWidth: number;
  cellHeight: number;
  /** Pixels added to the right of the last column and below the last row. */
  endMargin?: number;
  background: string;
}

/** Returns an SVG image. `attributes` position and style its `<text>` element. */
export function drawCaption(
  text: string,
  width: number,
  height: number,
  attributes: string,
): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <text font-family="sans-serif" ${attributes}>${text}</text>
    </svg>`,
  );
}

/** Lays out `cells` row by row. */
export function composeGrid(cells: Cell[], grid: Grid): Sharp {
  const { columnCount, cellWidth, cellHeight, endMargin = 0, background } = grid;
  const overlays = cells.flatMap((cell, index) =>
    cell.map(({ input, left, top }) => ({
      input,
      left: left + (index % columnCount) * cellWidth,
      top: top + Math.floor(index / columnCount) * cellHeight,
    })),
  );
  const width = columnCount * cellWidth + endMargin;
  const height = Math.ceil(cells.length / columnCount) * cellHeight + endMargin;
  return sharp({ create: { width, height, channels: 3, background } }).composite(overlays);
}
