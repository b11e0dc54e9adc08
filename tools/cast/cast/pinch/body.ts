/** Pinch's shell and eye pods, and the order in which he is stacked, in canvas space. */
import { cast, cel } from '../../kit/cel';
import { oval, sweep, type Pt } from '../../kit/curve';
import { band, contour, dashes, ink, PEN } from '../../kit/ink';
import { airbrush, fill, place, vertical, type Art } from '../../kit/svg';
import { LENS, placeOnEyes } from './face';
import { claws, drawHose, drawScrew, legs } from './limbs';
import { CHROME, CREAM_ENAMEL, ENAMEL, JOINT_RUBBER } from './materials';

const SHELL = '246,640! 262,560 336,494 446,472 560,484 636,542 658,620! 570,650 446,662 330,658';
const BUMPER = '244,636 330,657 446,662 570,649 660,616';
const GLASS = { ...JOINT_RUBBER, base: vertical(-50, 56, '#0e1630', '#1c3c5c') };

const eyePod: Art = [
  cel(oval(2, -2, 72, 70), ENAMEL, {
    round: 12,
    lineWidth: 2.8,
    glaze: ink('-52,-38 -30,-60 4,-66', 5, '#fff6ea'),
  }),
  cel(oval(-3, 2, 60), CREAM_ENAMEL, { round: 6 }),
  cel(LENS, GLASS, { glaze: ink('-44,-12 -30,-35 -4,-44', 6, '#fff', PEN.taper, 0.35) }),
];

const STAR = sweep(11, (t, index): Pt => {
  const radius = index % 2 ? 7 : 14;
  return [Math.sin(t * 2 * Math.PI) * radius, -Math.cos(t * 2 * Math.PI) * radius];
});

/** One sticker from each of the four children who kept him. */
const stickers = [
  ['translate(524 606) rotate(-12)', '#ffd45c'],
  ['translate(555 596) rotate(14)', '#6cc4e8'],
  ['translate(585 594) rotate(-4)', '#cdb0f4'],
  ['translate(612 578) rotate(24)', '#9ce0a4'],
].map(([transform, colour]) => place(transform, contour(STAR, 4, '#fff6ea'), fill(STAR, colour)));

const repairPatch = place(
  'translate(318 600) rotate(8)',
  cel(
    '-28,-19! 28,-19! 28,19! -28,19!',
    { ...CHROME, base: '#7cc4c0' },
    { round: 6, lineWidth: 1.8 },
  ),
  [oval(-20, -11, 2.6), oval(20, -11, 2.6), oval(-20, 11, 2.6), oval(20, 11, 2.6)].map((rivet) =>
    fill(rivet, CHROME.line),
  ),
);

const belly = cel('266,640! 640,622! 616,696 546,746 450,760 354,752 290,710', CREAM_ENAMEL, {
  round: 24,
  lineWidth: 2.8,
  trim: [
    ['366,660 374,712 396,760', '528,654 522,708 502,758'].map((seam) =>
      ink(seam, 2, CREAM_ENAMEL.line, PEN.even),
    ),
    dashes('412,718 448,719 486,716', 26, JOINT_RUBBER.base, 7, 9),
    drawScrew(342, 706, 6),
    drawScrew(556, 698, 6),
    airbrush(342, 726, 9, 22, '#c87848', 0.5),
  ],
  shadows: [cast(SHELL, 4, 32)],
});

const shell = cel(SHELL, ENAMEL, {
  round: 30,
  lineWidth: 3,
  lights: ['290,560! 350,506 450,490! 370,540'],
  trim: [
    ['388,660 386,610! 446,612 496,606! 498,660'].map((hatch) =>
      ink(hatch, 2, ENAMEL.line, PEN.even, 0.7),
    ),
    band('428,630 456,629', 6, CHROME.base, CHROME.line),
    stickers,
    repairPatch,
    ['586,528 604,540', '582,538 594,546', '276,620 290,628'].map((scratch) =>
      ink(scratch, 2.4, '#ffe0c8'),
    ),
  ],
  shadows: [
    '590,490! 632,580 600,622 440,644 246,622! 246,680! 680,680! 680,520!',
    oval(388, 494, 44, 16),
    oval(524, 486, 48, 18),
  ],
  glaze: [
    ink('274,572 296,538 336,510', 9, '#fff6ea', PEN.taper, 0.9),
    fill(oval(268, 590, 4, 6), '#fff6ea', 0.9),
  ],
});

const mouthPanel = place(
  'translate(442 540) rotate(-3)',
  cel(
    '-30,-22! 30,-22! 50,0 30,22! -30,22! -50,0',
    { ...GLASS, line: CREAM_ENAMEL.base },
    { lineWidth: 4 },
  ),
  [-92, 96].map((x) =>
    cel(
      oval(x, -2, 21, 12),
      { ...ENAMEL, base: '#ffc0b4', line: '#c8484c' },
      { lineWidth: 1.4, glaze: fill(oval(x - 8, -6, 6, 3), '#fff') },
    ),
  ),
);

const antenna: Art = [
  band('590,510 618,440 622,410! 646,376', 4, CHROME.base, CHROME.line),
  cel(
    oval(650, 368, 13),
    { ...CREAM_ENAMEL, base: '#ffd45c' },
    { round: 6, glaze: fill(oval(645, 363, 4), '#fff') },
  ),
];

export const body: Art = [
  legs,
  claws,
  antenna,
  drawHose('390,510 382,470 370,430', 32),
  drawHose('510,500 516,460 522,420', 34),
  belly,
  shell,
  band(BUMPER, 18, '#ffd45c', JOINT_RUBBER.line),
  dashes(BUMPER, 18, JOINT_RUBBER.base, 20, 22),
  mouthPanel,
  placeOnEyes(eyePod),
];
