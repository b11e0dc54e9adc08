/** Sayo laughing with her head back, one hand at her temple and weed on her shoulder. */
import { sayo } from '../../cast/cast/sayo';
import { armStripe, COAT } from '../../cast/cast/sayo/materials';
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { drawRelaxedHand } from '../../cast/kit/hand';
import { ink, strokeShape } from '../../cast/kit/ink';
import { fill, place, type Art } from '../../cast/kit/svg';
import type { Character } from '../../cast/sprite';
import { wind } from '../kit/bend';
import { drawTrickle } from '../props/water';
import { blownHead } from './head';
import { drawLongHair, sayoCuff, sayoTorso, sayoWatch } from './sayo-parts';

const KELP = { base: '#5c9450', shade: '#88a8a0', light: '#c0e078', line: '#24502c' };
const KELP_PROFILE = [0.3, 0.9, 0.6, 1.1, 0.6, 1, 0.5, 0.9, 0.4, 0.6, 0];

/** Raising the nose and mouth towards the eyes reads as a lifted chin. */
const sayoWithChinUp: Character = {
  ...sayo,
  face: { ...sayo.face, nose: [-23, 40], mouth: [-15, 76] },
};

const weed = [
  '-84,178 -124,204 -138,270 -126,350',
  '-100,186 -156,214 -180,270 -176,320',
  '-90,184 -104,230 -94,290',
].map((path) =>
  cel(strokeShape(path, 26, KELP_PROFILE), KELP, {
    round: 6,
    lineWidth: 1.5,
    glaze: ink(path, 2.4, KELP.light),
  }),
);

const huggingArm = cel(
  '-132,210! -166,230 -186,300 -198,380! -208,430 -196,480 -150,506! 40,580! 40,500! -60,446 -112,416! -122,320',
  COAT,
  {
    round: 18,
    trim: armStripe('-200,326 -160,340 -116,338'),
    folds: [
      ['-112,416 -146,430 -180,466', 9],
      ['-198,380 -164,396 -124,396', -7],
    ],
  },
);

const raisedArm: Art = [
  cel(
    '152,200! 192,212 232,270 274,350! 304,400 300,456! 230,470! 176,400 138,340! 136,260',
    COAT,
    {
      round: 18,
      trim: armStripe('146,364 200,340 250,296'),
      folds: [['138,340 158,300 162,250', -7]],
    },
  ),
  place('translate(196 168) rotate(66) scale(0.92)', drawRelaxedHand(SKIN), sayoCuff, sayoWatch),
  cel(
    '178,226! 216,216 252,192! 282,270 308,340! 328,392 330,446 294,480 250,460! 232,404 222,372! 202,300',
    COAT,
    {
      round: 16,
      trim: ink('186,256 226,246 264,220', 1.6, COAT.line),
      shadows: ['236,200! 268,320 238,386! 280,360! 284,490! 350,460! 300,200!'],
      folds: [
        ['222,372 260,360 300,322', -9],
        ['238,420 276,416 320,388', -8],
      ],
    },
  ),
];

export const sayoLaughing: Art = [
  fill('-90,-70 -130,200 -130,420! 190,420! 170,-40 50,-180', '#171a36'),
  drawLongHair(7, [
    '-50,-120 -116,60 -160,260 -250,520',
    '30,0 30,250 30,540',
    '150,-90 176,90 240,270 380,480',
  ]),
  sayoTorso,
  huggingArm,
  place(
    'rotate(18 0 100)',
    blownHead(sayoWithChinUp, wind(-80, 300, 26), {
      closed: 'happy',
      tears: true,
      brow: [-16, -6, 6],
      blush: 0.8,
      mouth: { top: '-26,-9 0,-8 31,-12', bottom: '-26,-9 -18,16 2,30 23,14 31,-12', teeth: 5.5 },
    }),
  ),
  weed,
  raisedArm,
  ['70,250 72,280 68,310', '-160,350 -162,372 -160,392', '270,280 278,310 280,334'].map((path) =>
    drawTrickle(path, 3.6),
  ),
];
