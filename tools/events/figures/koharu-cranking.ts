/** Koharu from the front, with her weight over both fists on the crank's grip. In body space. */
import { koharu } from '../../cast/cast/koharu';
import { GLOVE, JACKET, LEATHER, LINING, STEEL, tape } from '../../cast/cast/koharu/materials';
import { SKIN } from '../../cast/face/rig';
import { cel } from '../../cast/kit/cel';
import { oval } from '../../cast/kit/curve';
import { band, dashes } from '../../cast/kit/ink';
import { place, type Art } from '../../cast/kit/svg';
import { bend, wind } from '../kit/bend';
import { drawTrickle } from '../props/water';
import { blownHead } from './head';
import { createHairField, koharuTorso, sleeveBadge } from './koharu-parts';

/** Her right fist, closed over a horizontal bar through the origin. */
const grippingFist: Art = [
  cel('-40,-104! -6,-116 30,-110! 32,-84 30,-56! -34,-52! -38,-78', GLOVE, {
    round: 10,
    trim: [
      band('-42,-72 -4,-82 36,-76', 15, LEATHER.base, LEATHER.line),
      cel(oval(-12, -81, 5), STEEL, { lineWidth: 1 }),
    ],
  }),
  cel('30,-56! 58,-34 74,-2 72,30 54,46 36,40! 40,0!', GLOVE, {
    shadows: ['30,-50! 60,-10 58,26 40,50! 20,40!'],
  }),
  cel(
    '-34,-58! -50,-36 -58,-10 -57,18 -48,34 -33,30! -22,42 -6,37! 8,46 22,38! 38,41 50,26 52,-10 46,-38 30,-62! -2,-67',
    GLOVE,
    {
      round: 8,
      lights: ['-50,-14! 46,-18! 46,-4! -50,0!'],
      shadows: ['-62,12! -46,18 -33,12! -20,23 -6,17! 8,26 22,17! 38,22 56,10! 56,50! -62,50!'],
      folds: [
        ['-33,30 -35,6 -32,-22', 3],
        ['-6,37 -7,8 -6,-24', 3],
        ['22,38 23,8 21,-24', 3],
      ],
      trim: cel(
        '-32,-48! -2,-55 30,-52! 39,-28! -2,-30 -44,-23!',
        { ...LEATHER, base: '#a8744c' },
        {
          lineWidth: 1.5,
          trim: [-20, -2, 16].map((x) => dashes(`${x},-52 ${x * 1.2},-28`, 1, GLOVE.base, 3, 2)),
        },
      ),
    },
  ),
];

const rightArm: Art = [
  cel(
    '304,588! 266,596 236,628 216,668! 192,694 178,730! 164,760 172,792 200,820! 280,780! 296,748! 320,710 322,640',
    JACKET,
    {
      round: 14,
      lights: ['286,600! 246,630 226,676! 268,646'],
      trim: tape('204,672 250,696 310,716'),
      shadows: ['306,630! 280,700 250,740 196,750! 230,760! 190,830! 330,800!'],
      folds: [
        ['178,730 214,730 262,750', -9],
        ['296,748 290,706 302,650', 8],
        ['216,668 244,664 276,644', -7],
      ],
    },
  ),
  cel('184,796 206,762 254,748 286,766 284,804 244,836 202,832', LINING, {
    round: 12,
    folds: [['190,810 222,772 284,766', 7]],
  }),
  cel('208,812 228,782 266,778! 296,812 326,846! 268,884! 234,850', SKIN, {
    round: 12,
    shadows: ['196,830! 234,806 282,800! 270,760! 200,780!'],
  }),
  place('translate(326 930) rotate(-4) skewX(14)', grippingFist),
];

const leftArm: Art = [
  cel(
    '596,564! 640,572 674,608 694,650! 718,676 730,714! 746,746 740,782 712,812! 626,778! 612,744! 586,706 584,630',
    JACKET,
    {
      round: 18,
      lights: ['610,578! 654,598 680,650! 626,630'],
      trim: [tape('606,728 664,704 718,672'), place('translate(648 638) rotate(-20)', sleeveBadge)],
      shadows: ['586,640! 620,710 660,740 716,740! 682,756! 730,820! 590,800!'],
      folds: [
        ['730,714 696,722 646,746', 9],
        ['612,744 612,700 598,640', -8],
        ['694,650 674,670 640,684', 7],
      ],
    },
  ),
  cel('726,792 704,758 654,746 620,766 622,806 664,838 708,830', LINING, {
    round: 12,
    folds: [['720,806 686,770 622,766', -7]],
  }),
  cel('700,812 680,780 640,778! 596,812 552,846! 606,890! 662,854', SKIN, {
    round: 12,
    shadows: ['712,830! 672,806 616,802! 636,760! 706,780!'],
  }),
  place('translate(540 932) rotate(5) scale(-1.06 1.06) skewX(17)', grippingFist),
];

const gale = createHairField(40);
const placeOnNeck = (...art: Art[]): Art => place('translate(428 408) rotate(3) scale(1.08)', art);

export const koharuCranking = {
  torso: [placeOnNeck(bend(gale, koharu.hair.back)), bend(wind(700, 500, -30), koharuTorso)],
  armsAndHead: [
    rightArm,
    leftArm,
    placeOnNeck(
      blownHead(koharu, gale, {
        open: 0.96,
        slant: 5,
        squint: 5,
        irisScale: 0.88,
        gaze: [2, -1],
        brow: [17, 14, 0],
        blush: 0.4,
        tears: true,
        mouth: {
          top: '-22,8 -12,-4 3,-5 18,-3 27,9',
          bottom: '-22,8 -13,17 2,16 18,18 27,9',
          teeth: 5.5,
          fang: true,
        },
      }),
      drawTrickle('88,22 86,52 72,84', 2.6),
      drawTrickle('40,34 36,66 30,100', 2.6),
    ),
  ],
} satisfies Record<string, Art>;
