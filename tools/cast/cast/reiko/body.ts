/** Reiko's wrap-over clinic gown and long cable-knit cardigan. */
import { cast, cel } from '../../kit/cel';
import { oval } from '../../kit/curve';
import { band, dashes, ink, PEN } from '../../kit/ink';
import { airbrush, fill, type Art } from '../../kit/svg';
import { drawKnitCable, drawRibbing, scatterPrint, type TextilePrint } from '../../kit/textile';
import { HANGING_SLEEVE, hangingArm, RAISED_FOREARM, raisedArm } from './arms';
import { GAUZE, GOWN, HORN, PALE_SKIN, WOOL } from './materials';

const FAR_PANEL =
  '398,534! 358,566 316,592! 308,720 320,880 304,1020 286,1150 290,1216! 334,1234 380,1234! 390,1060 398,900 392,740 386,620';
const NEAR_PANEL =
  '486,524! 536,560 590,586! 590,720 574,880 596,1020 616,1150 610,1216! 560,1240 506,1240! 490,1060 472,900 474,740 490,620';
const FAR_PLACKET = '390,538 376,620 381,740 387,900 379,1060 369,1236';
const NEAR_PLACKET = '494,528 501,620 486,740 484,900 502,1060 518,1242';
const UNDER_WRAP = '400,540! 414,586 452,630! 440,760! 360,760! 366,600';
const OVER_WRAP =
  '482,532! 520,580! 560,900 590,1220 606,1560! 288,1560! 306,1220 350,900 372,700! 428,626 464,580';

const GOWN_PRINT: TextilePrint = {
  spacing: 34,
  motifs: [fill('0,-5! 4,0! 0,5! -4,0!', '#5ea4b4', 0.55), fill(oval(0, 0, 2), '#fff', 0.9)],
};

const neck = cel(
  '402,430! 407,490 404,534 386,560! 430,670! 504,550! 480,526 473,480 478,410!',
  PALE_SKIN,
  {
    shadows: ['390,420! 490,400! 506,560! 474,546 462,512! 430,524 400,508!'],
    folds: [
      ['440,582 454,572 478,566', -3],
      ['426,582 416,574 402,570', 3],
      ['444,566 452,544 464,516', 2],
    ],
    glaze: airbrush(436, 480, 60, 26, '#c88488', 0.5),
  },
);

const gown: Art = [
  cel(UNDER_WRAP, GOWN, {
    trim: [
      scatterPrint(UNDER_WRAP, GOWN_PRINT),
      band('394,542 408,590 446,636', 13, GAUZE.base, GOWN.line),
    ],
    shadows: [cast(FAR_PANEL, 12, 4)],
  }),
  cel(OVER_WRAP, GOWN, {
    round: 24,
    trim: [
      scatterPrint(OVER_WRAP, GOWN_PRINT),
      band('489,534 470,584 433,631 376,706', 13, GAUZE.base, GOWN.line),
      ink('420,930 414,1200 400,1560', 1.8, GOWN.line, PEN.even),
      [
        '380,926 430,932 490,926',
        '428,932 406,910 402,930 428,932',
        '428,932 456,912 458,934 428,932',
        '428,932 416,980 420,1030',
        '428,932 444,974 442,1012',
      ].map((tape) => band(tape, 6, GAUZE.base, GOWN.line)),
    ],
    shadows: [cast(FAR_PANEL, 16, 28), cast(NEAR_PANEL, -8, 32)],
    folds: [
      ['470,1560 462,1260 450,960', -16],
      ['344,1560 352,1400 366,1250', -14],
      ['548,1560 540,1400 524,1260', -16],
      ['448,924 452,880 446,820', 6],
    ],
  }),
];

const drawPlacket = (path: string): Art => [
  band(path, 22, WOOL.base, WOOL.line),
  dashes(path, 20, '#bc9c7e', 1.2, 5),
];

const farPanel = cel(FAR_PANEL, WOOL, {
  trim: [
    drawKnitCable('346,580 346,760 350,900 330,1180', 22, WOOL.line),
    ink('286,1172 334,1190 384,1190', 1.6, WOOL.line, PEN.even),
    drawRibbing('286,1172 334,1190 384,1190', '286,1236 380,1240', 12, WOOL.line),
    drawPlacket(FAR_PLACKET),
  ],
  shadows: [cast(RAISED_FOREARM, 14, 34), '316,600! 338,700 334,830! 300,830!'],
  folds: [['310,1180 312,1120 330,1040', -8]],
});

const nearPanel = cel(NEAR_PANEL, WOOL, {
  round: 22,
  trim: [
    drawKnitCable('544,570 530,760 528,900 544,1050', 18, WOOL.line),
    ink('502,1196 560,1194 616,1172', 1.6, WOOL.line, PEN.even),
    drawRibbing('502,1196 560,1194 616,1172', '506,1246 616,1236', 14, WOOL.line),
    cel('524,1052! 558,1054 592,1042! 604,1146! 572,1162 536,1160!', WOOL, {
      lineWidth: 1.6,
      trim: drawRibbing('524,1052 592,1042', '526,1078 595,1068', 10, WOOL.line),
      folds: [['526,1078 562,1077 616,1062', -6]],
    }),
    drawPlacket(NEAR_PLACKET),
    [
      oval(485, 760, 7),
      oval(483, 860, 7),
      oval(490, 960, 7),
      oval(502, 1060, 7),
      oval(512, 1160, 7),
    ].map((button) => cel(button, HORN, { lineWidth: 1.4, round: 3 })),
  ],
  shadows: [cast(HANGING_SLEEVE, -16, 14), '510,560! 496,700 510,860 530,950! 590,860! 590,580!'],
  folds: [['576,890 556,940 552,1010', 7]],
});

export const body: Art = [neck, gown, farPanel, nearPanel, hangingArm, raisedArm];
