/** A spring tide in November: Itsuki winds the watch at the pool, and sees Sayo in the water. */
import { band, dashes, ink, PEN } from '../../cast/kit/ink';
import { airbrush, fade, fill, linear, place, vertical, type Art } from '../../cast/kit/svg';
import { itsukiWinding } from '../figures/itsuki-winding';
import { sayoAsleep } from '../figures/sayo-asleep';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { layIn, type SceneLight } from '../kit/relight';
import { maskLayer, refractLayer } from '../kit/water';
import { paintCaustics } from '../props/caustics';
import { drawTether } from '../props/tether';
import { drawBubbles, drawLightRays, drawRipples } from '../props/water';
import { glint, motes } from '../props/weather';

const RIM = '-100,1560 400,1850 1024,1950 1650,1850 2150,1560';

const LAMP_REFLECTIONS = [
  [150, 760],
  [380, 150],
  [1660, 130],
  [1900, 1040],
];

const poolRim: Art = [
  fill(`${RIM}! 2150,2100! -100,2100! -100,1600!`, '#141c44'),
  band(RIM, 130, '#a87c48', '#302438'),
  place('translate(0 -40)', ink(RIM, 30, '#ffe0a0', [0.3, 1, 0.2, 1, 0.3], 0.9)),
  place('translate(0 46)', ink(RIM, 44, '#503c50', PEN.even, 0.7)),
  dashes(RIM, 36, '#60442c', 4, 44),
];

export async function paintLongWatch(): Promise<Layer> {
  const scene = await draw(
    fill(FRAME, vertical(0, SIZE, '#0c2c78', '#0c3c90', '#081848')),
    airbrush(1030, 640, 1200, 950, '#1890e0', 0.9),
    airbrush(1030, 580, 700, 600, '#80f0ff', 0.9),
    drawLightRays([1030, 620], [0, 360], 1200, '#a0f0ff'),
  );
  const light: SceneLight = {
    map: await draw(
      fill(FRAME, vertical(300, 1400, '#98c8f8', '#58a0e0')),
      airbrush(1020, 660, 380, 360, '#fff4f8'),
    ),
    richness: 0.3,
    air: soften(scene, 30),
    wrap: 0.8,
    rims: [{ from: [1030, 0], colour: '#b0f4ff', width: 8, reach: 1600 }],
  };
  const water = maskLayer(
    scene,
    await draw(fill(FRAME, linear([0, 780], [0, 1330], [0, '#000', 0.1], [1, '#000']))),
  );
  layIn(scene, await draw(place('translate(1050 600) rotate(16) scale(1.4)', sayoAsleep)), light);
  over(scene, water);

  const caustics = paintCaustics();
  glaze(
    caustics,
    await draw(
      fill(FRAME, vertical(0, SIZE, '#58b8d8', '#3890c0', '#184070')),
      airbrush(1020, 640, 520, 480, '#081820'),
    ),
  );
  screen(scene, caustics);
  const lampReflections = await draw(
    LAMP_REFLECTIONS.map(([x, y]) => [
      airbrush(x, y, 150, 170, '#e08030', 0.6),
      airbrush(x, y, 50, 76, '#ffe0a0'),
    ]),
  );
  screen(scene, refractLayer(lampReflections, 12));
  screen(
    scene,
    await draw(
      fade(0.45, drawRipples([1030, 900], [420, 1200], 0.6, '#b0f0ff')),
      drawBubbles(4, [560, 160, 280, 760], 14, 24),
      drawBubbles(5, [1280, 200, 300, 860], 16, 22),
      drawTether('1420,1130 1560,1240 1640,1480 1860,1600 2060,1900', 5, '#70e8ff'),
    ),
  );
  over(scene, soften(await draw(poolRim), 5));
  layIn(scene, await draw(place('translate(1090 1320) rotate(-6) scale(2.7)', itsukiWinding)), {
    ...light,
    map: await draw(
      fill(FRAME, vertical(1100, SIZE, '#e0d8f0', '#b0a0cc', '#505088')),
      airbrush(1040, 1320, 480, 360, '#fff4e0'),
    ),
    richness: 0.7,
    wrap: 0.3,
    rims: [{ from: [1030, 600], colour: '#90e8ff', width: 8, reach: 1700 }],
  });
  screen(
    scene,
    await draw(glint(1170, 1236, 46, '#fff0c8'), motes(7, [400, 200, 1300, 1100], 36, '#80e8ff')),
  );
  return photograph(scene, { bloom: 0.26, threshold: 0.78, lift: '#040820' });
}
