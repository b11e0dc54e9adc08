/** The siren's lever and its pedestal. Both have their origin at the pivot. */
import { cel } from '../../cast/kit/cel';
import { oval, sweep } from '../../cast/kit/curve';
import { band, ink } from '../../cast/kit/ink';
import { place, type Art } from '../../cast/kit/svg';
import { beads } from './weather';

const RED_PAINT = { base: '#f04c3c', shade: '#a8789c', light: '#ff9c80', line: '#4c1424' };
const BRASS = { base: '#e0b058', shade: '#a88890', light: '#fff0b8', line: '#4c3020' };
const IRON = { base: '#5c7490', shade: '#8890b8', light: '#a8c4d8', line: '#141c34' };

const drawBolt = (x: number, y: number, radius: number): Art =>
  cel(oval(x, y, radius), BRASS, {
    round: radius / 2,
    glaze: ink(
      `${x - radius / 2},${y + radius / 3} ${x + radius / 2},${y - radius / 3}`,
      3,
      BRASS.line,
    ),
  });

export const leverPedestal: Art = [
  sweep(17, (t) =>
    place(
      `rotate(${t * 160 - 80})`,
      cel('-12,-204! -8,-232! 8,-232! 12,-204!', BRASS, { round: 6 }),
    ),
  ),
  [-48, 0, 48].map((degrees) =>
    place(`rotate(${degrees})`, cel('-14,0! -9,-180! 9,-180! 14,0!', IRON, { round: 8 })),
  ),
  cel(
    '-210,20! -148,-148 0,-210 148,-148 210,20! 168,20! 119,-119 0,-168 -119,-119 -168,20!',
    BRASS,
    {
      round: 12,
      glaze: [ink('-180,-80 -100,-170 30,-196', 6, '#fff'), beads(3, [-200, -210, 400, 200], 70)],
    },
  ),
  cel(
    '-220,50! 220,50! 220,500! -220,500!',
    { ...IRON, base: '#58a0a8' },
    {
      round: 50,
      shadows: ['-230,50! 230,50! 230,110! -230,96!'],
      trim: [-180, 180].map((x) => drawBolt(x, 140, 11)),
    },
  ),
  cel('-260,16! 260,16! 260,60! -260,60!', IRON, {
    round: 12,
    glaze: ink('-250,24 240,24', 5, '#e0f4ff'),
  }),
];

/** The grip runs from y = -350 to y = -570. */
export const leverArm: Art = [
  band('-34,-190 -34,-310 -10,-334', 8, IRON.base, IRON.line),
  cel('-28,10! -17,-350! 17,-350! 28,10!', RED_PAINT, {
    shadows: ['12,10! 7,-350! 30,-350! 30,10!'],
    glaze: [ink('-14,-40 -9,-330', 5, '#ffe0d0'), beads(8, [-20, -340, 40, 320], 18)],
  }),
  cel('-44,-226! 28,-226! 28,-184! -44,-184!', IRON, { round: 9, trim: drawBolt(-6, -205, 9) }),
  cel('-16,-350! -20,-450 -18,-548! -26,-568 0,-590 26,-568 18,-548! 20,-450 16,-350!', BRASS, {
    round: 10,
    glaze: [ink('-8,-360 -9,-546', 5, '#fff'), ink('-16,-564 -12,-576 0,-581', 5, '#fff')],
  }),
  cel('-25,-358! 25,-358! 25,-336! -25,-336!', BRASS, { round: 8 }),
  drawBolt(0, 0, 42),
];
