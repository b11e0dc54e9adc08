/** Noemi kneels in the bow with the lamp as the crossing's mast comes out of the fog. */
import { airbrush, fill, place, vertical, type Art, type Box } from '../../cast/kit/svg';
import { noemiKneeling } from '../figures/noemi-kneeling';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { layIn, type SceneLight } from '../kit/relight';
import { maskLayer, reflectLayer, refractLayer } from '../kit/water';
import { crossingMast } from '../props/crossing-mast';
import { dinghyHull, dinghyInterior, hurricaneLamp } from '../props/dinghy';
import { drawRipples } from '../props/water';
import { glint, motes, scatter } from '../props/weather';

const LAMP_X = 872;
const LAMP_Y = 1150;

const placeFigure = (...art: Art[]): Art => place('translate(1270 830) scale(0.92)', art);

const drawFogBanks = (seed: number, box: Box, count: number, opacity: number): Art =>
  scatter(seed, box, count, (random) =>
    airbrush(0, 0, random(240, 620), random(30, 110), '#94accc', opacity * random(0.4, 1)),
  );

/** Dense fog that hides the gate's distant lights, which would touch her profile. */
const faceBackdrop: Art = [
  airbrush(1110, 850, 330, 380, '#506898', 0.9),
  airbrush(1095, 835, 150, 120, '#506898'),
];

const lightMap: Art = [
  fill(FRAME, vertical(300, SIZE, '#7888bc', '#5c68a4', '#2c386c')),
  airbrush(LAMP_X, LAMP_Y - 100, 760, 800, '#ffc490', 0.9),
  airbrush(1080, 940, 380, 400, '#fff0d8'),
  airbrush(1170, 800, 270, 290, '#ffe8d4', 0.9),
  airbrush(1160, 1480, 300, 200, '#ffd0a8', 0.7),
  airbrush(760, 420, 200, 240, '#e8c8b0', 0.7),
];

export async function paintFogBoat(plate: Layer): Promise<Layer> {
  const scene = soften(plate, 3);
  glaze(
    scene,
    await draw(fill(FRAME, vertical(0, SIZE, '#a8a8c0', '#d8dce8', '#b8c0d8', '#4c5484'))),
  );
  screen(
    scene,
    await draw(
      airbrush(LAMP_X, LAMP_Y - 80, 720, 720, '#e08c48', 0.55),
      airbrush(740, 480, 460, 460, '#a09098', 0.4),
    ),
  );
  over(scene, await draw(drawFogBanks(2, [0, 200, SIZE, 1100], 44, 0.16), faceBackdrop));
  const light: SceneLight = {
    map: await draw(lightMap),
    richness: 0.8,
    air: soften(scene, 40),
    wrap: 0.45,
    rims: [
      { from: [LAMP_X, LAMP_Y], colour: '#ffb060', width: 3, reach: 1000 },
      { from: [2000, 0], colour: '#80a8e8', width: 6, reach: 2200 },
    ],
  };

  const mast = await draw(place('translate(738 300) rotate(2.5)', crossingMast));
  const waterMask = await draw(fill('0,1402! 2048,1402! 2048,2048! 0,2048!', '#fff', 0.3));
  over(scene, maskLayer(reflectLayer(mast, 1400, 9), waterMask));
  const reflections = await draw(
    airbrush(LAMP_X - 20, 1720, 150, 330, '#e89850', 0.6),
    airbrush(LAMP_X - 20, 1760, 44, 170, '#ffe8b0', 0.9),
    fill('924,1566! 2100,1900! 2100,2100! 1340,2100! 1040,1900 900,1760!', '#101c40', 0.7),
  );
  over(scene, refractLayer(reflections, 11));
  screen(
    scene,
    await draw(
      drawRipples([690, 1400], [70, 340], 0.16, '#383c48'),
      drawRipples([1080, 1610], [200, 800], 0.22, '#404454'),
    ),
  );
  layIn(scene, mast, { ...light, richness: 0.5, wrap: 0.3 });
  over(
    scene,
    await draw(
      drawFogBanks(3, [0, 300, 1000, 1100], 26, 0.17),
      drawFogBanks(5, [0, 1080, SIZE, 260], 18, 0.22),
    ),
  );

  const boat = await draw(
    dinghyInterior,
    placeFigure(place('translate(-432 160)', hurricaneLamp), noemiKneeling.body),
    dinghyHull,
    placeFigure(noemiKneeling.nearArm),
  );
  layIn(scene, boat, light);
  over(
    scene,
    await draw(
      drawFogBanks(8, [0, 1640, SIZE, 400], 22, 0.17),
      drawFogBanks(9, [1800, 1200, 300, 700], 10, 0.2),
    ),
  );
  screen(
    scene,
    await draw(
      airbrush(LAMP_X, LAMP_Y, 380, 380, '#ff8820', 0.36),
      airbrush(LAMP_X, LAMP_Y, 70, 80, '#fff4d0', 0.8),
      motes(6, [600, 760, 560, 620], 18, '#ffc080'),
      glint(754, 427, 20, '#ffe0a0'),
    ),
  );
  return photograph(scene, { bloom: 0.4, threshold: 0.72, lift: '#080e24' });
}
