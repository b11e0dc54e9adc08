/** A wet dawn in the clinic: Sayo turns the reader round, and 97.3 comes apart in three. */
import { cel } from '../../cast/kit/cel';
import { sweep } from '../../cast/kit/curve';
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, linear, place, vertical, type Art } from '../../cast/kit/svg';
import { sayoReaderHand, sayoWithReader } from '../figures/sayo-with-reader';
import { defocus } from '../kit/defocus';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { castShadow, layIn, type SceneLight } from '../kit/relight';
import { maskLayer, reflectLayer } from '../kit/water';
import { drawPages } from '../props/pages';
import { readerCase, readerScreen } from '../props/reader';
import { drawTrickle } from '../props/water';
import { scatter } from '../props/weather';

const placeReader = (...art: Art[]): Art => place('translate(1030 1270)', art);

const bedTable: Art = [
  cel(
    '-20,1800! 2070,1800! 2070,2070! -20,2070!',
    { base: '#e8ecfc', shade: '#a8acd4', light: '#fff', line: '#686c98' },
    {
      shadows: ['-20,1800! 2070,1800! 2070,1900! 1400,1880 1000,1930 600,1880 -20,1910!'],
      folds: [
        ['560,1850 460,1950 300,2060', 40],
        ['1040,1880 1020,1980 1040,2070', 40],
        ['1500,1850 1620,1960 1780,2060', -40],
      ],
    },
  ),
  cel(
    '220,1520! 1840,1520! 2060,1780! 2060,1830! -10,1830! -10,1780!',
    { base: '#d0a478', shade: '#9888a8', light: '#f8e0c0', line: '#583c34' },
    {
      lineWidth: 3,
      trim: sweep(26, (t) =>
        ink(
          `${Math.sin(t * 90) * 500},${1530 + t * 244} 1000,${1534 + t * 240} ${2000 + Math.sin(t * 50) * 500},${1528 + t * 246}`,
          4,
          '#805840',
          PEN.taper,
          0.25,
        ),
      ),
      lights: ['220,1524! 1840,1524! 1880,1570! 180,1570!'],
      shadows: [
        '-10,1780! 2060,1780! 2060,1830! -10,1830!',
        '630,1560! 1430,1560! 1450,1604! 610,1604!',
      ],
    },
  ),
  drawPages(
    [
      [400, 1660, 2.6, 70],
      [1680, 1650, 2.4, -64],
    ],
    0.4,
  ),
];

export async function paintNumberSplit(plate: Layer): Promise<Layer> {
  const scene = defocus(plate, 14);
  glaze(scene, await draw(fill(FRAME, vertical(0, 1700, '#a8b4dc', '#d8dcf0', '#8888b8'))));
  const windowRain = scatter(3, [160, 60, 1500, 900], 90, (random) =>
    drawTrickle(`0,${-random(20, 200)} ${random(-5, 5)},-12 0,0`, random(3, 7)),
  );
  screen(scene, soften(await draw(windowRain), 2), 0.35);
  const light: SceneLight = {
    map: await draw(
      fill(FRAME, vertical(300, SIZE, '#b0b8e4', '#98a4d8', '#8088c0', '#484c88')),
      airbrush(1000, 700, 420, 400, '#f8f4fc'),
      airbrush(1480, 1200, 340, 520, '#ffdcc0', 0.85),
      airbrush(640, 1300, 200, 260, '#e0e4fc', 0.85),
    ),
    richness: 0.6,
    air: soften(scene, 30),
    wrap: 0.5,
    rims: [
      { from: [500, 100], colour: '#d0e4ff', width: 8, reach: 1600 },
      { from: [1900, 1000], colour: '#ffc890', width: 9, reach: 1300 },
    ],
  };
  const hands = await draw(
    placeReader(
      place('translate(384 20) scale(1.7)', sayoReaderHand),
      place('translate(-384 70) scale(-1.7 1.7)', sayoReaderHand),
    ),
  );
  const display = await draw(placeReader(readerScreen));
  layIn(
    scene,
    await draw(
      place('translate(1030 590) scale(1.62)', sayoWithReader),
      bedTable,
      placeReader(readerCase),
    ),
    light,
  );
  over(scene, display);
  castShadow(scene, hands, scene, [0, 8], 4);
  layIn(scene, hands, { ...light, wrap: 0.1, rims: [] });
  screen(scene, soften(display, 60), 0.4);
  const varnish = await draw(
    fill(
      '560,1588! 1500,1588! 1500,1780! 560,1780!',
      linear([0, 1588], [0, 1900], [0, '#000', 0.55], [1, '#000', 0.1]),
    ),
  );
  screen(scene, maskLayer(soften(reflectLayer(display, 1560, 1), 5), varnish));
  const nearField = await draw(
    fill(FRAME, linear([0, 1620], [0, 1790], [0, '#000', 0], [1, '#000'])),
  );
  over(scene, maskLayer(soften(scene, 12), nearField));
  return photograph(scene, { bloom: 0.28, threshold: 0.76, lift: '#060a20' });
}
