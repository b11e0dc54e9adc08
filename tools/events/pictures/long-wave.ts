/** November, inland: Itsuki finds her station from the water tank. She is a double exposure. */
import { cel } from '../../cast/kit/cel';
import { oval, resample, sweep, type Pt } from '../../cast/kit/curve';
import { band, ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, linear, place, vertical, type Art } from '../../cast/kit/svg';
import { itsukiListening } from '../figures/itsuki-listening';
import { noemiOnAir } from '../figures/noemi-on-air';
import { draw, FRAME, glaze, over, screen, SIZE, soften, type Layer } from '../kit/layer';
import { photograph } from '../kit/lens';
import { layIn, type SceneLight } from '../kit/relight';
import { maskLayer } from '../kit/water';
import { glint, motes, scatter } from '../props/weather';

const NEEDLE_TIP: Pt = [762, 932];
const DIAL: Pt = [880, 1142];
const TANK_STEEL = { base: '#a8b8cc', shade: '#7078a8', light: '#f0f8ff', line: '#202850' };
const TANK_RIM = '760,1670 900,1736 1300,1770 1700,1736 1840,1670';

const waterTank: Art = [
  cel('760,1670! 1840,1670! 1840,2100! 760,2100!', TANK_STEEL, {
    round: 150,
    trim: [
      scatter(2, [760, 1700, 1080, 160], 60, (random) =>
        ink(`0,0 0,${random(60, 300)}`, random(4, 22), '#584c68', PEN.flick, 0.16),
      ),
      [40, 220].map((drop) =>
        place(
          `translate(0 ${drop})`,
          band(TANK_RIM, 22, TANK_STEEL.base, TANK_STEEL.line),
          resample(TANK_RIM, 26).map(([x, y]) => fill(oval(x, y, 4), TANK_STEEL.line)),
        ),
      ),
    ],
    shadows: ['900,1660! 1850,1660! 1850,2100! 900,2100!'],
  }),
  [
    '1690,1640 1690,1500 1722,1466 1754,1500 1754,1640',
    '1590,1620 1590,1480 1622,1446 1654,1480 1654,1620',
  ].map((handrail) => band(handrail, 10, TANK_STEEL.base, TANK_STEEL.line)),
  cel(
    oval(1300, 1670, 548, 100),
    { ...TANK_STEEL, base: '#d8e8f8' },
    {
      trim: scatter(5, [750, 1570, 1100, 200], 700, (random) =>
        fill(oval(0, 0, random(1, 9), random(0.6, 2)), '#fff', 0.7),
      ),
      glaze: [
        airbrush(1230, 1690, 320, 80, '#202850', 0.7),
        airbrush(1260, 1668, 330, 26, '#202850'),
        airbrush(1080, 1636, 110, 34, '#202850'),
      ],
    },
  ),
];

/** Arcs centred on the needle, opening towards the station. */
const signalArcs: Art = sweep(5, (t) => {
  const radius = 34 + t * 130;
  const arc = sweep(24, (u): Pt => {
    const angle = -2.9 + u * 1.9;
    return [NEEDLE_TIP[0] + Math.cos(angle) * radius, NEEDLE_TIP[1] + Math.sin(angle) * radius];
  });
  return ink(arc, 4, '#ffe0b0', PEN.taper, 0.7 - t * 0.55);
});

const lightMap: Art = [
  fill(FRAME, vertical(900, SIZE, '#8c9cd8', '#6c7cbc', '#283468')),
  airbrush(...DIAL, 330, 300, '#ffdcb8', 0.95),
];

export async function paintLongWave(scene: Layer): Promise<Layer> {
  // The plate's sky texture ends at y = 60.
  over(
    scene,
    await draw(fill(FRAME, linear([0, 60], [0, 260], [0, '#0a1044'], [1, '#0a1044', 0]))),
  );
  screen(
    scene,
    await draw(
      airbrush(1040, 560, 620, 560, '#b06890', 0.55),
      airbrush(900, 1330, 1000, 220, '#886080', 0.5),
    ),
  );
  const broadcast = await draw(place('translate(1090 520) rotate(-4) scale(1.2)', noemiOnAir));
  glaze(broadcast, await draw(fill(FRAME, vertical(200, 1000, '#e8dcff', '#fff0e4', '#ffd8e0'))));
  const vignette = await draw(
    airbrush(1080, 460, 520, 480, '#fff', 0.65),
    airbrush(980, 620, 480, 380, '#fff', 0.6),
  );
  over(scene, maskLayer(broadcast, vignette));

  const light: SceneLight = {
    map: await draw(lightMap),
    richness: 0.3,
    air: soften(scene, 40),
    wrap: 0.7,
    rims: [
      { from: [1200, 300], colour: '#b8c8ff', width: 6, reach: 2200 },
      { from: DIAL, colour: '#ffc080', width: 5, reach: 620 },
    ],
  };
  layIn(
    scene,
    await draw(waterTank, place('translate(1230 1124) scale(0.64)', itsukiListening)),
    light,
  );
  screen(
    scene,
    await draw(
      signalArcs,
      glint(...NEEDLE_TIP, 34, '#ffd8a0'),
      airbrush(...DIAL, 110, 100, '#ffa850', 0.55),
      airbrush(1080, 1170, 90, 40, '#b8c8f0', 0.35),
      motes(3, [560, 300, 280, 640], 18, '#ffc8a0'),
      motes(4, [1320, 260, 240, 700], 12, '#ffc8a0'),
      scatter(8, [840, 1660, 900, 80], 16, (random) => glint(0, 0, random(4, 12), '#a8d0ff')),
    ),
  );
  return photograph(scene, { bloom: 0.4, threshold: 0.68, lift: '#060a20' });
}
