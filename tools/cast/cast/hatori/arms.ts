/** Hatori's folded arms. */
import { cast, cel } from '../../kit/cel';
import { oval } from '../../kit/curve';
import { drawRestingHand } from '../../kit/hand';
import { band, dashes, ink, PEN } from '../../kit/ink';
import { airbrush, place, type Art } from '../../kit/svg';
import { armStripe, SILVER } from '../sayo/materials';
import { POPLIN, SALLOW_SKIN, TWILL } from './materials';

export const FAR_UPPER_ARM =
  '280,556! 246,578 226,640 214,730! 202,790 200,826! 194,860 206,900! 300,900! 312,760 302,640';
export const NEAR_UPPER_ARM =
  '630,548! 668,572 688,636 698,720! 710,780 708,812! 718,846 706,890! 606,860! 598,770 600,710! 604,620';
export const LOWER_FOREARM =
  '202,836! 240,820 290,832! 420,826 606,790! 620,870! 520,914 420,936! 330,946 250,940! 208,910 196,870';
const UPPER_FOREARM =
  '400,770! 460,782 530,796! 580,794 620,800! 680,800 714,846 700,902 650,926! 560,912 470,886! 420,870 376,852! 382,808';

export const arms: Art = [
  cel(FAR_UPPER_ARM, TWILL, {
    lights: ['266,574! 238,630 228,720! 260,650'],
    trim: armStripe('214,660 256,676 312,674'),
    shadows: ['298,600! 280,700 270,790 206,826! 320,850!'],
    folds: [['214,730 240,748 280,750', -8]],
  }),
  cel(LOWER_FOREARM, TWILL, {
    shadows: [
      cast(UPPER_FOREARM, -14, 26),
      '200,884! 260,910 350,904! 320,918! 430,914! 430,960! 200,960!',
    ],
    folds: [
      ['240,822 232,856 240,896', -8],
      ['290,832 276,864 282,906', -9],
      ['420,936 380,906 330,892', 6],
    ],
  }),
  cel(NEAR_UPPER_ARM, TWILL, {
    round: 24,
    lights: ['626,570! 654,600 660,660! 622,650!'],
    trim: [
      armStripe('596,672 648,670 700,650'),
      dashes('636,554 612,622 608,710', 1.2, TWILL.light),
    ],
    shadows: ['672,600! 672,720 630,772! 676,756! 680,810! 730,830! 720,620!'],
    folds: [
      ['698,720 668,752 620,772', 8],
      ['600,710 618,690 630,650', -6],
    ],
  }),
  airbrush(290, 796, 100, 50, TWILL.line, 0.45),
  place('translate(366 802) rotate(14) scale(0.95 1.14)', drawRestingHand(SALLOW_SKIN)),
  cel('382,774! 410,778! 390,850! 362,838! 368,804', POPLIN, { round: 8 }),
  cel(UPPER_FOREARM, TWILL, {
    round: 16,
    lights: ['440,796! 540,810 610,816! 540,840'],
    edges: [
      '668,802 644,798 620,800! 580,794 530,796! 460,782 400,770! 382,808 376,852! 420,870 470,886! 560,912 650,926! 700,902 714,846 706,812',
    ],
    trim: [
      band('440,776 422,820 418,872', 1, TWILL.light, TWILL.line),
      cel(oval(400, 838, 5), SILVER, { lineWidth: 1.2 }),
      ink('424,850 490,868', 1.4, TWILL.line, PEN.flick),
    ],
    shadows: ['374,836! 470,862 580,874! 556,886! 650,886 710,836! 730,940! 370,900!'],
    folds: [
      ['620,800 646,830 654,876', 10],
      ['580,796 598,826 598,866', 7],
      ['530,796 524,826 500,856', -7],
      ['660,802 682,820 692,850', 6],
    ],
  }),
];
