/** An inland lane at dusk under snow, in frame space. Too coarse to be shown in focus. */
import { oval, resample } from '../../cast/kit/curve';
import { dashes, ink, PEN } from '../../cast/kit/ink';
import { airbrush, fade, fill, place, vertical, type Art } from '../../cast/kit/svg';
import { FRAME, SIZE } from '../kit/layer';
import { scatter } from './weather';

/** Each is [x, ground y, scale], from far to near. A negative scale mirrors the house. */
const HOUSES = [
  [800, 640, 0.3],
  [1010, 644, -0.36],
  [650, 664, 0.55],
  [1230, 676, -0.62],
  [330, 730, 1.1],
  [1960, 800, -1.45],
];

const house: Art = [
  fill('-150,0! -150,-220! 0,-300! 150,-220! 150,0!', vertical(-300, 0, '#2c3468', '#505890')),
  ink('-190,-204 0,-308! 190,-204', 36, '#d0d8f8', PEN.even),
  ink('-176,-116 176,-116', 22, '#b8c4f0', PEN.even),
  [
    [-70, -54],
    [60, -54],
    [30, -180],
  ].map(([x, y]) => [
    airbrush(x, y, 90, 80, '#ff9850', 0.5),
    dashes(`${x - 30},${y} ${x + 30},${y}`, 34, '#ffd080', 14, 9),
  ]),
  airbrush(0, 40, 220, 50, '#ffc890', 0.5),
];

const cedar: Art = scatter(2, [0, -420, 0, 0], 90, (random, index) => {
  const depth = index * 4.4;
  return place(
    `translate(${random(-0.32, 0.32) * depth} ${depth})`,
    fill(oval(0, 12, 34, 22), '#1c2858'),
    fill(oval(0, 0, 24, 8), '#b0bcec', random(0.2, 0.9)),
  );
});

export const snowyLane: Art = [
  fill(FRAME, vertical(0, 640, '#202c70', '#5058a8', '#d8a0b8')),
  fill('0,470! 400,400 800,500 1200,450 1700,380 2048,440! 2048,700! 0,700!', '#6870b0', 0.8),
  fill(
    '0,630! 2048,630! 2048,2048! 0,2048!',
    vertical(630, SIZE, '#b0b0e0', '#7884c8', '#485498', '#283068'),
  ),
  HOUSES.map(([x, y, scale]) =>
    fade(
      Math.min(1, 0.35 + Math.abs(scale) * 0.6),
      place(`translate(${x} ${y}) scale(${scale} ${Math.abs(scale)})`, house),
    ),
  ),
  [
    'translate(550 700) scale(0.7)',
    'translate(1650 740) scale(1.05)',
    'translate(50 860) scale(1.7)',
  ].map((transform) => place(transform, cedar)),
  scatter(3, [620, 480, 800, 130], 22, (random) => fill(oval(0, 0, random(4, 9)), '#ffe8b0')),
  scatter(4, [0, 800, SIZE, 1200], 70, (random, index) =>
    airbrush(0, 0, random(140, 380), random(24, 70), index % 2 ? '#d0d4f8' : '#303c84', 0.3),
  ),
  resample('1700,1900 1780,1400 1560,1040 1240,800', 13).map(([x, y], index) =>
    fill(oval(x + (index % 2 ? 1 : -1) * (y / 40), y, y / 50, y / 70), '#384488', 0.5),
  ),
  airbrush(1400, 900, 520, 190, '#ffd8a8', 0.75),
  ink('1480,880 1480,200! 1370,220', 20, '#242850', PEN.even),
  ['1480,240 900,340 0,160', '1480,280 900,400 0,260', '1480,240 1800,250 2048,190'].map((path) =>
    ink(path, 6, '#242850', PEN.even),
  ),
  fill(oval(1370, 250, 46, 30), '#fff8e0'),
];

export const drawSnowflakes = (seed: number, count: number, maxRadius: number): Art =>
  scatter(seed, [0, 0, SIZE, SIZE], count, (random) => {
    const radius = maxRadius * random(0.4, 1);
    return fill(oval(0, 0, radius, radius * 1.15), '#fff', random(0.45, 0.95));
  });
