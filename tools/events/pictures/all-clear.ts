/** Sunrise on the tower roof, as Itsuki sees it: Noemi turns round at his first whistle. */
import { airbrush, fill, place, vertical, type Art } from '../../cast/kit/svg';
import { noemiTurning } from '../figures/noemi-turning';
import { defocus } from '../kit/defocus';
import { draw, FRAME, glaze, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { layIn, type SceneLight } from '../kit/relight';
import { drawTowerRailing } from '../props/tower-railing';
import { drawLightRays } from '../props/water';
import { glint, motes } from '../props/weather';

const SUN = [666, 858] as const;

const railing = drawTowerRailing(
  [
    '250,1560 262,2100',
    '1790,1500 1780,2100',
    '-40,1930 1000,1840 2100,1850',
    '-40,1590 1000,1500 2100,1510',
  ],
  46,
);

const lightMap: Art = [
  fill(FRAME, vertical(300, SIZE, '#f8e4f4', '#f0d0e0', '#d8b0d0', '#7064a8')),
  airbrush(760, 960, 560, 760, '#ffe0c0', 0.95),
  airbrush(930, 560, 340, 260, '#fff0dc', 0.9),
  airbrush(1050, 850, 380, 340, '#fff4ec', 0.95),
  airbrush(1040, 1440, 320, 260, '#ffe4d4', 0.6),
];

export async function paintAllClear(plate: Layer): Promise<Layer> {
  const scene = defocus(plate, 2);
  glaze(
    scene,
    await draw(
      fill(
        FRAME,
        vertical(0, SIZE, '#d8d8f8', '#f8dce8', '#ffd0bc', '#ffc8d4', '#d8b8d8', '#9088c0'),
      ),
    ),
  );
  const light: SceneLight = {
    map: await draw(lightMap),
    richness: 0.85,
    air: soften(scene, 40),
    wrap: 0.5,
    rims: [
      { from: [500, 780], colour: '#ffd8a0', width: 11, reach: 1900 },
      { from: [2100, 200], colour: '#ffb0d0', width: 5, reach: 1900 },
    ],
  };
  layIn(scene, await draw(railing), light, 3);
  layIn(
    scene,
    await draw(place('translate(1092 770) rotate(-5) scale(1.82)', noemiTurning)),
    light,
  );
  screen(
    scene,
    await draw(
      airbrush(...SUN, 400, 360, '#ff9040', 0.3),
      drawLightRays(SUN, [50, 150], 900, '#ffc890'),
      glint(...SUN, 130, '#ffe0a8'),
      motes(7, [200, 700, 600, 800], 16, '#ffc8a0'),
    ),
  );
  return photograph(scene, { bloom: 0.25, threshold: 0.84, lift: '#140c28' });
}
