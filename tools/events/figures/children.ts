/** The four at eleven, from behind, in rain gear. The origin is mid-head; the ground is y = 1180. */
import { LILAC, WAVE } from '../../cast/cast/noemi/hair';
import { LENGTHS } from '../../cast/cast/sayo/hair';
import { GRAPHITE } from '../../cast/cast/sayo/materials';
import { SKIN } from '../../cast/face/rig';
import { cast, cel, type Material, type Painting } from '../../cast/kit/cel';
import { oval, seeded } from '../../cast/kit/curve';
import { flyaways, hair, lock } from '../../cast/kit/hair';
import { band, ink, PEN } from '../../cast/kit/ink';
import { fill, place, vertical, type Art } from '../../cast/kit/svg';
import { bend, wind } from '../kit/bend';
import { ACROSS, mirrored, neck } from './back-view';
import { itsukiHeadFromBehind } from './itsuki-seated';
import { koharuHeadFromBehind } from './koharu-seated';

export const CHILD_GROUND_Y = 1180;

const createVinyl = (base: string, line: string): Material => ({
  base,
  line,
  shade: '#9c98c4',
  light: '#ffffff90',
});
const GREEN = createVinyl('#6cc888', '#1c4838');
const ORANGE = createVinyl('#fc8048', '#6c2820');
const BLUE = createVinyl('#a8d8f8', '#2c4478');
const PINK = createVinyl('#f0a4d0', '#643064');
const YELLOW = createVinyl('#ffd050', '#70481c');
const NAVY = createVinyl('#48588c', '#161a38');

const HOOD = '-74,140! 0,160 74,140! 128,186 120,270 30,346! -76,290 -118,196';
const random = seeded(11);

const drawGloss = (...paths: string[]): Art =>
  paths.map((path) => ink(path, 9, '#fff', PEN.taper, 0.7));

/** The left leg is planted and the right heel is lifted, showing its sole. */
function drawStridingLegs(legs: Material, boots: Material): Art {
  return [
    cel('14,660! 124,660! 118,800 106,860 112,930! 40,930! 34,860 24,800', legs, {
      round: 18,
      shadows: ['0,660! 130,660! 130,850! 0,830!'],
    }),
    cel('28,890! 74,880 122,892! 118,970 122,1040! 40,1040! 38,970', boots, { round: 16 }),
    cel('80,974 118,994 122,1050 126,1100 84,1134 42,1100 44,1050 44,996', GRAPHITE, {
      trim: [1024, 1060, 1082, 1104].map((y) =>
        ink(`50,${y} 118,${y}`, 7, GRAPHITE.line, PEN.even),
      ),
    }),
    cel(
      '-122,660! -8,660! -16,800 -24,870 -20,930 -26,1000! -90,1000! -102,930 -98,870 -110,800',
      legs,
      {
        round: 18,
        shadows: ['-130,660! 0,660! 0,840! -130,810!'],
        folds: [['-80,872 -60,878 -40,872', 4]],
      },
    ),
    cel(
      '-106,964! -60,974 -14,964! -20,1060 -20,1110 -12,1172! -60,1184 -116,1172! -122,1140 -98,1104! -98,1050',
      boots,
      {
        round: 18,
        trim: ink('-124,1164 -60,1176 -8,1164', 20, GRAPHITE.base, PEN.even),
        folds: [['-98,1104 -64,1112 -30,1102', 7]],
        glaze: drawGloss('-86,990 -82,1040 -82,1090'),
      },
    ),
  ];
}

/** A coat that ends at `hemY`, with its hem blown `push` to the right and its hood down. */
function drawRaincoat(vinyl: Material, hemY: number, push: number): Art {
  const coat = cel(
    `-56,160! -112,190 -142,222! -138,360 -134,480! -150,${hemY - 130} -170,${hemY - 10}! -110,${hemY + 12} -56,${hemY + 2}! 10,${hemY + 24} 76,${hemY + 2}! 134,${hemY + 8} 190,${hemY - 24}! 156,${hemY - 150} 134,470! 138,360 142,222! 112,190 56,160!`,
    vinyl,
    {
      round: 30,
      lineWidth: 3.4,
      trim: band(`-180,${hemY - 76} 0,${hemY - 46} 190,${hemY - 84}`, 20, '#f4f8ff', vinyl.line),
      shadows: [cast(HOOD, 8, 40)],
      folds: [
        [`-56,${hemY} -56,${hemY - 130} -84,420`, -26],
        [`76,${hemY} 54,${hemY - 140} 10,430`, -30],
        ['-134,480 -90,500 -20,560', 14],
        ['138,370 104,430 84,520', 14],
      ],
      glaze: drawGloss(
        '-116,300 -112,380 -112,450',
        `-110,${hemY - 190} -120,${hemY - 130} -128,${hemY - 90}`,
        `-10,470 8,${hemY - 150} 16,${hemY - 80}`,
      ),
    },
  );
  const hood = cel(HOOD, vinyl, {
    round: 18,
    lineWidth: 3.4,
    shadows: ['-84,160! 0,170 90,160! 84,206 10,236 -70,206'],
    folds: [
      ['-104,184 -50,230 20,240 112,190', -8],
      ['30,346 22,290 16,240', 8],
    ],
    glaze: drawGloss('-92,230 -62,276 -20,302'),
  });
  return [neck, bend(wind(380, 400, push), coat), hood];
}

