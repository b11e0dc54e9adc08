/** The drowned level crossing's mast. The origin is the top of its roof; the water is at y = 1100. */
import { cel } from '../../cast/kit/cel';
import { oval, sweep } from '../../cast/kit/curve';
import { band, contour, ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, place, type Art, type Box } from '../../cast/kit/svg';
import { scatter } from './weather';

const YELLOW_PAINT = { base: '#e8b848', shade: '#a890a8', light: '#ffe498', line: '#30242c' };
const IRON = { base: '#54484c', shade: '#9090b8', light: '#8c98b0', line: '#1c2034' };
const BRONZE = { base: '#a87848', shade: '#907c9c', light: '#e8c080', line: '#38242c' };
const RED_GLASS = { base: '#8c2c38', shade: '#8870a0', light: '#d06060', line: '#28101c' };
const BLACK_PAINT = '#302c3c';

const drawRust = (seed: number, box: Box, count: number): Art =>
  scatter(seed, box, count, (random) => [
    fill(oval(0, 0, random(1, 5), random(1, 4)), '#7c4028', random(0.3, 0.8)),
    ink(`0,0 0,${random(10, 50)}`, random(2, 6), '#8c4c2c', PEN.flick, 0.3),
  ]);

const drawBoard = (degrees: number): Art =>
  place(
    `translate(0 300) rotate(${degrees})`,
    cel('-160,-24! 160,-24! 160,24! -160,24!', YELLOW_PAINT, {
      round: 6,
      trim: [
        [-104, -36, 36, 104].map((x) =>
          ink(`${x - 12},34 ${x + 12},-34`, 31, BLACK_PAINT, PEN.even),
        ),
        drawRust(degrees + 90, [-160, -26, 320, 48], 46),
      ],
    }),
  );

const signalLamp: Art = [
  cel(oval(0, 0, 60), IRON, { round: 10, trim: drawRust(4, [-60, -60, 120, 110], 22) }),
  cel(oval(0, 4, 37), RED_GLASS, {
    trim: [12, 21, 29].map((radius) => contour(oval(0, 4, radius), 1.2, '#b04c50')),
    shadows: ['-44,6! 0,-10 44,6! 44,-44! -44,-44!'],
    glaze: ink('28,12 20,28 4,35', 5, '#ffc8a0', PEN.taper, 0.8),
  }),
  cel('-46,4! -34,-34 0,-48 34,-34 46,4! 28,-20 0,-28 -28,-20', IRON),
];

const bell: Art = [
  [-54, 54].map((x) => band(`${x},40 ${x},160`, 6, IRON.base, IRON.line)),
  cel(oval(4, 138, 10), IRON),
  cel('-6,40! 6,40! 8,54! 26,68 32,104 45,128! 0,134 -45,128! -32,104 -26,68 -8,54!', BRONZE, {
    round: 14,
    trim: [drawRust(7, [-36, 56, 72, 70], 26), ink('-38,116 0,121 38,116', 2, BRONZE.line)],
    glaze: fill(oval(22, 126, 7, 4), '#fff4c0'),
  }),
  cel('0,0! 40,26 88,42! 0,52 -88,42! -40,26', IRON, {
    round: 12,
    trim: drawRust(9, [-70, 10, 140, 34], 20),
  }),
  cel('-64,156! 64,156! 60,168! -60,168!', IRON),
];

export const crossingMast: Art = [
  cel('-19,164! 19,164! 21,1100! 0,1104 -21,1100!', YELLOW_PAINT, {
    trim: [
      sweep(9, (t) => ink(`-40,${230 + t * 840} 40,${190 + t * 840}`, 47, BLACK_PAINT, PEN.even)),
      drawRust(2, [-20, 170, 40, 920], 130),
    ],
    shadows: ['-24,160! -6,160! -6,1110! -24,1110!'],
    glaze: airbrush(0, 1100, 70, 170, '#24483c', 0.9),
  }),
  bell,
  drawBoard(38),
  drawBoard(-38),
  band('-80,490 80,490', 14, IRON.base, IRON.line),
  [-80, 80].map((x) => place(`translate(${x} 490)`, signalLamp)),
  cel(
    '-36,600! 36,600! 36,690! -36,690!',
    { ...IRON, base: '#8c9498' },
    {
      round: 10,
      trim: [
        contour('-27,610! 27,610! 27,680! -27,680!', 1.4, IRON.line),
        fill(oval(18, 646, 4), IRON.line),
        drawRust(5, [-36, 596, 72, 80], 24),
      ],
    },
  ),
];
