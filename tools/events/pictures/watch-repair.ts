/** Past midnight in the crank room: Koharu repairs Sayo's watch with one glove off. */
import { airbrush, fill, place, vertical } from '../../cast/kit/svg';
import { createBodyPlacement } from '../figures/koharu-parts';
import { koharuRepairing } from '../figures/koharu-repairing';
import type { Composition } from '../kit/composition';
import { FRAME } from '../kit/layer';
import { benchItems, benchTop, inspectionLamp } from '../props/watch-bench';
import { drawLightRays } from '../props/water';
import { glint, motes } from '../props/weather';

const placeBody = createBodyPlacement([1090, 490], 1.76, -2);

export const WATCH_REPAIR: Composition = {
  backdrop: {
    blurRadius: 4,
    art: [fill(FRAME, '#141438', 0.6), place('translate(590 310) rotate(-32)', inspectionLamp)],
  },
  cels: [
    { art: placeBody(koharuRepairing.torso, benchTop, benchItems, koharuRepairing.armsAndHead) },
  ],
  lightMap: [
    fill(FRAME, vertical(300, 2048, '#7870b0', '#685890', '#282448')),
    airbrush(960, 1100, 900, 900, '#ffc498', 0.9),
    airbrush(980, 620, 480, 500, '#fff0dc'),
    airbrush(1000, 1420, 1200, 560, '#ffecc8'),
    airbrush(930, 1180, 300, 260, '#fffaf4'),
  ],
  light: {
    richness: 0.7,
    wrap: 0.4,
    rims: [
      { from: [620, 330], colour: '#ffd090', width: 9, reach: 1300 },
      { from: [2000, 400], colour: '#6898ff', width: 7, reach: 1400 },
    ],
  },
  glare: [
    airbrush(640, 370, 440, 440, '#ff9c48', 0.6),
    drawLightRays([620, 330], [42, 96], 1200, '#c88848'),
    motes(3, [560, 420, 380, 760], 22, '#ffc080'),
    airbrush(1116, 1466, 150, 90, '#ffb850', 0.3),
    glint(1050, 1440, 30, '#ffe0a0'),
  ],
  lens: { bloom: 0.26, threshold: 0.8, lift: '#0c0820' },
};
