/** The bow of a clinker dinghy, in picture pixels, and a hurricane lamp. */
import { cel } from '../../cast/kit/cel';
import { oval, resample, sweep } from '../../cast/kit/curve';
import { band, ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, place, type Art } from '../../cast/kit/svg';
import { scatter } from './weather';

const WOOD = { base: '#b88454', shade: '#9880a0', light: '#f0c488', line: '#40241c' };
const HULL_PAINT = { base: '#b8ccd0', shade: '#8c94bc', light: '#fff', line: '#28344c' };
const TIN = { base: '#b8483c', shade: '#9878a0', light: '#ffa070', line: '#401820' };

const NEAR_GUNWALE = '850,1330! 1000,1438 1240,1530 1640,1622 2100,1680';
const FAR_GUNWALE = '850,1330! 1120,1322 1500,1346 2100,1430';
const WATERLINE = '2100,1960! 1600,1860 1200,1722 930,1570!';

const drawGunwale = (path: string, width: number): Art => [
  band(path, width, WOOD.base, WOOD.line),
  place(`translate(0 ${-width / 4})`, ink(path, width / 4, WOOD.light, PEN.flick)),
  resample(path, 14).map(([x, y]) => fill(oval(x, y + 3, 2.4), WOOD.line)),
];

const drawStrake = (gunwale: string, drop: number): Art =>
  place(
    `translate(${drop / 5} ${drop})`,
    ink(gunwale, 3, HULL_PAINT.line, PEN.even, 0.8),
    place('translate(0 8)', ink(gunwale, 14, HULL_PAINT.line, PEN.even, 0.22)),
  );

const drawScuffs = (seed: number, colour: string): Art =>
  scatter(seed, [860, 1330, 1200, 600], 260, (random) => {
    const length = random(30, 160);
    return ink(
      `0,0 ${length},${length * 0.22}`,
      random(1, 5),
      colour,
      PEN.taper,
      random(0.15, 0.5),
    );
  });

export const dinghyInterior: Art = [
  cel(`${FAR_GUNWALE}! 2100,1700! 1240,1560! 870,1400!`, WOOD, {
    trim: [
      [46, 96, 150, 206].map((drop) => drawStrake(FAR_GUNWALE, drop)),
      drawScuffs(3, WOOD.line),
      resample(FAR_GUNWALE, 10)
        .slice(1)
        .map(([x, y]) =>
          band(`${x},${y} ${x - 8},${y + 120} ${x - 60},${y + 260}`, 15, WOOD.base, WOOD.line),
        ),
    ],
    glaze: airbrush(1600, 1620, 800, 220, '#301c30', 0.8),
  }),
  cel(
    '1880,1440! 2030,1464! 1930,1680! 1730,1650!',
    { ...WOOD, base: '#d8a870' },
    { round: 14, trim: drawScuffs(5, WOOD.line) },
  ),
  drawGunwale(FAR_GUNWALE, 18),
];

export const dinghyHull: Art = [
  cel(`${NEAR_GUNWALE}! ${WATERLINE} 872,1460`, HULL_PAINT, {
    trim: [
      place('translate(0 30)', ink(NEAR_GUNWALE, 60, '#3c7c94', PEN.even)),
      [62, 120, 176, 230].map((drop) => drawStrake(NEAR_GUNWALE, drop)),
      drawScuffs(8, '#5c4c48'),
    ],
    glaze: [
      ink(WATERLINE, 110, '#203848', PEN.even, 0.3),
      ink(WATERLINE, 44, '#183038', PEN.even, 0.7),
    ],
  }),
  drawGunwale(NEAR_GUNWALE, 26),
  cel('828,1290! 858,1286! 888,1450 944,1576! 920,1570! 862,1456', WOOD, { round: 8 }),
];

/** Hangs from the origin. The flame is at (0, 190). */
export const hurricaneLamp: Art = [
  band('-52,120 -44,40 0,0 44,40 52,120', 3.4, '#887878', TIN.line),
  [-1, 1].map((side) =>
    band(
      `${side * 20},96 ${side * 52},116 ${side * 62},180 ${side * 52},256`,
      10,
      TIN.base,
      TIN.line,
    ),
  ),
  cel(
    '-22,124! 22,124! 42,190 26,234! -26,234! -42,190',
    { ...TIN, base: '#ffd080', line: '#d08040' },
    {
      glaze: [airbrush(0, 190, 48, 66, '#fffce8'), fill('0,158! 11,198 0,214 -11,198', '#fff')],
    },
  ),
  ['-36,156 36,222', '36,156 -36,222'].map((guard) => ink(guard, 2, '#a05830', PEN.even, 0.7)),
  cel('-28,84! -16,72! 16,72! 28,84! 18,88! 20,112! 32,126! -32,126! -20,112! -18,88!', TIN, {
    round: 8,
    trim: sweep(4, (t) => fill(oval(t * 24 - 12, 102, 2, 4), '#ffe8a0')),
  }),
  cel('-30,232! 30,232! 34,246! 58,256! 62,288! 0,296 -62,288! -58,256! -34,246!', TIN, {
    round: 14,
    glaze: ink('-54,257 0,262 54,257', 5, '#ffd090'),
  }),
];
