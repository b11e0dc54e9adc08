/** December, inland: Itsuki holds the bicycle bell that Koharu has sent. */
import { airbrush, fill, place, vertical } from '../../cast/kit/svg';
import { itsukiCuppedHands } from '../figures/itsuki-cupped-hands';
import type { Composition } from '../kit/composition';
import { FRAME } from '../kit/layer';
import { bicycleBell, jobLabel, wrappingPaper } from '../props/bicycle-bell';
import { drawSnowflakes } from '../props/snowy-lane';
import { drawLightRays } from '../props/water';
import { bokeh, glint } from '../props/weather';

export const BALLAST: Composition = {
  backdrop: { art: drawSnowflakes(1, 420, 7), blurRadius: 4 },
  cels: [
    { art: place('translate(1030 1170) scale(1.1)', itsukiCuppedHands) },
    {
      art: place(
        'translate(1016 1130) rotate(-5) scale(1.12)',
        wrappingPaper,
        bicycleBell,
        jobLabel,
      ),
      shadowOffset: [-10, 20],
      hasRims: false,
    },
    { art: drawSnowflakes(2, 260, 7), blurRadius: 2, hasRims: false },
    { art: drawSnowflakes(5, 26, 24), blurRadius: 10, hasRims: false },
  ],
  lightMap: [
    fill(FRAME, vertical(500, 2048, '#e8e4ff', '#b0acdc', '#585c9c')),
    airbrush(1060, 1100, 900, 740, '#fff0dc'),
  ],
  light: {
    richness: 0.7,
    wrap: 0.5,
    rims: [
      { from: [1370, 250], colour: '#ffd098', width: 10, reach: 1900 },
      { from: [0, 900], colour: '#88b0ff', width: 8, reach: 1400 },
    ],
  },
  glare: [
    airbrush(1370, 260, 420, 400, '#ffa858', 0.7),
    drawLightRays([1370, 250], [70, 125], 900, '#d8a070'),
    bokeh(3, [0, 380, 2048, 340], 26, 40, ['#ffb868', '#ffd8a0', '#90b0ff']),
    glint(1128, 1070, 64, '#ffe0a8'),
  ],
  lens: { bloom: 0.3, threshold: 0.8, lift: '#080c24' },
};
