/** Reiko asleep in the clinic and Sayo leaning over her. Everything is in frame pixels. */
import { reiko } from '../../cast/cast/reiko';
import { GAUZE, GOWN, PALE_SKIN } from '../../cast/cast/reiko/materials';
import { armStripe, COAT } from '../../cast/cast/sayo/materials';
import { SKIN } from '../../cast/face/rig';
import { cast, cel, type Material } from '../../cast/kit/cel';
import { curve, shift, sweep } from '../../cast/kit/curve';
import { drawRestingHand } from '../../cast/kit/hand';
import { band, dashes, ink, PEN } from '../../cast/kit/ink';
import { airbrush, place, type Art } from '../../cast/kit/svg';
import { wind } from '../kit/bend';
import { blownHead } from './head';
import { drawLongHair, sayoCuff, sayoWatch } from './sayo-parts';
import { drawSayoProfile } from './sayo-profile';
import { sayoSideTorso } from './sayo-side-view';

const LINEN: Material = { base: '#fffcf6', shade: '#c4c4e4', light: '#fff', line: '#7878a0' };
const BLANKET: Material = { base: '#9cb8e4', shade: '#b0acd8', light: '#dce8fc', line: '#48588c' };
const TURNED_SHEET =
  '850,1640! 930,1470 1040,1330 1150,1226 1220,1196! 1290,1210 1350,1240! 1240,1320 1130,1460 1050,1600 1000,1740! 920,1700';
const REIKO_SLEEVE =
  '812,1420! 870,1410 950,1460 1030,1496! 1100,1470 1190,1440! 1216,1480 1220,1526! 1130,1570 1040,1606 980,1598! 880,1556 812,1496';
const SAYO_SLEEVE_EDGE =
  '1190,862 1240,880 1288,970 1330,1090! 1358,1160 1360,1212 1326,1250! 1240,1292 1152,1328! 1130,1292 1116,1250! 1170,1224 1210,1196! 1228,1188 1246,1170! 1236,1130! 1192,1040 1160,950';

const blanketCheck = sweep(9, (_, index) =>
  [
    shift(curve('1420,1180 1270,1330 1150,1540 1090,1720 1080,2100'), index * 150, index * 22),
    shift(curve('1100,1250 1440,1300 1680,1390 1900,1416 2500,1560'), index * -50, index * 104),
  ].map((stripe) => [
    ink(stripe, 34, '#fff', PEN.even, 0.22),
    ink(shift(stripe, 34, 30), 3, '#fff4dc', PEN.even, 0.6),
  ]),
);

export const sayoAtBedside: Art = place(
  'translate(1090 640) scale(1.12)',
  place('rotate(-20 20 120) scale(1.14 1)', sayoSideTorso),
  drawLongHair(3, ['20,-60 90,110 190,270 240,560', '90,-130 170,50 270,230 340,520']),
  place(
    'rotate(-22 10 100)',
    drawSayoProfile(
      wind(-60, 300, -10),
      { open: 0.84, slant: -2, squint: 2, gaze: [-5, 3], brow: [-7, 0, 3] },
      'closed',
    ),
  ),
);

export const sayoBedsideArm: Art = [
  place('translate(1086 1304) rotate(-24) scale(0.98)', drawRestingHand(SKIN), sayoCuff, sayoWatch),
  cel(`${SAYO_SLEEVE_EDGE}! 1160,880!`, COAT, {
    round: 20,
    edges: [SAYO_SLEEVE_EDGE],
    trim: [
      armStripe('1170,1020 1236,1000 1296,960'),
      ink('1146,1234 1166,1276 1186,1322', 1.8, COAT.line, PEN.even),
    ],
    shadows: ['1140,1304! 1260,1254 1320,1200! 1316,1100! 1380,1100! 1380,1300! 1160,1340!'],
    folds: [
      ['1246,1170 1286,1180 1336,1214', 10],
      ['1236,1130 1276,1140 1330,1126', -8],
      ['1210,1196 1236,1230 1244,1274', 7],
      ['1176,950 1204,980 1250,1090', 6],
    ],
  }),
];

