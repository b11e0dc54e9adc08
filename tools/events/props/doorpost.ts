/** The doorpost with four children's heights, and the silted bedroom behind it. In frame space. */
import { oval, sweep } from '../../cast/kit/curve';
import { contour, ink, PEN } from '../../cast/kit/ink';
import { airbrush, clip, fade, fill, linear, place, vertical, type Art } from '../../cast/kit/svg';
import { FRAME } from '../kit/layer';
import { drawCapitals } from './square-capitals';
import { rain, scatter } from './weather';
import { drawWoodGrain } from './wood';

const POST = '580,-100! 1000,-100! 1000,2150! 580,2150!';
const WALL = '-100,-100! 584,-100! 584,2150! -100,2150!';
const WINDOW = '1380,180! 2100,120! 2100,1180! 1380,1140!';

const drawNotch = (path: string, colour: string): Art =>
  ink(path, 10, colour, [0.2, 1, 0.8, 1, 0.3]);

const drawHeightMarks = (colour: string): Art => [
  place('translate(640 716) scale(0.95)', drawCapitals('SAYO', 6.5, colour)),
  drawNotch('606,786 930,786', colour),
  sweep(6, (t) => ink(`${846 + t * 60},768 ${846 + t * 60},784`, 3.5, colour)),
  place('translate(640 822) rotate(-1)', drawCapitals('KOHARU', 7.5, colour)),
  drawNotch('602,894 932,889', colour),
  place('translate(660 950) rotate(-7) scale(0.95)', drawCapitals('NOEMI', 6.5, colour)),
  drawNotch('616,1026 926,986', colour),
  place('translate(626 1070) scale(1.14)', drawCapitals('ITSUKI', 7.5, colour)),
  drawNotch('700,1152 850,1150', colour),
  drawNotch('604,1190 932,1188', colour),
  [
    '826,1186 822,1170 840,1158',
    '834,1186 836,1174 850,1170',
    '874,1146 904,1176',
    '904,1146 874,1176',
  ].map((path) => ink(path, 5.5, colour)),
];

export const carvedDoorpost: Art = [
  clip(
    [WALL],
    fill(WALL, vertical(0, 2048, '#8890a0', '#747888', '#484858')),
    scatter(1, [0, 0, 580, 2048], 60, (random, index) =>
      airbrush(0, 0, random(50, 190), random(40, 200), index % 2 ? '#a8b0b8' : '#404450', 0.3),
    ),
    [260, 330, 560, 610, 900].map((y) =>
      ink(
        `-100,${y} 120,${y + 8} 340,${y - 5} 600,${y + 4}`,
        12,
        '#404448',
        [0.4, 1, 0.3, 0.8, 0.5],
        0.35,
      ),
    ),
    scatter(2, [0, 240, 580, 1300], 60, (random) =>
      ink(`0,0 1,${random(60, 380)}`, random(3, 14), '#383c48', PEN.taper, random(0.1, 0.3)),
    ),
    [
      '580,420 500,470! 470,560! 390,600! 370,690',
      '470,560 490,650! 460,700',
      '0,800 110,850! 150,950! 240,990',
    ].map((path) => ink(path, 4, '#282c3c', PEN.flick, 0.7)),
    fill(WALL, linear([470, 0], [584, 0], [0, '#202034', 0], [1, '#202034', 0.6])),
  ),
  clip(
    [POST],
    fill(
      POST,
      linear(
        [580, 0],
        [1000, 0],
        [0, '#b87840'],
        [0.2, '#dca058'],
        [0.84, '#ecb870'],
        [0.86, '#ffe4b0'],
        [0.88, '#a06840'],
        [1, '#845438'],
      ),
    ),
    place(
      'rotate(90)',
      drawWoodGrain(3, [0, -1000, 2048, 420], 190, '#94542c'),
      drawWoodGrain(4, [0, -940, 2048, 360], 50, '#ffe8b8'),
    ),
    [
      [720, 420],
      [850, 1640],
    ].map(([x, y]) => [
      airbrush(x, y, 34, 64, '#6c3820', 0.85),
      fade(
        0.35,
        sweep(5, (t) => contour(oval(x, y, 10 + t * 46, 20 + t * t * 170), 2.6, '#7c4424')),
      ),
    ]),
    place('translate(-2 3.5)', drawHeightMarks('#fff0c8')),
    drawHeightMarks('#542818'),
  ),
  contour(POST, 4, '#48281c'),
];

export const siltedBedroom: Art = [
  fill(FRAME, vertical(0, 2048, '#3c445c', '#586078', '#303448')),
  airbrush(1700, 700, 900, 1000, '#98acc4', 0.6),
  clip(
    [WINDOW],
    fill(WINDOW, vertical(150, 1180, '#b8cce0', '#e8f0f4', '#b0c4d0')),
    fill('1380,900! 1560,800! 1760,900! 1800,860! 2100,850! 2100,1200! 1380,1200!', '#90a8bc'),
    fill('1560,1060! 1800,950! 2100,1040! 2100,1200! 1560,1200!', '#68849c'),
    ['1900,980 1900,460', '1840,520 1960,520', '1380,560 1650,590 1900,520'].map((path) =>
      ink(path, 9, '#7890a8', PEN.even),
    ),
    rain(5, [1380, 60, 700, 1100], 160, 4),
  ),
  ink('2100,120 1380,180! 1380,1140! 2100,1180', 44, '#384058', PEN.even),
  ['1720,150 1720,1160', '1380,640 2100,630'].map((path) => ink(path, 24, '#404860', PEN.even)),
  fill(
    '1400,1440! 1600,1390 1800,1420 1960,1350 2100,1380! 2100,1800! 1400,1760!',
    vertical(1350, 1800, '#949cac', '#4c5064', '#303044'),
  ),
];
