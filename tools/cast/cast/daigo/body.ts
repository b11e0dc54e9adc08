/** Daigo's shirt, numbered with his sync rate, and a wetsuit tied at the waist by its sleeves. */
import { cast, cel } from '../../kit/cel';
import { ink, PEN } from '../../kit/ink';
import { airbrush, place, type Art } from '../../kit/svg';
import { piping } from '../sayo/materials';
import { bottleArm, FAR_SLEEVE, hangingArm, NEAR_SLEEVE } from './arms';
import { JERSEY, NEOPRENE, TANNED_SKIN, WHITE_JERSEY } from './materials';

const NECKBAND =
  '396,516! 412,548 446,558 486,540 502,506! 518,514! 498,554 446,575 400,560 382,526!';
const TIED_SLEEVES = [
  {
    shape: '304,1016! 370,1040 440,1052! 436,1096! 360,1090 294,1064! 294,1038',
    seam: '298,1040 366,1064 436,1074',
  },
  {
    shape: '604,1004! 530,1036 450,1052! 456,1096! 540,1086 618,1054! 616,1026',
    seam: '612,1030 536,1060 456,1074',
  },
  {
    shape: '424,1080! 452,1096! 428,1170 414,1262! 388,1264 366,1252! 384,1160',
    seam: '436,1090 406,1166 390,1262',
  },
  {
    shape: '446,1094! 472,1078! 510,1146 530,1226! 510,1240 484,1242! 470,1164',
    seam: '460,1088 490,1156 508,1240',
  },
];

const legs = cel(
  '310,1030! 600,1020! 620,1150 626,1300 616,1560! 484,1560! 470,1420 454,1310! 434,1420 412,1560! 280,1560! 278,1320 290,1160',
  NEOPRENE,
  {
    round: 30,
    lights: ['320,1150! 356,1160! 346,1500! 308,1500!', '520,1260! 560,1180! 560,1500! 524,1500!'],
    trim: [
      piping('316,1080 300,1300 304,1560'),
      piping('586,1070 602,1300 592,1560'),
      ['282,1390 350,1420 432,1410', '470,1410 550,1416 624,1384'].map((seam) =>
        ink(seam, 1.7, NEOPRENE.line),
      ),
    ],
    shadows: [
      ...TIED_SLEEVES.map(({ shape }) => cast(shape, 10, 20)),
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
  '40,-66 40,64',
  '14,-38 40,-58',
];

const shirtNumber = place(
  'translate(500 830) rotate(-2) scale(0.92)',
  NUMBER_STROKES.map((stroke) => ink(stroke, 26, JERSEY.line, PEN.even)),
  NUMBER_STROKES.map((stroke) => ink(stroke, 20, WHITE_JERSEY.base, PEN.even)),
);

const shirt = cel(
  '390,524! 410,556 446,566 492,546 510,512! 600,600! 610,720 598,850 594,940! 608,986 602,1024! 450,1062 306,1034! 300,996 314,950! 308,850 298,720 310,600!',
  JERSEY,
  {
    round: 28,
    lights: ['380,590! 470,600 520,660! 400,680'],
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
  TIED_SLEEVES.map(({ shape, seam }) =>
    cel(shape, { ...NEOPRENE, base: '#42527e' }, { round: 14, trim: piping(seam) }),
  ),
  cel(
    '420,1056 446,1044 472,1056 474,1088 448,1104 420,1090',
    { ...NEOPRENE, base: '#42527e' },
    { round: 10, folds: [['436,1046 444,1074 438,1104', 6]] },
  ),
  hangingArm,
  bottleArm,
  cel(NECKBAND, WHITE_JERSEY, { round: 6, lineWidth: 1.8 }),
];
