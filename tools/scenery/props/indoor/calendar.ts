import { circle, line, rect, text, type Artwork } from '../../kit/atlas';
import { times } from '../../kit/math';

/** The fishing co-operative's tide calendar, which hangs in most rooms on the island. */
export const TIDE_CALENDAR: Artwork = {
  size: [240, 360],
  draw(pen) {
    rect(pen, '#fcf6e8', 0, 0, 240, 360);
    rect(pen, '#8cd0ec', 12, 18, 216, 130);
    circle(pen, '#f06848', 170, 70, 28);
    times(3, (row) =>
      line(
        pen,
        ['#fff', '#3c8cd0', '#245ca8'][row],
        18,
        times(42, (i) => [18 + i * 5, 104 + row * 16 + Math.sin(i * 0.5 + row) * 5]),
      ),
    );
    rect(pen, '#384060', 0, 0, 240, 10);
    text(pen, '#c84434', '潮見表', 120, 174, 30);
    times(31, (day) => {
      const cell = day + 3;
      text(
        pen,
        cell % 7 ? '#384060' : '#d84434',
        `${day + 1}`,
        27 + (cell % 7) * 31,
        212 + Math.floor(cell / 7) * 30,
        19,
      );
    });
  },
};
