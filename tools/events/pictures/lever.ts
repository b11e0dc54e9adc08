/** 23:24 on the tower roof: Noemi gives the siren's lever her whole weight. */
import { oval, resample, seeded } from '../../cast/kit/curve';
import { contour, ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, place, vertical, type Art, type Box } from '../../cast/kit/svg';
import { noemiPulling } from '../figures/noemi-pulling';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { layIn, type SceneLight } from '../kit/relight';
import { maskLayer } from '../kit/water';
import { drawTowerRailing } from '../props/tower-railing';
import { glint, rain, scatter } from '../props/weather';

const RAIN_AREA: Box = [-450, -450, 2950, 2950];

const slantWithWind = (...art: Art[]): Art => place('rotate(-52 1024 1024)', art);

function drawLightningBranch(path: string, width: number): Art {
  const random = seeded(width);
  const points = resample(path, width * 6).map(
    ([x, y]) => `${x + random(-14, 14)},${y + random(-8, 8)}!`,
  );
  return ink(points.join(' '), width, '#e0f4ff', PEN.flick);
}

const lightning: Art = [
  drawLightningBranch(
    '1460,-20! 1420,130! 1520,260! 1600,430! 1740,560! 1760,800! 1870,1060! 1850,1330',
    11,
  ),
  drawLightningBranch('1420,130! 1310,170! 1240,290! 1160,330', 5),
  drawLightningBranch('1600,430! 1740,420! 1860,510! 2000,600', 4),
];

const sirenWavefronts: Art = [470, 590, 740].map((radius) =>
  contour(oval(680, 330, radius, radius * 0.72), radius / 44, '#886878'),
);

const squalls = slantWithWind(
  scatter(4, RAIN_AREA, 50, (random) =>
    airbrush(0, 0, random(30, 120), random(400, 800), '#5c88a8', random(0.05, 0.2)),
  ),
);

const ROOF_EDGE = '-40,1600! 700,1540 1400,1600 2100,1780!';

const roof: Art = [
  drawTowerRailing(
    [
      '130,1300 130,1590',
      '450,1276 450,1560',
      '1640,1350 1640,1660',
      '1990,1410 1990,1760',
      '-40,1460 240,1426 590,1408',
      '-40,1320 240,1290 590,1274',
      '830,1408 1400,1450 2100,1600',
      '830,1274 1400,1316 2100,1430',
    ],
    14,
  ),
  fill(`${ROOF_EDGE} 2100,2100! -40,2100!`, vertical(1540, SIZE, '#587890', '#384c6c')),
  scatter(6, [0, 1640, 1500, 400], 160, (random) =>
    airbrush(0, 0, random(20, 90), random(2, 7), '#c8e8f8', 0.4),
  ),
];

const lightMap: Art = [
  fill(FRAME, vertical(400, SIZE, '#b4b4e8', '#a890c8', '#483c78')),
  airbrush(900, 900, 620, 620, '#ffbca8', 0.9),
  airbrush(1190, 800, 300, 280, '#fff0ec', 0.9),
  airbrush(740, 1170, 220, 240, '#f8d4c0', 0.7),
];

export async function paintLever(plate: Layer): Promise<Layer> {
  const scene = soften(plate, 1);
  screen(scene, maskLayer(scene, await draw(airbrush(700, 330, 800, 700, '#fff'))), 1.2);
  glaze(scene, await draw(fill(FRAME, vertical(900, SIZE, '#f0e8ff', '#9098c8'))));
  const roofLayer = soften(await draw(roof), 3);
  glaze(roofLayer, await draw(fill(FRAME, '#486488')));
  over(scene, roofLayer);
  over(scene, await draw(airbrush(700, 1250, 420, 640, '#203c58', 0.8), squalls));
  const bolt = await draw(lightning);
  screen(scene, await draw(airbrush(1480, 300, 700, 760, '#6898e0', 0.5)));
  screen(scene, soften(bolt, 18), 2);
  screen(scene, bolt);
  screen(scene, soften(await draw(sirenWavefronts), 5), 0.4);
  const light: SceneLight = {
    map: await draw(lightMap),
    richness: 0.85,
    air: soften(scene, 40),
    wrap: 0.6,
    rims: [
      { from: [1800, 200], colour: '#c0e8ff', width: 10, reach: 2400 },
      { from: [600, 300], colour: '#ff6850', width: 9, reach: 1700 },
    ],
  };
  layIn(scene, await draw(place('translate(1250 770) rotate(15) scale(1.3)', noemiPulling)), light);
  screen(scene, await draw(slantWithWind(rain(1, RAIN_AREA, 2200, 1.9))), 0.5);
  screen(scene, soften(await draw(slantWithWind(rain(5, RAIN_AREA, 70, 6))), 3), 0.5);
  screen(
    scene,
    await draw(airbrush(705, 130, 620, 620, '#ff3828', 0.42), glint(705, 122, 90, '#ff7050')),
  );
  return photograph(scene, { bloom: 0.4, threshold: 0.72, lift: '#060c1c' });
}
