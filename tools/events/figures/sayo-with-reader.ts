/** Sayo after three nights awake, holding the reader in front of her. In head space. */
import { sayo } from '../../cast/cast/sayo';
import { BLUE_BLACK } from '../../cast/cast/sayo/hair';
import { armStripe, COAT } from '../../cast/cast/sayo/materials';
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { flyaways } from '../../cast/kit/hair';
import { drawFinger } from '../../cast/kit/hand';
import { airbrush, fill, place, type Art } from '../../cast/kit/svg';
import { wind } from '../kit/bend';
import { mirrored } from './back-view';
import { blownHead } from './head';
import { drawLongHair, sayoTorso } from './sayo-parts';

const sleeve = cel(
  '146,204! 186,222 214,290 244,390! 280,470 296,540 270,584! 140,584! 126,340',
  COAT,
  {
    round: 20,
    trim: armStripe('126,350 180,340 232,314'),
    folds: [
      ['244,390 226,430 200,450', 8],
      ['292,530 260,520 230,530', -8],
    ],
  },
);

export const sayoWithReader: Art = [
  fill('-140,-60 -140,420! 160,420! 130,-60 -10,-190', '#171a36'),
  drawLongHair(12, [
    '-116,-100 -146,100 -190,300 -240,560',
    '0,0 0,250 0,560',
    '96,-110 140,90 196,290 260,540',
  ]),
  place('translate(14 6)', mirrored(sleeve)),
  sayoTorso,
  sleeve,
  place(
    'translate(0 14) rotate(-8 0 100)',
    blownHead(sayo, wind(-40, 300, -14), {
      open: 0.92,
      slant: -6,
      squint: 3,
      gaze: [2, -1],
      brow: [-13, 3, 11],
      blush: 0.4,
      tears: true,
      mouth: { top: '-12,4 -5,0 1,1 8,0 14,4' },
    }),
    flyaways(
      [
        '-20,-204 20,-232 76,-222',
        '-96,-176 -150,-150 -176,-90',
        '110,-160 166,-100 170,-10 196,60',
        '-100,-20 -96,50 -66,96',
      ],
      BLUE_BLACK,
      1.6,
    ),
    [-68, 50].map((x) => airbrush(x, 34, 36, 9, '#9070b0', 0.25)),
  ),
];

/** Her hand round the right edge of the reader, which is the line x = 0. */
export const sayoReaderHand: Art = [
  cel('2,-52! 24,-44 38,-10 40,40 28,76 2,90!', SKIN, { round: 10, lineWidth: 1.7 }),
  drawFinger('28,52 4,46 -22,48', 17, SKIN),
  drawFinger('32,28 0,20 -36,24', 19, SKIN),
  drawFinger('30,4 -2,-4 -42,2', 20, SKIN),
  drawFinger('24,-22 -2,-34 -36,-32', 19, SKIN),
];
