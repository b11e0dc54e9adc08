/** What Pinch is made of. */
import type { Material } from '../../kit/cel';
import { vertical } from '../../kit/svg';

export const ENAMEL: Material = {
  base: vertical(280, 880, '#ff9068', '#f66a50', '#dc4c48'),
  shade: '#c898b8',
  light: '#ffc8a0',
  line: '#6c2028',
};
export const CREAM_ENAMEL: Material = {
  base: '#fff2da',
  shade: '#d0b8c8',
  light: '#fff',
  line: '#6c4440',
};
export const JOINT_RUBBER: Material = {
  base: '#545870',
  shade: '#9c9cc0',
  light: '#8c92ac',
  line: '#1e1e32',
};
export const CHROME: Material = {
  base: '#e2e9f3',
  shade: '#9ca8c8',
  light: '#fff',
  line: '#404662',
};
export const DISPLAY_GLOW = '#7cf4ec';
