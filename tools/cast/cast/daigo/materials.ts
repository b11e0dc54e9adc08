/** What Daigo's outfit is made of. */
import type { Material } from '../../kit/cel';
import { vertical } from '../../kit/svg';

export const TANNED_SKIN: Material = {
  base: '#f4c8a0',
  shade: '#dcb0a8',
  light: '#ffe6c8',
  line: '#84402e',
};
export const JERSEY: Material = {
  base: vertical(520, 1080, '#62c47c', '#3ca070'),
  shade: '#9cb0c8',
  light: '#7cd488',
  line: '#17483c',
};
export const WHITE_JERSEY: Material = {
  base: '#fffdf4',
  shade: '#c4cce0',
  light: '#fff',
  line: '#4c6470',
};
export const NEOPRENE: Material = {
  base: '#303a5c',
  shade: '#9496c0',
  light: '#44548a',
  line: '#10142a',
};
export const BOTTLE_GLASS: Material = {
  base: '#a4e8f0',
  shade: '#98c4e4',
  light: '#fff',
  line: '#246480',
};
