/** September on the embankment: Koharu holds out her hand, with nothing in it. */
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, place, vertical } from '../../cast/kit/svg';
import { koharuOfferingHand } from '../figures/koharu-offering-hand';
import { createBodyPlacement } from '../figures/koharu-parts';
import type { Composition } from '../kit/composition';
import { FRAME } from '../kit/layer';
import { drawBucketChain, drawCosmos, drawGrassBlades, levelGauge } from '../props/embankment';
import { drawLightRays } from '../props/water';
import { bokeh, petals } from '../props/weather';

const placeBody = createBodyPlacement([860, 540], 1.52, 3);

export const BARE_HANDS: Composition = {
  backdrop: {
    blurRadius: 9,
    art: [
      fill(
        '0,1120! 700,1110! 900,1300 1300,1760! 0,1760!',
        vertical(1110, 1760, '#c0dc90', '#68a858'),
      ),
      ink('660,1130 400,1200 -60,1340', 130, '#ece0c4', PEN.land),
      drawBucketChain('640,1140 10,1170', 14),
      place('translate(0 1180) scale(1.05)', drawBucketChain('520,0 20,120', 8)),
      airbrush(200, 1130, 620, 280, '#e0f0fc', 0.4),
      drawGrassBlades(12, [960, 1540, 200, 200], 160, 120),
      drawGrassBlades(10, [0, 1400, 900, 260], 500, 80),
      place('translate(1950 1200) rotate(2)', levelGauge),
      fill(
        '0,1600! 900,1640 2048,1760! 2048,2048! 0,2048!',
        vertical(1600, 2048, '#88bc60', '#286058'),
      ),
      drawGrassBlades(1, [0, 1640, 1100, 300], 400, 130),
      drawGrassBlades(2, [1000, 1740, 1100, 260], 400, 130),
    ],
  },
  cels: [
    { art: placeBody(koharuOfferingHand) },
    {
      art: [
        drawGrassBlades(3, [100, 1920, 1400, 180], 520, 190),
        drawCosmos(11, [560, 1740, 700, 200], 8, 1.3),
        drawCosmos(4, [1250, 1620, 760, 300], 12, 1.2),
        drawCosmos(5, [20, 1380, 340, 420], 8, 1.2),
        drawCosmos(13, [240, 1700, 420, 120], 5, 1.3),
        petals(6, [1150, 300, 850, 800], 12, 1.3),
      ],
      blurRadius: 1,
      hasRims: false,
    },
    {
      art: [
        drawGrassBlades(7, [0, 2100, 2100, 80], 120, 330),
        drawCosmos(8, [0, 1860, 2048, 180], 8, 2.3),
      ],
      blurRadius: 9,
      hasRims: false,
    },
  ],
  lightMap: [
    fill(FRAME, vertical(500, 2048, '#f0e8f4', '#e8e0f0', '#98a4d0')),
    airbrush(1060, 640, 560, 560, '#fff4e4'),
    airbrush(1280, 1400, 520, 440, '#fff4e8'),
  ],
  light: {
    richness: 0.9,
    wrap: 0.3,
    rims: [{ from: [1700, 100], colour: '#fff0c8', width: 9, reach: 2300 }],
  },
  glare: [
    airbrush(1680, 80, 760, 640, '#ffe8b8', 0.65),
    drawLightRays([1700, 20], [100, 150], 1500, '#fff0d0'),
    bokeh(9, [1300, 1330, 750, 330], 20, 22, ['#fff', '#d8f8ff']),
  ],
  lens: { bloom: 0.15, threshold: 0.86, lift: '#0c1024' },
};
