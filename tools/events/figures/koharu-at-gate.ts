/** Koharu from her left side, standing rigid with her chin up. The origin is mid-head. */
import { fist } from '../../cast/cast/koharu/arms';
import {
  CANVAS_CLOTH,
  COTTON,
  JACKET,
  LEATHER,
  LINING,
  STEEL,
  tape,
} from '../../cast/cast/koharu/materials';
import { SKIN } from '../../cast/face/rig';
import { cast, cel } from '../../cast/kit/cel';
import { oval } from '../../cast/kit/curve';
import { band, dashes } from '../../cast/kit/ink';
import { airbrush, place, type Art } from '../../cast/kit/svg';
import { sleeveBadge } from './koharu-parts';
import { koharuProfile } from './koharu-profile';

const SLEEVE =
  '4,262 22,222 62,208 102,232 118,296 124,352! 136,396 136,430! 148,462 142,490! 136,520! 44,510! 40,480 48,458! 32,428 30,396! 14,340';
const FOREARM = '54,520! 48,590 38,680! 82,688! 112,600 126,530!';
const COLLAR =
  '-26,176! 24,164 76,134! 94,156 104,190! 50,200 6,222! -22,262! -30,232! -58,240! -44,204';

const trousers: Art = [
  cel(
    '-84,560! -92,640 -90,740 -84,1000! 110,1000! 126,820 140,720 124,630 100,560!',
    CANVAS_CLOTH,
    {
      round: 30,
      shadows: [cast(FOREARM, 20, 30), '-100,560! 130,560! 130,630! -100,604!'],
      folds: [
        ['-90,720 -50,750 -10,810', 12],
        ['-88,800 -60,850 -40,930', 10],
      ],
    },
  ),
  band('-92,634 10,654 128,640', 24, LEATHER.base, LEATHER.line),
];

const torso: Art = [
  cel('-34,100! -16,150 -18,186 -34,214! 76,190! 56,130 58,40!', SKIN, {
    shadows: ['-50,90! -22,178! 14,140 40,104! 70,100! 70,30!'],
  }),
  cel(
    '-32,192! -66,250 -104,316 -114,364 -102,420 -94,500 -96,560! -84,580! 0,584! 20,200!',
    COTTON,
    {
      shadows: ['-40,230! -80,320 -88,380! -112,388! -100,590! 20,590!'],
      folds: [['-86,578 -82,540 -88,490', 5]],
    },
  ),
  cel(
    '-30,206! -62,270 -88,330 -92,390 -78,470 -68,560 -64,596! 20,596 124,570! 126,530 114,490! 122,400 132,300 122,230 94,180!',
    JACKET,
    {
      round: 20,
      lights: ['-40,260! -76,330 -76,370! -30,320'],
      trim: [
        tape('-84,468 10,478 124,462'),
        cel('-72,560! 20,562 130,536! 130,604! -70,604!', LINING),
        dashes('-58,270 -84,330 -88,390 -74,470 -61,594', 5, '#8a5450', 1.6, 1.8),
        cel('-66,338! -10,334! -6,408! -36,420! -64,410!', JACKET, { lineWidth: 1.5 }),
        cel('-66,330! -8,326! -7,354! -40,368! -69,358!', JACKET, { lineWidth: 1.7 }),
        cel(oval(-40, 353, 4.5), STEEL, { lineWidth: 1.2 }),
      ],
      shadows: [
        cast(COLLAR, 0, 20),
        cast(SLEEVE, -16, 30),
        '-94,396! -50,430 20,420! 30,560! -10,500! -24,556! -50,470!',
      ],
      folds: [
        ['-24,560 -28,526 -44,490', -7],
        ['14,560 12,530 0,500', -6],
      ],
    },
  ),
];

const arm: Art = [
  cel(FOREARM, SKIN, { round: 14, shadows: ['40,520! 44,574! 96,580! 66,690! 140,690! 140,520!'] }),
  place('translate(58 702) rotate(8) scale(-1.05 1.05)', fist),
  cel(SLEEVE, JACKET, {
    round: 18,
    edges: [
      '70,208 102,232 118,296 124,352! 136,396 136,430! 148,462 142,490! 136,520',
      '44,510 40,480 48,458! 32,428 30,396! 14,340 4,270',
    ],
    lights: ['24,236! 60,216 96,238! 50,256'],
    trim: [tape('14,362 70,372 132,358'), place('translate(60 292) scale(1.15)', sleeveBadge)],
    shadows: [
      '110,260! 96,340 104,410 60,440! 100,436! 104,468 56,490! 100,492! 90,530! 160,530! 160,260!',
    ],
    folds: [
      ['48,458 80,452 120,428', -9],
      ['30,396 56,412 96,410', -7],
      ['142,490 110,484 70,470', 7],
      ['12,320 24,326 44,346', 5],
    ],
    glaze: airbrush(136, 420, 30, 120, '#c8a0e8', 0.4),
  }),
  cel('40,498! 90,506 140,504! 144,528 136,550! 88,552 40,542! 35,520', LINING, {
    round: 12,
    folds: [['38,518 90,530 150,522', -9]],
  }),
  cel(COLLAR, JACKET, {
    lights: ['0,182! 72,146! 84,170! 10,200!'],
    folds: [['-30,232 -16,196 30,168', 5]],
    trim: dashes('96,184 48,194 2,217 -19,248', 1.1, '#ffd0b0'),
  }),
];

const placeOnNeck = (art: Art): Art => place('translate(10 6) rotate(4 20 110)', art);

export const koharuAtGate: Art = [
  placeOnNeck(koharuProfile.back),
  place('translate(-2 -14) scale(1.12 1.08)', trousers, torso, arm),
  placeOnNeck(koharuProfile.front),
];
