/** Mrs Oda's round, deeply lined face and small sharp eyes. */
import { drawCreases } from '../../face/creases';
import type { FaceDesign } from '../../face/types';
import { oval } from '../../kit/curve';
import { ink } from '../../kit/ink';
import { airbrush, fill } from '../../kit/svg';
import { WEATHERED_SKIN } from './materials';

export const face: FaceDesign = {
  jaw: '-116,-80 -112,-16 -119,30 -116,70 -96,106 -62,124! -42,136 -14,139 16,132! 62,121 100,90 116,42 124,-80',
  anatomy: {
    skin: WEATHERED_SKIN,
    castShadow: '#e0a89c',
    sideShadow: '92,-60! 98,20 92,66 60,106 10,128 -20,142! 140,140! 140,-60!',
    rosiness: 0.7,
    nose: [
      airbrush(0, -4, 18, 15, '#f09888', 0.5),
      fill('8,-40! 11,-18 22,-2! 14,9 0,13! -11,6! 8,0', '#e0a494', 0.55),
      ink('-2,-22 -10,-9 -12,1 -3,8', 2, WEATHERED_SKIN.line),
      ink('5,7 11,5 17,6', 2.2, WEATHERED_SKIN.line),
      ink('16,-11 23,-3 20,5', 1.6, WEATHERED_SKIN.line),
      fill(oval(-3, -7, 2.6, 2), '#fff', 0.8),
    ],
    details: [
      drawCreases(0.85, '4,52 24,70 32,98', '-42,52 -58,70 -63,96'),
      drawCreases(
        0.6,
        '22,21 42,31 68,25',
        '-48,22 -66,31 -88,25',
        '80,2 90,-2 98,-7',
        '82,8 92,9 101,9',
        '80,14 88,19 95,26',
        '-99,4 -105,1 -110,-3',
        '-99,12 -105,15 -110,20',
      ),
      drawCreases(
        0.45,
        '-66,-62 -18,-68 50,-61',
        '-52,-77 -16,-83 34,-77',
        '34,37 50,40 68,35',
        '22,104 22,118 16,131',
        '-54,102 -57,114 -61,123',
        '-32,114 -18,111 -2,114',
      ),
      [oval(82, 50, 3.2), oval(74, 60, 2), oval(-96, 48, 2.2)].map((spot) =>
        fill(spot, '#c08868', 0.5),
      ),
    ],
  },
  eye: {
    upper: '-32,4 -19,-10 2,-13 22,-7 37,6',
    lower: '-29,9 -16,14 2,16 20,15 33,11',
    wing: [7, 5],
    lashWidth: 7,
    lash: '#3c2a2c',
    plainLids: true,
    scale: 0.74,
    irisSize: [17, 20],
    iris: { dark: '#281814', mid: '#6c4428', bright: '#b08448', glint: '#f0d8a0' },
  },
  brow: { path: '-26,-31 2,-39 34,-29', width: 6.5, colour: '#948c9c' },
  nose: [-22, 48],
  mouth: [-16, 88],
  acting: {
    neutral: { open: 0.92, slant: 2, brow: [3, -2, 0], mouth: { top: '-24,0 -10,1 8,1 27,-1' } },
    smile: {
      closed: 'happy',
      brow: [-6, -4, 2],
      blush: 0.4,
      mouth: { top: '-28,-7 0,-2 31,-8', bottom: '-28,-7 -16,7 1,12 19,6 31,-8', teeth: 4 },
      overlay: drawCreases(0.7, '15,74 21,79 22,87', '-44,75 -50,80 -50,87'),
    },
    angry: {
      open: 1.05,
      brow: [15, 3, -9],
      mouth: {
        top: '-24,9 -14,-6 2,-9 18,-5 27,9',
        bottom: '-24,9 -13,14 2,13 17,14 27,9',
        teeth: 4,
      },
      overlay: drawCreases(0.85, '-6,-42 -4,-28 -7,-14', '-24,-40 -26,-28 -23,-14'),
    },
    sad: {
      open: 0.7,
      slant: -3,
      brow: [-11, 3, 8],
      mouth: { top: '-22,7 -10,1 8,1 25,8' },
      overlay: drawCreases(0.6, '-10,-50 -8,-40 -10,-30', '-22,-50 -24,-40 -22,-30'),
    },
  },
};
