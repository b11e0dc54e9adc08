import {
  CHAPTER_NUMBERS,
  getChapterNumber,
  getRouteId,
  ROUTE_IDS,
  type ChapterId,
} from '@tidelock/story/runtime';

export interface Point {
  x: number;
  y: number;
}

export interface MapLayout {
  width: number;
  height: number;
  dateWidth: number;
  columnWidth: number;
  nodeSize: number;
  /** The centre of each chapter row, then of the endings. */
  rowYs: number[];
  /** The top of the water over the rows that no route has reached, or null when all are reached. */
  waterY: number | null;
}

const METRICS = {
  narrow: { dateWidth: 48, nodeSize: 44, rowHeight: 98 },
  regular: { dateWidth: 58, nodeSize: 44, rowHeight: 84 },
  wide: { dateWidth: 84, nodeSize: 64, rowHeight: 104 },
};
const LOCKED_ROW_HEIGHT = 46;
const RIGHT_MARGIN = 6;
/** Leaves room for a thread to arch over the first row. */
const TOP_MARGIN = 16;

export function computeMapLayout(
  width: number,
  size: keyof typeof METRICS,
  reachedRowCount: number,
  fontScale = 1,
): MapLayout {
  const { dateWidth, nodeSize } = METRICS[size];
  const rowHeight = nodeSize + (METRICS[size].rowHeight - nodeSize) * fontScale;
  let y = TOP_MARGIN + nodeSize / 2;
  const rowYs = [
    y,
    ...CHAPTER_NUMBERS.map(
      (number) => (y += number <= reachedRowCount ? rowHeight : LOCKED_ROW_HEIGHT),
    ),
  ];
  return {
    width,
    height: y + rowHeight,
    dateWidth,
    columnWidth: (width - dateWidth - RIGHT_MARGIN) / ROUTE_IDS.length,
    nodeSize,
    rowYs,
    waterY:
      reachedRowCount < CHAPTER_NUMBERS.length
        ? (rowYs[reachedRowCount] ?? 0) - LOCKED_ROW_HEIGHT * 0.75
        : null,
  };
}

export function getColumnX({ dateWidth, columnWidth }: MapLayout, columnIndex: number): number {
  return dateWidth + columnWidth * (columnIndex + 0.5);
}

export function getNodeCenter(layout: MapLayout, chapterId: ChapterId): Point {
  const columnIndex = ROUTE_IDS.findIndex((routeId) => routeId === getRouteId(chapterId));
  return {
    x: getColumnX(layout, columnIndex),
    y: layout.rowYs[getChapterNumber(chapterId) - 1] ?? 0,
  };
}

/** Routes a thread between two nodes: neighbours sag, and outer columns pass above the middle node. */
export function traceThread(
  layout: MapLayout,
  fromId: ChapterId,
  toId: ChapterId,
): { start: Point; end: Point; path: string } {
  const [from, to] = [getNodeCenter(layout, fromId), getNodeCenter(layout, toId)];
  const direction = Math.sign(to.x - from.x);
  const radius = layout.nodeSize / 2 + 2;
  const crossesMiddle = Math.abs(to.x - from.x) > layout.columnWidth * 1.5;
  const [offsetX, offsetY] = crossesMiddle ? [radius * 0.85, -radius * 0.53] : [radius, 0];
  const start = { x: from.x + direction * offsetX, y: from.y + offsetY };
  const end = { x: to.x - direction * offsetX, y: to.y + offsetY };
  const middleX = (start.x + end.x) / 2;

  if (!crossesMiddle) {
    const sag = from.y === to.y ? 12 : 0;
    return {
      start,
      end,
      path: `M${start.x} ${start.y}C${middleX} ${start.y + sag} ${middleX} ${end.y + sag} ${end.x} ${end.y}`,
    };
  }
  const passY = Math.max(from.y, to.y) - radius - 5;
  const reach = direction * layout.columnWidth * 0.55;
  return {
    start,
    end,
    path: `M${start.x} ${start.y}Q${middleX - reach} ${passY} ${middleX} ${passY}Q${middleX + reach} ${passY} ${end.x} ${end.y}`,
  };
}
