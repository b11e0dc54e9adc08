/** September on the wall: Sayo does not know, and has never been so pleased with a result. */
import { airbrush, fill, place, vertical, type Art } from '../../cast/kit/svg';
import { sayoDelighted, sayoPulseArms } from '../figures/sayo-delighted';
import { defocus } from '../kit/defocus';
import { draw, FRAME, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { castShadow, layIn, type SceneLight } from '../kit/relight';
import { rolledCamera } from '../kit/roll';
import { drawGull } from '../props/ferry-deck';
import { bokeh, glint, scatter } from '../props/weather';

const placeSayo = (art: Art): Art => place('translate(980 700) rotate(-4) scale(2.06)', art);

export async function paintMarginOfError(plate: Layer): Promise<Layer> {
  const scene = defocus(await rolledCamera(-5).plate(plate), 7);
  screen(scene, soften(await draw(bokeh(6, [0, 1200, SIZE, 380], 70, 24, ['#fff', '#c8f4ff'])), 1));
  const light: SceneLight = {
    map: await draw(
      fill(FRAME, vertical(500, SIZE, '#fff8f4', '#f4ecf0', '#d8dcf4', '#90a0dc')),
      airbrush(880, 1360, 420, 300, '#fff4e8'),
    ),
    richness: 0.7,
    air: soften(scene, 30),
    wrap: 0.4,
    rims: [
      { from: [200, 0], colour: '#fff8e0', width: 11, reach: 2600 },
      { from: [2048, 1400], colour: '#80d8ff', width: 6, reach: 1400 },
    ],
  };
  const gulls = await draw(
    place('translate(400 470) rotate(-14) scale(-0.5 0.5)', drawGull(8)),
    place('translate(1400 230) rotate(-8) scale(-0.3 0.3)', drawGull(-12)),
  );
  layIn(scene, gulls, { ...light, rims: [] }, 3);
  const body = await draw(placeSayo(sayoDelighted));
  const arms = await draw(placeSayo(sayoPulseArms));
  layIn(scene, body, light);
  castShadow(scene, arms, body, [14, 24], 6);
  layIn(scene, arms, { ...light, wrap: 0, rims: [] });
  screen(
    scene,
    await draw(
      airbrush(420, 160, 900, 760, '#fff0c8', 0.3),
      scatter(2, [0, 1260, 520, 260], 10, (random) => glint(0, 0, random(12, 30), '#e0f8ff')),
    ),
  );
  return photograph(scene, { bloom: 0.16, threshold: 0.86, lift: '#040c24' });
}
