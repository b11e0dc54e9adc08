/** Gate Nine's steel leaf and its concrete post, from the side. Each has its edge on x = 0. */
import { cel, type Material } from '../../cast/kit/cel';
import { oval, sweep } from '../../cast/kit/curve';
import { ink, PEN } from '../../cast/kit/ink';
import {
  airbrush,
  clip,
  fade,
  fill,
  linear,
  place,
  repeatRadially,
  vertical,
  type Art,
  type Box,
} from '../../cast/kit/svg';
import { scatter } from './weather';

const SHELL: Material = { base: '#a8b4a8', shade: '#9898b8', light: '#fff', line: '#343c48' };

const getColumnPath = (left: number, right: number): string =>
  `${left},-300! ${right},-300! ${right},2400! ${left},2400!`;

const rivet: Art = [
  fill(oval(-2, 8, 14, 16), '#101c34', 0.55),
  fill(oval(0, 0, 13), vertical(-13, 13, '#a4c4d4', '#4c6c88', '#2c405c')),
  ink('-5,-8 3,-9 9,-3', 3, '#f0fcff'),
];

const drawStreaks = (seed: number, box: Box, count: number, colour: string): Art =>
  scatter(seed, box, count, (random) => {
    const length = random(90, 420);
    return ink(
      `0,0 ${random(-3, 3)},${length}`,
      random(5, 34),
      linear([0, 0], [0, length], [0, colour], [1, colour, 0]),
      [0.3, 1, 0.7, 0.5, 0.2],
      random(0.2, 0.6),
    );
  });

const drawChips = (seed: number, box: Box, count: number, colour: string): Art =>
  scatter(seed, box, count, (random) =>
    place(
      `rotate(${random(50, 130)}) scale(${random(0.4, 1.3) ** 3} ${random(0.3, 1.2)})`,
      fill('-14,0! -8,-7! 0,-4! 9,-8! 16,1! 6,4! 2,9! -6,5!', colour, random(0.4, 0.9)),
    ),
  );

const barnacle: Art = [
  fill(oval(-3, 9, 22), '#101c30', 0.45),
  cel('-21,4! -16,-13! 0,-20! 17,-13! 22,5! 11,19! -10,19!', SHELL, {
    lineWidth: 1.6,
    trim: [
      fill('-24,0! 0,-2! 16,24! -20,24!', '#7884a4', 0.7),
      repeatRadially(9, ink('0,-8 1,-21', 1.6, SHELL.line, PEN.taper, 0.6)),
      fill(oval(3, -5, 4, 7), '#404858'),
    ],
  }),
];

const drawWeed = (seed: number, box: Box, count: number): Art =>
  scatter(seed, box, count, (random, index) => {
    const length = random(7, 17) ** 2;
    const path = `0,0 ${random(-9, 9)},${length * 0.35} ${random(-4, 18)},${length * 0.7} ${random(4, 26)},${length}`;
    return [
      ink(
        path,
        random(12, 30),
        ['#183c3c', '#28544a', '#44704c'][index % 3],
        [0.6, 1, 0.5, 0.85, 0.4, 0.5, 0],
      ),
      ink(path, 2.4, '#b8e090', PEN.taper, 0.4),
    ];
  });

const drawRib = (y: number): Art =>
  place(
    `translate(0 ${y})`,
    fill(
      '-1100,60! -150,60! -150,190! -1100,190!',
      linear([0, 60], [0, 190], [0, '#101838', 0.7], [0.7, '#101838', 0.4], [1, '#101838', 0]),
    ),
    drawStreaks(y, [-1000, 56, 840, 8], 24, '#b8602c'),
    fill('-1100,0! -150,0! -150,66! -1100,66!', vertical(0, 66, '#6890a8', '#3c5c7c')),
    ink('-1100,0 -150,0', 7, '#d8f4fc', [0.3, 0.8, 0.5, 1]),
    sweep(11, (t) => place(`translate(${-1000 + t * 800} 32)`, rivet)),
  );

