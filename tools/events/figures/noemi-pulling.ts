/** Noemi in the smaller coat, leaning back with both hands on the siren's lever. In head space. */
import { drawSnap } from '../../cast/cast/noemi/body';
import { CHARCOAL, INSIDE, IVORY, PLUM } from '../../cast/cast/noemi/materials';
import { SKIN } from '../../cast/face/rig';
import { cast, cel } from '../../cast/kit/cel';
import { oval } from '../../cast/kit/curve';
import { drawFinger, drawGrippingHand } from '../../cast/kit/hand';
import { band, dashes, ink, PEN } from '../../cast/kit/ink';
import { fill, place, type Art } from '../../cast/kit/svg';
import { leverArm, leverPedestal } from '../props/siren-lever';
import { drawTrickle } from '../props/water';
import { beads } from '../props/weather';
import { drawRaincoatPanel } from './noemi-raincoat';
import { drawWindblownHead, windblownBackHair } from './noemi-windblown';

const NEAR_SLEEVE_EDGE =
  '70,216 46,244 14,290! -14,318 -40,352! -62,356 -80,372! -150,384 -212,398! -222,440 -212,482! -130,484 -70,484! -30,482 4,458! 30,446 52,416! 110,364 156,304 170,244 146,202 110,186';
const NEAR_SLEEVE = `${NEAR_SLEEVE_EDGE}!`;
const HOOD = '40,150! 110,128 190,136 262,172 280,216 236,258 160,262! 100,220';

const placeOnHead = (art: Art): Art => place('translate(-2 22) rotate(-8 0 60)', art);
const placeOnLever = (...art: Art[]): Art => place('translate(-364 846) rotate(6)', art);

/** The palm side of her right hand. The origin is on the grip's axis. */
const farPalm = cel(
  '-26,-34 10,-42 50,-34 84,-36! 130,-52! 140,-6! 88,6! 56,30 10,42 -26,34',
  SKIN,
  {
    lineWidth: 1.7,
    shadows: ['10,-30! 44,-10 84,-8 140,-26! 140,50! 10,50!'],
  },
);
const farFingers: Art = [
  drawFinger('-30,28 -10,33 12,30', 17, SKIN),
  drawFinger('-34,10 -8,15 21,13', 20, SKIN),
  drawFinger('-36,-9 -8,-4 25,-5', 21, SKIN),
  drawFinger('-33,-28 -8,-24 20,-23', 20, SKIN),
  ink(
    '-22,-39 -35,-32 -34,-19! -39,-9 -34,1! -37,11 -31,20! -32,30 -22,39',
    2,
    SKIN.line,
    PEN.even,
  ),
  drawFinger('58,-22 30,-42 6,-46 -14,-40', 23, SKIN),
];

const shopTicket: Art = [
  band('50,164 80,190 110,190 134,184', 2.4, '#f05c58', '#6c2030'),
  place(
    'translate(122 186) rotate(-8) scale(0.9)',
    cel('0,0! 16,-22! 50,-26 88,-18! 86,26! 50,18 16,22!', IVORY, {
      lineWidth: 1.6,
      trim: [
        fill(oval(14, 0, 4), '#6c2030'),
        ink('30,-26 30,24', 9, '#f05c58', PEN.even),
        dashes('44,-3 80,2', 22, CHARCOAL.base, 2.5, 3),
      ],
      shadows: ['60,-30! 66,30! 100,30! 100,-30!'],
    }),
  ),
];

