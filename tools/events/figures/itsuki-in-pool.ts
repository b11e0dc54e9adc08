/** Itsuki from behind, propped on both arms in the pool. The origin is mid-head. */
import { COTTON } from '../../cast/cast/koharu/materials';
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { ink } from '../../cast/kit/ink';
import { place, type Art } from '../../cast/kit/svg';
import { mirrored, neck } from './back-view';
import { itsukiHeadFromBehind } from './itsuki-seated';

const arm: Art = [
  cel('170,430! 204,550 230,630 276,800! 340,800! 314,640 286,550 254,420!', SKIN, {
    round: 14,
    shadows: ['160,430! 190,520! 276,480! 260,410!'],
    folds: [['238,580 254,588 272,578', 3]],
  }),
  cel('164,214! 206,236 238,320 272,446! 224,474 170,480! 140,380', COTTON, {
    round: 16,
    folds: [
      ['160,400 200,410 246,446', 10],
      ['176,300 208,330 236,380', 7],
    ],
  }),
];

export const itsukiInPool: Art = [
  place('translate(0 14)', mirrored(arm)),
  arm,
  neck,
  cel(
    '-58,176! -116,206 -172,228! -166,350 -152,470 -144,620 -160,800! 160,800! 146,610 154,450 166,330 170,214! 116,198 58,172! 0,186',
    COTTON,
    {
      round: 30,
      trim: ink('-72,186 0,204 72,182', 2.4, COTTON.line),
      shadows: [
        '-170,340! -100,400 -62,330! -60,470 -20,580! 0,400! 24,580! 62,460 62,320! 104,390 170,330! 180,810! -180,810!',
      ],
      folds: [
        ['154,450 104,540 20,630', 14],
        ['-152,470 -116,560 -50,650', -14],
        ['-62,280 -58,350 -84,420', 8],
        ['62,270 58,340 84,410', -8],
      ],
    },
  ),
  place('translate(-2 18) rotate(-6) scale(1.04)', itsukiHeadFromBehind),
];
