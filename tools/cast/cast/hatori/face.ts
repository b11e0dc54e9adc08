/** Hatori's long, square-jawed face, heavy brows and steel glasses. */
import { drawCreases } from '../../face/creases';
import { drawSweatDrop } from '../../face/eye';
import type { FaceDesign } from '../../face/types';
import { contour, ink, PEN } from '../../kit/ink';
import { airbrush, blur, clip, fill, type Art } from '../../kit/svg';
import { SALLOW_SKIN } from './materials';

const FRAME = '#2e3144';
const LENSES = [
  '4,-16! 46,-19 90,-16! 89,12 80,30! 46,33 14,30! 5,10',
  '-36,-15! -72,-18 -112,-14! -111,12 -103,30! -74,33 -45,30! -37,10',
];

const glasses: Art = [
  clip(
    LENSES,
    LENSES.map((lens) => fill(lens, '#dcf0ff', 0.07)),
    ['62,40 98,-20', '-62,40 -28,-20'].map((glint) => ink(glint, 11, '#fff', PEN.even, 0.3)),
  ),
  LENSES.map((lens) => contour(lens, 2.4, FRAME)),
  ['2,-16 46,-19 92,-16', '-34,-15 -72,-18 -114,-14', '-36,-7 -17,-11 4,-7', '90,-12 124,-10'].map(
    (bar) => ink(bar, 4.4, FRAME, PEN.even),
  ),
  ink('14,-18 30,-19.5 50,-20', 1.4, '#c4cce0'),
];

export const face: FaceDesign = {
  jaw: '-114,-80 -109,-20 -110,20 -102,58 -94,102! -70,136 -46,157! -20,160 6,158! 52,136 92,104! 108,46 120,-80',
  anatomy: {
    skin: SALLOW_SKIN,
    castShadow: '#d4a094',
    sideShadow: '78,-110! 84,-40 92,28! 64,62! 60,104 22,138 6,160! 140,160! 140,-110!',
    rosiness: 0.12,
    nose: [
      fill('10,-70! 11,-30 22,-2! 14,9 0,14! -11,4! 4,-2! 5,-30', '#d8a090', 0.6),
      ink('2,-52 -4,-22 -13,-1! -2,8', 2.2, SALLOW_SKIN.line),
      ink('7,6 13,4 18,6', 2.4, SALLOW_SKIN.line),
      ink('18,-9 23,-2 21,5', 1.5, SALLOW_SKIN.line, PEN.taper, 0.7),
    ],
    details: [
      blur(8, fill('-100,90! -60,104 -24,88 30,100 100,76! 100,170! -100,170!', '#8c7c98', 0.12)),
      airbrush(44, -6, 52, 26, '#b08080', 0.4),
      airbrush(-68, -6, 42, 26, '#b08080', 0.4),
      drawCreases(0.75, '6,74 22,92 29,118', '-45,74 -56,92 -59,114'),
      drawCreases(
        0.5,
        '-70,-70 -20,-74 50,-69',
        '-50,-85 -10,-88 36,-84',
        '24,19 40,26 62,25',
        '-50,20 -62,26 -82,25',
        '68,58 62,80 62,102',
        '-94,56 -86,74 -85,92',
        '-34,134 -20,131 -2,134',
        '-8,-46 -6,-34 -8,-22',
        '-28,-44 -29,-34 -27,-24',
      ),
    ],
  },
  eye: {
    upper: '-34,4 -20,-8 2,-11 24,-9 38,0',
    lower: '-30,8 -16,13 2,15 22,13 35,5',
    wing: [6, 3],
    lashWidth: 8,
    lash: '#26222c',
    plainLids: true,
    scale: 0.76,
    irisSize: [16.5, 19],
    iris: { dark: '#201a20', mid: '#5c4a44', bright: '#9c8468', glint: '#dcc8a4' },
  },
  brow: {
    path: '-34,-31 10,-39 42,-32',
    width: 10,
    colour: '#444658',
    pressure: [0.7, 1, 1, 0.85, 0.1],
  },
  eyewear: glasses,
  nose: [-24, 68],
  mouth: [-17, 110],
  acting: {
    neutral: { open: 0.92, slant: 2, brow: [3, 0, -2], mouth: { top: '-27,3 -2,0 30,4' } },
    angry: {
      open: 1.05,
      slant: 7,
      irisScale: 0.82,
      brow: [13, 2, -11],
      mouth: {
        top: '-28,9 -17,-5 2,-7 21,-4 32,10',
        bottom: '-28,9 -16,15 2,14 20,16 32,10',
        teeth: 6,
      },
      overlay: drawCreases(
        0.9,
        '-12,-50 -10,-34 -13,-18',
        '-24,-48 -25,-34 -22,-18',
        '-26,2 -18,0 -8,3',
      ),
    },
    surprised: {
      open: 1.5,
      irisScale: 0.72,
      brow: [-14, -13, -6],
      mouth: { top: '-16,5 0,-3 18,5', bottom: '-16,5 1,12 18,5', teeth: 3 },
      overlay: drawSweatDrop(84, 58),
    },
    sad: {
      open: 0.68,
      slant: -5,
      gaze: [-4, 5],
      brow: [-12, 2, 9],
      mouth: { top: '-26,7 -12,1 10,1 29,8' },
      overlay: drawCreases(0.6, '-40,-58 -18,-62 6,-58'),
    },
  },
};
