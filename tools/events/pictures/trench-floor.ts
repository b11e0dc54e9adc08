/** The bottom of the Trench: Sayo walks through the correct distance, and Reiko's head turns. */
import { cel } from '../../cast/kit/cel';
import { sweep } from '../../cast/kit/curve';
import { dashes } from '../../cast/kit/ink';
import { airbrush, fade, fill, linear, place, vertical, type Art } from '../../cast/kit/svg';
import { mirrored } from '../figures/back-view';
import { reikoLookingBack, sayoEmbracing } from '../figures/trench-embrace';
import { defocus } from '../kit/defocus';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { castShadow, layIn, type SceneLight } from '../kit/relight';
import { maskLayer } from '../kit/water';
import { drawPages, type PagePose } from '../props/pages';
import { drawBubbles, drawLightRays } from '../props/water';
import { motes } from '../props/weather';

const RISING_PAGES: PagePose[] = [
  [600, 1500, 0.9, -30],
  [400, 1300, 0.7, 30],
  [260, 1000, 0.6, -60],
  [640, 300, 0.5, 50],
  [900, 170, 0.36, -20],
  [1240, 260, 0.42, 70],
  [1440, 440, 0.55, -40],
  [1700, 1440, 0.7, 24],
];

const placeFigure = (art: Art): Art => place('translate(960 590) scale(1)', art);

const bookHalf: Art = [
  cel('0,-40! 250,-50! 330,76! 0,90!', {
    base: '#684068',
    shade: '#a090b0',
    light: '#fff',
    line: '#281838',
  }),
  cel(
    '0,-50! 90,-90 190,-76 250,-104! 270,-20 320,30! 230,54 110,40 0,76!',
    { base: '#fff4d0', shade: '#f0c090', light: '#fff', line: '#b87848' },
    {
      round: 14,
      trim: sweep(7, (t) =>
        dashes(
          `24,${t * 100 - 50} 100,${t * 96 - 74} ${220 + t * 50},${t * 96 - 68}`,
          3,
          '#d08850',
          12,
          7,
        ),
      ),
    },
  ),
];

export async function paintTrenchFloor(plate: Layer): Promise<Layer> {
  const scene = defocus(plate, 3);
  glaze(
    scene,
    await draw(fill(FRAME, vertical(0, SIZE, '#a0b0b8', '#e0f0d8', '#ffffe0', '#d0d0d0'))),
  );
  screen(
    scene,
    await draw(
      drawLightRays([1024, -500], [78, 102], 2200, '#70b0ff'),
      airbrush(1060, 620, 820, 900, '#48a0e8', 0.6),
    ),
  );
  over(
    scene,
    await draw(place('translate(520 1880) rotate(-4) scale(1.25)', bookHalf, mirrored(bookHalf))),
  );
  const light: SceneLight = {
    map: await draw(
      fill(FRAME, vertical(400, 1850, '#c0ccfc', '#a0a8e4', '#7074b8')),
      airbrush(720, 1500, 560, 700, '#ffdcb8', 0.9),
      airbrush(1020, 760, 380, 420, '#fff4f0'),
    ),
    richness: 0.5,
    air: soften(scene, 30),
    wrap: 0.5,
    rims: [
      { from: [1024, 0], colour: '#b8e0ff', width: 6, reach: 1700 },
      { from: [440, 1700], colour: '#ffc888', width: 9, reach: 1600 },
    ],
  };
  const shelves = maskLayer(
    scene,
    await draw(
      fill(
        FRAME,
        linear(
          [0, 660],
          [0, SIZE],
          [0, '#000', 0.08],
          [0.25, '#000', 0.4],
          [0.7, '#000', 0.55],
          [1, '#000', 0.95],
        ),
      ),
    ),
  );
  const reiko = await draw(placeFigure(reikoLookingBack));
  const sayo = await draw(placeFigure(sayoEmbracing), drawPages(RISING_PAGES, 0.8));
  layIn(scene, reiko, light);
  // Restoring the scenery over her makes her translucent without exposing her overlapping parts.
  over(scene, shelves);
  castShadow(scene, sayo, reiko, [-4, 10], 8);
  layIn(scene, sayo, light);
  layIn(
    scene,
    await draw(
      drawPages(
        [
          [170, 420, 2, 30],
          [1860, 260, 1.7, -50],
          [1880, 1800, 2.6, 64],
        ],
        0.7,
      ),
    ),
    { ...light, rims: [] },
    9,
  );
  screen(
    scene,
    await draw(
      airbrush(540, 1780, 700, 520, '#ffa850', 0.6),
      drawLightRays([520, 1900], [-115, -60], 1100, '#ffc880'),
      motes(3, [380, 900, 620, 860], 70, '#ffc880'),
      motes(5, [300, 100, 1500, 1200], 50, '#80c0ff'),
      fade(0.7, drawBubbles(2, [1100, 160, 420, 520], 20, 15)),
    ),
  );
  return photograph(scene, { bloom: 0.36, threshold: 0.72, lift: '#050620' });
}
