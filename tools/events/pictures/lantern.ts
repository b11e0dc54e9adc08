/** Lantern night: the others sail out, and Noemi's comes back to the slipway. */
import { cel } from '../../cast/kit/cel';
import { curve, oval } from '../../cast/kit/curve';
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, place, vertical, type Art } from '../../cast/kit/svg';
import { noemiCrouching } from '../figures/noemi-crouching';
import { defocus } from '../kit/defocus';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { layIn, type SceneLight } from '../kit/relight';
import { maskLayer, reflectLayer } from '../kit/water';
import { floatingLantern } from '../props/floating-lantern';
import { drawRipples } from '../props/water';
import { motes, scatter } from '../props/weather';

const FLAME = [760, 1430] as const;
const WATERLINE_Y = 1545;
const STONE = { base: '#98909c', shade: '#68608c', light: '#e8d0b8', line: '#282440' };
const SLIPWAY_EDGE = '930,1500! 1010,1590! 1180,1740! 1370,1930! 1500,2100';

const slipway = cel(
  '2100,1250! 1500,1330! 1040,1400! 930,1500! 926,1552! 1150,1800! 1390,2100! 2100,2100!',
  STONE,
  {
    trim: [
      scatter(3, [920, 1250, 1130, 800], 900, (random, index) =>
        fill(
          oval(0, 0, random(2, 22), random(1, 5)),
          index % 2 ? STONE.line : STONE.light,
          random(0.06, 0.26),
        ),
      ),
      [
        '1010,1590 1500,1510 2100,1400',
        '1180,1740 1600,1664 2100,1560',
        '1370,1930 1700,1866 2100,1780',
        '1500,1330 1660,1482',
        '1380,1532 1540,1674',
        '1820,1454 1990,1584',
        '1730,1638 1920,1818',
        '1640,1878 1790,2060',
      ].map((joint) => [
        ink(joint, 6, STONE.line, [0.7, 1, 0.5, 1, 0.7], 0.7),
        place('translate(2 6)', ink(joint, 3, STONE.light, PEN.taper, 0.5)),
      ]),
    ],
    shadows: [`${SLIPWAY_EDGE}! 900,2100!`],
    glaze: [
      ink(SLIPWAY_EDGE, 7, STONE.light, PEN.flick),
      airbrush(1400, 1440, 420, 100, '#181430', 0.9),
      airbrush(1110, 1504, 130, 36, '#181430'),
      airbrush(1240, 1524, 150, 38, '#181430'),
      ink(SLIPWAY_EDGE, 120, '#283050', PEN.land, 0.3),
      airbrush(960, 1520, 220, 130, '#ffb060', 0.5),
    ],
  },
);

const matches = place(
  'translate(1400 1570)',
  airbrush(20, 16, 80, 20, '#181430', 0.8),
  cel(
    '-36,-8! 12,-22! 44,-8! 44,6! -4,22! -36,6!',
    { ...STONE, base: '#f8e8c8' },
    {
      trim: [
        fill('-22,-8! 10,-17! 30,-8! -3,2!', '#e05048'),
        ink('-4,15 44,-1', 8, '#704038', PEN.even),
      ],
    },
  ),
  ['-96,34 -56,22', '-60,48 -18,46', '-44,32 -76,62'].map((stick) => [
    ink(stick, 4, '#f0d8a8', PEN.even),
    fill(oval(...curve(stick)[0], 5, 3.5), STONE.line),
  ]),
);

const lightMap: Art = [
  fill(FRAME, vertical(300, SIZE, '#b8a8e0', '#9888c8', '#484480')),
  airbrush(840, 1260, 640, 700, '#ffc498'),
  airbrush(1110, 690, 380, 400, '#fff0d8'),
  airbrush(1080, 1020, 300, 260, '#ffe0c0', 0.8),
  airbrush(900, 1260, 340, 360, '#fff0d0', 0.9),
];

export async function paintLantern(plate: Layer): Promise<Layer> {
  const scene = defocus(plate, 16);
  const lantern = await draw(
    place(`translate(${FLAME[0]} ${WATERLINE_Y}) rotate(-2)`, floatingLantern),
  );
  glaze(scene, await draw(fill(FRAME, vertical(0, SIZE, '#fff', '#f8dcd0', '#c8b0b8', '#8880a0'))));
  const reflection = soften(reflectLayer(lantern, WATERLINE_Y, 10), 2);
  glaze(reflection, await draw(fill(FRAME, '#ffc070')));
  screen(scene, maskLayer(reflection, await draw(airbrush(760, 1570, 420, 320, '#fff', 0.85))));
  screen(
    scene,
    await draw(
      airbrush(760, 1580, 420, 200, '#c05828', 0.5),
      drawRipples([760, WATERLINE_Y - 14], [170, 520], 0.24, '#905830'),
    ),
  );
  const light: SceneLight = {
    map: await draw(lightMap),
    richness: 0.6,
    air: soften(scene, 40),
    wrap: 0.6,
    rims: [
      { from: FLAME, colour: '#ffc070', width: 9, reach: 1400 },
      { from: [1900, 200], colour: '#d098e8', width: 6, reach: 2000 },
    ],
  };
  layIn(scene, await draw(slipway, matches), { ...light, rims: [] });
  layIn(scene, await draw(place('translate(1180 620) scale(1.08)', noemiCrouching)), light);
  screen(
    scene,
    await draw(
      airbrush(...FLAME, 560, 560, '#ff8038', 0.42),
      motes(5, [500, 700, 600, 700], 20, '#ffb060'),
    ),
  );
  over(scene, lantern);
  return photograph(scene, { bloom: 0.4, threshold: 0.74, lift: '#0c0a22' });
}
