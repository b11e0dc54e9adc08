/** Daigo's shirt, numbered with his sync rate, and a wetsuit tied at the waist by its sleeves. */
import { cast, cel } from '../../kit/cel';
import { ink, PEN } from '../../kit/ink';
import { airbrush, place, type Art } from '../../kit/svg';
import { CYAN, piping } from '../sayo/materials';
import { bottleArm, FAR_SLEEVE, hangingArm, NEAR_SLEEVE } from './arms';
import { JERSEY, NEOPRENE, TANNED_SKIN, WHITE_JERSEY } from './materials';

const NECKBAND =
  '396,516! 412,548 446,558 486,540 502,506! 518,514! 498,554 446,575 400,560 382,526!';
const SUIT_SLEEVE = { ...NEOPRENE, base: '#42527e', light: '#6c80b4' };
const WAIST_WRAPS = [
  '306,1010! 350,1034 384,1036! 440,1056! 436,1096! 390,1104 350,1122! 312,1112 282,1084! 292,1058! 288,1032',
  '602,998! 560,1026 520,1032! 450,1056! 456,1096! 510,1098 560,1114! 602,1100 630,1068! 618,1046! 620,1020',
];
const FAR_SLEEVE_END =
  '424,1080! 452,1096! 440,1150 424,1186! 420,1220 410,1262! 388,1264 368,1252! 372,1200 370,1170! 392,1120';
const NEAR_SLEEVE_END =
  '446,1094! 472,1078! 504,1108 522,1146! 524,1180 532,1222! 512,1236 490,1238! 478,1196 462,1166! 456,1130';

const tiedSleeves: Art = [
  WAIST_WRAPS.map((wrap) =>
    cel(wrap, SUIT_SLEEVE, {
      round: 14,
      trim: piping('286,1074 346,1094 446,1080 560,1086 626,1058'),
      folds: [
        ['292,1058 350,1072 430,1070', -8],
        ['618,1046 556,1066 466,1070', 8],
      ],
    }),
  ),
  cel(FAR_SLEEVE_END, SUIT_SLEEVE, {
    round: 14,
    trim: ink('364,1240 390,1251 416,1250', 16, CYAN, PEN.even),
    folds: [
      ['436,1096 414,1134 402,1190', 8],
      ['370,1170 392,1186 424,1190', -5],
    ],
  }),
  cel(NEAR_SLEEVE_END, SUIT_SLEEVE, {
    round: 14,
    trim: ink('484,1226 510,1222 534,1210', 16, CYAN, PEN.even),
    folds: [
      ['462,1094 486,1128 496,1180', -8],
      ['522,1146 502,1166 470,1174', 5],
    ],
  }),
  cel('418,1056! 446,1044 472,1052! 478,1076 470,1098! 446,1106 422,1096! 416,1076', SUIT_SLEEVE, {
    round: 10,
    folds: [['432,1046 448,1072 446,1104', 7]],
  }),
];

const legs = cel(
  '310,1030! 600,1020! 620,1150 626,1300 616,1560! 484,1560! 470,1420 454,1310! 434,1420 412,1560! 280,1560! 278,1320 290,1160',
  NEOPRENE,
  {
    round: 30,
    lights: ['344,1130! 358,1300 326,1540! 314,1320', '556,1150! 570,1340 544,1540! 520,1360'],
    trim: [
      piping('316,1080 300,1300 304,1560'),
      piping('586,1070 602,1300 592,1560'),
      ['282,1390 350,1420 432,1410', '470,1410 550,1416 624,1384'].map((seam) =>
        ink(seam, 1.7, NEOPRENE.line),
      ),
    ],
    shadows: [
      ...[...WAIST_WRAPS, FAR_SLEEVE_END, NEAR_SLEEVE_END].map((shape) => cast(shape, 10, 20)),
      '454,1290! 412,1300 380,1560! 430,1560!',
    ],
    folds: [
      ['454,1310 424,1288 380,1280', -7],
      ['454,1310 490,1284 530,1276', 7],
    ],
  },
);

const neck = cel(
  '394,440! 400,490 396,524 380,546! 446,600! 524,530! 502,504 496,460 502,410!',
  TANNED_SKIN,
  {
    shadows: ['386,430! 510,400! 526,540! 486,534 474,496! 436,512 392,500!'],
    folds: [
      ['456,556 468,532 480,500', 2],
      ['430,516 434,526 444,530', 2],
    ],
    glaze: airbrush(446, 484, 64, 24, '#b86c5c', 0.5),
  },
);

const NUMBER_STROKES = [
  '-66,-40 -42,-58 -16,-36 -46,-6',
  '-48,-6 -12,22 -40,56 -70,36',
  '40,-62 40,64',
  '12,-34 42,-54',
];

const shirtNumber = place(
  'translate(474 896) rotate(-2) scale(0.8)',
  NUMBER_STROKES.map((stroke) => ink(stroke, 26, JERSEY.line, PEN.even)),
  NUMBER_STROKES.map((stroke) => ink(stroke, 20, WHITE_JERSEY.base, PEN.even)),
);

const shirt = cel(
  '390,524! 410,556 446,566 492,546 510,512! 600,600! 610,720 598,850 594,940! 608,986 602,1024! 450,1062 306,1034! 300,996 314,950! 308,850 298,720 310,600!',
  JERSEY,
  {
    round: 28,
    lights: ['390,580! 440,606 520,600! 470,660 350,700!'],
    trim: shirtNumber,
    shadows: [
      cast(NECKBAND, 3, 8),
      cast(FAR_SLEEVE, 6, 20),
      cast(NEAR_SLEEVE, -8, 24),
      '590,700! 566,840 540,930 450,986! 540,964! 520,1050! 620,1050! 620,700!',
      '300,800! 372,820! 344,900 300,970!',
    ],
    folds: [
      ['594,940 540,976 460,996', 9],
      ['314,950 350,984 410,1002', -8],
      ['598,706 560,730 516,738', 7],
      ['520,1046 540,1020 574,1000', -6],
      ['598,760 580,830 550,890', 6],
      ['380,1048 372,1026 350,1004', 5],
    ],
  },
);

export const body: Art = [
  legs,
  cel('384,526! 410,502 490,494 516,514! 450,560!', WHITE_JERSEY),
  neck,
  shirt,
  tiedSleeves,
  hangingArm,
  cel(NECKBAND, WHITE_JERSEY, { round: 6, lineWidth: 1.8 }),
  bottleArm,
];
