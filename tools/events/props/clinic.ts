/** The foreground of Reiko's room, in frame pixels. */
import { cel } from '../../cast/kit/cel';
import { sweep } from '../../cast/kit/curve';
import { band, contour, ink, PEN } from '../../cast/kit/ink';
import { airbrush, place, type Art } from '../../cast/kit/svg';
import { drawPages } from './pages';

const OAK = { base: '#d8b088', shade: '#a898b8', light: '#f8d8a0', line: '#684028' };
const GREEN_LACQUER = { base: '#20a060', shade: '#80a0b0', light: '#a0f0c0', line: '#104030' };
const GOLD = '#f8d878';

const pen: Art = [
  airbrush(6, 16, 130, 14, '#504070', 0.6),
  cel('70,-7! 112,0! 70,7!', { ...OAK, base: GOLD }),
  cel('-110,0 -100,-10! 30,-12 74,-8! 74,8! 30,12 -100,10!', GREEN_LACQUER, {
    round: 6,
    trim: ink('34,-14 34,14', 6, GOLD, PEN.even),
    glaze: ink('-94,-5 26,-6', 4, '#fff'),
  }),
  place(
    'translate(-20 44) rotate(16)',
    cel('-46,0 -36,-12! 40,-13! 40,13! -36,12!', GREEN_LACQUER, {
      round: 6,
      trim: ink('-34,-3 22,-3', 5, GOLD, PEN.even),
    }),
  ),
];

export const lockerWithPen: Art = [
  cel('-20,1700! 800,1640! 790,2100! -20,2100!', OAK, {
    shadows: ['-20,1600! 820,1600! 820,2100! -20,2100!'],
    glaze: [
      contour('60,1820! 730,1750! 726,1930! 60,2020!', 5, OAK.line),
      band('330,1880 400,1900 470,1864', 14, GOLD, OAK.line),
    ],
  }),
  cel('-20,1740! 830,1660! 830,1700! -20,1784!', { ...OAK, base: '#b07c54' }),
  cel('-20,1480! 700,1440! 830,1660! -20,1740!', OAK, {
    trim: sweep(12, (t) =>
      ink(
        `${t * 200 - 100},${1490 + t * 240} 400,${1474 + t * 220} 860,${1440 + t * 214}`,
        2.4,
        OAK.line,
        PEN.taper,
        0.2,
      ),
    ),
  }),
  drawPages([[560, 1560, 2.5, 70]], 0.5),
  place('translate(650 1510) rotate(-20) scale(0.9)', pen),
];

export const bedCurtain = cel(
  '-40,-40! 430,-40! 380,500 250,1100 200,1400 290,2100! -40,2100!',
  { base: '#c4f0e0', shade: '#98b8cc', light: '#fff', line: '#70a0a0' },
  {
    round: 40,
    folds: sweep(4, (t) => [
      `${60 + t * 290},-40 ${40 + t * 230},700 ${20 + t * 140},1400 ${30 + t * 210},2100`,
      50,
    ]),
  },
);
