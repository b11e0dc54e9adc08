/** The ferry's rail and awning, and the gulls that follow it. */
import { cel, type Material } from '../../cast/kit/cel';
import { oval, seeded, sweep } from '../../cast/kit/curve';
import { band, dashes, ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, linear, place, vertical, type Art } from '../../cast/kit/svg';

const WHITE_PAINT: Material = { base: '#fbfaf2', shade: '#a4b8e0', light: '#fff', line: '#4c608c' };
const TEAK: Material = {
  base: vertical(-40, 40, '#f4c484', '#e0984c', '#b86c38', '#84482e', '#6c4448'),
  shade: '#b898a8',
  light: '#fff0c8',
  line: '#4c2a22',
};
const ROPE = { base: '#f0e0b8', line: '#806040' };

const post: Art = [
  cel(
    '-27,30! 27,30! 27,900! -27,900!',
    {
      ...WHITE_PAINT,
      base: linear(
        [-27, 0],
        [27, 0],
        [0, '#fff'],
        [0.4, '#f4f4f0'],
        [0.7, '#a8bce0'],
        [1, '#b8e0f0'],
      ),
    },
    {
      shadows: ['-30,30! 30,30! 30,130! -30,96!'],
      glaze: [airbrush(6, 300, 12, 80, '#c87840', 0.7), airbrush(-8, 520, 9, 60, '#c87840', 0.6)],
    },
  ),
  cel('-48,34! 48,34! 40,62! -40,62!', { ...WHITE_PAINT, base: '#a8b8dc' }),
];

const drawBar = (y: number): Art =>
  cel(`-100,${y - 16}! 2200,${y - 16}! 2200,${y + 16}! -100,${y + 16}!`, {
    ...WHITE_PAINT,
    base: vertical(y - 16, y + 16, '#fff', '#f0f2f0', '#9cb0dc', '#a8dcec'),
  });

function drawWoodGrain(): Art {
  const random = seeded(2);
  return sweep(70, (_, index) => {
    const [x, y, length] = [random(-200, 2000), random(-34, 30), random(160, 520)];
    const path = `${x},${y} ${x + length / 2},${y + random(-3, 3)} ${x + length},${y}`;
    return ink(path, random(1.5, 4), index % 3 ? TEAK.line : TEAK.light, PEN.taper, 0.3);
  });
}

const lifeRing: Art = [
  band('-20,-330 -14,-260 -8,-170', 12, ROPE.base, ROPE.line),
  band('16,-330 14,-260 12,-170', 12, ROPE.base, ROPE.line),
  band('-150,-150 -236,10 -150,150! 0,250 150,150! 236,20 150,-150', 11, ROPE.base, ROPE.line),
  `<g fill="none"><circle r="165" stroke="#702c30" stroke-width="94"/>
    <circle r="165" stroke="#f8603c" stroke-width="88"/>
    <circle r="165" stroke="#fffaf0" stroke-width="88" stroke-dasharray="86 173.2" stroke-dashoffset="-86"/></g>`,
  ink('170,-90 186,50 110,156 -70,180', 40, '#504098', PEN.taper, 0.35),
  ink('-126,60 -128,-50 -50,-128 70,-120', 34, '#504098', PEN.taper, 0.35),
  ink('-178,-40 -130,-128 -36,-180', 12, '#fff', PEN.taper, 0.8),
];

/** The centre line of the handrail is y = 0. */
export const ferryRail: Art = [
  [230, 440].map(drawBar),
  [90, 560, 1490, 1960].map((x) => place(`translate(${x} 0)`, post)),
  cel('-100,-40! 2200,-40! 2200,40! -100,40!', TEAK, {
    trim: drawWoodGrain(),
    lineWidth: 3,
    glaze: ['60,-24 640,-24', '860,-25 1200,-24', '1420,-24 2000,-25'].map((path) =>
      ink(path, 9, '#fffbe8', PEN.taper, 0.9),
    ),
  }),
  place('translate(330 290)', lifeRing),
];

/** A striped valance whose scallops end near y = 0. */
export const ferryAwning: Art = sweep(15, (t, index) =>
  place(
    `translate(${index * 150 - 40} ${Math.sin(t * 7) * 12}) skewX(${6 + Math.sin(t * 9) * 2})`,
    cel(
      '-78,-400! 78,-400! 76,-56! 48,-12 0,2 -48,-12 -76,-56!',
      { ...WHITE_PAINT, base: index % 2 ? '#fffaec' : '#48a4d8' },
      {
        trim: dashes(
          '70,-66 44,-24 0,-11 -44,-24 -70,-66',
          2,
          index % 2 ? '#8ca0c8' : '#e0f4ff',
          8,
          6,
        ),
        shadows: ['-80,-400! 80,-400! 80,-110! 0,-96 -80,-110!'],
        folds: [[`${(index % 3) * 20 - 20},-170 ${(index % 4) * 12 - 16},-50`, 9]],
      },
    ),
  ),
);

/** Gliding to the left, about 400 across. `wingLift` raises the wing tips. */
export function drawGull(wingLift: number): Art {
  const wing = cel(
    '-26,4! -40,-56 -30,-112! 30,-176 128,-226! 100,-184! 104,-180! 74,-146! 76,-140! 46,-104 44,-50 44,6!',
    WHITE_PAINT,
    {
      trim: fill('50,-200! 140,-240! 96,-150!', '#384060'),
      shadows: ['4,6! -4,-60 4,-110! 60,-168! 110,-160! 60,10!'],
      folds: [
        ['46,-96 24,-100 6,-96', 3],
        ['44,-66 24,-72 4,-68', 3],
        ['44,-36 24,-42 6,-38', 3],
      ],
    },
  );
  return [
    place(`rotate(${wingLift - 40}) scale(-0.7 0.9)`, wing),
    cel('-108,4! -138,16! -106,18!', { ...WHITE_PAINT, base: '#ffc440' }),
    cel(
      '-112,8 -90,-12 -50,-10 30,-8 84,8! 138,6! 132,32! 80,32! 10,46 -56,34 -92,26',
      WHITE_PAINT,
      {
        shadows: ['-110,20! -40,20 30,26 140,20! 140,60! -110,60!'],
      },
    ),
    fill(oval(-92, 4, 3), '#202840'),
    place(`rotate(${38 - wingLift})`, wing),
  ];
}
