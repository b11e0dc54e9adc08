/** Hatori wears a duty engineer's jacket over a director's shirt and tie. */
import { cast, cel } from '../../kit/cel';
import { oval, sweep } from '../../kit/curve';
import { band, dashes, ink, PEN } from '../../kit/ink';
import { airbrush, place, type Art } from '../../kit/svg';
import { instituteBadge } from '../sayo/body';
import { NAVY, SILVER } from '../sayo/materials';
import { arms, FAR_UPPER_ARM, LOWER_FOREARM, NEAR_UPPER_ARM } from './arms';
import { POPLIN, SALLOW_SKIN, TIE_SILK, TWILL, WORSTED } from './materials';

const JACKET =
  '394,496! 336,532 278,556! 284,720 304,900 296,990! 290,1030 302,1060! 450,1078 610,1054! 622,1020 614,980! 610,880 626,720 632,548! 570,522 510,486! 490,600 436,716! 400,610';
const WAISTBAND = '302,1052! 450,1070 610,1046! 608,1088! 450,1112 304,1094!';
const FAR_COLLAR = '400,478! 370,504 334,574! 372,582! 362,604! 396,664 436,720! 404,610 396,540';
const NEAR_COLLAR = '502,464! 538,494 576,568! 530,578! 540,602! 490,664 436,720! 484,604 502,530';
const SHIRT_COLLARS = [
  '402,476! 416,504 440,522! 424,540 408,566! 394,530 394,496',
  '498,460! 476,498 442,522! 462,540 480,568! 504,524 508,486',
];
const TIE_BLADE = '432,550! 452,550! 464,640 466,740! 412,740! 418,640';

const trousers = cel(
  '310,1070! 602,1064! 616,1180 614,1330 606,1560! 470,1560! 464,1420 454,1316! 442,1420 430,1560! 294,1560! 294,1340 298,1180',
  WORSTED,
  {
    round: 30,
    lights: ['360,1130! 358,1540! 322,1330', '534,1140! 538,1540! 500,1350'],
    trim: [
      '442,1100 444,1230 454,1316',
      '366,1130 360,1340 358,1560',
      '536,1130 540,1340 540,1560',
      '576,1090 588,1150 614,1196',
    ].map((seam) => ink(seam, 1.7, WORSTED.line)),
    shadows: [
      cast(WAISTBAND, 4, 26),
      '454,1296! 410,1280! 420,1330 396,1560! 440,1560!',
      '580,1100! 580,1340 566,1560! 630,1560! 630,1100!',
    ],
    folds: [
      ['454,1316 424,1286 384,1270', -7],
      ['456,1312 486,1280 524,1264', 7],
    ],
  },
);

const neck = cel('398,420! 403,470 400,520! 442,550! 502,510! 497,450 504,390!', SALLOW_SKIN, {
  shadows: ['390,400! 510,380! 510,510! 478,500 470,476! 436,494 396,484!'],
  glaze: airbrush(446, 466, 64, 24, '#b07470', 0.5),
});

const shirtAndTie: Art = [
  cel('394,500! 440,522! 506,490! 520,600! 460,750! 390,750!', POPLIN, {
    shadows: [
      ...SHIRT_COLLARS.map((collar) => cast(collar, 2, 10)),
      cast(TIE_BLADE, 8, 2),
      cast(FAR_COLLAR, 8, 0),
    ],
  }),
  cel(TIE_BLADE, TIE_SILK, {
    round: 10,
    trim: sweep(6, (t) =>
      ink(`408,${596 + t * 140} 470,${560 + t * 140}`, 4, '#dcb890', PEN.even, 0.8),
    ),
    shadows: ['420,546! 460,546! 460,572! 420,564!'],
  }),
  cel('424,528! 441,520! 460,528! 452,556! 432,556!', TIE_SILK, { round: 8 }),
  SHIRT_COLLARS.map((collar) => cel(collar, POPLIN, { round: 6, lineWidth: 1.9 })),
];

const jacket = cel(JACKET, TWILL, {
  round: 26,
  lights: ['320,570! 350,620 370,740! 316,740!'],
  trim: [
    band('436,716 438,900 440,1076', 7, '#56686e', TWILL.line),
    dashes('436,716 438,900 440,1076', 5, SILVER.base, 1.6, 2),
    dashes('454,720 456,900 458,1070', 1.2, TWILL.light),
    cel('544,690! 544,652 548,644 552,652 552,690!', NAVY, {
      lineWidth: 1.4,
      trim: ink('540,660 556,660', 3, SILVER.base, PEN.even),
    }),
    cel(
      '559,690! 560,646 564,638 568,646 567,690!',
      { ...TIE_SILK, base: '#d85050' },
      { lineWidth: 1.4, round: 4 },
    ),
    ['512,676! 592,668! 590,770! 512,776!', '316,676! 376,682! 380,780! 320,774!'].map((pocket) =>
      cel(pocket, TWILL, { lineWidth: 1.6 }),
    ),
    ['514,684 590,676', '318,684 375,690'].map((hem) => dashes(hem, 1.2, TWILL.light)),
    ['548,960 574,1024', '348,972 328,1030'].map((welt) => band(welt, 9, TWILL.base, TWILL.line)),
  ],
  shadows: [
    cast(FAR_COLLAR, -4, 14),
    cast(NEAR_COLLAR, 8, 16),
    cast(LOWER_FOREARM, 30, 38),
    cast(FAR_UPPER_ARM, 12, 20),
    cast(NEAR_UPPER_ARM, -16, 30),
    '590,900! 580,1000 560,1070! 640,1070! 640,900!',
  ],
  folds: [
    ['610,600 590,630 560,650', 6],
    ['380,1070 372,1036 378,996', -8],
    ['500,1072 510,1036 506,990', 9],
    ['614,980 590,1000 560,1046', 6],
  ],
});

export const body: Art = [
  trousers,
  cel('396,484! 440,460 502,464! 514,520! 392,520!', { ...TWILL, base: '#46585f' }),
  neck,
  shirtAndTie,
  cel(WAISTBAND, TWILL, {
    round: 20,
    trim: [
      dashes('306,1087 450,1105 606,1081', 1.2, TWILL.light),
      ink('440,1070 440,1112', 2, TWILL.line, PEN.even),
      cel(oval(458, 1092, 5), SILVER, { lineWidth: 1.2 }),
    ],
    shadows: [cast(JACKET, 0, 8)],
  }),
  jacket,
  place('translate(550 696) rotate(-2)', instituteBadge),
  cel(FAR_COLLAR, TWILL, {
    lights: ['384,504! 350,566! 384,570!'],
    folds: [['372,582 386,578 404,568', 0]],
    trim: dashes('376,508 344,568! 374,575', 1.1, TWILL.light),
  }),
  cel(NEAR_COLLAR, TWILL, {
    round: 8,
    lights: ['520,510! 556,562! 512,566!'],
    folds: [['530,578 510,574 486,566', 0]],
    trim: dashes('532,498 566,563! 528,571', 1.1, TWILL.light),
  }),
  arms,
];
