/** Pinch's two eye displays and his mouth, in canvas space. */
import type { ExpressionName } from '../../face/types';
import { oval, sweep } from '../../kit/curve';
import { contour, ink, PEN } from '../../kit/ink';
import { airbrush, clip, fill, place, vertical, type Art } from '../../kit/svg';
import { DISPLAY_GLOW } from './materials';

export const LENS = oval(-3, 2, 53);

/** Draws `art` once on each eye pod. */
export const placeOnEyes = (art: Art): Art => [
  place('translate(366 394) rotate(-8) scale(0.95)', art),
  place('translate(524 378) rotate(5) scale(1.04)', art),
];

const ROUND_ENDS = [0, 0.9, 1, 1, 1, 1, 1, 0.9, 0];

const drawOpenEye = (radius: number, pupilRadius: number): Art => [
  airbrush(-3, 6, radius + 18, radius + 18, DISPLAY_GLOW, 0.5),
  fill(oval(-3, 3, radius), vertical(-radius, radius, '#1c7c9c', '#3cd0d8', '#d0fff0')),
  fill(oval(-3, 0, pupilRadius, pupilRadius * 1.06), vertical(-30, 36, '#0c142c', '#16486a')),
  fill(oval(-19, -17, pupilRadius * 0.42, pupilRadius * 0.36), '#fff'),
  fill(oval(15, 17, pupilRadius * 0.18), '#fff'),
];

const drawGlowLine = (path: string, width: number): Art => [
  ink(path, width * 2, DISPLAY_GLOW, ROUND_ENDS, 0.2),
  ink(path, width, DISPLAY_GLOW, ROUND_ENDS),
  ink(path, width * 0.35, '#fff'),
];

const CLOSED_EYE = drawGlowLine('-35,6 -3,20 29,6', 10);
const HAPPY_EYE = drawGlowLine('-35,16 -3,-16 29,16', 13);

const DISPLAYS: Partial<Record<ExpressionName, { eye: Art; blinkEye: Art; mouth: Art }>> = {
  neutral: {
    eye: drawOpenEye(43, 31),
    blinkEye: CLOSED_EYE,
    mouth: [drawGlowLine('-24,-4 -13,6 0,-2', 5), drawGlowLine('0,-2 13,6 24,-4', 5)],
  },
  smile: {
    eye: HAPPY_EYE,
    blinkEye: HAPPY_EYE,
    mouth: [
      airbrush(0, 0, 40, 20, DISPLAY_GLOW, 0.4),
      fill('-24,-10! 0,-8 24,-10! 15,8 0,13 -15,8', DISPLAY_GLOW),
      [-92, 96].map((x) => airbrush(x, -2, 36, 22, '#fff0c8', 0.85)),
    ],
  },
  surprised: {
    eye: [
      drawOpenEye(48, 0),
      fill(oval(-3, 3, 41), '#eafffb'),
      fill(oval(-3, 3, 12, 14), '#0c2440'),
      fill(oval(-7, -2, 4), '#fff'),
    ],
    blinkEye: CLOSED_EYE,
    mouth: [airbrush(0, 0, 24, 20, DISPLAY_GLOW, 0.4), contour(oval(0, 0, 9, 11), 5, DISPLAY_GLOW)],
  },
};

const scanLines = sweep(18, (t) =>
  ink(`-60,${t * 108 - 52} 60,${t * 108 - 52}`, 1.2, '#0c142c', PEN.even, 0.1),
);

export function drawPinchFace(expression: ExpressionName, blink = false): Art {
  const display = DISPLAYS[expression];
  if (!display) throw new Error(`Pinch has no display for expression "${expression}".`);
  return [
    placeOnEyes(clip([LENS], blink ? display.blinkEye : display.eye, scanLines)),
    place('translate(442 540) rotate(-3)', display.mouth),
  ];
}
