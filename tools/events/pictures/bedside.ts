/** Visiting hours: Sayo introduces her mother, whose wrist still shows where the watch was. */
import { airbrush, blur, fill, vertical } from '../../cast/kit/svg';
import { clinicBed, reikoAsleep, sayoAtBedside, sayoBedsideArm } from '../figures/bedside-pair';
import { defocus } from '../kit/defocus';
import { draw, FRAME, glaze, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { castShadow, layIn, type SceneLight } from '../kit/relight';
import { bedCurtain, lockerWithPen } from '../props/clinic';
import { drawLightRays } from '../props/water';
import { motes } from '../props/weather';

/** Sunlight from the window's panes, where it falls on the bed. */
const SUN_PATCHES = [
  '300,1100! 620,920! 900,1500! 540,1700!',
  '690,930! 1100,1160! 1400,1600! 1030,1700!',
  '1240,1220! 1680,1300! 1960,1660! 1500,1600!',
];

export async function paintBedside(plate: Layer): Promise<Layer> {
  const scene = defocus(plate, 10);
  glaze(
    scene,
    await draw(
      fill(FRAME, vertical(0, 1400, '#e0c8c8', '#ffe4c8', '#c8b0c0')),
      airbrush(900, 780, 260, 240, '#90a0d0', 0.85),
    ),
  );
  const light: SceneLight = {
    map: await draw(
      fill(FRAME, vertical(400, SIZE, '#f0e0e4', '#e0d0e0', '#b8a8d0', '#7870a8')),
      blur(
        9,
        SUN_PATCHES.map((patch) => fill(patch, '#fff0d0', 0.85)),
      ),
      airbrush(800, 1170, 520, 400, '#fff0dc'),
      airbrush(1030, 660, 320, 320, '#fff0e0'),
      airbrush(1280, 1400, 520, 280, '#fff0d8'),
    ),
    richness: 0.8,
    air: soften(scene, 30),
    wrap: 0.45,
    rims: [{ from: [600, 300], colour: '#ffe4b0', width: 8, reach: 2000 }],
  };
  const figures = await draw(sayoAtBedside, clinicBed, reikoAsleep);
  const arm = await draw(sayoBedsideArm);
  layIn(scene, figures, light);
  castShadow(scene, arm, figures, [16, 14], 8);
  layIn(scene, arm, { ...light, wrap: 0, rims: [] });
  layIn(scene, await draw(lockerWithPen), light, 1);
  layIn(
    scene,
    await draw(bedCurtain),
    { ...light, map: await draw(fill(FRAME, vertical(0, SIZE, '#fff0dc', '#9898c0'))) },
    8,
  );
  screen(
    scene,
    await draw(
      airbrush(620, 420, 700, 600, '#ffc070', 0.45),
      drawLightRays([380, -100], [48, 82], 1700, '#ffd8a0'),
      motes(2, [420, 300, 700, 760], 30, '#ffd8a0'),
    ),
  );
  return photograph(scene, { bloom: 0.2, threshold: 0.82, lift: '#100a1c' });
}
