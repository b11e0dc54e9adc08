/** The tram embankment in September: cosmos flowers, the level gauge and the bucket chain. */
import { oval, resample, seeded, sweep } from '../../cast/kit/curve';
import { ink, PEN } from '../../cast/kit/ink';
import { airbrush, fill, place, repeatRadially, type Art, type Box } from '../../cast/kit/svg';
import { scatter } from './weather';

const SHIRT_COLOURS = ['#fff', '#f8d060', '#5c88c8', '#f08878', '#e8f0f8', '#58a890', '#3c4c80'];

export const drawGrassBlades = (seed: number, box: Box, count: number, height: number): Art =>
  scatter(seed, box, count, (random, index) => {
    const [length, lean] = [height * random(0.5, 1), height * random(-0.5, 0.2)];
    return ink(
      `0,0 ${lean * 0.3},${-length * 0.6} ${lean},${-length}`,
      height * 0.06,
      ['#3c8858', '#68ac58', '#a4d070', '#286858'][index % 4],
      PEN.flick,
    );
  });

export const drawCosmos = (seed: number, box: Box, count: number, scale: number): Art =>
  scatter(seed, box, count, (random, index) =>
    place(
      `scale(${scale * random(0.7, 1.1)})`,
      ink(`0,0 ${random(8, 24)},160 ${random(10, 60)},520`, 3.5, '#488850', PEN.even),
      place(
        `rotate(${random(-45, 25)}) scale(1 ${random(0.55, 0.95)})`,
        repeatRadially(
          8,
          fill(
            '0,0! -12,-26 -11,-44! -5,-42! 0,-48! 5,-42! 11,-44! 12,-26',
            ['#ffa0c8', '#fff4f8', '#f070a8'][index % 3],
          ),
          ink('0,-6 0,-38', 2, '#c84888', PEN.taper, 0.35),
        ),
        airbrush(0, 0, 24, 24, '#d03880', 0.6),
        fill(oval(0, 0, 8), '#ffd040'),
      ),
    ),
  );

/** Distant people with buckets, standing along `path`. Too coarse to be shown in focus. */
export function drawBucketChain(path: string, count: number): Art {
  const random = seeded(count);
  return resample(path, count).map(([x, y], index) =>
    place(
      `translate(${x + random(-12, 12)} ${y}) scale(${random(0.85, 1.05) * (0.7 + (0.6 * index) / count)}) skewX(${random(-7, 7)})`,
      ink('-12,0 -7,-64! 7,-64! 14,0', 15, '#40507c', PEN.even),
      ink('-32,-66 -17,-104! 17,-104! 28,-70', 9, '#f4c8a8', PEN.even),
      fill('-17,-58! -22,-102 0,-113 22,-102 17,-58!', SHIRT_COLOURS[index % SHIRT_COLOURS.length]),
      fill(oval(0, -125, 11, 13), '#f4c8a8'),
      index % 3 ? fill(oval(1, -132, 12, 9), '#383448') : fill(oval(0, -135, 23, 7), '#f8e4a8'),
      fill('-48,-62! -20,-62! -24,-36! -44,-36!', index % 2 ? '#48a0e8' : '#e85848'),
    ),
  );
}

/** The origin is the top of the pole. */
export const levelGauge: Art = [
  fill('-22,0! 22,0! 22,760! -22,760!', '#f8f4ec'),
  fill('12,0! 24,0! 24,760! 12,760!', '#98a4c8'),
  sweep(18, (t, index) =>
    ink(
      `-22,${30 + t * 700} ${index % 3 ? -4 : 12},${30 + t * 700}`,
      11,
      index % 3 ? '#384060' : '#e04840',
      PEN.even,
    ),
  ),
];
