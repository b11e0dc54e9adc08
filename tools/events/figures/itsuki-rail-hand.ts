/** Itsuki's left hand as he sees it, closed over a rail 80 thick whose centre line is y = 0. */
import { COTTON } from '../../cast/cast/koharu/materials';
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, clip, type Art } from '../../cast/kit/svg';

/** From the little finger to the index finger. The tips curl out of sight beyond the rail. */
const FINGERS = [
  '-92,40! -98,-4 -96,-36 -80,-50 -60,-42 -54,-6 -48,30!',
  '-52,26! -57,-20 -55,-54 -36,-70 -14,-58 -9,-22 -6,20!',
  '-8,18! -7,-26 -3,-62 18,-77 39,-62 41,-24 40,20!',
  '40,22! 46,-20 54,-54 76,-66 95,-48 93,-10 86,40!',
];
const KNUCKLES = [
  [-72, 26],
  [-30, 10],
  [16, 4],
  [64, 14],
];
const OUTER_EDGE = '-250,440 -158,270 -98,180! -96,120 -96,60 -94,22';
const INNER_EDGE =
  '88,20 88,52 102,60 126,38 146,14 168,6 180,20 170,56 138,108 84,166 14,222! -30,320 -90,500';
const SLEEVE =
  '-236,380! -150,400 -56,456! -66,500 -92,530! -100,640 -160,800! -500,800! -400,600 -286,456! -270,410';

/** Everything except the stretch of rail under which the thumb is hooked. */
const VISIBLE_AREA = '-600,-120! 112,-120! 112,32! 300,10! 300,900! -600,900!';

export const itsukiRailHand: Art = clip(
  [VISIBLE_AREA],
  [
    FINGERS.map((shape) =>
      cel(shape, SKIN, {
        round: 11,
        lineWidth: 2.4,
        glaze: airbrush(0, -74, 220, 52, '#d88888', 0.85),
      }),
    ),
    cel(`${OUTER_EDGE}! -30,4 16,-2 64,8! ${INNER_EDGE}! -200,500!`, SKIN, {
      lineWidth: 2.6,
      edges: [OUTER_EDGE, INNER_EDGE],
      shadows: [
        '176,30! 128,96 66,150 -6,204! -56,310 -100,390! -240,350! -260,520! 20,520! 200,100!',
      ],
      folds: [
        ['90,52 82,76 62,104', 6],
        ['-96,184 -82,178 -70,186', 3],
      ],
      glaze: [
        airbrush(150, 44, 70, 44, '#b87888', 0.8),
        airbrush(-104, 110, 36, 120, '#f0b0a8', 0.6),
        KNUCKLES.map(([x, y]) => [
          ink(
            `${x + 6},${y + 24} ${x * 0.7 - 8},${y + 76} ${x * 0.35 - 26},${y + 130}`,
            8,
            SKIN.shade,
            PEN.taper,
            0.3,
          ),
          ink(
            `${x - 13},${y + 14} ${x},${y + 7} ${x + 13},${y + 14}`,
            2,
            SKIN.line,
            PEN.taper,
            0.45,
          ),
        ]),
      ],
    }),
    KNUCKLES.map(([x, y]) =>
      ink(
        `${x * 1.1 - 10},${y - 52} ${x * 1.1},${y - 56} ${x * 1.1 + 10},${y - 52}`,
        1.8,
        SKIN.line,
        PEN.taper,
        0.6,
      ),
    ),
    cel(SLEEVE, COTTON, {
      round: 26,
      lineWidth: 3,
      folds: [
        ['-286,456 -190,476 -60,556', -18],
        ['-250,410 -170,432 -80,486', -8],
        ['-240,480 -290,600 -320,760', 24],
        ['-130,520 -190,620 -220,780', 20],
      ],
    }),
  ],
);
