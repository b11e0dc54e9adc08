/** The log reader, showing 97.3 in three segments. The origin is the centre of its screen. */
import { GRAPHITE, SILVER } from '../../cast/cast/sayo/materials';
import { cel } from '../../cast/kit/cel';
import { oval, sweep, type Pt } from '../../cast/kit/curve';
import { contour, dashes, ink, PEN } from '../../cast/kit/ink';
import { airbrush, blur, clip, fade, fill, place, vertical, type Art } from '../../cast/kit/svg';
import { drawGaugeArc, drawReadout } from './readout';

const SCREEN = '-340,-244! 340,-244! 340,244! -340,244!';
const RADIUS = 196;
const SHARES = [
  { startPercent: 0, percent: 33.3, colour: '#ff9848' },
  { startPercent: 33.3, percent: 33.3, colour: '#48e0e0' },
  { startPercent: 66.6, percent: 30.7, colour: '#c090ff' },
];

const getDialPoint = (percent: number, radius: number): Pt => [
  Math.sin((percent * Math.PI) / 50) * radius,
  -Math.cos((percent * Math.PI) / 50) * radius,
];

const segments = SHARES.map(({ startPercent, percent, colour }) => {
  const sector: Pt[] = [
    [0, 0],
    ...sweep(40, (t) => getDialPoint(startPercent + percent * t, RADIUS)),
  ];
  const moveOutwards = (distance: number): string =>
    `translate(${getDialPoint(startPercent + percent / 2, distance).join(' ')})`;
  return place(
    moveOutwards(18),
    fill(sector, colour, 0.34),
    sweep(9, (t) =>
      ink([[0, 0], getDialPoint(startPercent + percent * t, RADIUS)], 2, colour, PEN.land, 0.25),
    ),
    blur(8, contour(sector, 9, colour)),
    contour(sector, 4, colour),
    drawGaugeArc(RADIUS + 22, Math.round(startPercent), Math.round(startPercent + percent), colour),
    place(`${moveOutwards(108)} scale(0.33)`, drawReadout(percent.toFixed(1), colour)),
  );
});

export const readerCase = cel(
  '-360,-280! 360,-280! 378,-272 386,-254! 386,290! 378,308 360,316! -360,316! -378,308 -386,290! -386,-254! -378,-272',
  { ...GRAPHITE, base: '#8490ac' },
  {
    round: 14,
    lineWidth: 3.4,
    trim: [
      ink('-356,-271 356,-271', 5, '#dce4f8'),
      contour(SCREEN, 12, GRAPHITE.line),
      dashes('-200,282 130,282', 26, GRAPHITE.base, 46, 10),
      cel(oval(190, 282, 15), SILVER),
    ],
  },
);

export const readerScreen: Art = clip(
  [SCREEN],
  fill(SCREEN, vertical(-244, 244, '#0c2048', '#081430')),
  airbrush(0, 0, 420, 320, '#184888', 0.7),
  sweep(15, (t) => dashes(`-340,${t * 476 - 238} 340,${t * 476 - 238}`, 2, '#285080', 2, 32)),
  fade(0.9, place('translate(-256 -200) scale(0.29)', drawReadout('97.3', '#58dcff'))),
  sweep(6, (t, index) =>
    dashes(
      `-322,${140 + t * 84} ${-250 + (index % 3) * 16},${140 + t * 84}`,
      5,
      '#3878b0',
      9 + index * 2,
      5,
    ),
  ),
  place('translate(14 -2)', segments),
  fill('150,-244! 290,-244! 40,244! -100,244!', '#fff', 0.035),
);
