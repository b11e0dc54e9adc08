/** Koharu's work gloves, in the hand space of `kit/hand`. */
import { cel } from '../../kit/cel';
import { oval } from '../../kit/curve';
import { drawGrippingHand, drawRestingHand, type HandMaterial } from '../../kit/hand';
import { band, dashes } from '../../kit/ink';
import { place, type Art } from '../../kit/svg';
import { GLOVE, LEATHER, STEEL } from './materials';

const GLOVED: HandMaterial = { ...GLOVE, gloved: true };

const padAndCuff: Art = [
  cel(
    '-22,-17! -20,0 -22,17! -52,24! -56,0 -54,-28!',
    { ...LEATHER, base: '#a8744c' },
    {
      lineWidth: 1.4,
      round: 5,
      trim: [-10, 0, 10].map((y) => dashes(`-24,${y} -53,${y * 1.4 - 1}`, 1, GLOVE.base, 3, 2)),
    },
  ),
  cel('0,-21! 24,-25 52,-29! 55,0 52,29! 24,25 0,22! -3,0', GLOVE, {
    round: 8,
    trim: [
      band('12,-30 9,0 12,30', 13, LEATHER.base, LEATHER.line),
      cel(oval(10, -6, 4), STEEL, { lineWidth: 1 }),
      dashes('46,-28 49,0 46,28', 1, GLOVE.line, 3, 3),
    ],
  }),
];

/** Leather makes a hand shorter and thicker. */
const PADDING = 'scale(0.94 1.06)';

export const glovedRestingHand = place(PADDING, drawRestingHand(GLOVED), padAndCuff);

export const drawGlovedGrip = (heldItem: Art): Art =>
  place(PADDING, drawGrippingHand(GLOVED, heldItem), padAndCuff);
