/** Noemi crouching in her yukata, one arm on her knees and one reaching down. In head space. */
import { noemiFestival } from '../../cast/cast/noemi';
import { NOEMI_YUKATA } from '../../cast/cast/noemi/festival';
import { SKIN } from '../../cast/face/rig';
import { cast, cel } from '../../cast/kit/cel';
import { drawRestingHand } from '../../cast/kit/hand';
import { band } from '../../cast/kit/ink';
import { airbrush, clip, place, type Art } from '../../cast/kit/svg';
import {
  drawCuffPiping,
  drawObiBow,
  drawYukataPanel,
  drawYukataTrunk,
} from '../../cast/kit/yukata';
import { blownHead } from './head';

const LINING = { ...NOEMI_YUKATA.cloth, base: '#b490c8' };
const SANDAL_WOOD = { base: '#d8a878', shade: '#a888a0', light: '#f8d8a8', line: '#4c2c24' };
const NEAR_SLEEVE_EDGE =
  '136,178 176,206 200,290 222,380 216,440! 200,540 170,640 120,680 62,660! 40,560 34,450! 28,400 44,346! 84,346 112,336! 116,290 112,250';
const FAR_SLEEVE =
  '-84,186! -146,214 -196,290 -240,370! -262,396 -282,426! -250,450 -222,500! -214,590 -186,660 -140,660! -100,500 -100,300';

const placeOnHead = (art: Art): Art => place('translate(-14 8) rotate(-12 0 60)', art);

/** The origin is the ankle. */
const sandalledFoot: Art = [
  cel('-76,76! -20,84! -20,104! -76,96!', SANDAL_WOOD, {
    shadows: ['-80,70! 0,70! 0,110! -80,110!'],
  }),
  cel('16,60! 48,46! 48,76! 16,90!', SANDAL_WOOD, { shadows: ['0,40! 60,40! 60,100! 0,100!'] }),
  cel('-98,58! 0,20 56,26! 58,46! -20,88! -70,88 -98,74!', SANDAL_WOOD, { round: 8 }),
  cel(
    '-22,-50! -24,-4 -50,26 -84,48 -86,60 -68,64! -58,70 -46,69! -34,72 -16,66 20,46 42,30 34,-4 34,-50!',
    SKIN,
    {
      round: 10,
      lineWidth: 1.7,
      shadows: ['-40,-60! 50,-60! 50,4! -40,-8!'],
      folds: [
        ['-68,64 -60,54 -48,46', 2],
        ['-56,69 -48,60 -40,54', 0],
        ['-44,70 -36,62 -30,58', 0],
      ],
    },
  ),
  band('-52,24 -44,30 -46,44! -14,36 10,52', 9, NOEMI_YUKATA.obi.base, NOEMI_YUKATA.obi.line),
];

const legs: Art = [
  drawYukataPanel(NOEMI_YUKATA, '0,440! 150,490 236,560 262,650 226,724 120,750! -40,720!', {
    round: 50,
    shadows: [cast(NEAR_SLEEVE_EDGE, 24, 30)],
    folds: [['226,724 190,690 130,670', 12]],
  }),
  place('translate(-60 730)', sandalledFoot),
  place('translate(56 748)', sandalledFoot),
  drawYukataPanel(
    NOEMI_YUKATA,
    '-82,372! -130,356 -176,378 -188,440 -162,570 -112,716! -50,728 0,722! 50,742 110,734! 116,620 90,470 40,380 -20,358',
    {
      round: 36,
      lights: ['-166,400! -160,500 -116,660! -116,480', '-50,420! -40,540 10,680! 0,480'],
      shadows: [cast(NEAR_SLEEVE_EDGE, -16, 24)],
      folds: [
        ['-82,372 -74,500 -26,700', -18],
        ['0,722 -50,640 -130,560', 10],
        ['60,738 40,640 0,540', 10],
      ],
      glaze: [
        airbrush(-170, 520, 90, 240, '#ffa880', 0.45),
        airbrush(-30, 540, 44, 170, '#ffa880', 0.25),
        band('-112,716 -50,728 0,722! 50,742 110,734', 9, LINING.base, LINING.line),
      ],
    },
  ),
];

export const noemiCrouching: Art = [
  placeOnHead(noemiFestival.hair.back),
  place('translate(-366 -366)', drawObiBow(NOEMI_YUKATA)),
  cel('-282,426! -284,466 -256,500 -222,500! -230,440', LINING, { round: 10 }),
  place('translate(-286 498) rotate(-46) scale(0.9 -0.96)', drawRestingHand(SKIN, 100)),
  drawYukataPanel(NOEMI_YUKATA, FAR_SLEEVE, {
    round: 20,
    lights: ['-160,230! -230,370 -260,420! -190,350'],
    shadows: ['-120,260! -170,400 -206,480! -190,680! -80,680!'],
    folds: [
      ['-240,370 -200,372 -160,340', -8],
      ['-214,500 -190,430 -150,370', 9],
    ],
  }),
  drawCuffPiping(NOEMI_YUKATA, '-282,426 -250,450 -222,500'),
  place(
    'rotate(-4) translate(-446 -372)',
    clip(
      ['340,380! 570,380! 570,930! 290,930! 300,610! 340,570!'],
      drawYukataTrunk(NOEMI_YUKATA, []),
    ),
  ),
  airbrush(-10, 350, 170, 100, '#1c0c2c', 0.75),
  legs,
  cel('44,346! 14,370 12,420 34,450! 60,400', LINING, { round: 10 }),
  airbrush(-80, 404, 110, 34, '#26122e', 0.6),
  place('translate(-18 378) rotate(3) scale(0.96)', drawRestingHand(SKIN, 80)),
  drawYukataPanel(NOEMI_YUKATA, NEAR_SLEEVE_EDGE, {
    edges: [NEAR_SLEEVE_EDGE],
    round: 22,
    lights: ['50,360! 130,356! 110,410! 50,420!'],
    shadows: ['180,240! 180,380 130,440 50,452! 110,476! 120,580 100,690! 240,690! 250,300!'],
    folds: [
      ['112,336 150,356 186,400', 10],
      ['112,336 146,322 180,326', -6],
      ['216,440 150,452 70,440', -8],
      ['90,480 92,570 104,660', -12],
    ],
  }),
  drawCuffPiping(NOEMI_YUKATA, '44,346 28,400 34,450'),
  placeOnHead(
    blownHead(noemiFestival, (point) => point, {
      open: 0.8,
      slant: -4,
      squint: 2,
      gaze: [-9, 9],
      brow: [-14, 3, 10],
      blush: 0.45,
      mouth: { top: '-10,4 0,0 11,4', bottom: '-10,4 0,7 11,4' },
    }),
  ),
];
