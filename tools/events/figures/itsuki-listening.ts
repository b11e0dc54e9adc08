/** Itsuki from behind in pyjamas, holding out the pocket radio. The seat is at y = 840. */
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { oval, sweep } from '../../cast/kit/curve';
import { drawFinger } from '../../cast/kit/hand';
import { band, dashes, ink, PEN } from '../../cast/kit/ink';
import { fill, place, type Art } from '../../cast/kit/svg';
import { neck } from './back-view';
import { itsukiHeadFromBehind } from './itsuki-seated';

const FLANNEL = { base: '#dce8f8', shade: '#a0a4d0', light: '#fff', line: '#303c6c' };
const RADIO_CASE = { base: '#e86050', shade: '#a888a8', light: '#ffa890', line: '#401828' };
const RAISED_SLEEVE_EDGE =
  '-110,212 -180,226 -260,258! -286,256 -310,268! -370,230 -430,180! -470,204 -488,250! -420,320 -350,372 -300,382! -230,376 -156,390';

/** Copies of `path`, `stepX` and `stepY` apart, centred on the original. */
const drawStripes = (path: string, stepX: number, stepY: number): Art =>
  sweep(15, (_, index) =>
    place(
      `translate(${(index - 7) * stepX} ${(index - 7) * stepY})`,
      ink(path, 10, '#7898d8', PEN.even, 0.7),
    ),
  );

/** The origin is the wrist. The needle's tip is at (-40, -560). */
const radioInHand: Art = [
  band('-30,-200 -40,-560', 6, '#f0f4ff', FLANNEL.line),
  cel(oval(-40, -560, 10), RADIO_CASE),
  cel('-26,50! -26,0 -52,-40 -56,-90! 46,-90! 50,-44 24,0 26,50!', SKIN, { round: 12 }),
  cel('-52,-214! 46,-214! 54,-206! 54,-56! 46,-48! -52,-48! -60,-56! -60,-206!', RADIO_CASE, {
    round: 10,
    trim: [
      fill('-48,-200! 42,-200! 42,-160! -48,-160!', '#fff0b0'),
      dashes('-42,-186 38,-186', 12, '#a06030', 2, 7),
      ink('-26,-200 -26,-160', 4, '#e03028', PEN.even),
      sweep(7, (t) => dashes(`-42,${-142 + t * 76} 40,${-142 + t * 76}`, 5, RADIO_CASE.line, 5, 6)),
    ],
  }),
  [-138, -114, -90].map((y) => drawFinger(`-68,${y + 14} -62,${y} -42,${y - 2}`, 23, SKIN)),
  drawFinger('22,-16 52,-54 58,-90 48,-122', 29, SKIN),
];

export const itsukiListening: Art = [
  cel(
    '-100,700! -190,590 -256,560 -300,596 -312,690! -322,730 -318,772! -280,784 -236,780! -206,820 -150,840!',
    FLANNEL,
    {
      round: 30,
      trim: drawStripes('-330,520 -230,690 -150,860', 36, -8),
      shadows: ['-268,650! -246,750 -230,790! -350,790! -320,720'],
      folds: [['-236,780 -256,720 -272,630', 10]],
    },
  ),
  cel('-160,700! -186,780 -160,840! 0,850 160,840! 196,790 170,700!', FLANNEL, {
    trim: drawStripes('0,690 4,780 0,860', 36, 0),
    shadows: ['-200,690! 210,690! 210,860! -200,860!'],
  }),
  cel('252,760! 256,820 280,846 350,856 384,850 378,836 340,820 310,796 302,750!', SKIN, {
    round: 10,
    folds: [['376,846 346,838 320,826', 2]],
  }),
  cel(
    '160,226! 208,256 236,360 268,500! 284,540 284,580! 306,680 320,770! 280,786 238,780! 212,680 190,580! 160,480 140,400',
    FLANNEL,
    {
      round: 22,
      trim: [
        drawStripes('176,220 234,540 282,790', 34, 0),
        band('234,756 278,762 318,746', 6, '#4c68b0', FLANNEL.line),
      ],
      shadows: ['140,300! 190,400 226,570 262,790! 200,790! 130,500!'],
      folds: [
        ['268,500 240,530 196,540', 10],
        ['284,580 250,590 210,620', 8],
      ],
    },
  ),
  neck,
  place('translate(-474 196) rotate(-24)', radioInHand),
  cel(
    '-56,180! -120,206 -166,226! -164,360 -152,470 -158,600 -178,700! -186,740 -180,776! -80,792 20,800 110,790 184,770! 180,720 166,684! 160,580 166,440! 184,320 182,234! 120,210 56,180!',
    FLANNEL,
    {
      round: 34,
      trim: [
        drawStripes('0,170 8,400 0,620 6,810', 36, 0),
        ink('-166,286 0,282 184,296', 2.4, FLANNEL.line, PEN.even),
      ],
      shadows: ['190,300! 110,440 70,600! 50,500! 10,660 -80,710! -190,720! -190,820! 200,820!'],
      folds: [
        ['-156,390 -70,500 60,600', -18],
        ['-152,490 -100,590 -20,660', -12],
        ['166,684 100,716 10,730', -12],
        ['166,440 130,520 110,620', 10],
      ],
    },
  ),
  cel(`${RAISED_SLEEVE_EDGE}! -140,300`, FLANNEL, {
    edges: [RAISED_SLEEVE_EDGE, '-110,212 -140,300 -156,390'],
    trim: [
      drawStripes('-500,180 -320,318! -100,296', 0, 34),
      band('-412,194 -450,222 -468,270', 6, '#4c68b0', FLANNEL.line),
    ],
    shadows: ['-490,236! -400,300 -320,336! -230,336 -140,320! -140,410! -400,410!'],
    folds: [
      ['-310,268 -316,316 -340,360', 10],
      ['-260,258 -256,310 -270,364', -9],
    ],
  }),
  cel('-56,150! 0,158 56,150! 92,214! 0,232 -90,212!', FLANNEL, {
    round: 8,
    trim: ink('-88,204 0,224 90,206', 6, '#4c68b0', PEN.even),
  }),
  place('translate(-8 20) rotate(-9) scale(1.04)', itsukiHeadFromBehind),
];
