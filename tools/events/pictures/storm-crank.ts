/** The typhoon: Koharu takes hold of Gate Nine's crank for the second time. */
import { oval } from '../../cast/kit/curve';
import { airbrush, fade, fill, place, vertical, type Art } from '../../cast/kit/svg';
import { koharuCranking } from '../figures/koharu-cranking';
import { createBodyPlacement } from '../figures/koharu-parts';
import type { Composition } from '../kit/composition';
import { FRAME } from '../kit/layer';
import { alarmLamp, crank, crankCasing } from '../props/crank';
import { drawDrops, drawLightRays } from '../props/water';
import { motes, rain, scatter } from '../props/weather';

export const STORM_ROLL_DEGREES = -8;

const placeBody = createBodyPlacement([940, 620], 1.54, STORM_ROLL_DEGREES);

const spray: Art = place(
  'rotate(-58 1024 1024)',
  fade(0.7, rain(1, [-300, -300, 2600, 2600], 1100, 2.2)),
  fade(0.6, rain(2, [-300, -300, 2600, 2600], 90, 5)),
);

/** A fan of droplets from the origin towards the upper left. */
const splash = scatter(6, [0, 0, 0, 0], 1100, (random, index) => {
  const size = random(1, 2.3) ** 2;
  return place(
    `rotate(${random(-172, -130) + random(0, 40)}) translate(${random(8, 30) ** 2} 0)`,
    index % 14
      ? fill(oval(0, 0, size * 2.4, size), '#c0e4ff', random(0.15, 0.7))
      : airbrush(0, 0, 220, 60, '#6ca4e0', 0.16),
  );
});

export const STORM_CRANK: Composition = {
  backdrop: {
    blurRadius: 4,
    art: [
      fill(FRAME, '#101434', 0.3),
      airbrush(950, 1000, 900, 950, '#101840', 0.92),
      airbrush(1560, 760, 460, 600, '#68a8e0', 0.45),
      place('translate(660 250) rotate(24)', alarmLamp),
    ],
  },
  cels: [
    {
      art: placeBody(
        koharuCranking.torso,
        place('translate(170 936)', crank),
        koharuCranking.armsAndHead,
      ),
    },
    { art: placeBody(place('translate(170 1070)', crankCasing)), blurRadius: 5 },
  ],
  lightMap: [
    fill(FRAME, vertical(400, 2000, '#8078b8', '#7868a8', '#242450')),
    airbrush(640, 700, 720, 900, '#ff8878', 0.95),
    airbrush(900, 740, 400, 440, '#ffe0d0', 0.95),
    airbrush(860, 1480, 200, 170, '#ffd0b8', 0.9),
    airbrush(1240, 1420, 200, 170, '#d0e0ff', 0.9),
  ],
  light: {
    richness: 0.6,
    wrap: 0.6,
    rims: [
      { from: [640, 240], colour: '#ff7050', width: 10, reach: 1600 },
      { from: [1900, 600], colour: '#a0dcff', width: 11, reach: 1700 },
    ],
  },
  glare: [
    airbrush(660, 250, 460, 460, '#ff3020', 0.7),
    drawLightRays([660, 250], [60, 160], 1100, '#ff4830'),
    spray,
    place('translate(2080 1700)', splash),
    drawDrops(3, [1300, 900, 700, 700], 24, 13),
    motes(5, [1200, 500, 700, 1000], 36, '#88c8ff'),
  ],
  lens: { bloom: 0.36, threshold: 0.74, lift: '#0c0820' },
};
