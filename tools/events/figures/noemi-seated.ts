/** Noemi from the side in her yukata, knees up, with her head tipped back. In head space. */
import { hairpin, NOEMI_YUKATA } from '../../cast/cast/noemi/festival';
import { SKIN } from '../../cast/face/rig';
import { cast, cel } from '../../cast/kit/cel';
import { sweep, type Pt } from '../../cast/kit/curve';
import { drawRestingHand } from '../../cast/kit/hand';
import { band, ink, PEN } from '../../cast/kit/ink';
import { airbrush, place, type Art } from '../../cast/kit/svg';
import { drawCuffPiping, drawYukataPanel } from '../../cast/kit/yukata';
import { wind } from '../kit/bend';
import { glint } from '../props/weather';
import { noemiInProfile } from './noemi-profile';

const { cloth, obi, obiStripe, collarAccent, cord } = NOEMI_YUKATA;
const SLEEVE_EDGE =
  '30,236 -6,300 -30,380! -48,396 -60,416! -130,404 -214,368! -232,420 -226,490! -222,600 -200,720 -150,770 -70,760! -10,660 40,540! 90,470 126,370 134,290';
const COLLAR = '96,150! 126,186! 50,226 -40,280 -122,372! -124,310! -60,232 20,190';

const head = noemiInProfile('dreaming', wind(-40, 200, 34));
const placeOnHead = (...art: Art[]): Art => place('translate(26 -6) rotate(23) scale(1.1)', art);

/** A helix of recording tape that hangs from the origin. */
const TAPE_CURL = sweep(140, (t): Pt => {
  const angle = t * Math.PI * 7;
  return [Math.sin(angle) * (10 + t * 16) - t * 34, t * 230 + (Math.cos(angle) - 1) * 15];
});
const TAPE_PRESSURE = sweep(15, (_, index) => (index % 2 ? 0.3 : 1));
const tape: Art = [
  ink(TAPE_CURL, 12, '#40201c', TAPE_PRESSURE),
  ink(TAPE_CURL, 9, '#e09858', TAPE_PRESSURE),
  ink(TAPE_CURL, 2.4, '#ffe0a8', TAPE_PRESSURE),
];

const torso: Art = [
  cel('-62,70! -48,130 -48,190 -66,250! 90,200! 50,130 40,60!', SKIN, {
    shadows: ['-90,50! -70,128! 10,160 90,200! 70,50!'],
  }),
  drawYukataPanel(
    NOEMI_YUKATA,
    '-56,214! -112,290 -134,370 -126,470! -130,700! 190,700! 184,480 180,330 156,230 110,180! 20,214 -50,250!',
    {
      round: 44,
      shadows: [cast(COLLAR, 4, 14), cast(SLEEVE_EDGE, 24, 10)],
    },
  ),
  band('-52,196 -76,236 -104,284', 11, collarAccent, cloth.line),
  cel(COLLAR, cloth, {
    round: 8,
    trim: band('98,152 20,192 -60,234 -124,312', 15, collarAccent, cloth.line),
  }),
  cel('-134,456! 30,474 190,462! 194,610! 30,622 -136,604!', obi, {
    round: 34,
    trim: [
      band('-136,464 30,482 194,470', 13, obiStripe, obi.line),
      band('-136,536 30,552 196,540', 7, cord, obi.line),
    ],
    shadows: [cast(SLEEVE_EDGE, 22, 14)],
  }),
];

const legs: Art = [
  drawYukataPanel(
    NOEMI_YUKATA,
    '-100,640! -260,470 -380,410 -446,450! -540,660 -660,920! -100,920!',
    {
      shadows: ['-700,380! 0,380! 0,940! -700,940!'],
    },
  ),
  drawYukataPanel(
    NOEMI_YUKATA,
    '192,608! 30,620 -90,596! -200,476 -300,396 -362,392 -404,446! -470,660 -570,940! 190,940! 214,780',
    {
      round: 50,
      lights: ['-360,410! -396,480 -440,660! -370,520'],
      shadows: [cast(SLEEVE_EDGE, -14, 34), '-310,540! -330,720 -400,940! -120,940! -240,720'],
      folds: [
        ['-310,540 -350,700 -440,900', 16],
        ['-310,540 -260,700 -150,860', -16],
        ['190,680 100,740 0,860', 16],
      ],
    },
  ),
];

export const noemiSeated: Art = [
  placeOnHead(head.back),
  torso,
  legs,
  cel(
    '-214,368! -246,400 -248,450 -226,490! -200,430',
    { ...cloth, base: '#b490c8' },
    { round: 10 },
  ),
  airbrush(-360, 420, 80, 34, '#26122e', 0.6),
  place('translate(-240 424)', tape),
  cel('-284,358! -250,368 -200,388! -210,440! -256,408 -290,396!', SKIN, {
    edges: ['-290,358 -250,368 -200,388', '-210,440 -256,408 -290,396'],
    lineWidth: 1.6,
    shadows: ['-296,386! -250,394 -226,376! -190,380! -200,450! -296,410!'],
  }),
  place('translate(-286 377) rotate(-17)', drawRestingHand(SKIN, 8)),
  drawYukataPanel(NOEMI_YUKATA, `${SLEEVE_EDGE} 96,232`, {
    edges: [SLEEVE_EDGE],
    lights: ['30,250! -6,330 -20,390! 40,320', '-200,390! -80,430! -190,470!'],
    shadows: ['120,300! 70,430 0,500 -110,510! -50,540! -90,660 -150,780! 0,780! 170,400!'],
    folds: [
      ['-60,416 -20,450 30,470', 10],
      ['-30,380 20,390 70,380', -8],
      ['-150,470 -150,600 -130,750', -15],
      ['40,540 -30,530 -130,490', -9],
    ],
    glaze: ink('-222,500 -214,620 -194,718 -150,764', 4, '#b490c8', PEN.taper),
  }),
  drawCuffPiping(NOEMI_YUKATA, '-214,368 -232,420 -226,490'),
  placeOnHead(
    head.front,
    airbrush(-72, 46, 46, 24, '#ff6878', 0.3),
    glint(-84, 16, 9, '#ffc060'),
    place('translate(-46 30)', hairpin),
  ),
];
