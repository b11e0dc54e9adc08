/** Sea Day: the tub has gone down level, Pinch offers his spoon, and Sayo is seen to laugh. */
import { body as pinchBody } from '../../cast/cast/pinch/body';
import { drawPinchFace } from '../../cast/cast/pinch/face';
import { ink } from '../../cast/kit/ink';
import { airbrush, clip, fade, fill, linear, place, vertical, type Art } from '../../cast/kit/svg';
import { sayoLaughing } from '../figures/sayo-laughing';
import { defocus } from '../kit/defocus';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { layIn, type SceneLight } from '../kit/relight';
import { maskLayer, refractLayer } from '../kit/water';
import { drawPages, type PagePose } from '../props/pages';
import { pennants } from '../props/pennants';
import { washtub } from '../props/washtub';
import { drawDrops, drawLightRays, drawRipples } from '../props/water';
import { bokeh, glint, scatter } from '../props/weather';

const SAYO_WATERLINE = '700,1300! 810,1372 1060,1412 1330,1392 1600,1340!';
const PINCH_WATERLINE = '450,1440! 720,1516 960,1480!';
const PAGES: PagePose[] = [
  [1400, 1640, 1.5, 50],
  [1720, 1500, 1.3, -30],
  [1800, 1290, 1, 70],
  [1660, 1160, 0.8, 20],
  [300, 1260, 0.9, 40],
  [240, 1700, 1.6, -60],
];

const placeTub = (...art: Art[]): Art => place('translate(1070 1380)', art);
const clipAbove = (waterline: string, art: Art): Art =>
  clip([`0,0! 0,1300! ${waterline} 2048,1300! 2048,0!`], art);

const sayoCel = place('translate(1030 730) rotate(1) scale(1.42)', sayoLaughing);
const pinchCel = place(
  'translate(730 1450) rotate(7) scale(0.58) translate(-450 -600)',
  pinchBody,
  drawPinchFace('smile'),
);

export async function paintSunkTub(plate: Layer): Promise<Layer> {
  const scene = defocus(plate, 9);
  over(
    scene,
    maskLayer(
      plate,
      await draw(fill(FRAME, linear([0, 950], [0, 1250], [0, '#000', 0], [1, '#000']))),
    ),
  );
  screen(
    scene,
    await draw(
      airbrush(1050, 1450, 1200, 520, '#58d8b8', 0.45),
      bokeh(4, [0, 800, SIZE, 320], 44, 22, ['#fff', '#d0f8ff']),
    ),
  );

  const submerged = refractLayer(
    await draw(placeTub(washtub.far.wall), sayoCel, placeTub(washtub.near.wall), pinchCel),
    8,
  );
  glaze(submerged, await draw(fill(FRAME, vertical(1250, 1850, '#a0e8e0', '#48b0c8'))));
  over(
    scene,
    maskLayer(
      submerged,
      await draw(
        fill(
          FRAME,
          linear(
            [0, 1200],
            [0, 1900],
            [0, '#000', 0],
            [0.05, '#000', 0.6],
            [0.6, '#000', 0.7],
            [1, '#000', 0],
          ),
        ),
      ),
    ),
  );
  over(scene, await draw(fade(0.85, placeTub(washtub.far.rim, washtub.near.rim))));
  screen(scene, await draw(drawRipples([1090, 1370], [300, 1100], 0.27, '#e8ffff')));

  const light: SceneLight = {
    map: await draw(fill(FRAME, vertical(500, 1500, '#fffcf4', '#fcf4f0', '#b8dcec'))),
    richness: 0.7,
    air: soften(scene, 30),
    wrap: 0.3,
    rims: [{ from: [400, 0], colour: '#fff8e0', width: 8, reach: 2400 }],
  };
  layIn(
    scene,
    await draw(pennants(3, '1500,-60 1800,300 2140,560', 7, 130)),
    { ...light, rims: [] },
    4,
  );
  layIn(
    scene,
    await draw(
      clipAbove(SAYO_WATERLINE, sayoCel),
      clipAbove(PINCH_WATERLINE, pinchCel),
      drawPages(PAGES, 0.42),
    ),
    light,
  );
  over(
    scene,
    await draw(
      [SAYO_WATERLINE, PINCH_WATERLINE].map((path) =>
        ink(path, 10, '#f0ffff', [0, 0.2, 1, 0.3, 1, 0.4, 0.9, 0], 0.85),
      ),
      drawDrops(6, [480, 520, 340, 700], 16, 14),
      drawDrops(7, [1380, 480, 380, 800], 22, 15),
    ),
  );
  glaze(scene, await draw(fill(FRAME, vertical(1560, SIZE, '#fff', '#78a8d0'))));
  screen(
    scene,
    await draw(
      drawLightRays([200, -100], [40, 80], 1500, '#fff4d0'),
      scatter(8, [100, 1380, 1850, 360], 22, (random) => glint(0, 0, random(10, 30), '#e0ffff')),
    ),
  );
  return photograph(scene, { bloom: 0.16, threshold: 0.86, lift: '#040c20' });
}
