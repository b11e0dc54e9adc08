import { circle, rect, text, type Artwork } from '../kit/atlas';
import { add, along, lerp, Random, times, type Vec2, type Vec3 } from '../kit/math';
import { paint, type Paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { TIDE_SHEETS } from '../props/indoor/charts';
import { addPrintedSurface, fillPath, strokePath } from '../props/indoor/drawing';

export const SHELF_PITCH = 0.42;
const BINDINGS = [
  '#3868b0',
  '#58a8c8',
  '#f4ecd4',
  '#2c4c88',
  '#60b8a8',
  '#e8e4e0',
  '#d87868',
  '#e8bc68',
  '#8880c0',
];

/** Sets of bound tide tables, each row about 2 m long. */
const BOOK_ROWS = times(8, (seed): Artwork => ({
  size: [800, 150],
  draw(pen) {
    const random = new Random(seed + 1);
    rect(pen, '#1c2848', 0, 0, 800, 150);
    for (let x = 0; x < 800;) {
      const [binding, top, width] = [
        random.pick(BINDINGS),
        random.range(14, 44),
        random.range(18, 32),
      ];
      times(random.pick([1, 2, 3, 5, 6]), (volume) => {
        rect(pen, binding, x, top, width - 2, 150);
        rect(pen, '#ffffff30', x + 2, top, 4, 150);
        for (const y of [top + 8, 136]) rect(pen, '#f8d888', x, y, width - 2, 3);
        rect(pen, '#fcf8e8', x + 3, top + 24, width - 8, 28);
        text(pen, '#28305c', `${volume + 1}`, x + width / 2 - 1, top + 38, 15);
        x += width;
      });
    }
  },
}));

/** Maps a fraction along a bookcase, a height and a distance out of its face to a point. */
export type BookcaseShape = (run: number, height: number, out: number) => Vec3;

export function addBookcase(
  s: Stage,
  [bayCount, levelCount]: Vec2,
  frame: Paint,
  getPoint: BookcaseShape,
  books = paint.sign(0xffffff),
): void {
  const height = levelCount * SHELF_PITCH;
  const profile: Vec2[] = [
    [-1, -0.3],
    [-1, 0.09],
    [1, 0.09],
    [1, -0.3],
  ];
  const addBoard = (
    segmentCount: number,
    getCorner: (t: number, side: number, out: number) => Vec3,
  ) =>
    times(segmentCount, (i) => {
      const [from, to] = [i, i + 1].map((k) =>
        profile.map(([side, out]) => getCorner(k / segmentCount, side, out)),
      );
      s.loft(from, to, frame);
    });
  s.surface(bayCount * 3, levelCount, frame, (u, v) => getPoint(u, v * height, -0.25));
  times(levelCount + 1, (level) =>
    addBoard(bayCount * 3, (t, side, out) =>
      getPoint(t, level * SHELF_PITCH + side * (level % levelCount ? 0.022 : 0.08), out),
    ),
  );
  times(bayCount + 1, (_, run) =>
    addBoard(levelCount, (t, side, out) =>
      getPoint(run + (side * 0.035) / bayCount, t * height, out * 1.3),
    ),
  );
  times(bayCount, (bay) =>
    times(levelCount, (level) =>
      addPrintedSurface(s, [3, 1], s.random.pick(BOOK_ROWS), books, (u, v) =>
        getPoint((bay + u) / bayCount, (level + 1 - v) * SHELF_PITCH, 0),
      ),
    ),
  );
}

export function addIcicle(s: Stage, root: Vec3, size: number, coat: Paint): void {
  const radius = Math.abs(size) * 0.07 + 0.01;
  s.lathe(root, [0, -size, radius * 0.55, -size * 0.35, radius * 1.3, 0], coat, 5);
}

/** Loose pages, folded like wings, that stream along a path. */
export function addPageFlock(
  s: Stage,
  count: number,
  spread: number,
  coat: Paint,
  getPoint: (t: number) => Vec3,
): void {
  times(count, (_, t) => {
    const fold = s.random.range(0.3, 1);
    const pose = {
      yaw: s.random.spread(0.9),
      pitch: s.random.range(-1, 0.4),
      roll: s.random.spread(0.6) - 0.3,
      scale: s.random.range(0.15, 0.26),
    };
    s.at(along(getPoint(t), s.random.direction(), spread * s.random.next()), pose, () =>
      addPrintedSurface(s, [6, 1], s.random.pick(TIDE_SHEETS), coat, (u, v) => [
        (u - 0.5) * 1.4,
        (0.5 - v) * 0.9 + Math.abs(u - 0.5) * fold * 0.5,
        Math.sin(Math.abs(u - 0.5) * 4) * fold * 0.4,
      ]),
    );
  });
}

/** The underside of sea ice: overlapping floes, bright cracks and trapped air. */
export const ICE_SHEET: Artwork = {
  size: [1600, 1600],
  draw(pen) {
    const random = new Random(8);
    rect(pen, '#40b4c4', 0, 0, 1600, 1600);
    times(520, (_, t) => {
      const [x, y, radius] = [
        random.range(0, 1600),
        random.range(0, 1600),
        lerp(170, 20, t ** 0.4),
      ];
      const outline = `M${times(7, (i) => `${x + Math.cos(i * 0.9) * radius * random.range(0.6, 1.1)} ${y + Math.sin(i * 0.9) * radius * random.range(0.6, 1.1)}`).join('L')}Z`;
      const isThin = random.chance(1 - Math.abs(x - 800) / 400);
      fillPath(
        pen,
        random.pick(
          isThin
            ? ['#d8fff070', '#a8f8e070', '#70d8d860']
            : ['#1878b078', '#38b8c070', '#14589c68'],
        ),
        outline,
      );
      strokePath(pen, '#e8fff850', 1.5, outline);
    });
    times(26, () => {
      const angle = random.range(0, 6.3);
      const crack = `M${random.range(300, 1300)} ${random.range(0, 1600)} l${times(16, () => `${Math.cos(angle) * 30 + random.spread(22)} ${Math.sin(angle) * 30 + random.spread(22)}`).join(' ')}`;
      strokePath(pen, '#e0fff430', 14, crack);
      strokePath(pen, '#f8fffc', random.range(1, 3.5), crack);
    });
    times(500, () => {
      const [x, y, radius] = [
        random.range(0, 1600),
        random.range(0, 1600),
        2 + random.next() ** 4 * 14,
      ];
      circle(pen, '#ffffff50', x, y, radius);
      circle(pen, '#ffffffc0', x, y, radius, 1.2);
    });
  },
};

export function addLibraryLadder(s: Stage, foot: Vec3, top: Vec3, coat: Paint): void {
  const rise = top[1] - foot[1];
  const getPoint = (t: number, x: number): Vec3 => [
    lerp(foot[0], top[0], t) + x,
    foot[1] + rise * t,
    lerp(foot[2], top[2], t),
  ];
  for (const x of [-0.22, 0.22]) s.rod(add(foot, [x, 0, 0]), add(top, [x, 0, 0]), 0.025, coat);
  times(Math.round(rise / 0.32), (_, t) =>
    s.rod(getPoint(0.04 + t * 0.92, -0.22), getPoint(0.04 + t * 0.92, 0.22), 0.016, coat),
  );
}
