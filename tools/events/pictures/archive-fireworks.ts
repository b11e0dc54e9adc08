/** On the archive floor, Noemi watches the willow fireworks through the tall window. */
import { cel } from '../../cast/kit/cel';
import { oval, sweep } from '../../cast/kit/curve';
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, clip, fill, place, vertical, type Art } from '../../cast/kit/svg';
import { noemiSeated } from '../figures/noemi-seated';
import { defocus } from '../kit/defocus';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { layIn, type SceneLight } from '../kit/relight';
import { drawFirework } from '../props/fireworks';
import { drawLightRays } from '../props/water';
import { motes } from '../props/weather';

const BURST = [860, 330] as const;
const GLASS = '476,1450! 476,396! 594,108 880,-12 1166,108 1286,396! 1286,1450!';
const SHELVING = { base: '#8090a8', shade: '#8480b0', light: '#c8d4e4', line: '#242848' };

const nightSky = fill(GLASS, vertical(0, 1450, '#080c34', '#10144c', '#1c2060', '#503878'));

const fireworks = clip(
  [GLASS],
  drawFirework([850, 1210], 110, 0.12, '#58b8ff'),
  drawFirework([630, 1030], 170, 0.14, '#ff5888'),
  drawFirework([1210, 190], 150, 0.15, '#50e8a0'),
  drawFirework(BURST, 370, 0.62, '#ffa840'),
);

const glazingBars: Art = [
  ink(`${GLASS} 476,1450`, 40, '#1c1c40', PEN.even),
  [
    ...[678, 880, 1083].map((x) => `${x},396 ${x},1450`),
    ...[396, 660, 924, 1188].map((y) => `476,${y} 1286,${y}`),
    '678,396 737,253 880,194 1024,253 1083,396',
    '880,396 880,-12',
    '737,253 594,108',
    '1024,253 1166,108',
  ].map((bar) => ink(bar, 11, '#181838', PEN.even)),
];

const shelfUpright = cel('1392,-10! 1620,-10! 1620,2060! 1392,2060!', SHELVING, {
  shadows: ['1470,-10! 1630,-10! 1630,2060! 1470,2060!'],
  trim: sweep(34, (t) => fill(oval(1560, t * SIZE, 7, 12), SHELVING.line)),
});

const lightMap: Art = [
  fill(FRAME, vertical(300, SIZE, '#6c64a8', '#8070b4', '#403870')),
  airbrush(900, 1000, 760, 820, '#f8b8b0', 0.95),
  airbrush(1040, 900, 380, 380, '#fff0d4'),
  airbrush(780, 1500, 420, 380, '#ffe0c0', 0.9),
  airbrush(1130, 700, 300, 220, '#ffe0c0', 0.8),
];

export async function paintArchiveFireworks(plate: Layer): Promise<Layer> {
  const scene = defocus(plate, 7);
  glaze(scene, await draw(fill(FRAME, vertical(800, SIZE, '#f0c8b8', '#907898'))));
  over(scene, await draw(nightSky));
  const bursts = await draw(fireworks);
  screen(scene, bursts);
  screen(scene, soften(bursts, 6), 0.8);
  over(scene, soften(await draw(glazingBars), 1));
  screen(scene, soften(bursts, 90), 0.6);
  const light: SceneLight = {
    map: await draw(lightMap),
    richness: 0.6,
    air: soften(scene, 40),
    wrap: 0.4,
    rims: [
      { from: BURST, colour: '#ffb860', width: 6, reach: 1700 },
      { from: [500, 930], colour: '#c84870', width: 5, reach: 1000 },
    ],
  };
  layIn(scene, await draw(shelfUpright), { ...light, richness: 0.3 }, 4);
  layIn(scene, await draw(place('translate(1160 930) scale(1.32)', noemiSeated)), light);
  screen(
    scene,
    await draw(
      airbrush(...BURST, 800, 760, '#d87828', 0.34),
      drawLightRays(BURST, [55, 115], 1400, '#a06848'),
      motes(4, [400, 700, 520, 600], 14, '#ffc080'),
    ),
  );
  return photograph(scene, { bloom: 0.42, threshold: 0.68, lift: '#0a0820' });
}
