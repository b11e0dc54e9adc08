/** Noemi whistling beside the studio microphone with her eyes closed. In head space. */
import { noemi } from '../../cast/cast/noemi';
import { CHARCOAL, IVORY } from '../../cast/cast/noemi/materials';
import { cel } from '../../cast/kit/cel';
import { sweep } from '../../cast/kit/curve';
import { band, ink, PEN } from '../../cast/kit/ink';
import { place, type Art } from '../../cast/kit/svg';
import { drawStanding } from './standing';

const microphone: Art = [
  band('0,90 0,420', 12, CHARCOAL.light, CHARCOAL.line),
  band('-52,0 -46,66 0,94 46,66 52,0', 8, CHARCOAL.light, CHARCOAL.line),
  cel('0,-76 34,-58 41,0 34,54 0,72 -34,54 -41,0 -34,-58', IVORY, {
    round: 16,
    trim: [
      sweep(9, (t) =>
        ink(`-44,${t * 104 - 56} 0,${t * 104 - 52} 44,${t * 104 - 56}`, 5, CHARCOAL.base, PEN.even),
      ),
      band('0,-78 0,74', 10, IVORY.base, IVORY.line),
    ],
  }),
];

export const noemiOnAir: Art = [
  drawStanding({ ...noemi, foreground: undefined }, -9, {
    closed: 'rest',
    brow: [-4, -1, 2],
    blush: 0.4,
    mouth: { top: '-8,0 -3,-4 2,0', bottom: '-8,0 -3,5 2,0' },
  }),
  place('translate(-190 168) rotate(14) scale(0.9)', microphone),
];
