/** A child's bicycle bell with its wrapping paper and job label. The origin is the dome's centre. */
import { STEEL } from '../../cast/cast/koharu/materials';
import { cel, type Material } from '../../cast/kit/cel';
import { oval } from '../../cast/kit/curve';
import { band, contour, dashes, ink, PEN } from '../../cast/kit/ink';
import { airbrush, blur, fill, linear, place, vertical, type Art } from '../../cast/kit/svg';
import { drawCapitals } from './square-capitals';
import { scatter } from './weather';

const BROWN_PAPER: Material = {
  base: '#b88858',
  shade: '#b098a8',
  light: '#e8c090',
  line: '#583828',
};
const CHROME: Material = {
  ...STEEL,
  line: '#242844',
  base: linear(
    [-180, 0],
    [180, 0],
    [0, '#485480'],
    [0.22, '#e0ecff'],
    [0.45, '#606890'],
    [0.8, '#ffe8c8'],
    [1, '#585878'],
  ),
};
const CORD_COLOUR = '#ff8040';

export const wrappingPaper = cel(
  '-246,-40! -236,-84! -240,-150! -110,-150! -30,-166! 70,-158! 216,-190! 226,-90! 246,-20! 244,80! 272,196! 170,208! 90,232! -30,226! -250,256! -244,190! -262,140! -250,50!',
  BROWN_PAPER,
  {
    lineWidth: 3,
    lights: ['70,-150! 210,-176! 150,-40!', '270,80! 290,180! 150,130!'],
    shadows: [
      '-236,-84! -110,0! -268,50! -300,-40!',
      '-110,-150! -30,-196! -30,-40!',
      '232,-90! 306,-20! 140,30!',
      '-210,190! -100,110! -30,262! -170,286!',
      '170,230! 90,300! 70,130!',
    ],
    folds: [
      ['-220,-160 -160,-90! -100,-50', 14],
      ['210,-176 170,-100! 100,-50', -14],
      ['290,180 210,150! 120,90', 14],
      ['-296,140 -220,120! -120,70', -14],
      ['-30,262 -10,210! 0,120', 12],
      ['270,80 220,70! 140,40', 10],
    ],
    glaze: airbrush(-10, 110, 270, 150, '#301c30', 0.85),
  },
);

const dome = cel(
  '-176,30! -160,-56 -96,-124 0,-146 44,-141! 70,-126 100,-120! 160,-56 176,30! 110,86 0,104 -110,86',
  { ...CHROME, base: vertical(-146, 104, '#7890d0', '#c8d8f8', '#fff0e8', '#8890b8') },
  {
    lineWidth: 3.6,
    glaze: [
      blur(
        3,
        fill(
          '-180,-10! -130,4! -124,-20! -84,-6! -80,22! -20,32! 40,30! 46,2! 84,-16! 118,-6! 122,8! 180,-20! 180,22! 100,62 0,74 -100,62 -180,26!',
          '#2c3058',
          0.92,
        ),
        ink('-170,34 -100,76 0,92 100,76 170,34', 22, '#e0a478'),
        ink('-146,-30 -118,-82 -60,-118', 20, '#fff', PEN.taper, 0.9),
        ink('150,-40 132,-76 104,-102', 16, '#404c88', PEN.taper, 0.6),
        fill('40,-134! 44,-104 72,-88 102,-112! 72,-108', '#384478', 0.75),
        ink('40,-100 70,-80 106,-100', 8, '#fff'),
      ),
      [
        [-104, 24],
        [70, 30],
        [98, 22],
      ].map(([x, y]) => fill(oval(x, y, 5, 7), '#ffc878')),
      airbrush(104, -44, 52, 46, '#ffd898'),
      scatter(6, [-150, -110, 300, 170], 40, (random) =>
        place(
          `scale(${random(0.5, 1.3)})`,
          fill(oval(0, 0, 3.6, 2.8), '#485078', 0.7),
          ink('-4,2 0,4 4,2', 2, '#fff'),
        ),
      ),
    ],
  },
);

export const bicycleBell: Art = [
  cel('-50,130! 50,130! 56,176 40,204! -40,204! -56,176', CHROME, {
    lineWidth: 3,
    trim: fill(oval(0, 176, 30, 18), '#382838'),
  }),
  cel('-140,62! -206,66! -232,48 -268,56 -280,88 -256,112 -214,102! -130,108!', CHROME, {
    lineWidth: 3.4,
    trim: [
      fill(oval(-246, 80, 40, 36), '#d0dcf4'),
      ink('-210,76 -140,76', 9, '#fff'),
      [-262, -248, -234].map((x) => ink(`${x},62 ${x + 4},100`, 4, '#586490')),
    ],
  }),
  cel('-164,40! 164,40! 156,92! 100,138 0,154 -100,138 -156,92!', CHROME, {
    lineWidth: 3.4,
    glaze: ink('-170,44 -110,94 0,112 110,94 170,44', 20, '#181c38', PEN.even, 0.85),
  }),
  dome,
  ink('-172,32 -110,83 0,100 110,83 172,32', 6, '#fff'),
  fill(oval(-4, -84, 34, 19), '#384478', 0.6),
  cel('-28,-92! -20,-112 0,-119 20,-112 28,-92! 0,-78', STEEL, { round: 9, lineWidth: 3 }),
];

export const jobLabel: Art = [
  place(
    'translate(126 238) rotate(10) scale(0.9)',
    fill('-36,0! 0,-50! 270,-50! 270,104! 0,104! -36,54!', '#301c30', 0.3),
    cel(
      '-30,-26! 6,-70! 276,-70! 276,86! 6,86! -30,42!',
      { ...BROWN_PAPER, base: '#ecc890' },
      {
        lineWidth: 3,
        round: 10,
        trim: [
          place('translate(44 -48) scale(0.84)', drawCapitals('ITSUKI', 6.5, '#302840')),
          [14, 38, 62].map((y, index) =>
            dashes(`44,${y} ${256 - index * 26},${y}`, 3, '#6c5048', 30 + index * 7, 9),
          ),
          fill(oval(0, 8, 9), BROWN_PAPER.line),
          contour(oval(0, 8, 15), 7, '#b85c40'),
        ],
      },
    ),
  ),
  ['20,186 60,236 126,244', '34,184 84,206 126,242'].map((path) =>
    band(path, 7, CORD_COLOUR, '#8c3420'),
  ),
];
