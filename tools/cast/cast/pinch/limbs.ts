/** Pinch's legs, claws and stolen spoon, in canvas space. */
import { cel } from '../../kit/cel';
import { oval } from '../../kit/curve';
import { band, dashes, ink, PEN } from '../../kit/ink';
import { airbrush, fill, place, type Art } from '../../kit/svg';
import { CHROME, CREAM_ENAMEL, ENAMEL, JOINT_RUBBER } from './materials';

/** A corrugated rubber sleeve. */
export const drawHose = (path: string, width: number): Art => [
  band(path, width, JOINT_RUBBER.base, JOINT_RUBBER.line),
  place('translate(-4 -3)', ink(path, width * 0.3, JOINT_RUBBER.light, PEN.even)),
  dashes(path, width, JOINT_RUBBER.line, 2, 8),
];

export const drawScrew = (x: number, y: number, radius: number): Art =>
  cel(oval(x, y, radius), CHROME, {
    lineWidth: 1.6,
    round: radius / 2,
    trim: ink(
      `${x - radius * 0.6},${y + radius * 0.3} ${x + radius * 0.6},${y - radius * 0.3}`,
      2.2,
      CHROME.line,
      PEN.even,
    ),
  });

/** Hip at the origin, reaching to the right. */
const leg: Art = [
  drawHose('-10,0 30,2 66,4', 28),
  cel('50,-6 78,-20 108,8 118,70 104,134! 92,144 80,134! 72,80 52,34', ENAMEL, {
    round: 14,
    lineWidth: 2.6,
    trim: [
      band('66,96 94,100 122,92', 12, CREAM_ENAMEL.base, ENAMEL.line),
      cel('66,114! 94,118 120,110! 116,150! 70,150!', JOINT_RUBBER),
    ],
    glaze: ink('72,30 82,52 86,78', 5, '#ffe4cc', PEN.taper, 0.8),
  }),
  drawScrew(77, 6, 10),
];

export const legs: Art = [
  'translate(612 672) rotate(-14) scale(1)',
  'translate(290 684) rotate(14) scale(-0.96 0.96)',
  'translate(574 716) rotate(0) scale(1)',
  'translate(326 724) scale(-0.96 0.96)',
  'translate(508 728) rotate(14) scale(1)',
  'translate(388 732) rotate(-14) scale(-0.98 0.98)',
].map((transform) => place(transform, leg));

/** Wrist at the origin, tips up. `gape` opens the moving jaw, in degrees. */
const drawClaw = (gape: number): Art => [
  place(
    `rotate(${gape} 24 -56)`,
    cel('12,-56! 22,-88 6,-134! 40,-120 58,-84 46,-44!', CREAM_ENAMEL, {
      round: 10,
      lineWidth: 2.6,
      trim: dashes('16,-62 23,-90 11,-124', 9, JOINT_RUBBER.base, 5, 5),
    }),
  ),
  cel('-4,-146! -44,-124 -64,-70 -48,-14 0,6 42,-12 52,-56! 20,-68 -4,-68! -14,-102', ENAMEL, {
    round: 16,
    lineWidth: 2.8,
    lights: [oval(-34, -76, 14, 34)],
    trim: [
      dashes('-6,-72 -15,-102 -8,-136', 9, JOINT_RUBBER.base, 5, 5),
      band('-56,-26 -4,-8 50,-26', 9, CREAM_ENAMEL.base, ENAMEL.line),
    ],
    shadows: ['-64,-44! -10,-26 34,-40 54,-66! 60,20! -60,20!'],
    glaze: ink('-28,-122 -46,-96 -51,-64', 7, '#fff6ea', PEN.taper, 0.9),
  }),
  drawScrew(26, -48, 9),
];

/** Bowl up, centred on its neck. */
const spoon: Art = [
  cel('-6,0! -28,-22 -33,-60 0,-100 33,-60 28,-22 6,0! 7,60 14,120 0,138 -14,120 -7,60', CHROME, {
    lineWidth: 2.4,
    trim: [
      fill(oval(0, -50, 25, 39), '#9eaecc'),
      fill(oval(6, -44, 19, 32), '#d2deee'),
      airbrush(8, -26, 18, 14, '#ffb498', 0.8),
      ink('3,10 3,70 6,122', 4, '#9eaecc'),
    ],
    glaze: ink('-6,-82 -18,-62 -17,-36', 7, '#fff'),
  }),
  fill('30,-112! 34,-92! 52,-88! 34,-84! 30,-64! 26,-84! 8,-88! 26,-92!', '#fffbe0'),
];

export const claws: Art = [
  drawHose('290,640 222,626 196,560', 34),
  place('translate(180 330) rotate(-5) scale(1.05)', spoon),
  place('translate(198 570) rotate(-5) scale(1.16)', drawClaw(-2)),
  drawHose('620,630 678,622 704,580', 30),
  place('translate(702 590) rotate(16) scale(-0.86 0.86)', drawClaw(26)),
];
