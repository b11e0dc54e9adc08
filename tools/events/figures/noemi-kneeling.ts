/** Noemi from the side, kneeling in the big raincoat with one arm held out. In head space. */
import { drawSnap } from '../../cast/cast/noemi/body';
import { cup } from '../../cast/cast/noemi/headphones';
import { CHARCOAL, INSIDE, PLUM } from '../../cast/cast/noemi/materials';
import { SKIN } from '../../cast/face/rig';
import { cast, cel } from '../../cast/kit/cel';
import { drawGrippingHand, drawRestingHand } from '../../cast/kit/hand';
import { band } from '../../cast/kit/ink';
import { place, type Art } from '../../cast/kit/svg';
import { wind } from '../kit/bend';
import { noemiInProfile } from './noemi-profile';
import { drawRaincoatPanel } from './noemi-raincoat';

const NEAR_SLEEVE_EDGE =
  '40,250 22,320 20,400! 8,440 10,474! -14,500 -26,536! -66,590 -104,640! -70,684 -10,702! 40,640 84,584! 120,556 138,510! 156,480 156,440! 172,360 166,290';
const HOOD = '-10,190! 40,146 120,124 200,144 256,200 282,270 262,344! 206,316 150,256 76,212';

const head = noemiInProfile('dreaming', wind(-40, 200, 8));
const placeOnHead = (art: Art): Art => place('translate(18 -6) rotate(18) scale(1.08)', art);

const farArm: Art = [
  cel('-372,132! -398,170 -394,250! -350,200', INSIDE),
  place('translate(-366 176) rotate(16) scale(0.92)', drawGrippingHand(SKIN, false)),
  drawRaincoatPanel(
    '20,214! -60,226 -130,232! -156,222 -182,224! -206,206 -236,200! -300,166 -372,132! -374,196 -394,250! -320,300 -250,334! -200,364 -140,366! -60,376 30,370!',
    {
      seams: ['-346,146 -350,206 -368,266'],
      shadows: [
        '-390,232! -300,276 -220,290! -236,304! -150,316 -70,280! -40,220! 60,220! 40,400! -300,380!',
      ],
      folds: [
        ['-182,224 -190,276 -226,326', 11],
        ['-130,232 -130,290 -150,350', -10],
        ['-236,200 -270,226 -330,240', 8],
      ],
      highlights: ['-330,168 -294,182 -256,204', '-112,246 -84,244 -56,238'],
    },
  ),
];

const torso: Art = [
  cel('-52,70! -38,146 -44,210! 66,210! 40,60!', SKIN, {
    shadows: ['-80,50! -46,140! 10,166 70,200! 70,50!'],
  }),
  cel('-46,186! -84,260 -104,360 -70,480! 40,480! 56,190!', PLUM, { round: 20 }),
  drawRaincoatPanel(
    '-20,200! -70,310 -72,430 -30,560! -40,640 -90,760 -120,900! 200,960 560,960! 556,880 500,810! 470,720 390,640 312,560! 300,500 276,420 200,270 90,190',
    {
      round: 60,
      trim: [drawSnap(-50, 350), drawSnap(-42, 450)],
      seams: ['220,720 330,690'],
      shadows: [
        cast(NEAR_SLEEVE_EDGE, 36, 16),
        cast(HOOD, 0, 36),
        '230,340! 236,470 200,560! 260,580! 350,720 380,960! 600,960! 560,600!',
      ],
      folds: [
        ['190,570 210,480 196,390', -12],
        ['250,590 340,700 400,860', 18],
        ['170,610 200,740 190,900', -18],
        ['500,810 440,812 350,860', 14],
      ],
      highlights: ['-54,290 -62,320 -62,344', '120,680 126,750 116,820'],
    },
  ),
  drawRaincoatPanel('-36,548! 140,566 306,530! 320,568! 140,608 -34,588!', {
    shadows: ['130,520! 340,520! 340,620! 100,620!'],
  }),
];

export const noemiKneeling = {
  body: [
    farArm,
    placeOnHead(head.back),
    torso,
    drawRaincoatPanel(HOOD, {
      trim: cel('20,172! 110,132 186,152 228,204! 150,180 80,180', INSIDE),
      shadows: ['140,236! 210,260 262,206! 300,360! 200,350!'],
      folds: [['262,344 244,284 204,222', 12]],
    }),
    band('-16,164 34,142 84,110', 19, CHARCOAL.base, CHARCOAL.line),
    place('translate(-38 198) rotate(44) scale(0.92)', cup),
    placeOnHead(head.front),
  ],
  /** Drawn over the gunwale. */
  nearArm: [
    place('translate(-44 640) rotate(-42) scale(0.92)', drawRestingHand(SKIN)),
    drawRaincoatPanel(`${NEAR_SLEEVE_EDGE} 110,250`, {
      edges: [NEAR_SLEEVE_EDGE],
      round: 0,
      seams: ['22,330 90,350 170,336', '-88,618 -52,660 6,678'],
      shadows: ['150,290! 120,420 70,480! 106,474! 60,560 -40,700! 60,720! 200,480! 190,290!'],
      folds: [
        ['10,474 60,490 120,530', 10],
        ['20,400 70,430 140,440', -9],
        ['-26,536 20,546 66,580', 8],
        ['-50,690 -20,630 20,580', 8],
      ],
      highlights: ['38,350 36,376 36,398', '-26,556 -48,586 -68,610'],
    }),
  ],
} satisfies Record<string, Art>;