const drawSleeve = (shape: string, vinyl: Material, folds: Painting['folds']): Art =>
  cel(shape, vinyl, { round: 18, lineWidth: 3.4, folds });

const fist = cel('-26,-30! 26,-30! 36,8 28,42 -4,50 -32,34 -42,4', SKIN, {
  round: 8,
  folds: [['-22,36 -20,16 -26,-2', 4]],
});

const fistWithRadio: Art = [
  band('14,100 18,200', 9, GRAPHITE.base, GRAPHITE.line),
  cel('-28,0! 28,0! 28,112! -28,112!', GRAPHITE, { trim: fill(oval(-8, 88, 9), '#ff6050') }),
  fist,
];

const drawRadioArm = (vinyl: Material): Art => [
  place('translate(232 624) rotate(-14)', fistWithRadio),
  drawSleeve(
    '126,204! 176,244 214,350 244,430! 258,510 274,590! 234,610 188,608! 176,530 156,456! 116,350',
    vinyl,
    [
      ['156,456 196,452 236,424', 10],
      ['186,578 230,578 268,562', 4],
    ],
  ),
];

/** Reaches to the right, to a hand at (330, 560). */
const drawReachingArm = (vinyl: Material): Art => [
  place('translate(322 552) rotate(-40)', fist),
  drawSleeve(
    '124,204! 176,240 222,330 256,400! 296,450 338,500! 310,536 268,556! 222,500 180,448! 120,360',
    vinyl,
    [
      ['180,448 216,432 250,396', 10],
      ['250,530 286,510 318,480', 4],
    ],
  ),
];

export const youngItsuki: Art = [
  drawStridingLegs(SKIN, NAVY),
  cel('-130,640! 130,640! 138,800! 14,808! 0,750! -8,816! -128,808!', NAVY, { round: 20 }),
  place('translate(-318 -22) rotate(160)', fistWithRadio),
  drawSleeve(
    '-110,196! -170,170 -222,130! -246,70 -268,-6! -312,-4 -352,22! -330,110 -296,194! -220,270 -130,340!',
    GREEN,
    [
      ['-222,130 -250,156 -286,180', 10],
      ['-140,230 -180,230 -226,214', -10],
    ],
  ),
  drawRadioArm(GREEN),
  drawRaincoat(GREEN, 700, 70),
  place('translate(0 10) rotate(-5)', itsukiHeadFromBehind),
];

export const youngKoharu: Art = [
  mirrored([drawStridingLegs(NAVY, YELLOW), drawRadioArm(ORANGE)]),
  drawSleeve(
    '124,204! 180,236 236,320 276,400 262,450! 200,480 130,490! 130,410! 170,396! 120,340',
    ORANGE,
    [['170,396 210,402 250,430', 10]],
  ),
  drawRaincoat(ORANGE, 680, 60),
  place('translate(4 14) rotate(6)', koharuHeadFromBehind),
];

const SAYO_HAIR = {
  ...LENGTHS,
  paint: vertical(-220, 480, '#46527f', '#343e6c', '#4a68a4'),
  gleam: 0.2,
  inkFrom: 0.06,
};
const FROM_CROWN = [0.15, 0.9, 1, 1, 0.95, 0.75, 0.4, 0];

export const youngSayo: Art = [
  drawStridingLegs(NAVY, BLUE),
  mirrored(place('rotate(9 130 220)', drawRadioArm(BLUE))),
  drawReachingArm(BLUE),
  drawRaincoat(BLUE, 810, 70),
  fill('-136,-50 -100,-166 0,-204 100,-166 136,-50 110,120 -80,110', SAYO_HAIR.paint),
  hair(
    ACROSS.map((side) =>
      lock(
        `${side * 4},-198 ${side * 96},${-130 - side ** 2 * 20} ${side * 126},-30 ${side * 104 + 30},120 ${side * 80 + 140},${250 - side * 70} ${side * 50 + random(290, 400)},${random(290, 330) - side * 120}`,
        random(44, 58),
        FROM_CROWN,
      ),
    ),
    SAYO_HAIR,
  ),
  flyaways(['140,-60 190,70 300,130 440,120', '40,240 170,370 330,400 420,450'], SAYO_HAIR, 4),
];

export const youngNoemi: Art = [
  mirrored([drawStridingLegs(NAVY, PINK), drawReachingArm(PINK)]),
  place('rotate(8 130 220)', drawRadioArm(PINK)),
  drawRaincoat(PINK, 800, 60),
  fill('-140,-50 -104,-160 0,-196 104,-160 140,-50 130,120 -120,120', LILAC.paint),
  bend(
    wind(-60, 240, 54),
    hair(
      [
        lock('0,-186 6,-240 50,-264 104,-246', 16),
        ...ACROSS.map((side) =>
          lock(
            `${side * 4},-192 ${side * 100},${-122 - side ** 2 * 22} ${side * 134},-24 ${side * 128 - 6},50 ${side * 144},116 ${side * 118 + random(-14, 14)},${random(170, 200)}`,
            56,
            WAVE,
          ),
        ),
      ],
      LILAC,
    ),
  ),
];
