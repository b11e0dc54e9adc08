/** Mrs Oda's work kimono, sleeve cord and bathhouse apron. */
import { cast, cel } from '../../kit/cel';
import { band, dashes, ink, PEN } from '../../kit/ink';
import { airbrush, place, type Art } from '../../kit/svg';
import { scatterPrint } from '../../kit/textile';
import { BUCKET, bucketArm, FAR_SLEEVE, hipArm, NEAR_SLEEVE } from './arms';
import { INDIGO, KIMONO, KIMONO_PRINT, MADDER, TOWELLING, WEATHERED_SKIN } from './materials';

const TRUNK =
  '390,590! 350,616 312,644! 298,780 296,900 298,980! 280,1120 288,1340 304,1560! 606,1560! 624,1340 630,1120 606,976! 608,880 602,760 590,634! 550,602 504,578! 476,640 436,690!';
const UNDER_COLLAR = '398,572! 408,622 446,672! 420,706! 382,646 372,600!';
const OVER_COLLAR = '494,556! 524,584! 500,652 440,738 350,880! 326,850! 404,722 456,654 484,604';
const APRON =
  '312,990! 450,1004 590,986! 604,1140 600,1300 596,1440! 450,1456 308,1442! 302,1300 300,1140';
const SASH = '296,950! 450,966 608,944! 612,976 610,1004! 450,1026 294,1010!';

const neck = cel('390,530! 396,590 386,620! 436,710! 512,600! 498,570 502,510!', WEATHERED_SKIN, {
  shadows: ['380,520! 510,500! 516,610! 478,612 466,596! 430,606 390,594!'],
  folds: [['412,618 438,626 480,610', -2]],
  glaze: airbrush(440, 584, 64, 22, '#c07c78', 0.5),
});

/** The hot-spring sign that marks a bathhouse. */
const bathEmblem = place(
  'translate(462 1196)',
  ink('-46,-16 -64,10 -36,36 0,41 36,36 64,10 46,-16', 13, TOWELLING.base, [0.2, 0.9, 1, 0.9, 0.2]),
  [-27, 0, 27].map((x) =>
    ink(
      `${x - 3},18 ${x + 6},-8 ${x - 6},-40 ${x + 4},${Math.abs(x) / 2 - 78}`,
      12,
      TOWELLING.base,
    ),
  ),
);

const apron: Art = [
  cel(APRON, INDIGO, {
    round: 28,
    lights: ['380,1090! 400,1240 380,1420! 340,1260'],
    trim: [
      bathEmblem,
      dashes('320,1010 309,1140 316,1432! 450,1446 588,1430! 595,1140 583,1006', 1.3, '#a8bce0'),
      ink('300,1380 450,1394 604,1378', 10, TOWELLING.base, PEN.even),
    ],
    shadows: [cast(SASH, 2, 16), cast(BUCKET, 16, 26)],
    folds: [
      ['546,1010 562,1140 558,1340', 16],
      ['372,1450 366,1300 376,1140', -12],
    ],
  }),
  cel(SASH, MADDER, {
    round: 20,
    trim: ink('294,980 450,996 612,974', 7, TOWELLING.base, PEN.even),
    shadows: [cast(BUCKET, 16, 0)],
  }),
  [
    '488,996! 502,998! 500,1050 490,1096! 470,1088! 482,1044',
    '496,996! 510,992! 528,1034 536,1074! 516,1080! 508,1036',
    '484,980 500,974 514,984 512,1004 496,1010 483,1000',
  ].map((part) => cel(part, MADDER, { round: 6, lineWidth: 1.8 })),
];

const sleeveCord: Art = [
  [
    '330,636 333,700 326,780 314,850',
    '570,618 572,700 586,780 612,846',
    '572,660 542,640 538,664 572,662',
    '572,660 600,636 608,660 572,662',
    '572,662 556,700 558,736',
  ].map((cord) => band(cord, 9, MADDER.base, MADDER.line)),
  cel('563,660 572,651 582,660 572,671', MADDER, { lineWidth: 1.6 }),
];

export const body: Art = [
  cel('380,596! 400,566 494,552! 520,600!', KIMONO),
  neck,
  cel(TRUNK, KIMONO, {
    round: 30,
    lights: ['346,650! 380,700 350,790! 330,740'],
    trim: scatterPrint(TRUNK, KIMONO_PRINT),
    shadows: [
      cast(OVER_COLLAR, 7, 12),
      cast(FAR_SLEEVE, 12, 16),
      cast(NEAR_SLEEVE, -16, 26),
      cast(APRON, 10, 16),
      '600,800! 550,880 440,916! 430,970! 620,970!',
    ],
    folds: [
      ['520,958 536,910 570,850', 9],
      ['470,962 476,930 496,890', 6],
      ['592,790 556,812 500,822', -9],
      ['566,680 540,720 500,750', 7],
    ],
  }),
  cel(UNDER_COLLAR, INDIGO, {
    trim: band('397,572 407,623 445,673', 14, TOWELLING.base, INDIGO.line),
    shadows: [cast(OVER_COLLAR, -7, 0)],
  }),
  cel(OVER_COLLAR, INDIGO, {
    round: 6,
    trim: band('493,556 484,604 456,654 420,698', 14, TOWELLING.base, INDIGO.line),
  }),
  apron,
  hipArm,
  bucketArm,
  sleeveCord,
];
