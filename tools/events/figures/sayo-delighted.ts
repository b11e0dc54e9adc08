/** Sayo with the wind in her hair and her fingers on her own pulse. In head space. */
import { sayo } from '../../cast/cast/sayo';
import { LENGTHS } from '../../cast/cast/sayo/hair';
import { armStripe, COAT } from '../../cast/cast/sayo/materials';
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { flyaways, hair, lock, type HairStyle } from '../../cast/kit/hair';
import { drawRelaxedHand, drawRestingHand } from '../../cast/kit/hand';
import { ink } from '../../cast/kit/ink';
import { fill, linear, place, type Art } from '../../cast/kit/svg';
import { bend, wind } from '../kit/bend';
import { blownHead } from './head';
import { drawLongHair, sayoCuff, sayoTorso } from './sayo-parts';

const SUNLIT_HAIR: HairStyle = {
  ...LENGTHS,
  paint: linear([0, 0], [640, 100], [0, '#262c52'], [0.45, '#384880'], [1, '#5888cc']),
  gleam: 0.48,
};

export const sayoDelighted: Art = [
  fill('-116,-60 -110,120 -70,260! 190,260! 150,-60 20,-190', '#171a36'),
  drawLongHair(
    21,
    [
      '-90,-100 -112,80 -60,240 100,360 300,420',
      '20,0 120,200 280,300 440,300 620,380',
      '100,-100 180,70 320,150 480,110 680,160',
      '110,-150 200,-30 320,0 440,-70 600,-90',
    ],
    SUNLIT_HAIR,
  ),
  hair(
    [
      lock('130,-40 210,90 340,110 450,40 600,60', 30),
      lock('130,40 230,130 340,230 480,240 600,310', 36),
      lock('140,-90 230,20 350,90 500,190 640,190', 18),
    ],
    SUNLIT_HAIR,
  ),
  flyaways(
    [
      '140,-130 230,-60 340,-70 440,-150 540,-160',
      '200,40 340,70 480,10 660,30',
      '240,260 380,370 520,380 620,460',
    ],
    SUNLIT_HAIR,
    1.6,
  ),
  cel(
    '-132,210! -168,230 -190,310 -206,420! -226,500 -220,560! -150,530! -120,440 -122,320',
    COAT,
    {
      round: 20,
      trim: armStripe('-204,330 -164,344 -116,342'),
      folds: [['-206,420 -176,440 -136,436', -8]],
    },
  ),
  bend(wind(480, 240, 30), sayoTorso),
  cel('154,202! 190,220 212,290 226,390! 246,480 244,560! 150,540! 132,340 138,260', COAT, {
    round: 20,
    trim: armStripe('128,340 176,340 226,324'),
    shadows: ['130,200! 176,206! 170,300 176,400 230,470! 130,560!'],
    folds: [
      ['134,320 154,290 160,240', -6],
      ['226,390 200,420 160,430', 8],
    ],
  }),
  place(
    'rotate(7 0 100)',
    blownHead(sayo, wind(-150, 300, 50), {
      open: 1.08,
      squint: 5,
      slant: -2,
      gaze: [2, 0],
      irisScale: 1.04,
      brow: [-12, -9, -1],
      blush: 0.75,
      mouth: { top: '-21,-6 0,-3 25,-9', bottom: '-21,-6 -13,10 2,18 18,8 25,-9', teeth: 4.5 },
    }),
  ),
];

export const sayoPulseArms: Art = [
  place(
    'translate(44 352) rotate(52) scale(0.92)',
    drawRelaxedHand(SKIN),
    place('translate(22 0)', sayoCuff),
  ),
  cel('54,428! 90,408 120,376! 170,430 206,474! 244,510 254,570 220,610 170,596! 110,516', COAT, {
    round: 16,
    trim: ink('72,456 112,432 142,398', 1.6, COAT.line),
    shadows: ['56,430! 130,510 190,560 256,550! 240,630! 140,620!'],
    folds: [
      ['206,474 200,510 176,550', 9],
      ['170,430 164,466 140,500', 6],
    ],
  }),
  place('translate(-76 410) rotate(-24) scale(-0.9 0.9)', drawRestingHand(SKIN), sayoCuff),
  cel(
    '-134,392! -112,426 -102,468! -140,520 -176,590! -220,600 -242,556 -230,500! -190,440',
    COAT,
    {
      round: 16,
      trim: ink('-160,410 -136,450 -124,498', 1.6, COAT.line),
      folds: [
        ['-230,500 -200,506 -170,540', 9],
        ['-196,448 -174,470 -158,510', 6],
      ],
    },
  ),
];
