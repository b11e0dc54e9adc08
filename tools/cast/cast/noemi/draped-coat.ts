/** The raincoat worn as a cape, with empty sleeves. Drawn against the trunk in `kit/yukata`. */
import { cast, cel } from '../../kit/cel';
import { dashes, ink, PEN } from '../../kit/ink';
import { place, type Art } from '../../kit/svg';
import { drawstring, hoodBack, drawSnap } from './body';
import { gloss, INSIDE, OILSKIN, THREAD } from './materials';

const FAR_PANEL =
  '380,528! 336,550 296,574! 262,700 236,960 200,1220 150,1450! 200,1490 268,1490! 286,1240 298,1000 316,800 350,660';
const NEAR_PANEL =
  '514,516! 566,542 612,568! 636,760 660,980 690,1220 716,1450! 650,1496 572,1494! 558,1240 540,1000 522,800 520,650';
const FAR_SLEEVE =
  '298,572! 262,596 236,670! 212,800 196,900! 190,930 186,980! 170,1080 158,1170! 200,1192 246,1188! 254,1060 262,940! 272,800 290,680';
const NEAR_SLEEVE =
  '608,566! 644,594 668,676! 690,800 704,900! 712,930 714,980! 730,1080 742,1176! 692,1200 638,1194! 630,1060 620,940! 602,800 594,680';
const FAR_HOOD = '380,518! 338,522 308,566! 326,606 348,668! 368,590';
const NEAR_HOOD = '526,506! 584,508 624,552! 594,590 556,614 520,664! 520,580';

export const COAT_PANELS = [FAR_PANEL, NEAR_PANEL];

const drawSeam = (path: string): Art => [
  ink(path, 1.7, OILSKIN.line, PEN.even),
  place('translate(0 8)', dashes(path, 1.2, THREAD)),
];

export const coatBack: Art = [
  cel('320,580! 600,580! 680,1440! 200,1440!', INSIDE),
  place('translate(-14 -52)', hoodBack),
];

export const coatFarSide: Art = [
  cel(FAR_PANEL, OILSKIN, {
    trim: dashes('336,660 302,800 284,1000 272,1240 254,1480', 1.2, THREAD),
    shadows: [cast(FAR_SLEEVE, 12, 26), cast(FAR_HOOD, -2, 20)],
    folds: [['204,1490 222,1360 240,1230', 14]],
    glaze: gloss('200,1280 186,1350 172,1420'),
  }),
  cel(FAR_SLEEVE, OILSKIN, {
    lights: ['278,596! 246,680 226,820! 262,700'],
    trim: [drawSeam('236,670 262,684 292,684'), drawSeam('160,1140 204,1160 250,1158')],
    shadows: ['294,620! 266,740 244,900 206,962! 238,944! 226,1080 218,1200! 300,1200!'],
    folds: [
      ['196,900 220,894 254,860', -7],
      ['194,1190 202,1100 218,1000', 9],
    ],
    glaze: gloss(
      '272,602 256,628 248,656',
      '238,720 226,780 216,850',
      '192,1020 184,1070 178,1120',
    ),
  }),
  cel(FAR_HOOD, OILSKIN, {
    shadows: ['382,516! 352,570 346,670! 390,600!'],
    glaze: gloss('346,532 330,546 322,564'),
  }),
];

export const coatNearSide: Art = [
  cel(NEAR_PANEL, OILSKIN, {
    round: 24,
    lights: ['556,680! 550,800 572,960! 580,800'],
    trim: [
      dashes('552,650 554,800 572,1000 590,1240 604,1490', 1.2, THREAD),
      drawSnap(536, 730),
      drawSnap(542, 860),
      drawSnap(555, 990),
      drawSnap(566, 1120),
      drawSnap(575, 1250),
    ],
    shadows: [cast(NEAR_SLEEVE, -16, 30), cast(NEAR_HOOD, 4, 24)],
    folds: [['652,1494 644,1360 628,1230', 16]],
    glaze: gloss('612,1280 618,1360 622,1440'),
  }),
  cel(NEAR_SLEEVE, OILSKIN, {
    round: 14,
    lights: ['614,620! 620,780 650,900! 650,760'],
    trim: [drawSeam('594,704 634,696 670,676'), drawSeam('634,1164 690,1170 740,1146')],
    shadows: ['656,680! 664,800 676,890 636,950! 684,930! 696,1060 700,1210! 760,1200! 720,800!'],
    folds: [
      ['704,900 674,930 630,950', 8],
      ['714,980 690,1000 656,1040', 7],
      ['674,1198 672,1120 658,1040', 11],
      ['612,720 632,800 640,890', -9],
    ],
    glaze: gloss(
      '622,610 634,636 642,668',
      '640,740 652,800 658,860',
      '686,1050 692,1096 692,1140',
    ),
  }),
  place('translate(6 -56)', drawstring),
  cel(NEAR_HOOD, OILSKIN, {
    round: 10,
    shadows: ['520,500! 546,504! 542,580 520,664!'],
    folds: [['556,614 582,570 588,518', -7]],
    glaze: gloss('594,524 606,536 612,550'),
  }),
];
