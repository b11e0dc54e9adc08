/** 23:05 on the Night: Itsuki leads the other three and Pinch along the wall to Gate Nine. */
import { oval, type Pt } from '../../cast/kit/curve';
import { contour } from '../../cast/kit/ink';
import { airbrush, fade, fill, place, vertical, type Art, type Box } from '../../cast/kit/svg';
import {
  CHILD_GROUND_Y,
  youngItsuki,
  youngKoharu,
  youngNoemi,
  youngSayo,
} from '../figures/children';
import { pinchFromBehind } from '../figures/pinch-from-behind';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { layIn, type SceneLight } from '../kit/relight';
import { refractLayer } from '../kit/water';
import { drawLightRays } from '../props/water';
import { rain, scatter } from '../props/weather';

interface Walker {
  /** Drawn with its origin on the ground. */
  art: Art;
  position: Pt;
  scale: number;
}

const RAIN_BOX: Box = [-700, -100, 2800, 2200];

const leanChild = (degrees: number, art: Art): Art =>
  place(`rotate(${degrees}) translate(0 ${-CHILD_GROUND_Y})`, art);

const WALKERS: Walker[] = [
  { art: leanChild(-2, youngItsuki), position: [960, 1410], scale: 0.33 },
  { art: leanChild(-2, youngSayo), position: [1150, 1600], scale: 0.39 },
  { art: leanChild(-4, youngNoemi), position: [1412, 1602], scale: 0.375 },
  { art: leanChild(4, youngKoharu), position: [670, 1610], scale: 0.4 },
  { art: pinchFromBehind, position: [900, 1550], scale: 0.23 },
];

const drawWalkers = (scaleY: number): Art =>
  WALKERS.map(({ art, position, scale }) =>
    place(`translate(${position.join(' ')}) scale(${scale} ${scale * scaleY})`, art),
  );

export async function paintFourChildren(plate: Layer): Promise<Layer> {
  const scene = plate.slice();
  glaze(
    scene,
    await draw(fill(FRAME, vertical(0, SIZE, '#c8d8ff', '#e0e8ff', '#e0e4ff', '#6874b8'))),
  );
  screen(
    scene,
    await draw(
      airbrush(560, 420, 760, 560, '#3868b8', 0.4),
      airbrush(1040, 1030, 480, 330, '#ffb060', 0.6),
      airbrush(1020, 1340, 440, 260, '#ffa860', 0.35),
      drawLightRays([1060, 1000], [0, 180], 700, '#ffc880'),
    ),
  );
  const light: SceneLight = {
    map: await draw(
      fill(FRAME, vertical(950, 1650, '#949cd4', '#707cbc', '#485490')),
      airbrush(1000, 1080, 360, 300, '#f0d0c0', 0.55),
    ),
    richness: 0.6,
    air: soften(scene, 30),
    wrap: 0.4,
    rims: [
      { from: [1040, 900], colour: '#ffd8a0', width: 6, reach: 1300 },
      { from: [100, 700], colour: '#90d0ff', width: 4, reach: 1900 },
    ],
  };
  const reflections = refractLayer(await draw(fade(0.4, drawWalkers(-0.8))), 7);
  glaze(reflections, light.map);
  over(scene, soften(reflections, 2));
  over(
    scene,
    await draw(WALKERS.map(({ position: [x, y] }) => airbrush(x, y, 110, 22, '#101430', 0.7))),
  );
  screen(
    scene,
    await draw(
      scatter(4, [200, 1380, 1700, 660], 110, (random) => {
        const radius = random(8, 30);
        return fade(random(0.1, 0.4), contour(oval(0, 0, radius, radius * 0.22), 1.8, '#c0e0ff'));
      }),
    ),
  );
  layIn(scene, await draw(drawWalkers(1)), light);
  screen(
    scene,
    await draw(place('skewX(17)', rain(1, RAIN_BOX, 2800, 1.4), rain(2, RAIN_BOX, 120, 3))),
    0.5,
  );
  return photograph(scene, { bloom: 0.45, threshold: 0.64, lift: '#040a1c' });
}
