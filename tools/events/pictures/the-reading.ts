/** The test: 97.3 hangs over the pool, and everyone but Itsuki knows what it means. */
import { noemi } from '../../cast/cast/noemi';
import { sayo } from '../../cast/cast/sayo';
import { airbrush, clip, fade, fill, place, vertical, type Art } from '../../cast/kit/svg';
import { itsukiInPool } from '../figures/itsuki-in-pool';
import { koharuPointing } from '../figures/koharu-pointing';
import { drawStanding } from '../figures/standing';
import { defocus } from '../kit/defocus';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { castShadow, layIn, type SceneLight } from '../kit/relight';
import { refractLayer } from '../kit/water';
import { drawGaugeArc, drawReadout } from '../props/readout';
import { drawTether } from '../props/tether';
import { drawDrops, drawLightRays, drawRipples } from '../props/water';
import { motes } from '../props/weather';

/** Everything above the far rim of the pool, measured on the plate. */
const BEYOND_POOL =
  '0,0! 2048,0! 2048,1600! 1600,1436! 1320,1396 1024,1384 728,1396 448,1436! 0,1600!';
const ABOVE_WATER =
  '0,0! 2048,0! 2048,1790! 1290,1790! 1130,1816 1010,1832 890,1818 730,1790! 0,1790!';

const sayoCel = place(
  'translate(912 860) rotate(-1) scale(0.66)',
  drawStanding(sayo, -6, {
    open: 1.14,
    gaze: [3, -8],
    irisScale: 0.92,
    brow: [-6, -4, 0],
    mouth: { top: '-8,0 0,-2 10,0', bottom: '-8,0 1,4 10,0' },
  }),
);
const flankingCel: Art = [
  place(
    'translate(706 1130) rotate(6) scale(-0.74 0.74)',
    drawStanding(noemi, 7, {
      open: 1.4,
      slant: -2,
      gaze: [-5, -8],
      irisScale: 0.84,
      brow: [-16, -5, 5],
      mouth: { top: '-9,3 0,-2 11,3', bottom: '-9,3 1,8 11,3' },
    }),
  ),
  place('translate(1340 980) rotate(-7) scale(0.72)', koharuPointing),
];
const itsukiCel = place('translate(1040 1370) rotate(4) scale(0.76)', itsukiInPool);

const readout = place(
  'translate(1024 450)',
  airbrush(0, 0, 640, 330, '#2090e0', 0.35),
  fade(0.7, place('translate(0 150) scale(1 0.13)', drawGaugeArc(520, 0, 97, '#80f0ff'))),
  place('scale(1.8)', drawReadout('97.3', '#58dcff')),
);

export async function paintTheReading(plate: Layer): Promise<Layer> {
  const scene = defocus(plate, 4);
  glaze(
    scene,
    await draw(
      fill(FRAME, vertical(0, SIZE, '#a0a0c8', '#7880b8', '#7884b8', '#d0dcf0', '#6078b8')),
      airbrush(1024, 520, 800, 420, '#283070', 0.9),
    ),
  );
  screen(scene, await draw(drawLightRays([1024, 1700], [-112, -68], 1500, '#58d0ff')));
  const light: SceneLight = {
    map: await draw(
      fill(FRAME, vertical(700, 1450, '#c8dcfc', '#8ca0dc', '#58a8e0')),
      airbrush(900, 860, 230, 220, '#f8f8ff'),
      airbrush(720, 1130, 240, 230, '#f8f8ff'),
      airbrush(1290, 960, 300, 260, '#f8f8ff'),
    ),
    richness: 0.75,
    air: soften(scene, 30),
    wrap: 0.4,
    rims: [{ from: [1024, 440], colour: '#a8f0ff', width: 6, reach: 1700 }],
  };
  const farFigure = await draw(clip([BEYOND_POOL], sayoCel));
  const nearFigures = await draw(clip([BEYOND_POOL], flankingCel));
  layIn(scene, farFigure, light);
  castShadow(scene, nearFigures, farFigure, [0, 10], 14);
  layIn(scene, nearFigures, light);
  screen(scene, await draw(airbrush(1024, 1420, 680, 260, '#50d8ff', 0.7)));

  over(scene, refractLayer(await draw(airbrush(1000, 1860, 300, 240, '#0c2c78', 0.85)), 14));
  screen(scene, await draw(drawRipples([1010, 1790], [220, 760], 0.24, '#c8f8ff')));
  layIn(scene, await draw(clip([ABOVE_WATER], itsukiCel)), {
    ...light,
    map: await draw(fill(FRAME, vertical(1150, 1840, '#b0c0f0', '#98a8e0', '#7088c8', '#3890d8'))),
    wrap: 0.15,
    rims: [...light.rims, { from: [1500, 1400], colour: '#70e8ff', width: 7, reach: 1200 }],
  });
  over(scene, await draw(drawDrops(2, [780, 1420, 500, 360], 22, 5)));
  screen(
    scene,
    await draw(
      drawTether('1138,1410 1200,1490 1320,1630 1480,1690 1760,1600', 4, '#70e8ff'),
      drawRipples([1010, 1800], [190, 290], 0.16, '#c8f8ff'),
      readout,
      motes(3, [480, 220, 1100, 520], 40, '#70e0ff'),
    ),
  );
  return photograph(scene, { bloom: 0.36, threshold: 0.72, lift: '#040820' });
}