const torso: Art = [
  cel('-90,500! 150,480! 470,760! 380,860 240,900! -120,900!', INSIDE, { round: 40 }),
  cel('-92,640! 90,640! 170,820 230,1100! -230,1160! -160,860', CHARCOAL, {
    round: 30,
    folds: [
      ['-140,1140 -90,880 -50,680', -18],
      ['0,1130 0,880 0,680', -18],
      ['130,1110 90,880 50,680', -18],
    ],
  }),
  drawRaincoatPanel(HOOD, {
    trim: cel('60,160! 130,144 200,154 250,186! 190,200 110,196', INSIDE),
    folds: [['236,258 214,228 170,210', 9]],
    highlights: ['262,196 262,220 244,240'],
  }),
  cel('-26,80! -20,150 -30,210! 70,210! 50,140 52,60!', SKIN, {
    shadows: ['-40,60! 70,50! 64,176! 10,180 -40,164!'],
  }),
  cel(
    '-56,170! -26,158! -24,184! 6,198 56,172! 110,300 100,670! 0,684 -96,668! -90,520 -100,360',
    PLUM,
    {
      round: 26,
      folds: [['-70,670 -50,600 -10,540', -10]],
    },
  ),
  drawRaincoatPanel(
    '-30,168! -80,190 -122,216! -136,400 -130,560 -160,740 -180,920! -130,950 -76,930! -66,740 -56,560 -66,380 -52,260',
    {
      seams: ['-84,380 -76,560 -86,740 -98,936'],
      shadows: [cast(NEAR_SLEEVE, 0, 50), '-140,300! -60,290! -60,400! -140,400!'],
      folds: [['-140,946 -122,800 -104,640', 12]],
    },
  ),
  drawRaincoatPanel(
    '58,160! 110,184 150,210! 164,340 172,450 230,550 340,620 450,660 540,650! 520,720 470,764! 420,770 380,812! 310,816 260,862! 200,860 150,880! 70,740 20,580 6,400 24,260',
    {
      round: 34,
      seams: ['44,440 56,580 104,730 180,864'],
      trim: [drawSnap(32, 520), drawSnap(56, 640), drawSnap(106, 760)],
      shadows: [
        cast(NEAR_SLEEVE, 18, 44),
        '130,440! 190,590 320,690 470,764! 560,700! 400,690 260,620 180,500!',
      ],
      folds: [
        ['380,812 250,700 130,520', 22],
        ['260,862 170,740 100,560', 18],
        ['470,764 370,700 270,620', -12],
        ['172,450 130,470 70,480', 8],
      ],
      highlights: ['214,556 270,600 340,634', '150,660 190,730 240,790', '400,660 450,672 500,670'],
      glaze: beads(2, [30, 440, 440, 420], 90),
    },
  ),
];

const farSleeve = drawRaincoatPanel(
  '-60,180! -118,204 -160,236! -176,244 -188,262! -208,272 -226,286! -222,326 -198,358! -160,362 -100,350! -76,270',
  {
    seams: ['-208,274 -202,316 -180,352'],
    shadows: ['-226,330! -160,310 -110,270! -80,200! -60,340! -200,380!'],
    folds: [
      ['-160,236 -150,274 -128,310', -8],
      ['-188,262 -176,296 -160,326', -5],
    ],
    highlights: ['-110,214 -130,222 -146,238'],
  },
);

const nearSleeve = drawRaincoatPanel(NEAR_SLEEVE, {
  edges: [NEAR_SLEEVE_EDGE],
  seams: ['-186,394 -196,438 -188,482', '48,240 90,290 148,312'],
  shadows: [
    '-220,456! -130,456 -60,440! -72,460! 0,420 50,360! 46,386! 120,310 150,220! 200,260! 60,480! -220,510!',
  ],
  folds: [
    ['-40,352 -22,396 -24,452', -11],
    ['-80,372 -70,410 -82,456', -8],
    ['14,290 44,320 56,370', -8],
    ['4,458 50,380 110,320', 7],
    ['-180,420 -140,420 -96,408', 6],
  ],
  highlights: ['92,218 74,232 62,250', '16,308 -4,330 -22,352', '-98,388 -134,394 -170,402'],
  glaze: beads(5, [-210, 210, 370, 270], 46),
});

const collar: Art = [
  drawRaincoatPanel('-26,152! -62,156 -96,196! -70,222 -54,268! -40,210', { round: 8 }),
  drawRaincoatPanel('54,142! 96,146 130,186! 84,214 22,250! 40,196', {
    round: 8,
    highlights: ['92,160 104,170 112,182'],
  }),
];

export const noemiPulling: Art = [
  placeOnHead(windblownBackHair),
  placeOnLever(place('translate(0 -502)', farPalm)),
  farSleeve,
  torso,
  placeOnLever(
    place('rotate(-17)', leverPedestal),
    leverArm,
    place('translate(0 -502)', farFingers),
    place('translate(76 -416) rotate(-4)', drawGrippingHand(SKIN, false, 60)),
  ),
  nearSleeve,
  collar,
  shopTicket,
  placeOnHead([
    drawWindblownHead({
      open: 1.08,
      slant: 7,
      squint: 5,
      gaze: [-5, 0],
      irisScale: 0.97,
      brow: [15, 7, -4],
      blush: 0.35,
      mouth: { top: '-15,5 0,0 17,5', bottom: '-15,5 1,8 17,5', teeth: 6 },
    }),
    drawTrickle('78,30 76,56 66,80', 3),
    drawTrickle('-84,40 -80,58 -72,72', 2.4),
  ]),
];
