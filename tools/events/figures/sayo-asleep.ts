/** Sayo as Itsuki pictures her under the water, with her hair adrift. In head space. */
import { sayo } from '../../cast/cast/sayo';
import { LENGTHS } from '../../cast/cast/sayo/hair';
import { armStripe, COAT } from '../../cast/cast/sayo/materials';
import { cel } from '../../cast/kit/cel';
import { fill, place, type Art } from '../../cast/kit/svg';
import type { Field } from '../kit/bend';
import { mirrored } from './back-view';
import { blownHead } from './head';
import { drawLongHair, sayoTorso } from './sayo-parts';

const DRIFTING_HAIR = { ...LENGTHS, paint: '#364680', gleam: 0.46 };

const spreadHair: Field = ([x, y]) => [x * (1 + (Math.max(0, y) / 380) ** 2), y];

const sleeve = cel(
  '146,204! 186,220 222,290 262,390! 300,470 330,640! 230,660! 196,500 134,350!',
  COAT,
  {
    round: 20,
    trim: armStripe('136,364 190,344 240,310'),
    folds: [['262,390 236,430 196,450', 8]],
  },
);

export const sayoAsleep: Art = [
  fill('-130,-60 -170,300! 190,300! 140,-60 0,-190', '#1c2248'),
  drawLongHair(
    14,
    [
      '-90,-150 -190,-70 -300,-90 -400,-180 -540,-170',
      '-100,-80 -190,70 -320,110 -450,60 -620,130',
      '-60,0 -130,190 -260,300 -330,430 -460,520',
    ],
    DRIFTING_HAIR,
  ),
  drawLongHair(
    15,
    [
      '100,-150 200,-80 310,-120 390,-230 520,-270',
      '110,-80 200,50 330,60 470,-10 640,30',
      '60,0 160,180 300,240 410,350 560,380',
    ],
    DRIFTING_HAIR,
  ),
  place('translate(14 6)', mirrored(sleeve)),
  sayoTorso,
  sleeve,
  place(
    'rotate(-9 0 100)',
    blownHead(sayo, spreadHair, {
      closed: 'rest',
      brow: [-5, -1, 3],
      blush: 0.3,
      mouth: { top: '-14,-2 0,2 17,-3' },
    }),
  ),
];
