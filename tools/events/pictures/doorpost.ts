/** Koharu's old bedroom in the rain: Itsuki puts his finger in the lowest of four notches. */
import { airbrush, fill, place, vertical } from '../../cast/kit/svg';
import { itsukiPointingHand, koharuAtDoorpost } from '../figures/doorpost-pair';
import { createBodyPlacement } from '../figures/koharu-parts';
import type { Composition } from '../kit/composition';
import { FRAME } from '../kit/layer';
import { carvedDoorpost, siltedBedroom } from '../props/doorpost';
import { drawLightRays } from '../props/water';
import { motes } from '../props/weather';

const placeBody = createBodyPlacement([1246, 720], 1.72, -3);

export const DOORPOST: Composition = {
  backdrop: { art: siltedBedroom, blurRadius: 11 },
  cels: [
    { art: placeBody(koharuAtDoorpost) },
    { art: place('rotate(-1.5 790 1024)', carvedDoorpost) },
    {
      art: place('translate(760 1186) rotate(14) scale(2.8)', itsukiPointingHand),
      shadowOffset: [-16, 20],
      hasRims: false,
    },
  ],
  lightMap: [
    fill(FRAME, vertical(0, 2048, '#8088b0', '#a8acd0', '#9094c0', '#404470')),
    airbrush(780, 1020, 480, 800, '#fff4e0'),
    airbrush(1190, 740, 420, 460, '#fff0e8', 0.9),
  ],
  light: {
    richness: 0.5,
    wrap: 0.6,
    rims: [{ from: [1900, 500], colour: '#d0e8ff', width: 9, reach: 1700 }],
  },
  glare: [
    drawLightRays([1950, 200], [115, 160], 1500, '#7890b0'),
    airbrush(770, 1110, 300, 220, '#ffb860', 0.14),
    motes(2, [1000, 150, 900, 400], 12, '#b8d0f0'),
  ],
  lens: { bloom: 0.26, threshold: 0.8, lift: '#0c1020' },
};
