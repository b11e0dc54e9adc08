/** Sayo holding her mother from behind. Both are in Reiko's head space. */
import { reiko } from '../../cast/cast/reiko';
import { LOOSE_HAIR } from '../../cast/cast/reiko/hair';
import { GOWN, PALE_SKIN, WOOL } from '../../cast/cast/reiko/materials';
import { armStripe, COAT, NAVY } from '../../cast/cast/sayo/materials';
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { drawGrippingHand, drawRelaxedHand } from '../../cast/kit/hand';
import { band } from '../../cast/kit/ink';
import { fill, place, type Art } from '../../cast/kit/svg';
import { drawKnitCable, drawRibbing } from '../../cast/kit/textile';
import { wind } from '../kit/bend';
import { drawTrickle } from '../props/water';
import { blownHead } from './head';
import { drawLongHair, sayoCuff } from './sayo-parts';
import { drawSayoProfile } from './sayo-profile';
import { sayoSideTorso } from './sayo-side-view';

export const reikoLookingBack: Art = [
  drawLongHair(
    4,
    ['-60,-140 -170,10 -290,70 -420,40 -540,90', '0,0 -110,190 -250,260 -380,250 -470,330'],
    LOOSE_HAIR,
  ),
  fill('-120,-60 -130,150 -60,230! 110,230! 140,100 140,-60 0,-180', '#1d1d34'),
  cel('-170,800! 110,800! 130,1200 170,1620! -40,1650 -330,1590! -230,1220', GOWN, {
    round: 30,
    folds: [
      ['-200,1610 -150,1300 -110,980', -26],
      ['-40,1640 -30,1300 -20,980', -26],
    ],
  }),
  cel('-44,80! -50,200! 40,200! 36,100!', PALE_SKIN, {
    shadows: ['-60,70! 50,70! 50,170! -60,180!'],
  }),
  cel(
    '-60,170! -130,230 -176,350 -164,520 -166,680 -214,960! -50,1000 130,970! 104,700 96,560 118,380 104,250 44,180! -10,186',
    WOOL,
    {
      round: 30,
      trim: [
        ['0,210 30,380 14,600 20,930', '60,220 82,380 62,600 84,930'].map((path) =>
          drawKnitCable(path, 24, WOOL.line),
        ),
        drawRibbing('-206,916 -50,954 126,926', '-214,960 -50,1000 130,970', 30, WOOL.line),
        band('-64,180 -10,198 50,190', 22, WOOL.base, WOOL.line),
      ],
      folds: [['-166,680 -90,720 -40,880', 14]],
    },
  ),
  place('translate(-326 440) rotate(24) scale(0.95)', drawRelaxedHand(PALE_SKIN)),
  cel(
    '-100,228 -44,236 -24,310 -46,430 -66,530! -96,590 -150,584! -240,536 -320,482! -310,448 -290,420! -220,444 -164,470! -150,400 -138,290',
    WOOL,
    {
      round: 20,
      trim: drawKnitCable('-80,250 -90,400 -112,540', 11, WOOL.line),
      folds: [
        ['-164,470 -130,500 -104,560', 10],
        ['-262,432 -280,466 -290,510', 4],
      ],
    },
  ),
  place(
    'translate(-14 4) rotate(9 0 100) scale(-0.96 0.96)',
    blownHead(reiko, wind(0, 400, 190), {
      open: 1.12,
      gaze: [-9, 5],
      brow: [-12, -6, 2],
      mouth: { top: '-9,2 0,-2 11,2', bottom: '-9,2 1,8 11,2' },
    }),
  ),
];

const SLEEVE_EDGE =
  '60,216 70,280 20,370 -50,460! -80,500 -130,512! -200,512 -274,498! -276,460 -268,422! -200,420 -150,410! -126,396 -110,370! -60,290 -16,226';

export const sayoEmbracing: Art = place(
  'translate(196 262)',
  drawLongHair(8, [
    '80,-150 200,-30 330,10 480,-60 660,-40',
    '70,-60 180,130 340,200 500,150 700,200',
    '20,0 110,220 240,360 400,380 560,470',
  ]),
  cel('-26,560! 140,620! 340,1260! 110,1300 -90,1290!', NAVY, {
    folds: [
      ['-30,1290 -26,900 -10,700', -16],
      ['150,1296 110,1000 70,700', -22],
    ],
  }),
  place('rotate(-5 20 120) scale(1.1 1)', sayoSideTorso),
  cel(
    '-24,560! 146,530! 230,720 360,880 500,980! 440,1050 340,1060! 270,1120 160,1100! 90,1124 10,1100! -20,820',
    COAT,
    {
      edges: [
        '146,530 230,720 360,880 500,980! 440,1050 340,1060! 270,1120 160,1100! 90,1124 10,1100! -20,820 -24,560',
      ],
      shadows: ['-24,570! 24,820 70,1120! -30,1120!'],
      folds: [
        ['340,1060 210,850 120,620', -34],
        ['160,1100 100,880 60,640', -30],
      ],
    },
  ),
  place('translate(-316 456) rotate(6) scale(0.86)', drawGrippingHand(SKIN, []), sayoCuff),
  cel(`${SLEEVE_EDGE}! 24,204!`, COAT, {
    round: 18,
    edges: [SLEEVE_EDGE],
    trim: armStripe('-70,290 -20,330 40,356'),
    folds: [
      ['-126,396 -104,440 -100,494', 10],
      ['-180,416 -170,456 -180,500', 7],
      ['-240,420 -246,460 -244,520', 0],
    ],
  }),
  place(
    'rotate(-12 10 100)',
    drawSayoProfile(
      wind(-60, 300, 70),
      { closed: 'rest', tears: true, brow: [-12, 0, 5] },
      'closed',
    ),
    drawTrickle('-60,30 -66,60 -62,92', 4),
  ),
);
