/** Itsuki's cupped hands as he sees them, in coat sleeves. The origin is between the palms. */
import { cel, type Material } from '../../cast/kit/cel';
import { ink, PEN } from '../../cast/kit/ink';
import { place, type Art } from '../../cast/kit/svg';
import { drawRibbing } from '../../cast/kit/textile';
import { drawOpenHand, palmCreases } from './open-hand';

const COAT: Material = { base: '#48588c', shade: '#9898c0', light: '#7888b8', line: '#181c38' };
const KNIT: Material = { base: '#e0d4c0', shade: '#b0a4c0', light: '#fff', line: '#605058' };

const rightHand: Art = [
  place(
    'scale(4.6)',
    drawOpenHand({
      fingers: [
        '25.5,-76 27,-108 26,-126 22,-140',
        '8,-82 10,-114 8,-135 5,-150',
        '-10,-80 -9,-110 -9,-129 -11,-143',
        '-28,-70 -27,-96 -26,-110 -26,-123',
      ],
      thumb: '20,-17 41,-41 52,-66 56,-90',
      palmMarks: palmCreases,
      lineWidth: 0.8,
    }),
  ),
  cel('-116,84! 0,66 116,84! 128,150 126,230! -126,230! -128,150', KNIT, {
    round: 26,
    lineWidth: 3.4,
    trim: drawRibbing('-116,84 0,66 116,84', '-130,230 0,220 130,230', 17, KNIT.line),
  }),
  cel('-156,190! 0,162 156,190! 168,310! 190,420 210,800! -210,800! -186,440 -168,310!', COAT, {
    round: 50,
    lineWidth: 4,
    folds: [
      ['-168,310 0,286 220,322', -20],
      ['-180,420 -60,440 100,540', 30],
      ['186,400 100,410 0,460', -22],
    ],
    glaze: ink('-150,196 0,170 150,196', 10, COAT.light, PEN.taper),
  }),
];

export const itsukiCuppedHands: Art = [
  place('translate(204 300) rotate(-6)', rightHand),
  place('translate(-222 330) rotate(9) scale(-1 1)', rightHand),
];
