/** Koharu with her cleaning rag, in body space, and Itsuki's pointing hand. */
import { koharu } from '../../cast/cast/koharu';
import { hangingArm } from '../../cast/cast/koharu/arms';
import { drawGlovedGrip } from '../../cast/cast/koharu/gloves';
import { COTTON, JACKET, LINING, tape } from '../../cast/cast/koharu/materials';
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, clip, place, type Art } from '../../cast/kit/svg';
import { drawTrickle } from '../props/water';
import { blownHead } from './head';
import { createHairField, koharuTorso, sleeveBadge } from './koharu-parts';

const rag = cel(
  '-100,-30! -56,-30! -60,26! -10,80 46,128! 16,140 4,164! -26,156 -52,170! -78,96 -102,24!',
  { ...COTTON, base: '#78a8b8', line: '#304858' },
  {
    round: 10,
    trim: [
      ink('-64,150 -16,138 34,108', 7, '#e8f4f8', PEN.even),
      airbrush(-30, 110, 54, 50, '#786858', 0.7),
      airbrush(-80, -66, 26, 20, '#786858', 0.6),
    ],
    folds: [
      ['-88,30 -62,100 -26,170', 9],
      ['-76,34 -36,96 16,156', -6],
    ],
  },
);

const bentArm: Art = [
  cel(
    '604,568! 640,586 662,634 672,694! 686,740 684,790! 694,830 676,872 630,888 574,868! 580,790! 596,774! 586,712 588,640',
    JACKET,
    {
      round: 18,
      lights: ['612,584! 646,614 658,680! 618,650'],
      trim: [tape('586,738 636,738 686,722'), place('translate(634 652)', sleeveBadge)],
      shadows: ['586,650! 608,720 616,780! 660,800! 626,806! 660,850! 600,840! 570,890! 560,760!'],
      folds: [
        ['596,774 630,790 668,826', -9],
        ['684,790 660,780 620,778', 7],
        ['672,694 650,704 616,704', 7],
      ],
    },
  ),
  cel('576,792! 530,766 490,738! 462,780! 510,826 558,858!', SKIN, {
    round: 12,
    shadows: ['460,770! 520,812 550,812! 560,780! 600,790! 560,880!'],
  }),
  cel('572,774! 594,778 610,796! 600,842 574,882! 550,876 534,858! 558,820', LINING, {
    round: 10,
    folds: [['592,778 578,830 546,884', 8]],
  }),
  place('translate(452 740) rotate(38) scale(1.04)', drawGlovedGrip(rag)),
];

const placeOnNeck = (...art: Art[]): Art => place('translate(420 386) rotate(-8) scale(1.04)', art);

export const koharuAtDoorpost: Art = [
  placeOnNeck(koharu.hair.back),
  clip(['100,500! 400,500! 400,1000! 100,1000!'], hangingArm),
  koharuTorso,
  bentArm,
  placeOnNeck(
    blownHead(koharu, createHairField(-10), {
      open: 0.78,
      slant: -5,
      squint: 3,
      gaze: [-9, 6],
      brow: [-11, 3, 10],
      blush: 0.55,
      mouth: { top: '-13,2 -5,1 5,2 15,1' },
    }),
    drawTrickle('50,26 44,56 40,88', 2.6),
  ),
];

/** The back of his left hand. The tip of the index finger is at the origin, pointing to -y. */
export const itsukiPointingHand: Art = [
  cel('4,96! 22,92 30,76 40,72 45,84 40,116 22,150 0,172!', SKIN, {
    lineWidth: 1.3,
    shadows: ['0,80! 22,96 20,130 0,170!'],
    glaze: airbrush(38, 76, 16, 18, '#ff9088', 0.5),
  }),
  cel(
    '0,-2 8,6 10,30 12,52 13,84 17,112 12,150 4,182 10,260 26,480! -88,480! -64,270 -53,182 -61,150 -69,116 -70,88 -62,76 -52,79! -48,64 -39,60 -31,66! -27,54 -17,51 -10,60! -10,44 -9,26 -8,6',
    SKIN,
    {
      round: 6,
      lineWidth: 1.3,
      shadows: ['-74,80! -58,110 -50,150 -36,182! -42,280 -52,480! -110,480!'],
      glaze: [
        airbrush(0, 4, 18, 24, '#ff9088', 0.5),
        airbrush(-38, 62, 42, 20, '#f09890', 0.5),
        ['-10,58 -9,72 -10,88', '-31,65 -30,78 -30,90', '-52,78 -50,88 -49,98'].map((path) =>
          ink(path, 1.3, SKIN.line, PEN.flick),
        ),
        [
          '-5,27 0,26 6,27',
          '-5,50 1,48 7,50',
          '-4,54 1,53 6,54',
          '-4,98 2,94 8,98',
          '-26,98 -20,94 -14,98',
          '-45,104 -40,100 -35,103',
        ].map((path) => ink(path, 0.9, SKIN.line, PEN.taper, 0.5)),
        ['1,104 -4,130 -14,160', '-20,104 -21,130 -24,158'].map((path) =>
          ink(path, 3, SKIN.shade, PEN.taper, 0.5),
        ),
        cel(
          '0,1 5,5 5,15 0,17 -5,15 -5,5',
          { ...SKIN, base: '#ffe4e0', line: '#d0908c' },
          { lineWidth: 0.7 },
        ),
      ],
    },
  ),
];
