/** Gate Nine's hand crank from close by, and its alarm lamp. */
import { STEEL } from '../../cast/cast/koharu/materials';
import { cel, type Material } from '../../cast/kit/cel';
import { oval, sweep } from '../../cast/kit/curve';
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, place, repeatRadially, vertical, type Art } from '../../cast/kit/svg';

const RED_IRON: Material = { base: '#c84040', shade: '#9078a8', light: '#ff9078', line: '#38141c' };
const DARK_IRON: Material = {
  base: '#585c78',
  shade: '#8884b0',
  light: '#a8b0c8',
  line: '#181828',
};
const GRIP_BRASS: Material = {
  ...DARK_IRON,
  base: vertical(-27, 27, '#b88848', '#ffe8b0', '#c89850', '#64402c'),
};

const drawGearDisc = (paint: string): Art => [
  fill(oval(0, 0, 270), paint),
  repeatRadially(26, fill('-22,-264! -11,-306! 11,-306! 22,-264!', paint)),
];

const gear: Art = [
  sweep(14, (t) => place(`translate(${-52 + t * 50} 0) scale(0.5 1)`, drawGearDisc('#282840'))),
  place(
    'scale(0.5 1)',
    drawGearDisc(vertical(-300, 300, '#b0b0c4', '#585c78', '#383850')),
    cel(oval(0, 0, 226), DARK_IRON, { round: 26, lineWidth: 5 }),
    repeatRadially(6, cel(oval(0, -150, 48), { ...DARK_IRON, base: '#1c1c30' }, { lineWidth: 4 })),
  ),
];

/** The grip lies along the x axis from the origin; the axle is up and to the left. */
export const crank: Art = [
  cel('-290,-200! -170,-200! -70,600! -440,600!', DARK_IRON, { round: 40, lineWidth: 4 }),
  place('translate(-170 -210)', gear),
  cel('-188,-250 -150,-266 -120,-240! 22,-44! 30,10 0,52 -44,36! -192,-186!', RED_IRON, {
    round: 16,
    lineWidth: 3,
    shadows: ['-200,-230! -20,30! 0,70! -80,50! -220,-180!'],
    glaze: ink('-126,-232 14,-38', 6, '#ffd8c0'),
  }),
  cel('-176,-228! -158,-246! -138,-230! -136,-198! -154,-180! -174,-196!', STEEL, { round: 8 }),
  cel(oval(4, 0, 20, 42), DARK_IRON, { round: 8 }),
  cel('12,-27! 490,-27! 490,27! 12,27! 3,0', GRIP_BRASS, {
    trim: sweep(40, (_, index) =>
      [-34, 34].map((slant) =>
        ink(`${index * 14 - 20},-27 ${index * 14 - 20 + slant},27`, 1.4, '#50301c', PEN.even, 0.7),
      ),
    ),
  }),
  cel('482,-35! 506,-35! 516,0 506,35! 482,35! 474,0', DARK_IRON, {
    round: 8,
    glaze: ink('480,-20 510,-20', 6, '#fff'),
  }),
];

/** The guard rail of the crank's casing, with its top edge on the x axis. */
export const crankCasing = cel('-700,0! 1300,0! 1300,700! -700,700!', DARK_IRON, {
  lineWidth: 4,
  trim: [
    ink('-700,66 1300,66', 70, '#e8b040', PEN.even),
    sweep(17, (t) =>
      place(
        `translate(${-700 + t * 2000} 0)`,
        fill('0,101! 50,31! 112,31! 62,101!', DARK_IRON.line),
        cel(oval(0, 140, 9), STEEL),
      ),
    ),
    ink('-700,14 1300,14', 28, vertical(0, 28, '#e0ecff', '#686c90'), PEN.even),
  ],
});

/** The bulb is at the origin. */
export const alarmLamp: Art = [
  ink('0,-110 0,-700', 9, DARK_IRON.line, PEN.even),
  fill('-50,-60! 50,-60! 54,20 0,78 -54,20', '#ff5040'),
  airbrush(0, 0, 58, 76, '#fff4d8'),
  ['-50,-60 -54,20 0,80 54,20 50,-60', '-22,-60 -24,24 0,80 24,24 22,-60', '-56,4 0,14 56,4'].map(
    (path) => ink(path, 5, '#701c24', PEN.even),
  ),
  cel('-70,-54! -52,-96 0,-120 52,-96 70,-54!', { ...RED_IRON, base: '#581c2c' }),
];
