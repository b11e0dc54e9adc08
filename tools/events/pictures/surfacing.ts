/** The blackout: Sayo comes up out of the pool, lit by Pinch's lamp and the last of the glow. */
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, clip, fill, linear, place, vertical, type Art } from '../../cast/kit/svg';
import { itsukiInPool } from '../figures/itsuki-in-pool';
import { sayoFloatingHair, sayoGrippingArm, sayoSurfacing } from '../figures/sayo-surfacing';
import { defocus } from '../kit/defocus';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { castShadow, layIn, type SceneLight } from '../kit/relight';
import { maskLayer, reflectLayer, refractLayer } from '../kit/water';
import { drawTether } from '../props/tether';
import { drawDrops, drawLightRays, drawRipples } from '../props/water';
import { bokeh, motes } from '../props/weather';

const GLOW = '#58f0c0';
const SURFACE =
  '0,1560 180,1590 400,1584 600,1600 780,1566 940,1572 1100,1540 1260,1540 1400,1498 1560,1460';
const ABOVE_WATER = `0,0! ${SURFACE.replace(' ', '! ')}! 2048,1450! 2048,0!`;

const placeSayo = (art: Art): Art => place('translate(1090 790) rotate(-5) scale(1.85)', art);

/** Creases that run to her fist. */
const shirtCreases = [
  '650,1310 540,1330 400,1400',
  '660,1340 570,1400 480,1510',
  '690,1360 650,1450 640,1560',
  '640,1290 560,1280 450,1296',
].map((path) => [ink(path, 26, '#9894c0', PEN.taper, 0.7), ink(path, 4, '#585078', PEN.flick)]);

export async function paintSurfacing(plate: Layer): Promise<Layer> {
  const scene = defocus(plate, 22);
  glaze(scene, await draw(fill(FRAME, vertical(0, 1300, '#282848', '#203850', '#204858'))));
  over(
    scene,
    await draw(fill(FRAME, linear([0, 1130], [0, 1260], [0, '#061428', 0], [1, '#061428']))),
  );
  screen(
    scene,
    refractLayer(
      await draw(
        airbrush(1150, 1530, 900, 300, '#18b898', 0.75),
        airbrush(1740, 1380, 70, 260, '#ffd8a0', 0.7),
      ),
      18,
    ),
  );
  screen(
    scene,
    await draw(
      airbrush(1050, 820, 900, 800, '#188c94', 0.75),
      airbrush(1740, 1080, 380, 340, '#ffc880', 0.6),
      drawLightRays([1740, 1080], [178, 236], 1300, '#ffe0b0'),
      airbrush(1740, 1080, 90, 90, '#fff8e8'),
      airbrush(1740, 1080, 420, 16, '#ffe0b0', 0.7),
      drawRipples([1100, 1470], [420, 1200], 0.2, '#48d0b0'),
      bokeh(2, [500, 300, 1400, 1000], 26, 26, [GLOW, '#60c0e0']),
    ),
  );
  const light: SceneLight = {
    map: await draw(
      fill(FRAME, vertical(400, 1600, '#7880b8', '#6884b0', '#58b8b8')),
      airbrush(1080, 900, 460, 400, '#f0f4f0', 0.95),
      airbrush(720, 1320, 240, 200, '#d8f0e8', 0.85),
    ),
    richness: 0.6,
    air: soften(scene, 30),
    wrap: 0.5,
    rims: [
      { from: [1900, 760], colour: '#ffe0b0', width: 10, reach: 1900 },
      { from: [800, 1300], colour: GLOW, width: 7, reach: 1100 },
    ],
  };
  const itsuki = await draw(
    clip(
      [ABOVE_WATER],
      place('translate(330 850) rotate(3) scale(1.9)', itsukiInPool),
      shirtCreases,
    ),
  );
  const arm = await draw(clip([ABOVE_WATER], placeSayo(sayoGrippingArm)));
  layIn(
    scene,
    await draw(placeSayo(sayoFloatingHair), clip([ABOVE_WATER], placeSayo(sayoSurfacing))),
    light,
  );
  layIn(
    scene,
    itsuki,
    { ...light, map: await draw(fill(FRAME, '#445488'), airbrush(760, 1240, 520, 640, '#98d0d8')) },
    2,
  );
  castShadow(scene, arm, itsuki, [-6, 14], 8);
  layIn(scene, arm, { ...light, wrap: 0.1 });

  const nearWater = await draw(
    fill(FRAME, linear([0, 1540], [0, SIZE], [0, '#000', 0], [0.1, '#000', 0.4], [1, '#000', 0])),
  );
  over(scene, maskLayer(reflectLayer(scene, 1550, 16), nearWater));
  const drops = await draw(
    drawDrops(1, [640, 330, 1000, 330], 22, 13),
    drawDrops(2, [1360, 600, 380, 860], 34, 15),
    drawDrops(3, [700, 1130, 760, 380], 22, 9),
  );
  glaze(drops, await draw(fill(FRAME, '#b0ffe0')));
  screen(scene, drops);
  screen(
    scene,
    await draw(
      ink(SURFACE, 9, '#98ffe0', [0, 0.4, 0, 0.8, 0.1, 1, 0.1, 0.9, 0], 0.7),
      airbrush(1100, 1530, 620, 90, GLOW, 0.4),
      drawRipples([900, 1570], [300, 900], 0.17, '#40c0a8'),
      drawTether('560,950 590,1100 520,1330 560,1580', 5, GLOW),
      motes(4, [600, 1150, 1200, 560], 46, GLOW),
    ),
  );
  return photograph(scene, { bloom: 0.34, threshold: 0.72, lift: '#030a18' });
}