export const clinicBed: Art = [
  ['150,1500 170,1060', '270,1300 280,990', '390,1200 394,930', '510,1100 510,884'].map((path) =>
    band(path, 16, '#f4f0e0', LINEN.line),
  ),
  band('20,1900 30,1240 70,1120 300,980 560,862 620,880 630,1100', 30, '#fffaec', LINEN.line),
  cel('40,1500! 620,1080! 1300,1240 2100,1480! 2100,2100! 40,2100!', LINEN, {
    shadows: ['40,1560! 500,1760 1000,2100! 40,2100!', '200,1440! 560,1640 900,1560! 700,1300!'],
    folds: [
      ['420,1640 600,1720 820,1760', 18],
      ['200,1660 260,1860 250,2060', 24],
    ],
  }),
  cel(
    '190,1290! 330,1130 500,990 680,930! 820,990 960,1070 1030,1150! 920,1340 760,1500 590,1580! 420,1500 280,1400',
    LINEN,
    {
      round: 44,
      lineWidth: 2.8,
      trim: dashes('220,1290 350,1146 510,1010 678,954', 2, '#a8b0d0', 9, 7),
      folds: [
        ['190,1290 320,1280 470,1250', 22],
        ['590,1580 610,1480 660,1390', -22],
        ['680,930 690,990 720,1050', 16],
        ['370,1440 450,1380 540,1340', 14],
      ],
      glaze: airbrush(720, 1250, 300, 240, '#9890c8', 0.55),
    },
  ),
];

export const reikoAsleep: Art = [
  place(
    'translate(770 1180) rotate(-50) scale(-1.02 1.02)',
    reiko.hair.back,
    cel('-40,90! -36,160 -60,200! 0,300! 70,190! 42,150 44,70!', PALE_SKIN, {
      shadows: ['-50,80! 50,60! 50,180! 0,176 -50,150!'],
    }),
    cel(
      '-42,170! -110,204 -160,240 -180,460! 200,460! 186,260 150,208 48,160! 30,214 -6,254! -30,220',
      GOWN,
      {
        round: 24,
        trim: ['-46,172 -32,224 -6,258', '52,162 32,218 -6,260 -70,340'].map((path) =>
          band(path, 14, GAUZE.base, GOWN.line),
        ),
        folds: [['-120,230 -104,290 -110,380', 9]],
      },
    ),
    blownHead(reiko, wind(-40, 400, 40), {
      closed: 'rest',
      brow: [0, 0, 1],
      mouth: { top: '-14,0 -1,1 16,0' },
    }),
  ),
  cel(
    '1260,1210! 1460,1230 1700,1310 1900,1340 2100,1400! 2100,2100! 880,2100! 900,1860 930,1660! 1080,1380',
    BLANKET,
    {
      round: 30,
      lineWidth: 2.8,
      lights: ['1400,1270! 1900,1380! 1700,1480! 1300,1400!'],
      trim: blanketCheck,
      shadows: [
        cast(TURNED_SHEET, 20, 16),
        cast(REIKO_SLEEVE, 14, 30),
        '900,1760! 1300,1780 1700,1860 2100,1960! 2100,2100! 860,2100!',
      ],
      folds: [
        ['1440,1560 1700,1600 2040,1720', 34],
        ['1700,1310 1680,1400 1580,1500', -22],
        ['1100,1720 1120,1900 1080,2080', 30],
        ['1500,1760 1560,1900 1560,2080', 30],
      ],
    },
  ),
  cel(TURNED_SHEET, LINEN, { round: 16, folds: [['1220,1230 1130,1320 1060,1430', 10]] }),
  airbrush(1340, 1486, 130, 50, '#a06878', 0.5),
  place(
    'translate(1250 1470) rotate(-10) scale(-1.08 1.08)',
    drawRestingHand({ ...PALE_SKIN, base: '#f4d4c0' }),
    ink('12,-18 14,0 12,19', 17, '#fffaf6', PEN.even),
  ),
  cel(
    REIKO_SLEEVE,
    { ...GOWN, base: '#d6f0ea' },
    {
      round: 18,
      trim: band('1180,1440 1204,1486 1208,1540', 16, GAUZE.base, GOWN.line),
      edges: [
        '900,1426 950,1460 1030,1496! 1100,1470 1190,1440! 1216,1480 1220,1526! 1130,1570 1040,1606 980,1598! 880,1556 812,1496 812,1420',
      ],
      folds: [
        ['1030,1496 1034,1540 1014,1590', 10],
        ['1080,1478 1094,1516 1090,1566', 7],
      ],
    },
  ),
];
