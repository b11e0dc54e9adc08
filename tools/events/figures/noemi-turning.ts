/** Noemi in her own coat, turning to the viewer with the bag of batteries. In head space. */
import { noemi } from '../../cast/cast/noemi';
import { hangingArm, raisedUpperArm } from '../../cast/cast/noemi/arms';
import { INSIDE } from '../../cast/cast/noemi/materials';
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { drawRestingHand } from '../../cast/kit/hand';
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, place, type Art } from '../../cast/kit/svg';
import { without } from '../kit/bend';
import { drawRaincoatPanel } from './noemi-raincoat';
import { drawWindblownHead, windblownBackHair } from './noemi-windblown';

const PAPER = { base: '#e0b888', shade: '#c8a8b0', light: '#f8e0b8', line: '#6c4430' };
const STEEL = { base: '#e4e8f4', shade: '#a8a8cc', light: '#fff', line: '#30305c' };
const NEAR_ARM_EDGE =
  '160,214 196,240 216,310! 232,400 246,470! 258,500 256,540 232,580 190,580! 150,500 140,400 146,320';
const FOREARM_EDGE =
  '214,478 186,468! 170,450 146,444! 112,416 84,402! 56,430 46,472! 90,510 124,530! 160,566 206,586 242,570 257,530';
const FAR_ARM_EDGE =
  '-112,224 -150,244 -178,310! -204,390 -230,446! -252,466 -264,504! -300,560 -350,640! -400,720 -450,820! -250,860! -210,720 -170,610! -152,580 -146,540! -124,450 -118,330';

const placeOnHead = (art: Art): Art => place('rotate(-3 0 60)', art);

const battery: Art = [
  cel('-4,-6! 4,-6! 4,2! -4,2!', STEEL, { lineWidth: 1.2 }),
  cel('-10,0! 10,0! 10,80! -10,80!', STEEL, {
    lineWidth: 1.4,
    round: 5,
    trim: ink('0,20 0,80', 20, '#e85c50', PEN.even),
    glaze: ink('-5,3 -5,70', 3, '#fff', PEN.even, 0.7),
  }),
];

const paperBag: Art = [
  cel('-54,-62! -44,-84! 0,-78! 50,-86! 56,-60!', { ...PAPER, base: '#a87c58' }),
  place('translate(-24 -108) rotate(-8)', battery),
  place('translate(8 -100) rotate(9)', battery),
  cel('-56,-66! -30,-60! -8,-67! 22,-60! 57,-66! 50,10 60,104! 0,112 -58,106! -48,20', PAPER, {
    round: 10,
    shadows: ['36,-64! 28,20! 40,110! 70,110! 70,-66!', '-44,30! 60,0! 60,84! 0,70'],
    folds: [
      ['-58,106 -30,78 6,70', 6],
      ['-30,-60 -26,-30 -12,0', -6],
      ['22,-60 20,-36 12,-10', 5],
    ],
  }),
];

export const noemiTurning: Art = [
  placeOnHead(windblownBackHair),
  place('translate(-446 -400)', without(noemi.body, hangingArm, raisedUpperArm)),
  drawRaincoatPanel(FAR_ARM_EDGE, {
    edges: [FAR_ARM_EDGE],
    seams: ['-178,310 -150,318 -120,338'],
    shadows: [
      '-122,320! -150,430 -204,486! -168,478! -196,560 -270,630! -226,612! -280,740 -320,860! -100,860!',
    ],
    folds: [
      ['-230,446 -190,454 -146,430', -9],
      ['-264,504 -214,508 -156,548', 11],
      ['-170,610 -226,620 -300,680', 12],
      ['-140,360 -160,390 -190,416', 6],
    ],
    highlights: [
      '-144,256 -158,276 -166,300',
      '-182,350 -196,390 -212,426',
      '-272,536 -300,584 -332,636',
    ],
  }),
  drawRaincoatPanel(NEAR_ARM_EDGE, {
    edges: [NEAR_ARM_EDGE],
    seams: ['144,336 180,318 216,310'],
    shadows: ['196,290! 204,390 176,446! 214,430! 220,480! 280,520! 250,290!'],
    folds: [
      ['246,470 214,452 168,410', 8],
      ['150,340 166,376 172,420', -7],
    ],
    highlights: ['174,244 188,268 194,296'],
  }),
  airbrush(60, 500, 170, 90, '#8c5040', 0.4),
  place('translate(-34 402) rotate(-11) scale(0.92)', paperBag),
  cel('84,402! 56,406 42,436 46,472! 80,450', INSIDE),
  place('translate(48 430) rotate(17) scale(0.9)', drawRestingHand(SKIN)),
  drawRaincoatPanel(FOREARM_EDGE, {
    edges: [FOREARM_EDGE],
    seams: ['104,414 78,444 66,488'],
    shadows: ['46,456! 110,496 170,514! 156,524! 210,544 262,506! 260,610! 40,560!'],
    folds: [
      ['186,468 204,500 204,540', -9],
      ['146,444 148,476 136,512', -7],
      ['214,478 232,496 242,524', -6],
    ],
    highlights: ['112,432 126,440 138,454', '160,466 172,474 180,486'],
  }),
  placeOnHead(
    drawWindblownHead({
      open: 1.36,
      slant: 0,
      squint: 1,
      gaze: [1, -1],
      brow: [-13, -11, -2],
      blush: 0.7,
      mouth: { top: '-17,-4 1,-5 21,-7', bottom: '-17,-4 -11,11 2,18 15,9 21,-7', teeth: 3.5 },
    }),
  ),
];
