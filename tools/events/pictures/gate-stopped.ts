/** Gate Nine, stopped a hand's breadth from Koharu. */
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, linear, place, vertical, type Art } from '../../cast/kit/svg';
import { koharuAtGate } from '../figures/koharu-at-gate';
import type { Composition } from '../kit/composition';
import { FRAME } from '../kit/layer';
import { gateLeaf, gatePost } from '../props/gate-leaf';
import { drawDrops, drawLightRays } from '../props/water';
import { glint, motes, scatter } from '../props/weather';

export const GATE_ROLL_DEGREES = 6;

const rollView = (transform: string, art: Art): Art =>
  place(`rotate(${GATE_ROLL_DEGREES} 1024 1024) ${transform}`, art);

const fallingWater: Art = [
  scatter(3, [970, -120, 60, 200], 26, (random) => {
    const [reach, drop] = [random(10, 190), random(260, 560)];
    return ink(
      `0,0 ${reach * 0.6},${drop * 0.4} ${reach},${drop}`,
      random(1.5, 4.4) ** 2,
      '#d8f4ff',
      [0, 1, 0.4, 0.8, 0.15, 0.5, 0],
      random(0.25, 0.7),
    );
  }),
  scatter(4, [895, 300, 30, 1000], 22, (random) =>
    ink(`0,0 0,${random(50, 170)}`, random(2, 4), '#e8faff', PEN.land, 0.5),
  ),
  drawDrops(5, [960, 120, 380, 340], 70, 8),
  drawDrops(6, [880, 960, 60, 500], 20, 7),
];

export const GATE_STOPPED: Composition = {
  backdrop: {
    blurRadius: 5,
    art: [
      fill(FRAME, '#1c3c90', 0.22),
      airbrush(940, 880, 480, 900, '#143890', 0.8),
      rollView('translate(1700 0)', gatePost),
      fill(FRAME, linear([0, 1450], [0, 2048], [0, '#142858', 0], [1, '#142858', 0.85])),
    ],
  },
  cels: [
    { art: rollView('translate(872 0)', gateLeaf) },
    { art: rollView('translate(1146 780) scale(1.52)', koharuAtGate) },
    { art: fallingWater, hasRims: false },
  ],
  lightMap: [
    fill(FRAME, vertical(200, 2048, '#f4f0f8', '#c0c0e8', '#9498d0', '#484c8c')),
    airbrush(0, 1000, 520, 1500, '#585c9c', 0.8),
    airbrush(1060, 760, 560, 620, '#fce8dc'),
  ],
  light: {
    richness: 0.8,
    wrap: 0.22,
    rims: [
      { from: [1060, -100], colour: '#fff4d8', width: 10, reach: 2100 },
      { from: [2000, 1100], colour: '#90d0ff', width: 7, reach: 1200 },
    ],
  },
  glare: [
    airbrush(960, 110, 520, 460, '#fff0d0', 0.6),
    drawLightRays([980, 100], [50, 125], 760, '#fff4dc'),
    glint(975, 130, 170, '#fff8e8'),
    motes(7, [850, 150, 520, 480], 26, '#c8ecff'),
  ],
  lens: { bloom: 0.2, threshold: 0.88, lift: '#080c24' },
};
