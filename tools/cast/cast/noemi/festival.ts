/** Noemi's goldfish yukata, with a pinwheel. */
import { SKIN } from '../../face/rig';
import { cel } from '../../kit/cel';
import { oval } from '../../kit/curve';
import { drawGrippingHand, drawRelaxedHand, GRIP_X } from '../../kit/hand';
import { drawFlowerHairpin } from '../../kit/hairpin';
import { band, contour, ink } from '../../kit/ink';
import { fade, fill, place, vertical, type Art } from '../../kit/svg';
import {
  drawCuffPiping,
  drawYukataPanel,
  drawYukataTrunk,
  type YukataDesign,
} from '../../kit/yukata';

import { IVORY, PLUM } from './materials';

const drawGoldfish = (colour: string, patchColour: string): Art => [
  fill('8,0! 22,-20 46,-26! 36,-12 30,0! 40,12 44,28! 20,18', colour, 0.75),
  fill('-18,-10! -6,-22 8,-20! 2,-6! -6,8! 0,22! -16,10!', colour, 0.75),
  fill('-35,1! -18,-13 2,-10 14,0! 2,10 -18,13', colour),
  fill('-16,-13! 2,-10 10,-3! -4,2', patchColour),
  fill(oval(-25, -2, 1.8), PLUM.line),
];

const ripples = fade(
  0.6,
  [8, 17, 27].map((radius) => contour(oval(0, 0, radius), 2, '#d8bcf4')),
);

export const NOEMI_YUKATA: YukataDesign = {
  skin: SKIN,
  cloth: { ...PLUM, base: vertical(520, 1500, '#744488', '#5c3478', '#40306c'), light: '#9464a8' },
  print: {
    spacing: 96,
    motifs: [drawGoldfish('#ff9488', '#fbeaf4'), ripples, drawGoldfish('#fbeaf4', '#ff7c78')],
  },
  collarAccent: '#fbeaf4',
  obi: { base: '#f8a4c4', shade: '#c8a8cc', light: '#ffd4e4', line: '#6c2c54' },
  obiStripe: '#fff4f8',
  cord: '#744488',
  clasp: cel(oval(0, 0, 13, 10), IVORY, { round: 5, lineWidth: 1.5 }),
};

/** Moves the shared trunk, and everything drawn against it, under her neck. */
const TRUNK_OFFSET = 'translate(14 52)';
const FORE_SLEEVE =
  '366,736! 310,756 268,790 250,846! 256,960 270,1070 304,1112 362,1106 390,1070! 394,1000 394,940! 374,866 360,790';

const UPPER_SLEEVE = '314,571! 286,590 268,650 256,740! 248,800 250,850! 330,850! 334,760 328,650';
const HANGING_SLEEVE =
  '594,563! 626,586 646,656 664,770! 684,890 702,1020! 660,1030 630,1080 620,1180! 594,1176 578,1140! 582,1000 580,860 576,740 582,640';
const SLEEVE_LINING = { ...PLUM, base: '#b490c8' };

const hangingArm: Art = [
  cel('702,1020! 626,1016! 618,1180! 662,1150 690,1090', SLEEVE_LINING, { round: 14 }),
  place('translate(668 1052) rotate(-94) scale(0.9)', drawRelaxedHand(SKIN)),
  drawYukataPanel(NOEMI_YUKATA, HANGING_SLEEVE, {
    shadows: ['584,620! 608,740 614,900 610,1040 628,1190! 570,1190!'],
    folds: [
      ['664,770 634,792 592,788', 7],
      ['606,826 634,910 646,1010', -10],
    ],
  }),
  drawCuffPiping(NOEMI_YUKATA, '702,1020 660,1030 630,1080 620,1180'),
];

const pinwheel = place(
  `translate(${GRIP_X} 0) rotate(-64)`,
  band('0,10 0,-130', 6, '#f0d8a8', '#7a5430'),
  place(
    'translate(0 -140) scale(1.1)',
    ['#ff86b8', '#8ce0e8', '#fff4f8', '#b89cf0'].map((base, index) =>
      place(
        `rotate(${index * 90 + 20})`,
        cel(
          '0,0! 0,-72! 36,-36! 36,0!',
          { ...IVORY, base },
          {
            lineWidth: 1.7,
            shadows: ['0,0! 24,-14 36,-36! 40,2!'],
            folds: [['36,-36 24,-14 -10,4', 0]],
          },
        ),
      ),
    ),
    cel(oval(0, 0, 7), { ...IVORY, base: '#ffe684' }, { lineWidth: 1.4 }),
  ),
);

/** In head space. */
export const hairpin = place('translate(122 -116)', drawFlowerHairpin('#f890b8', '#fff4f8'));

export const festivalBody = place(
  TRUNK_OFFSET,
  drawYukataTrunk(NOEMI_YUKATA, [HANGING_SLEEVE, UPPER_SLEEVE, FORE_SLEEVE]),
  hangingArm,
  drawYukataPanel(NOEMI_YUKATA, UPPER_SLEEVE, {
    round: 20,
    folds: [['256,740 286,752 322,738', -7]],
  }),
  cel('366,736! 396,772 406,850 394,940! 358,860 346,780', SLEEVE_LINING, { round: 12 }),
  place('translate(408 752) rotate(-36) scale(-0.92 0.92)', drawGrippingHand(SKIN, pinwheel, 110)),
  drawYukataPanel(NOEMI_YUKATA, FORE_SLEEVE, {
    round: 16,
    glaze: ink('390,950 388,1060 360,1101 304,1107', 5, '#b490c8'),
    lights: ['356,750! 310,780 306,850! 346,830', '356,890! 384,950! 380,1080! 354,1090!'],
    shadows: ['250,850! 300,866 350,836! 340,960 350,1120! 250,1120!'],
    folds: [['322,870 316,970 326,1090', -10]],
  }),

  drawCuffPiping(NOEMI_YUKATA, '366,736 360,790 374,866 394,940'),
);
