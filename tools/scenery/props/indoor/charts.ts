import { circle, line, rect, text, type Artwork } from '../../kit/atlas';
import { add, Random, TAU, times, type Vec2, type Vec3 } from '../../kit/math';
import { paint } from '../../kit/paint';
import type { Pose, Stage } from '../../kit/stage';

const CHART_INK = '#2c4870';

/** A sea chart of Okinose: depth contours, soundings and the Ring's twelve gates. */
export const ISLAND_CHART: Artwork = {
  size: [720, 560],
  draw(pen) {
    const random = new Random(9);
    rect(pen, '#f8f0d8', 0, 0, 720, 560);
    ['#dcece4', '#b8e0e4', '#90ccdc', '#f0d898', '#a8c888', '#78ac78'].forEach((fill, level) => {
      const radius = [245, 208, 172, 122, 68, 34][level];
      const contour = times(81, (_, t): Vec2 => {
        const reach =
          radius *
          (1 + 0.06 * Math.sin(t * TAU * 3 + level) + 0.035 * Math.sin(t * TAU * 8 + level * 2));
        return [
          370 + Math.cos(t * TAU) * reach * (level < 3 ? 1.25 : 1),
          285 + Math.sin(t * TAU) * reach,
        ];
      });
      line(pen, CHART_INK, 3, contour);
      pen.fillStyle = fill;
      pen.fill();
    });
    times(8, (i) => rect(pen, '#2c487040', 45 + i * 90, 14, 1.5, 532));
    times(6, (i) => rect(pen, '#2c487040', 14, 55 + i * 90, 692, 1.5));
    times(60, (i) =>
      text(
        pen,
        CHART_INK,
        `${Math.round(random.range(4, 90))}`,
        370 + Math.cos(i) * random.range(200, 320),
        285 + Math.sin(i) * random.range(165, 250),
        13,
      ),
    );
    circle(pen, CHART_INK, 370, 285, 138, 8);
    times(12, (i) =>
      circle(
        pen,
        '#d84838',
        370 + Math.sin((i * TAU) / 12) * 138,
        285 - Math.cos((i * TAU) / 12) * 138,
        9,
      ),
    );
    line(
      pen,
      '#b04858',
      3,
      times(17, (i) => [
        640 + Math.sin((i * TAU) / 16) * (i % 2 ? 12 : 48),
        480 + Math.cos((i * TAU) / 16) * (i % 2 ? 12 : 48),
      ]),
    );
    text(pen, CHART_INK, '沖ノ瀬', 96, 50, 42);
    line(pen, CHART_INK, 5, [
      [12, 12],
      [708, 12],
      [708, 548],
      [12, 548],
      [12, 12],
    ]);
  },
};

function createTideSheet(seed: number): Artwork {
  return {
    size: [200, 280],
    draw(pen) {
      const random = new Random(seed);
      rect(pen, '#fcf8ec', 0, 0, 200, 280);
      times(9, (i) => rect(pen, '#78b8d070', 16 + i * 21, 16, 1.5, 110));
      times(6, (i) => rect(pen, '#78b8d070', 16, 16 + i * 22, 168, 1.5));
      ['#2860b8', '#e05848'].forEach((ink, k) =>
        line(
          pen,
          ink,
          3.5 - k,
          times(57, (i) => [
            16 + i * 3,
            72 + Math.sin(i * 0.24 + seed + k * 0.5) * (30 + 12 * Math.sin(i * 0.07 + seed)),
          ]),
        ),
      );
      times(7, (row) =>
        times(4, (column) =>
          text(
            pen,
            random.chance(0.1) ? '#d84838' : CHART_INK,
            random.range(0, 4).toFixed(2),
            35 + column * 43,
            148 + row * 18,
            15,
          ),
        ),
      );
    },
  };
}

export const TIDE_SHEETS = times(4, (i) => createTideSheet(i + 1));

/** A rolled chart along the y axis of `pose`. */
export function addChartRoll(s: Stage, foot: Vec3, pose: Pose, size: number): void {
  const paper = paint.plain(s.random.pick([0xfcf4dc, 0xf0dcb0, 0xcce4ec, 0xffffff]));
  s.at(foot, pose, () => {
    s.lathe([0, 0, 0], [0.033, 0, 0.033, size, 0.02, size], paper, 12);
    s.cylinder([0, 0, 0], 0.021, size - 0.01, paint.plain(0x786050), 8);
    s.cylinder(
      [0, size * 0.7, 0],
      0.035,
      0.02,
      paint.plain(s.random.pick([0xd04838, 0x3868b0])),
      12,
    );
  });
}

export function addChartBin(s: Stage, foot: Vec3): void {
  s.lathe(foot, [0.15, 0, 0.19, 0.5, 0.2, 0.52, 0.17, 0.5], paint.wood(0xb88450));
  times(10, () =>
    addChartRoll(
      s,
      add(foot, [s.random.spread(0.07), 0.02, s.random.spread(0.07)]),
      { roll: s.random.spread(0.17), pitch: s.random.spread(0.15) },
      s.random.range(0.7, 1.1),
    ),
  );
}
