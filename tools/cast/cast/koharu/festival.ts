/** Koharu's firework yukata: sleeves shoved up to the elbow, work gloves still on, and a fan. */
import { SKIN } from '../../face/rig';
import { cel } from '../../kit/cel';
import { oval } from '../../kit/curve';
import { GRIP_X } from '../../kit/hand';
import { drawFlowerHairpin } from '../../kit/hairpin';
import { band, ink, PEN } from '../../kit/ink';
import { fill, place, repeatRadially, vertical, type Art } from '../../kit/svg';
import {
  drawCuffPiping,
  drawObiBow,
  drawYukataPanel,
  drawYukataTrunk,
  type YukataDesign,
} from '../../kit/yukata';
import { drawGlovedGrip, glovedRestingHand } from './gloves';
import { COTTON, JACKET, STEEL } from './materials';

const BAMBOO = '#e8c888';

const drawFirework = (rays: string, sparks: string): Art => [
  repeatRadially(
    14,
    ink('0,-13 0,-44', 5.5, rays, [0, 0.4, 0.8, 1, 0.3]),
    fill(oval(0, -52, 2.6), sparks),
    fill(oval(7, -32, 1.6), sparks),
  ),
  fill(oval(0, 0, 5), sparks),
];

export const KOHARU_YUKATA: YukataDesign = {
  skin: SKIN,
  cloth: { ...JACKET, base: vertical(520, 1500, '#fa7860', '#ea5450', '#d04458') },
  print: {
    spacing: 128,
    motifs: [
      drawFirework('#fff4e0', '#ffdc78'),
      place('scale(0.6)', drawFirework('#ffd0c0', '#fff')),
      drawFirework('#ffdc78', '#fff4e0'),
    ],
  },
  collarAccent: '#fff4e0',
  obi: { base: '#35a7a8', shade: '#9cb0cc', light: '#7cd8cc', line: '#17424c' },
  obiStripe: '#ffe08a',
  cord: '#fff4e0',
  clasp: cel('-15,0! -8,-13! 8,-13! 15,0! 8,13! -8,13!', STEEL, {
    round: 5,
    lineWidth: 1.7,
    trim: fill(oval(0, 0, 6), STEEL.line),
  }),
};

const SLEEVE_LINING = { ...JACKET, base: '#9c3444' };
const RAISED_SLEEVE =
  '314,571! 282,590 258,650 236,730! 216,780 198,838! 200,920 208,1030 236,1072 290,1070 316,1040! 318,900 322,760 324,650';
const HIP_SLEEVE =
  '594,563! 632,582 664,626 700,676! 744,724 774,776 776,860 752,950 716,1000 672,990! 640,900 606,790 578,712! 580,630';

const fan = place(
  `translate(${GRIP_X} 0)`,
  band('0,64 0,-110', 13, BAMBOO, '#7a5430'),
  cel('0,-96! 60,-112 88,-176 60,-240 0,-256 -60,-240 -88,-176 -60,-112', COTTON, {
    round: 12,
    trim: [
      place('translate(-22 -204) scale(0.8)', drawFirework('#f8735a', '#f0b040')),
      fill('-100,-160! -56,-172 -10,-156 40,-176 100,-164! 100,-80! -100,-80!', '#7cd4d4'),
      fill('-100,-136! -50,-146 0,-132 50,-150 100,-138! 100,-80! -100,-80!', '#2f8ca8'),
      place(
        'translate(0 -98)',
        repeatRadially(36, ink('0,0 0,-170', 1, COTTON.line, PEN.even, 0.22)),
      ),
      cel(
        oval(0, -94, 34, 28),
        { ...COTTON, base: BAMBOO },
        {
          lineWidth: 1.4,
          trim: place(
            'translate(0 -94)',
            repeatRadially(18, ink('0,0 0,-40', 1.4, '#7a5430', PEN.even)),
          ),
        },
      ),
    ],
  }),
);

const fanArm: Art = [
  drawYukataPanel(KOHARU_YUKATA, RAISED_SLEEVE, {
    lights: ['298,590! 268,650 250,730! 286,670'],
    shadows: ['320,630! 298,730 290,860 292,980 262,1080! 330,1080!'],
    folds: [
      ['236,730 264,738 306,716', -8],
      ['200,858 240,876 290,850', -10],
      ['240,880 236,960 246,1060', -11],
      ['274,880 276,940 272,1010', -7],
    ],
  }),
  cel('186,800! 214,770 252,776! 240,830! 198,880!', SLEEVE_LINING),
  cel('172,764! 208,742! 228,768 250,796! 232,824 200,838! 184,800', SKIN, {
    round: 12,
    shadows: ['190,822! 222,806 238,776! 260,800! 210,850!'],
  }),
  drawCuffPiping(KOHARU_YUKATA, '252,776 246,806 224,828 198,838'),
  place('translate(174 724) rotate(60)', drawGlovedGrip(place(`rotate(-50 ${GRIP_X} 0)`, fan))),
];

const hipArm: Art = [
  drawYukataPanel(KOHARU_YUKATA, HIP_SLEEVE, {
    round: 18,
    lights: ['606,580! 650,616 690,680! 630,654'],
    shadows: ['580,650! 616,730 680,790 700,900 690,1010! 560,1010!'],
    folds: [
      ['578,712 596,680 600,620', -8],
      ['700,676 684,702 644,724', 8],
      ['744,724 722,750 676,766', 8],
    ],
  }),
  cel('696,812! 740,830 752,880 722,970! 696,900 686,846', SLEEVE_LINING),
  cel('700,812! 736,826 752,866! 726,898 696,928! 666,898! 682,852', SKIN, {
    round: 12,
    shadows: ['684,836! 716,848 732,894! 780,870! 720,790!'],
  }),
  drawCuffPiping(KOHARU_YUKATA, '694,812 738,828 752,880 722,970'),
  place('translate(650 944) rotate(-42)', glovedRestingHand),
];

/** In head space. */
export const hairpin = place(
  'translate(158 -128) scale(0.95)',
  drawFlowerHairpin('#fff4e0', '#f8605c'),
);

export const festivalBody = place(
  'translate(-10 20)',
  drawObiBow(KOHARU_YUKATA),
  drawYukataTrunk(KOHARU_YUKATA, [RAISED_SLEEVE, HIP_SLEEVE]),
  fanArm,
  hipArm,
);
