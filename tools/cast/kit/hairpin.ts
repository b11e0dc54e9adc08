import { cel, type Material } from './cel';
import { oval } from './curve';
import { band } from './ink';
import { airbrush, place, repeatRadially, type Art } from './svg';

const SILK: Material = { base: '#f8d878', shade: '#d0b8d4', light: '#fff', line: '#5c3c58' };
const PETAL = '0,0! -12,-18 -9,-29 0,-36! 9,-29 12,-18';

const drawPetal = (base: string): Art =>
  cel(PETAL, { ...SILK, base }, { lineWidth: 1.5, shadows: ['0,0! -5,-14 0,-26! 5,-14'] });

const drawFlower = (colour: string): Art => [
  repeatRadially(5, drawPetal(colour)),
  cel(oval(0, 0, 6), SILK, { lineWidth: 1.3 }),
];

/** Folded silk flowers over two strings of petals, centred on the largest flower. */
export const drawFlowerHairpin = (mainColour: string, accentColour: string): Art => [
  airbrush(6, 16, 50, 56, SILK.line, 0.4),
  ['translate(8 30)', 'translate(27 14)'].map((transform) =>
    place(
      transform,
      band('0,0 1,50 0,90', 1.2, SILK.base, SILK.line),
      [mainColour, accentColour, mainColour].map((colour, index) =>
        place(`translate(0 ${36 + index * 21}) scale(0.55 -0.55)`, drawPetal(colour)),
      ),
    ),
  ),
  place('translate(20 32) rotate(20) scale(0.66)', drawFlower(accentColour)),
  place('translate(-20 -28) scale(0.56)', drawFlower(accentColour)),
  drawFlower(mainColour),
];
