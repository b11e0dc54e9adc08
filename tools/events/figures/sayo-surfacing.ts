/** Sayo just out of the water, gasping, with one fist in Itsuki's shirt. The surface is y = 380. */
import { sayo } from '../../cast/cast/sayo';
import { BLUE_BLACK, LENGTHS } from '../../cast/cast/sayo/hair';
import { armStripe, COAT } from '../../cast/cast/sayo/materials';
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { hair, lock } from '../../cast/kit/hair';
import { drawGrippingHand } from '../../cast/kit/hand';
import { fill, place, type Art } from '../../cast/kit/svg';
import type { Field } from '../kit/bend';
import { drawTrickle } from '../props/water';
import { blownHead } from './head';
import { drawLongHair, sayoCuff, sayoTorso, sayoWatch } from './sayo-parts';

/** Pulls the hair in towards the neck and gathers its ends into clumps. */
const soakHair: Field = ([x, y]) => {
  const weight = Math.min(1, Math.max(0, y + 130) / 130);
  return [
    x * (1 - Math.max(0, y) / 1900) + weight * (5 * Math.sin(x / 8) + 4 * Math.sin(y / 30)),
    y,
  ];
};

const clingingStrands = hair(
  [
    lock('-16,-150 -16,-70 -8,-10 6,34 30,62', 15),
    lock('-20,-120 -24,-40 -18,6 -24,34', 7),
    lock('-104,-70 -108,10 -94,56 -66,82 -48,86', 9),
    lock('98,-40 96,30 74,68 38,86', 10),
    lock('92,-60 94,20 72,70 60,130 70,200', 8),
  ],
  { ...BLUE_BLACK, shine: undefined, shadows: [] },
);

const shoulderLocks = hair(
  [
    lock('-116,60 -108,170 -122,260 -104,340 -122,430', 34),
    lock('-104,100 -84,200 -92,290 -66,400', 12),
    lock('126,60 140,170 184,230 186,320 212,430', 30),
    lock('110,100 98,220 110,300 84,410', 14),
  ],
  LENGTHS,
);

const tiltHead = (art: Art): Art => place('rotate(9 0 90)', art);

export const sayoSurfacing: Art = [
  fill('-110,-60 -134,300! 170,300! 156,-60 30,-190', '#171a36'),
  drawLongHair(2, [
    '-76,-110 -116,80 -140,260 -190,520',
    '20,0 20,250 20,520',
    '130,-100 142,90 176,260 250,520',
  ]),
  cel('-132,210! -168,228 -196,290 -240,400! -130,420! -134,300', COAT, {
    round: 18,
    trim: armStripe('-220,310 -176,334 -130,340'),
  }),
  sayoTorso,
  cel('154,202! 190,220 212,280 226,350! 238,430! 134,430! 132,340 138,260', COAT, {
    round: 20,
    trim: armStripe('128,336 176,334 228,316'),
    folds: [
      ['134,320 154,290 160,240', -6],
      ['212,280 190,300 160,306', 6],
    ],
  }),
  shoulderLocks,
  tiltHead([
    blownHead(sayo, soakHair, {
      open: 1.14,
      slant: 3,
      squint: 2,
      gaze: [-7, 0],
      irisScale: 0.92,
      brow: [12, 4, -3],
      blush: 0.35,
      mouth: { top: '-15,5 -7,-4 4,-5 18,5', bottom: '-15,5 -8,14 2,16 12,13 18,5', teeth: 3.5 },
    }),
    clingingStrands,
    [
      '-72,32 -74,56 -64,82',
      '66,34 66,50 60,62',
      '-20,116 -17,130 -16,146',
      '26,84 24,98 18,110',
    ].map((path) => drawTrickle(path, 3.4)),
  ]),
];

export const sayoFloatingHair: Art = place(
  'translate(0 376) scale(1 0.3)',
  drawLongHair(5, [
    '150,-30 290,-110 400,-60 540,-130',
    '170,0 290,60 400,40 520,130',
    '110,0 150,150 270,220 300,380',
  ]),
);

export const sayoGrippingArm: Art = [
  place(
    'translate(-178 290) rotate(30) scale(0.86)',
    drawGrippingHand(SKIN, []),
    sayoCuff,
    sayoWatch,
  ),
  cel(
    '-120,278! -70,306 -30,322! -6,344 60,384 150,440! 60,470! -70,420! -110,384 -160,348! -146,310',
    COAT,
    {
      round: 14,
      shadows: ['-156,330! -90,360 -40,372! -56,382! 60,430! 60,480! -170,400!'],
      folds: [
        ['-30,322 -38,356 -66,396', 8],
        ['-92,294 -114,324 -128,368', 0],
      ],
    },
  ),
];
