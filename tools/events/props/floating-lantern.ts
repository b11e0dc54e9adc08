/** Noemi's square lantern. The origin is the middle of its waterline. */
import { cel } from '../../cast/kit/cel';
import { band, ink, PEN } from '../../cast/kit/ink';
import { airbrush, place, vertical, type Art } from '../../cast/kit/svg';
import { scatter } from './weather';

const WOOD = { base: '#8c5030', shade: '#987890', light: '#e8a060', line: '#381c1c' };
const PAPER = { ...WOOD, base: vertical(-250, -20, '#f89850', '#ffc878', '#ffd890') };

/** オオカミは いなかった ("There wasn't a wolf"): columns of characters, each a list of strokes. */
const MESSAGE = [
  [
    ['-13,-6 13,-6', '4,-14 4,13! -1,11', '3,-5 -4,4 -13,9'],
    ['-13,-5 13,-7', '4,-15 5,13! 0,11', '3,-5 -4,3 -12,10'],
    ['-12,-6 11,-6! 10,5 7,13! 2,11', '-1,-14 -3,2 -12,13'],
    ['-8,-12 9,-8', '-7,-2 7,2', '-10,8 10,13'],
    ['-10,-12 -12,2 -10,13', '-2,-5 14,-6', '7,-13 7,8 0,12 -2,7 6,7 14,12'],
  ],
  [
    ['-11,-9 -10,4 -5,11! -2,6', '7,-8 12,-1 13,6'],
    ['-13,-7 1,-8', '-4,-14 -7,-3 -12,5', '7,-8 13,-3', '4,-2 4,10 -3,13 -4,8 4,8 12,13'],
    ['-14,-5 -2,-7 4,-2 2,9 -2,13! -6,10', '-4,-14 -8,0 -13,12', '8,-8 12,-3 14,4'],
    ['-5,-4 6,-6 11,-1 1,7'],
    ['-13,-7 2,-8', '-4,-14 -7,0 -12,13', '3,-2 12,-2', '1,7 5,12 13,12'],
  ],
];

const message: Art = MESSAGE.map((column, columnIndex) =>
  column.map((strokes, rowIndex) =>
    place(
      `translate(${-columnIndex * 38} ${rowIndex * 33 + columnIndex * 14})`,
      strokes.map((stroke) => ink(stroke, 3.8, '#48201c', [0.8, 1, 0.8, 0.5])),
    ),
  ),
);

const fibres = scatter(2, [-130, -250, 260, 230], 120, (random) =>
  ink(`0,0 ${random(-12, 12)},${random(-12, 12)}`, 1, '#d07838', PEN.taper, 0.3),
);

export const floatingLantern: Art = [
  cel('-150,-22! -70,-58! 156,-46! 156,-26! 92,16! -150,0!', WOOD, {
    lights: ['-140,-22! 90,-8! 146,-44! 0,-50!'],
    shadows: ['-150,-20! 92,-6! 156,-46! 160,30! -150,30!'],
  }),
  cel('-122,-236! -66,-266! 130,-256! 80,-224!', { ...PAPER, base: '#ffe8b0' }),
  cel('80,-224! 130,-256! 130,-54! 80,-20!', PAPER, {
    trim: fibres,
    glaze: airbrush(130, -200, 60, 160, '#e87038', 0.5),
  }),
  cel('-122,-236! 80,-224! 80,-20! -122,-32!', PAPER, {
    trim: [
      airbrush(-4, -100, 130, 150, '#fff8d8'),
      fibres,
      place('translate(-70 -140) skewY(3) scale(0.58)', message),
    ],
  }),
  [
    '-122,-236! -66,-266! 130,-256! 80,-224! -122,-236',
    '-122,-32! 80,-20! 130,-54',
    '-122,-246 -122,-28',
    '80,-234 80,-16',
    '130,-264 130,-50',
  ].map((rail) => band(rail, 7, WOOD.base, WOOD.line)),
];
