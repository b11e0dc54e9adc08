/** The Institute's racing washtub, with its load line. The origin is the centre of its rim. */
import { cel, type Material } from '../../cast/kit/cel';
import { reversed, sweep, type Pt } from '../../cast/kit/curve';
import { band, dashes } from '../../cast/kit/ink';
import type { Art } from '../../cast/kit/svg';

const CEDAR: Material = { base: '#e8b470', shade: '#b898a0', light: '#ffe4b0', line: '#6c4028' };
const STAVE_COLOURS = ['#e0a864', '#d09454', '#e8b878'];
const STAVE_COUNT = 15;
const [RADIUS_X, RADIUS_Y] = [560, 150];

/** Part of the tub's circumference, `depth` below the rim. Angles are in half turns from +x. */
const getArc = (start: number, end: number, depth: number): Pt[] =>
  sweep(40, (t): Pt => {
    const angle = (start + (end - start) * t) * Math.PI;
    return [Math.cos(angle) * (RADIUS_X - depth * 0.14), Math.sin(angle) * RADIUS_Y + depth];
  });

function drawHalf(start: number): { wall: Art; rim: Art } {
  const staves = sweep(STAVE_COUNT, (_, index) => {
    const [from, to] = [start + index / STAVE_COUNT, start + (index + 1) / STAVE_COUNT];
    return cel([...getArc(from, to, 0), ...reversed(getArc(from, to, 330))], {
      ...CEDAR,
      base: STAVE_COLOURS[index % 3],
    });
  });
  const getRing = (depth: number): Pt[] => getArc(start, start + 1, depth);
  return {
    wall: [
      staves,
      [150, 270].map((depth) => band(getRing(depth), 24, '#788c78', '#30443c')),
      band(getRing(62), 9, '#f04838', '#f04838'),
      dashes(getRing(80), 26, '#fff', 4, 30),
    ],
    rim: [
      band(getRing(0), 28, CEDAR.base, CEDAR.line),
      band(getRing(-6), 8, CEDAR.light, CEDAR.light),
      dashes(getRing(0), 28, CEDAR.line, 2, 84),
    ],
  };
}

export const washtub = { near: drawHalf(0), far: drawHalf(1) };