export const gateLeaf: Art = [
  clip(
    [getColumnPath(-1100, 0)],
    fill(getColumnPath(-1100, 0), vertical(0, 2048, '#5088a4', '#386484', '#24405c', '#162440')),
    scatter(2, [-1000, 0, 900, 2000], 50, (random, index) =>
      airbrush(
        0,
        0,
        random(60, 170),
        random(100, 260),
        ['#78b4c0', '#1c2c54', '#8c5c4c'][index % 3],
        0.25,
      ),
    ),
    place(
      'translate(-440 520) scale(2.5)',
      ink(
        '92,56 74,87 44,96 14,80 6,48 20,13 52,2 83,19 93,62 85,116 58,152 16,152',
        25,
        '#dce8e8',
        PEN.even,
      ),
    ),
    drawChips(3, [-620, 380, 480, 680], 190, '#3c6888'),
    [230, 1130, 1900].map(drawRib),
    clip(
      [getColumnPath(-150, -26)],
      fill(getColumnPath(-150, -26), vertical(0, 2048, '#ffd858', '#eab03c', '#80683c')),
      sweep(12, (_, index) =>
        place(
          `translate(0 ${index * 230 - 300})`,
          fill('-150,110! -26,0! -26,115! -150,225!', '#242840'),
        ),
      ),
      drawChips(4, [-150, 0, 130, 2048], 190, '#7c4430'),
    ),
    fill(getColumnPath(-164, -150), '#101830', 0.6),
    sweep(20, (_, index) => place(`translate(-120 ${index * 115 - 60})`, rivet)),
    fill(
      getColumnPath(-28, 0),
      linear([-28, 0], [0, 0], [0, '#20283c'], [0.3, '#6c8098'], [0.75, '#d8ecf8'], [1, '#506480']),
    ),
    drawStreaks(5, [-1000, -100, 1000, 1900], 70, '#14203c'),
    fade(0.5, drawStreaks(6, [-700, -100, 700, 1500], 40, '#c8f0ff')),
    drawChips(7, [-1000, 0, 850, 2048], 200, '#96583c'),
  ),
  [
    [-70, 1330],
    [-230, 1440],
    [-90, 1560],
    [-480, 1520],
    [-700, 1420],
    [-300, 1700],
    [-80, 1790],
    [-600, 1760],
  ].map(([x, y], seed) => [
    airbrush(x - 50, y, 110, 190, '#244c40', 0.8),
    scatter(seed, [x, y, 0, 0], 40, (random) =>
      place(
        `translate(${random(-50, 30) + random(-60, 40)} ${random(-70, 70) + random(-60, 60)}) scale(${random(0.45, 0.92) ** 2})`,
        barnacle,
      ),
    ),
  ]),
  drawWeed(8, [-520, 1122, 330, 14], 26),
  drawWeed(9, [-940, 1122, 260, 14], 18),
  drawWeed(10, [-800, 222, 260, 14], 16),
];

export const gatePost = clip(
  [getColumnPath(0, 700)],
  fill(getColumnPath(0, 700), vertical(0, 2048, '#a8b0c4', '#68789c', '#3c4c74', '#202c4c')),
  fill(getColumnPath(0, 110), vertical(0, 2048, '#7888b0', '#283454')),
  fill(getColumnPath(30, 76), '#242c4c'),
  sweep(7, (t) => ink(`110,${t * 2000} 700,${t * 2000}`, 7, '#485478', PEN.even, 0.6)),
  drawChips(13, [110, 0, 400, 2000], 260, '#384868'),
  [220, 340].map((x) => ink(`${x},-300 ${x},2400`, 16, '#583c44', PEN.even)),
  sweep(17, (t) => ink(`220,${t * 2000} 340,${t * 2000}`, 13, '#a8704c', PEN.even)),
  drawStreaks(11, [110, -100, 500, 1900], 70, '#485c78'),
  drawStreaks(12, [0, 1300, 520, 200], 90, '#1c4448'),
);
