/** Okinose through Itsuki's own eyes, over the rail of a rolling ferry. */
import { fill, place, vertical } from '../../cast/kit/svg';
import { itsukiRailHand } from '../figures/itsuki-rail-hand';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { castShadow, layIn, type SceneLight } from '../kit/relight';
import { rolledCamera } from '../kit/roll';
import { drawGull, ferryAwning, ferryRail } from '../props/ferry-deck';
import { drawDrops, drawLightRays } from '../props/water';
import { glint, scatter } from '../props/weather';

const RAIL_TRANSFORM = 'translate(0 1370) rotate(2.5)';

export async function paintTheRing(plate: Layer): Promise<Layer> {
  const scene = await rolledCamera(-4).plate(plate);
  glaze(scene, await draw(fill(FRAME, vertical(1150, SIZE, '#fff', '#b8d8f0', '#5880c0'))));
  const light: SceneLight = {
    map: await draw(fill(FRAME, vertical(1400, SIZE, '#fff8ec', '#e8d8e0', '#8c98d0'))),
    richness: 0.7,
    air: soften(scene, 30),
    wrap: 0.3,
    rims: [{ from: [300, 0], colour: '#fff8e0', width: 4, reach: 3200 }],
  };
  const gulls = await draw(
    place('translate(720 520) rotate(-8) scale(-0.7 0.7)', drawGull(4)),
    place('translate(300 740) rotate(6) scale(-0.34 0.34)', drawGull(-14)),
    place('translate(1730 520) rotate(10) scale(0.44)', drawGull(16)),
  );
  layIn(scene, gulls, light);
  layIn(scene, await draw(place('translate(0 130) rotate(2.5)', ferryAwning)), light, 3);
  over(
    scene,
    await draw(
      drawDrops(3, [1480, 1160, 560, 600], 70, 12),
      drawDrops(4, [0, 1200, 600, 300], 16, 9),
    ),
  );
  const rail = await draw(place(RAIL_TRANSFORM, ferryRail));
  const hands = await draw(
    place(
      RAIL_TRANSFORM,
      place('translate(770 -4) rotate(7) scale(0.94 1)', itsukiRailHand),
      place('translate(1270 -4) scale(-1 1) rotate(6.5) scale(0.94 1)', itsukiRailHand),
    ),
  );
  layIn(scene, rail, light);
  castShadow(scene, hands, rail, [22, 16], 5);
  layIn(scene, hands, { ...light, wrap: 0.1 });
  screen(
    scene,
    await draw(
      drawLightRays([-60, 60], [20, 70], 1300, '#908c78'),
      scatter(5, [0, 1130, SIZE, 200], 26, (random) => glint(0, 0, random(6, 20), '#e0f8ff')),
      glint(1010, 1390, 34, '#fff0c0'),
    ),
  );
  return photograph(scene, { bloom: 0.14, threshold: 0.86, lift: '#040c20' });
}
