/** Sayo's morning-glory yukata, with her mother's watch and a candy apple. */
import { SKIN } from '../../face/rig';
import { cel } from '../../kit/cel';
import { oval } from '../../kit/curve';
import { drawGrippingHand, drawRelaxedHand, GRIP_X } from '../../kit/hand';
import { drawFlowerHairpin } from '../../kit/hairpin';
import { band, ink, PEN } from '../../kit/ink';
import { airbrush, fill, place, repeatRadially, type Art } from '../../kit/svg';
import {
  drawCuffPiping,
  drawYukataPanel,
  drawYukataTrunk,
  type YukataDesign,
} from '../../kit/yukata';
import { stoppedWatch } from './arms';
import { COAT, CYAN, NAVY, SILVER } from './materials';

const LEAF = '#5cb0b4';

const leaf: Art = [
  fill('0,0! -14,-6 -24,8! -11,16! 0,40! 11,16! 24,8! 14,-6', LEAF),
  ink('0,2 0,34', 1.6, '#fff'),
];

const drawMorningGlory = (colour: string): Art => [
  ink('-50,46 -20,36 20,-20 48,-40 56,-26 44,-24', 2.2, LEAF),
  place('translate(-18 26) rotate(30)', leaf),
  repeatRadially(5, fill(oval(0, -15, 19, 18), colour)),
  repeatRadially(5, ink('0,0 0,-31', 6, '#fff', PEN.flick, 0.85)),
  airbrush(0, 0, 18, 18, '#fff'),
  fill(oval(0, 0, 3), '#f0d078'),
];

const SAYO_YUKATA: YukataDesign = {
  skin: SKIN,
  cloth: COAT,
  print: {
    spacing: 118,
    motifs: [
      drawMorningGlory('#3c58b0'),
      place('scale(0.72)', drawMorningGlory('#74b4e8')),
      drawMorningGlory('#7470c8'),
    ],
  },
  collarAccent: '#3c58b0',
  obi: NAVY,
  obiStripe: '#9cd4f0',
  cord: CYAN,
  clasp: cel(
    oval(0, 0, 12),
    { ...SILVER, base: '#f8e4a0', line: '#7a5a30' },
    { round: 6, lineWidth: 1.5 },
  ),
};

const SLEEVE_LINING = { ...COAT, base: '#9aa2cc' };
const HANGING_SLEEVE =
  '314,571! 284,592 264,660 244,780! 224,900 204,1044! 250,1054 280,1104 288,1200! 314,1196 328,1160! 324,1000 318,860 322,740 322,650';
const UPPER_SLEEVE =
  '594,563! 624,582 644,640 660,730! 674,800 678,860! 580,870! 568,780 566,690 576,620';
const FORE_SLEEVE =
  '540,796! 590,802 622,796! 660,810 680,860! 682,1000 674,1130 644,1184 590,1186 556,1150! 546,1060 541,990! 556,920 558,850';

const candyApple = place(
  `translate(${GRIP_X} 0) rotate(-30)`,
  band('0,60 0,-90', 6, '#f0d8a8', '#7a5430'),
  cel(
    '0,-76 26,-82 42,-116 27,-151 0,-153 -27,-151 -42,-116 -26,-82',
    { base: '#ec3c48', shade: '#b880a8', light: '#ff9078', line: '#681428' },
    {
      round: 12,
      lights: [oval(-12, -126, 18)],
      shadows: ['-44,-106! -6,-96 26,-112 36,-146! 60,-70! -40,-70!'],
      glaze: [
        ink('-31,-112 -27,-132 -10,-142', 7, '#fff'),
        ink('14,-87 28,-93 35,-108', 3, '#ffb0a0'),
      ],
    },
  ),
  ink('-12,-146 0,-141 14,-147', 2.2, '#681428'),
);

const hangingArm: Art = [
  cel('204,1044! 280,1040! 290,1200! 246,1170 216,1110', SLEEVE_LINING, { round: 14 }),
  place('translate(240 1084) rotate(94) scale(-0.94 0.94)', drawRelaxedHand(SKIN)),
  drawYukataPanel(SAYO_YUKATA, HANGING_SLEEVE, {
    shadows: ['320,620! 296,740 292,900 298,1060 280,1210! 340,1210!'],
    folds: [
      ['244,780 272,800 310,796', -7],
      ['300,830 272,920 262,1030', 10],
      ['304,660 288,710 266,752', 6],
    ],
  }),
  drawCuffPiping(SAYO_YUKATA, '204,1044 250,1054 280,1104 288,1200'),
];

const appleArm: Art = [
  drawYukataPanel(SAYO_YUKATA, UPPER_SLEEVE, {
    round: 20,
    shadows: ['570,560! 600,566! 594,700 596,770 660,812! 560,860!'],
    folds: [['660,730 630,756 584,768', 8]],
  }),
  cel('540,796! 566,850 560,920 541,990! 524,900 524,830', SLEEVE_LINING),
  place(
    'translate(478 786) rotate(32) scale(0.96)',
    drawGrippingHand(SKIN, candyApple, 130),
    place('translate(26 -2) rotate(-24) scale(1.05)', stoppedWatch),
  ),
  drawYukataPanel(SAYO_YUKATA, FORE_SLEEVE, {
    round: 22,
    shadows: ['560,890! 620,900 680,866! 690,1200! 620,1200! 646,1060 630,940'],
    folds: [
      ['622,796 642,826 648,872', 9],
      ['596,890 590,1000 604,1160', -12],
      ['678,872 640,900 580,896', 0],
    ],
  }),
  drawCuffPiping(SAYO_YUKATA, '540,796 558,850 556,920 541,990'),
];

/** In head space. */
export const hairpin = place('translate(140 -112)', drawFlowerHairpin('#f4f8ff', '#74b4e8'));

export const festivalBody: Art = [
  drawYukataTrunk(SAYO_YUKATA, [HANGING_SLEEVE, UPPER_SLEEVE, FORE_SLEEVE]),
  hangingArm,
  appleArm,
];
