/** Koharu seated with her knees up, holding out her bare left hand. In body space. */
import { koharu } from '../../cast/cast/koharu';
import {
  CANVAS_CLOTH,
  JACKET,
  LEATHER,
  LINING,
  STEEL,
  tape,
} from '../../cast/cast/koharu/materials';
import { toolBelt, trousers } from '../../cast/cast/koharu/trousers';
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { drawRestingHand } from '../../cast/kit/hand';
import { band, dashes } from '../../cast/kit/ink';
import { place, type Art } from '../../cast/kit/svg';
import { bend, without } from '../kit/bend';
import { blownHead } from './head';
import { koharuFacingRight } from './koharu-leaning';
import { createHairField, koharuTorso, sleeveBadge } from './koharu-parts';
import { drawOpenHand, palmFreckle, palmScar } from './open-hand';

const legs: Art = [
  cel(
    '400,960! 270,900 180,872 128,900 90,1020 30,1200 -10,1420! 130,1420! 230,1160! 420,1160!',
    CANVAS_CLOTH,
    {
      round: 30,
      lights: ['180,884! 136,916 110,1010! 170,940'],
      shadows: ['230,900! 170,1060 90,1420! 300,1420! 420,960!'],
      folds: [
        ['90,1020 120,1050 170,1060', 10],
        ['46,1150 80,1190 130,1200', 10],
      ],
    },
  ),
  cel(
    '348,940! 360,850! 564,840! 578,926 602,1010 614,1100 580,1180 480,1200 370,1150! 340,1280 310,1460! 150,1460! 176,1240 196,1060 220,964 272,930',
    CANVAS_CLOTH,
    {
      round: 34,
      lights: ['276,944! 230,984 216,1090! 270,1010 350,980!'],
      trim: [
        dashes('546,900 560,1000 540,1080 470,1120', 1.4, '#b0c0d4'),
        band('340,908 450,922 590,906', 22, LEATHER.base, LEATHER.line),
        cel('404,904! 440,906! 439,937! 403,934!', STEEL, {
          trim: band('413,920 431,921', 13, LEATHER.base, STEEL.line),
        }),
      ],
      shadows: [
        '330,1050! 420,1120 520,1150 620,1100! 600,1220! 360,1300! 270,1460! 310,1220',
        '340,840! 340,936! 430,962! 420,914! 600,916! 600,830!',
      ],
      folds: [
        ['370,1150 350,1090 322,1040', 12],
        ['350,936 440,976 520,1050', -12],
        ['590,1010 550,1020 500,1060', 9],
        ['190,1130 230,1170 300,1180', 10],
      ],
    },
  ),
];

const rightArm: Art = [
  cel('192,850! 188,910 192,980! 236,984! 254,916 266,860!', SKIN, {
    shadows: ['180,850! 186,884! 236,896! 224,990! 280,990! 280,850!'],
  }),
  place('translate(213 994) rotate(-85) scale(0.92 1.14)', drawRestingHand(SKIN, 18)),
  cel(
    '296,595! 262,612 238,656 224,704! 206,736 200,772! 186,800 190,830! 280,846! 304,790 320,730 320,640',
    JACKET,
    {
      round: 14,
      lights: ['282,606! 252,640 238,700! 272,660'],
      trim: tape('210,716 250,738 316,746'),
      shadows: ['296,630! 274,690 262,770 216,796! 252,794! 240,850! 330,850!'],
      folds: [
        ['224,704 252,700 284,672', -8],
        ['200,772 232,780 272,768', -10],
      ],
    },
  ),
  cel('184,808! 232,802 284,826! 286,850 274,872! 224,866 176,852! 176,828', LINING, {
    round: 12,
    folds: [['178,828 228,824 292,852', -9]],
  }),
];

const offeredHand = drawOpenHand({
  fingers: [
    '26,-78 31,-112 37,-132 46,-146',
    '8,-82 10,-120 15,-143 25,-158',
    '-10,-80 -10,-116 -6,-138 3,-152',
    '-28,-70 -31,-98 -30,-116 -24,-131',
  ],
  thumb: '22,-20 46,-40 61,-56 78,-66',
  palmMarks: [palmScar, palmFreckle],
  lineWidth: 1.3,
});

const leftArm: Art = [
  cel(
    '602,567! 636,580 658,620 668,670! 682,704 682,742! 692,776 680,812! 580,812! 570,776 578,746! 572,700 580,630',
    JACKET,
    {
      round: 16,
      lights: ['606,580! 640,604 652,660! 610,640'],
      trim: [tape('570,716 626,716 682,700'), place('translate(630 644)', sleeveBadge)],
      shadows: ['574,640! 596,700 600,746! 660,752! 600,770! 570,820!'],
      folds: [
        ['578,746 616,744 664,756', -8],
        ['668,670 646,684 610,686', 7],
      ],
    },
  ),
  cel('568,800 586,766 634,758 678,778 684,820 648,852 594,846', LINING, {
    round: 12,
    folds: [['572,812 612,774 684,792', 7]],
  }),
  cel('582,816 604,788 640,788! 668,824! 616,868! 596,846', SKIN, {
    edges: ['636,784 654,808 672,826', '582,812 596,846 620,870'],
    shadows: ['570,830! 612,870! 622,856! 604,826 622,806 660,808! 650,770! 590,780!'],
  }),
  place('translate(670 872) scale(1 0.86) rotate(138) scale(-1.66 1.42)', offeredHand),
];

const breeze = createHairField(14);
const placeOnNeck = (art: Art): Art => place('translate(446 380) rotate(9) scale(-1.04 1.04)', art);

export const koharuOfferingHand: Art = [
  placeOnNeck(bend(breeze, koharu.hair.back)),
  place('translate(-10 76)', legs),
  without(koharuTorso, trousers, toolBelt),
  rightArm,
  placeOnNeck(
    blownHead(koharuFacingRight, breeze, {
      ...koharu.face.acting.smile,
      open: 0.98,
      slant: -1.5,
      squint: 5.5,
      gaze: [1, 0],
      brow: [-5, -2, 2],
      blush: 0.75,
    }),
  ),
  leftArm,
];
